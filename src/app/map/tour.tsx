import { useRouter } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { TourStopCard } from '@/components/map/TourStopCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { Screen } from '@/components/ui/Screen';
import { formatCount } from '@/domain/text';
import { useTour } from '@/hooks/map/useTour';

export default function TourScreen(): ReactElement {
  const router = useRouter();
  const { stops, visitedCount, nextStop, setVisited } = useTour();

  if (stops.length === 0) {
    return (
      <Screen title="Tour">
        <EmptyState
          illustration="classicalBuilding"
          title="No tour yet"
          message="The track hasn’t added its landmarks."
          action={{ label: 'Back to the map', onPress: () => router.dismissTo('/map') }}
        />
      </Screen>
    );
  }

  function renderAction(): ReactElement | null {
    if (nextStop) {
      return (
        <Button
          label={visitedCount > 0 ? 'Continue tour' : 'Start tour'}
          icon={Navigation}
          onPress={() => router.push('/map/route?to=tour')}
        />
      );
    }
    if (visitedCount === 0) return null;
    return (
      <Button
        label="Start over"
        variant="outline"
        onPress={() => stops.forEach(({ poiId }) => setVisited(poiId, false))}
      />
    );
  }

  return (
    <Screen title="Tour" actions={renderAction()}>
      <Card className="gap-2 px-4 py-3">
        <AppText variant="label" color="secondary" isTabular>
          {visitedCount} of {formatCount(stops.length, 'landmark')} visited
        </AppText>
        <ProgressSegments segmentCount={stops.length} filledCount={visitedCount} />
      </Card>
      {stops.map((stop) => (
        <TourStopCard
          key={stop.poiId}
          stop={stop}
          isNext={stop === nextStop}
          onSetVisited={(isVisited) => setVisited(stop.poiId, isVisited)}
        />
      ))}
    </Screen>
  );
}
