import type { Article, ArticlePage, NewsFilter } from '@/types/news';
import type { ApiClient } from './apiClient';

export async function listArticles(
  api: ApiClient,
  filter: NewsFilter,
  cursor: string | null,
): Promise<ArticlePage> {
  return (await api.get<ArticlePage>('/news', { params: { ...filter, cursor } })).data;
}

export async function getArticle(api: ApiClient, articleId: string): Promise<Article> {
  return (await api.get<Article>(`/news/${encodeURIComponent(articleId)}`)).data;
}
