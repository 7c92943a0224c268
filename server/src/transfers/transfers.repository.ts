import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, or, type SQL, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type Event, events, ticketTypes } from '../events/events.table.js';
import { type TicketDetails, TicketsRepository } from '../tickets/tickets.repository.js';
import { tickets } from '../tickets/tickets.table.js';
import { type User, users } from '../users/users.table.js';
import {
  type Transfer,
  transfers,
  type TransferState,
  transferTickets,
} from './transfers.table.js';

export interface TransferDetails {
  transfer: Transfer;
  sender: User;
  event: Event;
  /** Omits a ticket that a refund voided, unless every ticket is void. */
  tickets: TicketDetails[];
}

@Injectable()
export class TransfersRepository {
  constructor(private readonly tickets: TicketsRepository) {}

  async insertTransfer(
    transaction: Transaction,
    values: typeof transfers.$inferInsert,
    ticketIds: string[],
  ): Promise<Transfer> {
    const transfer = getOnlyRow(await transaction.insert(transfers).values(values).returning());
    await transaction
      .insert(transferTickets)
      .values(ticketIds.map((ticketId) => ({ transferId: transfer.id, ticketId })));
    return transfer;
  }

  async findTransfer(
    transaction: Transaction,
    transferId: string,
  ): Promise<TransferDetails | undefined> {
    const [details] = await this.findTransferDetails(transaction, eq(transfers.id, transferId));
    return details;
  }

  async findByIdempotencyKey(
    transaction: Transaction,
    fromUserId: string,
    idempotencyKey: string,
  ): Promise<TransferDetails | undefined> {
    const [details] = await this.findTransferDetails(
      transaction,
      and(eq(transfers.fromUserId, fromUserId), eq(transfers.idempotencyKey, idempotencyKey)),
    );
    return details;
  }

  /** Pending transfers from or to `user`, and accepted ones from `user` until their event ends. */
  findCurrentTransfers(
    transaction: Transaction,
    user: User,
    now: Date,
  ): Promise<TransferDetails[]> {
    const isPending = and(eq(transfers.state, 'pending'), gt(transfers.expiresAt, now));
    const isAccepted = and(eq(transfers.state, 'accepted'), gt(events.endsAt, now));
    return this.findTransferDetails(
      transaction,
      or(
        and(eq(transfers.fromUserId, user.id), or(isPending, isAccepted)),
        and(eq(transfers.toEmail, user.email), isPending),
      ),
    );
  }

  async findAddressesSince(
    transaction: Transaction,
    fromUserId: string,
    since: Date,
  ): Promise<string[]> {
    const rows = await transaction
      .select({ toEmail: transfers.toEmail })
      .from(transfers)
      .where(and(eq(transfers.fromUserId, fromUserId), gt(transfers.createdAt, since)));
    return rows.map(({ toEmail }) => toEmail);
  }

  async findIdsByRecipient(transaction: Transaction, toEmail: string): Promise<string[]> {
    const rows = await transaction
      .select({ id: transfers.id })
      .from(transfers)
      .where(eq(transfers.toEmail, toEmail));
    return rows.map(({ id }) => id);
  }

  async findPendingIdsByPurchase(transaction: Transaction, purchaseId: string): Promise<string[]> {
    const rows = await transaction
      .selectDistinct({ id: transfers.id })
      .from(tickets)
      .innerJoin(transferTickets, eq(transferTickets.ticketId, tickets.id))
      .innerJoin(transfers, eq(transfers.id, transferTickets.transferId))
      .where(and(eq(tickets.purchaseId, purchaseId), eq(transfers.state, 'pending')));
    return rows.map(({ id }) => id);
  }

  findPendingByEvent(transaction: Transaction, eventId: string): Promise<Transfer[]> {
    return transaction
      .select()
      .from(transfers)
      .where(and(eq(transfers.eventId, eventId), eq(transfers.state, 'pending')));
  }

  /** Keeps gatesOpenAt fixed until `transaction` ends. Call before locking the tickets. */
  async lockTicketEvents(transaction: Transaction, ticketIds: string[]): Promise<void> {
    const eventIds = transaction
      .select({ id: ticketTypes.eventId })
      .from(tickets)
      .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
      .where(inArray(tickets.id, ticketIds));
    await transaction
      .select({ id: events.id })
      .from(events)
      .where(inArray(events.id, eventIds))
      .for('share');
  }

  /** The lock keeps the account from being deleted before `transaction` references it. */
  async findRecipientId(transaction: Transaction, toEmail: string): Promise<string | undefined> {
    const [recipient] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, toEmail))
      .for('key share');
    return recipient?.id;
  }

  /** A transfer changes state only under the locks of its tickets, which scans and refunds share. */
  async lockTransfer(
    transaction: Transaction,
    transferId: string,
  ): Promise<TransferDetails | undefined> {
    const rows = await transaction
      .select()
      .from(transferTickets)
      .where(eq(transferTickets.transferId, transferId));
    const ticketIds = rows.map(({ ticketId }) => ticketId);
    await this.tickets.lockTickets(transaction, ticketIds);
    return this.findTransfer(transaction, transferId);
  }

  async updateState(
    transaction: Transaction,
    transferId: string,
    state: TransferState,
  ): Promise<void> {
    await transaction.update(transfers).set({ state }).where(eq(transfers.id, transferId));
  }

  async deleteTransfer(transaction: Transaction, transferId: string): Promise<void> {
    await transaction.delete(transfers).where(eq(transfers.id, transferId));
  }

  private async findTransferDetails(
    transaction: Transaction,
    condition: SQL | undefined,
  ): Promise<TransferDetails[]> {
    const ticketIds = sql<string[]>`array(
      select ${transferTickets.ticketId} from ${transferTickets}
      where ${transferTickets.transferId} = ${transfers.id}
    )`;
    const rows = await transaction
      .select({ transfer: transfers, sender: users, event: events, ticketIds })
      .from(transfers)
      .innerJoin(users, eq(users.id, transfers.fromUserId))
      .innerJoin(events, eq(events.id, transfers.eventId))
      .where(condition)
      .orderBy(desc(transfers.createdAt));
    if (rows.length === 0) return [];

    const allTicketIds = rows.flatMap((row) => row.ticketIds);
    const allTickets = await this.tickets.findTicketsByIds(transaction, allTicketIds);
    return rows.map((row) => {
      const sentTickets = allTickets.filter(({ ticket }) => row.ticketIds.includes(ticket.id));
      const validTickets = sentTickets.filter(({ ticket }) => ticket.state !== 'void');
      return { ...row, tickets: validTickets.length > 0 ? validTickets : sentTickets };
    });
  }
}
