import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { ConflictProblem } from '../http/problem.js';

/** What staff read when a write violates a constraint, by constraint name. */
const CONFLICT_DETAILS: Record<string, string | undefined> = {
  horses_name_unique: 'A horse with this name already exists.',
  races_number_unique: 'This date already has a race with this number.',
  entries_program_number_unique: 'Another entry in this race has this program number.',
  entries_horse_unique: 'This horse is already entered in this race.',
  picks_analyst_unique: 'This analyst already has picks for this race.',
};

const FOREIGN_KEY_VIOLATION = '23503';

/** A promise rejection handler that turns a constraint violation into a 409. */
export function rethrowAsConflict(error: unknown): never {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  if (!(cause instanceof DatabaseError)) throw error;
  if (cause.code === FOREIGN_KEY_VIOLATION) {
    throw new ConflictProblem('reference_conflict', 'The horse was deleted or entered meanwhile.');
  }
  const detail = CONFLICT_DETAILS[cause.constraint ?? ''];
  throw detail ? new ConflictProblem('duplicate', detail) : error;
}
