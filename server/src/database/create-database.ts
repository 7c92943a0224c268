import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database } from './database.js';

const CASING = 'snake_case';

/**
 * On a pool, Drizzle starts a new session for each transaction, and a prepared statement belongs
 * to its session. This client keeps one session per connection instead.
 */
export function createDatabase(pool: pg.Pool): Database {
  const databasesByConnection = new WeakMap<pg.PoolClient, Database>();
  const database = drizzle({ client: pool, casing: CASING });

  database.transaction = async (callback, config) => {
    const client = await pool.connect();
    try {
      const connection = databasesByConnection.get(client) ?? drizzle({ client, casing: CASING });
      databasesByConnection.set(client, connection);
      return await connection.transaction(callback, config);
    } finally {
      client.release();
    }
  };
  return database;
}
