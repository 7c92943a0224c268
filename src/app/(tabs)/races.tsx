import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { RaceDateChips } from '@/components/racing/RaceDateChips';
import { RaceList } from '@/components/racing/RaceList';
import { RaceListSkeleton } from '@/components/racing/RacingSkeletons';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { TextLink } from '@/components/ui/TextLink';
import { useRaceCalendarQuery, useRaceCardQuery } from '@/hooks/racing/useRaceQueries';

export default function RaceDayScreen(): ReactElement {
  const router = useRouter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const { data: calendar, refetch: refetchCalendar } = useRaceCalendarQuery();
  const cardQuery = useRaceCardQuery(selectedDate);
  return (
    <Screen
      isTab
      title="Races"
      headerRight={<TextLink label="Contenders" onPress={() => router.push('/horses')} />}
      toolbar={
        calendar && (
          <RaceDateChips
            calendar={calendar}
            selectedDate={selectedDate ?? calendar.currentDate}
            onSelect={setSelectedDate}
          />
        )
      }
      contentKey={selectedDate}
      onRefresh={() => Promise.all([refetchCalendar(), cardQuery.refetch()])}
    >
      <QueryBoundary query={cardQuery} skeleton={<RaceListSkeleton />}>
        {(card) => <RaceList races={card.items} />}
      </QueryBoundary>
    </Screen>
  );
}
