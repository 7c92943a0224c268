import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback } from 'react';
import type { SignInReturnParams } from '@/hooks/account/useSocialSignIn';

/** Android also opens the provider's return link as a route. Sign in is underneath. */
export default function SignInReturnScreen(): null {
  const { code, error } = useLocalSearchParams<SignInReturnParams>();
  const router = useRouter();
  useFocusEffect(
    useCallback(
      () => router.dismissTo({ pathname: '/sign-in', params: { code, error } }),
      [code, error, router],
    ),
  );
  return null;
}
