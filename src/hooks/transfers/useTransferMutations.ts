import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccountQueryKey, useRefreshAccountQuery } from '@/hooks/account/useAccountQuery';
import { useRefreshTickets, useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToast } from '@/hooks/useToast';
import { acceptTransfer, cancelTransfer, createTransfer } from '@/services/transfers.service';
import type { Transfer, TransferRequest } from '@/types/transfers';
import { TRANSFERS_QUERY_KEY } from './useTransferQueries';

type TransferMutation<Input> = UseMutationResult<Transfer, Error, Input>;

export function useCreateTransferMutation(): TransferMutation<TransferRequest> {
  const { adapters, api } = useDependencies();
  const sendWithKey = useIdempotencyKey();
  return useTransferMutation(
    (request) => sendWithKey(request, (key) => createTransfer(api, request, key)),
    adapters.haptics.signalSuccess,
  );
}

export function useAcceptTransferMutation(): TransferMutation<string> {
  const { adapters, api } = useDependencies();
  return useTransferMutation(
    (transferId) => acceptTransfer(api, transferId),
    adapters.haptics.signalSuccess,
  );
}

export function useCancelTransferMutation(): TransferMutation<string> {
  const { api } = useDependencies();
  const showToast = useToast();
  return useTransferMutation(
    (transferId) => cancelTransfer(api, transferId),
    () => showToast('The transfer was cancelled'),
  );
}

/** Loads the tickets, and with them their entry secrets, whenever the shown transfer changes state. */
export function useTicketSync(state: Transfer['state'] | undefined): void {
  // Only a query that has an observer is refetched.
  useTicketsQuery();
  const refresh = useEffectEvent(useRefreshTicketsAndTransfers());
  useEffect(() => {
    if (state && state !== 'pending') refresh();
  }, [state]);
}

function useTransferMutation<Input>(
  mutationFn: (input: Input) => Promise<Transfer>,
  announceSuccess: () => void,
): TransferMutation<Input> {
  const { queryClient } = useDependencies();
  const listKey = useAccountQueryKey(TRANSFERS_QUERY_KEY);
  return useMutation({
    mutationFn,
    onSuccess: (transfer) => {
      announceSuccess();
      queryClient.setQueryData([...listKey, transfer.id], transfer);
    },
    // A refusal or a lost response also means that the cached state is out of date.
    onSettled: useRefreshTicketsAndTransfers(),
  });
}

function useRefreshTicketsAndTransfers(): () => void {
  const refreshTickets = useRefreshTickets();
  const refreshTransfers = useRefreshAccountQuery(TRANSFERS_QUERY_KEY);
  return () => void Promise.all([refreshTickets(), refreshTransfers()]);
}
