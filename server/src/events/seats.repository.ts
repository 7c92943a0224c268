import { Injectable } from '@nestjs/common';
import { and, asc, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { ticketTypes } from './events.table.js';
import type { SeatPosition } from './seat-layout.js';
import { type Seat, seats } from './seats.table.js';

export interface HoldRequest {
  ticketTypeId: string;
  purchaseId: string;
  quantity: number;
  heldUntil: Date;
}

const FREE_SEAT = { state: 'free', purchaseId: null, heldUntil: null } as const;

/** Except for releaseHold, every write requires the lock from EventsRepository.lockTicketType. */
@Injectable()
export class SeatsRepository {
  async insertSeats(
    transaction: Transaction,
    ticketTypeId: string,
    positions: SeatPosition[],
  ): Promise<void> {
    // One JSON parameter, because a large section exceeds PostgreSQL's 65,535 bound parameters.
    await transaction.execute(sql`
      insert into ${seats} (ticket_type_id, sort_order, "row", seat)
      select ${ticketTypeId}::uuid, * from json_to_recordset(${JSON.stringify(positions)}::json)
        as positions("sortOrder" integer, "row" text, seat text)
    `);
    await transaction
      .update(ticketTypes)
      .set({ capacity: sql`${ticketTypes.capacity} + ${positions.length}` })
      .where(eq(ticketTypes.id, ticketTypeId));
  }

  findPurchaseSeats(transaction: Transaction, purchaseId: string): Promise<Seat[]> {
    return transaction
      .select()
      .from(seats)
      .where(eq(seats.purchaseId, purchaseId))
      .orderBy(asc(seats.sortOrder));
  }

  /** Holds the best block of adjacent free seats. Returns the count held: quantity or 0. */
  holdAdjacentSeats(transaction: Transaction, request: HoldRequest): Promise<number> {
    const lastOffset = request.quantity - 1;
    const blockStart = sql`(
      select sort_order from (
        select sort_order, lead(sort_order, ${lastOffset}) over (order by sort_order) as block_end
        from ${seats} where ticket_type_id = ${request.ticketTypeId} and state = 'free'
      ) candidates
      where block_end = sort_order + ${lastOffset} limit 1
    )`;
    const blockIds = sql`(
      select id from ${seats}
      where ticket_type_id = ${request.ticketTypeId} and sort_order >= ${blockStart}
      order by sort_order limit ${request.quantity}
    )`;
    return this.holdSeats(transaction, request, blockIds);
  }

  /** Holds the best free seats, adjacent or not. Returns the count held, at most quantity. */
  holdAnySeats(transaction: Transaction, request: HoldRequest): Promise<number> {
    const freeIds = sql`(
      select id from ${seats} where ticket_type_id = ${request.ticketTypeId} and state = 'free'
      order by sort_order limit ${request.quantity}
    )`;
    return this.holdSeats(transaction, request, freeIds);
  }

  async releaseHold(transaction: Transaction, purchaseId: string): Promise<void> {
    await transaction
      .update(seats)
      .set(FREE_SEAT)
      .where(and(eq(seats.purchaseId, purchaseId), eq(seats.state, 'held')));
  }

  async releaseExpiredHolds(
    transaction: Transaction,
    ticketTypeId: string,
    now: Date,
  ): Promise<void> {
    // A locked seat is being freed by releaseHold; waiting for it could deadlock.
    const expiredIds = transaction
      .select({ id: seats.id })
      .from(seats)
      .where(
        and(
          eq(seats.ticketTypeId, ticketTypeId),
          eq(seats.state, 'held'),
          lte(seats.heldUntil, now),
        ),
      )
      .for('no key update', { skipLocked: true });
    await transaction.update(seats).set(FREE_SEAT).where(inArray(seats.id, expiredIds));
  }

  /** Returns the seats sold: none when the purchase no longer holds any. */
  async sellHeldSeats(
    transaction: Transaction,
    ticketTypeId: string,
    purchaseId: string,
  ): Promise<Seat[]> {
    const soldSeats = await transaction
      .update(seats)
      .set({ state: 'sold', heldUntil: null })
      .where(and(eq(seats.purchaseId, purchaseId), eq(seats.state, 'held')))
      .returning();
    await this.addToSoldCount(transaction, ticketTypeId, soldSeats.length);
    return soldSeats;
  }

  async returnSoldSeats(
    transaction: Transaction,
    ticketTypeId: string,
    seatIds: string[],
  ): Promise<void> {
    const { rowCount } = await transaction
      .update(seats)
      .set(FREE_SEAT)
      .where(and(inArray(seats.id, seatIds), eq(seats.state, 'sold')));
    await this.addToSoldCount(transaction, ticketTypeId, -(rowCount ?? 0));
  }

  private async holdSeats(
    transaction: Transaction,
    { purchaseId, heldUntil }: HoldRequest,
    seatIds: SQL,
  ): Promise<number> {
    const { rowCount } = await transaction
      .update(seats)
      .set({ state: 'held', purchaseId, heldUntil })
      .where(inArray(seats.id, seatIds));
    return rowCount ?? 0;
  }

  private async addToSoldCount(
    transaction: Transaction,
    ticketTypeId: string,
    seatCount: number,
  ): Promise<void> {
    await transaction
      .update(ticketTypes)
      .set({ soldCount: sql`${ticketTypes.soldCount} + ${seatCount}` })
      .where(eq(ticketTypes.id, ticketTypeId));
  }
}
