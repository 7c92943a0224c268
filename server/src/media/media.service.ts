import { Injectable } from '@nestjs/common';
import parseRange from 'range-parser';
import { Database } from '../database/database.js';
import { NotFoundProblem, ProblemException } from '../http/problem.js';
import { encodeImage } from './encode-image.js';
import { getMediaPath } from './media-path.js';
import type { UploadedMedia } from './media.dto.js';
import { type ByteRange, type MediaMetadata, MediaRepository } from './media.repository.js';
import { hasFileType, type UploadedContent } from './upload.js';

interface MediaContent extends MediaMetadata {
  content: Buffer;
  /** Undefined when `content` is the whole file. */
  range?: ByteRange;
}

@Injectable()
export class MediaService {
  constructor(
    private readonly database: Database,
    private readonly repository: MediaRepository,
  ) {}

  /** The idempotency key becomes the media id, so a repeated upload stores nothing. */
  async storePublicMedia(idempotencyKey: string, file: UploadedContent): Promise<UploadedMedia> {
    const encodedMedia = (await hasFileType(file, /^video\/(mp4|x-m4v)$/))
      ? { contentType: 'video/mp4', content: file.buffer }
      : await encodeImage(file);
    const id = await this.repository.insertMedia(this.database, {
      id: idempotencyKey,
      ...encodedMedia,
    });
    return { id, url: getMediaPath(id) };
  }

  async readPublicMedia(mediaId: string, rangeHeader?: string): Promise<MediaContent> {
    const metadata = await this.repository.findPublicMetadata(this.database, mediaId);
    if (!metadata) throw new NotFoundProblem('Media');

    const range = rangeHeader ? getFirstRange(metadata.byteLength, rangeHeader) : undefined;
    const wholeFile = { start: 0, end: metadata.byteLength - 1 };
    const content = await this.repository.readRange(this.database, mediaId, range ?? wholeFile);
    return { ...metadata, content, range };
  }
}

function getFirstRange(byteLength: number, rangeHeader: string): ByteRange | undefined {
  const ranges = parseRange(byteLength, rangeHeader);
  if (typeof ranges === 'number') {
    throw new ProblemException(416, 'invalid_range', `Range must lie within ${byteLength} bytes.`);
  }
  return ranges[0];
}
