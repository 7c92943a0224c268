import { useQuery } from '@tanstack/react-query';
import type { LocationPermission } from '@/adapters/location';
import { STALE_TIME_MS } from '@/constants/time';
import { useDependencies } from '@/hooks/useDependencies';

const PERMISSION_QUERY_KEY = ['locationPermission'];

interface LocationPermissionState {
  /** Undefined until the phone has answered. */
  permission: LocationPermission | undefined;
  /** Shows the system prompt. Explain the reason first. */
  requestPermission: () => Promise<LocationPermission>;
}

/** Read again on each return to the foreground, because it can change in Settings. */
export function useLocationPermission(): LocationPermissionState {
  const { adapters, queryClient } = useDependencies();
  const { data, isError } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => adapters.location.getPermission(),
    staleTime: STALE_TIME_MS.live,
  });

  async function requestPermission(): Promise<LocationPermission> {
    const permission = await adapters.location.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    return permission;
  }

  return { permission: isError ? 'disabled' : data, requestPermission };
}
