import type { Ticket, TicketState } from './tickets.table.js';

/** A pending transfer ends at transferExpiresAt, whether or not its expiry job has run. */
export function getTicketState(ticket: Ticket, now: Date): TicketState {
  const hasTransferExpired = ticket.transferExpiresAt !== null && ticket.transferExpiresAt <= now;
  return ticket.state === 'transfer_pending' && hasTransferExpired ? 'active' : ticket.state;
}
