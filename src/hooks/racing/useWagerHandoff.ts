import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useUser } from '@/hooks/account/useSession';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useDependencies } from '@/hooks/useDependencies';

interface WagerHandoff {
  openPartner: () => void;
  /** `opened` does not mean that the page loaded: the in-app browser cannot report that. */
  status: 'ready' | 'opened' | 'failed';
}

/** With `opensOnMount`, an account that has already continued past the notice skips the tap. */
export function useWagerHandoff(wagerUrl: string, opensOnMount: boolean): WagerHandoff {
  const { adapters, stores } = useDependencies();
  const accountId = useUser()?.id;
  const isOnline = useIsOnline();
  const { acknowledgedAccountIds, acknowledgeNotice } = useStore(stores.wagerNoticeStore);
  const {
    mutate: openPage,
    isIdle,
    isError,
  } = useMutation({ mutationFn: () => adapters.browser.openPage(wagerUrl) });

  function openPartner(): void {
    if (accountId) acknowledgeNotice(accountId);
    openPage();
  }

  const isAcknowledged = accountId !== undefined && acknowledgedAccountIds.includes(accountId);
  const shouldOpenRef = useRef(opensOnMount && isOnline && isAcknowledged);
  useEffect(() => {
    if (shouldOpenRef.current) openPage();
    shouldOpenRef.current = false;
  }, [openPage]);

  if (isError) return { openPartner, status: 'failed' };
  return { openPartner, status: isIdle ? 'ready' : 'opened' };
}
