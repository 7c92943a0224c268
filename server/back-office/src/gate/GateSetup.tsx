import { Box, Button, Card, MenuItem, Stack, TextField, Typography } from '@mui/material';
import { CalendarOff } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import type { Schemas } from '../api/types';
import { EmptyState } from '../components/EmptyState';
import { formatDate } from '../format/venueTime';
import type { Poi } from '../hooks/usePois';

interface GateSetupProps {
  /** Soonest first. */
  events: Schemas['Event'][];
  gates: Poi[];
  onStart: (assignment: Schemas['GateAssignment']) => void;
}

export function GateSetup({ events, gates, onStart }: GateSetupProps): ReactElement {
  const [chosenEventId, setChosenEventId] = useState<string>();
  const event = events.find(({ id }) => id === chosenEventId) ?? events[0];
  if (!event || gates.length === 0) {
    return (
      <EmptyState
        icon={CalendarOff}
        title="Nothing to scan for"
        message="An admin needs to import the venue map and add an event first."
      />
    );
  }

  return (
    <Card sx={{ p: 3, maxWidth: 640 }}>
      <Stack spacing={2.5}>
        <TextField
          select
          label="Admit tickets for"
          value={event.id}
          onChange={({ target }) => setChosenEventId(target.value)}
        >
          {events.map(({ id, name, startsAt }) => (
            <MenuItem key={id} value={id}>
              {name} · {formatDate(startsAt)}
            </MenuItem>
          ))}
        </TextField>
        <Typography variant="h2">Which gate are you at?</Typography>
        <Box
          sx={{
            display: 'grid',
            gap: 1.25,
            gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))',
          }}
        >
          {gates.map(({ id, name }) => (
            <Button
              key={id}
              variant="outlined"
              size="large"
              onClick={() => onStart({ eventId: event.id, gatePoiId: id })}
              sx={{ minHeight: 72 }}
            >
              {name}
            </Button>
          ))}
        </Box>
      </Stack>
    </Card>
  );
}
