import * as Location from 'expo-location';
import type { LatLng } from '@/domain/routing';
import type { PermissionSource, PermissionStatus } from './permission';

/** `undetermined`: the system prompt can still be shown. `disabled`: off for the whole phone. */
export type LocationPermission = PermissionStatus | 'disabled';

export interface LocationFix extends LatLng {
  accuracyMeters: number | null;
}

export interface LocationProvider extends PermissionSource<LocationPermission> {
  /** Reports about one fix a second, and none without a signal. Returns the function that stops it. */
  watchPosition(listener: (fix: LocationFix) => void): () => void;
}

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android defaults distanceInterval to tens of meters, above STEP_ADVANCE_METERS.
  distanceInterval: 0,
  timeInterval: 1000,
  // That dialog backgrounds the app, so declining it would restart the watch and show it again.
  mayShowUserSettingsDialog: false,
};

async function toPermission(response: Location.PermissionResponse): Promise<LocationPermission> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const expoLocation: LocationProvider = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  watchPosition(listener) {
    // A watch that cannot start reports no fix, which callers handle as they do a lost signal.
    const subscriptionPromise = Location.watchPositionAsync(WATCH_OPTIONS, ({ coords }) =>
      listener({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
    ).catch(() => undefined);
    return () => void subscriptionPromise.then((subscription) => subscription?.remove());
  },
};
