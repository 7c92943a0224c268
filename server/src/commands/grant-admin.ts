import { drizzle } from 'drizzle-orm/node-postgres';
import { emailSchema } from '../common/schemas.js';
import { Clock } from '../config/clock.js';
import { loadDatabaseUrl } from '../config/load-environment.js';
import { migrateDatabase } from '../database/migrate-database.js';
import { grantAdmin } from '../staff/grant-admin.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { data: email } = emailSchema.safeParse(process.argv.slice(2).join(' '));
  if (!email) throw new Error('Usage: npm run grant:admin -- <email address>');
  const databaseUrl = loadDatabaseUrl();
  await migrateDatabase(databaseUrl);
  const database = drizzle({ connection: databaseUrl, casing: 'snake_case' });
  await grantAdmin(database, email, new Clock().getTime());
  await database.$client.end();
  console.log(`${email} is an admin, and can sign in at /back-office.`);
});
