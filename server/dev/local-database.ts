import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DUPLICATE_DATABASE_SQLSTATE = '42P04';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://homestretch:homestretch@localhost:5432/homestretch';

interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createDatabaseIfAbsent(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  try {
    await runMaintenanceStatement(`create database ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== DUPLICATE_DATABASE_SQLSTATE) {
      throw error;
    }
  }
}

export async function createTemporaryDatabase(
  templateName: string = 'template1',
): Promise<TemporaryDatabase> {
  const name = `homestretch_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(`create database ${name} template ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}

/** DROP DATABASE WITH (FORCE) fails for an ordinary role while autovacuum runs in the database. */
async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceStatement(`alter database ${name} allow_connections false`);
  await runMaintenanceStatement(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and usename = current_user
  `);
  await runMaintenanceStatement(`drop database ${name}`);
}

function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}): ` +
        'start it and create the role as the README shows, or set DATABASE_URL.',
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
