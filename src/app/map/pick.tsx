import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { POI_ICONS } from '@/components/map/icons';
import { PointPicker } from '@/components/map/PointPicker';
import { Button } from '@/components/ui/Button';
import type { CarDetails } from '@/domain/map/carPin';
import type { LevelPoint } from '@/domain/routing';
import { useUser } from '@/hooks/account/useSession';
import { useCarPin } from '@/hooks/map/useCarPin';
import { useLocationPermission } from '@/hooks/map/useLocationPermission';
import { useMySeat } from '@/hooks/map/useMySeat';
import { usePickOrigin } from '@/hooks/map/useWalkingOrigin';
import { useGoBack } from '@/hooks/useGoBack';

export default function PickPointScreen(): ReactElement {
  const {
    purpose,
    note = '',
    level = '',
  } = useLocalSearchParams<{ purpose?: 'car'; note?: string; level?: string }>();
  const isSignedIn = useUser() !== null;
  return purpose === 'car' && isSignedIn ? (
    <CarPicker details={{ note, level }} />
  ) : (
    <StartPicker />
  );
}

function CarPicker({ details }: { details: CarDetails }): ReactElement {
  const goBack = useGoBack('/map/car');
  const { savePin } = useCarPin();
  const { permission } = useLocationPermission();
  return (
    <PointPicker
      title="Where did you park?"
      hint={
        permission === 'granted'
          ? 'Tap the map where your car is.'
          : 'Location is off, so tap the map where your car is.'
      }
      confirmLabel="Pin my car here"
      markerKind="car"
      hasLevels={false}
      onConfirm={(point) => {
        savePin(point, details);
        goBack();
      }}
    />
  );
}

function StartPicker(): ReactElement {
  const goBack = useGoBack('/map');
  const pickOrigin = usePickOrigin();
  const seat = useMySeat();

  function confirmStart(point: LevelPoint): void {
    pickOrigin(point);
    goBack();
  }

  return (
    <PointPicker
      title="Pick a start point"
      hint="Tap the map where you are."
      confirmLabel="Start here"
      markerKind="point"
      hasLevels
      onConfirm={confirmStart}
    >
      {seat && (
        <Button
          label="Start from my seat"
          icon={POI_ICONS.seat_section}
          variant="outline"
          onPress={() => confirmStart(seat.poi)}
        />
      )}
    </PointPicker>
  );
}
