import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  FormControlLabel,
  Radio,
  RadioGroup,
} from '@mui/material';
import { type ReactElement, useState } from 'react';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';
import { formatMoney } from '../format/money';
import { useAction } from '../hooks/useAction';

type Reason = Schemas['FoodOrderCancellation']['reason'];

const REASONS: { value: Reason; label: string }[] = [
  { value: 'id_check_failed', label: 'ID check failed' },
  { value: 'sold_out', label: 'An item sold out' },
  { value: 'visitor_request', label: 'The visitor asked' },
  { value: 'other', label: 'We cannot make it' },
];

interface CancelOrderDialogProps {
  order: Schemas['FoodOrder'];
  onClose: () => void;
}

export function CancelOrderDialog({ order, onClose }: CancelOrderDialogProps): ReactElement {
  const isAtIdCheck = order.requiresId && order.state === 'ready';
  const [reason, setReason] = useState<Reason>(isAtIdCheck ? 'id_check_failed' : 'other');
  const params = { path: { id: order.id } };
  const cancellation = useAction(
    () => getData(api.POST('/staff/orders/{id}/cancel', { params, body: { reason } })),
    `Order ${order.number} cancelled and refunded`,
  );
  const reasons = REASONS.filter(({ value }) => order.requiresId || value !== 'id_check_failed');

  return (
    <Dialog open onClose={onClose} fullWidth maxWidth="xs">
      <DialogTitle>Cancel order {order.pickupCode}?</DialogTitle>
      <DialogContent>
        <DialogContentText>
          The visitor is told why and gets a full refund. This cannot be undone.
        </DialogContentText>
        <RadioGroup aria-label="Reason" value={reason} sx={{ mt: 1.5 }}>
          {reasons.map(({ value, label }) => (
            <FormControlLabel
              key={value}
              value={value}
              label={label}
              control={<Radio onChange={() => setReason(value)} />}
              sx={{ minHeight: 44 }}
            />
          ))}
        </RadioGroup>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Keep order</Button>
        <Button
          variant="contained"
          color="error"
          loading={cancellation.isPending}
          onClick={() => cancellation.mutate(undefined, { onSuccess: onClose })}
        >
          Refund {formatMoney(order.totalCents)}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
