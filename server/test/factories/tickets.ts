import { eq } from 'drizzle-orm';
import type { Response, Test } from 'supertest';
import { getOnlyRow } from '../../src/database/database.js';
import type { Event, TicketType } from '../../src/events/events.table.js';
import type { ScanResponse } from '../../src/scans/scans.dto.js';
import { createEntryCode } from '../../src/tickets/entry-code.js';
import { type Ticket, tickets } from '../../src/tickets/tickets.table.js';
import { clock, database, standIns } from '../support/test-server.js';
import { createPoi } from './pois.js';
import { createTicketType } from './events.js';
import { createStaffMember, createVisitor, type TestUser } from './users.js';

interface TicketOptions {
  owner?: TestUser;
  event?: Event;
  ticketType?: TicketType;
}

export interface TestTicket extends Ticket {
  eventId: string;
}

export function startCheckout(buyer: TestUser, ticketType: TicketType, quantity = 1): Test {
  return buyer.api.post('/purchases').send({ ticketTypeId: ticketType.id, quantity });
}

/** Pays at the stand-in gateway and confirms, as the app does. */
export function payPurchase(buyer: TestUser, purchaseId: string): Test {
  standIns.paymentGateway.finishPayment(purchaseId, 'paid');
  return buyer.api.post(`/purchases/${purchaseId}/confirm`);
}

export async function createTickets(
  quantity: number,
  options: TicketOptions = {},
): Promise<TestTicket[]> {
  const owner = options.owner ?? (await createVisitor());
  const ticketType = options.ticketType ?? (await createTicketType({ event: options.event }));
  const { body } = await startCheckout(owner, ticketType, quantity).expect(201);
  await payPurchase(owner, body.purchase.id).expect(200);
  const rows = await database
    .select()
    .from(tickets)
    .where(eq(tickets.purchaseId, body.purchase.id));
  return rows.map((ticket) => ({ ...ticket, eventId: ticketType.eventId }));
}

export async function createTicket(options: TicketOptions = {}): Promise<TestTicket> {
  return getOnlyRow(await createTickets(1, options));
}

/** Scans as a new gate staff member at a new gate. */
export async function scanEntryCode(code: string, eventId: string): Promise<Response> {
  const staffMember = await createStaffMember('gate');
  const gate = await createPoi({ type: 'gate' });
  return staffMember.api.post('/staff/scans').send({ code, eventId, gatePoiId: gate.id });
}

/** Scans the ticket's current entry code at a gate of its event, and returns the scan. */
export async function scanTicket(ticket: TestTicket): Promise<ScanResponse> {
  return (await scanEntryCode(createEntryCode(ticket, clock.getTime()), ticket.eventId)).body;
}
