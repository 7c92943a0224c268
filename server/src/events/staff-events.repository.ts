import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, getTableColumns, gt, ilike, inArray, lte, sql } from 'drizzle-orm';
import { createSearchPattern, getPageOffset, type StaffList } from '../common/staff-list.js';
import type { Transaction } from '../database/database.js';
import { tickets } from '../tickets/tickets.table.js';
import { transfers, transferTickets } from '../transfers/transfers.table.js';
import { type Event, events } from './events.table.js';
import type { EventChanges, StaffEventQuery } from './staff-events.dto.js';

export interface CountedEvent extends Event {
  capacity: number;
  soldCount: number;
  admittedCount: number;
}

// Drizzle omits table names in a single-table select list, so these subqueries are written out.
const COUNTED_EVENT_COLUMNS = {
  ...getTableColumns(events),
  capacity:
    sql`(select coalesce(sum(capacity), 0) from ticket_types where event_id = events.id)`.mapWith(
      Number,
    ),
  soldCount:
    sql`(select coalesce(sum(sold_count), 0) from ticket_types where event_id = events.id)`.mapWith(
      Number,
    ),
  // Counted per ticket type, because a join is planned as a scan of all tickets for each event.
  admittedCount: sql`(
    select coalesce(sum((
      select count(*) from tickets where ticket_type_id = ticket_types.id and state = 'used'
    )), 0)
    from ticket_types where event_id = events.id
  )`.mapWith(Number),
};

@Injectable()
export class StaffEventsRepository {
  async findEvents(
    transaction: Transaction,
    query: StaffEventQuery,
    now: Date,
  ): Promise<StaffList<CountedEvent>> {
    const filter = and(
      query.search ? ilike(events.name, createSearchPattern(query.search)) : undefined,
      query.period && (query.period === 'past' ? lte(events.endsAt, now) : gt(events.endsAt, now)),
    );
    const items = await transaction
      .select(COUNTED_EVENT_COLUMNS)
      .from(events)
      .where(filter)
      .orderBy(
        query.period === 'upcoming' ? asc(events.startsAt) : desc(events.startsAt),
        asc(events.id),
      )
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(events, filter) };
  }

  async findEvent(transaction: Transaction, eventId: string): Promise<CountedEvent | undefined> {
    const [event] = await transaction
      .select(COUNTED_EVENT_COLUMNS)
      .from(events)
      .where(eq(events.id, eventId));
    return event;
  }

  /** Returns false when the id exists. */
  async insertEvent(transaction: Transaction, event: Event): Promise<boolean> {
    const { rowCount } = await transaction.insert(events).values(event).onConflictDoNothing();
    return rowCount === 1;
  }

  async updateEvent(
    transaction: Transaction,
    eventId: string,
    changes: EventChanges,
  ): Promise<void> {
    await transaction.update(events).set(changes).where(eq(events.id, eventId));
  }

  /** Caps expiresAt of the event's pending transfers at `latestExpiry`. True when any changed. */
  async limitTransferExpiry(
    transaction: Transaction,
    eventId: string,
    latestExpiry: Date,
  ): Promise<boolean> {
    const expiresTooLate = and(
      eq(transfers.eventId, eventId),
      eq(transfers.state, 'pending'),
      gt(transfers.expiresAt, latestExpiry),
    );
    const ticketIds = transaction
      .select({ id: transferTickets.ticketId })
      .from(transferTickets)
      .innerJoin(transfers, eq(transfers.id, transferTickets.transferId))
      .where(expiresTooLate);
    // In id order, like TicketsRepository.lockTickets, so that an acceptance cannot deadlock with it.
    await transaction
      .select({ id: tickets.id })
      .from(tickets)
      .where(inArray(tickets.id, ticketIds))
      .orderBy(asc(tickets.id))
      .for('no key update');
    await transaction
      .update(tickets)
      .set({ transferExpiresAt: latestExpiry })
      .where(and(inArray(tickets.id, ticketIds), gt(tickets.transferExpiresAt, latestExpiry)));
    const { rowCount } = await transaction
      .update(transfers)
      .set({ expiresAt: latestExpiry })
      .where(expiresTooLate);
    return Boolean(rowCount);
  }

  async deleteEvent(transaction: Transaction, eventId: string): Promise<void> {
    await transaction.delete(events).where(eq(events.id, eventId));
  }
}
