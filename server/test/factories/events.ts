import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/common/time.js';
import { getOnlyRow } from '../../src/database/database.js';
import { type Event, events, type TicketType, ticketTypes } from '../../src/events/events.table.js';
import { createSeatedLayout, createStandingLayout } from '../../src/events/seat-layout.js';
import { SeatsRepository } from '../../src/events/seats.repository.js';
import { type Api, guestApi } from '../support/api.js';
import { app, clock, database } from '../support/test-server.js';
import { createPoi } from './pois.js';

interface TicketTypeOptions extends Partial<TicketType> {
  event?: Event;
  /** The seat count of row A, row B, and so on. Ignored when isStanding is set. */
  rowSeatCounts?: number[];
}

/** Gates open a week from now unless `values` says otherwise. */
export async function createEvent(values: Partial<Event> = {}): Promise<Event> {
  const gatesOpenAt = values.gatesOpenAt ?? addMilliseconds(clock.getTime(), 7 * DAY_MS);
  const rows = await database
    .insert(events)
    .values({
      name: 'Twilight Stakes',
      gatesOpenAt,
      startsAt: addMilliseconds(gatesOpenAt, HOUR_MS),
      endsAt: addMilliseconds(gatesOpenAt, 8 * HOUR_MS),
      onSale: true,
      ...values,
    })
    .returning();
  return getOnlyRow(rows);
}

export async function createTicketType(options: TicketTypeOptions = {}): Promise<TicketType> {
  const { event = await createEvent(), rowSeatCounts = [10], capacity = 10, ...values } = options;
  const section = await createPoi({ type: 'seat_section', name: 'Section 114' });
  const gate = await createPoi({ type: 'gate', name: 'Paddock Gate' });
  const rows = await database
    .insert(ticketTypes)
    .values({
      eventId: event.id,
      name: 'Grandstand 114',
      section: '114',
      seatPoiId: section.id,
      gatePoiId: gate.id,
      priceCents: 6800,
      ...values,
    })
    .returning();
  const ticketType = getOnlyRow(rows);

  const seatRows = rowSeatCounts.map((seatCount, rowIndex) => ({
    name: String.fromCharCode('A'.charCodeAt(0) + rowIndex),
    seatCount,
  }));
  const layout = ticketType.isStanding
    ? createStandingLayout(capacity)
    : createSeatedLayout(seatRows);
  await app.get(SeatsRepository).insertSeats(database, ticketType.id, layout);
  return { ...ticketType, capacity: layout.length };
}

export async function getRemainingCount(
  ticketType: TicketType,
  api: Api = guestApi,
): Promise<number> {
  const { body } = await api.get(`/events/${ticketType.eventId}`);
  return body.ticketTypes.find(({ id }: TicketType) => id === ticketType.id).remaining;
}
