import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountQuery, useRefreshAccountQuery } from '@/hooks/account/useAccountQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { usePolling } from '@/hooks/usePolling';
import type { AppDependencies } from '@/createAppDependencies';
import { listTickets } from '@/services/tickets.service';
import type { Ticket } from '@/types/tickets';

const TICKETS_QUERY_KEY = ['tickets'];

export function useTicketsQuery(pollIntervalMs?: number): UseQueryResult<Ticket[]> {
  const dependencies = useDependencies();
  return useAccountQuery({
    queryKey: TICKETS_QUERY_KEY,
    queryFn: () => syncTickets(dependencies),
    refetchInterval: usePolling(pollIntervalMs),
    meta: { isPersisted: true },
  });
}

export function useRefreshTickets(): () => Promise<void> {
  return useRefreshAccountQuery(TICKETS_QUERY_KEY);
}

/** Moves the secrets to secure storage, because whatever a query returns is persisted in the clear. */
async function syncTickets({ api, vault }: AppDependencies): Promise<Ticket[]> {
  const token = await vault.getToken();
  const secrets = new Map<string, string>();
  const tickets = (await listTickets(api)).map(({ entrySecret, ...ticket }) => {
    if (entrySecret) secrets.set(ticket.id, entrySecret);
    return ticket;
  });
  await vault.replaceEntrySecrets(token, secrets);
  return tickets;
}
