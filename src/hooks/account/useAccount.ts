import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { STALE_TIME_MS } from '@/constants/time';
import { useDependencies } from '@/hooks/useDependencies';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import {
  deleteAccount,
  getAccount,
  listPurchases,
  updateDisplayName,
} from '@/services/account.service';
import type { User } from '@/types/account';
import type { Purchase } from '@/types/api';
import { useAccountQuery, useAccountQueryKey } from './useAccountQuery';
import { useEraseLocalAccount, useUser } from './useSession';

const PROFILE_QUERY_KEY = ['profile'];

/** Ignores a response that arrives after its account has signed out. */
export function useUpdateUser(): (user: User) => void {
  const { sessionStore } = useDependencies().stores;
  return (user) => {
    if (sessionStore.getState().user?.id === user.id) sessionStore.setState({ user });
  };
}

/** Brings in a name that was changed on another phone. The user lives in the session store. */
export function useUserSync(): void {
  const { api } = useDependencies();
  const updateUser = useUpdateUser();
  useAccountQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const user = await getAccount(api);
      if (!signal.aborted) updateUser(user);
      return null;
    },
  });
}

export function useRenameMutation(): UseMutationResult<User, Error, string> {
  const { api, queryClient } = useDependencies();
  const queryKey = useAccountQueryKey(PROFILE_QUERY_KEY);
  const updateUser = useUpdateUser();
  return useMutation({
    mutationFn: (displayName) => updateDisplayName(api, displayName),
    onSuccess: async (user) => {
      // A slower sync would otherwise restore the old name.
      await queryClient.cancelQueries({ queryKey });
      updateUser(user);
    },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, string> {
  const { adapters, api } = useDependencies();
  const eraseLocalAccount = useEraseLocalAccount();
  return useMutation({
    mutationFn: async (accountId) => {
      await deleteAccount(api);
      await eraseLocalAccount(accountId);
    },
    onError: adapters.haptics.signalError,
  });
}

export function usePurchaseHistoryQuery(): PagedQuery<Purchase> {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: useAccountQueryKey(['purchases']),
    queryFn: ({ pageParam }) => listPurchases(api, pageParam),
    enabled: useUser() !== null,
    staleTime: STALE_TIME_MS.live,
    meta: { isPersisted: true },
  });
}
