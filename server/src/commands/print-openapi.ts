import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { AppModule } from '../app.module.js';
import { Clock } from '../config/clock.js';
import type { Environment } from '../config/environment.js';
import { createOpenApiDocument } from '../http/openapi.js';

// Preview mode instantiates no provider, so no setting is read and no database is needed.
const appModule = AppModule.register({} as Environment, new Clock());
const app = await NestFactory.create(appModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});
console.log(JSON.stringify(createOpenApiDocument(app), null, 2));
