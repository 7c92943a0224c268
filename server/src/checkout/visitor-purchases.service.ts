import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import type { PurchaseResponse } from '../purchases/purchases.dto.js';
import { toPurchaseResponse } from '../purchases/purchases.mapper.js';
import { PurchasesRepository } from '../purchases/purchases.repository.js';
import type { Purchase } from '../purchases/purchases.table.js';
import { VenueSettingsService } from '../venue-settings/venue-settings.service.js';
import { CheckoutService } from './checkout.service.js';
import { SettlementService } from './settlement.service.js';

/** What a visitor can do with a purchase of their own, of any kind. */
@Injectable()
export class VisitorPurchasesService {
  constructor(
    private readonly database: Database,
    private readonly purchases: PurchasesRepository,
    private readonly checkout: CheckoutService,
    private readonly settlement: SettlementService,
    private readonly venueSettings: VenueSettingsService,
  ) {}

  async getPurchase(userId: string, purchaseId: string): Promise<PurchaseResponse> {
    return this.toResponse(await this.getOwnedPurchase(userId, purchaseId));
  }

  async confirmPurchase(userId: string, purchaseId: string): Promise<PurchaseResponse> {
    const purchase = await this.getOwnedPurchase(userId, purchaseId);
    return this.toResponse(await this.settlement.settlePurchase(purchase));
  }

  async cancelPurchase(userId: string, purchaseId: string): Promise<PurchaseResponse> {
    const purchase = await this.getOwnedPurchase(userId, purchaseId);
    return this.toResponse(await this.checkout.cancelCheckout(purchase.id));
  }

  private async getOwnedPurchase(userId: string, purchaseId: string): Promise<Purchase> {
    const purchase = await this.purchases.findPurchase(this.database, purchaseId);
    if (purchase?.userId !== userId) throw new NotFoundProblem('Purchase');
    return purchase;
  }

  private async toResponse(purchase: Purchase): Promise<PurchaseResponse> {
    const { timeZone } = await this.venueSettings.getSettings();
    return toPurchaseResponse(purchase, timeZone);
  }
}
