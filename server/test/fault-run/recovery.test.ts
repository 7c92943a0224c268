import { setTimeout as delay } from 'node:timers/promises';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { createTicketType } from '../factories/events.js';
import { createMenuItem } from '../factories/food.js';
import { createStaffMember } from '../factories/users.js';
import { app, clock, receivedMail, standIns } from '../support/test-server.js';
import { Cluster } from './cluster.js';
import { RetryingClient } from './retrying-client.js';
import { Workload } from './workload.js';

const CONCURRENT_VISITOR_COUNT = 16;
const HEALTHY_INTERVAL_MS = 2000;
// Both are above the server's timeouts: twice 5 s for the gateway, and 10 s for SMTP.
const GATEWAY_OUTAGE_MS = 14_000;
const SMTP_OUTAGE_MS = 12_000;
const DATABASE_OUTAGE_MS = 3000;
const RECOVERY_OPTIONS = { timeout: 240_000, interval: 1000 };

const cluster = new Cluster();
let client: RetryingClient;
let workload: Workload;

async function queryRows(statement: string) {
  return (await app.get(ConnectionPool).query(statement)).rows;
}

async function injectFaults() {
  const faults = [
    () => cluster.killReplica(),
    () => cluster.terminateDatabaseSessions(),
    () => cluster.timeOutGateway(GATEWAY_OUTAGE_MS),
    () => cluster.disconnectDatabase(DATABASE_OUTAGE_MS),
    () => Promise.all([cluster.timeOutSmtp(SMTP_OUTAGE_MS), cluster.terminateDatabaseSessions()]),
  ];
  for (const injectFault of faults) {
    await delay(HEALTHY_INTERVAL_MS);
    await injectFault();
  }
}

/**
 * A checkout that was abandoned before it had a checkout URL cannot be paid, and settles only at its
 * expiry. A job that another one replaced by key has no attempts left, and never runs.
 */
function findUnfinishedWork() {
  return queryRows(`
    select 'purchase ' || state as name from purchases
    where settled_at is null and (checkout_url is not null or state <> 'failed')
    union all
    select task_identifier from graphile_worker.jobs
    where task_identifier like 'send%' and attempts < max_attempts
  `);
}

beforeAll(async () => {
  // The replicas run on real time.
  clock.setTime(new Date());
  await cluster.start();
  client = new RetryingClient(cluster.replicas.map(({ url }) => url));
  workload = new Workload(client, {
    admin: await createStaffMember('admin'),
    ticketType: await createTicketType({ isStanding: true, capacity: 50_000 }),
    scarceTicketType: await createTicketType({ rowSeatCounts: [10, 10] }),
    menuItem: await createMenuItem(),
  });

  const visitors = Array.from({ length: CONCURRENT_VISITOR_COUNT }, () => workload.runScenarios());
  await injectFaults().finally(() => workload.stopScenarios());
  await Promise.all(visitors);
  await vi.waitFor(async () => assert.isEmpty(await findUnfinishedWork()), RECOVERY_OPTIONS);

  console.info('Attempts', client.attemptCounts);
  console.info(await queryRows('select kind, state, count(*)::int from purchases group by 1, 2'));
});

afterAll(() => cluster.stop());

it('exposes visitors to each fault', () => {
  const output = cluster.replicas.map((replica) => replica.getOutput()).join();

  expect(Object.keys(client.attemptCounts)).toEqual(
    expect.arrayContaining(['network_error', 'server_busy', 'payments_unavailable']),
  );
  expect(output).toMatch(/Greeting never received|Timeout/);
  expect(output).toMatch('terminating connection due to administrator command');
});

it('keeps both replicas running', () => {
  expect(cluster.replicas.map((replica) => replica.isRunning())).toEqual([true, true]);
});

it('answers every request with its result or a 503 with Retry-After', () => {
  expect(workload.errors).toEqual([]);
});

it('gives every payment exactly one fulfilment or one refund', async () => {
  const purchases = await queryRows(`
    select id, state, coalesce(quantity, 1) as expected_count,
      (select count(*) from tickets where purchase_id = purchases.id and state <> 'void')::int +
      (select count(*) from food_orders where id = purchases.id and state <> 'cancelled')::int
        as fulfilled_count
    from purchases left join ticket_reservations on purchase_id = purchases.id
  `);
  const { payments } = standIns.paymentGateway;
  const chargedIds = new Set(workload.chargedPurchaseIds);

  const mismatches = purchases.filter(({ id, state, expected_count, fulfilled_count }) => {
    const expectedState = chargedIds.has(id) ? payments.get(id)?.status : 'failed';
    return state !== expectedState || fulfilled_count !== (state === 'paid' ? expected_count : 0);
  });

  expect(purchases.map(({ id }) => id)).toEqual(expect.arrayContaining([...payments.keys()]));
  expect(mismatches).toEqual([]);
});

it('sells no seat twice, and leaves none held or sold without a ticket', async () => {
  const seats = await queryRows(`
    select seats.id, seats.state, count(tickets.id) from seats
    left join tickets on tickets.seat_id = seats.id and tickets.state <> 'void'
    group by seats.id
    having seats.state = 'held' or count(tickets.id) <> (seats.state = 'sold')::int
  `);

  expect(seats).toEqual([]);
});

it('admits each scanned ticket exactly once', async () => {
  const scans = await queryRows(`select ticket_id from scans where result = 'admitted'`);
  const scannedTicketIds = [...workload.ownerIdsByTicketId.keys()].sort();

  expect(scannedTicketIds).not.toEqual([]);
  expect(workload.admittedTicketIds.toSorted()).toEqual(scannedTicketIds);
  expect(scans.map((scan) => scan.ticket_id).sort()).toEqual(scannedTicketIds);
});

it('keeps every accepted transfer', async () => {
  const rows = await queryRows(`select id, owner_id from tickets where state = 'used'`);

  expect(new Map(rows.map((row) => [row.id, row.owner_id]))).toEqual(workload.ownerIdsByTicketId);
});

it('sends every accepted refund', () => {
  const { payments } = standIns.paymentGateway;
  const statuses = workload.refundedPurchaseIds.map((id) => payments.get(id)?.status);

  expect(new Set(statuses)).toEqual(new Set(['refunded']));
});

it('delivers every sign-in code, receipt and transfer mail', async () => {
  await vi.waitFor(() => {
    const addresses = new Set(receivedMail.map(({ to }) => to));
    expect(workload.expectedMailAddresses.filter((address) => !addresses.has(address))).toEqual([]);
  }, 20_000);
});

it('logs no email address during the faults', () => {
  expect(cluster.replicas.map((replica) => replica.getOutput()).join()).not.toMatch('@example.com');
});
