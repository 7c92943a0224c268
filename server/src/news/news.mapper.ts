import { formatVenueTime } from '../common/venue-time.js';
import { getMediaPath } from '../media/media-path.js';
import type { ArticleResponse } from './news.dto.js';
import type { LinkedHorse, PublishedArticle } from './news.repository.js';

export function toArticleResponse(
  article: PublishedArticle,
  horses: LinkedHorse[],
  timeZone: string,
  publicUrl: string,
): ArticleResponse {
  return {
    id: article.id,
    type: article.videoId ? 'video' : 'article',
    tags: article.videoId ? ['videos', ...article.topics] : article.topics,
    title: article.title,
    summary: article.summary,
    body: article.body,
    imageUrl: getMediaPath(article.imageId),
    videoUrl: getMediaPath(article.videoId),
    shareUrl: new URL(`/stories/${article.id}`, publicUrl).href,
    horses: horses.map(({ id, name, photoId }) => ({ id, name, photoUrl: getMediaPath(photoId) })),
    publishedAt: formatVenueTime(article.publishedAt, timeZone),
  };
}
