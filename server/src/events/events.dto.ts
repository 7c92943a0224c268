import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas.js';

export const eventSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    imageUrl: z.string().nullable(),
    gatesOpenAt: timestampSchema,
    startsAt: timestampSchema,
    endsAt: timestampSchema,
  })
  .meta({ id: 'EventSummary' });

const ticketTypeSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    description: z.string(),
    section: z.string(),
    isStanding: z.boolean(),
    isAccessible: z.boolean(),
    priceCents: z.int(),
    remaining: z.int(),
  })
  .meta({ id: 'TicketType' });

export const eventSchema = eventSummarySchema
  .extend({
    description: z.string(),
    onSale: z.boolean(),
    venueZoneIds: z.array(z.string()).describe('Ids of the section POIs that the event sells'),
    ticketTypes: z.array(ticketTypeSchema),
  })
  .meta({ id: 'Event' });

export const eventListSchema = z.object({ items: z.array(eventSchema) }).meta({ id: 'EventList' });

export type EventSummaryResponse = z.infer<typeof eventSummarySchema>;
export type EventResponse = z.infer<typeof eventSchema>;
export type EventListResponse = z.infer<typeof eventListSchema>;
