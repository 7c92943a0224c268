import { addMilliseconds, DAY_MS, HOUR_MS } from '../common/time.js';
import type { Event } from '../events/events.table.js';
import { ConflictProblem, ProblemException } from '../http/problem.js';
import { getTicketState } from '../tickets/ticket-state.js';
import type { TicketDetails } from '../tickets/tickets.repository.js';
import type { Ticket, TicketState } from '../tickets/tickets.table.js';
import type { TransferDetails } from './transfers.repository.js';
import type { Transfer, TransferState } from './transfers.table.js';

const CUTOFF_BEFORE_GATES_MS = 2 * HOUR_MS;
const MAX_PENDING_MS = 72 * HOUR_MS;

export const RATE_LIMIT_WINDOW_MS = DAY_MS;
const MAX_TRANSFERS_PER_WINDOW = 50;
const MAX_TRANSFERS_PER_MAILBOX_PER_WINDOW = 5;

const REFUSAL_BY_TICKET_STATE: Record<Exclude<TicketState, 'active'>, string> = {
  transfer_pending: 'A ticket is already being transferred. Cancel that transfer first.',
  used: 'A ticket has already been used for entry.',
  void: 'A ticket is no longer valid.',
};

export function assertTransferable({ ticket, event }: TicketDetails, now: Date): void {
  const state = getTicketState(ticket, now);
  if (state !== 'active') {
    throw new ConflictProblem(`ticket_${state}`, REFUSAL_BY_TICKET_STATE[state]);
  }
  if (addMilliseconds(now, CUTOFF_BEFORE_GATES_MS) >= event.gatesOpenAt) {
    throw new ConflictProblem('transfers_closed', 'Transfers close 2 hours before gates open.');
  }
}

/** `recentAddresses` has one entry per transfer that the sender made in RATE_LIMIT_WINDOW_MS. */
export function assertWithinRateLimit(recentAddresses: string[], toEmail: string): void {
  if (recentAddresses.length >= MAX_TRANSFERS_PER_WINDOW) {
    throw createRateLimitProblem(`${MAX_TRANSFERS_PER_WINDOW} transfers a day`);
  }
  const mailbox = getMailbox(toEmail);
  const mailboxCount = recentAddresses.filter((address) => getMailbox(address) === mailbox).length;
  if (mailboxCount >= MAX_TRANSFERS_PER_MAILBOX_PER_WINDOW) {
    throw createRateLimitProblem(
      `${MAX_TRANSFERS_PER_MAILBOX_PER_WINDOW} transfers a day to the same person`,
    );
  }
}

export function calculateExpiry({ gatesOpenAt }: Event, now: Date): Date {
  const latestExpiry = addMilliseconds(now, MAX_PENDING_MS);
  return gatesOpenAt < latestExpiry ? gatesOpenAt : latestExpiry;
}

/** A pending transfer ends at expiresAt or with its last valid ticket, before any job has run. */
export function getTransferState({ transfer, tickets }: TransferDetails, now: Date): TransferState {
  if (transfer.state !== 'pending') return transfer.state;
  if (tickets.every(({ ticket }) => ticket.state === 'void')) return 'cancelled';
  return transfer.expiresAt <= now ? 'expired' : 'pending';
}

/** False once the ticket was voided, or was used or sent again after `transfer` expired. */
export function isHeldByTransfer(ticket: Ticket, transfer: Transfer): boolean {
  return (
    ticket.state === 'transfer_pending' &&
    ticket.transferExpiresAt?.getTime() === transfer.expiresAt.getTime()
  );
}

/** Providers deliver s.am+1@example.com to the mailbox of sam@example.com. */
function getMailbox(address: string): string {
  return address.replace(/\+[^@]*|\.(?=.*@)/g, '');
}

function createRateLimitProblem(limitText: string): ProblemException {
  const detail = `You can send up to ${limitText}. Try again tomorrow.`;
  return new ProblemException(429, 'too_many_transfers', detail);
}
