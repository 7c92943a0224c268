import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Says what signing in gives. Sign in opens on top, so it returns to this screen. */
export function SignedOutState(props: Omit<EmptyStateProps, 'action'>): ReactElement {
  const router = useRouter();
  return (
    <EmptyState {...props} action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }} />
  );
}
