import { Injectable } from '@nestjs/common';
import { UnauthorizedProblem } from '../auth/unauthorized.problem.js';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { RESCHEDULE_TRANSFERS_JOB } from '../events/events.jobs.js';
import { ConflictProblem, NotFoundProblem } from '../http/problem.js';
import { JobHandler } from '../jobs/job-handler.decorator.js';
import { JobQueue } from '../jobs/job-queue.js';
import { createEntrySecret } from '../tickets/entry-code.js';
import { TicketsRepository } from '../tickets/tickets.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.table.js';
import { TransferContextService } from './transfer-context.service.js';
import { TransferNotifier } from './transfer-notifier.js';
import { getTransferState, isHeldByTransfer } from './transfer-rules.js';
import type { TransferResponse } from './transfers.dto.js';
import { toTransferResponse } from './transfers.mapper.js';
import { type TransferDetails, TransfersRepository } from './transfers.repository.js';
import type { Transfer, TransferState } from './transfers.table.js';

const CLOSE_ENDED_JOB = { name: 'close_ended_transfer' };

/** Takes a pending transfer to accepted, cancelled or expired, exactly once. */
@Injectable()
export class TransferClosingService {
  constructor(
    private readonly database: Database,
    private readonly repository: TransfersRepository,
    private readonly tickets: TicketsRepository,
    private readonly users: UsersRepository,
    private readonly notifier: TransferNotifier,
    private readonly contexts: TransferContextService,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  async acceptTransfer(recipient: User, transferId: string): Promise<TransferResponse> {
    const context = await this.contexts.getContext();
    const details = await this.database.transaction(async (transaction) => {
      if (!(await this.users.lockUser(transaction, recipient.id))) throw new UnauthorizedProblem();
      const lockedDetails = await this.repository.lockTransfer(transaction, transferId);
      if (!lockedDetails) throw new NotFoundProblem('Transfer');
      if (lockedDetails.transfer.toEmail !== recipient.email) {
        throw new ConflictProblem('wrong_recipient', 'This was sent to another email address.');
      }
      const state = getTransferState(lockedDetails, this.clock.getTime());
      if (state === 'accepted') return lockedDetails;
      const heldTicketIds = getHeldTicketIds(lockedDetails);
      if (state !== 'pending' || heldTicketIds.length === 0) throw createUnavailableProblem();

      const acceptedDetails = await this.closeTransfer(transaction, lockedDetails, 'accepted');
      for (const ticketId of heldTicketIds) {
        const changes = { ownerId: recipient.id, entrySecret: createEntrySecret() };
        await this.tickets.updateTickets(transaction, [ticketId], changes);
      }
      await this.notifier.notifyParties(transaction, acceptedDetails, context, 'recipient');
      return acceptedDetails;
    });
    return toTransferResponse(details, recipient, context);
  }

  async cancelTransfer(sender: User, transferId: string): Promise<TransferResponse> {
    const context = await this.contexts.getContext();
    const details = await this.database.transaction(async (transaction) => {
      const lockedDetails = await this.repository.lockTransfer(transaction, transferId);
      if (lockedDetails?.sender.id !== sender.id) throw new NotFoundProblem('Transfer');
      const state = getTransferState(lockedDetails, context.now);
      if (state === 'accepted') {
        throw new ConflictProblem('already_accepted', 'This transfer has already been accepted.');
      }
      if (state !== 'pending') return lockedDetails;

      const cancelledDetails = await this.closeTransfer(transaction, lockedDetails, 'cancelled');
      await this.notifier.notifyParties(transaction, cancelledDetails, context, 'sender');
      return cancelledDetails;
    });
    return toTransferResponse(details, sender, context);
  }

  scheduleExpiry(transaction: Transaction, { id, expiresAt }: Transfer): Promise<void> {
    return this.enqueueClosing(
      transaction,
      id,
      expiresAt.getTime() - this.clock.getTime().getTime(),
    );
  }

  /** An earlier gatesOpenAt moved expiresAt ahead of the closing jobs that were queued for it. */
  @JobHandler(RESCHEDULE_TRANSFERS_JOB)
  async rescheduleEventTransfers({ eventId }: { eventId: string }): Promise<void> {
    for (const transfer of await this.repository.findPendingByEvent(this.database, eventId)) {
      await this.scheduleExpiry(this.database, transfer);
    }
  }

  /** A refund can void every ticket of a pending transfer, which then ends ahead of its expiry. */
  async recheckPurchaseTransfers(transaction: Transaction, purchaseId: string): Promise<void> {
    const transferIds = await this.repository.findPendingIdsByPurchase(transaction, purchaseId);
    for (const transferId of transferIds) await this.enqueueClosing(transaction, transferId, 0);
  }

  /** Stores and announces the state that getTransferState already reports. */
  @JobHandler(CLOSE_ENDED_JOB)
  async closeEndedTransfer({ transferId }: { transferId: string }): Promise<void> {
    const context = await this.contexts.getContext();
    await this.database.transaction(async (transaction) => {
      const details = await this.repository.lockTransfer(transaction, transferId);
      if (details?.transfer.state !== 'pending') return;
      const state = getTransferState(details, context.now);
      if (state === 'pending') return this.scheduleExpiry(transaction, details.transfer);

      const closedDetails = await this.closeTransfer(transaction, details, state);
      await this.notifier.notifyParties(transaction, closedDetails, context);
    });
  }

  /** Stores `state` and releases the tickets. The caller holds the lock of lockTransfer. */
  async closeTransfer(
    transaction: Transaction,
    details: TransferDetails,
    state: TransferState,
  ): Promise<TransferDetails> {
    await this.repository.updateState(transaction, details.transfer.id, state);
    await this.tickets.updateTickets(transaction, getHeldTicketIds(details), {
      state: 'active',
      transferExpiresAt: null,
    });
    return { ...details, transfer: { ...details.transfer, state } };
  }

  private enqueueClosing(
    transaction: Transaction,
    transferId: string,
    delayMs: number,
  ): Promise<void> {
    const options = { delayMs, key: `${CLOSE_ENDED_JOB.name}:${transferId}` };
    return this.jobs.enqueueJob(transaction, CLOSE_ENDED_JOB, { transferId }, options);
  }
}

function getHeldTicketIds({ transfer, tickets }: TransferDetails): string[] {
  return tickets
    .filter(({ ticket }) => isHeldByTransfer(ticket, transfer))
    .map(({ ticket }) => ticket.id);
}

function createUnavailableProblem(): ConflictProblem {
  return new ConflictProblem('transfer_unavailable', 'This transfer is no longer available.');
}
