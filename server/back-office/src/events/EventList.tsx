import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import type { Schemas } from '../api/types';
import { Column, RecordTable, TitleCell } from '../components/RecordTable';
import { ResourceList } from '../components/ResourceList';
import { formatCount } from '../format/count';
import { formatDateTime } from '../format/venueTime';
import { EventStatusChip } from './EventStatusChip';
import { SalesBar } from './SalesBar';

type Event = Schemas['StaffEvent'];

const PERIODS = [
  { id: 'upcoming', name: 'Upcoming' },
  { id: 'past', name: 'Past' },
];

export function EventList(): ReactElement {
  return (
    <ResourceList
      searchPlaceholder="Search events"
      createLabel="Add event"
      filters={[
        <SelectInput
          key="period"
          source="period"
          label="When"
          choices={PERIODS}
          emptyText="All"
          alwaysOn
        />,
      ]}
      filterDefaultValues={{ period: 'upcoming' }}
    >
      <RecordTable emptyTitle="No events found" rowClick="show">
        <Column<Event>
          label="Event"
          render={({ name, startsAt }) => (
            <TitleCell title={name} detail={formatDateTime(startsAt)} />
          )}
        />
        <Column<Event> label="Status" render={(event) => <EventStatusChip event={event} />} />
        <Column<Event> label="Sold" render={(event) => <SalesBar {...event} />} />
        <Column<Event>
          label="Admitted"
          align="right"
          render={({ admittedCount }) => formatCount(admittedCount)}
        />
      </RecordTable>
    </ResourceList>
  );
}
