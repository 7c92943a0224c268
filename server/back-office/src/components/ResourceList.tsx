import { CloudOff } from 'lucide-react';
import { Button } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import {
  CreateButton,
  List,
  type ListProps,
  SearchInput,
  TopToolbar,
  useListContext,
} from 'react-admin';
import { EmptyState } from './EmptyState';

interface ResourceListProps extends Omit<ListProps, 'filters' | 'actions'> {
  /** Shows the search field, which sends the `search` parameter. */
  searchPlaceholder?: string;
  /** Inputs with `alwaysOn`, each named after a query parameter of the route. */
  filters?: ReactElement[];
  createLabel?: string;
  /** Further buttons, before the create button. */
  actions?: ReactNode;
}

export function ResourceList({
  searchPlaceholder,
  filters = [],
  createLabel,
  actions,
  ...listProps
}: ResourceListProps): ReactElement {
  const searchFilters = searchPlaceholder
    ? [
        <SearchInput
          key="search"
          source="search"
          placeholder={searchPlaceholder}
          alwaysOn
          sx={{ width: 300 }}
        />,
      ]
    : [];
  const allFilters = [...searchFilters, ...filters];
  const toolbar = (
    <TopToolbar>
      {actions}
      {createLabel && <CreateButton label={createLabel} variant="contained" />}
    </TopToolbar>
  );
  return (
    <List
      filters={allFilters.length > 0 ? allFilters : undefined}
      actions={actions || createLabel ? toolbar : false}
      empty={false}
      error={<ListError />}
      exporter={false}
      perPage={25}
      {...listProps}
    />
  );
}

function ListError(): ReactElement {
  const { error, refetch } = useListContext();
  return (
    <EmptyState icon={CloudOff} title="This list did not load" message={error?.message}>
      <Button variant="contained" onClick={() => refetch()}>
        Try again
      </Button>
    </EmptyState>
  );
}
