import { Readable } from 'node:stream';
import { Injectable, StreamableFile } from '@nestjs/common';
import parseRange from 'range-parser';
import { Database } from '../database/database.js';
import { InvalidRequestProblem, NotFoundProblem, ProblemException } from '../http/problem.js';
import { encodeImage } from './encode-image.js';
import { getMediaPath } from './media-path.js';
import type { UploadedMedia } from './media.dto.js';
import { type ByteRange, type MediaMetadata, MediaRepository } from './media.repository.js';
import { hasFileType, MEGABYTE, type UploadedContent } from './upload.js';

/** Players ask for a whole video and then abort, so only one chunk is read at a time. */
const CHUNK_BYTES = MEGABYTE;
const UNSATISFIABLE_RANGE = -1;

interface PublicMedia {
  file: StreamableFile;
  /** The Content-Range header. Undefined when `file` is the whole content. */
  contentRange?: string;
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

  async openPublicMedia(mediaId: string, rangeHeader?: string): Promise<PublicMedia> {
    const metadata = await this.getMetadata(mediaId, null);
    const range = rangeHeader ? getFirstRange(metadata.byteLength, rangeHeader) : undefined;
    return {
      file: this.createFile(metadata, range),
      contentRange: range && `bytes ${range.start}-${range.end}/${metadata.byteLength}`,
    };
  }

  async openOwnedMedia(mediaId: string | null, ownerId: string): Promise<StreamableFile> {
    return this.createFile(await this.getMetadata(mediaId, ownerId));
  }

  /** Checks the media id in a request's `field`. A null `mediaId` passes. */
  async assertMediaKind(
    field: string,
    mediaId: string | null,
    kind: 'image' | 'video',
  ): Promise<void> {
    if (!mediaId) return;
    const metadata = await this.repository.findMetadata(this.database, mediaId, null);
    if (!metadata?.contentType.startsWith(`${kind}/`)) {
      throw new InvalidRequestProblem(`${field}: no uploaded ${kind} has the id ${mediaId}`);
    }
  }

  private async getMetadata(
    mediaId: string | null,
    ownerId: string | null,
  ): Promise<MediaMetadata> {
    const metadata =
      mediaId && (await this.repository.findMetadata(this.database, mediaId, ownerId));
    if (!metadata) throw new NotFoundProblem('Media');
    return metadata;
  }

  private createFile(
    { id, contentType, byteLength }: MediaMetadata,
    range: ByteRange = { start: 0, end: byteLength - 1 },
  ): StreamableFile {
    const stream = Readable.from(this.readChunks(id, range), { objectMode: false });
    return new StreamableFile(stream, { type: contentType, length: range.end - range.start + 1 });
  }

  private async *readChunks(mediaId: string, range: ByteRange): AsyncGenerator<Buffer> {
    for (let start = range.start; start <= range.end; start += CHUNK_BYTES) {
      const end = Math.min(start + CHUNK_BYTES - 1, range.end);
      yield await this.repository.readRange(this.database, mediaId, { start, end });
    }
  }
}

/** RFC 9110 has a malformed header or an unknown unit ignored, which gives undefined. */
function getFirstRange(byteLength: number, rangeHeader: string): ByteRange | undefined {
  if (!rangeHeader.startsWith('bytes=')) return undefined;
  const ranges = parseRange(byteLength, rangeHeader);
  if (ranges === UNSATISFIABLE_RANGE) {
    throw new ProblemException(416, 'invalid_range', `Range must lie within ${byteLength} bytes.`);
  }
  return typeof ranges === 'number' ? undefined : ranges[0];
}
