import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { getFinishers } from '@/domain/racing/entries';
import type { Race } from '@/types/racing';
import { EntryTable } from './EntryTable';
import { ExpertPickCard } from './ExpertPickCard';
import { RaceHeading } from './RaceHeading';

export function RaceDetail({ race }: { race: Race }): ReactElement {
  const finishers = getFinishers(race);
  const otherEntries = race.entries.filter(({ finishPosition }) => finishPosition === null);

  return (
    <>
      <RaceHeading race={race} />
      {race.entries.length === 0 && (
        <EmptyState
          illustration="checkeredFlag"
          title="No entries posted yet"
          message="The field appears here once it is drawn."
        />
      )}
      <EntryTable title="Result" entries={finishers} />
      <EntryTable
        title={finishers.length > 0 ? 'Other entries' : 'Entries'}
        entries={otherEntries.filter(({ alsoEligible }) => !alsoEligible)}
      />
      <EntryTable
        title="Also eligible"
        entries={otherEntries.filter(({ alsoEligible }) => alsoEligible)}
      />
      {race.picks.map((pick) => (
        <ExpertPickCard key={pick.id} pick={pick} entries={race.entries} />
      ))}
    </>
  );
}
