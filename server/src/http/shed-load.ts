import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { ServerBusyProblem } from './problem.js';

// A failed liveness probe would get a busy replica restarted, and tell phones they are offline.
const LIVENESS_PATH = '/health/live';

/** Answers 503 while `queueLimit` callers already wait for one of the pool's connections. */
export function shedLoad(server: FastifyInstance, pool: pg.Pool, queueLimit: number): void {
  server.addHook('preHandler', ({ url }, _reply, done) => {
    const isRefused = pool.waitingCount >= queueLimit && url !== LIVENESS_PATH;
    done(isRefused ? new ServerBusyProblem() : undefined);
  });
}
