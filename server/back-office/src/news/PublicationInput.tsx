import { Button, Stack } from '@mui/material';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useInput } from 'react-admin';
import { VenueTimeInput } from '../components/VenueTimeInput';
import { useVenueSettings } from '../hooks/useVenueSettings';

/** One time covers draft (empty), scheduled (future) and published (past). */
export function PublicationInput(): ReactElement {
  const { timeZone } = useVenueSettings();
  const { field } = useInput({ source: 'publishedAt', defaultValue: null });
  return (
    <div>
      <VenueTimeInput
        source="publishedAt"
        label="Visible from"
        helperText="Track time. Leave it empty to keep a draft, or choose a later time to schedule."
      />
      <Stack direction="row" spacing={1}>
        <Button
          variant="outlined"
          onClick={() => field.onChange(dayjs().tz(timeZone).startOf('minute').format())}
        >
          Set to now
        </Button>
        {field.value && <Button onClick={() => field.onChange(null)}>Keep as draft</Button>}
      </Stack>
    </div>
  );
}
