import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { describePosition } from '@/domain/routing';
import { useVenue } from '@/hooks/map/useVenue';
import { useOriginSelector } from '@/hooks/map/useWalkingOrigin';

/** Lets a visitor without a usable position set or change the start of their walks. */
export function StartPointRow(): ReactElement {
  const router = useRouter();
  const { pois } = useVenue();
  const { hasOrigin, description } = useOriginSelector(({ origin }) => ({
    hasOrigin: origin !== null,
    description: origin && describePosition(pois, origin),
  }));
  return (
    <ListRow
      icon={MapPin}
      title={hasOrigin ? 'Change start point' : 'Set a start point'}
      subtitle={description ?? undefined}
      onPress={() => router.push('/map/pick')}
    />
  );
}
