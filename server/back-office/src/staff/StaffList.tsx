import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import type { StaffMember } from '../api/types';
import { ROLE_LABELS } from '../auth/roles';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { StatusChip } from '../components/StatusChip';

export function StaffList(): ReactElement {
  return (
    <ResourceList searchPlaceholder="Search by name or email" createLabel="Add staff member">
      <RecordTable emptyTitle="No staff members found">
        <Column<StaffMember>
          label="Name"
          render={({ displayName, email }) => <TitleCell title={displayName} detail={email} />}
        />
        <Column<StaffMember>
          label="Roles"
          render={({ staffRoles }) => (
            <Stack direction="row" spacing={1}>
              {staffRoles.map((role) => (
                <StatusChip
                  key={role}
                  label={ROLE_LABELS[role]}
                  tone={role === 'admin' ? 'brand' : 'neutral'}
                />
              ))}
            </Stack>
          )}
        />
      </RecordTable>
    </ResourceList>
  );
}
