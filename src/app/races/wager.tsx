import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingRace } from '@/components/racing/MissingRace';
import { WagerHandoff } from '@/components/racing/WagerHandoff';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { findNextRace } from '@/domain/racing/raceTiming';
import { useIsWageringOffered } from '@/hooks/racing/useIsWageringOffered';
import { useContainingCardQuery, useRaceCardQuery } from '@/hooks/racing/useRaceQueries';
import { useNow } from '@/hooks/useNow';

export default function WagerScreen(): ReactElement {
  const router = useRouter();
  const { raceId } = useLocalSearchParams<{ raceId?: string }>();
  const isWageringOffered = useIsWageringOffered();
  if (isWageringOffered) return raceId ? <ChosenRaceWager raceId={raceId} /> : <NextRaceWager />;
  return (
    <Screen title="Wager">
      <EmptyState
        illustration="horseRacing"
        title="Wagering isn’t offered in this app"
        message="You can still follow every race here."
        action={{ label: 'See the races', onPress: () => router.dismissTo('/races') }}
      />
    </Screen>
  );
}

function ChosenRaceWager({ raceId }: { raceId: string }): ReactElement {
  const cardQuery = useContainingCardQuery(raceId);
  const race = cardQuery.data?.items.find(({ id }) => id === raceId);
  if (race) return <WagerHandoff race={race} opensOnMount />;
  return (
    <Screen title="Wager">
      <MissingRace
        query={cardQuery}
        title="This race is off the card"
        message="The track has moved or removed it."
      />
    </Screen>
  );
}

function NextRaceWager(): ReactElement {
  const cardQuery = useRaceCardQuery();
  const race = findNextRace(cardQuery.data?.items ?? [], useNow());
  if (race) return <WagerHandoff key={race.id} race={race} opensOnMount={false} />;
  return (
    <Screen title="Wager">
      <MissingRace
        query={cardQuery}
        title="No race to wager on right now"
        message="Wagering opens again with the next card."
      />
    </Screen>
  );
}
