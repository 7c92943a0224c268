import { customType, type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true });
}

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
