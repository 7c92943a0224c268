import { useRouter } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { isAvailable, type PoiWithStatus } from '@/domain/map/pois';
import { useDrivingDirections } from '@/hooks/map/useDrivingDirections';
import { useFormatDistance } from '@/hooks/map/useFormatDistance';
import { useLocationPermission } from '@/hooks/map/useLocationPermission';
import { usePosition } from '@/hooks/map/usePosition';
import { useVenue } from '@/hooks/map/useVenue';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';
import { SheetPrompt } from './SheetPrompt';

interface StartPointPromptProps {
  destination?: PoiWithStatus;
  onClose?: () => void;
}

/** Says why there is no position to start from, and offers the ways to get a start point. */
export function StartPointPrompt({ destination, onClose }: StartPointPromptProps): ReactElement {
  const router = useRouter();
  const { venue, pois } = useVenue();
  const { permission, requestPermission } = useLocationPermission();
  const { isLocating } = usePosition();
  const { metersAway } = useWalkingOrigin();
  const formatDistance = useFormatDistance();
  const openDrivingDirections = useDrivingDirections();
  const pickAction: ButtonProps = {
    label: 'Pick a start point',
    icon: MapPin,
    onPress: () => router.push('/map/pick'),
  };

  function getContent(): { title: string; message: string; actions: ButtonProps[] } {
    if (metersAway !== null) {
      const lots = pois.filter((poi) => poi.type === 'parking');
      const lot = lots.find((poi) => poi.id === destination?.id) ?? lots.find(isAvailable);
      const driveActions = lot
        ? [
            {
              label: `Driving directions to ${lot.name}`,
              icon: CarFront,
              onPress: () => openDrivingDirections(lot),
            },
          ]
        : [];
      return {
        title: `You’re ${formatDistance(metersAway)} from ${venue.name}`,
        message: 'Walking routes start at the track. Pick a start point to look ahead.',
        actions: [...driveActions, pickAction],
      };
    }
    if (permission === 'undetermined') {
      return {
        title: 'Where are you starting?',
        message: 'Homestretch uses your location to guide you, only while the app is open.',
        actions: [
          { label: 'Use my location', icon: LocateFixed, onPress: requestPermission },
          pickAction,
        ],
      };
    }
    if (permission === 'denied' || permission === 'disabled') {
      return {
        title: 'Location is off',
        message: 'Pick where you are on the map, or turn location on in Settings.',
        actions: [
          pickAction,
          { label: 'Open Settings', onPress: () => void Linking.openSettings() },
        ],
      };
    }
    return {
      title: isLocating ? 'Finding you…' : 'We can’t find you yet',
      message: 'GPS is slow under a roof. You can pick where you are on the map instead.',
      actions: [pickAction],
    };
  }

  const { title, message, actions } = getContent();
  return (
    <SheetPrompt title={title} message={message} onClose={onClose}>
      {actions.map((action, index) => (
        <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'outline'} />
      ))}
    </SheetPrompt>
  );
}
