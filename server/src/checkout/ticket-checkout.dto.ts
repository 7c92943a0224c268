import { z } from 'zod';
import { idSchema } from '../common/schemas.js';
import { purchaseSchema } from '../purchases/purchases.dto.js';

const MAX_TICKETS_PER_PURCHASE = 8;

export const ticketCheckoutRequestSchema = z
  .object({
    ticketTypeId: idSchema,
    quantity: z.int().min(1).max(MAX_TICKETS_PER_PURCHASE),
  })
  .meta({ id: 'TicketCheckoutRequest' });

export const ticketCheckoutSchema = z
  .object({
    purchase: purchaseSchema,
    seats: z.array(z.object({ row: z.string().nullable(), seat: z.string().nullable() })),
    isSeatedTogether: z.boolean(),
  })
  .meta({ id: 'TicketCheckout' });

export type TicketCheckoutRequest = z.infer<typeof ticketCheckoutRequestSchema>;
export type TicketCheckoutResponse = z.infer<typeof ticketCheckoutSchema>;
