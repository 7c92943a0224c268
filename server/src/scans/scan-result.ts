import { type EntryCode, hasValidSignature, isCurrentCode } from '../tickets/entry-code.js';
import { getTicketState } from '../tickets/ticket-state.js';
import type { TicketDetails } from '../tickets/tickets.repository.js';
import type { TicketState } from '../tickets/tickets.table.js';
import type { ScanResult } from './scans.table.js';

const RESULT_BY_TICKET_STATE: Record<TicketState, ScanResult> = {
  active: 'admitted',
  used: 'already_admitted',
  transfer_pending: 'transfer_pending',
  void: 'void',
};

/** `code` is undefined when staff admit a ticket that they looked up. */
export function getScanResult(
  code: EntryCode | undefined,
  { ticket, event }: TicketDetails,
  gateEventId: string,
  now: Date,
): ScanResult {
  if (code && !hasValidSignature(code, ticket.entrySecret)) return 'invalid_signature';
  if (event.id !== gateEventId) return 'wrong_event';
  const result = RESULT_BY_TICKET_STATE[getTicketState(ticket, now)];
  return result === 'admitted' && code && !isCurrentCode(code, now) ? 'expired_code' : result;
}
