import { z } from 'zod/v3';
import type { RequestCategory, ServiceRequestInput } from '@/types/requests';
import type { Ticket } from '@/types/tickets';
import { countCharacters } from './text';
import { formatSection } from './tickets';

const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 500;
const MAX_LOCATION_LENGTH = 120;

export type RequestLocation = Pick<ServiceRequestInput, 'locationText' | 'lat' | 'lng'>;

export const requestFormSchema = z.object({
  category: z.custom<RequestCategory>(Boolean, 'Choose what this is about.'),
  locationText: z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= MAX_LOCATION_LENGTH,
      `Use at most ${MAX_LOCATION_LENGTH} characters.`,
    ),
  description: z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) >= MIN_DESCRIPTION_LENGTH,
      `Tell us a little more: at least ${MIN_DESCRIPTION_LENGTH} characters.`,
    )
    .refine(
      (text) => countCharacters(text) <= MAX_DESCRIPTION_LENGTH,
      `Use at most ${MAX_DESCRIPTION_LENGTH} characters.`,
    ),
  lat: z.number().optional(),
  lng: z.number().optional(),
  photoUri: z.string().nullable(),
});

export type RequestFormValues = z.infer<typeof requestFormSchema>;

/** "Section 114, Row F, Seat 7", or undefined before the gates of the ticket's event open. */
export function describeCurrentSeat(ticket: Ticket, nowMs: number): string | undefined {
  if (Date.parse(ticket.event.gatesOpenAt) > nowMs) return undefined;
  const section = formatSection(ticket.section);
  return ticket.row === null ? section : `${section}, Row ${ticket.row}, Seat ${ticket.seat}`;
}
