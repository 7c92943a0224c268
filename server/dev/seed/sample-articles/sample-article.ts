import type { Article } from '../../../src/news/news.table.js';

export interface SampleArticle extends Pick<Article, 'title' | 'summary' | 'body' | 'topics'> {
  /** The file name in media/articles and, for a video, in media/videos. */
  mediaName: string;
  hasVideo?: boolean;
  horseNames?: string[];
  ageHours: number;
}
