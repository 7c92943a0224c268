import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionStatus } from '@/adapters/permission';
import { STALE_TIME_MS } from '@/constants/time';
import { useAdapters } from './useDependencies';

interface Permission {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Reads the status again on each return to the app, because Settings can change it. */
export function usePermission(adapterName: 'notifications' | 'qrScanner'): Permission {
  const adapter = useAdapters()[adapterName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', adapterName];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => adapter.getPermission(),
    staleTime: STALE_TIME_MS.live,
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await adapter.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }
  return { status, requestPermission };
}
