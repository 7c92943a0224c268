import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { ticketTypes } from './events.table.js';
import type { SeatPosition } from './seat-layout.js';
import * as statements from './seats.statements.js';
import { type Seat, seats } from './seats.table.js';

export interface HoldRequest {
  ticketTypeId: string;
  purchaseId: string;
  quantity: number;
  heldUntil: Date;
}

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
    return statements.findPurchaseSeats(transaction, { purchaseId });
  }

  /** Holds the best block of adjacent free seats. Returns `quantity` seats or none. */
  holdAdjacentSeats(transaction: Transaction, request: HoldRequest): Promise<SeatPosition[]> {
    return statements.holdAdjacentSeats(transaction, { ...request });
  }

  /** Holds the best free seats, adjacent or not. Returns at most `quantity` seats. */
  holdAnySeats(transaction: Transaction, request: HoldRequest): Promise<SeatPosition[]> {
    return statements.holdAnySeats(transaction, { ...request });
  }

  async releaseHold(transaction: Transaction, purchaseId: string): Promise<void> {
    await transaction
      .update(seats)
      .set(statements.FREE_SEAT)
      .where(and(eq(seats.purchaseId, purchaseId), eq(seats.state, 'held')));
  }

  async releaseExpiredHolds(
    transaction: Transaction,
    ticketTypeId: string,
    now: Date,
  ): Promise<void> {
    await statements.releaseExpiredHolds(transaction, { ticketTypeId, now });
  }

  /** The purchase must hold exactly `quantity` seats. Returns them. */
  async sellHeldSeats(
    transaction: Transaction,
    { ticketTypeId, purchaseId, quantity }: Omit<HoldRequest, 'heldUntil'>,
  ): Promise<Seat[]> {
    const [soldSeats] = await Promise.all([
      statements.sellHeldSeats(transaction, { purchaseId }),
      statements.addToSoldCount(transaction, { ticketTypeId, seatCount: quantity }),
    ]);
    if (soldSeats.length !== quantity) {
      throw new Error(
        `Expected ${quantity} held seats for ${purchaseId}, found ${soldSeats.length}`,
      );
    }
    return soldSeats;
  }

  async returnSoldSeats(
    transaction: Transaction,
    ticketTypeId: string,
    seatIds: string[],
  ): Promise<void> {
    const { rowCount } = await transaction
      .update(seats)
      .set(statements.FREE_SEAT)
      .where(and(inArray(seats.id, seatIds), eq(seats.state, 'sold')));
    await statements.addToSoldCount(transaction, { ticketTypeId, seatCount: -(rowCount ?? 0) });
  }
}
