import { useStore } from 'zustand';
import { type CarDetails, toPinDetails } from '@/domain/map/carPin';
import type { LatLng } from '@/domain/routing';
import { useUser } from '@/hooks/account/useSession';
import { useDependencies } from '@/hooks/useDependencies';
import { useToast } from '@/hooks/useToast';
import type { CarPin } from '@/types/map';

interface CarPinControls {
  /** Null for a guest. */
  pin: CarPin | null;
  isSynced: boolean;
  savePin: (point: LatLng, details: CarDetails) => void;
  updateDetails: (details: CarDetails) => void;
  clearPin: () => void;
}

/** Each change is stored on the phone at once, and useMapSync sends it when it can. */
export function useCarPin(): CarPinControls {
  const { carPinStore, clockStore } = useDependencies().stores;
  const showToast = useToast();
  const accountId = useUser()?.id;
  const stored = useStore(carPinStore, (state) =>
    accountId ? state.pinByAccountId[accountId] : undefined,
  );
  const pin = stored?.value ?? null;
  const { getServerTimeMs } = clockStore.getState();

  function changePin(newPin: CarPin | null): void {
    if (accountId) carPinStore.getState().changePin(accountId, newPin, getServerTimeMs());
  }

  return {
    pin,
    isSynced: stored?.isSynced ?? true,
    savePin: ({ lat, lng }, details) => {
      changePin({
        lat,
        lng,
        ...toPinDetails(details),
        pinnedAt: new Date(getServerTimeMs()).toISOString(),
      });
      showToast('Car pinned');
    },
    updateDetails: (details) => {
      if (pin) changePin({ ...pin, ...toPinDetails(details) });
    },
    clearPin: () => changePin(null),
  };
}
