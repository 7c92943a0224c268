import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDependencies } from '@/hooks/useDependencies';
import { ACCOUNT_QUERY_SCOPE } from '@/services/queryCache';
import { useUser } from './useSession';

/** Prefixes a query key with the signed-in account, so that ending the session erases the query. */
export function useAccountQueryKey(queryKey: QueryKey): QueryKey {
  return [ACCOUNT_QUERY_SCOPE, useUser()?.id, ...queryKey];
}

/** useQuery for data of the signed-in account. It does not run for a guest. */
export function useAccountQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  const isSignedIn = useUser() !== null;
  const queryKey = useAccountQueryKey(options.queryKey);
  return useQuery({ ...options, queryKey, enabled: isSignedIn && options.enabled });
}

/** Resolves when the account's queries that start with `queryKey` have been refetched. */
export function useRefreshAccountQuery(queryKey: QueryKey): () => Promise<void> {
  const { queryClient } = useDependencies();
  const accountQueryKey = useAccountQueryKey(queryKey);
  return () => queryClient.invalidateQueries({ queryKey: accountQueryKey });
}
