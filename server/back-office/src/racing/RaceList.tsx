import { Button } from '@mui/material';
import { FileUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { DateInput, LinkBase } from 'react-admin';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { StatusChip } from '../components/StatusChip';
import { formatDate, formatTime } from '../format/venueTime';
import { formatRaceConditions, formatRaceTitle, RACE_STATUS_CHIPS } from './raceLabels';

type Race = Schemas['Race'];

const FILTERS = [
  <DateInput key="date" source="date" label="Card date" helperText={false} alwaysOn />,
];

function formatEntryCount({ entries }: Race): string {
  const scratchCount = entries.filter(({ scratched }) => scratched).length;
  return scratchCount > 0 ? `${entries.length}, ${scratchCount} scratched` : String(entries.length);
}

export function RaceList(): ReactElement {
  const importButton = (
    <Button
      component={LinkBase}
      to="/race-cards"
      variant="outlined"
      startIcon={<FileUp size={18} />}
    >
      Import race card
    </Button>
  );
  return (
    <ResourceList
      searchPlaceholder="Search by name"
      filters={FILTERS}
      actions={importButton}
      createLabel="Add race"
    >
      <RecordTable emptyTitle="No races found" rowClick="show">
        <Column<Race>
          label="Race"
          render={(race) => (
            <TitleCell title={formatRaceTitle(race)} detail={formatRaceConditions(race)} />
          )}
        />
        <Column<Race>
          label="Post time"
          render={({ date, postTime }) => (
            <TitleCell title={formatTime(postTime)} detail={formatDate(date)} />
          )}
        />
        <Column<Race> label="Entries" render={formatEntryCount} />
        <Column<Race>
          label="Status"
          render={({ status }) => <StatusChip {...RACE_STATUS_CHIPS[status]} />}
        />
      </RecordTable>
    </ResourceList>
  );
}
