import type { PermissionResponse } from 'expo';

/** `undetermined`: the system prompt can be shown. `denied`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionSource<Status = PermissionStatus> {
  getPermission(): Promise<Status>;
  requestPermission(): Promise<Status>;
}

export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
