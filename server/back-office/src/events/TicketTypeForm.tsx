import { Button } from '@mui/material';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  ArrayInput,
  BooleanInput,
  Loading,
  maxLength,
  maxValue,
  minValue,
  NumberInput,
  type RaRecord,
  required,
  SimpleFormIterator,
  TextInput,
  useRecordContext,
  useSimpleFormIterator,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { useSearchParams } from 'react-router';
import type { Schemas } from '../api/types';
import { MoneyInput } from '../components/MoneyInput';
import { OptionalTextInput } from '../components/OptionalTextInput';
import { PoiInput } from '../components/PoiInput';
import { InputRow, ResourceCreate, ResourceEdit, ResourceForm } from '../components/ResourceForm';
import { formatCount } from '../format/count';

type TicketType = Schemas['StaffTicketType'];

function getEventPath(_resource?: string, _id?: unknown, ticketType?: Partial<RaRecord>): string {
  return `events/${ticketType?.eventId}/show`;
}

// The form keeps the values of hidden inputs, such as the unfinished first row of a standing area.
function omitUnusedLayout({ rows, capacity, ...values }: TicketType): Partial<TicketType> {
  return values.isStanding ? { ...values, capacity } : { ...values, rows };
}

export function TicketTypeCreate(): ReactElement {
  const [searchParams] = useSearchParams();
  const record = { eventId: searchParams.get('eventId'), rows: [{ name: 'A' }] };
  return (
    <ResourceCreate
      title="Add ticket type"
      record={record}
      transform={omitUnusedLayout}
      redirect={getEventPath}
    >
      <TicketTypeForm />
    </ResourceCreate>
  );
}

export function TicketTypeEdit(): ReactElement {
  return (
    <ResourceEdit redirect={getEventPath}>
      <TicketTypeForm />
    </ResourceEdit>
  );
}

function TicketTypeForm(): ReactElement {
  const record = useRecordContext<TicketType>();
  // react-admin first supplies the list's record, which has no rows. Saving it would remove them.
  if (!record?.rows) return <Loading />;
  return (
    <ResourceForm
      deleteWarning="A ticket type with purchases cannot be deleted."
      deleteRedirect={`/events/${record.eventId}/show`}
    >
      <InputRow>
        <TextInput source="name" validate={[required(), maxLength(80)]} />
        <OptionalTextInput source="description" validate={maxLength(200)} />
        <MoneyInput source="priceCents" label="Price before tax" />
      </InputRow>
      <InputRow>
        <TextInput
          source="section"
          label="Section on the ticket"
          validate={[required(), maxLength(20)]}
        />
        <PoiInput
          source="seatPoiId"
          label="Section on the map"
          poiType="seat_section"
          validate={required()}
        />
        <PoiInput source="gatePoiId" label="Nearest gate" poiType="gate" validate={required()} />
      </InputRow>
      <InputRow>
        <BooleanInput
          source="isStanding"
          label="Standing area"
          readOnly={record.id !== undefined}
        />
        <BooleanInput source="isAccessible" label="Wheelchair and companion seats" />
      </InputRow>
      <LayoutInput occupiedCount={(record.soldCount ?? 0) + (record.heldCount ?? 0)} />
    </ResourceForm>
  );
}

function LayoutInput({ occupiedCount }: { occupiedCount: number }): ReactElement {
  const isStanding = useWatch({ name: 'isStanding' });
  if (isStanding) {
    return (
      <NumberInput
        source="capacity"
        validate={[required(), minValue(0), maxValue(100_000)]}
        helperText={`${formatCount(occupiedCount)} sold or in checkout`}
        sx={{ maxWidth: 260 }}
      />
    );
  }
  return (
    <ArrayInput
      source="rows"
      label="Rows, best first"
      helperText="Seats are numbered from 1. A seat that is sold or in checkout cannot be removed."
    >
      <SimpleFormIterator inline disableClear addButton={<AddRowButton />}>
        <TextInput
          source="name"
          label="Row"
          validate={[required(), maxLength(10)]}
          helperText={false}
          sx={{ maxWidth: 140 }}
        />
        <NumberInput
          source="seatCount"
          label="Seats"
          validate={[required(), minValue(1), maxValue(500)]}
          helperText={false}
          sx={{ maxWidth: 140 }}
        />
      </SimpleFormIterator>
    </ArrayInput>
  );
}

/** Proposes the next row: B after A, 8 after 7, with as many seats. */
function AddRowButton(): ReactElement {
  const { add } = useSimpleFormIterator();
  const rows: Partial<TicketType['rows'][number]>[] = useWatch({ name: 'rows' }) ?? [];
  const { name, seatCount } = rows.at(-1) ?? {};
  return (
    <Button
      startIcon={<Plus size={16} />}
      onClick={() => add({ name: getNextRowName(name ?? ''), seatCount })}
    >
      Add row
    </Button>
  );
}

function getNextRowName(name: string): string {
  if (/^\d+$/.test(name)) return String(Number(name) + 1);
  return /^[A-Y]$/.test(name) ? String.fromCharCode(name.charCodeAt(0) + 1) : '';
}
