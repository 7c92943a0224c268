import { z } from 'zod';
import { createTextSchema, idSchema, scheduledTimestampSchema } from '../common/schemas.js';
import { createStaffListSchema, staffListQuerySchema } from '../common/staff-list.js';
import { eventSummarySchema } from './events.dto.js';

const instantSchema = scheduledTimestampSchema.transform((timestamp) => new Date(timestamp));

export const staffEventSchema = eventSummarySchema
  .extend({
    description: z.string(),
    imageId: idSchema.nullable(),
    onSale: z.boolean(),
    hasEnded: z.boolean(),
    capacity: z.int(),
    soldCount: z.int(),
    admittedCount: z.int(),
  })
  .meta({ id: 'StaffEvent' });

export const staffEventListSchema = createStaffListSchema(staffEventSchema, 'StaffEventList');

export const staffEventQuerySchema = staffListQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).optional(),
});

export const eventChangesSchema = z
  .object({
    name: createTextSchema(1, 80),
    description: createTextSchema(0, 2000).default(''),
    imageId: idSchema.nullable().default(null),
    gatesOpenAt: instantSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    onSale: z.boolean(),
  })
  .refine(({ gatesOpenAt, startsAt }) => gatesOpenAt <= startsAt, {
    path: ['startsAt'],
    error: 'must not be before the gates open',
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    error: 'must be after the start',
  })
  .meta({ id: 'EventChanges' });

export const newEventSchema = eventChangesSchema
  .safeExtend({
    templateEventId: idSchema.nullish().describe('The event whose ticket types are copied'),
  })
  .meta({ id: 'NewEvent' });

export type StaffEventResponse = z.infer<typeof staffEventSchema>;
export type StaffEventQuery = z.infer<typeof staffEventQuerySchema>;
export type EventChanges = z.infer<typeof eventChangesSchema>;
export type NewEvent = z.infer<typeof newEventSchema>;
