import { DAY_MS } from '@/constants/time';
import type { Article, NewsFilter, NewsTag } from '@/types/news';
import { joinFacts } from './text';
import { formatDate, formatElapsedTime } from './venueTime';

const WORDS_PER_MINUTE = 220;
const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;

export const NEWS_TAGS: NewsTag[] = ['news', 'horses', 'lifestyle', 'videos'];

export const TAG_LABELS: Record<NewsTag, string> = {
  news: 'News',
  horses: 'Horses',
  lifestyle: 'Lifestyle',
  videos: 'Videos',
};

export function matchesFilter({ tags, horses }: Article, { tag, horseId }: NewsFilter): boolean {
  return (!tag || tags.includes(tag)) && (!horseId || horses.some(({ id }) => id === horseId));
}

/** Horses · 2 hours ago, or Video · Apr 3, 2027 */
export function formatByline({ type, tags: [tag], publishedAt }: Article, nowMs: number): string {
  const publishedAtMs = Date.parse(publishedAt);
  const isRecent = nowMs - publishedAtMs < MAX_RELATIVE_AGE_MS;
  return joinFacts(
    type === 'video' ? 'Video' : tag && TAG_LABELS[tag],
    isRecent ? formatElapsedTime(publishedAtMs, nowMs) : formatDate(publishedAt, 'MMM D, YYYY'),
  );
}

export function formatReadingTime(body: string): string {
  return `${Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE)} min read`;
}
