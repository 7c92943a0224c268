import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { describePosition } from '@/domain/routing';
import { useVenue } from '@/hooks/map/useVenue';
import { useWalkingOrigin } from '@/hooks/map/useWalkingOrigin';

/** Lets a visitor without a usable position set or change the start of their walks. */
export function StartPointRow(): ReactElement {
  const router = useRouter();
  const { pois } = useVenue();
  const { origin } = useWalkingOrigin();
  return (
    <ListRow
      icon={MapPin}
      title={origin ? 'Change start point' : 'Set a start point'}
      subtitle={(origin && describePosition(pois, origin)) ?? undefined}
      onPress={() => router.push('/map/pick')}
    />
  );
}
