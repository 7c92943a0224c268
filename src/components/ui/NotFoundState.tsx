import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

/** For an unknown route or record, where a retry cannot succeed. */
export function NotFoundState(): ReactElement {
  const router = useRouter();
  return (
    <EmptyState
      illustration="compass"
      title="We can’t find that"
      message="It may have been removed, or the link may be incomplete."
      action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
    />
  );
}
