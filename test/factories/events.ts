import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { Purchase } from '@/types/api';
import type { EventSummary, TicketCheckout, TicketType, VenueEvent } from '@/types/events';
import { createTimestamp } from './time';

export function createEventSummary(values: Partial<EventSummary> = {}): EventSummary {
  return {
    id: 'event-1',
    name: 'Twilight Stakes',
    imageUrl: null,
    gatesOpenAt: createTimestamp(60 * DAY_MS),
    startsAt: createTimestamp(60 * DAY_MS + HOUR_MS),
    endsAt: createTimestamp(60 * DAY_MS + 6 * HOUR_MS),
    ...values,
  };
}

export function createTicketType(values: Partial<TicketType> = {}): TicketType {
  return {
    id: 'ticket-type-1',
    name: 'Grandstand 114',
    description: 'Covered',
    section: '114',
    isStanding: false,
    isAccessible: false,
    priceCents: 6800,
    remaining: 86,
    ...values,
  };
}

export function createEvent(values: Partial<VenueEvent> = {}): VenueEvent {
  return {
    ...createEventSummary(),
    description: 'Eight races as the sun goes down.',
    onSale: true,
    venueZoneIds: ['section-114'],
    ticketTypes: [createTicketType()],
    ...values,
  };
}

export function createPurchase(values: Partial<Purchase> = {}): Purchase {
  return {
    id: 'purchase-1',
    kind: 'ticket',
    description: 'Twilight Stakes: 1 × Grandstand 114',
    state: 'pending',
    totalCents: 7208,
    taxCents: 408,
    currency: 'USD',
    failureReason: null,
    refundReason: null,
    checkoutUrl: 'https://payments.example/checkout/1',
    createdAt: createTimestamp(),
    expiresAt: createTimestamp(10 * MINUTE_MS),
    ...values,
  };
}

export function createTicketCheckout(values: Partial<TicketCheckout> = {}): TicketCheckout {
  return {
    purchase: createPurchase(),
    seats: [{ row: 'F', seat: '7' }],
    isSeatedTogether: true,
    ...values,
  };
}
