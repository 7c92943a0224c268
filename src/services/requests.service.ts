import type { QueuedRequest, ServiceRequest, ServiceRequestPage } from '@/types/requests';
import { type ApiClient, withIdempotencyKey } from './apiClient';

// The timeout covers the whole upload, and a photo is slow on a crowded network.
const PHOTO_TIMEOUT_FACTOR = 6;

export async function listRequests(
  api: ApiClient,
  cursor: string | null,
): Promise<ServiceRequestPage> {
  return (await api.get<ServiceRequestPage>('/requests', { params: { cursor } })).data;
}

export async function getRequest(api: ApiClient, requestId: string): Promise<ServiceRequest> {
  return (await api.get<ServiceRequest>(`/requests/${encodeURIComponent(requestId)}`)).data;
}

export async function createRequest(
  api: ApiClient,
  { input, idempotencyKey }: QueuedRequest,
  photo: Blob | undefined,
): Promise<ServiceRequest> {
  const form = new FormData();
  for (const [name, value] of Object.entries(input)) {
    if (value !== undefined) form.append(name, String(value));
  }
  if (photo) form.append('photo', photo);
  const timeout = Number(api.defaults.timeout) * (photo ? PHOTO_TIMEOUT_FACTOR : 1);
  const config = { ...withIdempotencyKey(idempotencyKey), timeout };
  // postForm sets the multipart Content-Type, without which Android refuses to send the form.
  return (await api.postForm<ServiceRequest>('/requests', form, config)).data;
}
