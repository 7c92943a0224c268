import type { Schemas } from './api';

export type Article = Schemas['Article'];
export type ArticlePage = Schemas['ArticlePage'];
export type NewsTag = Article['tags'][number];

export interface NewsFilter {
  tag?: NewsTag;
  horseId?: string;
}
