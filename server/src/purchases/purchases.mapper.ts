import { formatVenueTime } from '../common/venue-time.js';
import type { PurchaseResponse } from './purchases.dto.js';
import type { Purchase } from './purchases.table.js';

export function toPurchaseResponse(purchase: Purchase, timeZone: string): PurchaseResponse {
  return {
    id: purchase.id,
    kind: purchase.kind,
    description: purchase.description,
    state: purchase.state,
    totalCents: purchase.totalCents,
    taxCents: purchase.taxCents,
    currency: purchase.currency,
    failureReason: purchase.failureReason,
    refundReason: purchase.refundReason,
    checkoutUrl: purchase.state === 'pending' ? purchase.checkoutUrl : null,
    createdAt: formatVenueTime(purchase.createdAt, timeZone),
    expiresAt: formatVenueTime(purchase.expiresAt, timeZone),
  };
}
