import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS, STALE_TIME_MS } from '@/constants/time';
import { getPendingTransfers } from '@/domain/transfers';
import { useAccountQuery, useAccountQueryKey } from '@/hooks/account/useAccountQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { useNow } from '@/hooks/useNow';
import { usePolling } from '@/hooks/usePolling';
import { getTransfer, listTransfers } from '@/services/transfers.service';
import type { Transfer } from '@/types/transfers';

/** The key of the list. A single transfer's key appends its id. */
export const TRANSFERS_QUERY_KEY = ['transfers'];

// The sender can be watching while the recipient scans the code and accepts.
const PENDING_POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useTransfersQuery(pollIntervalMs: number = MINUTE_MS): UseQueryResult<Transfer[]> {
  const { api } = useDependencies();
  return useAccountQuery({
    queryKey: TRANSFERS_QUERY_KEY,
    queryFn: () => listTransfers(api),
    refetchInterval: usePolling(pollIntervalMs),
    meta: { isPersisted: true },
  });
}

export function usePendingTransfers(viewerRole: 'sender' | 'recipient'): Transfer[] {
  return getPendingTransfers(useTransfersQuery().data ?? [], viewerRole, useNow());
}

export function useTicketTransfer(ticketId: string): Transfer | undefined {
  return usePendingTransfers('sender').find(({ tickets }) =>
    tickets.some(({ id }) => id === ticketId),
  );
}

/** Also runs for a guest. It starts from the stored list, so it opens offline. */
export function useTransferQuery(transferId: string): UseQueryResult<Transfer> {
  const { api, queryClient } = useDependencies();
  const listState = queryClient.getQueryState<Transfer[]>(useAccountQueryKey(TRANSFERS_QUERY_KEY));
  const getPollInterval = usePolling(PENDING_POLL_INTERVAL_MS);
  return useQuery({
    queryKey: useAccountQueryKey([...TRANSFERS_QUERY_KEY, transferId]),
    queryFn: () => getTransfer(api, transferId),
    initialData: listState?.data?.find(({ id }) => id === transferId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    staleTime: STALE_TIME_MS.live,
    refetchInterval: (query) => query.state.data?.state === 'pending' && getPollInterval(query),
  });
}
