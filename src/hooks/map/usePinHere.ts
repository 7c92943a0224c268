import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import type { CarDetails } from '@/domain/map/carPin';
import { isFarFromVenue } from '@/domain/routing';
import { useDependencies } from '@/hooks/useDependencies';
import { useCarPin } from './useCarPin';
import { useLocationPermission } from './useLocationPermission';
import { useVenueMap } from './useVenue';

type PinMethod = 'position' | 'map';

export interface PinHere {
  /** The dialog to show. */
  step: 'idle' | 'confirm_replace' | 'primer';
  isLocating: boolean;
  start: (method: PinMethod) => void;
  confirmReplace: () => void;
  allowLocation: () => Promise<void>;
  pickOnMap: () => void;
  cancel: () => void;
}

/** Saves the position as the car pin, and falls back to picking a point when there is none. */
export function usePinHere(details: CarDetails): PinHere {
  const router = useRouter();
  const venue = useVenueMap();
  const { pin, savePin } = useCarPin();
  const { permission, requestPermission } = useLocationPermission();
  const { positionStore } = useDependencies().stores;
  const locating = useMutation({ mutationFn: () => positionStore.getState().waitForFix() });
  const [step, setStep] = useState<PinHere['step']>('idle');
  const [method, setMethod] = useState<PinMethod>('position');

  function pickOnMap(): void {
    setStep('idle');
    router.push({ pathname: '/map/pick', params: { purpose: 'car', ...details } });
  }

  function pinPosition(): void {
    setStep('idle');
    locating.mutate(undefined, {
      onSuccess: (fix) =>
        fix && !isFarFromVenue(venue, fix) ? savePin(fix, details) : pickOnMap(),
    });
  }

  function continueWith(chosenMethod: PinMethod): void {
    if (chosenMethod === 'map' || permission === 'denied' || permission === 'disabled') pickOnMap();
    else if (permission === 'granted') pinPosition();
    else setStep('primer');
  }

  return {
    step,
    isLocating: locating.isPending,
    start: (chosenMethod) => {
      setMethod(chosenMethod);
      if (pin) setStep('confirm_replace');
      else continueWith(chosenMethod);
    },
    confirmReplace: () => continueWith(method),
    allowLocation: async () => {
      if ((await requestPermission()) === 'granted') pinPosition();
      else pickOnMap();
    },
    pickOnMap,
    cancel: () => setStep('idle'),
  };
}
