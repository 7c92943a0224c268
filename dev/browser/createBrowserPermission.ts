import type { PermissionSource, PermissionStatus } from '@/adapters/permission';

/** Grants on request. Setting `storageKey` to "denied" in localStorage shows the denied states. */
export function createBrowserPermission(storageKey: string): PermissionSource {
  const getPermission = async (): Promise<PermissionStatus> =>
    (localStorage.getItem(storageKey) as PermissionStatus | null) ?? 'undetermined';
  return {
    getPermission,
    requestPermission: async () => {
      if ((await getPermission()) === 'undetermined') localStorage.setItem(storageKey, 'granted');
      return getPermission();
    },
  };
}
