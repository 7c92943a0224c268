import type { LatLng } from '@/domain/routing';

/** A link that opens the phone's own maps app, which does the driving directions. */
export function getDrivingDirectionsUrl({ lat, lng }: LatLng, platform: string): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`;
}
