import { Injectable } from '@nestjs/common';
import { formatReadableTime, formatVenueTime } from '../common/venue-time.js';
import { Database, type Transaction } from '../database/database.js';
import { type JobDefinition, JobHandler } from '../jobs/job-handler.decorator.js';
import { JobQueue } from '../jobs/job-queue.js';
import { Mailer } from '../mail/mailer.js';
import { formatMoney } from '../purchases/format-money.js';
import { PurchasesRepository } from '../purchases/purchases.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';

const SEND_RECEIPT_JOB: JobDefinition = { name: 'send_receipt_mail', workerGroup: 'mail' };

/** Mails the buyer a receipt for a paid purchase of any kind. */
@Injectable()
export class ReceiptMailService {
  constructor(
    private readonly database: Database,
    private readonly purchases: PurchasesRepository,
    private readonly users: UsersRepository,
    private readonly venueSettings: VenueSettingsService,
    private readonly jobs: JobQueue,
    private readonly mailer: Mailer,
  ) {}

  enqueueReceipt(transaction: Transaction, purchaseId: string): Promise<void> {
    return this.jobs.enqueueJob(transaction, SEND_RECEIPT_JOB, { purchaseId });
  }

  @JobHandler(SEND_RECEIPT_JOB)
  async sendReceipt({ purchaseId }: { purchaseId: string }): Promise<void> {
    const purchase = await this.purchases.findPurchase(this.database, purchaseId);
    const buyer = purchase?.userId && (await this.users.findUser(this.database, purchase.userId));
    if (!purchase || !buyer) return;

    const { name: venueName, timeZone } = await this.venueSettings.getSettings();
    const { description, totalCents, taxCents, currency, createdAt } = purchase;
    await this.mailer.sendMail({
      to: buyer.email,
      subject: `Your receipt from ${venueName}`,
      heading: 'Thanks for your purchase',
      paragraphs: [description],
      facts: [
        { label: 'Date', value: formatReadableTime(formatVenueTime(createdAt, timeZone)) },
        { label: 'Subtotal', value: formatMoney(totalCents - taxCents, currency) },
        { label: 'Tax', value: formatMoney(taxCents, currency) },
        { label: 'Total paid', value: formatMoney(totalCents, currency) },
      ],
      footnote: `This email is not a ticket or a pickup code: those are in the Homestretch app. Reference ${purchase.id}`,
    });
  }
}
