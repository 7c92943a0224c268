import { useStore } from 'zustand';
import { getQueue } from '@/stores/requestQueueStore';
import type { QueuedRequest } from '@/types/requests';
import { useUser } from '../account/useSession';
import { useDependencies } from '../useDependencies';

/** The signed-in account's unsent requests, refused ones included. */
export function useQueuedRequests(): QueuedRequest[] {
  const accountId = useUser()?.id;
  return useStore(useDependencies().stores.requestQueueStore, (state) =>
    getQueue(state, accountId),
  );
}

export function useDeleteQueuedRequest(): (request: QueuedRequest) => void {
  const { requestQueueStore } = useDependencies().stores;
  const accountId = useUser()?.id;
  return ({ idempotencyKey }) => {
    if (accountId) requestQueueStore.getState().removeRequest(accountId, idempotencyKey);
  };
}
