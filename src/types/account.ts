import type { Schemas } from './api';

export type User = Schemas['User'];
export type Session = Schemas['Session'];
export type SignInChallenge = Schemas['SignInChallenge'];
export type VerifyCodeRequest = Schemas['VerifyCodeRequest'];
export type IdentityProvider = Schemas['IdentityProviderList']['items'][number];
export type SocialAuthorizationRequest = Schemas['SocialAuthorizationRequest'];
export type SocialGrantProof = Schemas['SocialGrantProof'];
export type SocialExchangeResult = Schemas['SocialExchangeResult'];
export type PurchasePage = Schemas['PurchasePage'];
