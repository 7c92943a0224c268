import type { PurchasePage, User } from '@/types/account';
import type { ApiClient } from './apiClient';

export async function getAccount(api: ApiClient): Promise<User> {
  return (await api.get<User>('/account')).data;
}

export async function updateDisplayName(api: ApiClient, displayName: string): Promise<User> {
  return (await api.patch<User>('/account', { displayName })).data;
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/account');
}

export async function listPurchases(api: ApiClient, cursor: string | null): Promise<PurchasePage> {
  return (await api.get<PurchasePage>('/account/purchases', { params: { cursor } })).data;
}
