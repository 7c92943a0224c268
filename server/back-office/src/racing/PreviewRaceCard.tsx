import { Card, Stack, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../api/types';
import { TitleCell } from '../components/RecordTable';
import { StatusChip } from '../components/StatusChip';
import { formatDateTime } from '../format/venueTime';
import type { Tone } from '../theme/tokens';
import { formatRaceConditions, formatRaceTitle } from './raceLabels';

type PreviewRace = Schemas['RaceCardPreviewRace'];
type PreviewEntry = PreviewRace['entries'][number];

const ACTION_CHIPS: Record<
  PreviewRace['action'] | PreviewEntry['action'],
  { label: string; tone: Tone }
> = {
  create: { label: 'New', tone: 'success' },
  update: { label: 'Changed', tone: 'warning' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
  delete: { label: 'Removed', tone: 'danger' },
  skip: { label: 'Skipped: no longer upcoming', tone: 'neutral' },
};

const HEADERS = ['No.', 'Horse', 'Jockey', 'Trainer', 'Morning line', 'Change'];

export function PreviewRaceCard({ race }: { race: PreviewRace }): ReactElement {
  const detail = [formatDateTime(race.postTime), formatRaceConditions(race)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card sx={{ overflowX: 'auto' }}>
      <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between', p: 2 }}>
        <TitleCell title={formatRaceTitle(race)} detail={detail} />
        <StatusChip {...ACTION_CHIPS[race.action]} />
      </Stack>
      {(race.action === 'create' || race.action === 'update') && (
        <Table size="small" sx={{ tableLayout: 'fixed' }}>
          <TableHead>
            <TableRow>
              {HEADERS.map((header, index) => (
                <TableCell key={header} width={index === 0 ? 72 : undefined}>
                  {header}
                </TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {race.entries.map((entry) => (
              <TableRow key={entry.horseName}>
                <TableCell>{entry.programNumber}</TableCell>
                <TableCell>
                  <TitleCell
                    title={entry.horseName}
                    detail={entry.alsoEligible ? 'Also eligible' : null}
                  />
                </TableCell>
                <TableCell>{entry.jockey}</TableCell>
                <TableCell>{entry.trainer}</TableCell>
                <TableCell>{entry.scratched ? 'Scratched' : entry.morningLine}</TableCell>
                <TableCell>
                  <StatusChip {...ACTION_CHIPS[entry.action]} />
                </TableCell>
              </TableRow>
            ))}
          </TableBody>
        </Table>
      )}
    </Card>
  );
}
