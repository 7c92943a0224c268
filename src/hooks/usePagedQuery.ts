import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** What the query cache holds for a paged query. */
export type PagedData<Item> = InfiniteData<Page<Item>, string | null>;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PagedQueryOptions<Item> = Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | null>,
  'getNextPageParam' | 'initialPageParam' | 'select'
>;

export function getPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

/** For a list route with a cursor. `data` is the items of all loaded pages. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: getPagedItems,
  });
}
