import { fileURLToPath } from 'node:url';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

export const BACK_OFFICE_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../back-office/dist', import.meta.url),
);

// MUI injects style elements, qr-scanner starts a blob: worker, and private photos are blob: URLs.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "style-src 'self' 'unsafe-inline'",
  "worker-src 'self' blob:",
].join('; ');

export function serveBackOffice(app: NestFastifyApplication): void {
  app.useStaticAssets({
    root: BACK_OFFICE_BUILD_DIRECTORY,
    prefix: '/back-office',
    redirect: true,
    decorateReply: false,
    setHeaders: (reply, path) => {
      // Every file but index.html has a content hash in its name.
      const isIndex = path.endsWith('index.html');
      reply.header('Cache-Control', isIndex ? 'no-cache' : 'public, max-age=31536000, immutable');
      reply.header('Content-Security-Policy', CONTENT_SECURITY_POLICY);
    },
  });
}
