import { Linking, Platform } from 'react-native';
import { getDrivingDirectionsUrl } from '@/domain/map/drivingDirections';
import type { LatLng } from '@/domain/routing';
import { useToast } from '@/hooks/useToast';

export function useDrivingDirections(): (destination: LatLng) => void {
  const showToast = useToast();
  return (destination) => {
    Linking.openURL(getDrivingDirectionsUrl(destination, Platform.OS)).catch(() =>
      showToast('Couldn’t open a maps app on this phone.', 'danger'),
    );
  };
}
