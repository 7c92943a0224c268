import type { Article, ArticlePage, NewsFilter } from '@/types/news';
import type { ApiClient } from './apiClient';

// Each item carries its body, so a page is kept small for a weak connection.
const PAGE_SIZE = 10;

export async function listArticles(
  api: ApiClient,
  filter: NewsFilter,
  cursor: string | null,
): Promise<ArticlePage> {
  return (await api.get<ArticlePage>('/news', { params: { ...filter, cursor, limit: PAGE_SIZE } }))
    .data;
}

export async function getArticle(api: ApiClient, articleId: string): Promise<Article> {
  return (await api.get<Article>(`/news/${encodeURIComponent(articleId)}`)).data;
}
