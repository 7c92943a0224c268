import type { Schemas } from '@/types/api';
import { createEventSummary } from './events';
import { createTimestamp } from './time';

export function createTicket(values: Partial<Schemas['Ticket']> = {}): Schemas['Ticket'] {
  return {
    id: 'ticket-1',
    event: createEventSummary(),
    ticketTypeName: 'Grandstand 114',
    section: '114',
    row: 'F',
    seat: '7',
    isAccessible: false,
    seatPoiId: 'section-114',
    gateName: 'Paddock Gate',
    state: 'active',
    entrySecret: 'entry-secret-1',
    transferExpiresAt: null,
    admittedAt: null,
    purchasedAt: createTimestamp(),
    ...values,
  };
}
