import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';

/** Other staff change statuses too. */
export const STATUS_QUERY_OPTIONS = { refetchInterval: 15_000 };

const OPEN_CHOICES = [
  { id: 'true', name: 'Open' },
  { id: 'false', name: 'Closed' },
];

export function createStatusFilters(typeLabels: Record<string, string>): ReactElement[] {
  const typeChoices = Object.entries(typeLabels).map(([id, name]) => ({ id, name }));
  return [
    <SelectInput key="type" source="type" choices={typeChoices} emptyText="All" alwaysOn />,
    <SelectInput
      key="open"
      source="open"
      label="Status"
      choices={OPEN_CHOICES}
      emptyText="All"
      alwaysOn
    />,
  ];
}
