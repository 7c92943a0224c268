import type { QueuedRequest, ServiceRequest } from '@/types/requests';
import { formatDay, formatTime } from './venueTime';

export type RequestStatus = ServiceRequest['status'] | 'waiting' | 'refused';

/** A queued or a sent request, in the one shape that the screens show. */
export interface RequestEntry extends Pick<
  ServiceRequest,
  'idempotencyKey' | 'category' | 'description' | 'locationText'
> {
  status: RequestStatus;
  queued?: QueuedRequest;
  sent?: ServiceRequest;
}

/**
 * Unsent requests first, newest first. A request whose response was lost is in both lists until its
 * retry, and shows once, as sent.
 */
export function mergeRequests(
  queue: QueuedRequest[],
  sentRequests: ServiceRequest[],
): RequestEntry[] {
  const sentKeys = new Set(sentRequests.map(({ idempotencyKey }) => idempotencyKey));
  const unsentRequests = queue.filter(({ idempotencyKey }) => !sentKeys.has(idempotencyKey));
  return [...unsentRequests.reverse().map(toQueuedEntry), ...sentRequests.map(toSentEntry)];
}

/** `id` is the server's id, as in a push, or the idempotency key, which survives being sent. */
export function findRequest(entries: RequestEntry[], id: string): RequestEntry | undefined {
  return entries.find(({ idempotencyKey, sent }) => idempotencyKey === id || sent?.id === id);
}

/** The requests to send: safety first, then oldest first. */
export function getSendOrder(queue: QueuedRequest[]): QueuedRequest[] {
  const getPriority = ({ input }: QueuedRequest): number => Number(input.category === 'safety');
  return queue
    .filter(({ refusalReason }) => refusalReason === null)
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) || first.queuedAtMs - second.queuedAtMs,
    );
}

/** 5:00 pm today, otherwise Yesterday, 5:00 pm */
export function formatRequestTime(timestamp: string, nowMs: number): string {
  const day = formatDay(timestamp, nowMs);
  return day === 'Today' ? formatTime(timestamp) : `${day}, ${formatTime(timestamp)}`;
}

export function toSentEntry(sent: ServiceRequest): RequestEntry {
  return { ...sent, sent };
}

function toQueuedEntry(queued: QueuedRequest): RequestEntry {
  const status = queued.refusalReason === null ? 'waiting' : 'refused';
  return { ...queued.input, idempotencyKey: queued.idempotencyKey, status, queued };
}
