import { readFile } from 'node:fs/promises';
import type { INestApplicationContext } from '@nestjs/common';
import { createContentId } from '../../src/common/content-id.js';
import type { Database } from '../../src/database/database.js';
import { MediaRepository } from '../../src/media/media.repository.js';

export const VENUE_TIME_ZONE = 'America/New_York';

export interface SeedContext {
  app: INestApplicationContext;
  database: Database;
  now: Date;
  /** The address of the stand-in services. */
  standInUrl: string;
}

/** The same key always gives the same UUID, so a repeated seed finds its own rows. */
export function createSeedId(key: string | Buffer): string {
  return createContentId(key);
}

/** Stores a file of dev/seed/media, such as events/derby-day.webp, and returns its media id. */
export async function seedMedia({ app, database }: SeedContext, path: string): Promise<string> {
  const content = await readFile(new URL(`media/${path}`, import.meta.url));
  const contentType = path.endsWith('.mp4') ? 'video/mp4' : 'image/webp';
  const id = createSeedId(content);
  return app.get(MediaRepository).insertMedia(database, { id, contentType, content });
}
