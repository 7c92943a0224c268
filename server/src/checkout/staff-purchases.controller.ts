import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { UncountedStaffList } from '../common/staff-list.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type RefundRequest,
  refundRequestSchema,
  type StaffPurchase,
  staffPurchaseListSchema,
  type StaffPurchaseQuery,
  staffPurchaseQuerySchema,
  staffPurchaseSchema,
  type StaffPurchaseSummary,
} from './staff-purchases.dto.js';
import { StaffPurchasesService } from './staff-purchases.service.js';

@Controller('staff/purchases')
export class StaffPurchasesController {
  constructor(private readonly purchases: StaffPurchasesService) {}

  @Get()
  @Access('admin')
  @RespondsWith(staffPurchaseListSchema)
  listPurchases(
    @Query({ schema: staffPurchaseQuerySchema }) query: StaffPurchaseQuery,
  ): Promise<UncountedStaffList<StaffPurchaseSummary>> {
    return this.purchases.listPurchases(query);
  }

  @Get(':id')
  @Access('admin')
  @RespondsWith(staffPurchaseSchema)
  getPurchase(@Param('id', { schema: idSchema }) purchaseId: string): Promise<StaffPurchase> {
    return this.purchases.getPurchase(purchaseId);
  }

  @Post(':id/refund')
  @Access('admin')
  @RespondsWith(staffPurchaseSchema)
  refundPurchase(
    @Param('id', { schema: idSchema }) purchaseId: string,
    @Body({ schema: refundRequestSchema }) body: RefundRequest,
  ): Promise<StaffPurchase> {
    return this.purchases.refundPurchase(purchaseId, body.reason);
  }
}
