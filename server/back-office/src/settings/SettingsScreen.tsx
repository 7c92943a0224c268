import { InputAdornment, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  AutocompleteInput,
  maxLength,
  maxValue,
  minValue,
  NumberInput,
  required,
  TextInput,
  useNotify,
  useRefresh,
} from 'react-admin';
import { InputRow, ResourceEdit, ResourceForm } from '../components/ResourceForm';
import { useVenueSettings } from '../hooks/useVenueSettings';

const validateMinimumAge = [required(), minValue(16), maxValue(25)];

export function SettingsScreen(): ReactElement {
  const notify = useNotify();
  const refresh = useRefresh();
  // A browser lists one name per zone, which can differ from the stored one.
  const timeZones = new Set([useVenueSettings().timeZone, ...Intl.supportedValuesOf('timeZone')]);

  function confirmSave(): void {
    notify('Saved', { type: 'success' });
    refresh();
  }

  return (
    <ResourceEdit id="venue" title="Settings" mutationOptions={{ onSuccess: confirmSave }}>
      <ResourceForm>
        <Typography variant="h3" sx={{ my: 1 }}>
          Venue
        </Typography>
        <InputRow>
          <TextInput source="name" validate={[required(), maxLength(80)]} />
          <AutocompleteInput source="timeZone" choices={[...timeZones]} validate={required()} />
          <TextInput source="flagshipRaceName" label="Flagship race" validate={maxLength(80)} />
        </InputRow>
        <InputRow>
          <NumberInput
            source="taxRateBasisPoints"
            label="Sales tax"
            step={0.001}
            format={(basisPoints?: number | null) =>
              typeof basisPoints === 'number' ? Math.round(basisPoints * 100) / 10_000 : ''
            }
            parse={(percent: string) =>
              percent === '' ? null : Math.round(Number(percent) * 10_000) / 100
            }
            validate={[required(), minValue(0), maxValue(5000, 'Must be 50% or less')]}
            slotProps={{
              input: { endAdornment: <InputAdornment position="end">%</InputAdornment> },
            }}
          />
          <NumberInput
            source="alcoholMinimumAge"
            label="Minimum age for alcohol"
            validate={validateMinimumAge}
          />
          <TextInput source="emergencyPhone" type="tel" validate={required()} />
        </InputRow>
        <Typography variant="h3" sx={{ mt: 2, mb: 1 }}>
          Betting partner
        </Typography>
        <InputRow>
          <TextInput source="wagerPartnerName" label="Partner name" validate={maxLength(80)} />
          <NumberInput
            source="wagerMinimumAge"
            label="Minimum age to wager"
            validate={validateMinimumAge}
          />
          <TextInput source="gamblingHelplinePhone" label="Gambling helpline" type="tel" />
        </InputRow>
        <TextInput
          source="wagerUrlTemplate"
          label="Race page address"
          helperText="{date} and {race} stand for the date and the race number. Leave empty to offer no wagering."
        />
      </ResourceForm>
    </ResourceEdit>
  );
}
