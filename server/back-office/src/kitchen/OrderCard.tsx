import { Box, Button, Card, Stack, Typography } from '@mui/material';
import { Undo2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';
import { StatusChip } from '../components/StatusChip';
import { formatTime } from '../format/venueTime';
import { useAction } from '../hooks/useAction';
import { useVenueSettings } from '../hooks/useVenueSettings';
import { CancelOrderDialog } from './CancelOrderDialog';
import { ORDER_STATES } from './orderStates';

interface OrderCardProps {
  order: Schemas['FoodOrder'];
  /** For a card outside the column that names its state. */
  showsState?: boolean;
}

export function OrderCard({ order, showsState }: OrderCardProps): ReactElement {
  const { alcoholMinimumAge } = useVenueSettings();
  const [isCancelDialogOpen, setIsCancelDialogOpen] = useState(false);
  const params = { path: { id: order.id } };
  const move = useAction(({ fromState, toState }: Schemas['FoodOrderMove']) =>
    getData(api.POST('/staff/orders/{id}/move', { params, body: { fromState, toState } })),
  );
  const { label, tone, next, undo } = ORDER_STATES[order.state];
  const isReady = order.state === 'ready';

  return (
    <Card component="article" aria-label={`Order ${order.number}`} sx={{ p: 2 }}>
      <Stack spacing={1.25}>
        <Stack
          direction="row"
          useFlexGap
          sx={{
            justifyContent: 'space-between',
            alignItems: 'baseline',
            flexWrap: 'wrap',
            columnGap: 1,
          }}
        >
          <Typography variant="h1" component="h3" sx={{ letterSpacing: 2 }}>
            {order.pickupCode}
          </Typography>
          <Typography variant="body2" color="textSecondary">
            #{order.number} · {formatTime(order.placedAt)}
          </Typography>
        </Stack>
        {(showsState || order.requiresId) && (
          <Stack direction="row" spacing={1}>
            {showsState && <StatusChip label={label} tone={tone} />}
            {order.requiresId && (
              <StatusChip label={`Check ID · ${alcoholMinimumAge}+`} tone="warning" />
            )}
          </Stack>
        )}
        <Box component="ul" sx={{ p: 0, listStyle: 'none', overflowWrap: 'anywhere' }}>
          {order.lines.map(({ menuItemId, quantity, name }) => (
            <Typography key={menuItemId} component="li" sx={{ fontSize: 17, lineHeight: '26px' }}>
              <strong>{quantity} ×</strong> {name}
            </Typography>
          ))}
        </Box>
        {next && (
          <Button
            variant="contained"
            size="large"
            color={isReady ? 'success' : 'primary'}
            loading={move.isPending}
            onClick={() => move.mutate(next)}
            sx={{ whiteSpace: 'normal' }}
          >
            {isReady && order.requiresId ? 'ID checked, hand over' : next.label}
          </Button>
        )}
        {(undo || next) && (
          <Box sx={{ display: 'flex', '&&': { mx: -1, mb: -1, mt: 0.5 }, '& button': { px: 1 } }}>
            {undo && (
              <Button
                startIcon={<Undo2 size={16} />}
                disabled={move.isPending}
                onClick={() => move.mutate(undo)}
              >
                Undo
              </Button>
            )}
            {next && (
              <Button color="error" onClick={() => setIsCancelDialogOpen(true)} sx={{ ml: 'auto' }}>
                Refund
              </Button>
            )}
          </Box>
        )}
      </Stack>
      {isCancelDialogOpen && (
        <CancelOrderDialog order={order} onClose={() => setIsCancelDialogOpen(false)} />
      )}
    </Card>
  );
}
