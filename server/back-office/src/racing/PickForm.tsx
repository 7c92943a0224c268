import type { ReactElement } from 'react';
import {
  FormDataConsumer,
  maxLength,
  required,
  SelectInput,
  TextInput,
  useGetOne,
  useRecordContext,
} from 'react-admin';
import type { Schemas } from '../api/types';
import { OptionalTextInput } from '../components/OptionalTextInput';
import { InputRow, ResourceCreate, ResourceEdit, ResourceForm } from '../components/ResourceForm';
import { formatEntryName, getRacePath } from './raceLabels';

const SELECTION_LABELS = ['First choice', 'Second choice', 'Third choice'];

export function PickCreate(): ReactElement {
  return (
    <ResourceCreate title="Add picks" redirect={getRacePath}>
      <PickForm />
    </ResourceCreate>
  );
}

export function PickEdit(): ReactElement {
  return (
    <ResourceEdit redirect={getRacePath}>
      <PickForm />
    </ResourceEdit>
  );
}

function PickForm(): ReactElement {
  const raceId = useRecordContext()?.raceId;
  return (
    <ResourceForm
      deleteWarning="Visitors no longer see these picks."
      deleteRedirect={`/races/${raceId}/show`}
    >
      <TextInput source="analyst" validate={required()} />
      <FormDataConsumer>
        {({ formData }) => <SelectionInputs raceId={formData.raceId} />}
      </FormDataConsumer>
      <OptionalTextInput source="comment" multiline minRows={3} validate={maxLength(1000)} />
    </ResourceForm>
  );
}

function validateDistinct(
  entryId: string,
  { selections }: { selections: string[] },
): string | undefined {
  return selections.filter((id) => id === entryId).length > 1 ? 'Chosen twice' : undefined;
}

function SelectionInputs({ raceId }: { raceId: string }): ReactElement {
  const { data: race } = useGetOne<Schemas['Race']>('races', { id: raceId });
  return (
    <InputRow>
      {SELECTION_LABELS.map((label, index) => (
        <SelectInput
          key={label}
          source={`selections.${index}`}
          label={label}
          choices={race?.entries ?? []}
          isPending={!race}
          optionText={formatEntryName}
          translateChoice={false}
          disableValue="scratched"
          validate={[required(), validateDistinct]}
        />
      ))}
    </InputRow>
  );
}
