import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import {
  type UncountedStaffList,
  type StaffListQuery,
  staffListQuerySchema,
} from '../common/staff-list.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { auditEntryListSchema, type AuditEntryResponse } from './audit.dto.js';
import { AuditService } from './audit.service.js';

@Controller('staff/audit-entries')
export class StaffAuditController {
  constructor(private readonly audit: AuditService) {}

  @Get()
  @Access('admin')
  @RespondsWith(auditEntryListSchema)
  listEntries(
    @Query({ schema: staffListQuerySchema }) query: StaffListQuery,
  ): Promise<UncountedStaffList<AuditEntryResponse>> {
    return this.audit.listEntries(query);
  }
}
