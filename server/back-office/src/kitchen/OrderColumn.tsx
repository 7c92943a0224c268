import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../api/types';
import { colors } from '../theme/tokens';
import { OrderCard } from './OrderCard';

interface OrderColumnProps {
  title: string;
  emptyText: string;
  orders: Schemas['FoodOrder'][];
}

export function OrderColumn({ title, emptyText, orders }: OrderColumnProps): ReactElement {
  return (
    <Stack
      component="section"
      aria-label={title}
      spacing={1.25}
      sx={{ p: 1.25, minHeight: 300, borderRadius: '20px', bgcolor: colors.divider }}
    >
      <Stack direction="row" sx={{ justifyContent: 'space-between', px: 1, py: 0.5 }}>
        <Typography variant="h2">{title}</Typography>
        <Typography variant="h2" component="span" color="textSecondary">
          {orders.length}
        </Typography>
      </Stack>
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
      {orders.length === 0 && (
        <Typography color="textSecondary" sx={{ px: 2, py: 8, textAlign: 'center' }}>
          {emptyText}
        </Typography>
      )}
    </Stack>
  );
}
