import { Injectable } from '@nestjs/common';
import { formatVenueTime } from '../../common/venue-time.js';
import { Database, type Transaction } from '../../database/database.js';
import { ProblemException } from '../../http/problem.js';
import { VenueSettingsService } from '../../venue-settings/venue-settings.service.js';
import { HorsesRepository } from '../horses.repository.js';
import { RacesRepository } from '../races.repository.js';
import type { NewEntry } from '../races.table.js';
import { rethrowAsConflict } from '../racing-constraints.js';
import { StaffRacesRepository } from '../staff-races.repository.js';
import { type CardRace, type ParsedCard, parseRaceCard } from './parse-race-card.js';
import { planRaceImport, type RacePlan } from './plan-race-import.js';
import type { ImportProblem, RaceCardPreview, RaceCardRequest } from './race-card.dto.js';

const MAX_REPORTED_PROBLEMS = 50;

@Injectable()
export class RaceCardImportService {
  constructor(
    private readonly database: Database,
    private readonly races: RacesRepository,
    private readonly staffRaces: StaffRacesRepository,
    private readonly horses: HorsesRepository,
    private readonly venueSettings: VenueSettingsService,
  ) {}

  async previewImport(request: RaceCardRequest): Promise<RaceCardPreview> {
    const { timeZone } = await this.venueSettings.getSettings();
    const card = parseRaceCard(request, timeZone);
    return toPreview(card, await this.planImport(this.database, card.races), timeZone);
  }

  /** Writes every race of the file, or nothing. */
  async commitImport(request: RaceCardRequest): Promise<RaceCardPreview> {
    const { timeZone } = await this.venueSettings.getSettings();
    const card = parseRaceCard(request, timeZone);
    return this.database
      .transaction(async (transaction) => {
        await this.staffRaces.lockRaceCards(transaction, getDates(card.races));
        const plans = await this.planImport(transaction, card.races);
        const preview = toPreview(card, plans, timeZone);
        const [problem] = preview.problems;
        if (problem) throw new ProblemException(422, 'invalid_race_card', formatProblem(problem));
        for (const plan of plans) await this.applyPlan(transaction, plan);
        return preview;
      })
      .catch(rethrowAsConflict);
  }

  private async planImport(transaction: Transaction, races: CardRace[]): Promise<RacePlan[]> {
    const plans: RacePlan[] = [];
    for (const date of getDates(races)) {
      const storedRaces = await this.races.findRaceCard(transaction, date);
      for (const race of races.filter((candidate) => candidate.date === date)) {
        const stored = storedRaces.find(({ number }) => number === race.number);
        plans.push(planRaceImport(race, stored));
      }
    }
    return plans;
  }

  private async applyPlan(transaction: Transaction, plan: RacePlan): Promise<void> {
    if (plan.action === 'skip' || plan.action === 'unchanged') return;
    if (plan.stored) await this.staffRaces.updateRace(transaction, plan.stored.id, plan.values);
    const race = plan.stored ?? (await this.staffRaces.insertRace(transaction, plan.values));

    const entries: NewEntry[] = [];
    for (const { values, stored } of plan.entries.filter(({ action }) => action !== 'delete')) {
      const profile = { name: values.horseName, jockey: values.jockey, trainer: values.trainer };
      const horseId =
        stored?.horseId ?? (await this.horses.findOrInsertHorse(transaction, profile)).id;
      entries.push({ ...stored, ...values, raceId: race.id, horseId });
    }
    await this.staffRaces.replaceEntries(transaction, race.id, entries);
  }
}

function getDates(races: CardRace[]): string[] {
  return [...new Set(races.map(({ date }) => date))];
}

function toPreview(card: ParsedCard, plans: RacePlan[], timeZone: string): RaceCardPreview {
  const problems = [...card.problems, ...plans.flatMap((plan) => plan.problems)];
  return {
    races: plans.map(({ action, values, entries }) => ({
      ...values,
      action,
      postTime: formatVenueTime(values.postTime, timeZone),
      entries: entries.map((entry) => ({ ...entry.values, action: entry.action })),
    })),
    problems: problems.slice(0, MAX_REPORTED_PROBLEMS),
    ignoredColumns: card.ignoredColumns,
  };
}

function formatProblem({ row, column, message }: ImportProblem): string {
  const location = [row && `Row ${row}`, column && `column “${column}”`].filter(Boolean).join(', ');
  return location ? `${location}: ${message}` : message;
}
