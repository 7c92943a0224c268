import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { STALE_TIME_MS } from '@/constants/time';
import { matchesFilter } from '@/domain/news';
import { useDependencies } from '@/hooks/useDependencies';
import {
  getPagedItems,
  type PagedData,
  type PagedQuery,
  usePagedQuery,
} from '@/hooks/usePagedQuery';
import { getArticle, listArticles } from '@/services/news.service';
import type { Article, NewsFilter } from '@/types/news';

const LIST_QUERY_KEY = ['news', 'list'];
const UNFILTERED_QUERY_KEY = [...LIST_QUERY_KEY, {}];

export function useNewsQuery(filter: NewsFilter = {}): PagedQuery<Article> {
  const { api, queryClient } = useDependencies();
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    queryFn: ({ pageParam }) => listArticles(api, filter, pageParam),
    initialData: () => filterCachedArticles(queryClient, filter),
    initialDataUpdatedAt: () => queryClient.getQueryState(UNFILTERED_QUERY_KEY)?.dataUpdatedAt,
    staleTime: STALE_TIME_MS.long,
    meta: { isPersisted: true },
  });
}

export function useArticleQuery(articleId: string): UseQueryResult<Article> {
  const { api, queryClient } = useDependencies();
  const cached = findCachedArticle(queryClient, articleId);
  return useQuery({
    queryKey: ['news', 'article', articleId],
    queryFn: () => getArticle(api, articleId),
    initialData: cached?.article,
    initialDataUpdatedAt: cached?.updatedAt,
    meta: { isPersisted: true },
  });
}

/** Lets a filter that was never opened work offline. A cursor is valid under every filter. */
function filterCachedArticles(
  queryClient: QueryClient,
  filter: NewsFilter,
): PagedData<Article> | undefined {
  const data = queryClient.getQueryData<PagedData<Article>>(UNFILTERED_QUERY_KEY);
  const items = getPagedItems(data).filter((article) => matchesFilter(article, filter));
  if (items.length === 0) return undefined;
  const nextCursor = data?.pages.at(-1)?.nextCursor ?? null;
  return { pages: [{ items, nextCursor }], pageParams: [null] };
}

function findCachedArticle(
  queryClient: QueryClient,
  articleId: string,
): { article: Article; updatedAt?: number } | undefined {
  const lists = queryClient.getQueriesData<PagedData<Article>>({ queryKey: LIST_QUERY_KEY });
  for (const [queryKey, data] of lists) {
    const article = getPagedItems(data).find(({ id }) => id === articleId);
    if (article) return { article, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt };
  }
  return undefined;
}
