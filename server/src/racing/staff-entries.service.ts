import { Injectable } from '@nestjs/common';
import type { StaffList } from '../common/staff-list.js';
import { Database } from '../database/database.js';
import { ConflictProblem, InvalidRequestProblem, NotFoundProblem } from '../http/problem.js';
import { RaceEditor } from './race-editor.js';
import type { NamedEntry, RaceWithEntries } from './races.repository.js';
import { isReserveNumber } from './racing-notation.js';
import { StaffRacesRepository } from './staff-races.repository.js';
import { type EntryRequest, MAX_ENTRIES_PER_RACE } from './staff-racing.dto.js';

@Injectable()
export class StaffEntriesService {
  constructor(
    private readonly database: Database,
    private readonly repository: StaffRacesRepository,
    private readonly editor: RaceEditor,
  ) {}

  async listEntries(raceId: string): Promise<StaffList<NamedEntry>> {
    const { entries } = await this.editor.getRace(raceId);
    return { items: entries, total: entries.length };
  }

  async getEntry(entryId: string): Promise<NamedEntry> {
    return getRaceEntry(await this.editor.getRace(await this.getRaceId(entryId)), entryId);
  }

  async createEntry(idempotencyKey: string, request: EntryRequest): Promise<NamedEntry> {
    const entry = await this.editor.editRace(request.raceId, (transaction, race) => {
      if (race.entries.length >= MAX_ENTRIES_PER_RACE) {
        throw new ConflictProblem(
          'race_full',
          `A race has at most ${MAX_ENTRIES_PER_RACE} entries.`,
        );
      }
      const alsoEligible = request.alsoEligible || isReserveNumber(request.programNumber);
      return this.repository.insertEntry(transaction, { ...request, alsoEligible, idempotencyKey });
    });
    return this.getEntry(entry.id);
  }

  async updateEntry(entryId: string, request: EntryRequest): Promise<NamedEntry> {
    if (request.raceId !== (await this.getRaceId(entryId))) {
      throw new InvalidRequestProblem('raceId: an entry cannot move to another race');
    }
    await this.editor.editRace(request.raceId, (transaction, race) => {
      const stored = getRaceEntry(race, entryId);
      const drawnIn = !request.alsoEligible && (stored.alsoEligible || stored.drawnIn);
      return this.repository.updateEntry(transaction, entryId, { ...request, drawnIn });
    });
    return this.getEntry(entryId);
  }

  async setScratched(entryId: string, scratched: boolean): Promise<NamedEntry> {
    await this.editor.editRace(await this.getRaceId(entryId), (transaction, race) => {
      if (scratched) assertNotInResults(race, getRaceEntry(race, entryId));
      return this.repository.updateEntry(transaction, entryId, { scratched });
    });
    return this.getEntry(entryId);
  }

  async deleteEntry(entryId: string): Promise<void> {
    await this.editor.editRace(await this.getRaceId(entryId), (transaction, race) => {
      const entry = getRaceEntry(race, entryId);
      assertNotInResults(race, entry);
      const pick = race.picks.find(({ selections }) => selections.includes(entryId));
      if (pick) {
        throw new ConflictProblem(
          'entry_picked',
          `${pick.analyst} picked ${entry.horseName}. Scratch the horse, or change the picks first.`,
        );
      }
      return this.repository.deleteEntry(transaction, entryId);
    });
  }

  private async getRaceId(entryId: string): Promise<string> {
    const entry = await this.repository.findEntry(this.database, entryId);
    if (!entry) throw new NotFoundProblem('Entry');
    return entry.raceId;
  }
}

function getRaceEntry(race: RaceWithEntries, entryId: string): NamedEntry {
  const entry = race.entries.find(({ id }) => id === entryId);
  if (!entry) throw new NotFoundProblem('Entry');
  return entry;
}

function assertNotInResults(race: RaceWithEntries, entry: NamedEntry): void {
  if (race.status === 'official' && entry.finishPosition !== null) {
    throw new ConflictProblem(
      'entry_finished',
      `${entry.horseName} is in the official result. Change the result first.`,
    );
  }
}
