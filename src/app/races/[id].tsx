import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingRace } from '@/components/racing/MissingRace';
import { RaceActions } from '@/components/racing/RaceActions';
import { RaceDetail } from '@/components/racing/RaceDetail';
import { RaceStatusBadge } from '@/components/racing/RaceStatusBadge';
import { Screen } from '@/components/ui/Screen';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useContainingCardQuery } from '@/hooks/racing/useRaceQueries';

export default function RaceScreen(): ReactElement {
  const { id: raceId } = useLocalSearchParams<{ id: string }>();
  const cardQuery = useContainingCardQuery(raceId);
  const races = cardQuery.data?.items ?? [];
  const race = races.find(({ id }) => id === raceId);
  if (!race) {
    return (
      <Screen title="Race">
        <MissingRace
          query={cardQuery}
          title="This race is off the card"
          message="The track has moved or removed it."
        />
      </Screen>
    );
  }
  return (
    <Screen
      // The key scrolls back to the top for the previous or next race.
      key={race.id}
      title={`Race ${race.number}`}
      headerRight={<RaceStatusBadge race={race} />}
      actions={<RaceActions race={race} races={races} />}
      onRefresh={cardQuery.refetch}
    >
      <StaleDataBanner query={cardQuery} />
      <RaceDetail race={race} />
    </Screen>
  );
}
