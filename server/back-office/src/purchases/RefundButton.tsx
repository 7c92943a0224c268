import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  TextField,
} from '@mui/material';
import { type ReactElement, useState } from 'react';
import { api } from '../api/api';
import type { Schemas } from '../api/types';
import { formatMoney } from '../format/money';
import { useAction } from '../hooks/useAction';

export function RefundButton({ purchase }: { purchase: Schemas['StaffPurchase'] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState('');
  const refund = useAction(
    () =>
      api.POST('/staff/purchases/{id}/refund', {
        params: { path: { id: purchase.id } },
        body: { reason },
      }),
    'Refund started',
  );
  const total = formatMoney(purchase.totalCents);

  return (
    <>
      <Button variant="outlined" color="error" onClick={() => setIsOpen(true)}>
        Refund
      </Button>
      <Dialog open={isOpen} onClose={() => setIsOpen(false)} maxWidth="xs" fullWidth>
        <DialogTitle>Refund this purchase?</DialogTitle>
        <DialogContent sx={{ display: 'grid', gap: 2 }}>
          <DialogContentText>
            {purchase.kind === 'ticket'
              ? 'Its unused tickets stop working, including any that were transferred, and their seats go back on sale.'
              : 'The order is cancelled unless it was collected.'}{' '}
            This cannot be undone.
          </DialogContentText>
          {purchase.tickets.some(({ state }) => state === 'used') && (
            <Alert severity="warning">
              The refund includes tickets that were already admitted.
            </Alert>
          )}
          <TextField
            label="Reason"
            required
            helperText="The buyer sees this"
            value={reason}
            onChange={(event) => setReason(event.target.value)}
            slotProps={{ htmlInput: { maxLength: 200 } }}
          />
        </DialogContent>
        <DialogActions>
          <Button onClick={() => setIsOpen(false)}>Keep purchase</Button>
          <Button
            variant="contained"
            color="error"
            disabled={!reason.trim()}
            loading={refund.isPending}
            onClick={() => refund.mutate()}
          >
            Refund {total}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
