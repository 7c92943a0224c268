import type { LocationFix, LocationPermission, LocationProvider } from '@/adapters/location';
import type { LatLng } from '@/domain/routing';

export class FakeLocation implements LocationProvider {
  permission: LocationPermission = 'undetermined';
  /** The visitor's answer to the system prompt. */
  promptAnswer: LocationPermission = 'granted';
  readonly listeners = new Set<(fix: LocationFix) => void>();
  private fix: LocationFix | undefined;

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  watchPosition(listener: (fix: LocationFix) => void): () => void {
    this.listeners.add(listener);
    if (this.fix) listener(this.fix);
    return () => this.listeners.delete(listener);
  }

  /** Also grants the permission. */
  setPosition({ lat, lng }: LatLng, accuracyMeters = 5): void {
    const fix = { lat, lng, accuracyMeters };
    this.permission = 'granted';
    this.fix = fix;
    this.listeners.forEach((listener) => listener(fix));
  }
}
