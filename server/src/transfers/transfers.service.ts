import { Injectable } from '@nestjs/common';
import { UnauthorizedProblem } from '../auth/unauthorized.problem.js';
import { addMilliseconds } from '../common/time.js';
import { Database, getOnlyRow, type Transaction } from '../database/database.js';
import { ConflictProblem, InvalidRequestProblem, NotFoundProblem } from '../http/problem.js';
import { type TicketDetails, TicketsRepository } from '../tickets/tickets.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.table.js';
import { TransferClosingService } from './transfer-closing.service.js';
import { TransferContextService } from './transfer-context.service.js';
import { TransferNotifier } from './transfer-notifier.js';
import {
  assertTransferable,
  assertWithinRateLimit,
  calculateExpiry,
  RATE_LIMIT_WINDOW_MS,
} from './transfer-rules.js';
import type { TransferListResponse, TransferRequest, TransferResponse } from './transfers.dto.js';
import { toTransferResponse } from './transfers.mapper.js';
import { type TransferDetails, TransfersRepository } from './transfers.repository.js';

/** Creates and reads transfers. */
@Injectable()
export class TransfersService {
  constructor(
    private readonly database: Database,
    private readonly repository: TransfersRepository,
    private readonly tickets: TicketsRepository,
    private readonly users: UsersRepository,
    private readonly closing: TransferClosingService,
    private readonly notifier: TransferNotifier,
    private readonly contexts: TransferContextService,
  ) {}

  async listTransfers(user: User): Promise<TransferListResponse> {
    const context = await this.contexts.getContext();
    const transfers = await this.repository.findCurrentTransfers(this.database, user, context.now);
    const items = transfers.map((details) => toTransferResponse(details, user, context));
    return { items: items.filter(({ state }) => state !== 'cancelled') };
  }

  async getTransfer(viewer: User | undefined, transferId: string): Promise<TransferResponse> {
    const details = await this.repository.findTransfer(this.database, transferId);
    if (!details) throw new NotFoundProblem('Transfer');
    return toTransferResponse(details, viewer, await this.contexts.getContext());
  }

  async createTransfer(
    sender: User,
    idempotencyKey: string,
    request: TransferRequest,
  ): Promise<TransferResponse> {
    if (request.toEmail === sender.email) {
      throw new ConflictProblem('self_transfer', 'That is your own email address.');
    }
    const context = await this.contexts.getContext();
    const details = await this.database.transaction(async (transaction) => {
      // The lock on the sender makes the idempotency and rate limit checks atomic.
      if (!(await this.users.lockUser(transaction, sender.id))) throw new UnauthorizedProblem();
      const earlierDetails = await this.repository.findByIdempotencyKey(
        transaction,
        sender.id,
        idempotencyKey,
      );
      if (earlierDetails) return earlierDetails;

      const { now } = context;
      const newDetails = await this.holdTickets(transaction, sender, idempotencyKey, request, now);
      await this.closing.scheduleExpiry(transaction, newDetails.transfer);
      await this.notifier.notifyParties(transaction, newDetails, context, 'sender');
      return newDetails;
    });
    return toTransferResponse(details, sender, context);
  }

  private async holdTickets(
    transaction: Transaction,
    sender: User,
    idempotencyKey: string,
    { ticketIds, toEmail, note }: TransferRequest,
    now: Date,
  ): Promise<TransferDetails> {
    const since = addMilliseconds(now, -RATE_LIMIT_WINDOW_MS);
    const recentAddresses = await this.repository.findAddressesSince(transaction, sender.id, since);
    assertWithinRateLimit(recentAddresses, toEmail);

    await this.repository.lockTicketEvents(transaction, ticketIds);
    const tickets = await this.lockOwnedTickets(transaction, sender, ticketIds);
    const { event } = getOnlyRow(tickets);
    if (tickets.some((details) => details.event.id !== event.id)) {
      throw new InvalidRequestProblem('ticketIds: must be tickets of one event');
    }
    for (const details of tickets) assertTransferable(details, now);

    const expiresAt = calculateExpiry(event, now);
    await this.tickets.updateTickets(transaction, ticketIds, {
      state: 'transfer_pending',
      transferExpiresAt: expiresAt,
    });
    const transfer = await this.repository.insertTransfer(
      transaction,
      {
        fromUserId: sender.id,
        idempotencyKey,
        eventId: event.id,
        toEmail,
        note: note || null,
        createdAt: now,
        expiresAt,
      },
      ticketIds,
    );
    return { transfer, sender, event, tickets };
  }

  private async lockOwnedTickets(
    transaction: Transaction,
    owner: User,
    ticketIds: string[],
  ): Promise<TicketDetails[]> {
    const lockedTickets = await this.tickets.lockTickets(transaction, ticketIds);
    const ownedCount = lockedTickets.filter(({ ownerId }) => ownerId === owner.id).length;
    if (ownedCount < ticketIds.length) throw new NotFoundProblem('Ticket');
    return this.tickets.findTicketsByIds(transaction, ticketIds);
  }
}
