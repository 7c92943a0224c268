import { Controller, Post, UploadedFile } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { IdempotencyKey } from '../http/idempotency-key.decorator.js';
import { InvalidRequestProblem } from '../http/problem.js';
import { RespondsWith } from '../http/responds-with.decorator.js';
import { type UploadedMedia, uploadedMediaSchema } from './media.dto.js';
import { MediaService } from './media.service.js';
import { AcceptsUpload, MEGABYTE, type UploadedContent } from './upload.js';

const MAX_UPLOAD_MEGABYTES = 50;

@Controller('staff/media')
export class StaffMediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @Access('editor', 'concessions')
  @AcceptsUpload('file', MAX_UPLOAD_MEGABYTES * MEGABYTE)
  @ApiBody({
    description: `A JPEG, PNG or WebP picture, or an MP4 video, of at most ${MAX_UPLOAD_MEGABYTES} MB`,
    schema: {
      type: 'object',
      required: ['file'],
      properties: { file: { type: 'string', format: 'binary' } },
    },
  })
  @RespondsWith(uploadedMediaSchema, 201)
  uploadMedia(
    @IdempotencyKey() idempotencyKey: string,
    @UploadedFile() file: UploadedContent | undefined,
  ): Promise<UploadedMedia> {
    if (!file) throw new InvalidRequestProblem('file: required');
    return this.media.storePublicMedia(idempotencyKey, file);
  }
}
