import type { ReactElement } from 'react';
import { minValue, NumberInput, required, TextInput } from 'react-admin';
import { MediaInput } from '../components/MediaInput';
import { OptionalTextInput } from '../components/OptionalTextInput';
import { InputRow, ResourceCreate, ResourceEdit, ResourceForm } from '../components/ResourceForm';

export function HorseCreate(): ReactElement {
  return (
    <ResourceCreate title="Add horse" record={{ points: 0 }}>
      <HorseForm />
    </ResourceCreate>
  );
}

export function HorseEdit(): ReactElement {
  return (
    <ResourceEdit>
      <HorseForm />
    </ResourceEdit>
  );
}

function HorseForm(): ReactElement {
  return (
    <ResourceForm deleteWarning="Its profile is deleted. A horse that has race entries is kept.">
      <TextInput source="name" validate={required()} />
      <InputRow>
        <OptionalTextInput source="description" label="Coat and sex" helperText="Bay colt" />
        <NumberInput
          source="foalingYear"
          label="Year foaled"
          validate={minValue(1900)}
          helperText="The app shows the age"
        />
        <NumberInput
          source="points"
          validate={[required(), minValue(0)]}
          helperText="Any points make it a contender"
        />
      </InputRow>
      <InputRow>
        <OptionalTextInput source="sire" />
        <OptionalTextInput source="dam" />
      </InputRow>
      <InputRow>
        <OptionalTextInput source="trainer" />
        <OptionalTextInput source="jockey" />
      </InputRow>
      <MediaInput source="photoId" label="Picture" />
    </ResourceForm>
  );
}
