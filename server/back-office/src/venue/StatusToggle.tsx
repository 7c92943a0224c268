import { ToggleButton, ToggleButtonGroup } from '@mui/material';
import type { ReactElement } from 'react';
import { useAction } from '../hooks/useAction';
import { tones } from '../theme/tokens';

const STATUSES = {
  open: { label: 'Open', tone: 'success' },
  full: { label: 'Full', tone: 'warning' },
  closed: { label: 'Closed', tone: 'danger' },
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
        .map(([value, { label, tone }]) => (
          <ToggleButton
            key={value}
            value={value}
            sx={{
              minWidth: 84,
              height: 44,
              '&&.Mui-selected': { color: tones[tone].text, bgcolor: tones[tone].tint },
            }}
          >
            {label}
          </ToggleButton>
        ))}
    </ToggleButtonGroup>
  );
}
