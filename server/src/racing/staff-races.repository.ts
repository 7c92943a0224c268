import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, ilike, inArray, sql } from 'drizzle-orm';
import { createSearchPattern, getPageOffset, type StaffList } from '../common/staff-list.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import {
  entries,
  type Entry,
  type ExpertPick,
  type NewEntry,
  type NewExpertPick,
  type NewRace,
  picks,
  type Race,
  races,
} from './races.table.js';
import type { StaffRacesQuery } from './staff-racing.dto.js';

/** Each insert returns the first row unchanged when its idempotencyKey is repeated. */
@Injectable()
export class StaffRacesRepository {
  async findRacePage(transaction: Transaction, query: StaffRacesQuery): Promise<StaffList<Race>> {
    const filter = and(
      query.date ? eq(races.date, query.date) : undefined,
      query.search ? ilike(races.name, createSearchPattern(query.search)) : undefined,
    );
    const items = await transaction
      .select()
      .from(races)
      .where(filter)
      .orderBy(desc(races.date), asc(races.number))
      .limit(query.perPage)
      .offset(getPageOffset(query));
    return { items, total: await transaction.$count(races, filter) };
  }

  async lockRace(transaction: Transaction, raceId: string): Promise<void> {
    await transaction
      .select({ id: races.id })
      .from(races)
      .where(eq(races.id, raceId))
      .for('update');
  }

  /** The advisory lock also serializes imports of races and horses that have no row yet. */
  async lockRaceCards(transaction: Transaction, dates: string[]): Promise<void> {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('race_card_import'))`);
    await transaction
      .select({ id: races.id })
      .from(races)
      .where(inArray(races.date, dates))
      .for('update');
  }

  async insertRace(transaction: Transaction, values: NewRace): Promise<Race> {
    const { idempotencyKey = null } = values;
    const rows = await transaction
      .insert(races)
      .values(values)
      .onConflictDoUpdate({ target: races.idempotencyKey, set: { idempotencyKey } })
      .returning();
    return getOnlyRow(rows);
  }

  async updateRace(transaction: Transaction, raceId: string, values: Partial<Race>): Promise<void> {
    await transaction.update(races).set(values).where(eq(races.id, raceId));
  }

  async deleteRace(transaction: Transaction, raceId: string): Promise<void> {
    await transaction.delete(races).where(eq(races.id, raceId));
  }

  async findEntry(transaction: Transaction, entryId: string): Promise<Entry | undefined> {
    const [entry] = await transaction.select().from(entries).where(eq(entries.id, entryId));
    return entry;
  }

  async insertEntry(transaction: Transaction, values: NewEntry): Promise<Entry> {
    const { idempotencyKey = null } = values;
    const rows = await transaction
      .insert(entries)
      .values(values)
      .onConflictDoUpdate({ target: entries.idempotencyKey, set: { idempotencyKey } })
      .returning();
    return getOnlyRow(rows);
  }

  async updateEntry(
    transaction: Transaction,
    entryId: string,
    values: Partial<Entry>,
  ): Promise<void> {
    await transaction.update(entries).set(values).where(eq(entries.id, entryId));
  }

  /** Deleting first lets two entries swap program numbers. A row that has an id keeps it. */
  async replaceEntries(transaction: Transaction, raceId: string, rows: NewEntry[]): Promise<void> {
    await transaction.delete(entries).where(eq(entries.raceId, raceId));
    await transaction.insert(entries).values(rows);
  }

  async deleteEntry(transaction: Transaction, entryId: string): Promise<void> {
    await transaction.delete(entries).where(eq(entries.id, entryId));
  }

  async findPick(transaction: Transaction, pickId: string): Promise<ExpertPick | undefined> {
    const [pick] = await transaction.select().from(picks).where(eq(picks.id, pickId));
    return pick;
  }

  async insertPick(transaction: Transaction, values: NewExpertPick): Promise<ExpertPick> {
    const { idempotencyKey = null } = values;
    const rows = await transaction
      .insert(picks)
      .values(values)
      .onConflictDoUpdate({ target: picks.idempotencyKey, set: { idempotencyKey } })
      .returning();
    return getOnlyRow(rows);
  }

  async updatePick(transaction: Transaction, pickId: string, values: NewExpertPick): Promise<void> {
    await transaction.update(picks).set(values).where(eq(picks.id, pickId));
  }

  async deletePick(transaction: Transaction, pickId: string): Promise<void> {
    await transaction.delete(picks).where(eq(picks.id, pickId));
  }
}
