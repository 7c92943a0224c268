import { formatCount } from '@/domain/text';
import { useCarPin } from '@/hooks/map/useCarPin';
import { useQueuedRequests } from '@/hooks/requests/useRequestQueue';

/** What exists only on this phone, such as "2 requests and your car pin". Empty when nothing does. */
export function useUnsentWork(): string {
  const requestCount = useQueuedRequests().length;
  const { pin, isSynced } = useCarPin();
  return [
    requestCount > 0 && formatCount(requestCount, 'request'),
    pin && !isSynced && 'your car pin',
  ]
    .filter(Boolean)
    .join(' and ');
}
