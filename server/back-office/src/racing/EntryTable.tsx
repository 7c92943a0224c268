import { Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { api } from '../api/api';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { StatusChip } from '../components/StatusChip';
import { useAction } from '../hooks/useAction';
import { RaceSection } from './RaceSection';

type Entry = Schemas['RaceEntry'];

export function EntryTable({ race }: { race: Schemas['Race'] }): ReactElement {
  return (
    <RaceSection
      title="Entries"
      resource="entries"
      raceId={race.id}
      records={race.entries}
      createLabel="Add entry"
    >
      <RecordTable emptyTitle="No entries yet" rowClick="edit">
        <Column<Entry> label="No." source="programNumber" />
        <Column<Entry>
          label="Horse"
          render={({ horseName, jockey, trainer }) => (
            <TitleCell title={horseName} detail={[jockey, trainer].filter(Boolean).join(' · ')} />
          )}
        />
        <Column<Entry> label="Morning line" source="morningLine" />
        <Column<Entry>
          label="Status"
          render={({ scratched, alsoEligible, finishPosition }) => (
            <Stack direction="row" spacing={1}>
              {finishPosition && <StatusChip label={`Position ${finishPosition}`} tone="success" />}
              {alsoEligible && <StatusChip label="Also eligible" tone="warning" />}
              {scratched && <StatusChip label="Scratched" tone="danger" />}
            </Stack>
          )}
        />
        {race.entries.some(({ finishPosition }) => !finishPosition) && (
          <Column<Entry>
            label="Action"
            align="right"
            render={(entry) => !entry.finishPosition && <ScratchButton entry={entry} />}
          />
        )}
      </RecordTable>
    </RaceSection>
  );
}

function ScratchButton({ entry }: { entry: Entry }): ReactElement {
  const label = entry.scratched ? 'Undo scratch' : 'Scratch';
  const path = entry.scratched ? '/staff/entries/{id}/reinstate' : '/staff/entries/{id}/scratch';
  const toggleScratch = useAction(() => api.POST(path, { params: { path: { id: entry.id } } }));
  return (
    <Button
      variant="outlined"
      color={entry.scratched ? 'primary' : 'error'}
      aria-label={`${label} ${entry.horseName}`}
      loading={toggleScratch.isPending}
      onClick={(event) => {
        // A click on the row opens the entry's form.
        event.stopPropagation();
        toggleScratch.mutate();
      }}
    >
      {label}
    </Button>
  );
}
