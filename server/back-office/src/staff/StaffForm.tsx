import type { ReactElement } from 'react';
import {
  CheckboxGroupInput,
  email,
  maxLength,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import type { StaffMember } from '../api/types';
import { ROLE_LABELS } from '../auth/roles';
import { InputRow, ResourceCreate, ResourceEdit, ResourceForm } from '../components/ResourceForm';

const ROLE_CHOICES = Object.entries(ROLE_LABELS).map(([id, name]) => ({ id, name }));

export function StaffCreate(): ReactElement {
  return (
    <ResourceCreate title="Add staff member">
      <StaffForm />
    </ResourceCreate>
  );
}

export function StaffEdit(): ReactElement {
  return (
    <ResourceEdit>
      <StaffForm />
    </ResourceEdit>
  );
}

function StaffForm(): ReactElement {
  const isSaved = useRecordContext<StaffMember>()?.id !== undefined;
  return (
    <ResourceForm
      deleteLabel="Remove from staff"
      deleteWarning="Their staff access ends at once. Their visitor account stays."
    >
      <InputRow>
        <TextInput source="displayName" label="Name" validate={[required(), maxLength(80)]} />
        <TextInput
          source="email"
          type="email"
          readOnly={isSaved}
          validate={[required(), email()]}
          helperText="Sign-in codes go to this address"
        />
      </InputRow>
      <CheckboxGroupInput
        source="staffRoles"
        label="Roles"
        choices={ROLE_CHOICES}
        validate={required()}
        helperText="An admin can do everything"
      />
    </ResourceForm>
  );
}
