import type { FastifyInstance } from 'fastify';
import { PinoLogger } from 'nestjs-pino';

/** Headers and query strings carry tokens and addresses, so only these fields are logged. */
export function logRequests(server: FastifyInstance): void {
  server.addHook('onResponse', ({ method, url }, { statusCode, elapsedTime }, done) => {
    const fields = {
      method,
      path: url.split('?')[0],
      statusCode,
      durationMs: Math.round(elapsedTime),
    };
    PinoLogger.root.info(fields, 'request completed');
    done();
  });
}
