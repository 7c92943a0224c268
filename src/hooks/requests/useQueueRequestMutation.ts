import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { RequestFormValues } from '@/domain/requestForm';
import { useUser } from '../account/useSession';
import { useDependencies } from '../useDependencies';

/** Every request is queued first, online too, so that no outcome of the network can lose it. */
export function useQueueRequestMutation(
  editedKey?: string,
): UseMutationResult<void, Error, RequestFormValues> {
  const { adapters, stores } = useDependencies();
  const accountId = useUser()?.id;
  const [idempotencyKey] = useState(() => editedKey ?? adapters.crypto.createUuid());

  async function savePhoto(uri: string): Promise<string> {
    const name = `${adapters.crypto.createUuid()}.jpg`;
    await adapters.photoFiles.savePhoto(uri, name);
    return name;
  }

  return useMutation({
    mutationFn: async ({ photoUri, ...input }) => {
      if (!accountId) throw new Error('Queueing a request requires a signed-in account');
      stores.requestQueueStore.getState().saveRequest(accountId, {
        idempotencyKey,
        input,
        photoName: photoUri && (await savePhoto(photoUri)),
        queuedAtMs: Date.now(),
        refusalReason: null,
      });
    },
  });
}
