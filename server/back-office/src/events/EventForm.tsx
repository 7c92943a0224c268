import type { ReactElement, ReactNode } from 'react';
import {
  AutocompleteInput,
  BooleanInput,
  maxLength,
  ReferenceInput,
  required,
  TextInput,
} from 'react-admin';
import type { Schemas } from '../api/types';
import { MediaInput } from '../components/MediaInput';
import { OptionalTextInput } from '../components/OptionalTextInput';
import { InputRow, ResourceCreate, ResourceEdit, ResourceForm } from '../components/ResourceForm';
import { VenueTimeInput } from '../components/VenueTimeInput';
import { formatDate } from '../format/venueTime';

function formatEventOption({ name, startsAt }: Schemas['StaffEvent']): string {
  return `${name} · ${formatDate(startsAt)}`;
}

export function EventCreate(): ReactElement {
  return (
    <ResourceCreate title="Add event" redirect="show">
      <EventForm>
        <ReferenceInput source="templateEventId" reference="events">
          <AutocompleteInput
            label="Copy ticket types from"
            helperText="Copies that event’s prices and seats, without its sales"
            optionText={formatEventOption}
            filterToQuery={(search: string) => ({ search })}
          />
        </ReferenceInput>
      </EventForm>
    </ResourceCreate>
  );
}

export function EventEdit(): ReactElement {
  return (
    <ResourceEdit redirect="show">
      <EventForm />
    </ResourceEdit>
  );
}

function EventForm({ children }: { children?: ReactNode }): ReactElement {
  return (
    <ResourceForm deleteWarning="The event and its ticket types are deleted. An event with purchases cannot be deleted.">
      <TextInput source="name" validate={[required(), maxLength(80)]} />
      <OptionalTextInput source="description" multiline minRows={2} validate={maxLength(2000)} />
      <InputRow>
        <VenueTimeInput source="gatesOpenAt" label="Gates open" validate={required()} />
        <VenueTimeInput source="startsAt" label="Starts" validate={required()} />
        <VenueTimeInput source="endsAt" label="Ends" validate={required()} />
      </InputRow>
      <MediaInput source="imageId" label="Picture" />
      {children}
      <BooleanInput
        source="onSale"
        helperText="Visitors see the event either way, and can buy only while it is on sale"
      />
    </ResourceForm>
  );
}
