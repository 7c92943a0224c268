import { NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';

/** Injection token and type of the Drizzle client. */
export { NodePgDatabase as Database };

/** An open transaction, or the Database itself for a single statement. */
export type Transaction = PgDatabase<NodePgQueryResultHKT>;

/** The row of a statement that always returns one, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return 1 row, received 0');
  return row;
}
