import type { Transfer, TransferList, TransferRequest } from '@/types/transfers';
import { type ApiClient, withIdempotencyKey } from './apiClient';

export async function listTransfers(api: ApiClient): Promise<Transfer[]> {
  return (await api.get<TransferList>('/transfers')).data.items;
}

export async function getTransfer(api: ApiClient, transferId: string): Promise<Transfer> {
  return (await api.get<Transfer>(getTransferPath(transferId))).data;
}

export async function createTransfer(
  api: ApiClient,
  body: TransferRequest,
  idempotencyKey: string,
): Promise<Transfer> {
  return (await api.post<Transfer>('/transfers', body, withIdempotencyKey(idempotencyKey))).data;
}

export async function acceptTransfer(api: ApiClient, transferId: string): Promise<Transfer> {
  return (await api.post<Transfer>(`${getTransferPath(transferId)}/accept`, {})).data;
}

export async function cancelTransfer(api: ApiClient, transferId: string): Promise<Transfer> {
  return (await api.post<Transfer>(`${getTransferPath(transferId)}/cancel`, {})).data;
}

function getTransferPath(transferId: string): string {
  return `/transfers/${encodeURIComponent(transferId)}`;
}
