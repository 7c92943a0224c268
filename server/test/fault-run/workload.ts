import { eq } from 'drizzle-orm';
import type { TicketType } from '../../src/events/events.table.js';
import type { MenuItem } from '../../src/food/stands.table.js';
import { createEntryCode } from '../../src/tickets/entry-code.js';
import { tickets } from '../../src/tickets/tickets.table.js';
import { createCheckoutBody } from '../factories/food.js';
import { createEmailAddress, createVisitor, type TestUser } from '../factories/users.js';
import { database, standIns } from '../support/test-server.js';
import type { RetryingClient } from './retrying-client.js';

interface Fixtures {
  admin: TestUser;
  ticketType: TicketType;
  /** Sells out, so that buyers compete for released seats and late payments are refunded. */
  scarceTicketType: TicketType;
  menuItem: MenuItem;
}

/** Visitors' scenarios in a fixed rotation, with a record of what the server acknowledged. */
export class Workload {
  readonly chargedPurchaseIds: string[] = [];
  readonly refundedPurchaseIds: string[] = [];
  readonly admittedTicketIds: string[] = [];
  readonly ownerIdsByTicketId = new Map<string, string>();
  readonly expectedMailAddresses: string[] = [];
  readonly errors: string[] = [];
  private scenarioCount = 0;
  private isStopped = false;

  private readonly scenarios: ((visitor: TestUser) => Promise<unknown>)[] = [
    (visitor) => this.transferAndScanTicket(visitor),
    (visitor) => this.payWithoutConfirming(visitor),
    (visitor) => this.payAfterCancelling(visitor),
    (visitor) => this.refundTickets(visitor),
    (visitor) => this.declinePayment(visitor),
    (visitor) => this.orderFood(visitor),
    (visitor) => this.cancelFoodOrder(visitor),
    () => this.requestSignInCode(),
  ];

  constructor(
    private readonly client: RetryingClient,
    private readonly fixtures: Fixtures,
  ) {}

  async runScenarios(): Promise<void> {
    while (!this.isStopped) {
      const runScenario = this.scenarios[this.scenarioCount++ % this.scenarios.length];
      await runScenario?.(await createVisitor()).catch((error) => this.errors.push(error.message));
    }
  }

  stopScenarios(): void {
    this.isStopped = true;
  }

  private async transferAndScanTicket(sender: TestUser) {
    const { admin, ticketType } = this.fixtures;
    const purchaseId = await this.buyTickets(sender);
    const [ticket] = await database
      .select()
      .from(tickets)
      .where(eq(tickets.purchaseId, purchaseId));
    if (!ticket) throw new Error(`Paid purchase ${purchaseId} has no ticket`);
    const recipient = await createVisitor();
    const request = { ticketIds: [ticket.id], toEmail: recipient.email };
    const transfer = await this.client.post('/transfers', sender.token, request);
    await this.client.post(`/transfers/${transfer.body.id}/accept`, recipient.token);
    this.ownerIdsByTicketId.set(ticket.id, recipient.id);
    this.expectedMailAddresses.push(recipient.email);

    const [received = ticket] = await database
      .select()
      .from(tickets)
      .where(eq(tickets.id, ticket.id));
    const { eventId, gatePoiId } = ticketType;
    const scanTicket = async () => {
      const scan = { code: createEntryCode(received, new Date()), eventId, gatePoiId };
      const { result } = (await this.client.post('/staff/scans', admin.token, scan)).body;
      if (result === 'admitted') this.admittedTicketIds.push(ticket.id);
      // The code can expire while its request is retried, and the visitor then shows a new one.
      if (result === 'expired_code') await scanTicket();
    };
    await Promise.all([scanTicket(), scanTicket()]);
  }

  private async payWithoutConfirming(buyer: TestUser) {
    this.chargePurchase(await this.holdSeats(buyer));
  }

  private async payAfterCancelling(buyer: TestUser) {
    const request = { ticketTypeId: this.fixtures.scarceTicketType.id, quantity: 2 };
    const { status, body } = await this.client.post('/purchases', buyer.token, request, [201, 409]);
    if (status === 409) return;
    this.chargePurchase(body.purchase.id);
    await this.client.post(`/purchases/${body.purchase.id}/cancel`, buyer.token);
  }

  private async refundTickets(buyer: TestUser) {
    const purchaseId = await this.buyTickets(buyer);
    const path = `/staff/purchases/${purchaseId}/refund`;
    await this.client.post(path, this.fixtures.admin.token, { reason: 'Requested' });
    this.refundedPurchaseIds.push(purchaseId);
  }

  private async declinePayment(buyer: TestUser) {
    const purchaseId = await this.holdSeats(buyer);
    standIns.paymentGateway.finishPayment(purchaseId, 'declined');
    await this.client.post(`/purchases/${purchaseId}/confirm`, buyer.token);
  }

  private async orderFood(buyer: TestUser) {
    const cart = await createCheckoutBody([[this.fixtures.menuItem, 2]]);
    const { body } = await this.client.post('/orders', buyer.token, cart);
    return this.payAndConfirm(buyer, body.purchase.id);
  }

  private async cancelFoodOrder(buyer: TestUser) {
    const orderId = await this.orderFood(buyer);
    await this.client.post(`/orders/${orderId}/cancel`, buyer.token);
    this.refundedPurchaseIds.push(orderId);
  }

  private async requestSignInCode() {
    const email = createEmailAddress();
    await this.client.post('/auth/code', undefined, { email });
    this.expectedMailAddresses.push(email);
  }

  private async buyTickets(buyer: TestUser) {
    return this.payAndConfirm(buyer, await this.holdSeats(buyer));
  }

  private async holdSeats(buyer: TestUser): Promise<string> {
    const request = { ticketTypeId: this.fixtures.ticketType.id, quantity: 2 };
    return (await this.client.post('/purchases', buyer.token, request)).body.purchase.id;
  }

  private async payAndConfirm(buyer: TestUser, purchaseId: string) {
    this.chargePurchase(purchaseId);
    const { body } = await this.client.post(`/purchases/${purchaseId}/confirm`, buyer.token);
    if (body.state !== 'paid') throw new Error(`Expected state paid, received ${body.state}`);
    this.expectedMailAddresses.push(buyer.email);
    return purchaseId;
  }

  private chargePurchase(purchaseId: string) {
    standIns.paymentGateway.finishPayment(purchaseId, 'paid');
    this.chargedPurchaseIds.push(purchaseId);
  }
}
