import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { media, type NewMedia } from './media.table.js';

export interface MediaMetadata {
  id: string;
  contentType: string;
  byteLength: number;
}

/** Both offsets are inclusive, as in the Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

@Injectable()
export class MediaRepository {
  /** Returns the id. Content is immutable: an existing id keeps its content. */
  async insertMedia(transaction: Transaction, values: NewMedia): Promise<string> {
    const id = values.id ?? randomUUID();
    await transaction
      .insert(media)
      .values({ ...values, id, byteLength: values.content.length })
      .onConflictDoNothing();
    return id;
  }

  /** A null `ownerId` finds public media only. */
  async findMetadata(
    transaction: Transaction,
    mediaId: string,
    ownerId: string | null,
  ): Promise<MediaMetadata | undefined> {
    const hasOwner = ownerId ? eq(media.ownerId, ownerId) : isNull(media.ownerId);
    const [metadata] = await transaction
      .select({ id: media.id, contentType: media.contentType, byteLength: media.byteLength })
      .from(media)
      .where(and(eq(media.id, mediaId), hasOwner));
    return metadata;
  }

  async readRange(transaction: Transaction, mediaId: string, range: ByteRange): Promise<Buffer> {
    const length = range.end - range.start + 1;
    const rows = await transaction
      .select({ content: sql<Buffer>`substr(${media.content}, ${range.start + 1}, ${length})` })
      .from(media)
      .where(eq(media.id, mediaId));
    return getOnlyRow(rows).content;
  }
}
