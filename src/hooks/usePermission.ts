import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { LocationPermission } from '@/adapters/location';
import type { PermissionSource, PermissionStatus } from '@/adapters/permission';
import { STALE_TIME_MS } from '@/constants/time';
import { useAdapters } from './useDependencies';

interface StatusByAdapter {
  location: LocationPermission;
  notifications: PermissionStatus;
  qrScanner: PermissionStatus;
}

type AdapterName = keyof StatusByAdapter;

type PermissionSources = { [Name in AdapterName]: PermissionSource<StatusByAdapter[Name]> };

interface Permission<Status> {
  /** Undefined until it has been read. */
  status: Status | undefined;
  isError: boolean;
  requestPermission: () => Promise<Status>;
}

/** Reads the status again on each return to the app, because Settings can change it. */
export function usePermission<Name extends AdapterName>(
  adapterName: Name,
): Permission<StatusByAdapter[Name]> {
  const sources: PermissionSources = useAdapters();
  const adapter = sources[adapterName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', adapterName];
  const { data: status, isError } = useQuery({
    queryKey,
    queryFn: () => adapter.getPermission(),
    staleTime: STALE_TIME_MS.live,
  });

  async function requestPermission(): Promise<StatusByAdapter[Name]> {
    const newStatus = await adapter.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }
  return { status, isError, requestPermission };
}
