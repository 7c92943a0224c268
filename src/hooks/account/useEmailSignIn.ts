import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDependencies } from '@/hooks/useDependencies';
import { requestSignInCode, verifySignInCode } from '@/services/auth.service';
import type { SignInChallenge, VerifyCodeRequest } from '@/types/account';
import { useStartSession } from './useSession';

export interface SentCode extends SignInChallenge {
  email: string;
}

export function useRequestCodeMutation(): UseMutationResult<SentCode, Error, string> {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: async (email) => ({ ...(await requestSignInCode(api, email)), email }),
  });
}

export function useVerifyCodeMutation(): UseMutationResult<void, Error, VerifyCodeRequest> {
  const { adapters, api } = useDependencies();
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (request) => startSession(await verifySignInCode(api, request)),
    onSuccess: adapters.haptics.signalSuccess,
    onError: adapters.haptics.signalError,
  });
}
