import { Injectable } from '@nestjs/common';
import { and, asc, count, eq, isNotNull, min, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { ticketTypes } from './events.table.js';
import type { SeatMove } from './plan-seat-changes.js';
import type { SeatRow } from './seat-layout.js';
import { type Seat, seats } from './seats.table.js';

// Above every sortOrder in use.
const TEMPORARY_SORT_OFFSET = 1_000_000_000;

/** Every write requires the lock from EventsRepository.lockTicketType. */
@Injectable()
export class SeatLayoutRepository {
  findSeats(transaction: Transaction, ticketTypeId: string): Promise<Seat[]> {
    return transaction
      .select()
      .from(seats)
      .where(and(eq(seats.ticketTypeId, ticketTypeId), ne(seats.state, 'removed')))
      .orderBy(asc(seats.sortOrder));
  }

  /** Best row first. Empty for a standing area. */
  findRows(transaction: Transaction, ticketTypeId: string): Promise<SeatRow[]> {
    return transaction
      .select({ name: sql<string>`${seats.row}`, seatCount: count() })
      .from(seats)
      .where(
        and(eq(seats.ticketTypeId, ticketTypeId), ne(seats.state, 'removed'), isNotNull(seats.row)),
      )
      .groupBy(seats.row)
      .orderBy(min(seats.sortOrder));
  }

  async removeSeats(
    transaction: Transaction,
    ticketTypeId: string,
    seatIds: string[],
  ): Promise<void> {
    await transaction.execute(sql`
      update ${seats} set state = 'removed', sort_order = (
        select least(min(sort_order), 0) from ${seats} where ticket_type_id = ${ticketTypeId}
      ) - removed.ordinality
      from unnest(${sql.param(seatIds)}::uuid[]) with ordinality as removed(id, ordinality)
      where ${seats.id} = removed.id
    `);
    await transaction
      .update(ticketTypes)
      .set({ capacity: sql`${ticketTypes.capacity} - ${seatIds.length}` })
      .where(eq(ticketTypes.id, ticketTypeId));
  }

  /** Two passes, because PostgreSQL checks the unique sortOrder after each row. */
  async moveSeats(transaction: Transaction, moves: SeatMove[]): Promise<void> {
    for (const offset of [TEMPORARY_SORT_OFFSET, 0]) {
      await transaction.execute(sql`
        update ${seats} set sort_order = moves."sortOrder" + ${offset}
        from json_to_recordset(${JSON.stringify(moves)}::json) as moves(id uuid, "sortOrder" integer)
        where ${seats.id} = moves.id
      `);
    }
  }
}
