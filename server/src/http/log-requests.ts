import type { FastifyInstance } from 'fastify';
import { PinoLogger } from 'nestjs-pino';

/** Headers and URLs can carry tokens and addresses, so only these fields are logged. */
export function logRequests(server: FastifyInstance): void {
  server.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const fields = {
      method,
      route: routeOptions.url,
      statusCode,
      durationMs: Math.round(elapsedTime),
    };
    PinoLogger.root.info(fields, 'request completed');
    done();
  });
}
