import type { FastifyInstance, FastifyReply } from 'fastify';
import { escape } from 'html-escaper';
import { TEST_LOGINS } from '../test-logins.js';
import {
  approveAuthorization,
  type Authorization,
  denyAuthorization,
  type StandInIdentityProvider,
} from './identity-provider.js';

interface AccountPageRoute {
  Params: { code: string };
  Querystring: { email?: string; name?: string; vouched?: string; cancel?: string };
}

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

const STYLES = `
  body { font: 16px/1.4 system-ui; max-width: 22rem; margin: 2rem auto; padding: 0 1rem }
  a, label { display: block; margin: 0.75rem 0 }
  input:not([type]), input[type=email], button { box-sizing: border-box; width: 100%; padding: 0.7rem; font: inherit }
`;

export function addIdentityProviderRoutes(
  server: FastifyInstance,
  identityProvider: StandInIdentityProvider,
): void {
  server.get<AccountPageRoute>('/identity/:code', ({ params, query }, reply) => {
    const authorization = identityProvider.authorizations.get(params.code);
    if (!authorization) return reply.status(404).send();
    if (query.cancel) return sendCallback(reply, authorization, denyAuthorization(authorization));
    if (!query.email) return sendPage(reply, renderAccountChoice(authorization));

    const account = { email: query.email, name: query.name ?? '', isEmailVouched: !!query.vouched };
    return sendCallback(reply, authorization, approveAuthorization(authorization, account));
  });
}

function renderAccountChoice({ provider }: Authorization): string {
  const links = TEST_LOGINS.filter(({ staffRoles }) => !staffRoles).map(
    ({ email, displayName }) => {
      const query = new URLSearchParams({ email, name: displayName, vouched: 'on' });
      return `<a href="?${escape(query.toString())}">${escape(email)}</a>`;
    },
  );
  return `
    <h1>Stand-in for ${PROVIDER_NAMES[provider]}</h1>
    <p>Choose a test login, or enter any address.</p>
    ${links.join('')}
    <form>
      <label>Email <input name="email" type="email" required></label>
      <label>Name <input name="name"></label>
      <label><input name="vouched" type="checkbox" checked> The provider vouches for this address</label>
      <button>Continue</button>
    </form>
    <a href="?cancel=on">Cancel</a>`;
}

/** Google redirects to the callback, and Apple posts a form to it. */
function sendCallback(reply: FastifyReply, { provider }: Authorization, url: URL): FastifyReply {
  if (provider === 'google') return reply.redirect(url.href);
  const inputs = [...url.searchParams].map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escape(value)}">`,
  );
  return sendPage(
    reply,
    `<form method="post" action="${escape(url.origin + url.pathname)}">${inputs.join('')}</form>
     <script>document.forms[0].submit()</script>`,
  );
}

function sendPage(reply: FastifyReply, body: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Stand-in identity provider</title>
    <style>${STYLES}</style>
    ${body}`);
}
