import { Body, Controller, Get, Param, Post, Query, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import type { StaffList } from '../common/staff-list.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import {
  type ReplyInput,
  replyInputSchema,
  staffRequestListSchema,
  type StaffRequestQuery,
  staffRequestQuerySchema,
  type StaffRequestResponse,
  staffRequestSchema,
} from './requests.dto.js';
import { StaffRequestsService } from './staff-requests.service.js';

@Controller('staff/requests')
export class StaffRequestsController {
  constructor(private readonly requests: StaffRequestsService) {}

  @Get()
  @Access('guest_services')
  @RespondsWith(staffRequestListSchema)
  listRequests(
    @Query({ schema: staffRequestQuerySchema }) query: StaffRequestQuery,
  ): Promise<StaffList<StaffRequestResponse>> {
    return this.requests.listRequests(query);
  }

  @Get(':id')
  @Access('guest_services')
  @RespondsWith(staffRequestSchema)
  getRequest(@Param('id', { schema: idSchema }) requestId: string): Promise<StaffRequestResponse> {
    return this.requests.getRequest(requestId);
  }

  @Get(':id/photo')
  @Access('guest_services')
  @ApiProduces('image/webp')
  getPhoto(@Param('id', { schema: idSchema }) requestId: string): Promise<StreamableFile> {
    return this.requests.openPhoto(requestId);
  }

  @Post(':id/reply')
  @Access('guest_services')
  @RespondsWith(staffRequestSchema)
  addReply(
    @Param('id', { schema: idSchema }) requestId: string,
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: replyInputSchema }) body: ReplyInput,
  ): Promise<StaffRequestResponse> {
    return this.requests.addReply(requestId, idempotencyKey, body.text);
  }

  @Post(':id/start')
  @Access('guest_services')
  @RespondsWith(staffRequestSchema)
  startRequest(
    @Param('id', { schema: idSchema }) requestId: string,
  ): Promise<StaffRequestResponse> {
    return this.requests.startRequest(requestId);
  }

  @Post(':id/resolve')
  @Access('guest_services')
  @RespondsWith(staffRequestSchema)
  resolveRequest(
    @Param('id', { schema: idSchema }) requestId: string,
  ): Promise<StaffRequestResponse> {
    return this.requests.resolveRequest(requestId);
  }

  @Post(':id/reopen')
  @Access('guest_services')
  @RespondsWith(staffRequestSchema)
  reopenRequest(
    @Param('id', { schema: idSchema }) requestId: string,
  ): Promise<StaffRequestResponse> {
    return this.requests.reopenRequest(requestId);
  }
}
