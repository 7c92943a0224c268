import { useAdapters } from '@/hooks/useDependencies';
import { useVenueSettingsQuery } from '@/hooks/useVenueSettingsQuery';

/** False when the build hides wagering, or the venue is known to have no betting partner. */
export function useIsWageringOffered(): boolean {
  const { isWageringEnabled } = useAdapters();
  const { data: settings } = useVenueSettingsQuery();
  return isWageringEnabled && settings?.wagerUrlTemplate !== null;
}
