import rateLimit from '@fastify/rate-limit';
import { type NestFastifyApplication, RouteConfig } from '@nestjs/platform-fastify';
import { MINUTE_MS, SECOND_MS } from '../common/time.js';
import { ProblemException } from './problem.js';

/** For a public route that writes or sends mail. Each route and each replica counts separately. */
export function IpRateLimit(): MethodDecorator {
  return RouteConfig({ rateLimit: {} });
}

export async function registerIpRateLimit(
  app: NestFastifyApplication,
  requestsPerMinute: number,
): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) => {
      const detail = 'Too many requests came from this network. Try again in a minute.';
      return new ProblemException(429, 'too_many_requests', detail, Math.ceil(ttl / SECOND_MS));
    },
  });
}
