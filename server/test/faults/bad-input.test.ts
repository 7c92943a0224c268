import type { InjectOptions } from 'fastify';
import { seedDatabase } from '../../dev/seed/seed-database.js';
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { createStaffMember } from '../factories/users.js';
import { app, standIns } from '../support/test-server.js';
import { createExamples } from './input-examples.js';
import { createRequestVariants, createValidRequest, type Operation } from './operation-requests.js';

/** Variants whose refusal is the route's normal result, which it sends with a status below 400. */
const REFUSALS_BELOW_400: Record<string, RegExp> = {
  // The gate shows unknown_ticket for any text that a scanner reads.
  'POST /staff/scans': /^body code = "NUL/,
  // The preview lists the file's problems.
  'POST /staff/race-cards/preview': /^body csv = "NUL/,
  // The browser returns to the app with an error parameter.
  'GET /auth/social/{provider}/callback': /^query (code|iss|error|user) = /,
  'POST /auth/social/{provider}/callback': /^body (code|iss|error|user) = /,
};

/** The document's operations with each $ref inlined, and the web pages that it omits. */
function listOperations(): Operation[] {
  const { paths, components } = createOpenApiDocument(app);
  const inlineReferences = (node: object) =>
    JSON.parse(JSON.stringify(node), (_key, value) =>
      value?.$ref ? inlineReferences(components.schemas[value.$ref.split('/').at(-1)]) : value,
    );
  const parameters = [{ name: 'id', in: 'path', required: true, schema: { format: 'uuid' } }];
  const { requestBody } = paths['/auth/verify'].post;
  const pagePaths = {
    '/accept/{id}': { get: { parameters }, post: { parameters, requestBody } },
    '/accept/{id}/code': { post: { parameters } },
  };
  return Object.entries({ ...paths, ...pagePaths }).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters, requestBody }]) =>
      inlineReferences({ method: method.toUpperCase(), path, parameters, requestBody }),
    ),
  );
}

function sendRequest(token: string, { headers, ...request }: InjectOptions) {
  return app.inject({ ...request, headers: { ...headers, authorization: `Bearer ${token}` } });
}

const operationsWithInput = listOperations()
  .filter(({ parameters, requestBody }) => parameters?.length || requestBody)
  .map((operation) => [`${operation.method} ${operation.path}`, operation] as const);

beforeAll(() => seedDatabase(app, standIns.url));

it.each(operationsWithInput)('answers bad input to %s with a 4xx', async (route, operation) => {
  const admin = await createStaffMember('admin');
  const examples = await createExamples(operation, admin);

  const failures: string[] = [];
  for (const { label, request, isInvalid } of createRequestVariants(operation, examples)) {
    const { statusCode } = await sendRequest(admin.token, request);
    const needs4xx = isInvalid && !REFUSALS_BELOW_400[route]?.test(label);
    if (statusCode >= 500 || (needs4xx && statusCode < 400))
      failures.push(`${label}: ${statusCode}`);
  }
  const validResponse = await sendRequest(admin.token, createValidRequest(operation, examples));

  expect(failures).toEqual([]);
  // Otherwise each variant could have been refused for another reason than its changed value.
  expect(validResponse.body).not.toMatch(/"code":"(invalid_request|unauthorized|server_error)"/);
});

it.each([
  ['an invalid percent-encoding', { url: '/events/%E0%A4%A' }],
  ['an unknown path with a NUL character', { url: '/%00' }],
  ['a NUL character in a static file path', { url: '/back-office/%00' }],
  ['a long token', { url: '/tickets', headers: { authorization: `Bearer ${'x'.repeat(8000)}` } }],
])('answers %s with a 4xx', async (_description, request) => {
  expect(String((await app.inject(request)).statusCode)).toMatch(/^4/);
});
