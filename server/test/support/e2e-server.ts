import { createTemporaryDatabase } from '../../dev/local-database.js';
import { startDevServer } from '../../dev/start-dev-server.js';
import { runCommand } from '../../src/commands/run-command.js';

// Forked by the end-to-end tests: reports its addresses, and cleans up when the parent disconnects.
await runCommand(async () => {
  const database = await createTemporaryDatabase();
  const { stop, ...addresses } = await startDevServer({
    databaseUrl: database.url,
    variables: { DATABASE_POOL_SIZE: '8', JOB_CONCURRENCY: '4' },
  });
  process.once('disconnect', async () => {
    await stop();
    await database.drop();
    process.exit();
  });
  process.send?.({ ...addresses, databaseUrl: database.url });
});
