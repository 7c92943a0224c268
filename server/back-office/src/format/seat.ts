import type { Schemas } from '../api/types';

/** Grandstand 114 · Row F · Seat 7 */
export function formatSeat({ ticketTypeName, row, seat }: Schemas['TicketSummary']): string {
  return row ? `${ticketTypeName} · Row ${row} · Seat ${seat}` : ticketTypeName;
}
