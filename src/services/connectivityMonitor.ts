import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import type { Network } from '@/adapters/network';
import { SECOND_MS } from '@/constants/time';
import { getBackoffDelayMs } from '@/domain/backoff';

const PROBE_INTERVAL_MS = 3 * SECOND_MS;

export interface ConnectivityMonitor {
  /** Returns the function that stops monitoring. */
  start(): () => void;
  probeServer(): void;
}

/** Sets TanStack Query's online state, where online means that the server answers. */
export function createConnectivityMonitor(
  network: Network,
  apiUrl: string,
  timeoutMs: number,
): ConnectivityMonitor {
  let isStarted = false;
  let isProbing = false;
  let offlineSinceMs: number | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setOnline(isOnline: boolean): void {
    clearTimeout(retryTimer);
    if (!isStarted) return;
    onlineManager.setOnline(isOnline);
    offlineSinceMs = isOnline ? undefined : (offlineSinceMs ?? Date.now());
    if (offlineSinceMs === undefined) return;
    const delayMs = getBackoffDelayMs(
      PROBE_INTERVAL_MS,
      Date.now() - offlineSinceMs,
      Math.random(),
    );
    retryTimer = setTimeout(probeServer, delayMs);
  }

  function probeServer(): void {
    if (isProbing) return;
    isProbing = true;
    axios
      .get(`${apiUrl}/health/live`, { timeout: timeoutMs })
      .then(
        ({ status }) => setOnline(status === 204),
        () => setOnline(false),
      )
      .finally(() => (isProbing = false));
  }

  function start(): () => void {
    isStarted = true;
    setOnline(true);
    const unsubscribe = network.subscribe((isConnected) => {
      if (!isConnected) setOnline(false);
      else if (offlineSinceMs !== undefined) probeServer();
    });
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  return { start, probeServer };
}
