import { asc, eq, type SQL, sql } from 'drizzle-orm';
import { bindParameter, prepareStatement, type Statement } from '../database/prepared-statement.js';
import { type Event, events, type TicketType, ticketTypes } from '../events/events.table.js';
import { type Seat, seats } from '../events/seats.table.js';
import { pois } from '../venue/pois.table.js';
import { type Ticket, ticketReservations, tickets } from './tickets.table.js';

export interface TicketDetails {
  ticket: Ticket;
  ticketType: TicketType;
  event: Event;
  seat: Pick<Seat, 'row' | 'seat' | 'sortOrder'>;
  gateName: string;
}

const purchaseId = bindParameter('purchaseId');
const ticketTypeId = bindParameter('ticketTypeId');

export const insertReservation = prepareStatement('insert_ticket_reservation', (transaction) =>
  transaction
    .insert(ticketReservations)
    .values({ purchaseId, ticketTypeId, quantity: bindParameter('quantity') }),
);

export const findReservation = prepareStatement('find_ticket_reservation', (transaction) =>
  transaction
    .select()
    .from(ticketReservations)
    .where(eq(ticketReservations.purchaseId, purchaseId)),
);

export const insertTicket = prepareStatement('insert_ticket', (transaction) =>
  transaction.insert(tickets).values({
    purchaseId,
    ticketTypeId,
    ownerId: bindParameter('ownerId'),
    seatId: bindParameter('seatId'),
    entrySecret: bindParameter('entrySecret'),
    purchasedAt: bindParameter('purchasedAt'),
  }),
);

export const findTicketsByIds = prepareDetailsQuery(
  'find_tickets_by_ids',
  sql`${tickets.id} = any(${bindParameter('ticketIds')})`,
);

export const findOwnedTickets = prepareDetailsQuery(
  'find_owned_tickets',
  eq(tickets.ownerId, bindParameter('ownerId')),
);

export const findPurchaseTickets = prepareDetailsQuery(
  'find_purchase_tickets',
  eq(tickets.purchaseId, purchaseId),
);

function prepareDetailsQuery(name: string, condition: SQL): Statement<TicketDetails[]> {
  return prepareStatement(name, (transaction) =>
    transaction
      .select({
        ticket: tickets,
        ticketType: ticketTypes,
        event: events,
        seat: { sortOrder: seats.sortOrder, row: seats.row, seat: seats.seat },
        gateName: pois.name,
      })
      .from(tickets)
      .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
      .innerJoin(events, eq(events.id, ticketTypes.eventId))
      .innerJoin(seats, eq(seats.id, tickets.seatId))
      .innerJoin(pois, eq(pois.id, ticketTypes.gatePoiId))
      .where(condition)
      .orderBy(asc(events.startsAt), asc(ticketTypes.name), asc(seats.sortOrder)),
  );
}
