import type { Article, ArticlePage } from '@/types/news';
import { createTimestamp } from './time';

export function createArticle(values: Partial<Article> = {}): Article {
  return {
    id: 'article-1',
    type: 'article',
    tags: ['horses'],
    title: 'Night Ferry draws post 5',
    summary: 'The closer gets his stall.',
    body: 'Clara Brandt had a number in mind.',
    imageUrl: '/media/cover-1',
    videoUrl: null,
    shareUrl: 'https://homestretch.example/stories/article-1',
    horses: [],
    publishedAt: createTimestamp(),
    ...values,
  };
}

export function createArticlePage(...items: Article[]): ArticlePage {
  return { items, nextCursor: null };
}
