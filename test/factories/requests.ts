import type { QueuedRequest, ServiceRequest } from '@/types/requests';
import { createTimestamp } from './time';

export function createServiceRequest(values: Partial<ServiceRequest> = {}): ServiceRequest {
  return {
    id: 'request-1',
    idempotencyKey: 'key-1',
    category: 'spill',
    status: 'open',
    description: 'A drink is spilled on the steps.',
    locationText: 'Section 114',
    lat: null,
    lng: null,
    photoUrl: null,
    replies: [],
    createdAt: createTimestamp(),
    startedAt: null,
    resolvedAt: null,
    ...values,
  };
}

export function createQueuedRequest(values: Partial<QueuedRequest> = {}): QueuedRequest {
  const { idempotencyKey, category, description, locationText } = createServiceRequest();
  return {
    idempotencyKey,
    input: { category, description, locationText },
    photoName: null,
    queuedAtMs: Date.now(),
    refusalReason: null,
    ...values,
  };
}
