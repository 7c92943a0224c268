import { eq } from 'drizzle-orm';
import type { Response, Test } from 'supertest';
import { expect, it } from 'vitest';
import { AccountDeletionRepository } from '../../src/account/account-deletion.repository.js';
import { IdentityRemovalService } from '../../src/social-sign-in/identity-removal.service.js';
import { users } from '../../src/users/users.table.js';
import { createRequest } from '../factories/requests.js';
import { createGrantProof, exchangeGrant } from '../factories/social-sign-in.js';
import { createStaffMember, createVisitor, type TestUser } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { waitForBlockedStatement } from '../support/locks.js';
import { receiveMail } from '../support/mail.js';
import { app, database } from '../support/test-server.js';

/** Sends `request` after a deletion has locked `visitor`, and before it deletes the dependent rows. */
async function sendDuringDeletion(visitor: TestUser, request: Test): Promise<Response> {
  const [response] = await database.transaction(async (transaction) => {
    // The lock that DELETE holds while its foreign keys cascade.
    await transaction.select().from(users).where(eq(users.id, visitor.id)).for('update');
    const pendingResponse = Promise.resolve(request);
    await waitForBlockedStatement();
    await app.get(IdentityRemovalService).removeIdentities(transaction, visitor);
    await app.get(AccountDeletionRepository).deleteUser(transaction, visitor);
    return [pendingResponse] as const;
  });
  return response;
}

it('responds 404 to a staff reply during the deletion of the visitor', async () => {
  const visitor = await createVisitor();
  const { id } = await createRequest({ visitor });
  const { api } = await createStaffMember('guest_services');

  const reply = api.post(`/staff/requests/${id}/reply`).send({ text: 'On our way.' });

  expect((await sendDuringDeletion(visitor, reply)).status).toBe(404);
});

it('expires a first social sign-in during the deletion', async () => {
  const visitor = await createVisitor();
  const proof = await createGrantProof('google', { email: visitor.email });

  const response = await sendDuringDeletion(visitor, exchangeGrant(proof));

  expect(response.body.code).toBe('expired_sign_in');
  expect(await database.$count(users, eq(users.email, visitor.email))).toBe(0);
});

it('expires a sign-in with a linked identity during the deletion', async () => {
  const visitor = await createVisitor();
  await exchangeGrant(await createGrantProof('apple', { email: visitor.email })).expect(200);
  const proof = await createGrantProof('apple', { email: visitor.email });

  const response = await sendDuringDeletion(visitor, exchangeGrant(proof));

  expect(response.body.code).toBe('expired_sign_in');
});

it('responds 401 to linking an identity during the deletion', async () => {
  const visitor = await createVisitor();
  const proof = await createGrantProof('google', { email: visitor.email, isEmailVouched: false });

  const link = visitor.api.post('/auth/social/link').send(proof);

  expect((await sendDuringDeletion(visitor, link)).status).toBe(401);
});

it('expires an email code that is verified during the deletion', async () => {
  const visitor = await createVisitor();
  const { body } = await guestApi.post('/auth/code').send({ email: visitor.email });
  const [{ subject }] = await receiveMail(visitor.email);

  const verification = guestApi.post('/auth/verify').send({ ...body, code: subject.split(' ')[0] });

  expect((await sendDuringDeletion(visitor, verification)).body.code).toBe('expired_code');
});
