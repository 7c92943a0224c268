import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '../api/types';
import { formatSeat } from '../format/seat';
import { formatTime } from '../format/venueTime';
import type { Tone } from '../theme/tokens';
import { StatusChip } from './StatusChip';

type Ticket = Schemas['StaffTicket'];

const STATE_CHIPS: Record<Ticket['state'], { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  transfer_pending: { label: 'Transfer pending', tone: 'warning' },
  used: { label: 'Admitted', tone: 'neutral' },
  void: { label: 'Void', tone: 'danger' },
};

/** `action` takes the place of the state chip. */
export function TicketRow({
  ticket,
  action,
}: {
  ticket: Ticket;
  action?: ReactNode;
}): ReactElement {
  const { label, tone } = STATE_CHIPS[ticket.state];
  return (
    <Stack
      direction="row"
      spacing={2}
      sx={{ alignItems: 'center', minHeight: 60, borderTop: 1, borderColor: 'divider' }}
    >
      <Box sx={{ flex: 1 }}>
        <Typography variant="subtitle1" component="p">
          {formatSeat(ticket)}
        </Typography>
      </Box>
      {action || (
        <StatusChip
          tone={tone}
          label={ticket.admittedAt ? `${label} ${formatTime(ticket.admittedAt)}` : label}
        />
      )}
    </Stack>
  );
}
