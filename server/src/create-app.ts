import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { SwaggerModule } from '@nestjs/swagger';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import { MINUTE_MS } from './common/time.js';
import { Clock } from './config/clock.js';
import type { Environment } from './config/environment.js';
import { ConnectionPool } from './database/connection-pool.js';
import { registerIpRateLimit } from './http/ip-rate-limit.js';
import { logRequests } from './http/log-requests.js';
import { createOpenApiDocument } from './http/openapi.js';
import { serveBackOffice } from './http/serve-back-office.js';
import { shedLoad } from './http/shed-load.js';

const MAX_JSON_BODY_BYTES = 256 * 1024;
// The time to receive a whole request, which can be a 50 MB video. Fastify's default is no limit.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

export async function createApp(
  environment: Environment,
  clock: Clock = new Clock(),
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: environment.TRUSTED_PROXIES,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(environment, clock),
    adapter,
    { bufferLogs: true, abortOnError: false },
  );
  app.useLogger(app.get(Logger));
  app.flushLogs();
  logRequests(adapter.getInstance());
  app.useSecurityHeaders();

  adapter.getInstance().addHook('onRequest', (_request, reply, done) => {
    // The app derives its clock offset from Server-Time, in milliseconds since the epoch.
    reply.headers({
      'Cache-Control': 'private, no-store',
      'Server-Time': clock.getTime().getTime(),
    });
    done();
  });
  adapter.getInstance().addHook('preClose', (done) => {
    // A connection that is busy at shutdown would otherwise stay open for 72 s after its response.
    app.getHttpServer().keepAliveTimeout = 1;
    done();
  });
  shedLoad(adapter.getInstance(), app.get(ConnectionPool), environment.DATABASE_QUEUE_LIMIT);
  await registerIpRateLimit(app, environment.IP_REQUESTS_PER_MINUTE);
  serveBackOffice(app);
  SwaggerModule.setup('docs', app, () => createOpenApiDocument(app));
  return app;
}
