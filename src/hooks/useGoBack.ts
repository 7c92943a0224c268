import { type Href, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A screen opened by a link has no history, so it goes to `fallback`. */
export function useGoBack(fallback: Href = '/'): () => void {
  const router = useRouter();
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(fallback)),
    [fallback, router],
  );
}
