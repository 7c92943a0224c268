import { formatVenueTime } from '../common/venue-time.js';
import { toEventSummaryResponse } from '../events/events.mapper.js';
import { toTicketSummaryResponse } from '../tickets/tickets.mapper.js';
import type { User } from '../users/users.table.js';
import { getTransferState } from './transfer-rules.js';
import type { TransferResponse } from './transfers.dto.js';
import type { TransferDetails } from './transfers.repository.js';
import type { Transfer } from './transfers.table.js';

export interface TransferContext {
  timeZone: string;
  publicUrl: string;
  now: Date;
}

/** Anyone who holds the link can read a transfer, so only its two parties see whole addresses. */
export function toTransferResponse(
  details: TransferDetails,
  viewer: Pick<User, 'email'> | undefined,
  { timeZone, publicUrl, now }: TransferContext,
): TransferResponse {
  const { transfer, sender, event, tickets } = details;
  const state = getTransferState(details, now);
  const viewerRole = getViewerRole(details, viewer?.email);
  const isParty = viewerRole !== 'other';
  return {
    id: transfer.id,
    state,
    viewerRole,
    senderName: sender.displayName || (isParty ? sender.email : maskAddress(sender.email)),
    toEmail: isParty ? transfer.toEmail : maskAddress(transfer.toEmail),
    note: isParty || state === 'pending' ? transfer.note : null,
    event: toEventSummaryResponse(event, timeZone),
    tickets: tickets.map((ticket) => toTicketSummaryResponse(ticket, timeZone)),
    url: new URL(getLinkPath(transfer), publicUrl).href,
    createdAt: formatVenueTime(transfer.createdAt, timeZone),
    expiresAt: formatVenueTime(transfer.expiresAt, timeZone),
  };
}

/** The path of the web page, which the app claims as a universal link. */
export function getLinkPath({ id }: Pick<Transfer, 'id'>): string {
  return `/accept/${id}`;
}

function getViewerRole(
  { transfer, sender }: TransferDetails,
  viewerEmail: string | undefined,
): TransferResponse['viewerRole'] {
  if (viewerEmail === sender.email) return 'sender';
  return viewerEmail === transfer.toEmail ? 'recipient' : 'other';
}

function maskAddress(address: string): string {
  return `${address.charAt(0)}•••${address.slice(address.lastIndexOf('@'))}`;
}
