import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from './adapters/adapters';
import type { PaymentSheet } from './adapters/paymentSheet';
import { type ApiClient, createApiClient } from './services/apiClient';
import {
  type ConnectivityMonitor,
  createConnectivityMonitor,
} from './services/connectivityMonitor';
import { confirmPurchase, getPurchase } from './services/purchases.service';
import { ACCOUNT_QUERY_SCOPE, createQueryClient } from './services/queryCache';
import { createStores, type Stores } from './stores/createStores';
import { createCredentialVault, type CredentialVault } from './stores/credentialVault';

export interface AppDependencies {
  adapters: Adapters;
  api: ApiClient;
  connectivity: ConnectivityMonitor;
  paymentSheet: PaymentSheet;
  queryClient: QueryClient;
  stores: Stores;
  vault: CredentialVault;
  /** Erases the token, the entry secrets and cached account data. Unsent work stays. */
  endSession: () => Promise<void>;
}

export function createAppDependencies(adapters: Adapters): AppDependencies {
  const { apiUrl, requestTimeoutMs } = adapters;
  const stores = createStores(adapters);
  const vault = createCredentialVault(adapters.secureStorage, adapters.storage);
  const queryClient = createQueryClient();
  const connectivity = createConnectivityMonitor(adapters.network, apiUrl, requestTimeoutMs);

  async function endSession(): Promise<void> {
    stores.sessionStore.setState({ user: null });
    queryClient.removeQueries({ queryKey: [ACCOUNT_QUERY_SCOPE] });
    queryClient.getMutationCache().clear();
    await vault.eraseCredentials();
  }

  const api = createApiClient({
    baseUrl: apiUrl,
    timeoutMs: requestTimeoutMs,
    // A guest sends no token, although the iOS keychain keeps one from before an uninstall.
    getToken: async () => (stores.sessionStore.getState().user ? vault.getToken() : null),
    onUnauthorized: async (refusedToken) => {
      const isCurrentToken = refusedToken === (await vault.getToken());
      if (!isCurrentToken || !stores.sessionStore.getState().user) return;
      await endSession();
      stores.sessionStore.setState({ hasExpired: true });
    },
    onServerTime: ({ serverTimeMs, sentAtMs, receivedAtMs }) =>
      stores.clockStore.getState().recordServerTime(serverTimeMs, sentAtMs, receivedAtMs),
    onNoResponse: connectivity.probeServer,
  });

  const paymentSheet = adapters.createPaymentSheet({
    getPurchase: (purchaseId) => getPurchase(api, purchaseId),
    confirmPurchase: (purchaseId) => confirmPurchase(api, purchaseId),
  });

  return { adapters, api, connectivity, paymentSheet, queryClient, stores, vault, endSession };
}
