import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas.js';
import { eventSummarySchema } from '../events/events.dto.js';
import { ticketStateEnum } from './tickets.table.js';

export const ticketSummarySchema = z
  .object({
    id: idSchema,
    event: eventSummarySchema,
    ticketTypeName: z.string(),
    section: z.string(),
    row: z.string().nullable(),
    seat: z.string().nullable(),
    isAccessible: z.boolean(),
    seatPoiId: z.string(),
    gateName: z.string(),
  })
  .meta({ id: 'TicketSummary' });

const ticketSchema = ticketSummarySchema
  .extend({
    state: z.enum(ticketStateEnum.enumValues),
    entrySecret: z.string().nullable().describe('Null once the ticket can no longer admit'),
    transferExpiresAt: timestampSchema.nullable(),
    admittedAt: timestampSchema.nullable(),
    purchasedAt: timestampSchema,
  })
  .meta({ id: 'Ticket' });

export const staffTicketSchema = ticketSummarySchema
  .extend({ state: z.enum(ticketStateEnum.enumValues), admittedAt: timestampSchema.nullable() })
  .meta({ id: 'StaffTicket' });

export const ticketListSchema = z
  .object({ items: z.array(ticketSchema) })
  .meta({ id: 'TicketList' });

export type TicketSummaryResponse = z.infer<typeof ticketSummarySchema>;
export type TicketResponse = z.infer<typeof ticketSchema>;
export type TicketListResponse = z.infer<typeof ticketListSchema>;
export type StaffTicketResponse = z.infer<typeof staffTicketSchema>;
