import type { Test } from 'supertest';
import type { Event } from '../../src/events/events.table.js';
import type { TicketResponse } from '../../src/tickets/tickets.dto.js';
import type { TransferResponse } from '../../src/transfers/transfers.dto.js';
import { createTicket, type TestTicket } from './tickets.js';
import { createEmailAddress, createVisitor, type TestUser } from './users.js';

interface PendingTransfer {
  sender: TestUser;
  recipient: TestUser;
  ticket: TestTicket;
  transfer: TransferResponse;
}

export function sendTickets(
  sender: TestUser,
  tickets: { id: string }[],
  toEmail = createEmailAddress(),
  note?: string,
): Test {
  const ticketIds = tickets.map(({ id }) => id);
  return sender.api.post('/transfers').send({ ticketIds, toEmail, note });
}

export async function createPendingTransfer(
  options: { event?: Event; note?: string; senderName?: string } = {},
): Promise<PendingTransfer> {
  const sender = await createVisitor({ displayName: options.senderName ?? 'Dana Whitfield' });
  const recipient = await createVisitor();
  const ticket = await createTicket({ owner: sender, event: options.event });
  const { body } = await sendTickets(sender, [ticket], recipient.email, options.note).expect(201);
  return { sender, recipient, ticket, transfer: body };
}

export function acceptTransfer(user: TestUser, transfer: { id: string }): Test {
  return user.api.post(`/transfers/${transfer.id}/accept`);
}

export function cancelTransfer(user: TestUser, transfer: { id: string }): Test {
  return user.api.post(`/transfers/${transfer.id}/cancel`);
}

export async function listTickets(owner: TestUser): Promise<TicketResponse[]> {
  const { body } = await owner.api.get('/tickets').expect(200);
  return body.items;
}
