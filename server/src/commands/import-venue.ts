import { drizzle } from 'drizzle-orm/node-postgres';
import { Clock } from '../config/clock.js';
import { loadDatabaseUrl } from '../config/load-environment.js';
import { migrateDatabase } from '../database/migrate-database.js';
import { importVenue } from '../venue/import/import-venue.js';
import { getFileArgument } from './get-file-argument.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const filePath = getFileArgument('import:venue');
  const databaseUrl = loadDatabaseUrl();
  await migrateDatabase(databaseUrl);
  const database = drizzle({ connection: databaseUrl, casing: 'snake_case' });
  const report = await importVenue(database, filePath, new Clock().getTime());
  await database.$client.end();
  console.log(report.join('\n'));
});
