import { useEffect, useState } from 'react';
import type { MapRenderers } from '@/adapters/map/mapRenderers';
import { SECOND_MS } from '@/constants/time';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useAdapters } from '@/hooks/useDependencies';

const LOAD_TIMEOUT_MS = 3 * SECOND_MS;

/**
 * The online renderer, or null once it is offline, unconfigured or too slow to load. It does not
 * return on the same screen, so that a signal that comes and goes cannot make the map flicker.
 */
export function useOnlineRenderer(): {
  OnlineRenderer: MapRenderers['OnlineRenderer'];
  onLoad: () => void;
} {
  const { OnlineRenderer } = useAdapters().mapRenderers;
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'unavailable'>('loading');
  if (status !== 'unavailable' && (!isOnline || !OnlineRenderer)) setStatus('unavailable');

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('unavailable'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    OnlineRenderer: status === 'unavailable' ? null : OnlineRenderer,
    onLoad: () => setStatus((current) => (current === 'loading' ? 'loaded' : current)),
  };
}
