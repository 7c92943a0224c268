import { ToggleButton, ToggleButtonGroup } from '@mui/material';
import type { ReactElement } from 'react';
import { useAction } from '../hooks/useAction';

const STATUSES = {
  open: { label: 'Open', color: 'success' },
  full: { label: 'Full', color: 'warning' },
  closed: { label: 'Closed', color: 'error' },
} as const;

export type Status = keyof typeof STATUSES;

interface StatusToggleProps {
  name: string;
  status: Status;
  canBeFull?: boolean;
  saveStatus: (status: Status) => Promise<unknown>;
}

export function StatusToggle({
  name,
  status,
  canBeFull = false,
  saveStatus,
}: StatusToggleProps): ReactElement {
  const change = useAction(saveStatus);
  return (
    <ToggleButtonGroup
      exclusive
      aria-label={name}
      value={status}
      disabled={change.isPending}
      onChange={(_event, newStatus: Status | null) => newStatus && change.mutate(newStatus)}
    >
      {Object.entries(STATUSES)
        .filter(([value]) => canBeFull || value !== 'full')
        .map(([value, { label, color }]) => (
          <ToggleButton key={value} value={value} color={color} sx={{ minWidth: 84, height: 44 }}>
            {label}
          </ToggleButton>
        ))}
    </ToggleButtonGroup>
  );
}
