/** A value that the phone changes offline. The latest change wins, here and on the server. */
export interface SyncedValue<Value> {
  value: Value;
  /** Milliseconds since the epoch. */
  changedAt: number;
  /** False until the server has received this change. */
  isSynced: boolean;
}

export function changeValue<Value>(
  current: SyncedValue<Value> | undefined,
  value: Value,
  now: number,
): SyncedValue<Value> {
  // A change must be later than the one it replaces, even when the phone's clock is behind.
  return { value, changedAt: Math.max(now, (current?.changedAt ?? 0) + 1), isSynced: false };
}

/**
 * `sentChangedAt` identifies the local change that the server's response answers, if any. That
 * answer is final even when it is older, because the server caps times that lie in its future.
 */
export function mergeServerValue<Value>(
  local: SyncedValue<Value> | undefined,
  server: Omit<SyncedValue<Value>, 'isSynced'>,
  sentChangedAt?: number,
): SyncedValue<Value> {
  const isLocalKept =
    local !== undefined && local.changedAt !== sentChangedAt && local.changedAt >= server.changedAt;
  return isLocalKept ? local : { ...server, isSynced: true };
}
