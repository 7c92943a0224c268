import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { approveAuthorization, denyAuthorization } from '../../dev/stand-ins/identity-provider.js';
import { MINUTE_MS } from '../../src/common/time.js';
import {
  createAuthorizationRequest,
  createGrantProof,
  createStandInAccount,
  exchangeGrant,
  sendCallback,
  startAuthorization,
} from '../factories/social-sign-in.js';
import { createApi, guestApi } from '../support/api.js';
import { clock, standIns, startReplica } from '../support/test-server.js';

const WITHOUT_GOOGLE = { GOOGLE_CLIENT_ID: undefined, GOOGLE_CLIENT_SECRET: undefined };

async function createCallbackUrl(provider) {
  const { authorization } = await startAuthorization(provider);
  return approveAuthorization(authorization, createStandInAccount());
}

describe('provider configuration', () => {
  it('lists only configured providers', async () => {
    const api = createApi(undefined, await startReplica(WITHOUT_GOOGLE));

    const { body } = await api.get('/auth/social/providers');

    expect(body.items).toEqual(['apple']);
  });

  it('returns 404 for authorization with an unconfigured provider', async () => {
    const api = createApi(undefined, await startReplica(WITHOUT_GOOGLE));

    const response = await api
      .post('/auth/social/authorize')
      .send(createAuthorizationRequest('google'));

    expect(response.status).toBe(404);
  });

  it('refuses to start with a partly configured provider', async () => {
    await expect(startReplica({ APPLE_KEY_ID: undefined })).rejects.toThrow('APPLE_KEY_ID');
  });

  it('returns 503 when discovery fails', async () => {
    const replica = await startReplica({ GOOGLE_ISSUER_URL: `${standIns.url}/absent` });

    const response = await createApi(undefined, replica)
      .post('/auth/social/authorize')
      .send(createAuthorizationRequest('google'));

    expect(response.body).toMatchObject({ status: 503, code: 'provider_unavailable' });
  });

  it('authenticates to Apple with an ES256 JWT as client secret', async () => {
    const { server, appleKeys } = standIns.identityProvider;
    let clientSecret = '';
    server.service.once('beforeResponse', (_, request) => {
      clientSecret = request.body.client_secret;
    });
    await createGrantProof('apple');

    const jwt = await jwtVerify(clientSecret, appleKeys.publicKey, {
      currentDate: clock.getTime(),
    });

    expect(jwt.protectedHeader).toEqual({ alg: 'ES256', kid: standIns.variables.APPLE_KEY_ID });
    expect(jwt.payload).toMatchObject({
      iss: standIns.variables.APPLE_TEAM_ID,
      sub: standIns.variables.APPLE_CLIENT_ID,
      aud: server.issuer.url,
    });
  });
});

describe.each(['google', 'apple'] as const)('authorization callback of %s', (provider) => {
  it('redirects to the app with only a code', async () => {
    const response = await sendCallback(provider, await createCallbackUrl(provider));

    expect(response.headers.location).toMatch(/^homestretch:\/\/sign-in-return\?code=[\w-]{43}$/);
  });

  it('redirects with error=cancelled when consent is denied', async () => {
    const { authorization } = await startAuthorization(provider);

    const response = await sendCallback(provider, denyAuthorization(authorization));

    expect(response.headers.location).toBe('homestretch://sign-in-return?error=cancelled');
  });
});

describe('authorization checks', () => {
  it('rejects a returnUrl whose scheme is not listed', async () => {
    const request = { ...createAuthorizationRequest('google'), returnUrl: 'other-app://return' };

    const response = await guestApi.post('/auth/social/authorize').send(request);

    expect(response.status).toBe(400);
  });

  it('rejects an altered state', async () => {
    const callbackUrl = await createCallbackUrl('google');
    callbackUrl.searchParams.set('state', `A${callbackUrl.searchParams.get('state')}`);

    expect((await sendCallback('google', callbackUrl)).status).toBe(400);
  });

  it('rejects a state after 30 minutes', async () => {
    const callbackUrl = await createCallbackUrl('google');
    clock.advanceTime(30 * MINUTE_MS);

    expect((await sendCallback('google', callbackUrl)).status).toBe(400);
  });

  it('rejects a state at the callback of another provider', async () => {
    const callbackUrl = await createCallbackUrl('google');
    callbackUrl.pathname = '/auth/social/apple/callback';

    expect((await sendCallback('apple', callbackUrl)).status).toBe(400);
  });

  it.each([{ nonce: 'other' }, { aud: 'other-client' }, { exp: 1 }])(
    'issues no code for an ID token with %o',
    async (claims) => {
      const { code, error } = await createGrantProof('google', {}, claims);

      expect({ code, error }).toEqual({ code: undefined, error: 'failed' });
    },
  );
});

describe('code exchange', () => {
  it('accepts a code once under concurrent requests', async () => {
    const proof = await createGrantProof('google');

    const responses = await Promise.all([exchangeGrant(proof), exchangeGrant(proof)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('rejects a code with another PKCE verifier', async () => {
    const proof = await createGrantProof('google');

    const response = await exchangeGrant({ ...proof, codeVerifier: 'x'.repeat(43) });

    expect(response.body.code).toBe('expired_sign_in');
  });

  it('rejects a code after 15 minutes', async () => {
    const proof = await createGrantProof('google');
    clock.advanceTime(15 * MINUTE_MS);

    expect((await exchangeGrant(proof)).body.code).toBe('expired_sign_in');
  });
});
