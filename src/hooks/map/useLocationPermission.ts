import type { LocationPermission } from '@/adapters/location';
import { usePermission } from '@/hooks/usePermission';

interface LocationPermissionState {
  /** Undefined until the phone has answered. */
  permission: LocationPermission | undefined;
  /** Shows the system prompt. Explain the reason first. */
  requestPermission: () => Promise<LocationPermission>;
}

/** A failed read counts as `disabled`, so that screens offer a way without a position. */
export function useLocationPermission(): LocationPermissionState {
  const { status, isError, requestPermission } = usePermission('location');
  return { permission: isError ? 'disabled' : status, requestPermission };
}
