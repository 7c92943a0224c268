import { z } from 'zod';
import type { AuditEntry, AuditValues } from './audit.table.js';

const ACTION_BY_METHOD: Record<string, string> = { POST: 'create', DELETE: 'delete' };
const MAX_VALUE_COUNT = 20;

// Matches states, roles and timestamps. Free text can name a visitor, so it is never copied.
const tokenSchema = z.string().regex(/^([a-z_]{1,30}|\d{4}-\d\d-\d\d(T[\d:+-]{8,14})?)$/);
const valueSchema = z.union([
  z.boolean(),
  z.number(),
  tokenSchema,
  z.array(tokenSchema).min(1).max(10),
]);

const recordSchema = z
  .object({ id: z.string(), name: z.string(), title: z.string(), displayName: z.string() })
  .partial();

/** `route` is a pattern such as /staff/purchases/:id/refund. */
export function describeRoute(
  method: string,
  route: string,
): Pick<AuditEntry, 'resource' | 'action'> {
  const [resource = '', ...verbs] = route
    .split('/')
    .slice(2)
    .filter((segment) => !segment.startsWith(':'));
  return { resource, action: verbs.join('-') || (ACTION_BY_METHOD[method] ?? 'update') };
}

/** The fields of `body`, each with its saved value where `response` has one. */
export function pickAuditValues(body: unknown, response?: unknown): AuditValues {
  const savedValues = new Map(getEntries(response));
  const entries = getEntries(body).flatMap(([name, value]) => {
    const result = valueSchema.safeParse(savedValues.get(name) ?? value);
    return result.success && /^\w{1,40}$/.test(name) ? [[name, result.data] as const] : [];
  });
  return Object.fromEntries(entries.slice(0, MAX_VALUE_COUNT));
}

export function describeRecord(response: unknown): { id?: string; name?: string } {
  const { id, name, title, displayName } = recordSchema.safeParse(response).data ?? {};
  return { id, name: name ?? title ?? displayName };
}

function getEntries(value: unknown): [string, unknown][] {
  return value instanceof Object ? Object.entries(value).filter(([name]) => name !== 'id') : [];
}
