import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { addMilliseconds, HOUR_MS } from '../../src/common/time.js';
import { events } from '../../src/events/events.table.js';
import { createEvent } from '../factories/events.js';
import { createTicket } from '../factories/tickets.js';
import { createPendingTransfer, sendTickets } from '../factories/transfers.js';
import { createStaffMember, createVisitor } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { waitForBlockedStatement } from '../support/locks.js';
import { clock, database } from '../support/test-server.js';

it('announces the expiry to both parties when gatesOpenAt moves to the present', async () => {
  const event = await createEvent();
  const { sender, recipient } = await createPendingTransfer({ event });
  // runJobs would run the closing job whatever its run_at.
  await database.execute(sql`
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))
  `);
  const admin = await createStaffMember('admin');

  await admin.api
    .put(`/staff/events/${event.id}`)
    .send({ ...event, gatesOpenAt: clock.getTime() })
    .expect(200);
  await runJobs();
  await runJobs();

  for (const { api } of [sender, recipient]) {
    expect((await api.get('/notifications')).body.items).toMatchObject([
      { title: 'Transfer expired' },
    ]);
  }
});

it('expires a new transfer at a gatesOpenAt that is being saved concurrently', async () => {
  const owner = await createVisitor();
  const ticket = await createTicket({ owner });
  const gatesOpenAt = addMilliseconds(clock.getTime(), 3 * HOUR_MS);

  const [pendingResponse] = await database.transaction(async (transaction) => {
    await transaction.update(events).set({ gatesOpenAt }).where(eq(events.id, ticket.eventId));
    const response = Promise.resolve(sendTickets(owner, [ticket]));
    await waitForBlockedStatement();
    return [response];
  });

  expect(new Date((await pendingResponse).body.expiresAt)).toEqual(gatesOpenAt);
});
