import type { LatLng as Coordinate } from 'react-native-maps';
import type { LatLng } from '@/domain/routing';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}
