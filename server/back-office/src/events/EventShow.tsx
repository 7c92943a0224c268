import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { EditButton, Show, useRecordContext } from 'react-admin';
import type { Schemas } from '../api/types';
import { formatCount } from '../format/count';
import { formatDate, formatTime } from '../format/venueTime';
import { EventStatusChip } from './EventStatusChip';
import { TicketTypeTable } from './TicketTypeTable';

const COUNT_REFRESH_INTERVAL_MS = 15_000;

export function EventShow(): ReactElement {
  return (
    <Show
      component="div"
      actions={false}
      queryOptions={{ refetchInterval: COUNT_REFRESH_INTERVAL_MS }}
    >
      <EventOverview />
    </Show>
  );
}

function EventOverview(): ReactElement | null {
  const event = useRecordContext<Schemas['StaffEvent']>();
  if (!event) return null;
  const counts = { Sold: event.soldCount, Admitted: event.admittedCount, Capacity: event.capacity };

  return (
    <Stack spacing={3} sx={{ flex: 1, minWidth: 0 }}>
      <Card sx={{ display: 'flex' }}>
        {event.imageUrl && (
          <Box
            component="img"
            src={event.imageUrl}
            alt=""
            sx={{ width: '32%', objectFit: 'cover' }}
          />
        )}
        <Stack spacing={2.5} sx={{ flex: 1, p: 3 }}>
          <Stack direction="row" spacing={2} sx={{ alignItems: 'center' }}>
            <Box sx={{ flex: 1 }}>
              <Typography variant="h2">{formatDate(event.startsAt)}</Typography>
              <Typography color="textSecondary">
                Gates {formatTime(event.gatesOpenAt)} · {formatTime(event.startsAt)} to{' '}
                {formatTime(event.endsAt)}
              </Typography>
            </Box>
            <EventStatusChip event={event} />
            <EditButton variant="outlined" />
          </Stack>
          <Stack direction="row" spacing={6}>
            {Object.entries(counts).map(([label, count]) => (
              <div key={label}>
                <Typography variant="overline" component="p">
                  {label}
                </Typography>
                <Typography variant="h1" component="p">
                  {formatCount(count)}
                </Typography>
              </div>
            ))}
          </Stack>
        </Stack>
      </Card>
      <TicketTypeTable eventId={event.id} refetchInterval={COUNT_REFRESH_INTERVAL_MS} />
    </Stack>
  );
}
