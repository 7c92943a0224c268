import { loadEnvironment } from './config/load-environment.js';
import { createApp } from './create-app.js';
import { migrateDatabase } from './database/migrate-database.js';
import { runCommand } from './commands/run-command.js';

await runCommand(async () => {
  const environment = loadEnvironment();
  await migrateDatabase(environment.DATABASE_URL);
  const app = await createApp(environment);
  app.enableShutdownHooks();
  await app.listen(environment.PORT, environment.HOST);
});
