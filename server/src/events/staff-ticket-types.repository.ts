import { Injectable } from '@nestjs/common';
import { and, asc, eq, getTableColumns, gt, inArray, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { ticketReservations, tickets } from '../tickets/tickets.table.js';
import { type TicketType, ticketTypes } from './events.table.js';
import { SORT_ORDER_PER_ROW } from './seat-layout.js';
import { seats } from './seats.table.js';
import type { StaffTicketTypeSummary } from './staff-ticket-types.dto.js';

// Reads one index entry: the last seat is in the last row, and a removed seat's sortOrder is negative.
// Drizzle omits table names in a single-table select list, so the outer columns are written out.
const seatRowCount = sql<number>`case when ticket_types.is_standing then 0 else (
  select coalesce(max(sort_order) / ${SORT_ORDER_PER_ROW} + 1, 0) from seats
  where ticket_type_id = ticket_types.id and sort_order >= 0
) end`;

@Injectable()
export class StaffTicketTypesRepository {
  findEventTicketTypes(
    transaction: Transaction,
    eventId: string,
    now: Date,
  ): Promise<StaffTicketTypeSummary[]> {
    return this.findTicketTypes(transaction, eq(ticketTypes.eventId, eventId), now);
  }

  async findTicketType(
    transaction: Transaction,
    ticketTypeId: string,
    now: Date,
  ): Promise<StaffTicketTypeSummary | undefined> {
    const [ticketType] = await this.findTicketTypes(
      transaction,
      eq(ticketTypes.id, ticketTypeId),
      now,
    );
    return ticketType;
  }

  /** Returns false when the id exists. */
  async insertTicketType(
    transaction: Transaction,
    values: typeof ticketTypes.$inferInsert,
  ): Promise<boolean> {
    const { rowCount } = await transaction.insert(ticketTypes).values(values).onConflictDoNothing();
    return rowCount === 1;
  }

  async updateTicketType(
    transaction: Transaction,
    ticketTypeId: string,
    changes: Partial<TicketType>,
  ): Promise<void> {
    await transaction.update(ticketTypes).set(changes).where(eq(ticketTypes.id, ticketTypeId));
  }

  /** Deletes all of them and returns true, unless a purchase refers to one. */
  async deleteUnusedTicketTypes(
    transaction: Transaction,
    ticketTypeIds: string[],
  ): Promise<boolean> {
    const isListed = inArray(ticketTypes.id, ticketTypeIds);
    await transaction
      .select({ id: ticketTypes.id })
      .from(ticketTypes)
      .where(isListed)
      .for('update');
    const reservationCount = await transaction.$count(
      ticketReservations,
      inArray(ticketReservations.ticketTypeId, ticketTypeIds),
    );
    if (reservationCount > 0) return false;
    await transaction.delete(ticketTypes).where(isListed);
    return true;
  }

  private findTicketTypes(
    transaction: Transaction,
    filter: SQL,
    now: Date,
  ): Promise<StaffTicketTypeSummary[]> {
    const isHeld = and(
      eq(seats.ticketTypeId, ticketTypes.id),
      eq(seats.state, 'held'),
      gt(seats.heldUntil, now),
    );
    const isAdmitted = and(eq(tickets.ticketTypeId, ticketTypes.id), eq(tickets.state, 'used'));
    return transaction
      .select({
        ...getTableColumns(ticketTypes),
        rowCount: seatRowCount,
        heldCount: transaction.$count(seats, isHeld),
        admittedCount: transaction.$count(tickets, isAdmitted),
      })
      .from(ticketTypes)
      .where(filter)
      .orderBy(asc(ticketTypes.priceCents), asc(ticketTypes.name));
  }
}
