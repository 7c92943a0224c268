import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { sortStands } from '@/domain/food/stands';
import { useReturnEstimator } from '@/hooks/food/useReturnEstimator';
import { useWalks } from '@/hooks/map/useWalks';
import type { Stand } from '@/types/food';
import { StandCard } from './StandCard';
import { WalkingOriginRow } from './WalkingOriginRow';

export function StandList({ stands }: { stands: Stand[] }): ReactElement {
  const router = useRouter();
  const walks = useWalks();
  const estimateReturn = useReturnEstimator();
  if (stands.length === 0) {
    return (
      <EmptyState
        illustration="hotDog"
        title="No menus yet"
        message="Stands appear here once they take orders in the app."
        action={{ label: 'Open the map', onPress: () => router.dismissTo('/map') }}
      />
    );
  }
  return (
    <>
      <WalkingOriginRow />
      {sortStands(stands, walks).map((stand) => {
        const walk = walks.get(stand.id);
        return (
          <StandCard
            key={stand.id}
            stand={stand}
            walk={walk}
            estimate={estimateReturn(stand, walk)}
          />
        );
      })}
    </>
  );
}
