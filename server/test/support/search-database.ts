import pg from 'pg';
import { ConnectionPool } from '../../src/database/connection-pool.js';
import { app } from './test-server.js';

/** Searches every column of every table, job tables included. Returns `schema.table: text` hits. */
export async function searchDatabase(searchTexts: string[]): Promise<string[]> {
  const pool = app.get(ConnectionPool);
  const { rows: tables } = await pool.query(`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const hits: string[] = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await pool.query(
      `select distinct search_text
       from ${pg.escapeIdentifier(schemaname)}.${pg.escapeIdentifier(tablename)} as table_row,
         unnest($1::text[]) as search_text
       where strpos(lower(to_jsonb(table_row)::text), lower(search_text)) > 0`,
      [searchTexts],
    );
    hits.push(...rows.map((row) => `${schemaname}.${tablename}: ${row.search_text}`));
  }
  return hits;
}
