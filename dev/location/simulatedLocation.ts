import { focusManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { LocationFix, LocationPermission, LocationProvider } from '@/adapters/location';
import type { LatLng } from '@/domain/routing';

export const FIX_INTERVAL_MS = 500;

interface Simulation {
  /** False passes the phone's own location through. */
  isEnabled: boolean;
  hasControls: boolean;
  permission: LocationPermission;
  /** False withholds `fix` from every listener. */
  hasSignal: boolean;
  fix: LocationFix;
}

export const simulationStore = createStore<Simulation>(() => ({
  isEnabled: true,
  hasControls: true,
  permission: 'undetermined',
  hasSignal: true,
  // On the Main Walk, just inside the Main Gate of the sample venue.
  fix: { lat: 38.16318, lng: -84.62, accuracyMeters: 8 },
}));

// The app reads the permission again on a return to the foreground, as after a visit to Settings.
simulationStore.subscribe((state, previous) => {
  if (state.permission !== previous.permission || state.isEnabled !== previous.isEnabled) {
    focusManager.onFocus();
  }
});

export function moveSimulatedPosition({ lat, lng }: LatLng): void {
  simulationStore.setState(({ fix }) => ({ fix: { ...fix, lat, lng } }));
}

export const simulatedLocation: LocationProvider = {
  getPermission: async () => simulationStore.getState().permission,
  async requestPermission() {
    if (simulationStore.getState().permission === 'undetermined') {
      simulationStore.setState({ permission: 'granted' });
    }
    return simulationStore.getState().permission;
  },
  watchPosition(listener) {
    function reportFix(): void {
      const { hasSignal, fix } = simulationStore.getState();
      if (hasSignal) listener({ ...fix });
    }
    reportFix();
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

/** Follows the simulation while it is enabled, and `deviceLocation` otherwise. */
export function createSwitchableLocation(deviceLocation: LocationProvider): LocationProvider {
  const getProvider = (): LocationProvider =>
    simulationStore.getState().isEnabled ? simulatedLocation : deviceLocation;
  return {
    getPermission: () => getProvider().getPermission(),
    requestPermission: () => getProvider().requestPermission(),
    watchPosition(listener) {
      let stopWatch = getProvider().watchPosition(listener);
      const unsubscribe = simulationStore.subscribe((state, previous) => {
        if (state.isEnabled === previous.isEnabled) return;
        stopWatch();
        stopWatch = getProvider().watchPosition(listener);
      });
      return () => {
        unsubscribe();
        stopWatch();
      };
    },
  };
}
