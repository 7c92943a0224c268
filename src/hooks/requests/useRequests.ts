import type { UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS, STALE_TIME_MS } from '@/constants/time';
import { findRequest, mergeRequests, type RequestEntry } from '@/domain/requests';
import { listRequests } from '@/services/requests.service';
import { useAccountQuery } from '../account/useAccountQuery';
import { useDependencies } from '../useDependencies';
import { usePolling } from '../usePolling';
import { useQueuedRequests } from './useRequestQueue';

export const REQUESTS_QUERY_KEY = ['requests'];
const POLL_INTERVAL_MS = 5 * SECOND_MS;

interface RequestsQuery<Data> extends Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'error' | 'isError' | 'isFetchedAfterMount' | 'refetch'
> {
  data: Data | undefined;
}

/** The queued and the sent requests. The queued ones show even when the list has never loaded. */
export function useRequests(): RequestsQuery<RequestEntry[]> {
  const { api } = useDependencies();
  const queue = useQueuedRequests();
  const { data, dataUpdatedAt, error, isError, isFetchedAfterMount, refetch } = useAccountQuery({
    queryKey: REQUESTS_QUERY_KEY,
    queryFn: () => listRequests(api),
    staleTime: STALE_TIME_MS.live,
    refetchInterval: usePolling(POLL_INTERVAL_MS),
    meta: { isPersisted: true },
  });
  const entries = data || queue.length > 0 ? mergeRequests(queue, data ?? []) : undefined;
  return { data: entries, dataUpdatedAt, error, isError, isFetchedAfterMount, refetch };
}

/** `data` is null only once a fresh list lacks the request: a push can be newer than the cache. */
export function useRequest(id: string): RequestsQuery<RequestEntry | null> {
  const query = useRequests();
  const isFresh = query.isFetchedAfterMount && !query.isError;
  return { ...query, data: findRequest(query.data ?? [], id) ?? (isFresh ? null : undefined) };
}
