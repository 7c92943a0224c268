import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, gt, ilike, inArray, isNotNull, or, sql } from 'drizzle-orm';
import {
  createSearchPattern,
  getPageOffset,
  type StaffList,
  type StaffListQuery,
} from '../common/staff-list.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { type Horse, horses, type NewHorse } from './horses.table.js';
import { entries, type Entry, type Race, races } from './races.table.js';

export interface HorseRace {
  race: Race;
  entry: Entry;
}

const LEADERBOARD_SIZE = 100;
const RECENT_RACE_COUNT = 6;

@Injectable()
export class HorsesRepository {
  findContenders(transaction: Transaction): Promise<Horse[]> {
    return transaction
      .select()
      .from(horses)
      .where(gt(horses.points, 0))
      .orderBy(desc(horses.points), asc(horses.name))
      .limit(LEADERBOARD_SIZE);
  }

  async findHorse(transaction: Transaction, horseId: string): Promise<Horse | undefined> {
    const [horse] = await transaction.select().from(horses).where(eq(horses.id, horseId));
    return horse;
  }

  countHorsesAbove(transaction: Transaction, points: number): Promise<number> {
    return transaction.$count(horses, gt(horses.points, points));
  }

  /** An also-eligible without a finishPosition did not run. */
  findRecentRaces(transaction: Transaction, horseId: string): Promise<HorseRace[]> {
    const hasRun = and(
      eq(races.status, 'official'),
      eq(entries.scratched, false),
      or(eq(entries.alsoEligible, false), isNotNull(entries.finishPosition)),
    );
    return transaction
      .select({ race: races, entry: entries })
      .from(entries)
      .innerJoin(races, eq(races.id, entries.raceId))
      .where(and(eq(entries.horseId, horseId), hasRun))
      .orderBy(desc(races.postTime))
      .limit(RECENT_RACE_COUNT);
  }

  findUpcomingRaces(transaction: Transaction, horseId: string, since: Date): Promise<HorseRace[]> {
    const isUpcoming = and(inArray(races.status, ['upcoming', 'off']), gt(races.postTime, since));
    return transaction
      .select({ race: races, entry: entries })
      .from(entries)
      .innerJoin(races, eq(races.id, entries.raceId))
      .where(and(eq(entries.horseId, horseId), isUpcoming))
      .orderBy(asc(races.postTime));
  }

  async findHorsePage(transaction: Transaction, query: StaffListQuery): Promise<StaffList<Horse>> {
    const filter = query.search ? ilike(horses.name, createSearchPattern(query.search)) : undefined;
    const items = await transaction
      .select()
      .from(horses)
      .where(filter)
      .orderBy(desc(horses.points), asc(horses.name))
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(horses, filter) };
  }

  /** A repeated idempotencyKey returns the first row unchanged. */
  async insertHorse(transaction: Transaction, values: NewHorse): Promise<Horse> {
    const rows = await transaction
      .insert(horses)
      .values(values)
      .onConflictDoUpdate({
        target: horses.idempotencyKey,
        set: { idempotencyKey: values.idempotencyKey },
      })
      .returning();
    return getOnlyRow(rows);
  }

  /** Names match in any letter case. A stored horse keeps its profile. */
  async findOrInsertHorse(transaction: Transaction, values: NewHorse): Promise<Horse> {
    await transaction.insert(horses).values(values).onConflictDoNothing();
    const hasName = sql`lower(${horses.name}) = lower(${values.name})`;
    return getOnlyRow(await transaction.select().from(horses).where(hasName));
  }

  async updateHorse(transaction: Transaction, horseId: string, values: NewHorse): Promise<void> {
    await transaction.update(horses).set(values).where(eq(horses.id, horseId));
  }

  countEntries(transaction: Transaction, horseId: string): Promise<number> {
    return transaction.$count(entries, eq(entries.horseId, horseId));
  }

  async deleteHorse(transaction: Transaction, horseId: string): Promise<void> {
    await transaction.delete(horses).where(eq(horses.id, horseId));
  }
}
