import type { PhotoFiles } from '@/adapters/photoFiles';
import type { KeyValueStorage } from '@/adapters/storage';
import type { QueuedRequest } from '@/types/requests';
import {
  type AccountScopedState,
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

const EMPTY_QUEUE: QueuedRequest[] = [];

interface RequestQueueState extends AccountScopedState {
  queuesByAccountId: Record<string, QueuedRequest[]>;
  /** Replaces the request with the same idempotency key, if there is one. */
  saveRequest: (accountId: string, request: QueuedRequest) => void;
  /** Does nothing when the request has left the queue. */
  updateRequest: (
    accountId: string,
    idempotencyKey: string,
    changes: Partial<QueuedRequest>,
  ) => void;
  removeRequest: (accountId: string, idempotencyKey: string) => void;
}

/** Oldest first, and empty for a guest. */
export function getQueue(state: RequestQueueState, accountId: string | undefined): QueuedRequest[] {
  return (accountId && state.queuesByAccountId[accountId]) || EMPTY_QUEUE;
}

export function createRequestQueueStore(
  storage: KeyValueStorage,
  photoFiles: PhotoFiles,
): PersistedStore<RequestQueueState> {
  return createPersistedStore<RequestQueueState>(
    storage,
    { name: 'requestQueue', migrations: [] },
    (set, get) => {
      /** Every change goes through here, so that a photo is deleted with its last reference. */
      function changeQueue(
        accountId: string,
        change: (queue: QueuedRequest[]) => QueuedRequest[],
      ): void {
        const { [accountId]: oldQueue = [], ...otherQueues } = get().queuesByAccountId;
        const queue = change(oldQueue);
        set({
          queuesByAccountId:
            queue.length > 0 ? { ...otherQueues, [accountId]: queue } : otherQueues,
        });
        for (const { photoName } of oldQueue) {
          const isReferenced = queue.some((request) => request.photoName === photoName);
          if (photoName && !isReferenced) photoFiles.deletePhoto(photoName);
        }
      }

      return {
        queuesByAccountId: {},
        saveRequest: (accountId, request) =>
          changeQueue(accountId, (queue) => [
            ...omitRequest(queue, request.idempotencyKey),
            request,
          ]),
        updateRequest: (accountId, idempotencyKey, changes) =>
          changeQueue(accountId, (queue) =>
            queue.map((request) =>
              request.idempotencyKey === idempotencyKey ? { ...request, ...changes } : request,
            ),
          ),
        removeRequest: (accountId, idempotencyKey) =>
          changeQueue(accountId, (queue) => omitRequest(queue, idempotencyKey)),
        eraseAccount: (accountId) => changeQueue(accountId, () => []),
      };
    },
  );
}

function omitRequest(queue: QueuedRequest[], idempotencyKey: string): QueuedRequest[] {
  return queue.filter((request) => request.idempotencyKey !== idempotencyKey);
}
