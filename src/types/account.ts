import type { Schemas } from './api';

export type User = Schemas['User'];
export type Session = Schemas['Session'];
export type SignInChallenge = Schemas['SignInChallenge'];
export type VerifyCodeRequest = Schemas['VerifyCodeRequest'];
