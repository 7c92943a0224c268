import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { seedDatabase } from '../../dev/seed/seed-database.js';
import { TICKET_HOLDER_EMAIL } from '../../dev/test-logins.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { users } from '../../src/users/users.table.js';
import { countTickets } from '../factories/checkouts.js';
import { createTickets } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { createApi, guestApi } from '../support/api.js';
import { app, clock, database, standIns } from '../support/test-server.js';

function runSeed() {
  return seedDatabase(app, standIns.url);
}

async function countRowsByTable() {
  const { rows } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const entries = rows.map(async ({ tablename }) => [
    tablename,
    await database.$count(sql`${sql.identifier(tablename)}`),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function listEvents() {
  const { body } = await guestApi.get('/events');
  return body.items;
}

beforeAll(runSeed);

describe('seedDatabase', () => {
  it('adds no row when repeated', async () => {
    const rowCounts = await countRowsByTable();

    await runSeed();

    expect(await countRowsByTable()).toEqual(rowCounts);
  });

  it('gives the test visitor tickets for today and for a later event', async () => {
    const [user] = await database.select().from(users).where(eq(users.email, TICKET_HOLDER_EMAIL));
    const { token } = await app.get(SessionsService).createSession(database, user);

    const { body } = await createApi(token).get('/tickets');

    const eventDates = new Set(body.items.map(({ event }) => event.startsAt.slice(0, 10)));
    expect([...eventDates]).toEqual(['2027-05-01', '2027-05-06']);
  });

  it('keeps tickets bought between runs', async () => {
    const owner = await createVisitor();
    const [event] = await listEvents();
    await createTickets(2, { owner, ticketType: event.ticketTypes[0] });

    await runSeed();

    expect(await countTickets(owner)).toBe(2);
  });

  // The repeated date covers a restart later in the day.
  it.each([
    '2027-05-02T00:00:00-04:00',
    '2027-05-02T01:20:00-04:00',
    '2027-05-02T06:45:00-04:00',
    '2027-05-03T10:29:00-04:00',
    '2027-05-04T15:00:00-04:00',
    '2027-05-04T23:59:00-04:00',
  ])('has open gates and every race within the event at %s', async (time) => {
    clock.setTime(time);

    await runSeed();

    const date = time.slice(0, 10);
    const event = (await listEvents()).find(({ gatesOpenAt }) => gatesOpenAt.startsWith(date));
    const { body: card } = await guestApi.get('/races');
    const postTimes = card.items.map(({ postTime }) => postTime);
    expect(Date.parse(event.gatesOpenAt)).toBeLessThanOrEqual(Date.parse(time));
    expect(Date.parse(event.gatesOpenAt)).toBeLessThan(Date.parse(event.startsAt));
    expect(event.startsAt).toBe(postTimes[0]);
    expect(Date.parse(event.endsAt)).toBeGreaterThan(Date.parse(postTimes.at(-1)));
  });

  it.each(['2027-05-06T23:50:00-04:00', '2027-11-07T00:10:00-04:00', '2028-03-12T12:00:00-04:00'])(
    'tops up to an event today and several ahead at %s',
    async (time) => {
      clock.setTime(time);

      await runSeed();

      const eventDates = (await listEvents()).map(({ startsAt }) => startsAt.slice(0, 10));
      expect(eventDates[0]).toBe(time.slice(0, 10));
      expect(new Set(eventDates).size).toBeGreaterThanOrEqual(5);
    },
  );
});
