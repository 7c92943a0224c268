import type { ReactElement } from 'react';
import { SelectInput, type SelectInputProps } from 'react-admin';
import { type Poi, usePois } from '../hooks/usePois';

export function PoiInput({
  poiType,
  helperText,
  ...props
}: SelectInputProps & { poiType: Poi['type'] }): ReactElement {
  const choices = usePois(poiType);
  return (
    <SelectInput
      choices={choices}
      translateChoice={false}
      helperText={choices.length === 0 ? 'Import the venue map first' : helperText}
      {...props}
    />
  );
}
