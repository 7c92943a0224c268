import { ConflictProblem, InvalidRequestProblem } from '../http/problem.js';
import type { RaceWithEntries } from './races.repository.js';
import type { ResultsRequest } from './staff-racing.dto.js';

export function assertValidResults(race: RaceWithEntries, { finishers }: ResultsRequest): void {
  if (new Set(finishers.map(({ entryId }) => entryId)).size < finishers.length) {
    throw new InvalidRequestProblem('finishers: an entryId is listed twice');
  }
  for (const { entryId, finishPosition } of finishers) {
    const entry = race.entries.find(({ id }) => id === entryId);
    if (!entry) throw new InvalidRequestProblem(`finishers: entry ${entryId} is not in this race`);
    if (entry.scratched) {
      throw new ConflictProblem('entry_scratched', `${entry.horseName} is scratched.`);
    }
    // A dead heat for first is followed by third.
    const aheadCount = finishers.filter((other) => other.finishPosition < finishPosition).length;
    if (finishPosition !== aheadCount + 1) {
      throw new InvalidRequestProblem(
        `${entry.horseName} has position ${finishPosition} with ${aheadCount} ahead; expected position ${aheadCount + 1}.`,
      );
    }
  }
}
