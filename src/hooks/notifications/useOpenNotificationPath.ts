import { useRouter, useSegments } from 'expo-router';
import { useRefreshAccountQuery } from '@/hooks/account/useAccountQuery';

const TAB_PATHS = ['/', '/map', '/tickets', '/races', '/news'];

/** Opens a notification's `path` and refetches the account's data, which its event has changed. */
export function useOpenNotificationPath(): (path: string) => void {
  const router = useRouter();
  const isOnTab = useSegments()[0] === '(tabs)';
  const refreshAccountData = useRefreshAccountQuery([]);
  return (path) => {
    // From a stacked screen, navigate would push a second tab navigator.
    if (TAB_PATHS.includes(path) && !isOnTab) router.dismissTo(path);
    else router.navigate(path);
    void refreshAccountData();
  };
}
