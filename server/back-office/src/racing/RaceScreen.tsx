import { Button, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { LinkBase, Show, useRecordContext } from 'react-admin';
import type { Schemas } from '../api/types';
import { StatusChip } from '../components/StatusChip';
import { formatDateTime } from '../format/venueTime';
import { EntryTable } from './EntryTable';
import { PickTable } from './PickTable';
import { formatRaceConditions, formatRaceTitle, RACE_STATUS_CHIPS } from './raceLabels';
import { RaceStatusButtons } from './RaceStatusButtons';

export function RaceScreen(): ReactElement {
  return (
    <Show actions={false} component="div" sx={{ maxWidth: 1000 }}>
      <RaceSections />
    </Show>
  );
}

function RaceSections(): ReactElement | null {
  const race = useRecordContext<Schemas['Race']>();
  if (!race) return null;
  return (
    <Stack spacing={2} sx={{ pb: 3 }}>
      <Card sx={{ p: 2.5 }}>
        <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
          <Typography variant="h2">{formatRaceTitle(race)}</Typography>
          <StatusChip {...RACE_STATUS_CHIPS[race.status]} />
        </Stack>
        <Typography color="textSecondary" sx={{ mt: 0.5, mb: 2 }}>
          {[formatDateTime(race.postTime), formatRaceConditions(race)].filter(Boolean).join(' · ')}
        </Typography>
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
          <RaceStatusButtons race={race} />
          <Button component={LinkBase} to={`/races/${race.id}`} variant="outlined">
            Edit details
          </Button>
        </Stack>
      </Card>
      <EntryTable race={race} />
      <PickTable race={race} />
    </Stack>
  );
}
