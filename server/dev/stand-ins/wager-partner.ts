import type { FastifyInstance } from 'fastify';
import { escape } from 'html-escaper';

interface PartnerRoute {
  Querystring: { date?: string; race?: string };
}

/** A page in place of the betting partner's. It shows the race that it received. */
export function addWagerPartnerRoutes(server: FastifyInstance): void {
  server.get<PartnerRoute>('/partner', ({ query }, reply) =>
    reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<head><meta name="viewport" content="width=device-width,initial-scale=1"><title>Stand-in betting partner</title></head>
<body style="margin:32px 24px;font:16px/1.5 system-ui,sans-serif">
<p>Stand-in betting partner</p>
<h1>Race ${escape(String(query.race))}</h1>
<p>Card of ${escape(String(query.date))}. This page takes no bets.</p>
</body>
</html>`),
  );
}
