import type { UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS, STALE_TIME_MS } from '@/constants/time';
import { mergeRequests, type RequestEntry } from '@/domain/requests';
import { listRequests } from '@/services/requests.service';
import type { ServiceRequest } from '@/types/requests';
import { useAccountQuery } from '../account/useAccountQuery';
import { useDependencies } from '../useDependencies';
import { usePolling } from '../usePolling';
import { useQueuedRequests } from './useRequestQueue';

export const REQUESTS_QUERY_KEY = ['requests'];
const POLL_INTERVAL_MS = 5 * SECOND_MS;

interface Requests {
  /** Has the queued requests even while `query` has no data. */
  entries: RequestEntry[];
  query: UseQueryResult<ServiceRequest[]>;
}

export function useRequests(): Requests {
  const { api } = useDependencies();
  const queue = useQueuedRequests();
  const query = useAccountQuery({
    queryKey: REQUESTS_QUERY_KEY,
    queryFn: () => listRequests(api),
    staleTime: STALE_TIME_MS.live,
    refetchInterval: usePolling(POLL_INTERVAL_MS),
    meta: { isPersisted: true },
  });
  return { entries: mergeRequests(queue, query.data ?? []), query };
}
