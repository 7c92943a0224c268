import { describe, expect, it } from 'vitest';
import { seedHorses } from '../../dev/seed/seed-horses.js';
import { seedRaces } from '../../dev/seed/seed-races.js';
import { horses } from '../../src/racing/horses.table.js';
import { guestApi } from '../support/api.js';
import { app, clock, database } from '../support/test-server.js';

describe('sample races', () => {
  it.each(['2027-05-01T14:41:00-04:00', '2027-05-01T23:58:00-04:00', '2027-05-02T00:01:00-04:00'])(
    'has 10 races today and a future one with a scratch at %s',
    async (time) => {
      clock.setTime(time);
      const context = { app, database, now: clock.getTime(), standInUrl: '' };
      await seedHorses(context);
      await seedRaces(context);

      const { body } = await guestApi.get('/races');

      const futureEntries = body.items
        .filter(({ status, postTime }) => status === 'upcoming' && new Date(postTime) > context.now)
        .flatMap(({ entries }) => entries);
      expect([body.date, body.items.length]).toEqual([time.slice(0, 10), 10]);
      expect(futureEntries).toContainEqual(expect.objectContaining({ scratched: true }));
    },
  );

  it('gives each horse a distinct picture', async () => {
    const context = { app, database, now: clock.getTime(), standInUrl: '' };
    await seedHorses(context);
    await seedRaces(context);

    const photoIds = (await database.select().from(horses)).map(({ photoId }) => photoId);

    expect(photoIds).not.toContain(null);
    expect(new Set(photoIds).size).toBe(photoIds.length);
  });
});
