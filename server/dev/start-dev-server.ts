import getPort from 'get-port';
import { Clock } from '../src/config/clock.js';
import { type EnvironmentVariables, parseEnvironment } from '../src/config/environment.js';
import { createApp } from '../src/create-app.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { buildBackOfficeIfStale } from './build-back-office.js';
import { seedDatabase } from './seed/seed-database.js';
import { type StandInOptions, startStandIns } from './stand-ins/start-stand-ins.js';

interface DevServerOptions extends Omit<StandInOptions, 'clock'> {
  databaseUrl: string;
  apiPort?: number;
  variables?: EnvironmentVariables;
}

export interface DevServer {
  apiUrl: string;
  standInUrl: string;
  mailUrl: string;
  stop: () => Promise<void>;
}

/** The production app, on a seeded database, with a stand-in for each outside service. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  await migrateDatabase(options.databaseUrl);
  const clock = new Clock();
  const standIns = await startStandIns({ ...options, clock });

  const port = options.apiPort ?? (await getPort());
  const apiUrl = `http://${options.publicHost ?? '127.0.0.1'}:${port}`;
  const environment = parseEnvironment({
    ...standIns.variables,
    DATABASE_URL: options.databaseUrl,
    PUBLIC_URL: apiUrl,
    LOG_LEVEL: 'warn',
    ...options.variables,
  });
  const app = await createApp(environment, clock);
  // The browser preview is served from another port.
  app.enableCors({
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Server-Time', 'ETag', 'Retry-After'],
  });
  // The browser preview signs in through a popup, which this header cuts off from its opener.
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onSend', async (request, reply) => {
      if (request.url.startsWith('/auth/social/'))
        reply.header('Cross-Origin-Opener-Policy', 'unsafe-none');
    });
  await app.init();
  await Promise.all([seedDatabase(app, standIns.url), buildBackOfficeIfStale()]);
  await app.listen(port, options.publicHost ? '0.0.0.0' : '127.0.0.1');

  return {
    apiUrl,
    standInUrl: standIns.url,
    mailUrl: standIns.mailInbox.webUrl,
    stop: async () => {
      await app.close();
      await standIns.stop();
    },
  };
}
