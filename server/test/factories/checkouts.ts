import type { Test } from 'supertest';
import type { StandInPayment } from '../../dev/stand-ins/payment-gateway.js';
import type { TicketType } from '../../src/events/events.table.js';
import { standIns } from '../support/test-server.js';
import { createTicketType } from './events.js';
import { startCheckout } from './tickets.js';
import { createVisitor, type TestUser } from './users.js';

interface TestCheckout {
  buyer: TestUser;
  ticketType: TicketType;
  purchaseId: string;
  /** The gateway's own record: setting its status is the payer's action. */
  payment: StandInPayment;
  confirm: () => Test;
  cancel: () => Test;
}

/** A pending checkout of 2 seats, out of `seatCount` in one row. */
export async function createPendingCheckout(seatCount = 10): Promise<TestCheckout> {
  const buyer = await createVisitor();
  const ticketType = await createTicketType({ rowSeatCounts: [seatCount] });
  const { body } = await startCheckout(buyer, ticketType, 2).expect(201);
  const purchaseId = body.purchase.id;
  const payment = standIns.paymentGateway.findPayment(purchaseId);
  if (!payment) throw new Error(`The gateway has no payment with reference ${purchaseId}`);
  return {
    buyer,
    ticketType,
    purchaseId,
    payment,
    confirm: () => buyer.api.post(`/purchases/${purchaseId}/confirm`),
    cancel: () => buyer.api.post(`/purchases/${purchaseId}/cancel`),
  };
}

export async function countTickets(owner: TestUser): Promise<number> {
  const { body } = await owner.api.get('/tickets').expect(200);
  return body.items.length;
}
