import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { formatEntryName } from './raceLabels';
import { RaceSection } from './RaceSection';

type ExpertPick = Schemas['ExpertPick'];

export function PickTable({ race }: { race: Schemas['Race'] }): ReactElement {
  function renderSelection(entryId: string): ReactElement | undefined {
    const entry = race.entries.find(({ id }) => id === entryId);
    const Element = entry?.scratched ? 's' : 'span';
    return entry && <Element key={entryId}>{formatEntryName(entry)}</Element>;
  }

  return (
    <RaceSection
      title="Expert picks"
      resource="picks"
      raceId={race.id}
      records={race.picks}
      createLabel="Add picks"
    >
      <RecordTable emptyTitle="No picks yet" rowClick="edit">
        <Column<ExpertPick>
          label="Analyst"
          render={({ analyst, comment }) => <TitleCell title={analyst} detail={comment} />}
        />
        <Column<ExpertPick>
          label="Selections"
          render={({ selections }) => (
            <Stack sx={{ whiteSpace: 'nowrap' }}>{selections.map(renderSelection)}</Stack>
          )}
        />
      </RecordTable>
    </RaceSection>
  );
}
