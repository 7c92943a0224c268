import { z } from 'zod';
import { emailSchema, idSchema, poiIdSchema, timestampSchema } from '../common/schemas.js';
import { staffTicketSchema, ticketSummarySchema } from '../tickets/tickets.dto.js';
import { scanResultEnum } from './scans.table.js';

export const gateAssignmentSchema = z
  .object({
    eventId: idSchema.describe('The event that this gate admits to'),
    gatePoiId: poiIdSchema,
  })
  .meta({ id: 'GateAssignment' });

export const scanRequestSchema = gateAssignmentSchema
  .extend({ code: z.string().trim().max(4096) })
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

export const ticketLookupQuerySchema = z.object({ email: emailSchema, eventId: idSchema });

export const ticketLookupSchema = z
  .object({ holderName: z.string().nullable(), items: z.array(staffTicketSchema) })
  .meta({ id: 'TicketLookup' });

export type GateAssignment = z.infer<typeof gateAssignmentSchema>;
export type TicketLookupQuery = z.infer<typeof ticketLookupQuerySchema>;
export type TicketLookupResponse = z.infer<typeof ticketLookupSchema>;
export type ScanRequest = z.infer<typeof scanRequestSchema>;
export type ScanResponse = z.infer<typeof scanSchema>;
