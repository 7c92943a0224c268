import { z } from 'zod';
import { createTextSchema, timestampSchema } from '../common/schemas.js';

// jsonb rejects an unpaired surrogate, which a phone produces by cutting an emoji in half.
function createPinTextSchema(maxLength: number): z.ZodNullable<z.ZodString> {
  return createTextSchema(1, maxLength)
    .overwrite((text) => Buffer.from(text).toString())
    .nullable();
}

const carPinSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  note: createPinTextSchema(200),
  level: createPinTextSchema(20).describe('As signposted in the lot'),
  pinnedAt: timestampSchema,
});

export const carPinChangeSchema = z
  .object({
    pin: carPinSchema.nullable().describe('Null clears the pin'),
    changedAt: timestampSchema.describe('When the visitor made the change. The latest one wins.'),
  })
  .meta({ id: 'CarPinChange' });

export const carPinStateSchema = z
  .object({
    pin: carPinSchema.meta({ id: 'CarPin' }).nullable(),
    changedAt: timestampSchema.nullable().describe('Null when no pin was ever set'),
  })
  .meta({ id: 'CarPinState' });

export type CarPin = z.infer<typeof carPinSchema>;
export type CarPinChange = z.infer<typeof carPinChangeSchema>;
export type CarPinStateResponse = z.infer<typeof carPinStateSchema>;
