import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import type { Transaction } from '../database/database.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { TransferClosingService } from './transfer-closing.service.js';
import { getTransferState } from './transfer-rules.js';
import { TransfersRepository } from './transfers.repository.js';

/** Transfers from a deleted account cascade. Those to it are keyed by address, so they do not. */
@Injectable()
export class TransferErasureService {
  constructor(
    private readonly repository: TransfersRepository,
    private readonly closing: TransferClosingService,
    private readonly notifications: NotificationsService,
    private readonly clock: Clock,
  ) {}

  /** Returns the tickets of pending transfers to their senders. */
  async deleteIncomingTransfers(transaction: Transaction, toEmail: string): Promise<void> {
    for (const transferId of await this.repository.findIdsByRecipient(transaction, toEmail)) {
      const details = await this.repository.lockTransfer(transaction, transferId);
      if (details && getTransferState(details, this.clock.getTime()) === 'pending') {
        await this.closing.closeTransfer(transaction, details, 'cancelled');
        await this.notifications.notifyUser(transaction, {
          userId: details.sender.id,
          title: 'Transfer cancelled',
          body: `Your transfer for ${details.event.name} can no longer be accepted. You keep what you sent.`,
          path: '/tickets',
        });
      }
      await this.repository.deleteTransfer(transaction, transferId);
    }
  }
}
