import { useRef } from 'react';
import { useAdapters } from './useDependencies';

type SendWithKey = <Result>(
  body: object,
  send: (idempotencyKey: string) => Promise<Result>,
) => Promise<Result>;

/** A retry of the same body reuses its key until the request succeeds, so it creates one record. */
export function useIdempotencyKey(): SendWithKey {
  const { crypto } = useAdapters();
  const openAttempt = useRef<{ bodyText: string; key: string }>(null);

  return async (body, send) => {
    const bodyText = JSON.stringify(body);
    if (openAttempt.current?.bodyText !== bodyText) {
      openAttempt.current = { bodyText, key: crypto.createUuid() };
    }
    const result = await send(openAttempt.current.key);
    openAttempt.current = null;
    return result;
  };
}
