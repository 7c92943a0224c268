import { z } from 'zod';
import { emailSchema, idSchema } from '../common/schemas.js';
import { userSchema } from '../users/users.dto.js';

export const signInCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'SignInCodeRequest' });

export const signInChallengeSchema = z
  .object({ challengeId: idSchema, codeLength: z.int() })
  .meta({ id: 'SignInChallenge' });

export const verifyCodeRequestSchema = z
  .object({ challengeId: idSchema, code: z.string().regex(/^\d{6,12}$/) })
  .meta({ id: 'VerifyCodeRequest' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;
export type SignInChallengeResponse = z.infer<typeof signInChallengeSchema>;
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;
export type SessionResponse = z.infer<typeof sessionSchema>;
