import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDependencies } from '@/hooks/useDependencies';
import { deleteSession } from '@/services/auth.service';
import { eraseAccountFromStores } from '@/stores/createStores';
import type { Session, User } from '@/types/account';

/** Null for a guest. */
export function useUser(): User | null {
  return useStore(useDependencies().stores.sessionStore, (state) => state.user);
}

export function useStartSession(): (session: Session) => Promise<void> {
  const { endSession, stores, vault } = useDependencies();
  return async ({ token, user }) => {
    await endSession();
    await vault.saveToken(token);
    stores.sessionStore.setState({ user });
  };
}

/** Erases everything that the account has on this phone, unsent work included. */
export function useEraseLocalAccount(): (accountId: string | undefined) => Promise<void> {
  const { endSession, stores } = useDependencies();
  return async (accountId) => {
    await endSession();
    stores.sessionStore.setState({ hasExpired: false });
    if (accountId) await eraseAccountFromStores(stores, accountId);
  };
}

export function useSignOut(): () => Promise<void> {
  const { api, stores } = useDependencies();
  const eraseLocalAccount = useEraseLocalAccount();
  return async () => {
    const accountId = stores.sessionStore.getState().user?.id;
    // Signing out must also work offline. The token is erased here either way.
    await deleteSession(api).catch(() => undefined);
    await eraseLocalAccount(accountId);
  };
}

export function useSignInAfterExpiry(): void {
  const { sessionStore } = useDependencies().stores;
  const hasExpired = useStore(sessionStore, (state) => state.hasExpired);
  const router = useRouter();

  useEffect(() => {
    if (!hasExpired) return;
    sessionStore.setState({ hasExpired: false });
    router.navigate({ pathname: '/sign-in', params: { reason: 'expired' } });
  }, [hasExpired, router, sessionStore]);
}
