import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { formatElapsedTime } from '@/domain/venueTime';
import { useIsOnline } from '@/hooks/useAppStatus';
import { usePhoneTime } from '@/hooks/useNow';
import { Notice } from './Notice';

interface StaleDataBannerProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'> & { refetch: () => unknown };
}

/** Says how old the cached data is, while the phone is offline or the last refresh failed. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const phoneTimeMs = usePhoneTime();
  if (isOnline && !query.isError) return null;

  const cause = isOnline ? 'Couldn’t refresh.' : 'You’re offline.';
  const age = query.dataUpdatedAt && formatElapsedTime(query.dataUpdatedAt, phoneTimeMs);
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={age ? `${cause} Updated ${age}.` : cause}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
