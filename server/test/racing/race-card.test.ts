import { beforeEach, describe, expect, it } from 'vitest';
import { createEntry, createHorse, createRace, deleteRacingData } from '../factories/racing.js';
import { guestApi } from '../support/api.js';
import { clock } from '../support/test-server.js';

beforeEach(deleteRacingData);

describe('GET /races', () => {
  it('sorts entries by the integer of the program number, then its suffix', async () => {
    const race = await createRace();
    for (const number of ['10', 'AE1', '2B', '1A', '2', '1']) await createEntry(race, number);

    const { body } = await guestApi.get('/races');

    const programNumbers = body.items[0].entries.map(({ programNumber }) => programNumber);
    expect(programNumbers).toEqual(['1', '1A', '2', '2B', '10', 'AE1']);
  });

  it('keeps a race at 8:30 pm on its venue date, with the venue offset', async () => {
    await createRace({ postTime: new Date('2027-05-02T00:30:00Z') });

    const { body } = await guestApi.get('/races?date=2027-05-01');

    expect(body.items[0].postTime).toBe('2027-05-01T20:30:00-04:00');
  });

  it('returns no items for a date without a card', async () => {
    const { body } = await guestApi.get('/races?date=2027-05-03');

    expect(body).toEqual({ date: '2027-05-03', items: [] });
  });

  it.each(['2027-02-30', '0000-01-01', 'today'])('responds 400 to the date %s', async (date) => {
    expect((await guestApi.get(`/races?date=${date}`)).status).toBe(400);
  });

  it('omits finish positions until the race is official', async () => {
    await createEntry(await createRace({ status: 'off' }), '1', { finishPosition: 1 });

    const { body } = await guestApi.get('/races');

    expect(body.items[0].entries[0].finishPosition).toBeNull();
  });
});

describe('GET /races/calendar', () => {
  it('keeps a card current after midnight while it has an upcoming race', async () => {
    await createRace({ postTime: new Date('2027-05-02T00:20:00-04:00') });
    clock.setTime('2027-05-02T00:05:00-04:00');

    const { body } = await guestApi.get('/races/calendar');

    expect(body).toMatchObject({ items: ['2027-05-01', '2027-05-02'], currentDate: '2027-05-01' });
  });

  it('makes the next card current on a date without races', async () => {
    await createRace({ date: '2027-05-08', postTime: new Date('2027-05-08T13:00:00-04:00') });

    expect((await guestApi.get('/races/calendar')).body.currentDate).toBe('2027-05-08');
  });
});

describe('GET /horses', () => {
  it('ranks horses with points, and gives equal points an equal rank', async () => {
    for (const points of [50, 120, 50, 10, 0]) await createHorse({ points });

    const { body } = await guestApi.get('/horses');

    expect(body.items.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
  });

  it('derives the age from the foaling year', async () => {
    const horse = await createHorse({ foalingYear: 2024 });

    expect((await guestApi.get(`/horses/${horse.id}`)).body.age).toBe(3);
  });

  it('derives recent races from the official results of races that the horse ran', async () => {
    const { id: horseId } = await createHorse();
    const wonRace = await createRace({ status: 'official' });
    await createEntry(wonRace, '1', { horseId, finishPosition: 1 });
    await createEntry(await createRace({ status: 'official' }), '1', { horseId, scratched: true });
    await createEntry(await createRace({ status: 'official' }), '1', {
      horseId,
      alsoEligible: true,
    });
    await createEntry(await createRace(), '1', { horseId });

    const { body } = await guestApi.get(`/horses/${horseId}`);

    expect(body.recentRaces).toMatchObject([{ id: wonRace.id, finishPosition: 1 }]);
  });
});
