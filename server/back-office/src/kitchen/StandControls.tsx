import { Card, FormControlLabel, IconButton, Switch, Typography } from '@mui/material';
import { Minus, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';
import { useAction } from '../hooks/useAction';
import { SoldOutButton } from './SoldOutButton';

const MAX_WAIT_MINUTES = 120;
const FINE_STEP_LIMIT_MINUTES = 10;
const COARSE_STEP_MINUTES = 5;

const controlStyle = { display: 'flex', alignItems: 'center', height: 48, borderRadius: '14px' };
const stepButtonStyle = { width: 46, height: 46 };

/** Steps by one minute up to FINE_STEP_LIMIT_MINUTES, and by COARSE_STEP_MINUTES above it. */
function stepWait(waitMinutes: number, direction: 1 | -1): number {
  if (waitMinutes + direction <= FINE_STEP_LIMIT_MINUTES) return waitMinutes + direction;
  const steppedMinutes = waitMinutes + direction * COARSE_STEP_MINUTES;
  return Math.min(MAX_WAIT_MINUTES, Math.max(FINE_STEP_LIMIT_MINUTES, steppedMinutes));
}

export function StandControls({ stand }: { stand: Schemas['Stand'] }): ReactElement {
  const { id, open, waitMinutes } = stand;
  const update = useAction((body: Schemas['StandInput']) =>
    getData(api.PUT('/staff/stands/{id}', { params: { path: { id } }, body })),
  );
  return (
    <>
      <Card sx={controlStyle}>
        <IconButton
          aria-label="Shorter wait"
          color="primary"
          disabled={update.isPending || waitMinutes === 0}
          onClick={() => update.mutate({ waitMinutes: stepWait(waitMinutes, -1) })}
          sx={stepButtonStyle}
        >
          <Minus size={18} />
        </IconButton>
        <Typography
          variant="subtitle1"
          component="output"
          sx={{ minWidth: 92, textAlign: 'center' }}
        >
          {waitMinutes} min wait
        </Typography>
        <IconButton
          aria-label="Longer wait"
          color="primary"
          disabled={update.isPending || waitMinutes === MAX_WAIT_MINUTES}
          onClick={() => update.mutate({ waitMinutes: stepWait(waitMinutes, 1) })}
          sx={stepButtonStyle}
        >
          <Plus size={18} />
        </IconButton>
      </Card>
      <SoldOutButton standPoiId={id} />
      <Card sx={controlStyle}>
        <FormControlLabel
          label={open ? 'Open' : 'Closed'}
          disabled={update.isPending}
          control={
            <Switch
              color="success"
              checked={open}
              onChange={() => update.mutate({ open: !open })}
            />
          }
          slotProps={{
            typography: {
              variant: 'subtitle1',
              component: 'span',
              color: open ? 'success' : 'error',
            },
          }}
          sx={{ m: 0, pl: 0.5, width: 128, height: '100%' }}
        />
      </Card>
    </>
  );
}
