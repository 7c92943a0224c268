import { Reflector } from '@nestjs/core';

export interface CachedResponseOptions {
  /** The ETag is this field of the body instead of a hash of it. */
  versionField?: string;
  /** For a costly route that reads no query string, so that adding one cannot bypass the cache. */
  ignoresQuery?: boolean;
}

/**
 * Serves a public GET route from ResponseCache, with an ETag, gzip and cache headers. The response
 * must depend on the URL alone, and never on the caller.
 */
export const CachedResponse = Reflector.createDecorator<CachedResponseOptions>();
