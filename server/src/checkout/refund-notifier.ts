import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { type JobDefinition, JobHandler } from '../jobs/job-handler.decorator.js';
import { JobQueue } from '../jobs/job-queue.js';
import { Mailer } from '../mail/mailer.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { formatMoney } from '../purchases/format-money.js';
import { PurchasesRepository } from '../purchases/purchases.repository.js';
import type { Purchase } from '../purchases/purchases.table.js';
import { TicketsRepository } from '../tickets/tickets.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';

const SEND_MAIL_JOB: JobDefinition = { name: 'send_refund_mail', workerGroup: 'mail' };

@Injectable()
export class RefundNotifier {
  constructor(
    private readonly database: Database,
    private readonly purchases: PurchasesRepository,
    private readonly tickets: TicketsRepository,
    private readonly users: UsersRepository,
    private readonly notifications: NotificationsService,
    private readonly venueSettings: VenueSettingsService,
    private readonly jobs: JobQueue,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  enqueueMail(transaction: Transaction, purchaseId: string): Promise<void> {
    return this.jobs.enqueueJob(transaction, SEND_MAIL_JOB, { purchaseId });
  }

  /** Notifies the buyer of a refunded `purchase`, and each other owner of a ticket that it voided. */
  async notifyStaffRefund(transaction: Transaction, purchase: Purchase): Promise<void> {
    const { id, userId, kind, description, refundReason } = purchase;
    if (userId) {
      await this.notifications.notifyUser(transaction, {
        userId,
        title: createHeading(purchase),
        body: `${description}. ${refundReason}`,
        path: kind === 'food' ? `/food/orders/${id}` : '/tickets',
      });
    }
    await this.notifyTicketRecipients(transaction, purchase);
  }

  @JobHandler(SEND_MAIL_JOB)
  async sendMail({ purchaseId }: { purchaseId: string }): Promise<void> {
    const purchase = await this.purchases.findPurchase(this.database, purchaseId);
    const buyer = purchase?.userId && (await this.users.findUser(this.database, purchase.userId));
    if (!purchase || !buyer) return;

    const { name: venueName } = await this.venueSettings.getSettings();
    await this.mailer.sendMail({
      to: buyer.email,
      subject: `Your refund from ${venueName}`,
      heading: createHeading(purchase),
      paragraphs: [purchase.description, 'The money goes back to the card you paid with.'],
      quote: purchase.refundReason ?? undefined,
      footnote: `Reference ${purchase.id}`,
    });
  }

  /** Omits refundReason, which staff write for the buyer. */
  private async notifyTicketRecipients(
    transaction: Transaction,
    purchase: Purchase,
  ): Promise<void> {
    const purchaseTickets = await this.tickets.findPurchaseTickets(transaction, purchase.id);
    const event = purchaseTickets[0]?.event;
    if (!event || event.endsAt <= this.clock.getTime()) return;

    const voidTickets = purchaseTickets.filter(({ ticket }) => ticket.state === 'void');
    for (const userId of new Set(voidTickets.map(({ ticket }) => ticket.ownerId))) {
      if (!userId || userId === purchase.userId) continue;
      await this.notifications.notifyUser(transaction, {
        userId,
        title: 'Tickets cancelled',
        body: `What you were sent for ${event.name} no longer admits you. The track refunded the buyer.`,
        path: '/tickets',
      });
    }
  }
}

function createHeading({ totalCents, currency }: Purchase): string {
  return `We’re refunding ${formatMoney(totalCents, currency)}`;
}
