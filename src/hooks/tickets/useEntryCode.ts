import type { UseQueryResult } from '@tanstack/react-query';
import { createEntryCode, ENTRY_CODE_WINDOW_MS, getWindowIndex } from '@/domain/entryCode';
import { useAccountQuery } from '@/hooks/account/useAccountQuery';
import { useDependencies } from '@/hooks/useDependencies';
import { useNow } from '@/hooks/useNow';

/** The code of the current window, computed on the phone. It makes no request. */
export function useEntryCode(ticketId: string): UseQueryResult<string> {
  const { adapters, vault } = useDependencies();
  const windowIndex = getWindowIndex(useNow(ENTRY_CODE_WINDOW_MS));
  return useAccountQuery({
    queryKey: ['entryCode', ticketId, windowIndex],
    queryFn: async () => {
      const entrySecret = await vault.getEntrySecret(ticketId);
      if (!entrySecret) throw new Error(`No entry secret is stored for ticket ${ticketId}`);
      return createEntryCode(adapters.crypto.digestSha256, { ticketId, entrySecret, windowIndex });
    },
    gcTime: 0,
  });
}
