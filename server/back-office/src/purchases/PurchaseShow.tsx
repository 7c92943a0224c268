import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Show, useRecordContext } from 'react-admin';
import type { Schemas } from '../api/types';
import { TicketRow } from '../components/TicketRow';
import { formatMoney } from '../format/money';
import { formatDateTime } from '../format/venueTime';
import { PurchaseStatusChip } from './PurchaseStatusChip';
import { RefundButton } from './RefundButton';

export function PurchaseShow(): ReactElement {
  return (
    <Show actions={false} sx={{ maxWidth: 860 }}>
      <PurchaseDetails />
    </Show>
  );
}

function PurchaseDetails(): ReactElement | null {
  const purchase = useRecordContext<Schemas['StaffPurchase']>();
  // Until the record loads, react-admin supplies the list's summary, which has no tickets.
  if (!purchase?.tickets) return null;
  const facts = Object.entries({
    Buyer: purchase.buyerEmail ?? 'Deleted account',
    Placed: formatDateTime(purchase.createdAt),
    Reference: purchase.id,
    'Payment reference': purchase.paymentRef,
    'Refund reason': purchase.refundReason,
  }).filter(([, value]) => value);

  return (
    <Stack spacing={3} sx={{ p: 3 }}>
      <Stack direction="row" spacing={2} sx={{ alignItems: 'center' }}>
        <Box sx={{ flex: 1 }}>
          <Typography variant="h1" component="p">
            {formatMoney(purchase.totalCents)}
          </Typography>
          <Typography color="textSecondary">
            Includes {formatMoney(purchase.taxCents)} tax
          </Typography>
        </Box>
        <PurchaseStatusChip purchase={purchase} />
        {purchase.state === 'paid' && <RefundButton purchase={purchase} />}
      </Stack>
      <Box
        sx={{
          display: 'grid',
          gap: 2,
          gridTemplateColumns: 'repeat(auto-fill, minmax(300px, 1fr))',
        }}
      >
        {facts.map(([label, value]) => (
          <div key={label}>
            <Typography variant="overline" component="p">
              {label}
            </Typography>
            <Typography sx={{ overflowWrap: 'anywhere' }}>{value}</Typography>
          </div>
        ))}
      </Box>
      {purchase.tickets.length > 0 && (
        <div>
          {purchase.tickets.map((ticket) => (
            <TicketRow key={ticket.id} ticket={ticket} />
          ))}
        </div>
      )}
    </Stack>
  );
}
