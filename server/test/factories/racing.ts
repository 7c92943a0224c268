import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../../src/common/time.js';
import { getOnlyRow } from '../../src/database/database.js';
import { type Horse, horses } from '../../src/racing/horses.table.js';
import { entries, type Entry, type Race, races } from '../../src/racing/races.table.js';
import { clock, database } from '../support/test-server.js';

export async function createHorse(values: Partial<Horse> = {}): Promise<Horse> {
  const name = `Horse ${randomUUID()}`;
  return getOnlyRow(
    await database
      .insert(horses)
      .values({ name, ...values })
      .returning(),
  );
}

/** The next race of 1 May 2027, an hour from now, unless `values` says otherwise. */
export async function createRace(values: Partial<Race> = {}): Promise<Race> {
  const number = (await database.$count(races)) + 1;
  const postTime = addMilliseconds(clock.getTime(), HOUR_MS);
  const rows = await database
    .insert(races)
    .values({ date: '2027-05-01', number, postTime, name: 'Bluegrass Sprint', ...values })
    .returning();
  return getOnlyRow(rows);
}

export async function createEntry(
  race: Race,
  programNumber: string,
  values: Partial<Entry> = {},
): Promise<Entry> {
  const horseId = values.horseId ?? (await createHorse()).id;
  const rows = await database
    .insert(entries)
    .values({ raceId: race.id, programNumber, horseId, ...values })
    .returning();
  return getOnlyRow(rows);
}

/** Entries numbered from 1 to `entryCount`. Returns their ids. */
export async function createEntries(race: Race, entryCount: number): Promise<string[]> {
  const programNumbers = Array.from({ length: entryCount }, (_item, index) => String(index + 1));
  const rows = await Promise.all(programNumbers.map((number) => createEntry(race, number)));
  return rows.map(({ id }) => id);
}

export async function deleteRacingData(): Promise<void> {
  await database.delete(races);
  await database.delete(horses);
}
