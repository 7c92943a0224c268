import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createEntries,
  createEntry,
  createHorse,
  createRace,
  deleteRacingData,
} from '../factories/racing.js';
import { createStaffMember } from '../factories/users.js';
import { guestApi } from '../support/api.js';

const { api } = await createStaffMember('editor');
const raceRequest = { date: '2027-05-01', number: 1, postTime: '2027-05-01T13:00:00-04:00' };

beforeEach(deleteRacingData);

async function getEntryValues(race, key) {
  const { body } = await guestApi.get(`/races/${race.id}`);
  return body.entries.map((entry) => entry[key]);
}

function recordResults(race, entryIds, positions) {
  const finishers = positions.map((finishPosition, index) => ({
    entryId: entryIds[index],
    finishPosition,
  }));
  return api.post(`/staff/races/${race.id}/record-results`).send({ finishers });
}

function createPick(race, selections) {
  return api.post('/staff/picks').send({ raceId: race.id, analyst: 'Nell Avery', selections });
}

describe('races', () => {
  it('creates one race for a repeated Idempotency-Key', async () => {
    const key = randomUUID();
    const first = await api.post('/staff/races').set('Idempotency-Key', key).send(raceRequest);
    const second = await api.post('/staff/races').set('Idempotency-Key', key).send(raceRequest);

    expect([second.status, second.body.id]).toEqual([201, first.body.id]);
  });

  it('responds 409 to a second race with the same date and number', async () => {
    await api.post('/staff/races').send(raceRequest);

    expect((await api.post('/staff/races').send(raceRequest)).status).toBe(409);
  });

  it('responds 400 to a postTime on another date', async () => {
    const response = await api.post('/staff/races').send({ ...raceRequest, date: '2027-05-02' });

    expect(response.status).toBe(400);
  });

  it('keeps the status when a stale form is saved', async () => {
    const race = await createRace();
    await api.post(`/staff/races/${race.id}/set-status`).send({ status: 'off' });

    const { body } = await api
      .put(`/staff/races/${race.id}`)
      .send({ ...raceRequest, status: 'upcoming' });

    expect(body.status).toBe('off');
  });
});

describe('entries', () => {
  it.each([
    ['5/2', '5-2'],
    ['3', '3-1'],
    ['evn', '1-1'],
  ])('stores the morning line %s as %s', async (morningLine, expected) => {
    const values = { raceId: (await createRace()).id, horseId: (await createHorse()).id };

    const { body } = await api
      .post('/staff/entries')
      .send({ ...values, programNumber: '1a', morningLine });

    expect(body).toMatchObject({ programNumber: '1A', morningLine: expected });
  });

  it('responds 409 to an unknown horseId', async () => {
    const values = { raceId: (await createRace()).id, horseId: randomUUID(), programNumber: '1' };

    expect((await api.post('/staff/entries').send(values)).status).toBe(409);
  });

  it('scratches 1A without scratching 1', async () => {
    const race = await createRace();
    await createEntry(race, '1');
    const entry = await createEntry(race, '1A');

    await api.post(`/staff/entries/${entry.id}/scratch`);

    expect(await getEntryValues(race, 'scratched')).toEqual([false, true]);
  });

  it('reinstates a scratched entry', async () => {
    const race = await createRace();
    const entry = await createEntry(race, '1', { scratched: true });

    await api.post(`/staff/entries/${entry.id}/reinstate`);

    expect(await getEntryValues(race, 'scratched')).toEqual([false]);
  });

  it('refuses to delete a picked entry', async () => {
    const race = await createRace();
    const entryIds = await createEntries(race, 3);
    await createPick(race, entryIds);

    expect((await api.delete(`/staff/entries/${entryIds[0]}`)).body.code).toBe('entry_picked');
  });

  it('refuses to delete a horse that has an entry', async () => {
    const { horseId } = await createEntry(await createRace(), '1');

    expect((await api.delete(`/staff/horses/${horseId}`)).body.code).toBe('horse_entered');
  });
});

describe('picks', () => {
  it('keeps the order of selections when one is scratched', async () => {
    const race = await createRace();
    const selections = (await createEntries(race, 3)).reverse();
    await createPick(race, selections);

    await api.post(`/staff/entries/${selections[0]}/scratch`);

    expect((await guestApi.get(`/races/${race.id}`)).body.picks[0].selections).toEqual(selections);
  });

  it('responds 400 to selections from another race', async () => {
    const entryIds = await createEntries(await createRace(), 3);

    expect((await createPick(await createRace(), entryIds)).status).toBe(400);
  });
});

describe('results', () => {
  it('publishes a dead heat and makes the race official', async () => {
    const race = await createRace();

    const { body } = await recordResults(race, await createEntries(race, 4), [1, 1, 3]);

    expect(body.status).toBe('official');
    expect(await getEntryValues(race, 'finishPosition')).toEqual([1, 1, 3, null]);
  });

  it('responds 400 to a gap in the positions', async () => {
    const race = await createRace();

    expect((await recordResults(race, await createEntries(race, 2), [1, 3])).status).toBe(400);
  });

  it('refuses a scratched finisher', async () => {
    const race = await createRace();
    const entry = await createEntry(race, '1', { scratched: true });

    expect((await recordResults(race, [entry.id], [1])).body.code).toBe('entry_scratched');
  });
});
