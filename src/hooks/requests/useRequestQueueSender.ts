import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { SECOND_MS } from '@/constants/time';
import type { AppDependencies } from '@/createAppDependencies';
import { getBackoffDelayMs } from '@/domain/backoff';
import { getSendOrder } from '@/domain/requests';
import { getQueue } from '@/stores/requestQueueStore';
import type { QueuedRequest } from '@/types/requests';
import { useDependencies } from '../useDependencies';
import { sendQueuedRequest } from './sendQueuedRequest';

const RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** Sends the signed-in account's queue, whichever screen is open. Mounted once, at the root. */
export function useRequestQueueSender(): void {
  const dependencies = useDependencies();
  useEffect(() => startSender(dependencies), [dependencies]);
}

/** Returns the function that stops the sender. */
function startSender(dependencies: AppDependencies): () => void {
  const { requestQueueStore, sessionStore } = dependencies.stores;
  let isStopped = false;
  let isSending = false;
  let failingSinceMs: number | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function listSendable(): { accountId: string; request: QueuedRequest }[] {
    const accountId = sessionStore.getState().user?.id;
    if (isStopped || !accountId || !onlineManager.isOnline()) return [];
    const queue = getQueue(requestQueueStore.getState(), accountId);
    return getSendOrder(queue).map((request) => ({ accountId, request }));
  }

  /** Attempts each request once, so that one that keeps failing does not block the rest. */
  async function attemptEachRequest(): Promise<void> {
    const attemptedRequests = new Set<QueuedRequest>();
    for (;;) {
      // Read again after each attempt, during which the queue and the account can change.
      const next = listSendable().find(({ request }) => !attemptedRequests.has(request));
      if (!next) return;
      attemptedRequests.add(next.request);
      await sendQueuedRequest(dependencies, next.accountId, next.request);
    }
  }

  function scheduleRetry(): void {
    failingSinceMs = listSendable().length > 0 ? (failingSinceMs ?? Date.now()) : undefined;
    if (failingSinceMs === undefined) return;
    const delayMs = getBackoffDelayMs(
      RETRY_INTERVAL_MS,
      Date.now() - failingSinceMs,
      Math.random(),
    );
    retryTimer = setTimeout(sendQueue, delayMs);
  }

  function sendQueue(): void {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    void attemptEachRequest().finally(() => {
      isSending = false;
      scheduleRetry();
    });
  }

  const unsubscribeFunctions = [focusManager, onlineManager, requestQueueStore, sessionStore].map(
    (source) => source.subscribe(sendQueue),
  );
  sendQueue();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
