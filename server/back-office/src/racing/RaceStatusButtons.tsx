import { Button } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { Confirm } from 'react-admin';
import { api } from '../api/api';
import type { Schemas } from '../api/types';
import { useAction } from '../hooks/useAction';
import { ResultsDialog } from './ResultsDialog';

export function RaceStatusButtons({ race }: { race: Schemas['Race'] }): ReactElement {
  const [openDialog, setOpenDialog] = useState<'results' | 'cancel' | 'reopen'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const statusChange = useAction((body: Schemas['RaceStatusRequest']) =>
    api.POST('/staff/races/{id}/set-status', { params: { path: { id: race.id } }, body }),
  );
  const setStatus = (status: Schemas['RaceStatusRequest']['status']): void =>
    statusChange.mutate({ status }, { onSuccess: closeDialog });

  return (
    <>
      {race.status === 'upcoming' && (
        <Button
          variant="contained"
          loading={statusChange.isPending}
          onClick={() => setStatus('off')}
        >
          Mark as off
        </Button>
      )}
      {race.status !== 'cancelled' && race.entries.length > 0 && (
        <Button
          variant={race.status === 'off' ? 'contained' : 'outlined'}
          onClick={() => setOpenDialog('results')}
        >
          {race.status === 'official' ? 'Change result' : 'Enter result'}
        </Button>
      )}
      {race.status !== 'upcoming' && (
        <Button variant="outlined" onClick={() => setOpenDialog('reopen')}>
          Back to upcoming
        </Button>
      )}
      {(race.status === 'upcoming' || race.status === 'off') && (
        <Button variant="outlined" color="error" onClick={() => setOpenDialog('cancel')}>
          Cancel race
        </Button>
      )}
      {openDialog === 'results' && <ResultsDialog race={race} onClose={closeDialog} />}
      <Confirm
        isOpen={openDialog === 'cancel'}
        title={`Cancel race ${race.number}?`}
        content="Visitors see it as cancelled, its wager button closes and no reminder is sent."
        confirm="Cancel race"
        cancel="Keep race"
        confirmColor="warning"
        loading={statusChange.isPending}
        onConfirm={() => setStatus('cancelled')}
        onClose={closeDialog}
      />
      <Confirm
        isOpen={openDialog === 'reopen'}
        title={`Make race ${race.number} upcoming again?`}
        content="Its wager button opens again, and any result is withdrawn."
        loading={statusChange.isPending}
        onConfirm={() => setStatus('upcoming')}
        onClose={closeDialog}
      />
    </>
  );
}
