import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { LANDMARK_IMAGES } from '@/constants/landmarkImages.generated';
import { SECOND_MS } from '@/constants/time';
import type { AppDependencies } from '@/createAppDependencies';
import { mergeServerValue, type SyncedValue } from '@/domain/map/syncedValue';
import { useAccountQuery } from '@/hooks/account/useAccountQuery';
import { useUser } from '@/hooks/account/useSession';
import { useDependencies } from '@/hooks/useDependencies';
import { getProblemCode } from '@/services/apiError';
import { getCarPin, putCarPin } from '@/services/carPin.service';
import { listTourVisits, putTourVisit } from '@/services/tour.service';
import { useVenueMap, useVenueStatusQuery } from './useVenue';

// Typing a note changes the pin on each key.
const SYNC_DEBOUNCE_MS = SECOND_MS;
const SYNC_RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Mounted once. Keeps the map, the car pin and the tour ready for use offline. */
export function useMapSync(): void {
  const { carPinStore, tourStore } = useDependencies().stores;
  const accountId = useUser()?.id ?? '';
  const pin = useStore(carPinStore, (state) => state.pinByAccountId[accountId]);
  const visits = useStore(tourStore, (state) => state.visitsByAccountId[accountId]);

  useEffect(() => {
    if (accountId) tourStore.getState().mergeGuestVisits(accountId);
  }, [accountId, tourStore]);

  useVenueStatusQuery();
  useLandmarkImagePrefetch();
  useAccountSync('carPinSync', pin ? [pin] : [], syncCarPin);
  useAccountSync('tourSync', Object.values(visits ?? {}), syncTour);
}

/** Caches the pictures that have changed since the app was built. */
function useLandmarkImagePrefetch(): void {
  const { apiUrl } = useDependencies().adapters;
  const urls = useVenueMap()
    .landmarks.filter(({ imageUrl }) => !(imageUrl in LANDMARK_IMAGES))
    .map(({ imageUrl }) => apiUrl + imageUrl);
  useQuery({
    queryKey: ['landmarkImages', urls],
    queryFn: () => Image.prefetch(urls, 'disk'),
    enabled: urls.length > 0,
    // prefetch resolves with false on a failure, which is retried on reconnection.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
}

/** Runs `sync` at sign-in, on reconnection, on return to the foreground and after a change. */
function useAccountSync(
  name: string,
  values: SyncedValue<unknown>[],
  sync: (dependencies: AppDependencies, accountId: string) => Promise<void>,
): void {
  const dependencies = useDependencies();
  const accountId = useUser()?.id ?? '';
  const unsyncedKey = values
    .flatMap(({ isSynced, changedAt }) => (isSynced ? [] : changedAt))
    .join();
  const { refetch } = useAccountQuery({
    queryKey: [name],
    queryFn: () => sync(dependencies, accountId).then(() => null),
    refetchInterval: unsyncedKey ? SYNC_RETRY_INTERVAL_MS : false,
  });

  useEffect(() => {
    if (!unsyncedKey) return undefined;
    const timer = setTimeout(() => void refetch(), SYNC_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [refetch, unsyncedKey]);
}

async function syncCarPin({ api, stores }: AppDependencies, accountId: string): Promise<void> {
  const local = stores.carPinStore.getState().pinByAccountId[accountId];
  const sent = local?.isSynced === false ? local : undefined;
  const server = sent
    ? await putCarPin(api, { pin: sent.value, changedAt: new Date(sent.changedAt).toISOString() })
    : await getCarPin(api);
  if (!isCurrentAccount(stores, accountId)) return;
  stores.carPinStore.getState().mergeServerState(accountId, server, sent?.changedAt);
}

async function syncTour({ api, stores }: AppDependencies, accountId: string): Promise<void> {
  const { visitsByAccountId, updateVisit } = stores.tourStore.getState();
  const visits = Object.entries(visitsByAccountId[accountId] ?? {});
  const sentVisits = new Map(visits.filter(([, visit]) => !visit.isSynced));

  for (const [poiId, { value, changedAt }] of sentVisits) {
    const change = { visited: value, changedAt: new Date(changedAt).toISOString() };
    await putTourVisit(api, poiId, change).catch((error: unknown) => {
      // The landmark has left the tour, which must not block the other visits.
      if (getProblemCode(error) !== 'not_found') throw error;
    });
    if (!isCurrentAccount(stores, accountId)) return;
    updateVisit(accountId, poiId, (local) =>
      mergeServerValue(local, { value, changedAt }, changedAt),
    );
  }

  const serverVisits = await listTourVisits(api);
  if (!isCurrentAccount(stores, accountId)) return;
  for (const { landmarkPoiId, visited, changedAt } of serverVisits) {
    const server = { value: visited, changedAt: Date.parse(changedAt) };
    updateVisit(accountId, landmarkPoiId, (local) =>
      mergeServerValue(local, server, sentVisits.get(landmarkPoiId)?.changedAt),
    );
  }
}

/** A response that arrives after signing out must not bring the account's data back. */
function isCurrentAccount(stores: AppDependencies['stores'], accountId: string): boolean {
  return stores.sessionStore.getState().user?.id === accountId;
}
