import { InputAdornment } from '@mui/material';
import type { ReactElement } from 'react';
import { minValue, NumberInput, type NumberInputProps, required } from 'react-admin';

/** Shows dollars and stores integer cents. */
export function MoneyInput(props: NumberInputProps): ReactElement {
  return (
    <NumberInput
      step={0.01}
      format={(cents?: number | null) =>
        typeof cents === 'number' ? (cents / 100).toFixed(2) : ''
      }
      parse={(dollars: string) => (dollars === '' ? null : Math.round(Number(dollars) * 100))}
      validate={[required(), minValue(0)]}
      slotProps={{ input: { startAdornment: <InputAdornment position="start">$</InputAdornment> } }}
      {...props}
    />
  );
}
