import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.js';
import { NotFoundProblem } from '../http/problem.js';
import { RacesRepository, type RaceWithEntries } from './races.repository.js';
import { rethrowAsConflict } from './racing-constraints.js';
import { StaffRacesRepository } from './staff-races.repository.js';

/** Serializes the changes to one race, so that picks and results always match its entries. */
@Injectable()
export class RaceEditor {
  constructor(
    private readonly database: Database,
    private readonly races: RacesRepository,
    private readonly staffRaces: StaffRacesRepository,
  ) {}

  async getRace(
    raceId: string,
    transaction: Transaction = this.database,
  ): Promise<RaceWithEntries> {
    const race = await this.races.findRace(transaction, raceId);
    if (!race) throw new NotFoundProblem('Race');
    return race;
  }

  editRace<Result>(
    raceId: string,
    applyChange: (transaction: Transaction, race: RaceWithEntries) => Promise<Result>,
  ): Promise<Result> {
    return this.database
      .transaction(async (transaction) => {
        await this.staffRaces.lockRace(transaction, raceId);
        return applyChange(transaction, await this.getRace(raceId, transaction));
      })
      .catch(rethrowAsConflict);
  }
}
