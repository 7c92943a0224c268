import { formatReadableTime } from '../common/venue-time.js';
import type { MailContent } from '../mail/mail-template.js';
import type { TicketSummaryResponse } from '../tickets/tickets.dto.js';
import type { TransferResponse } from './transfers.dto.js';

interface TransferMessage {
  title: string;
  body: string;
}

/** What the viewer of `transfer` is told about its state, by push, in the inbox and by mail. */
export function createTransferMessage(transfer: TransferResponse): TransferMessage {
  const { state, viewerRole, senderName, toEmail, event, tickets } = transfer;
  const countText = tickets.length === 1 ? '1 ticket' : `${tickets.length} tickets`;
  const ticketsText = `${countText} for ${event.name}`;
  const isSender = viewerRole === 'sender';
  const transferText = isSender
    ? `Your transfer of ${ticketsText} to ${toEmail}`
    : `The transfer of ${ticketsText} from ${senderName}`;

  switch (state) {
    case 'pending':
      return {
        title: `${senderName} sent you ${countText}`,
        body: `Accept by ${formatReadableTime(transfer.expiresAt)} to go to ${event.name}.`,
      };
    case 'accepted':
      return {
        title: 'Transfer accepted',
        body: isSender
          ? `${toEmail} accepted ${ticketsText}.`
          : `You accepted ${ticketsText} from ${senderName}. Show the entry code in the Homestretch app at the gate.`,
      };
    case 'cancelled':
      return { title: 'Transfer cancelled', body: `${transferText} was cancelled.` };
    case 'expired':
      return {
        title: 'Transfer expired',
        body: `${transferText} was not accepted in time. ${isSender ? 'You keep' : 'The sender keeps'} the ${tickets.length === 1 ? 'ticket' : 'tickets'}.`,
      };
  }
}

/** The body that the mail and the web page share. */
export function createTransferContent(transfer: TransferResponse): MailContent {
  const { state, event, tickets, note, url } = transfer;
  const { title, body } = createTransferMessage(transfer);
  const isPending = state === 'pending';
  return {
    imageUrl: isPending && event.imageUrl ? new URL(event.imageUrl, url).href : undefined,
    heading: title,
    paragraphs: [body],
    quote: (isPending && note) || undefined,
    facts: [
      { label: 'Event', value: event.name },
      { label: 'Gates open', value: formatReadableTime(event.gatesOpenAt) },
      ...tickets.map((ticket) => ({ label: ticket.ticketTypeName, value: formatSeat(ticket) })),
    ],
  };
}

function formatSeat({ row, seat }: TicketSummaryResponse): string {
  return row === null ? 'Standing' : `Row ${row}, seat ${seat}`;
}
