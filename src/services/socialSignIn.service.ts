import type {
  IdentityProvider,
  SocialAuthorizationRequest,
  SocialExchangeResult,
  SocialGrantProof,
  User,
} from '@/types/account';
import type { Schemas } from '@/types/api';
import type { ApiClient } from './apiClient';

export async function listProviders(api: ApiClient): Promise<IdentityProvider[]> {
  return (await api.get<Schemas['IdentityProviderList']>('/auth/social/providers')).data.items;
}

export async function createAuthorizationUrl(
  api: ApiClient,
  body: SocialAuthorizationRequest,
): Promise<string> {
  const response = await api.post<Schemas['SocialAuthorization']>('/auth/social/authorize', body);
  return response.data.authorizationUrl;
}

export async function exchangeGrant(
  api: ApiClient,
  proof: SocialGrantProof,
): Promise<SocialExchangeResult> {
  return (await api.post<SocialExchangeResult>('/auth/social/exchange', proof)).data;
}

export async function linkIdentity(api: ApiClient, proof: SocialGrantProof): Promise<User> {
  return (await api.post<User>('/auth/social/link', proof)).data;
}
