import { Injectable } from '@nestjs/common';
import type { StaffList } from '../common/staff-list.js';
import { Database } from '../database/database.js';
import { InvalidRequestProblem, NotFoundProblem } from '../http/problem.js';
import { RaceEditor } from './race-editor.js';
import type { RaceWithEntries } from './races.repository.js';
import type { ExpertPick } from './races.table.js';
import { StaffRacesRepository } from './staff-races.repository.js';
import type { PickRequest } from './staff-racing.dto.js';

@Injectable()
export class StaffPicksService {
  constructor(
    private readonly database: Database,
    private readonly repository: StaffRacesRepository,
    private readonly editor: RaceEditor,
  ) {}

  async listPicks(raceId: string): Promise<StaffList<ExpertPick>> {
    const { picks } = await this.editor.getRace(raceId);
    return { items: picks, total: picks.length };
  }

  async getPick(pickId: string): Promise<ExpertPick> {
    const pick = await this.repository.findPick(this.database, pickId);
    if (!pick) throw new NotFoundProblem('Pick');
    return pick;
  }

  createPick(idempotencyKey: string, request: PickRequest): Promise<ExpertPick> {
    return this.editor.editRace(request.raceId, (transaction, race) => {
      assertSelectionsInRace(race, request);
      return this.repository.insertPick(transaction, { ...request, idempotencyKey });
    });
  }

  async updatePick(pickId: string, request: PickRequest): Promise<ExpertPick> {
    await this.editor.editRace(request.raceId, (transaction, race) => {
      assertSelectionsInRace(race, request);
      return this.repository.updatePick(transaction, pickId, request);
    });
    return this.getPick(pickId);
  }

  deletePick(pickId: string): Promise<void> {
    return this.repository.deletePick(this.database, pickId);
  }
}

function assertSelectionsInRace(race: RaceWithEntries, { selections }: PickRequest): void {
  const unknownId = selections.find((entryId) => !race.entries.some(({ id }) => id === entryId));
  if (unknownId)
    throw new InvalidRequestProblem(`selections: entry ${unknownId} is not in this race`);
}
