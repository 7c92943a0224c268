import { tickets } from '../../src/tickets/tickets.table.js';
import { createTicketType } from '../factories/events.js';
import { createEmailAddress } from '../factories/users.js';
import { BUILD_ARGUMENTS, spawnServer } from '../support/server-process.js';
import { clock, database, receivedMail, standIns } from '../support/test-server.js';
import { RetryingClient } from './retrying-client.js';

const VISITOR_COUNT = 1000;
const MAIL_WAIT_OPTIONS = { timeout: 300_000, interval: 1000 };

async function signInAndBuy(client: RetryingClient, ticketTypeId: string) {
  const email = createEmailAddress();
  const { challengeId } = (await client.post('/auth/code', undefined, { email })).body;
  const findMail = () => receivedMail.find(({ to }) => to === email);
  const [code] = (await vi.waitUntil(findMail, MAIL_WAIT_OPTIONS)).subject.split(' ');
  const { token } = (await client.post('/auth/verify', undefined, { challengeId, code })).body;
  const { purchase } = (await client.post('/purchases', token, { ticketTypeId, quantity: 1 })).body;
  standIns.paymentGateway.finishPayment(purchase.id, 'paid');
  await client.post(`/purchases/${purchase.id}/confirm`, token);
}

it('signs in and sells to 1,000 simultaneous visitors of one IP address', async () => {
  clock.setTime(new Date());
  // Empty values select the defaults. One replica has to count every request of the address.
  const server = await spawnServer(
    { DATABASE_POOL_SIZE: '', JOB_CONCURRENCY: '' },
    BUILD_ARGUMENTS,
  );
  onTestFinished(() => server.stop());
  await server.waitUntilReady();
  const client = new RetryingClient([server.url]);
  const { id } = await createTicketType({ isStanding: true, capacity: VISITOR_COUNT });

  await Promise.all(Array.from({ length: VISITOR_COUNT }, () => signInAndBuy(client, id)));

  console.info('Attempts', client.attemptCounts);
  const owners = await database.selectDistinct({ ownerId: tickets.ownerId }).from(tickets);
  expect(owners).toHaveLength(VISITOR_COUNT);
});
