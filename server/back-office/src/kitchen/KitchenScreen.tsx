import { Button, MenuItem, Stack, TextField } from '@mui/material';
import { CloudOff, Store } from 'lucide-react';
import type { ReactElement } from 'react';
import { Loading, Title, useStore } from 'react-admin';
import { EmptyState } from '../components/EmptyState';
import { KitchenBoard } from './KitchenBoard';
import { useStandsQuery } from './kitchenQueries';

export function KitchenScreen(): ReactElement {
  const standsQuery = useStandsQuery();
  const [selectedStandId, setSelectedStandId] = useStore<string>('kitchen.standPoiId');
  const stands = standsQuery.data?.items ?? [];
  const stand = stands.find(({ id }) => id === selectedStandId) ?? stands[0];

  function renderPlaceholder(): ReactElement {
    if (standsQuery.isPending) return <Loading />;
    if (standsQuery.data) {
      const message = 'A stand is a concession on the venue map. Ask an admin to assign you one.';
      return <EmptyState icon={Store} title="No stand to show" message={message} />;
    }
    return (
      <EmptyState
        icon={CloudOff}
        title="The kitchen did not load"
        message={standsQuery.error.message}
      >
        <Button variant="contained" onClick={() => standsQuery.refetch()}>
          Try again
        </Button>
      </EmptyState>
    );
  }

  return (
    <Stack spacing={2} sx={{ flex: 1 }}>
      <Title title={<span>{stand ? `Kitchen · ${stand.name}` : 'Kitchen'}</span>} />
      {stand && stands.length > 1 && (
        <TextField
          select
          label="Stand"
          value={stand.id}
          onChange={({ target }) => setSelectedStandId(target.value)}
          sx={{ maxWidth: 300 }}
        >
          {stands.map(({ id, name }) => (
            <MenuItem key={id} value={id}>
              {name}
            </MenuItem>
          ))}
        </TextField>
      )}
      {stand ? <KitchenBoard key={stand.id} stand={stand} /> : renderPlaceholder()}
    </Stack>
  );
}
