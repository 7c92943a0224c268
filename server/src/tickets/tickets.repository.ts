import { Injectable } from '@nestjs/common';
import { and, asc, eq, inArray, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type Event, events, type TicketType, ticketTypes } from '../events/events.table.js';
import { type Seat, seats } from '../events/seats.table.js';
import { pois } from '../venue/pois.table.js';
import {
  type Ticket,
  type TicketReservation,
  ticketReservations,
  tickets,
} from './tickets.table.js';

export interface TicketDetails {
  ticket: Ticket;
  ticketType: TicketType;
  event: Event;
  seat: Pick<Seat, 'row' | 'seat' | 'sortOrder'>;
  gateName: string;
}

@Injectable()
export class TicketsRepository {
  async insertReservation(transaction: Transaction, values: TicketReservation): Promise<void> {
    await transaction.insert(ticketReservations).values(values);
  }

  async getReservation(transaction: Transaction, purchaseId: string): Promise<TicketReservation> {
    const rows = await transaction
      .select()
      .from(ticketReservations)
      .where(eq(ticketReservations.purchaseId, purchaseId));
    return getOnlyRow(rows);
  }

  async insertTickets(
    transaction: Transaction,
    values: (typeof tickets.$inferInsert)[],
  ): Promise<void> {
    await transaction.insert(tickets).values(values);
  }

  findOwnedTickets(transaction: Transaction, ownerId: string): Promise<TicketDetails[]> {
    return this.findTicketDetails(transaction, eq(tickets.ownerId, ownerId));
  }

  findPurchaseTickets(transaction: Transaction, purchaseId: string): Promise<TicketDetails[]> {
    return this.findTicketDetails(transaction, eq(tickets.purchaseId, purchaseId));
  }

  findTicketsByIds(transaction: Transaction, ticketIds: string[]): Promise<TicketDetails[]> {
    return this.findTicketDetails(transaction, inArray(tickets.id, ticketIds));
  }

  /** Locks in id order, so that two requests for overlapping tickets cannot deadlock. */
  lockTickets(transaction: Transaction, ticketIds: string[]): Promise<Ticket[]> {
    return transaction
      .select()
      .from(tickets)
      .where(inArray(tickets.id, ticketIds))
      .orderBy(asc(tickets.id))
      .for('no key update');
  }

  async updateTickets(
    transaction: Transaction,
    ticketIds: string[],
    changes: Partial<Ticket>,
  ): Promise<void> {
    await transaction.update(tickets).set(changes).where(inArray(tickets.id, ticketIds));
  }

  /** Returns the tickets voided. A used ticket keeps its state and its seat. */
  voidUnusedTickets(transaction: Transaction, purchaseId: string): Promise<Ticket[]> {
    const isUnused = inArray(tickets.state, ['active', 'transfer_pending']);
    return transaction
      .update(tickets)
      .set({ state: 'void', transferExpiresAt: null })
      .where(and(eq(tickets.purchaseId, purchaseId), isUnused))
      .returning();
  }

  private findTicketDetails(transaction: Transaction, condition: SQL): Promise<TicketDetails[]> {
    return transaction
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
      .orderBy(asc(events.startsAt), asc(ticketTypes.name), asc(seats.sortOrder));
  }
}
