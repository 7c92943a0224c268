import { Injectable } from '@nestjs/common';
import { and, asc, eq, getTableColumns, gt, inArray, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { bindParameter, prepareStatement } from '../database/prepared-statement.js';
import { purchases } from '../purchases/purchases.table.js';
import { type Event, events, type TicketType, ticketTypes } from './events.table.js';
import { type Seat, seats } from './seats.table.js';

export interface AvailableTicketType extends TicketType {
  remaining: number;
}

/** A ticket type with the event it admits to. */
export interface Offer {
  event: Pick<Event, 'name' | 'onSale' | 'endsAt'>;
  ticketType: Pick<TicketType, 'name' | 'priceCents'>;
}

const hasTicketTypeId = eq(ticketTypes.id, bindParameter('ticketTypeId'));

const findOffer = prepareStatement('find_offer', (transaction) =>
  transaction
    .select({
      event: { name: events.name, onSale: events.onSale, endsAt: events.endsAt },
      ticketType: { name: ticketTypes.name, priceCents: ticketTypes.priceCents },
    })
    .from(ticketTypes)
    .innerJoin(events, eq(events.id, ticketTypes.eventId))
    .where(hasTicketTypeId),
);

const lockTicketType = prepareStatement('lock_ticket_type', (transaction) =>
  transaction
    .select({ id: ticketTypes.id })
    .from(ticketTypes)
    .where(hasTicketTypeId)
    .for('no key update'),
);

@Injectable()
export class EventsRepository {
  findUpcomingEvents(transaction: Transaction, now: Date): Promise<Event[]> {
    return transaction
      .select()
      .from(events)
      .where(gt(events.endsAt, now))
      .orderBy(asc(events.startsAt));
  }

  async findEvent(transaction: Transaction, eventId: string): Promise<Event | undefined> {
    const [event] = await transaction.select().from(events).where(eq(events.id, eventId));
    return event;
  }

  findAvailableTicketTypes(
    transaction: Transaction,
    eventIds: string[],
    now: Date,
  ): Promise<AvailableTicketType[]> {
    const heldCount = transaction.$count(
      seats,
      and(eq(seats.ticketTypeId, ticketTypes.id), isHeldAt(now)),
    );
    const remaining = sql`${ticketTypes.capacity} - ${ticketTypes.soldCount} - ${heldCount}`;
    return transaction
      .select({ ...getTableColumns(ticketTypes), remaining: remaining.mapWith(Number) })
      .from(ticketTypes)
      .where(inArray(ticketTypes.eventId, eventIds))
      .orderBy(asc(ticketTypes.priceCents), asc(ticketTypes.isAccessible), asc(ticketTypes.name));
  }

  findUserHeldSeats(
    transaction: Transaction,
    userId: string,
    now: Date,
  ): Promise<Pick<Seat, 'ticketTypeId'>[]> {
    return transaction
      .select({ ticketTypeId: seats.ticketTypeId })
      .from(seats)
      .innerJoin(purchases, eq(purchases.id, seats.purchaseId))
      .where(and(eq(purchases.userId, userId), isHeldAt(now)));
  }

  async findOffer(transaction: Transaction, ticketTypeId: string): Promise<Offer | undefined> {
    const [offer] = await findOffer(transaction, { ticketTypeId });
    return offer;
  }

  /** Serializes seat allocation for one ticket type, so that concurrent parties are not split. */
  async lockTicketType(transaction: Transaction, ticketTypeId: string): Promise<void> {
    await lockTicketType(transaction, { ticketTypeId });
  }
}

function isHeldAt(now: Date): SQL | undefined {
  return and(eq(seats.state, 'held'), gt(seats.heldUntil, now));
}
