import type { LocationProvider } from '@/adapters/location';
import { simulatedLocation, simulationStore } from '../location/simulatedLocation';

// The end-to-end tests write this key, and announce a change with a storage event.
const STORAGE_KEY = 'dev.location';

function loadSimulation(): void {
  simulationStore.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
}

/** The simulated location, kept across reloads. */
export function createBrowserLocation(): LocationProvider {
  // The controls would cover a part of every screenshot.
  simulationStore.setState({ hasControls: !navigator.webdriver });
  loadSimulation();
  window.addEventListener('storage', loadSimulation);
  simulationStore.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  return simulatedLocation;
}
