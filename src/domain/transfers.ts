import { z } from 'zod/v3';
import { HOUR_MS } from '@/constants/time';
import type { EventSummary } from '@/types/events';
import type { Ticket } from '@/types/tickets';
import type { Transfer } from '@/types/transfers';
import { emailSchema, formatEmail } from './email';
import { countCharacters, formatCount } from './text';
import { getTicketStatus, type TicketStatus } from './tickets';
import { formatDate, getVenueNow, TIME_PATTERN } from './venueTime';

export const MAX_NOTE_LENGTH = 200;
const MAX_TICKETS_PER_TRANSFER = 40;
const CUTOFF_BEFORE_GATES_MS = 2 * HOUR_MS;

const DATE_TIME_PATTERN = `ddd, MMM D, ${TIME_PATTERN}`;
const TRANSFER_LINK_PATTERN = /^https?:\/\/[^/]+\/accept\/([\da-f-]{36})$/;

const REFUSAL_BY_STATUS: Record<Exclude<TicketStatus, 'active'>, string> = {
  transfer_pending: 'This ticket is already being transferred.',
  used: 'This ticket has been used for entry.',
  void: 'This ticket was refunded.',
  ended: 'This event has ended.',
};

export interface TransferFormValues {
  ticketIds: string[];
  toEmail: string;
  note: string;
}

export function createTransferFormSchema(senderEmail: string): z.ZodType<TransferFormValues> {
  return z.object({
    ticketIds: z
      .array(z.string())
      .min(1, 'Choose at least one ticket.')
      .max(MAX_TICKETS_PER_TRANSFER, `Send up to ${MAX_TICKETS_PER_TRANSFER} tickets at a time.`),
    toEmail: emailSchema.refine((email) => email !== senderEmail, 'That’s your own email address.'),
    note: z
      .string()
      .trim()
      .refine(
        (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
        `Keep the note to ${MAX_NOTE_LENGTH} characters.`,
      ),
  });
}

/** Why the ticket cannot be transferred, as a sentence for the visitor. Undefined when it can. */
export function getTransferRefusal(ticket: Ticket, nowMs: number): string | undefined {
  const status = getTicketStatus(ticket, nowMs);
  if (status !== 'active') return REFUSAL_BY_STATUS[status];
  const isOpen = nowMs < getCutoffMs(ticket.event);
  return isOpen ? undefined : 'Transfers closed 2 hours before gates open.';
}

/** Fri, Jun 11, 3:00 pm */
export function formatTransferCutoff(event: EventSummary): string {
  return getVenueNow(event.gatesOpenAt, getCutoffMs(event)).format(DATE_TIME_PATTERN);
}

/** Fri, Jun 11, 3:00 pm */
export function formatTransferTime(timestamp: string): string {
  return formatDate(timestamp, DATE_TIME_PATTERN);
}

/** 2 tickets from Dana Whitfield. A sender without a name appears by email address. */
export function formatInvitation({ senderName, tickets }: Transfer): string {
  return `${formatCount(tickets.length, 'ticket')} from ${formatEmail(senderName)}`;
}

/** Applies the expiry, which can pass while the phone is offline. */
export function getTransferState(transfer: Transfer, nowMs: number): Transfer['state'] {
  const hasExpired = transfer.state === 'pending' && Date.parse(transfer.expiresAt) <= nowMs;
  return hasExpired ? 'expired' : transfer.state;
}

export function getPendingTransfers(
  transfers: Transfer[],
  viewerRole: Transfer['viewerRole'],
  nowMs: number,
): Transfer[] {
  return transfers.filter(
    (transfer) =>
      transfer.viewerRole === viewerRole && getTransferState(transfer, nowMs) === 'pending',
  );
}

/** Returns the transfer's id. The link itself is never opened, so its host does not matter. */
export function parseTransferLink(text: string): string | undefined {
  return TRANSFER_LINK_PATTERN.exec(text.trim())?.[1];
}

function getCutoffMs({ gatesOpenAt }: EventSummary): number {
  return Date.parse(gatesOpenAt) - CUTOFF_BEFORE_GATES_MS;
}
