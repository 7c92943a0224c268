import { focusManager } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppDependencies } from '@/createAppDependencies';
import { createPersistOptions } from '@/services/queryCache';
import { restoreStores } from '@/stores/createStores';

/** Restores stored data and starts the app-wide subscriptions. Returns true once restored. */
export function useAppStartup({
  adapters,
  connectivity,
  queryClient,
  stores,
}: AppDependencies): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const [stopPersisting, cacheRestored] = persistQueryClient(
      createPersistOptions(queryClient, adapters.storage),
    );
    void Promise.allSettled([cacheRestored, restoreStores(stores)]).then(() => setIsRestored(true));
    return stopPersisting;
  }, [adapters, queryClient, stores]);

  useEffect(() => connectivity.start(), [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isRestored;
}
