import { z } from 'zod';
import { createTextSchema, emailSchema, idSchema, timestampSchema } from '../common/schemas.js';
import { eventSummarySchema } from '../events/events.dto.js';
import { ticketSummarySchema } from '../tickets/tickets.dto.js';
import { transferStateEnum } from './transfers.table.js';

const MAX_TICKETS_PER_TRANSFER = 40;
const MAX_NOTE_LENGTH = 200;

export const transferRequestSchema = z
  .object({
    ticketIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_TICKETS_PER_TRANSFER)
      .refine((ids) => new Set(ids).size === ids.length, 'must not repeat an id')
      .describe('Tickets of one event'),
    toEmail: emailSchema,
    note: createTextSchema(0, MAX_NOTE_LENGTH).optional(),
  })
  .meta({ id: 'TransferRequest' });

export const transferSchema = z
  .object({
    id: idSchema,
    state: z.enum(transferStateEnum.enumValues),
    viewerRole: z.enum(['sender', 'recipient', 'other']),
    senderName: z.string(),
    toEmail: z.string().describe('Masked when viewerRole is other'),
    note: z.string().nullable(),
    event: eventSummarySchema,
    tickets: z.array(ticketSummarySchema),
    url: z.string().describe('The link that the email and the QR code hold'),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Transfer' });

export const transferListSchema = z
  .object({ items: z.array(transferSchema) })
  .meta({ id: 'TransferList' });

export type TransferRequest = z.infer<typeof transferRequestSchema>;
export type TransferResponse = z.infer<typeof transferSchema>;
export type TransferListResponse = z.infer<typeof transferListSchema>;
