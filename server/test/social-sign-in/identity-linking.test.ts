import { describe, expect, it } from 'vitest';
import { createGrantProof, exchangeGrant } from '../factories/social-sign-in.js';
import { createEmailAddress, createVisitor } from '../factories/users.js';
import { createApi } from '../support/api.js';

async function signIn(provider, account = {}, claims = {}) {
  return (await exchangeGrant(await createGrantProof(provider, account, claims))).body;
}

describe.each(['google', 'apple'] as const)('identity linking with %s', (provider) => {
  it('creates an account with the name and address from the provider', async () => {
    const email = createEmailAddress();
    const { session } = await signIn(provider, { email, name: 'Robin Vale' });

    const { body } = await createApi(session.token).get('/account');

    expect(body).toMatchObject({ email, displayName: 'Robin Vale' });
  });

  it('joins an existing account through a vouched address and keeps its name', async () => {
    const visitor = await createVisitor({ displayName: 'Dana' });

    const { session } = await signIn(provider, { email: visitor.email.toUpperCase() });

    expect(session.user).toMatchObject({ id: visitor.id, displayName: 'Dana' });
  });

  it('issues no session for an unvouched address', async () => {
    const { email } = await createVisitor();

    const result = await signIn(provider, { email, isEmailVouched: false });

    expect(result).toEqual({ outcome: 'email_code_required', email });
  });
});

describe('identity linking', () => {
  it('treats a verified Gmail address as vouched without an hd claim', async () => {
    const result = await signIn('google', { email: 'robin@gmail.com', isEmailVouched: false });

    expect(result.outcome).toBe('signed_in');
  });

  it('treats email_verified=false as unvouched despite an hd claim', async () => {
    const result = await signIn('google', {}, { email_verified: false });

    expect(result.outcome).toBe('email_code_required');
  });

  it('links an unvouched identity from a session of the same address', async () => {
    const visitor = await createVisitor();
    const account = { email: visitor.email, isEmailVouched: false };
    const proof = await createGrantProof('google', account);
    await exchangeGrant(proof);
    await visitor.api.post('/auth/social/link').send(proof).expect(200);

    const { session } = await signIn('google', account);

    expect(session.user.id).toBe(visitor.id);
  });

  it('refuses to link an identity from a session of another address', async () => {
    const visitor = await createVisitor();
    const proof = await createGrantProof('google', { isEmailVouched: false });

    const response = await visitor.api.post('/auth/social/link').send(proof);

    expect(response.body.code).toBe('email_mismatch');
  });

  it('finds the account by subject after the address changes at the provider', async () => {
    const first = await signIn('google', {}, { sub: 'stable-subject' });

    const second = await signIn('google', {}, { sub: 'stable-subject' });

    expect(second.session.user.id).toBe(first.session.user.id);
  });

  it('keeps equal subjects of two providers apart', async () => {
    const google = await signIn('google', {}, { sub: 'shared-subject' });

    const apple = await signIn('apple', {}, { sub: 'shared-subject' });

    expect(apple.session.user.id).not.toBe(google.session.user.id);
  });

  it('returns 409 for a new identity without an email claim', async () => {
    const result = await signIn('apple', {}, { email: undefined });

    expect(result).toMatchObject({ status: 409, code: 'email_missing' });
  });
});
