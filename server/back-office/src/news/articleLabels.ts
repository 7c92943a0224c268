import type { Schemas } from '../api/types';
import type { Tone } from '../theme/tokens';

export type Article = Schemas['StaffArticle'];

export const TOPIC_LABELS: Record<Article['topics'][number], string> = {
  news: 'News',
  horses: 'Horses',
  lifestyle: 'Lifestyle',
};

export const STATUS_CHIPS: Record<Article['status'], { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'warning' },
  published: { label: 'Published', tone: 'success' },
};
