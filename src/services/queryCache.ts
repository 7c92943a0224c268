import { QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '@/adapters/storage';
import { STALE_TIME_MS } from '@/constants/time';

/** The first element of the key of every query that belongs to an account. */
export const ACCOUNT_QUERY_SCOPE = 'account';

// A release that changes the shape of a persisted response migrates it in restoreClient.
const CACHE_VERSION = '1';
const CACHE_KEY = 'queryCache';
const WRITE_DELAY_MS = 250;
// Android cannot read an entry above 2 MB, and one character takes up to 3 bytes.
const MAX_CACHE_CHARACTERS = 650_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request is always attempted, and its failure shows at once with a retry action.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS.short,
        gcTime: Infinity,
      },
      // A finite gcTime re-arms its timer for as long as an unobserved mutation is pending.
      mutations: { networkMode: 'always', gcTime: Infinity },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

export function createPersistOptions(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createPersister(storage),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose latest refetch failed, which is every query when offline.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  };
}

/**
 * TanStack's AsyncStorage persister throttles by Date.now, so it stops writing for as long as the
 * phone's clock was set back. This one batches writes with a timer.
 */
function createPersister(storage: KeyValueStorage): Persister {
  let unwrittenClient: PersistedClient | undefined;

  function writeCache(): void {
    if (!unwrittenClient) return;
    // After a failed write, the next change writes the whole cache again.
    storage.setItem(CACHE_KEY, serializeCache(unwrittenClient)).catch(() => undefined);
    unwrittenClient = undefined;
  }

  return {
    persistClient: (client) => {
      if (!unwrittenClient) setTimeout(writeCache, WRITE_DELAY_MS);
      unwrittenClient = client;
    },
    restoreClient: async () =>
      JSON.parse((await storage.getItem(CACHE_KEY)) ?? 'null') ?? undefined,
    removeClient: () => storage.removeItem(CACHE_KEY),
  };
}

/** Keeps account data first, then the most recent, while it fits in MAX_CACHE_CHARACTERS. */
function serializeCache(client: PersistedClient): string {
  const queriesByPriority = [...client.clientState.queries].sort(
    (first, second) =>
      Number(second.queryKey[0] === ACCOUNT_QUERY_SCOPE) -
        Number(first.queryKey[0] === ACCOUNT_QUERY_SCOPE) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of queriesByPriority) {
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CACHE_CHARACTERS) continue;
    characterCount += queryLength;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
