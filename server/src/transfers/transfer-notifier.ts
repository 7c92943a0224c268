import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.js';
import { type JobDefinition, JobHandler } from '../jobs/job-handler.decorator.js';
import { JobQueue } from '../jobs/job-queue.js';
import { Mailer } from '../mail/mailer.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { TransferContextService } from './transfer-context.service.js';
import { createTransferContent, createTransferMessage } from './transfer-messages.js';
import { type TransferContext, toTransferResponse } from './transfers.mapper.js';
import { type TransferDetails, TransfersRepository } from './transfers.repository.js';
import type { TransferState } from './transfers.table.js';

const SEND_MAIL_JOB: JobDefinition = { name: 'send_transfer_mail', workerGroup: 'mail' };

type Party = 'sender' | 'recipient';

interface SendMailPayload {
  transferId: string;
  party: Party;
  state: TransferState;
}

@Injectable()
export class TransferNotifier {
  constructor(
    private readonly database: Database,
    private readonly repository: TransfersRepository,
    private readonly contexts: TransferContextService,
    private readonly notifications: NotificationsService,
    private readonly jobs: JobQueue,
    private readonly mailer: Mailer,
  ) {}

  /** Announces the transfer's state. `actor` caused it and is looking at it, so gets no push. */
  async notifyParties(
    transaction: Transaction,
    details: TransferDetails,
    context: TransferContext,
    actor?: Party,
  ): Promise<void> {
    const { id: transferId, state, fromUserId, toEmail } = details.transfer;
    // The outcome replaces the invitation, which would still ask the recipient to accept.
    await this.notifications.deleteTransferNotifications(transaction, transferId);
    const parties: Party[] = state === 'pending' ? ['recipient'] : ['sender', 'recipient'];
    for (const party of parties) {
      await this.jobs.enqueueJob(transaction, SEND_MAIL_JOB, { transferId, party, state });
      if (party === actor) continue;

      const isSender = party === 'sender';
      const userId = isSender
        ? fromUserId
        : await this.repository.findRecipientId(transaction, toEmail);
      if (!userId) continue;
      const transfer = toTransferResponse(details, { email: getAddress(details, party) }, context);
      await this.notifications.notifyUser(transaction, {
        ...createTransferMessage(transfer),
        userId,
        transferId,
        path: `/transfers/${transferId}`,
      });
    }
  }

  @JobHandler(SEND_MAIL_JOB)
  async sendMail({ transferId, party, state }: SendMailPayload): Promise<void> {
    const details = await this.repository.findTransfer(this.database, transferId);
    if (!details) return;
    const to = getAddress(details, party);
    const transfer = toTransferResponse(details, { email: to }, await this.contexts.getContext());
    // An invitation that an outage delayed is dropped once the transfer has closed.
    if (transfer.state !== state) return;

    const content = createTransferContent(transfer);
    const invitation = state === 'pending' && {
      action: { label: 'View and accept', url: transfer.url },
      footnote: `Sent by ${details.sender.email}. Only ${to} can accept. If you were not expecting this, ignore it.`,
    };
    const subject = `${content.heading}: ${transfer.event.name}`;
    await this.mailer.sendMail({ to, subject, ...content, ...invitation });
  }
}

function getAddress({ sender, transfer }: TransferDetails, party: Party): string {
  return party === 'sender' ? sender.email : transfer.toEmail;
}
