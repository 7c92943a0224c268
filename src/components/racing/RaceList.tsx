import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { findNextRace } from '@/domain/racing/raceTiming';
import { useNow } from '@/hooks/useNow';
import type { Race } from '@/types/racing';
import { FeaturedRace } from './FeaturedRace';
import { RaceRow } from './RaceRow';

const SECTIONS: { title: string; status: Race['status'] }[] = [
  { title: 'On the track', status: 'off' },
  { title: 'Still to run', status: 'upcoming' },
  { title: 'Official results', status: 'official' },
  { title: 'Called off', status: 'cancelled' },
];

export function RaceList({ races }: { races: Race[] }): ReactElement {
  const router = useRouter();
  const nextRace = findNextRace(races, useNow());
  if (races.length === 0) {
    return (
      <EmptyState
        illustration="checkeredFlag"
        title="No entries posted yet"
        message="Races appear here as soon as the track posts its card."
        action={{ label: 'Meet the contenders', onPress: () => router.push('/horses') }}
      />
    );
  }
  const otherRaces = races.filter((race) => race !== nextRace);
  return (
    <>
      {nextRace && <FeaturedRace race={nextRace} />}
      {SECTIONS.map(({ title, status }) => (
        <RaceSection
          key={title}
          title={title}
          races={otherRaces.filter((race) => race.status === status)}
        />
      ))}
    </>
  );
}

function RaceSection({ title, races }: { title: string; races: Race[] }): ReactElement | null {
  if (races.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {races.map((race) => (
          <RaceRow key={race.id} race={race} />
        ))}
      </RowGroup>
    </>
  );
}
