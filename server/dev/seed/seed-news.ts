import { addMilliseconds, HOUR_MS } from '../../src/common/time.js';
import { articleHorses, articles } from '../../src/news/news.table.js';
import { LIFESTYLE_ARTICLES } from './sample-articles/lifestyle-articles.js';
import { RACING_ARTICLES } from './sample-articles/racing-articles.js';
import type { SampleArticle } from './sample-articles/sample-article.js';
import { VIDEO_ARTICLES } from './sample-articles/video-articles.js';
import { getSampleHorseId } from './sample-horses.js';
import { createSeedId, type SeedContext, seedMedia } from './seed-context.js';

export async function seedNews(context: SeedContext): Promise<void> {
  for (const sample of [...RACING_ARTICLES, ...LIFESTYLE_ARTICLES, ...VIDEO_ARTICLES]) {
    await seedArticle(context, sample);
  }
}

async function seedArticle(
  context: SeedContext,
  { mediaName, hasVideo, horseNames = [], ageHours, ...content }: SampleArticle,
): Promise<void> {
  const articleId = createSeedId(`article:${mediaName}`);
  const { rowCount } = await context.database
    .insert(articles)
    .values({
      ...content,
      id: articleId,
      imageId: await seedMedia(context, `articles/${mediaName}.webp`),
      videoId: hasVideo ? await seedMedia(context, `videos/${mediaName}.mp4`) : null,
      publishedAt: addMilliseconds(context.now, -ageHours * HOUR_MS),
    })
    .onConflictDoNothing();
  if (rowCount === 0 || horseNames.length === 0) return;
  await context.database
    .insert(articleHorses)
    .values(horseNames.map((name) => ({ articleId, horseId: getSampleHorseId(name) })));
}
