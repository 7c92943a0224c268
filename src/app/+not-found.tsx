import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen title="Not found">
      <EmptyState
        illustration="compass"
        title="This link leads nowhere"
        message="It may be mistyped or out of date."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
