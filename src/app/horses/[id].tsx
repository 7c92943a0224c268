import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RelatedNews } from '@/components/news/RelatedNews';
import { HorseFacts } from '@/components/racing/HorseFacts';
import { HorseHeading } from '@/components/racing/HorseHeading';
import { HorseRaces } from '@/components/racing/HorseRaces';
import { RaceListSkeleton } from '@/components/racing/RacingSkeletons';
import { ArtworkScreen } from '@/components/ui/ArtworkScreen';
import { QueryPlaceholder } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useHorseQuery } from '@/hooks/racing/useHorseQueries';
import { isNotFoundError } from '@/services/apiError';

export default function HorseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const horseQuery = useHorseQuery(id);
  const horse = horseQuery.data;
  // The cache can hold a horse that staff have removed since.
  if (!horse || isNotFoundError(horseQuery.error)) {
    return (
      <Screen title="Horse">
        <QueryPlaceholder query={horseQuery} skeleton={<RaceListSkeleton />} />
      </Screen>
    );
  }
  return (
    <ArtworkScreen title={horse.name} imagePath={horse.photoUrl} onRefresh={horseQuery.refetch}>
      <HorseHeading horse={horse} />
      <StaleDataBanner query={horseQuery} />
      <HorseFacts horse={horse} />
      <HorseRaces horse={horse} />
      <RelatedNews horseId={horse.id} />
    </ArtworkScreen>
  );
}
