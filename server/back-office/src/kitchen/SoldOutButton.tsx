import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  FormControlLabel,
  Stack,
  Switch,
} from '@mui/material';
import { type ReactElement, useState } from 'react';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';
import { useAction } from '../hooks/useAction';
import { useMenuQuery } from './kitchenQueries';

export function SoldOutButton({ standPoiId }: { standPoiId: string }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { data: menu, error } = useMenuQuery(standPoiId);
  const soldOutCount = menu?.items.filter(({ available }) => !available).length ?? 0;
  const closeDialog = (): void => setIsDialogOpen(false);

  return (
    <>
      <Button variant="outlined" onClick={() => setIsDialogOpen(true)} sx={{ height: 48 }}>
        {soldOutCount > 0 ? `Sold out · ${soldOutCount}` : 'Sold out'}
      </Button>
      <Dialog open={isDialogOpen} onClose={closeDialog} fullWidth maxWidth="xs">
        <DialogTitle>Sold out</DialogTitle>
        <DialogContent>
          <DialogContentText>
            {error?.message ?? 'Visitors cannot order an item while it is marked sold out.'}
          </DialogContentText>
          <Stack sx={{ mt: 1 }}>
            {menu?.items.map((item) => (
              <SoldOutSwitch key={item.id} item={item} />
            ))}
          </Stack>
        </DialogContent>
        <DialogActions>
          <Button variant="contained" onClick={closeDialog}>
            Done
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}

function SoldOutSwitch({ item }: { item: Schemas['MenuItem'] }): ReactElement {
  const params = { path: { id: item.id } };
  const update = useAction((available: boolean) =>
    getData(api.POST('/staff/menu-items/{id}/set-availability', { params, body: { available } })),
  );
  return (
    <FormControlLabel
      label={item.name}
      labelPlacement="start"
      disabled={update.isPending}
      control={
        <Switch
          color="error"
          checked={!item.available}
          onChange={() => update.mutate(!item.available)}
        />
      }
      sx={{ m: 0, minHeight: 48, justifyContent: 'space-between', overflowWrap: 'anywhere' }}
    />
  );
}
