import { z } from 'zod';
import type { RequestCategory, ServiceRequestInput } from '@/types/requests';
import type { Ticket } from '@/types/tickets';
import { hasEventEnded } from './events';
import { formatSection } from './tickets';

const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 500;
const MAX_LOCATION_LENGTH = 120;

export type RequestLocation = Pick<ServiceRequestInput, 'locationText' | 'lat' | 'lng'>;

/** Counts as the server does: code points after trimming, with CRLF as one. */
export function countCharacters(text: string): number {
  return Array.from(text.replaceAll('\r\n', '\n').trim()).length;
}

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
  photoUri: z.string().nullable(),
});

export type RequestFormValues = z.infer<typeof requestFormSchema>;

/** "Section 114, Row F, Seat 7" for a ticket whose event is under way, otherwise undefined. */
export function describeCurrentSeat(tickets: Ticket[], nowMs: number): string | undefined {
  const ticket = tickets.find(
    ({ state, event }) =>
      state !== 'void' && Date.parse(event.gatesOpenAt) <= nowMs && !hasEventEnded(event, nowMs),
  );
  if (!ticket) return undefined;
  const section = formatSection(ticket.section);
  return ticket.row === null ? section : `${section}, Row ${ticket.row}, Seat ${ticket.seat}`;
}
