import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { ENVIRONMENT } from '../../src/config/environment.js';
import { createApp } from '../../src/create-app.js';
import { type StaffRole, staffRoleEnum } from '../../src/users/users.table.js';
import { createStaffMember, createVisitor } from '../factories/users.js';
import { type Api, guestApi } from '../support/api.js';
import { app } from '../support/test-server.js';
import { ACCESS_TABLE, type AccessRule } from './access-table.js';

type Caller = 'guest' | 'visitor' | StaffRole;

const CALLERS: Caller[] = ['guest', 'visitor', ...staffRoleEnum.enumValues];
const STATIC_FILE_ROUTE = /^\/(docs|back-office)/;

/** Asks the router, because the OpenAPI document omits web pages. */
async function listRegisteredRoutes() {
  const routes: string[] = [];
  const server = await createApp(app.get(ENVIRONMENT));
  server
    .getHttpAdapter()
    .getInstance()
    .addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD' && !STATIC_FILE_ROUTE.test(url)) routes.push(`${method} ${url}`);
    });
  await server.init();
  await server.close();
  return routes;
}

/** A new account for each call, because some routes delete the session or the account. */
async function createCallerApi(caller: Caller) {
  if (caller === 'guest') return guestApi;
  return (await (caller === 'visitor' ? createVisitor() : createStaffMember(caller))).api;
}

function callRoute(api: Api, route: string, recordId: string) {
  const [method, path] = route.split(' ');
  return api[method.toLowerCase()](path.replace(/:\w+/g, recordId));
}

/** Requests have no body, so a 400 or an unknown id's 404 shows that the guard let the caller in. */
function getOutcome({ status, body }: Response, isExistingRecord: boolean) {
  if (status === 401) return 'unauthorized';
  if (status === 403 && body.code === 'forbidden') return 'forbidden';
  // Anyone with a transfer's link can view it, so accepting it names the cause instead of a 404.
  if (isExistingRecord && (status === 404 || body.code === 'wrong_recipient')) return 'not_owner';
  return status < 500 ? 'allowed' : 'server_error';
}

function getExpectedOutcome(rule: AccessRule, caller: Caller) {
  if (rule === 'anyone') return 'allowed';
  if (caller === 'guest') return 'unauthorized';
  if (rule === 'signed_in') return 'allowed';
  if (!Array.isArray(rule)) return 'not_owner';
  return rule.some((role) => role === caller) ? 'allowed' : 'forbidden';
}

it('lists every registered route', async () => {
  expect((await listRegisteredRoutes()).sort()).toEqual(Object.keys(ACCESS_TABLE).sort());
});

it.each(Object.entries(ACCESS_TABLE))('enforces the access rule of %s', async (route, rule) => {
  const owner = await createVisitor();
  const isOwned = typeof rule === 'object' && 'createOwnedRecord' in rule;
  const { id } = isOwned ? await rule.createOwnedRecord(owner) : { id: randomUUID() };

  const outcomes = {};
  const expectedOutcomes = {};
  for (const caller of CALLERS) {
    outcomes[caller] = getOutcome(
      await callRoute(await createCallerApi(caller), route, id),
      isOwned,
    );
    expectedOutcomes[caller] = getExpectedOutcome(rule, caller);
  }

  expect(outcomes).toEqual(expectedOutcomes);
  if (isOwned) await callRoute(owner.api, route, id).expect(200);
});
