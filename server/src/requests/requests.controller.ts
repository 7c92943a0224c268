import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  Query,
  type StreamableFile,
  UploadedFile,
} from '@nestjs/common';
import { ApiOperation, ApiProduces } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { CurrentUser } from '../auth/current-user.decorator.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/cursor.js';
import { idSchema } from '../common/schemas.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { AcceptsUpload, MEGABYTE, type UploadedContent } from '../media/upload.js';
import type { User } from '../users/users.table.js';
import {
  MAX_PHOTO_MEGABYTES,
  type ServiceRequestInput,
  serviceRequestInputSchema,
  serviceRequestPageSchema,
  type ServiceRequestResponse,
  serviceRequestSchema,
} from './requests.dto.js';
import { RequestsService } from './requests.service.js';

@Controller('requests')
export class RequestsController {
  constructor(private readonly requests: RequestsService) {}

  @Post()
  @Access('visitor')
  @AcceptsUpload('photo', MAX_PHOTO_MEGABYTES * MEGABYTE)
  @ApiOperation({
    description: `The optional part \`photo\` is a JPEG, PNG or WebP file of at most ${MAX_PHOTO_MEGABYTES} MB.`,
  })
  @RespondsWith(serviceRequestSchema, 201)
  createRequest(
    @CurrentUser() user: User,
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: serviceRequestInputSchema }) body: ServiceRequestInput,
    @UploadedFile() photo: UploadedContent | undefined,
  ): Promise<ServiceRequestResponse> {
    return this.requests.createRequest(user.id, idempotencyKey, body, photo);
  }

  @Get()
  @Access('visitor')
  @RespondsWith(serviceRequestPageSchema)
  listRequests(
    @CurrentUser() user: User,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ServiceRequestResponse>> {
    return this.requests.listRequests(user.id, query);
  }

  @Get(':id')
  @Access('visitor')
  @RespondsWith(serviceRequestSchema)
  getRequest(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) requestId: string,
  ): Promise<ServiceRequestResponse> {
    return this.requests.getRequest(user.id, requestId);
  }

  @Get(':id/photo')
  @Access('visitor')
  @ApiProduces('image/webp')
  getPhoto(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) requestId: string,
  ): Promise<StreamableFile> {
    return this.requests.openPhoto(user.id, requestId);
  }
}
