import type { Schemas } from './api';

export type VenueEvent = Schemas['Event'];
export type EventSummary = Schemas['EventSummary'];
export type EventList = Schemas['EventList'];
export type TicketType = Schemas['TicketType'];
export type TicketCheckout = Schemas['TicketCheckout'];
export type TicketCheckoutRequest = Schemas['TicketCheckoutRequest'];
