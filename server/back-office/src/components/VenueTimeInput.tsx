import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-admin';
import { toVenueTimestamp } from '../format/venueTime';
import { useVenueSettings } from '../hooks/useVenueSettings';

/** Edits a timestamp on the venue's clock. react-admin's DateTimeInput uses the browser's zone. */
export function VenueTimeInput(props: TextInputProps): ReactElement {
  const { timeZone } = useVenueSettings();
  return (
    <TextInput
      type="datetime-local"
      format={(timestamp: string | null) => timestamp?.slice(0, 16) ?? ''}
      parse={(text: string) => (text ? toVenueTimestamp(text, timeZone) : null)}
      helperText={`${timeZone.split('/').at(-1)?.replaceAll('_', ' ')} time`}
      slotProps={{ htmlInput: { max: '9999-12-31T23:59' } }}
      {...props}
    />
  );
}
