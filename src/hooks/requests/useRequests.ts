import type { UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS, STALE_TIME_MS } from '@/constants/time';
import { findRequest, mergeRequests, type RequestEntry, toSentEntry } from '@/domain/requests';
import { isNotFoundError } from '@/services/apiError';
import { getRequest, listRequests } from '@/services/requests.service';
import type { ServiceRequest } from '@/types/requests';
import { useAccountQuery, useAccountQueryKey } from '../account/useAccountQuery';
import { useUser } from '../account/useSession';
import { useDependencies } from '../useDependencies';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { usePolling } from '../usePolling';
import { useQueuedRequests } from './useRequestQueue';

export const REQUEST_LIST_QUERY_KEY = ['requests', 'list'];
const POLL_INTERVAL_MS = 5 * SECOND_MS;

type RequestsQuery = Omit<PagedQuery<ServiceRequest>, 'data'> & {
  data: RequestEntry[] | undefined;
};

interface RequestQuery extends Pick<UseQueryResult, 'dataUpdatedAt' | 'error' | 'isError'> {
  data: RequestEntry | null | undefined;
  refetch: () => Promise<unknown>;
}

/** The queued and the sent requests. The queued ones show even when the list has never loaded. */
export function useRequests(): RequestsQuery {
  const { api } = useDependencies();
  const queue = useQueuedRequests();
  const query = usePagedQuery<ServiceRequest>({
    queryKey: useAccountQueryKey(REQUEST_LIST_QUERY_KEY),
    enabled: useUser() !== null,
    queryFn: ({ pageParam }) => listRequests(api, pageParam),
    staleTime: STALE_TIME_MS.live,
    refetchInterval: usePolling(POLL_INTERVAL_MS),
    meta: { isPersisted: true },
  });
  const hasEntries = query.data !== undefined || queue.length > 0;
  return { ...query, data: hasEntries ? mergeRequests(queue, query.data ?? []) : undefined };
}

/** `data` is null only once the server lacks the request: a push can be newer than the cache. */
export function useRequest(id: string): RequestQuery {
  const { api } = useDependencies();
  const listQuery = useRequests();
  const listedEntry = findRequest(listQuery.data ?? [], id);
  const isUnlisted = !listedEntry && listQuery.isFetchedAfterMount;
  // A staff reply can concern a request on a page that is not loaded.
  const isOnLaterPage = isUnlisted && listQuery.hasNextPage;
  const detailQuery = useAccountQuery({
    queryKey: ['requests', 'detail', id],
    queryFn: () => getRequest(api, id),
    enabled: isOnLaterPage,
    staleTime: STALE_TIME_MS.live,
    refetchInterval: usePolling(POLL_INTERVAL_MS),
    meta: { isPersisted: true },
  });

  if (isOnLaterPage) {
    const isMissing = isNotFoundError(detailQuery.error);
    const entry = detailQuery.data && toSentEntry(detailQuery.data);
    return isMissing ? { ...listQuery, data: null } : { ...detailQuery, data: entry };
  }
  return { ...listQuery, data: isUnlisted && !listQuery.isError ? null : listedEntry };
}
