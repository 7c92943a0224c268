import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { TicketsRepository } from '../../src/tickets/tickets.repository.js';
import { tickets } from '../../src/tickets/tickets.table.js';
import { createTickets } from '../factories/tickets.js';
import { createStaffMember } from '../factories/users.js';
import { waitForBlockedStatement } from '../support/locks.js';
import { app, database } from '../support/test-server.js';

it('locks the tickets of a refund in id order, as a transfer does', async () => {
  const purchaseTickets = await createTickets(8);
  const [{ purchaseId }] = purchaseTickets;
  const [lowestId] = purchaseTickets.map(({ id }) => id).sort();
  const admin = await createStaffMember('admin');

  const [refund, unlockedTickets] = await database.transaction(async (transaction) => {
    await app.get(TicketsRepository).lockTickets(transaction, [lowestId]);
    const response = Promise.resolve(
      admin.api.post(`/staff/purchases/${purchaseId}/refund`).send({ reason: 'Rain' }),
    );
    await waitForBlockedStatement();
    const rows = await transaction
      .select()
      .from(tickets)
      .where(eq(tickets.purchaseId, purchaseId))
      .for('no key update', { skipLocked: true });
    return [response, rows] as const;
  });

  expect((await refund).status).toBe(200);
  expect(unlockedTickets).toHaveLength(8);
});
