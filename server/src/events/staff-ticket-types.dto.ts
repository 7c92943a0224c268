import { z } from 'zod';
import { createTextSchema, idSchema, poiIdSchema } from '../common/schemas.js';
import { createStaffListSchema, staffListQuerySchema } from '../common/staff-list.js';

const MAX_STANDING_CAPACITY = 100_000;
const MAX_ROW_COUNT = 200;
const MAX_SEATS_PER_ROW = 500;
const MAX_PRICE_CENTS = 10_000_000;

const seatRowSchema = z.object({
  name: createTextSchema(1, 10),
  seatCount: z.int().min(1).max(MAX_SEATS_PER_ROW),
});

const ticketTypeFieldsSchema = z.object({
  name: createTextSchema(1, 80),
  description: createTextSchema(0, 200).default(''),
  section: createTextSchema(1, 20),
  seatPoiId: poiIdSchema,
  gatePoiId: poiIdSchema,
  isAccessible: z.boolean().default(false),
  priceCents: z
    .int()
    .min(1, 'must be at least $0.01')
    .max(MAX_PRICE_CENTS, 'must be at most $100,000'),
  capacity: z
    .int()
    .min(0)
    .max(MAX_STANDING_CAPACITY)
    .nullish()
    .describe('Read for a standing area only'),
  rows: z
    .array(seatRowSchema)
    .max(MAX_ROW_COUNT)
    .refine(
      (rows) => new Set(rows.map(({ name }) => name)).size === rows.length,
      'two rows have the same name',
    )
    .nullish()
    .describe('Best row first. Read for numbered seats only'),
});

export const ticketTypeChangesSchema = ticketTypeFieldsSchema.meta({ id: 'TicketTypeChanges' });

export const newTicketTypeSchema = ticketTypeFieldsSchema
  .extend({ eventId: idSchema, isStanding: z.boolean() })
  .meta({ id: 'NewTicketType' });

const staffTicketTypeSummarySchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    name: z.string(),
    description: z.string(),
    section: z.string(),
    seatPoiId: z.string(),
    gatePoiId: z.string(),
    isStanding: z.boolean(),
    isAccessible: z.boolean(),
    priceCents: z.int(),
    rowCount: z.int().describe('0 for a standing area'),
    capacity: z.int(),
    soldCount: z.int(),
    heldCount: z.int(),
    admittedCount: z.int(),
  })
  .meta({ id: 'StaffTicketTypeSummary' });

export const staffTicketTypeSchema = staffTicketTypeSummarySchema
  .extend({ rows: z.array(z.object({ name: z.string(), seatCount: z.int() })) })
  .meta({ id: 'StaffTicketType' });

export const staffTicketTypeListSchema = createStaffListSchema(
  staffTicketTypeSummarySchema,
  'StaffTicketTypeList',
);

export const staffTicketTypeQuerySchema = staffListQuerySchema.extend({ eventId: idSchema });

export type TicketTypeChanges = z.infer<typeof ticketTypeChangesSchema>;
export type NewTicketType = z.infer<typeof newTicketTypeSchema>;
export type StaffTicketTypeSummary = z.infer<typeof staffTicketTypeSummarySchema>;
export type StaffTicketType = z.infer<typeof staffTicketTypeSchema>;
export type StaffTicketTypeQuery = z.infer<typeof staffTicketTypeQuerySchema>;
