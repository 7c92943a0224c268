import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '@/hooks/useDependencies';
import { getHorse, listContenders } from '@/services/horses.service';
import type { Horse, HorseSummary } from '@/types/racing';

export function useContendersQuery(): UseQueryResult<HorseSummary[]> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['contenders'],
    queryFn: () => listContenders(api),
    meta: { isPersisted: true },
  });
}

export function useHorseQuery(horseId: string): UseQueryResult<Horse> {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['horse', horseId],
    queryFn: () => getHorse(api, horseId),
    meta: { isPersisted: true },
  });
}
