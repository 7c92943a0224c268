import { z } from 'zod';

export const idSchema = z.uuid();

/** POI ids come from the venue file and are readable: section-114. */
export const poiIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const timestampSchema = z.iso.datetime({ offset: true });

/** A time that staff enter. The bound keeps it inside the range that PostgreSQL can parse. */
export const scheduledTimestampSchema = timestampSchema.refine(
  (timestamp) => timestamp.startsWith('20'),
  'must be in the years 2000 to 2099',
);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Trimmed text whose length is counted in Unicode code points. PostgreSQL cannot store NUL. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !text.includes('\0'), 'must not contain NUL characters')
    .refine((text) => {
      const codePointCount = Array.from(text).length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    }, `must have ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}
