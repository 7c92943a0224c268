import { CalendarDays } from 'lucide-react';
import type { Section } from '../layout/section';
import { EventCreate, EventEdit } from './EventForm';
import { EventList } from './EventList';
import { EventShow } from './EventShow';
import { TicketTypeCreate, TicketTypeEdit } from './TicketTypeForm';

export const eventsSection: Section = {
  label: 'Events',
  roles: ['admin'],
  menu: { group: 'Tickets', icon: CalendarDays, description: 'Dates, prices, seats and sales' },
  resource: {
    name: 'events',
    list: EventList,
    show: EventShow,
    create: EventCreate,
    edit: EventEdit,
  },
};

export const ticketTypesSection: Section = {
  label: 'Ticket types',
  roles: ['admin'],
  resource: { name: 'ticket-types', create: TicketTypeCreate, edit: TicketTypeEdit },
};
