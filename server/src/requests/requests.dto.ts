import { z } from 'zod';
import { createPageSchema } from '../common/cursor.js';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { createStaffListSchema, staffListQuerySchema } from '../common/staff-list.js';
import { requestCategoryEnum, requestStatusEnum } from './requests.table.js';

export const MAX_PHOTO_MEGABYTES = 5;

const categorySchema = z.enum(requestCategoryEnum.enumValues).meta({ id: 'RequestCategory' });
const statusSchema = z.enum(requestStatusEnum.enumValues).meta({ id: 'RequestStatus' });

/** Multipart encoding turns each line feed into CRLF, which must still count as 1 character. */
function normalizeLineBreaks(value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\r\n', '\n') : value;
}

/** A multipart field is always a string. z.coerce would read an empty one as 0. */
function parseNumericField(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const serviceRequestInputSchema = z
  .object({
    category: categorySchema,
    description: z.preprocess(normalizeLineBreaks, createTextSchema(10, 500)),
    locationText: createTextSchema(0, 120).default(''),
    lat: z.preprocess(parseNumericField, z.number().min(-90).max(90)).optional(),
    lng: z.preprocess(parseNumericField, z.number().min(-180).max(180)).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    error: 'lat and lng must be sent together',
  })
  .meta({ id: 'ServiceRequestInput' });

export const serviceRequestSchema = z
  .object({
    id: idSchema,
    idempotencyKey: idSchema.describe('Matches the request to its entry in the app’s queue'),
    category: categorySchema,
    status: statusSchema,
    description: z.string(),
    locationText: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    photoUrl: z.string().nullable().describe('Requires the bearer token'),
    replies: z.array(z.object({ text: z.string(), at: timestampSchema })),
    createdAt: timestampSchema,
    startedAt: timestampSchema.nullable(),
    resolvedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ServiceRequest' });

export const serviceRequestPageSchema = createPageSchema(
  serviceRequestSchema,
  'ServiceRequestPage',
);

export const staffRequestSchema = serviceRequestSchema
  .omit({ idempotencyKey: true })
  .extend({ visitorName: z.string(), visitorEmail: z.string() })
  .meta({ id: 'StaffRequest' });

export const staffRequestListSchema = createStaffListSchema(staffRequestSchema, 'StaffRequestList');

export const staffRequestQuerySchema = staffListQuerySchema.extend({
  status: z.enum(['unresolved', 'resolved']).default('unresolved'),
});

/** At 4 bytes per code point, the text still fits the 4 KB payload of a push. */
export const replyInputSchema = z
  .object({ text: createTextSchema(1, 500) })
  .meta({ id: 'RequestReplyInput' });

export type ServiceRequestInput = z.infer<typeof serviceRequestInputSchema>;
export type ServiceRequestResponse = z.infer<typeof serviceRequestSchema>;
export type StaffRequestResponse = z.infer<typeof staffRequestSchema>;
export type StaffRequestQuery = z.infer<typeof staffRequestQuerySchema>;
export type ReplyInput = z.infer<typeof replyInputSchema>;
