import { Injectable } from '@nestjs/common';
import type { UncountedStaffList } from '../common/staff-list.js';
import { Clock } from '../config/clock.js';
import { Database } from '../database/database.js';
import { ConflictProblem, NotFoundProblem } from '../http/problem.js';
import { toPurchaseResponse } from '../purchases/purchases.mapper.js';
import { PurchasesRepository } from '../purchases/purchases.repository.js';
import { toStaffTicketResponse } from '../tickets/tickets.mapper.js';
import { TicketsRepository } from '../tickets/tickets.repository.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { RefundNotifier } from './refund-notifier.js';
import { RefundsService } from './refunds.service.js';
import type {
  StaffPurchase,
  StaffPurchaseQuery,
  StaffPurchaseSummary,
} from './staff-purchases.dto.js';
import { type PurchaseWithBuyer, StaffPurchasesRepository } from './staff-purchases.repository.js';

@Injectable()
export class StaffPurchasesService {
  constructor(
    private readonly database: Database,
    private readonly repository: StaffPurchasesRepository,
    private readonly purchases: PurchasesRepository,
    private readonly tickets: TicketsRepository,
    private readonly refunds: RefundsService,
    private readonly refundNotifier: RefundNotifier,
    private readonly venueSettings: VenueSettingsService,
    private readonly clock: Clock,
  ) {}

  async listPurchases(
    query: StaffPurchaseQuery,
  ): Promise<UncountedStaffList<StaffPurchaseSummary>> {
    const { timeZone } = await this.venueSettings.getSettings();
    const { items, hasNextPage } = await this.repository.findPurchases(this.database, query);
    return { items: items.map((purchase) => toSummary(purchase, timeZone)), hasNextPage };
  }

  async getPurchase(purchaseId: string): Promise<StaffPurchase> {
    const purchase = await this.repository.findPurchase(this.database, purchaseId);
    if (!purchase) throw new NotFoundProblem('Purchase');
    const { timeZone } = await this.venueSettings.getSettings();
    const tickets = await this.tickets.findPurchaseTickets(this.database, purchaseId);
    return {
      ...toSummary(purchase, timeZone),
      tickets: tickets.map((details) =>
        toStaffTicketResponse(details, timeZone, this.clock.getTime()),
      ),
    };
  }

  async refundPurchase(purchaseId: string, reason: string): Promise<StaffPurchase> {
    await this.getPurchase(purchaseId);
    await this.database.transaction(async (transaction) => {
      const purchase = await this.purchases.lockPurchase(transaction, purchaseId);
      if (purchase.state === 'refunded') return;
      if (purchase.state !== 'paid') {
        throw new ConflictProblem(
          'not_paid',
          'This purchase is not paid, so there is nothing to refund.',
        );
      }
      const refundedPurchase = await this.refunds.refundPurchase(transaction, purchase, reason);
      await this.refundNotifier.notifyStaffRefund(transaction, refundedPurchase);
    });
    return this.getPurchase(purchaseId);
  }
}

function toSummary(purchase: PurchaseWithBuyer, timeZone: string): StaffPurchaseSummary {
  return {
    ...toPurchaseResponse(purchase, timeZone),
    buyerEmail: purchase.buyerEmail,
    paymentRef: purchase.paymentRef,
    isSettled: purchase.settledAt !== null,
  };
}
