import type { Schemas } from './api';

export type TicketList = Schemas['TicketList'];
export type TicketSummary = Schemas['TicketSummary'];

/** A ticket as the app caches it. Its secret is in secure storage. */
export type Ticket = Omit<Schemas['Ticket'], 'entrySecret'>;
