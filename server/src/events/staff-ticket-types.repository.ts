import { Injectable } from '@nestjs/common';
import { and, asc, eq, getTableColumns, gt, inArray, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { ticketReservations, tickets } from '../tickets/tickets.table.js';
import { type TicketType, ticketTypes } from './events.table.js';
import type { SeatRow } from './seat-layout.js';
import { seats } from './seats.table.js';
import type { StaffTicketType } from './staff-ticket-types.dto.js';

// Drizzle omits table names in a single-table select list, so the outer column is written out.
const seatRows = sql<SeatRow[]>`(
  select coalesce(json_agg(json_build_object('name', name, 'seatCount', seat_count) order by first_seat), '[]')
  from (
    select "row" as name, count(*) as seat_count, min(sort_order) as first_seat from seats
    where ticket_type_id = ticket_types.id and state <> 'removed' and not ticket_types.is_standing
    group by "row"
  ) seat_rows
)`;

@Injectable()
export class StaffTicketTypesRepository {
  findEventTicketTypes(
    transaction: Transaction,
    eventId: string,
    now: Date,
  ): Promise<StaffTicketType[]> {
    return this.findTicketTypes(transaction, eq(ticketTypes.eventId, eventId), now);
  }

  async findTicketType(
    transaction: Transaction,
    ticketTypeId: string,
    now: Date,
  ): Promise<StaffTicketType | undefined> {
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
  ): Promise<StaffTicketType[]> {
    const isHeld = and(
      eq(seats.ticketTypeId, ticketTypes.id),
      eq(seats.state, 'held'),
      gt(seats.heldUntil, now),
    );
    const isAdmitted = and(eq(tickets.ticketTypeId, ticketTypes.id), eq(tickets.state, 'used'));
    return transaction
      .select({
        ...getTableColumns(ticketTypes),
        rows: seatRows,
        heldCount: transaction.$count(seats, isHeld),
        admittedCount: transaction.$count(tickets, isAdmitted),
      })
      .from(ticketTypes)
      .where(filter)
      .orderBy(asc(ticketTypes.priceCents), asc(ticketTypes.name));
  }
}
