import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/time.js';
import { purchases } from '../../src/purchases/purchases.table.js';
import { socialIdentities } from '../../src/social-sign-in/social-sign-in.table.js';
import { createEntryCode } from '../../src/tickets/entry-code.js';
import { createGrantProof, exchangeGrant } from '../factories/social-sign-in.js';
import { createTicket, scanEntryCode } from '../factories/tickets.js';
import { acceptTransfer, createPendingTransfer, listTickets } from '../factories/transfers.js';
import { createVisitor } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { searchDatabase } from '../support/search-database.js';
import { clock, database, standIns } from '../support/test-server.js';

describe('account deletion', () => {
  it('keeps a ticket that the account gave away valid at the gate', async () => {
    const { sender, recipient, transfer, ticket } = await createPendingTransfer();
    await acceptTransfer(recipient, transfer).expect(200);

    await sender.api.delete('/account').expect(204);

    const [receivedTicket] = await listTickets(recipient);
    const entryCode = createEntryCode(receivedTicket, clock.getTime());
    expect((await scanEntryCode(entryCode, ticket.eventId)).body.result).toBe('admitted');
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
