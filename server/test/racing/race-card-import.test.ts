import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import { horses } from '../../src/racing/horses.table.js';
import { createHorse, deleteRacingData } from '../factories/racing.js';
import { createStaffMember } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { database } from '../support/test-server.js';

const cleanCsv = readFileSync(new URL('race-card.csv', import.meta.url), 'utf8');
const { api } = await createStaffMember('editor');

beforeEach(deleteRacingData);

function importCard(csv = cleanCsv) {
  return api.post('/staff/race-cards/import').send({ csv });
}

async function getRaces() {
  return (await guestApi.get('/races?date=2027-05-01')).body.items;
}

async function importFirstRace() {
  await importCard();
  return (await getRaces())[0];
}

describe('race card import', () => {
  it('writes nothing for a preview', async () => {
    const { body } = await api.post('/staff/race-cards/preview').send({ csv: cleanCsv });

    expect(body.races.map(({ action }) => action)).toEqual(['create', 'create']);
    expect(await getRaces()).toEqual([]);
  });

  it('writes nothing when the last row has a problem', async () => {
    const response = await importCard(cleanCsv.replace('SCR', '2-May'));

    expect(response.status).toBe(422);
    expect(response.body.detail).toContain('Row 7, column “Morning line”');
    expect([await getRaces(), await database.$count(horses)]).toEqual([[], 0]);
  });

  it('creates each race once under concurrent imports', async () => {
    const responses = await Promise.all([importCard(), importCard(), importCard()]);

    const actions = responses.map(({ body }) => body.races[0].action);
    expect(actions.sort()).toEqual(['create', 'unchanged', 'unchanged']);
  });

  it('updates entries in place when two swap program numbers', async () => {
    const { entries } = await importFirstRace();

    await importCard(cleanCsv.replace('1,Porch', '2,Porch').replace('2,Tin', '1,Tin'));

    const [{ entries: updatedEntries }] = await getRaces();
    expect(updatedEntries.map(({ id }) => id)).toEqual(
      [2, 1, 0, 3].map((index) => entries[index].id),
    );
  });

  it('matches a stored horse in any letter case', async () => {
    const horse = await createHorse({ name: 'PORCH LIGHT' });

    expect((await importFirstRace()).entries[0].horseId).toBe(horse.id);
  });

  it('keeps a scratch that staff made after the first import', async () => {
    const { entries } = await importFirstRace();
    await api.post(`/staff/entries/${entries[0].id}/scratch`);

    await importCard(cleanCsv.replace('5/2', '7/2'));

    expect((await getRaces())[0].entries[0]).toMatchObject({ scratched: true, morningLine: '7-2' });
  });

  it.each([
    ['an AE1 number', cleanCsv],
    ['an Also eligible column', cleanCsv.replace('Scratched', 'AE').replace(/AE1(.*)N$/m, '13$1Y')],
  ])('keeps a reserve with %s drawn in', async (_source, csv) => {
    await importCard(csv);
    const [{ id: raceId, entries }] = await getRaces();
    const drawnIn = { ...entries[3], raceId, alsoEligible: false };
    await api.put(`/staff/entries/${drawnIn.id}`).send(drawnIn).expect(200);

    await importCard(csv.replace('5/2', '7/2'));
    await importCard(csv);

    expect(entries[3].alsoEligible).toBe(true);
    expect((await getRaces())[0].entries[3].alsoEligible).toBe(false);
  });

  it('makes an entry also eligible when the file renumbers it as a reserve', async () => {
    await importCard(cleanCsv.replace('AE1', '3'));

    expect((await importFirstRace()).entries[3].alsoEligible).toBe(true);
  });

  it('deletes an entry that the file no longer lists', async () => {
    await importCard();

    await importCard(cleanCsv.replace(/.*Tin Whistle.*\n/, ''));

    expect((await getRaces())[0].entries).toHaveLength(3);
  });

  it('refuses to delete a picked entry', async () => {
    const { id: raceId, entries } = await importFirstRace();
    const selections = entries.slice(0, 3).map(({ id }) => id);
    await api.post('/staff/picks').send({ raceId, analyst: 'Nell Avery', selections });

    const response = await importCard(cleanCsv.replace(/.*Tin Whistle.*\n/, ''));

    expect(response.body.detail).toContain('Tin Whistle, whom Nell Avery picked');
  });

  it('skips a race that is no longer upcoming', async () => {
    const { id } = await importFirstRace();
    await api.post(`/staff/races/${id}/set-status`).send({ status: 'off' });

    await importCard(cleanCsv.replace('5/2', '7/2'));

    expect((await getRaces())[0].entries[0].morningLine).toBe('5-2');
  });

  it('responds 400 to a file above the size limit', async () => {
    expect((await importCard('a'.repeat(200_001))).status).toBe(400);
  });
});
