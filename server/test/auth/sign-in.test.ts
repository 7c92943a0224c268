import { describe, expect, it } from 'vitest';
import { sessions, signInChallenges } from '../../src/auth/auth.table.js';
import { DAY_MS, MINUTE_MS } from '../../src/common/time.js';
import { createEmailAddress, createVisitor } from '../factories/users.js';
import { createApi, guestApi } from '../support/api.js';
import { receiveMail } from '../support/mail.js';
import { clock, database, receivedMail, startReplica } from '../support/test-server.js';

async function requestCode(typedEmail = createEmailAddress()) {
  receivedMail.length = 0;
  const { body } = await guestApi.post('/auth/code').send({ email: typedEmail }).expect(200);
  const [mail] = await receiveMail(typedEmail.trim().toLowerCase());
  return { challengeId: body.challengeId, code: mail.subject.split(' ')[0] };
}

function verifyCode(challenge, api = guestApi) {
  return api.post('/auth/verify').send(challenge);
}

function withWrongCode({ challengeId, code }) {
  return { challengeId, code: code.replace(/\d$/, (digit) => (Number(digit) + 1) % 10) };
}

async function repeatAction(count, action) {
  for (let index = 0; index < count; index += 1) await action();
}

describe('sign-in codes', () => {
  it('returns a bearer token for the emailed code', async () => {
    const { body } = await verifyCode(await requestCode());

    const response = await createApi(body.token).get('/tickets');

    expect(response.status).toBe(200);
  });

  it('normalizes letter case and surrounding spaces to one account', async () => {
    const first = await verifyCode(await requestCode(' Dana@Example.com '));
    const second = await verifyCode(await requestCode('dana@example.com'));

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('generates a different code for each request', async () => {
    const email = createEmailAddress();
    const codes = new Set();

    await repeatAction(4, async () => codes.add((await requestCode(email)).code));

    expect(codes.size).toBeGreaterThanOrEqual(3);
  });

  it('stores the code only as a hash', async () => {
    const { challengeId, code } = await requestCode();

    const rows = await database.select().from(signInChallenges);

    expect(Object.values(rows.find(({ id }) => id === challengeId))).not.toContain(code);
  });

  it('accepts a code once under concurrent use', async () => {
    const challenge = await requestCode();

    const responses = await Promise.all([verifyCode(challenge), verifyCode(challenge)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('rejects a code after 15 minutes', async () => {
    const challenge = await requestCode();
    clock.advanceTime(15 * MINUTE_MS);

    const response = await verifyCode(challenge);

    expect(response.body.code).toBe('expired_code');
  });

  it('rejects the correct code after 5 wrong attempts on another replica', async () => {
    const challenge = await requestCode();
    const replicaApi = createApi(undefined, await startReplica());
    await repeatAction(5, () => verifyCode(withWrongCode(challenge), replicaApi));

    const response = await verifyCode(challenge);

    expect(response.body.code).toBe('too_many_attempts');
  });

  it('sends at most 11 mails for any number of requests within one code lifetime', async () => {
    const email = createEmailAddress();

    await repeatAction(20, () => guestApi.post('/auth/code').send({ email }));

    expect(await receiveMail(email, 11)).toHaveLength(11);
  });

  it('signs the owner in after a stranger exhausted the requests and attempts', async () => {
    const email = createEmailAddress();
    await repeatAction(10, () => requestCode(email));
    const strangerChallenge = await requestCode(email);
    await repeatAction(20, () => verifyCode(withWrongCode(strangerChallenge)));
    const { body } = await guestApi.post('/auth/code').send({ email });

    const response = await verifyCode({ ...strangerChallenge, challengeId: body.challengeId });

    expect(response.status).toBe(200);
  });
});

describe('sessions', () => {
  it('stores the token only as a hash', async () => {
    const { token } = await createVisitor();

    const rows = await database.select().from(sessions);

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('renews the expiry on use', async () => {
    const visitor = await createVisitor();
    clock.advanceTime(700 * DAY_MS);
    await visitor.api.get('/tickets');
    clock.advanceTime(700 * DAY_MS);

    const response = await visitor.api.get('/tickets');

    expect(response.status).toBe(200);
  });

  it('expires after 730 days without use', async () => {
    const visitor = await createVisitor();
    clock.advanceTime(730 * DAY_MS);

    const response = await visitor.api.get('/tickets');

    expect(response.status).toBe(401);
  });

  it('revokes the token on sign-out', async () => {
    const visitor = await createVisitor();
    await visitor.api.delete('/auth/session');

    const response = await visitor.api.get('/tickets');

    expect(response.status).toBe(401);
  });
});
