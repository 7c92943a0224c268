import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { from, lastValueFrom, type Observable, tap } from 'rxjs';
import { createContentId } from '../common/content-id.js';
import { CachedResponse, type CachedResponseOptions } from './cached-response.decorator.js';
import { ResponseCache, type SerializedResponse } from './response-cache.js';

// A shared cache adds up to 1 second to the 1 second of ResponseCache. Phones always revalidate.
const CACHE_CONTROL = 'public, max-age=0, s-maxage=1';

// The gate and the kitchen write many times a second, and change nothing that is cached.
const CONTENT_ROUTE_PATTERN = /^\/staff\/(?!scans|tickets|orders)/;

/** Serves @CachedResponse routes, and empties this replica's cache after a staff change. */
@Injectable()
export class ResponseCacheInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly cache: ResponseCache,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const http = context.switchToHttp();
    const request = http.getRequest<FastifyRequest>();
    const options = this.reflector.get(CachedResponse, context.getHandler());
    if (!options) {
      if (!isContentChange(request)) return next.handle();
      return next.handle().pipe(tap(() => this.cache.clearResponses()));
    }

    const key = options.ignoresQuery ? request.url.replace(/\?.*/, '') : request.url;
    const response = this.cache.getResponse(key, async () =>
      serializeResponse(await lastValueFrom(next.handle()), options),
    );
    return from(response.then((cached) => negotiateBody(request, http.getResponse(), cached)));
  }
}

function isContentChange({ method, routeOptions }: FastifyRequest): boolean {
  return method !== 'GET' && CONTENT_ROUTE_PATTERN.test(routeOptions.url ?? '');
}

async function serializeResponse(
  body: Record<string, unknown>,
  { versionField }: CachedResponseOptions,
): Promise<SerializedResponse> {
  const json = Buffer.from(JSON.stringify(body));
  const version = versionField ? String(body[versionField]) : createContentId(json);
  return { version, json, gzippedJson: await promisify(gzip)(json) };
}

/** Sets the status and headers for what the client accepts and already has, and returns the body. */
function negotiateBody(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  { version, json, gzippedJson }: SerializedResponse,
): Buffer | undefined {
  reply.headers({
    'Cache-Control': CACHE_CONTROL,
    ETag: `W/"${version}"`,
    Vary: 'Accept-Encoding',
  });
  if (headers['if-none-match']?.includes(`"${version}"`)) {
    reply.status(304);
    return undefined;
  }
  reply.type('application/json; charset=utf-8');
  if (!headers['accept-encoding']?.includes('gzip')) return json;
  reply.header('Content-Encoding', 'gzip');
  return gzippedJson;
}
