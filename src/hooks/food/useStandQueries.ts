import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS, STALE_TIME_MS } from '@/constants/time';
import { useDependencies } from '@/hooks/useDependencies';
import { usePolling } from '@/hooks/usePolling';
import { getMenu, listStands } from '@/services/food.service';
import type { Menu, Stand } from '@/types/food';

const POLL_INTERVAL_MS = 20 * SECOND_MS;

export const STANDS_QUERY_KEY = ['stands'];

export function useStandsQuery(): UseQueryResult<Stand[]> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: STANDS_QUERY_KEY,
    queryFn: () => listStands(api),
    staleTime: STALE_TIME_MS.live,
    refetchInterval: usePolling(POLL_INTERVAL_MS),
    meta: { isPersisted: true },
  });
}

export function useMenuQuery(standId: string): UseQueryResult<Menu> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: [...STANDS_QUERY_KEY, standId],
    queryFn: () => getMenu(api, standId),
    staleTime: STALE_TIME_MS.live,
    refetchInterval: usePolling(POLL_INTERVAL_MS),
    meta: { isPersisted: true },
  });
}
