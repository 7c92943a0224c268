import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useResourceDefinitions } from 'react-admin';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { StatusChip } from '../components/StatusChip';
import { formatDate, formatTime } from '../format/venueTime';
import type { Tone } from '../theme/tokens';

type AuditEntry = Schemas['AuditEntry'];

const ACTION_TONES: Record<string, Tone> = {
  create: 'success',
  update: 'neutral',
  delete: 'danger',
};

/** gatesOpenAt and gates-open-at both become "Gates open at". */
function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[-_]|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function formatValues({ values }: AuditEntry): string {
  return Object.entries(values)
    .map(([name, value]) => `${formatIdentifier(name)}: ${value}`)
    .join(' · ');
}

export function AuditList(): ReactElement {
  const resources = useResourceDefinitions();
  const getResourceLabel = ({ resource }: AuditEntry): string =>
    resources[resource]?.options?.label ?? formatIdentifier(resource);

  return (
    <ResourceList searchPlaceholder="Search by person or record">
      <RecordTable emptyTitle="No changes found" rowClick={false}>
        <Column<AuditEntry>
          label="When"
          sx={{ whiteSpace: 'nowrap' }}
          render={({ createdAt }) => (
            <TitleCell title={formatTime(createdAt)} detail={formatDate(createdAt)} />
          )}
        />
        <Column<AuditEntry>
          label="Who"
          render={({ actorEmail }) => actorEmail ?? 'Server command'}
        />
        <Column<AuditEntry>
          label="Action"
          render={({ action }) => (
            <StatusChip label={formatIdentifier(action)} tone={ACTION_TONES[action] ?? 'brand'} />
          )}
        />
        <Column<AuditEntry>
          label="Record"
          render={(entry) => (
            <>
              <TitleCell
                title={[getResourceLabel(entry), entry.recordName].filter(Boolean).join(' · ')}
                detail={entry.recordName ? null : entry.recordId}
              />
              <Typography variant="caption" component="p" color="textSecondary">
                {formatValues(entry)}
              </Typography>
            </>
          )}
        />
      </RecordTable>
    </ResourceList>
  );
}
