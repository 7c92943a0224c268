import { z } from 'zod';
import { idSchema, poiIdSchema, timestampSchema } from '../common/schemas.js';
import { ticketSummarySchema } from '../tickets/tickets.dto.js';
import { scanResultEnum } from './scans.table.js';

export const scanRequestSchema = z
  .object({
    code: z.string().trim().max(4096),
    eventId: idSchema.describe('The event that this gate admits to'),
    gatePoiId: poiIdSchema,
  })
  .meta({ id: 'ScanRequest' });

export const scanSchema = z
  .object({
    id: idSchema,
    result: z.enum(scanResultEnum.enumValues),
    ticket: ticketSummarySchema.nullable(),
    admittedAt: timestampSchema.nullable(),
    admittedGatePoiId: z.string().nullable(),
  })
  .meta({ id: 'Scan' });

export type ScanRequest = z.infer<typeof scanRequestSchema>;
export type ScanResponse = z.infer<typeof scanSchema>;
