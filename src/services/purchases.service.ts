import type { Purchase } from '@/types/api';
import type { TicketCheckout, TicketCheckoutRequest } from '@/types/events';
import { type ApiClient, withIdempotencyKey } from './apiClient';

export async function startTicketCheckout(
  api: ApiClient,
  body: TicketCheckoutRequest,
  idempotencyKey: string,
): Promise<TicketCheckout> {
  return (await api.post<TicketCheckout>('/purchases', body, withIdempotencyKey(idempotencyKey)))
    .data;
}

export async function getPurchase(api: ApiClient, purchaseId: string): Promise<Purchase> {
  return (await api.get<Purchase>(getPurchasePath(purchaseId))).data;
}

export async function confirmPurchase(api: ApiClient, purchaseId: string): Promise<Purchase> {
  return (await api.post<Purchase>(`${getPurchasePath(purchaseId)}/confirm`, {})).data;
}

export async function cancelPurchase(api: ApiClient, purchaseId: string): Promise<Purchase> {
  return (await api.post<Purchase>(`${getPurchasePath(purchaseId)}/cancel`, {})).data;
}

function getPurchasePath(purchaseId: string): string {
  return `/purchases/${encodeURIComponent(purchaseId)}`;
}
