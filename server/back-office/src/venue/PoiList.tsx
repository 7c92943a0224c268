import type { ReactElement } from 'react';
import { api } from '../api/api';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { createStatusFilters, STATUS_QUERY_OPTIONS } from './statusFilters';
import { type Status, StatusToggle } from './StatusToggle';

type Poi = Schemas['StaffPoi'];

const TYPE_LABELS: Record<Poi['type'], string> = {
  parking: 'Parking lot',
  restroom: 'Restroom',
  atm: 'ATM',
  wager_window: 'Wagering window',
  concession: 'Concession stand',
  landmark: 'Landmark',
  seat_section: 'Seating section',
  gate: 'Gate',
};

const FILTERS = createStatusFilters(TYPE_LABELS);

function getStatus({ open, full }: Poi): Status {
  if (!open) return 'closed';
  return full ? 'full' : 'open';
}

function saveStatus({ id }: Poi, status: Status): Promise<unknown> {
  const body = { open: status !== 'closed', full: status === 'full' };
  return api.PUT('/staff/pois/{id}', { params: { path: { id } }, body });
}

export function PoiList(): ReactElement {
  return (
    <ResourceList
      searchPlaceholder="Search places"
      filters={FILTERS}
      queryOptions={STATUS_QUERY_OPTIONS}
    >
      <RecordTable emptyTitle="No places found" rowClick={false}>
        <Column<Poi>
          label="Place"
          render={({ name, type, level }) => (
            <TitleCell title={name} detail={`${TYPE_LABELS[type]} · Level ${level}`} />
          )}
        />
        <Column<Poi>
          label="Status"
          align="right"
          render={(poi) => (
            <StatusToggle
              name={poi.name}
              status={getStatus(poi)}
              canBeFull={poi.type === 'parking'}
              saveStatus={(status) => saveStatus(poi, status)}
            />
          )}
        />
      </RecordTable>
    </ResourceList>
  );
}
