import { useMutation, useQuery } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { createCodeChallenge } from '@/domain/pkce';
import { useDependencies } from '@/hooks/useDependencies';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { getErrorMessage } from '@/services/apiError';
import { requestSignInCode } from '@/services/auth.service';
import {
  createAuthorizationUrl,
  exchangeGrant,
  linkIdentity,
  listProviders,
} from '@/services/socialSignIn.service';
import type { IdentityProvider, SocialGrantProof } from '@/types/account';
import { useUpdateUser } from './useAccount';
import type { SentCode } from './useEmailSignIn';
import { useStartSession } from './useSession';

/** The query of the server's redirect. It reaches the hook as parameters of the Sign in route. */
export type SignInReturnParams = { code?: string; error?: string };

interface SocialSignInCallbacks {
  onSignedIn: () => void;
  /** The provider does not vouch for the address, so an email code has been sent to it. */
  onCodeSent: (sentCode: SentCode) => void;
}

export interface SocialSignIn {
  providers: IdentityProvider[];
  pendingProvider?: IdentityProvider;
  errorMessage?: string;
  signIn: (provider: IdentityProvider) => void;
  /** Call after sign-in by email code, so that the provider needs no code the next time. */
  linkConfirmedIdentity: () => void;
}

export function useSocialSignIn({ onSignedIn, onCodeSent }: SocialSignInCallbacks): SocialSignIn {
  const { adapters, api } = useDependencies();
  const router = useRouter();
  const startSession = useStartSession();
  const updateUser = useUpdateUser();
  const { code, error } = useLocalSearchParams<SignInReturnParams>();
  const codeVerifierRef = useRef<string>(undefined);

  const providersQuery = useQuery({
    queryKey: ['identityProviders'],
    queryFn: () => listProviders(api),
    meta: { isPersisted: true },
  });

  const exchange = useMutation({
    mutationFn: async (proof: SocialGrantProof) => {
      const result = await exchangeGrant(api, proof);
      if (result.outcome === 'email_code_required') {
        return { ...(await requestSignInCode(api, result.email)), email: result.email };
      }
      await startSession(result.session);
      adapters.haptics.signalSuccess();
      return undefined;
    },
    onError: adapters.haptics.signalError,
  });

  const authorization = useMutation({
    mutationFn: async (provider: IdentityProvider) => {
      const { browser, crypto } = adapters;
      const codeVerifier = crypto.createUuid() + crypto.createUuid();
      const codeChallenge = await createCodeChallenge(crypto.digestSha256, codeVerifier);
      const returnUrl = createURL('sign-in-return');
      const url = await createAuthorizationUrl(api, { provider, codeChallenge, returnUrl });
      codeVerifierRef.current = codeVerifier;
      return browser.openSession(url, returnUrl, { sharesCookies: true });
    },
  });

  const signIn = useSingleFlight((provider: IdentityProvider) => {
    exchange.reset();
    router.setParams({ code: undefined, error: undefined });
    return authorization.mutateAsync(provider, {
      onSuccess: (url) => url && router.setParams(Object.fromEntries(new URL(url).searchParams)),
    });
  });

  // Android can deliver the code twice: as the browser's result and through the return route.
  const redeemCode = useEffectEvent((returnedCode: string) => {
    const codeVerifier = codeVerifierRef.current;
    if (!codeVerifier) return;
    codeVerifierRef.current = undefined;
    exchange.mutate(
      { code: returnedCode, codeVerifier },
      { onSuccess: (sentCode) => (sentCode ? onCodeSent(sentCode) : onSignedIn()) },
    );
  });

  useEffect(() => {
    if (code) redeemCode(code);
  }, [code]);

  function linkConfirmedIdentity(): void {
    if (!exchange.data || !exchange.variables) return;
    // The visitor is signed in either way. After a failure, the provider asks for a code again.
    linkIdentity(api, exchange.variables).then(updateUser, () => undefined);
  }

  function getFailureMessage(): string | undefined {
    const requestError = authorization.error ?? exchange.error;
    if (requestError) return getErrorMessage(requestError);
    return error === 'failed'
      ? 'That sign-in didn’t finish. Try again, or use your email.'
      : undefined;
  }

  return {
    providers: providersQuery.data ?? [],
    pendingProvider:
      authorization.isPending || exchange.isPending ? authorization.variables : undefined,
    errorMessage: getFailureMessage(),
    signIn,
    linkConfirmedIdentity,
  };
}
