import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from './schemas.js';

/** A row's position in a list that is sorted by time and then id, both descending. */
interface Cursor {
  time: Date;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const cursorSchema = z
  .string()
  .regex(/^\d{1,13}_[\da-f-]{36}$/, 'must be the nextCursor of a previous page')
  .transform((text) => {
    const [milliseconds, id] = text.split('_');
    return { time: new Date(Number(milliseconds)), id };
  })
  .pipe(z.object({ time: z.date(), id: idSchema }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(50).default(20),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema(itemSchema: z.ZodType, id: string): z.ZodType {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** Selects the rows after `cursor`. Unlike an offset, it is unaffected by newer rows. */
export function isAfterCursor(
  timeColumn: Column,
  idColumn: Column,
  cursor: Cursor | undefined,
): SQL | undefined {
  return cursor && sql`(${timeColumn}, ${idColumn}) < (${cursor.time}, ${cursor.id})`;
}

/** `rows` comes from a query for limit + 1 rows; the extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => Cursor,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  const cursor = lastRow && getCursor(lastRow);
  return {
    items: rows.slice(0, limit),
    nextCursor: cursor ? `${cursor.time.getTime()}_${cursor.id}` : null,
  };
}
