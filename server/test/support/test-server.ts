import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { afterAll, beforeEach, inject } from 'vitest';
import { createTemporaryDatabase } from '../../dev/local-database.js';
import type { ReceivedMail } from '../../dev/stand-ins/mail-inbox.js';
import { startStandIns } from '../../dev/stand-ins/start-stand-ins.js';
import { type EnvironmentVariables, parseEnvironment } from '../../src/config/environment.js';
import { createApp } from '../../src/create-app.js';
import { Database } from '../../src/database/database.js';
import { ResponseCache } from '../../src/http/response-cache.js';
import { START_TIME, TestClock } from './test-clock.js';

// Importing this module gives the test file its own database, stand-ins and server.

const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
const replicas: NestFastifyApplication[] = [];

export const clock = new TestClock();
export const receivedMail: ReceivedMail[] = [];
export const standIns = await startStandIns({ clock, onMail: (mail) => receivedMail.push(mail) });

/** Another server on the same database. Jobs run only through runJobs. */
export async function startReplica(
  variables: EnvironmentVariables = {},
): Promise<NestFastifyApplication> {
  const environment = parseEnvironment({
    ...standIns.variables,
    DATABASE_URL: temporaryDatabase.url,
    DATABASE_POOL_SIZE: '8',
    JOB_CONCURRENCY: '0',
    PUBLIC_URL: 'https://homestretch.example',
    LOG_LEVEL: 'error',
    ...variables,
  });
  const replica = await createApp(environment, clock);
  await replica.listen(0, '127.0.0.1');
  replicas.push(replica);
  return replica;
}

export const app = await startReplica();
export const database = app.get<Database>(Database);

beforeEach(() => {
  clock.setTime(START_TIME);
  // The clock stands still, so cached responses would outlive the test that caused them.
  app.get(ResponseCache).clearResponses();
  standIns.paymentGateway.availability = 'available';
});

afterAll(async () => {
  await standIns.stop();
  const openReplicas = replicas.filter((replica) => replica.getHttpServer().listening);
  await Promise.all(openReplicas.map((replica) => replica.close()));
  await temporaryDatabase.drop();
});
