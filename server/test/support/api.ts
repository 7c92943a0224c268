import { randomUUID } from 'node:crypto';
import type { INestApplication } from '@nestjs/common';
import supertest from 'supertest';
import { app } from './test-server.js';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type Api = Record<Method, (path: string) => supertest.Test>;

/** An HTTP client of an app or a URL. Each request has a new Idempotency-Key unless the test sets one. */
export function createApi(token?: string, server: INestApplication | string = app): Api {
  const target = typeof server === 'string' ? server : server.getHttpServer();
  const createSender = (method: Method) => (path: string) => {
    const request = supertest(target)[method](path);
    request.set('Idempotency-Key', randomUUID());
    return token ? request.auth(token, { type: 'bearer' }) : request;
  };
  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}

export const guestApi = createApi();
