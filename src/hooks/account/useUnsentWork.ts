import { formatCount } from '@/domain/text';
import { useCarPin } from '@/hooks/map/useCarPin';
import { useTour } from '@/hooks/map/useTour';
import { useQueuedRequests } from '@/hooks/requests/useRequestQueue';

/** What exists only on this phone, such as "2 requests and your car pin". Empty when nothing does. */
export function useUnsentWork(): string {
  const requestCount = useQueuedRequests().length;
  const carPin = useCarPin();
  const tour = useTour();
  return [
    requestCount > 0 && formatCount(requestCount, 'request'),
    carPin.pin && !carPin.isSynced && 'your car pin',
    !tour.isSynced && 'your tour progress',
  ]
    .filter(Boolean)
    .join(' and ');
}
