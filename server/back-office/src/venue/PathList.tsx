import type { ReactElement } from 'react';
import { api } from '../api/api';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { createStatusFilters, STATUS_QUERY_OPTIONS } from './statusFilters';
import { type Status, StatusToggle } from './StatusToggle';

type Path = Schemas['StaffPath'];

const TYPE_LABELS: Record<Path['type'], string> = {
  elevator: 'Elevator',
  escalator: 'Escalator',
  stairs: 'Stairs',
  walkway: 'Walkway',
  ramp: 'Ramp',
  steps: 'Steps',
  tunnel: 'Tunnel',
};

const FILTERS = createStatusFilters(TYPE_LABELS);

function describePath({ type, levels, accessible }: Path): string {
  const levelNames = `${levels.length === 1 ? 'Level' : 'Levels'} ${levels.join(', ')}`;
  return `${TYPE_LABELS[type]} · ${levelNames}${accessible ? ' · Step-free' : ''}`;
}

function saveStatus({ id }: Path, status: Status): Promise<unknown> {
  return api.PUT('/staff/paths/{id}', {
    params: { path: { id } },
    body: { open: status === 'open' },
  });
}

export function PathList(): ReactElement {
  return (
    <ResourceList
      searchPlaceholder="Search paths"
      filters={FILTERS}
      queryOptions={STATUS_QUERY_OPTIONS}
    >
      <RecordTable emptyTitle="No paths found" rowClick={false}>
        <Column<Path>
          label="Path"
          render={(path) => <TitleCell title={path.name} detail={describePath(path)} />}
        />
        <Column<Path>
          label="Status"
          align="right"
          render={(path) => (
            <StatusToggle
              name={path.name}
              status={path.open ? 'open' : 'closed'}
              saveStatus={(status) => saveStatus(path, status)}
            />
          )}
        />
      </RecordTable>
    </ResourceList>
  );
}
