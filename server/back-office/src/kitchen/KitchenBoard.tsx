import { Alert, Box, InputAdornment, Stack, TextField } from '@mui/material';
import { Search } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Loading } from 'react-admin';
import type { Schemas } from '../api/types';
import { useOrdersQuery } from './kitchenQueries';
import { OrderColumn } from './OrderColumn';
import { OrderGrid } from './OrderGrid';
import { StandControls } from './StandControls';
import { useNewOrderChime } from './useNewOrderChime';

const FINISHED_ORDER_COUNT = 6;

const COLUMNS = [
  { state: 'placed', title: 'New', emptyText: 'New orders appear here with a chime' },
  { state: 'preparing', title: 'Preparing', emptyText: 'Nothing in progress' },
  { state: 'ready', title: 'Ready', emptyText: 'Nothing waiting for pickup' },
];

export function KitchenBoard({ stand }: { stand: Schemas['Stand'] }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const standPoiId = stand.id;
  const { data: activeOrders, error } = useOrdersQuery({ standPoiId, status: 'active' });
  useNewOrderChime(activeOrders?.items);

  const searchIcon = (
    <InputAdornment position="start">
      <Search size={18} />
    </InputAdornment>
  );
  return (
    <>
      <Stack
        direction="row"
        useFlexGap
        spacing={1.5}
        sx={{ flexWrap: 'wrap', alignItems: 'center' }}
      >
        <TextField
          type="search"
          margin="none"
          placeholder="Pickup code or number"
          value={searchText}
          onChange={({ target }) => setSearchText(target.value)}
          slotProps={{
            input: { startAdornment: searchIcon },
            htmlInput: { 'aria-label': 'Pickup code or number', maxLength: 10 },
          }}
          sx={{ flex: '1 1 230px' }}
        />
        <StandControls stand={stand} />
      </Stack>
      {error && <Alert severity="warning">Orders are not updating. {error.message}</Alert>}
      {activeOrders && activeOrders.total > activeOrders.items.length && (
        <Alert severity="warning">
          Showing the oldest {activeOrders.items.length} of {activeOrders.total} open orders. Search
          finds the rest.
        </Alert>
      )}
      {!activeOrders && !error && <Loading />}
      {search && (
        <OrderGrid
          title="Matching orders"
          emptyText="No order today matches"
          filter={{ standPoiId, search }}
        />
      )}
      {!search && activeOrders && (
        <>
          <Box
            sx={{
              display: 'grid',
              gap: 1.5,
              gridTemplateColumns: { sm: 'repeat(3, minmax(0, 1fr))' },
            }}
          >
            {COLUMNS.map(({ state, ...texts }) => (
              <OrderColumn
                key={state}
                orders={activeOrders.items.filter((order) => order.state === state)}
                {...texts}
              />
            ))}
          </Box>
          <OrderGrid
            title="Recently finished"
            emptyText="No finished orders yet"
            filter={{ standPoiId, status: 'finished', perPage: FINISHED_ORDER_COUNT }}
          />
        </>
      )}
    </>
  );
}
