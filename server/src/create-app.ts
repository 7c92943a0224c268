import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { SwaggerModule } from '@nestjs/swagger';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import { Clock } from './config/clock.js';
import type { Environment } from './config/environment.js';
import { logRequests } from './http/log-requests.js';
import { createOpenApiDocument } from './http/openapi.js';
import { serveBackOffice } from './http/serve-back-office.js';

const MAX_JSON_BODY_BYTES = 256 * 1024;

export async function createApp(
  environment: Environment,
  clock: Clock = new Clock(),
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({ bodyLimit: MAX_JSON_BODY_BYTES });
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
  serveBackOffice(app);
  SwaggerModule.setup('docs', app, () => createOpenApiDocument(app));
  return app;
}
