import type { ReactElement } from 'react';
import {
  AutocompleteInput,
  BooleanInput,
  ReferenceInput,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { OptionalTextInput } from '../components/OptionalTextInput';
import { InputRow, ResourceCreate, ResourceEdit, ResourceForm } from '../components/ResourceForm';
import { getRacePath } from './raceLabels';

export function EntryCreate(): ReactElement {
  return (
    <ResourceCreate title="Add entry" redirect={getRacePath}>
      <EntryForm />
    </ResourceCreate>
  );
}

export function EntryEdit(): ReactElement {
  return (
    <ResourceEdit redirect={getRacePath}>
      <EntryForm />
    </ResourceEdit>
  );
}

function EntryForm(): ReactElement {
  const raceId = useRecordContext()?.raceId;
  return (
    <ResourceForm
      deleteWarning="It disappears from the card. If the horse was withdrawn, scratch it instead."
      deleteRedirect={`/races/${raceId}/show`}
    >
      <ReferenceInput source="horseId" reference="horses">
        <AutocompleteInput
          label="Horse"
          filterToQuery={(search) => ({ search })}
          validate={required()}
          helperText="Add a new horse under Horses first"
        />
      </ReferenceInput>
      <InputRow>
        <TextInput source="programNumber" validate={required()} helperText="7, 1A or AE1" />
        <TextInput source="morningLine" helperText="5-2, 5/2, 3 or EVN" />
      </InputRow>
      <InputRow>
        <OptionalTextInput source="jockey" />
        <OptionalTextInput source="trainer" />
      </InputRow>
      <BooleanInput
        source="alsoEligible"
        label="Also eligible"
        helperText="Turn off when the horse draws into the race"
      />
    </ResourceForm>
  );
}
