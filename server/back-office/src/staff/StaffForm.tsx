import type { ReactElement } from 'react';
import {
  CheckboxGroupInput,
  email,
  maxLength,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import type { StaffMember } from '../api/types';
import { ROLE_LABELS } from '../auth/roles';
import { PoiInput } from '../components/PoiInput';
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
      <StandAssignmentInput />
    </ResourceForm>
  );
}

function StandAssignmentInput(): ReactElement | null {
  const roles = useWatch<StaffMember, 'staffRoles'>({ name: 'staffRoles' });
  if (!roles?.includes('concessions')) return null;
  return (
    <PoiInput
      source="staffStandPoiId"
      label="Stand"
      poiType="concession"
      emptyText="Every stand"
      helperText="The kitchen board that they work"
      sx={{ maxWidth: 400 }}
    />
  );
}
