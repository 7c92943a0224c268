import { getOnlyRow } from '../../src/database/database.js';
import { MediaRepository } from '../../src/media/media.repository.js';
import { type Article, articles } from '../../src/news/news.table.js';
import { app, clock, database } from '../support/test-server.js';

export function createMediaId(contentType: 'image/webp' | 'video/mp4'): Promise<string> {
  return app.get(MediaRepository).insertMedia(database, { contentType, content: Buffer.alloc(1) });
}

/** Published now unless `values` says otherwise. */
export async function createArticle(values: Partial<Article> = {}): Promise<Article> {
  const rows = await database
    .insert(articles)
    .values({
      title: 'Night Ferry draws post 5',
      body: 'The closer gets the stall that he needed.',
      topics: ['news'],
      imageId: await createMediaId('image/webp'),
      publishedAt: clock.getTime(),
      ...values,
    })
    .returning();
  return getOnlyRow(rows);
}
