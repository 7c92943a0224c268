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

export function getScanResult(
  code: EntryCode,
  { ticket, event }: TicketDetails,
  gateEventId: string,
  now: Date,
): ScanResult {
  if (!hasValidSignature(code, ticket.entrySecret)) return 'invalid_signature';
  if (event.id !== gateEventId) return 'wrong_event';
  const result = RESULT_BY_TICKET_STATE[getTicketState(ticket, now)];
  return result === 'admitted' && !isCurrentCode(code, now) ? 'expired_code' : result;
}
