import { z } from 'zod';
import { timestampSchema } from '../common/schemas.js';
import { createUncountedStaffListSchema } from '../common/staff-list.js';

const auditEntrySchema = z
  .object({
    id: z.int(),
    actorEmail: z.string().nullable().describe('Null for a command run on the server'),
    resource: z.string(),
    action: z.string(),
    recordId: z.string().nullable(),
    recordName: z.string().nullable(),
    values: z.record(
      z.string(),
      z.union([z.boolean(), z.number(), z.string(), z.array(z.string())]),
    ),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });

export const auditEntryListSchema = createUncountedStaffListSchema(
  auditEntrySchema,
  'AuditEntryList',
);

export type AuditEntryResponse = z.infer<typeof auditEntrySchema>;
