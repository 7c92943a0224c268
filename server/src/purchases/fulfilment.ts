import type { Transaction } from '../database/database.js';
import type { Purchase } from './purchases.table.js';

export type FulfilmentResult = { isFulfilled: true } | { isFulfilled: false; refundReason: string };

/** What one kind of purchase does at each outcome. Each method runs under the purchase's lock. */
export interface Fulfilment {
  /** The payment is verified. It can arrive after releaseReservation. */
  fulfilPurchase(transaction: Transaction, purchase: Purchase): Promise<FulfilmentResult>;
  /** The checkout ended without a payment. */
  releaseReservation(transaction: Transaction, purchase: Purchase): Promise<void>;
  /** A fulfilled purchase is being refunded. */
  revokePurchase(transaction: Transaction, purchase: Purchase): Promise<void>;
}
