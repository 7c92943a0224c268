import { Controller, Get, Headers, Param, Res, type StreamableFile } from '@nestjs/common';
import { ApiHeader, ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Access } from '../auth/access.decorator.js';
import { idSchema } from '../common/schemas.js';
import { MediaService } from './media.service.js';

@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Get(':id')
  @Access('public')
  @ApiHeader({ name: 'range', required: false })
  @ApiProduces('image/webp', 'video/mp4')
  async getMedia(
    @Param('id', { schema: idSchema }) mediaId: string,
    @Headers('range') rangeHeader: string | undefined,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const { file, contentRange } = await this.media.openPublicMedia(mediaId, rangeHeader);
    reply.headers({
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    if (contentRange) reply.status(206).header('Content-Range', contentRange);
    return file;
  }
}
