import { z } from 'zod';
import { sessionSchema } from '../auth/auth.dto.js';
import { identityProviderEnum } from './social-sign-in.table.js';

export const providerSchema = z.enum(identityProviderEnum.enumValues);

export const providerListSchema = z
  .object({ items: z.array(providerSchema) })
  .meta({ id: 'IdentityProviderList' });

export const authorizationRequestSchema = z
  .object({
    provider: providerSchema,
    codeChallenge: z
      .string()
      .regex(/^[\w-]{43}$/)
      .describe('PKCE challenge, method S256'),
    returnUrl: z.url().max(200).describe('Receives `code`, or `error` as cancelled or failed'),
  })
  .meta({ id: 'SocialAuthorizationRequest' });

export const authorizationSchema = z
  .object({ authorizationUrl: z.string() })
  .meta({ id: 'SocialAuthorization' });

export const callbackParametersSchema = z.object({
  state: z.string(),
  code: z.string().optional(),
  iss: z.string().optional(),
  error: z.string().optional(),
  user: z.string().optional().describe("Apple only: JSON with the visitor's name"),
});

export const grantProofSchema = z
  .object({
    code: z.string().regex(/^[\w-]{43}$/),
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  })
  .meta({ id: 'SocialGrantProof' });

export const exchangeResultSchema = z
  .discriminatedUnion('outcome', [
    z.object({ outcome: z.literal('signed_in'), session: sessionSchema }),
    z.object({ outcome: z.literal('email_code_required'), email: z.string() }),
  ])
  .meta({ id: 'SocialExchangeResult' });

export type ProviderListResponse = z.infer<typeof providerListSchema>;
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;
export type AuthorizationResponse = z.infer<typeof authorizationSchema>;
export type CallbackParameters = z.infer<typeof callbackParametersSchema>;
export type GrantProof = z.infer<typeof grantProofSchema>;
export type ExchangeResult = z.infer<typeof exchangeResultSchema>;
