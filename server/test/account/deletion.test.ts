import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/time.js';
import { purchases } from '../../src/purchases/purchases.table.js';
import { socialIdentities } from '../../src/social-sign-in/social-sign-in.table.js';
import { createGrantProof, exchangeGrant } from '../factories/social-sign-in.js';
import { createTicket } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { runJobs } from '../support/jobs.js';
import { searchDatabase } from '../support/search-database.js';
import { clock, database, standIns } from '../support/test-server.js';

describe('account deletion', () => {
  it('leaves no personal data in any table or job', async () => {
    const visitor = await createVisitor({ displayName: 'Marisol Quennell' });
    const { email } = visitor;
    await createTicket({ owner: visitor });
    clock.advanceTime(8 * DAY_MS);
    await guestApi.post('/auth/code').send({ email }).expect(200);
    await exchangeGrant(await createGrantProof('apple', { email }, { sub: 'apple-subject' }));
    await createGrantProof('google', { email }, { sub: 'google-subject' });
    const personalData = [visitor.id, email, 'Quennell', 'apple-subject', 'google-subject'];
    for (const text of personalData) expect(await searchDatabase([text])).not.toEqual([]);

    await visitor.api.delete('/account').expect(204);

    expect(await searchDatabase(personalData)).toEqual([]);
  });

  it('invalidates the bearer token', async () => {
    const visitor = await createVisitor();

    await visitor.api.delete('/account').expect(204);

    expect((await visitor.api.get('/account')).status).toBe(401);
  });

  it('keeps purchase totals without an owner', async () => {
    const owner = await createVisitor();
    const { purchaseId } = await createTicket({ owner });
    clock.advanceTime(8 * DAY_MS);

    await owner.api.delete('/account').expect(204);

    const [purchase] = await database.select().from(purchases).where(eq(purchases.id, purchaseId));
    expect(purchase).toMatchObject({ userId: null, state: 'paid', totalCents: 6800 });
  });

  it('revokes the Apple refresh token and then discards it', async () => {
    const visitor = await createVisitor();
    await exchangeGrant(await createGrantProof('apple', { email: visitor.email }));
    const [{ refreshToken }] = await database
      .select()
      .from(socialIdentities)
      .where(eq(socialIdentities.userId, visitor.id));

    await visitor.api.delete('/account').expect(204);
    await runJobs();

    const { revocationRequests } = standIns.identityProvider;
    expect(revocationRequests.map((request) => request.get('token'))).toContain(refreshToken);
    expect(await searchDatabase([refreshToken])).toEqual([]);
  });
});
