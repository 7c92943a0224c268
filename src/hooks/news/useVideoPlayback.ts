import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '@/hooks/useDependencies';

export type PlaybackStatus = 'idle' | 'loading' | 'ready' | 'failed' | 'timeout';

interface VideoPlayback {
  status: PlaybackStatus;
  start: () => void;
  onReady: () => void;
  onError: () => void;
}

export function useVideoPlayback(): VideoPlayback {
  const { requestTimeoutMs } = useAdapters();
  const [status, setStatus] = useState<PlaybackStatus>('idle');

  // A native player waits for a stalled connection far longer than a visitor does.
  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('timeout'), requestTimeoutMs);
    return () => clearTimeout(timer);
  }, [requestTimeoutMs, status]);

  return {
    status,
    start: () => setStatus('loading'),
    onReady: useCallback(() => setStatus('ready'), []),
    onError: useCallback(() => setStatus('failed'), []),
  };
}
