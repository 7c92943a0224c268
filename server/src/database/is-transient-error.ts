import { DrizzleQueryError } from 'drizzle-orm';

// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown, statement
// timeout), 25P03 (idle transaction timeout), 25006 (read-only after a failover), and socket errors.
const TRANSIENT_CODE_PATTERN =
  /^(08|40|53|57|25P03|25006|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;

const DEADLOCK_CODE = '40P01';

// pg gives these errors no code.
const TRANSIENT_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** True when the database was unreachable or overloaded, so that a retry can succeed. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isTransientError(error.cause);
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return TRANSIENT_CODE_PATTERN.test(code) || TRANSIENT_MESSAGE_PATTERN.test(error.message);
}

/** True when PostgreSQL aborted the transaction to resolve a deadlock. */
export function isDeadlockError(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isDeadlockError(error.cause);
  return error instanceof Error && 'code' in error && error.code === DEADLOCK_CODE;
}
