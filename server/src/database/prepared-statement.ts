import { type SQL, sql } from 'drizzle-orm';
import type { Transaction } from './database.js';

type Parameters = Record<string, unknown>;

export type Statement<Result> = (
  transaction: Transaction,
  parameters: Parameters,
) => Promise<Result>;

interface PreparedStatement<Result> {
  execute: (parameters: Parameters) => Promise<Result>;
}

/** A value that the caller of a prepared statement supplies under `name`. */
export function bindParameter(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/**
 * A statement for a hot path: Drizzle builds it and PostgreSQL parses it once per connection.
 * `name` must be unique. Calls on one transaction reach PostgreSQL in call order without waiting
 * for each other, so Promise.all over several of them costs one round trip.
 */
export function prepareStatement<Result>(
  name: string,
  buildQuery: (transaction: Transaction) => {
    prepare: (name: string) => PreparedStatement<Result>;
  },
): Statement<Result> {
  const statementsBySession = new WeakMap<object, PreparedStatement<Result>>();
  return (transaction, parameters) => {
    const { session } = transaction._;
    const statement = statementsBySession.get(session) ?? buildQuery(transaction).prepare(name);
    statementsBySession.set(session, statement);
    return statement.execute(parameters);
  };
}
