import type { Session, SignInChallenge, VerifyCodeRequest } from '@/types/account';
import type { ApiClient } from './apiClient';

export async function requestSignInCode(api: ApiClient, email: string): Promise<SignInChallenge> {
  return (await api.post<SignInChallenge>('/auth/code', { email })).data;
}

export async function verifySignInCode(api: ApiClient, body: VerifyCodeRequest): Promise<Session> {
  return (await api.post<Session>('/auth/verify', body)).data;
}

export async function deleteSession(api: ApiClient): Promise<void> {
  await api.delete('/auth/session');
}
