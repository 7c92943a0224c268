import { z } from 'zod';
import { createTextSchema } from './schemas.js';

/** The query of every GET /staff/<resource>. A resource extends it with its own filters. */
export const staffListQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
  perPage: z.coerce.number().int().min(1).max(200).default(25),
  search: createTextSchema(0, 254).optional(),
});

export type StaffListQuery = z.infer<typeof staffListQuerySchema>;

export interface StaffList<Item> {
  items: Item[];
  total: number;
}

/** For a table that grows with the crowd, where a total would read every row. */
export interface UncountedStaffList<Item> {
  items: Item[];
  hasNextPage: boolean;
}

export function createStaffListSchema(itemSchema: z.ZodType, id: string): z.ZodType {
  return z.object({ items: z.array(itemSchema), total: z.int() }).meta({ id });
}

export function createUncountedStaffListSchema(itemSchema: z.ZodType, id: string): z.ZodType {
  return z.object({ items: z.array(itemSchema), hasNextPage: z.boolean() }).meta({ id });
}

/** Reads one row more than perPage, which tells whether another page follows. */
export async function findUncountedPage<Item>(
  query: StaffListQuery,
  findRows: (limit: number, offset: number) => PromiseLike<Item[]>,
): Promise<UncountedStaffList<Item>> {
  const rows = await findRows(query.perPage + 1, getPageOffset(query));
  return { items: rows.slice(0, query.perPage), hasNextPage: rows.length > query.perPage };
}

export function getPageOffset({ page, perPage }: StaffListQuery): number {
  return (page - 1) * perPage;
}

/** An ILIKE pattern that matches `search` literally, anywhere in the value. */
export function createSearchPattern(search: string): string {
  return `%${search.replace(/[\\%_]/g, '\\$&')}%`;
}
