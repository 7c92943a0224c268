import type { ReactElement } from 'react';
import { DateInput, minValue, NumberInput, required } from 'react-admin';
import { OptionalTextInput } from '../components/OptionalTextInput';
import { InputRow, ResourceCreate, ResourceEdit, ResourceForm } from '../components/ResourceForm';
import { VenueTimeInput } from '../components/VenueTimeInput';

export function RaceCreate(): ReactElement {
  return (
    <ResourceCreate title="Add race" redirect="show">
      <RaceForm />
    </ResourceCreate>
  );
}

export function RaceEdit(): ReactElement {
  return (
    <ResourceEdit redirect="show">
      <RaceForm />
    </ResourceEdit>
  );
}

function RaceForm(): ReactElement {
  return (
    <ResourceForm deleteWarning="Its entries, picks and result are deleted too. To call a race off, cancel it instead.">
      <InputRow>
        <DateInput source="date" label="Card date" validate={required()} />
        <NumberInput source="number" label="Race number" validate={[required(), minValue(1)]} />
        <VenueTimeInput source="postTime" validate={required()} />
      </InputRow>
      <InputRow>
        <OptionalTextInput source="name" />
        <NumberInput source="purseDollars" label="Purse in dollars" validate={minValue(0)} />
      </InputRow>
      <InputRow>
        <OptionalTextInput source="distance" helperText="6 furlongs, 1 1/16 miles" />
        <OptionalTextInput source="surface" helperText="Dirt, Turf" />
        <OptionalTextInput source="trackCondition" helperText="Fast, Muddy, Firm, Yielding" />
      </InputRow>
    </ResourceForm>
  );
}
