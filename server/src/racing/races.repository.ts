import { Injectable } from '@nestjs/common';
import { and, asc, between, desc, eq, getTableColumns, gt, inArray, lt } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { horses } from './horses.table.js';
import { entries, type Entry, type ExpertPick, picks, type Race, races } from './races.table.js';
import { compareEntries } from './racing-notation.js';

export interface NamedEntry extends Entry {
  horseName: string;
}

export interface RaceWithEntries extends Race {
  entries: NamedEntry[];
  picks: ExpertPick[];
}

interface NearestDates {
  /** Each list starts with the date nearest to today. */
  pastDates: string[];
  futureDates: string[];
  hasRacesToday: boolean;
}

const NEAREST_DATE_COUNT = 14;

@Injectable()
export class RacesRepository {
  async findRaceCard(transaction: Transaction, date: string): Promise<RaceWithEntries[]> {
    const rows = await transaction
      .select()
      .from(races)
      .where(eq(races.date, date))
      .orderBy(asc(races.number));
    return this.addEntries(transaction, rows);
  }

  async findRace(transaction: Transaction, raceId: string): Promise<RaceWithEntries | undefined> {
    const rows = await transaction.select().from(races).where(eq(races.id, raceId));
    const [race] = await this.addEntries(transaction, rows);
    return race;
  }

  async findNearestDates(transaction: Transaction, today: string): Promise<NearestDates> {
    const pastRows = await transaction
      .selectDistinct({ date: races.date })
      .from(races)
      .where(lt(races.date, today))
      .orderBy(desc(races.date))
      .limit(NEAREST_DATE_COUNT);
    const futureRows = await transaction
      .selectDistinct({ date: races.date })
      .from(races)
      .where(gt(races.date, today))
      .orderBy(asc(races.date))
      .limit(NEAREST_DATE_COUNT);
    return {
      pastDates: pastRows.map(({ date }) => date),
      futureDates: futureRows.map(({ date }) => date),
      hasRacesToday: (await transaction.$count(races, eq(races.date, today))) > 0,
    };
  }

  findUpcomingRaces(transaction: Transaction, earliest: Date, latest: Date): Promise<Race[]> {
    return transaction
      .select()
      .from(races)
      .where(and(eq(races.status, 'upcoming'), between(races.postTime, earliest, latest)))
      .orderBy(asc(races.postTime));
  }

  async addEntries(transaction: Transaction, rows: Race[]): Promise<RaceWithEntries[]> {
    const raceIds = rows.map(({ id }) => id);
    const entryRows = await transaction
      .select({ ...getTableColumns(entries), horseName: horses.name })
      .from(entries)
      .innerJoin(horses, eq(horses.id, entries.horseId))
      .where(inArray(entries.raceId, raceIds));
    const pickRows = await transaction
      .select()
      .from(picks)
      .where(inArray(picks.raceId, raceIds))
      .orderBy(asc(picks.analyst));
    return rows.map((race) => ({
      ...race,
      entries: entryRows.filter(({ raceId }) => raceId === race.id).sort(compareEntries),
      picks: pickRows.filter(({ raceId }) => raceId === race.id),
    }));
  }
}
