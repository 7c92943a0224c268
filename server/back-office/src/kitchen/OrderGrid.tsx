import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { type OrderFilter, useOrdersQuery } from './kitchenQueries';
import { OrderCard } from './OrderCard';

interface OrderGridProps {
  title: string;
  emptyText: string;
  filter: OrderFilter;
}

export function OrderGrid({ title, emptyText, filter }: OrderGridProps): ReactElement {
  const { data, error } = useOrdersQuery(filter);
  const placeholderText = data ? emptyText : (error?.message ?? 'Loading…');
  return (
    <Stack component="section" aria-label={title} spacing={1.25}>
      <Typography variant="h2">{title}</Typography>
      {!data?.items.length && <Typography color="textSecondary">{placeholderText}</Typography>}
      <Box
        sx={{
          display: 'grid',
          gap: 1.5,
          alignItems: 'start',
          gridTemplateColumns: 'repeat(auto-fill, minmax(270px, 1fr))',
        }}
      >
        {data?.items.map((order) => (
          <OrderCard key={order.id} order={order} showsState />
        ))}
      </Box>
    </Stack>
  );
}
