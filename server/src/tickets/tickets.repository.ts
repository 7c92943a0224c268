import { Injectable } from '@nestjs/common';
import { and, asc, eq, inArray } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import * as statements from './tickets.statements.js';
import { type Ticket, type TicketReservation, tickets } from './tickets.table.js';

export type TicketDetails = statements.TicketDetails;

type NewTicket = Pick<
  Ticket,
  'ownerId' | 'purchaseId' | 'ticketTypeId' | 'seatId' | 'entrySecret' | 'purchasedAt'
>;

@Injectable()
export class TicketsRepository {
  async insertReservation(transaction: Transaction, values: TicketReservation): Promise<void> {
    await statements.insertReservation(transaction, values);
  }

  async getReservation(transaction: Transaction, purchaseId: string): Promise<TicketReservation> {
    return getOnlyRow(await statements.findReservation(transaction, { purchaseId }));
  }

  async insertTickets(transaction: Transaction, values: NewTicket[]): Promise<void> {
    await Promise.all(values.map((ticket) => statements.insertTicket(transaction, ticket)));
  }

  findOwnedTickets(transaction: Transaction, ownerId: string): Promise<TicketDetails[]> {
    return statements.findOwnedTickets(transaction, { ownerId });
  }

  findPurchaseTickets(transaction: Transaction, purchaseId: string): Promise<TicketDetails[]> {
    return statements.findPurchaseTickets(transaction, { purchaseId });
  }

  findTicketsByIds(transaction: Transaction, ticketIds: string[]): Promise<TicketDetails[]> {
    return statements.findTicketsByIds(transaction, { ticketIds });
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
  async voidUnusedTickets(transaction: Transaction, purchaseId: string): Promise<Ticket[]> {
    // An update locks rows in storage order, which can deadlock with lockTickets.
    const purchaseTickets = await this.findPurchaseTickets(transaction, purchaseId);
    await this.lockTickets(
      transaction,
      purchaseTickets.map(({ ticket }) => ticket.id),
    );
    const isUnused = inArray(tickets.state, ['active', 'transfer_pending']);
    return transaction
      .update(tickets)
      .set({ state: 'void', transferExpiresAt: null })
      .where(and(eq(tickets.purchaseId, purchaseId), isUnused))
      .returning();
  }
}
