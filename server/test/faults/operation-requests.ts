import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import {
  createExample,
  createValueVariants,
  createVariants,
  type Examples,
  type Schema,
} from './schema-values.js';

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data';
const OVERSIZED_BODY = JSON.stringify({ text: 'x'.repeat(300_000) });
const MALFORMED_BODIES = [
  [JSON_TYPE, ''],
  [JSON_TYPE, '{"unterminated":'],
  [JSON_TYPE, '{"__proto__":{"isAdmin":true}}'],
  [JSON_TYPE, `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  [JSON_TYPE, OVERSIZED_BODY],
  ['text/plain', 'text'],
  ['application/xml', '<text/>'],
  [MULTIPART_TYPE, 'no boundary'],
  [`${MULTIPART_TYPE}; boundary=a`, '--a\r\nContent-Disposition: form-data; name="a"\r\n\r\ncut'],
];

export interface Operation {
  method: string;
  path: string;
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

/** Parameter values by name, and `body`. */
type Input = Record<string, unknown>;

interface RequestVariant {
  label: string;
  request: InjectOptions;
  isInvalid: boolean;
}

export function createValidRequest(operation: Operation, examples: Examples): InjectOptions {
  return createRequest(operation, createValidInput(operation, examples));
}

/** Each request differs from the valid one in a single value. */
export function createRequestVariants(operation: Operation, examples: Examples): RequestVariant[] {
  const input = createValidInput(operation, examples);
  const parameterVariants = (operation.parameters ?? []).flatMap(({ name, schema, ...rest }) =>
    createValueVariants(schema)
      // HTTP has a server ignore an optional header that it cannot read, such as If-None-Match.
      .map((variant) =>
        rest.in === 'header' && !rest.required ? { ...variant, isInvalid: false } : variant,
      )
      .map(({ label, value, isInvalid }) => ({
        label: `${rest.in} ${name} ${label}`,
        request: createRequest(operation, { ...input, [name]: value }),
        isInvalid,
      })),
  );
  const repeatedQueryVariants = (operation.parameters ?? [])
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => ({
      label: `query ${name} repeated`,
      request: createRequest(operation, { ...input, [name]: ['1', '2'] }),
      isInvalid: true,
    }));
  return [
    ...parameterVariants,
    ...repeatedQueryVariants,
    ...createBodyVariants(operation, input, examples),
  ];
}

function createBodyVariants(operation: Operation, input: Input, examples: Examples) {
  const [contentType, schema] = getBodySchema(operation);
  if (!schema) return [];
  const valueVariants =
    contentType === JSON_TYPE
      ? createVariants(schema, input.body, examples)
      : Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
          createValueVariants(property).map((variant) => ({
            ...variant,
            label: `${key} ${variant.label}`,
            value: { ...(input.body as object), [key]: variant.value },
          })),
        );
  const malformedVariants = MALFORMED_BODIES.map(([type, payload = '']) => {
    const { headers, ...request } = createRequest(operation, input);
    return {
      label: `body ${type} ${payload.slice(0, 20)}`,
      request: { ...request, headers: { ...headers, 'content-type': type }, payload },
      isInvalid: true,
    };
  });
  return [
    ...valueVariants.map(({ label, value, isInvalid }) => ({
      label: `body ${label}`,
      request: createRequest(operation, { ...input, body: value }),
      isInvalid,
    })),
    ...malformedVariants,
  ];
}

function createValidInput(operation: Operation, examples: Examples): Input {
  const [, bodySchema] = getBodySchema(operation);
  const entries = (operation.parameters ?? [])
    .filter((parameter) => parameter.required && parameter.in !== 'header')
    .map(({ name, schema }) => [name, createExample(schema, name, examples)]);
  const body = bodySchema && createExample(bodySchema, '', examples);
  return { ...Object.fromEntries(entries), body };
}

function createRequest(operation: Operation, input: Input): InjectOptions {
  const encodeValue = (value: unknown) => encodeURIComponent(Buffer.from(`${value}`).toString());
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) => encodeValue(input[name]));
  const query = (operation.parameters ?? [])
    .filter(({ name, in: location }) => location === 'query' && name in input)
    .flatMap(({ name }) => [input[name]].flat().map((value) => `${name}=${encodeValue(value)}`));
  const headerEntries = (operation.parameters ?? [])
    .filter((parameter) => parameter.in === 'header')
    .map(({ name }) => [name, encodeValue(input[name] ?? randomUUID())]);
  const { headers, payload } = encodeBody(getBodySchema(operation)[0], input.body);
  return {
    method: operation.method as InjectOptions['method'],
    url: `${path}?${query.join('&')}`,
    headers: { ...headers, ...Object.fromEntries(headerEntries) },
    payload,
  };
}

function encodeBody(contentType: string | undefined, body: unknown): InjectOptions {
  if (!contentType) return {};
  const headers = { 'content-type': contentType };
  if (contentType === JSON_TYPE) return { headers, payload: JSON.stringify(body) };
  const fields = body as Record<string, string>;
  if (contentType !== MULTIPART_TYPE) {
    return { headers, payload: new URLSearchParams(fields).toString() };
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return { payload: form };
}

function getBodySchema({ requestBody }: Operation): [string?, Schema?] {
  const [contentType, media] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  return [contentType, media?.schema];
}
