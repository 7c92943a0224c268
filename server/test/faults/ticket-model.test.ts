import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/time.js';
import type { TicketType } from '../../src/events/events.table.js';
import { ResponseCache } from '../../src/http/response-cache.js';
import { Mailer } from '../../src/mail/mailer.js';
import { createEntryCode } from '../../src/tickets/entry-code.js';
import { tickets } from '../../src/tickets/tickets.table.js';
import { createEvent, createTicketType, getRemainingCount } from '../factories/events.js';
import { scanEntryCode, startCheckout } from '../factories/tickets.js';
import {
  acceptTransfer,
  cancelTransfer,
  listTickets,
  sendTickets,
} from '../factories/transfers.js';
import { createStaffMember, createVisitor, type TestUser } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { app, clock, database, standIns } from '../support/test-server.js';
import { type ModelPurchase, TicketModel } from './ticket-model.js';

const SEED = Number(process.env.MODEL_SEED ?? 20_270_501);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 20);
const TIMEOUT_PER_RUN_MS = 30_000;
const CAPACITY = 5;
const VISITOR_COUNT = 3;
// The server refuses a sixth transfer in a day to the same address.
const MAX_TRANSFER_COUNT = 5;
const WAIT_DURATIONS_MS = [5 * MINUTE_MS, 10 * MINUTE_MS, 72 * HOUR_MS];
const SCAN_RESULT_BY_STATE = {
  active: 'admitted',
  used: 'already_admitted',
  transfer_pending: 'transfer_pending',
  void: 'void',
};

interface System {
  model: TicketModel;
  visitors: TestUser[];
  ticketType: TicketType;
}

/** One of the 3 newest items, so that consecutive steps often meet on one record. */
function pickRecent<Item>(items: Item[], index: number): Item | undefined {
  const recentItems = items.slice(-3);
  return recentItems[index % recentItems.length];
}

async function holdSeats({ model, visitors, ticketType }: System, index: number) {
  const buyerIndex = index % VISITOR_COUNT;
  const quantity = 1 + (Math.floor(index / VISITOR_COUNT) % 3);
  const { status, body } = await startCheckout(visitors[buyerIndex], ticketType, quantity);
  expect(status).toBe(quantity <= model.countFreeSeats(buyerIndex) ? 201 : 409);
  return status === 201 ? model.addPurchase(body.purchase.id, buyerIndex, quantity) : undefined;
}

function chargePurchase({ model }: System, purchase?: ModelPurchase) {
  if (!purchase) return;
  standIns.paymentGateway.finishPayment(purchase.id, 'paid');
  model.chargePurchase(purchase);
}

async function confirmPurchase({ model, visitors }: System, purchase?: ModelPurchase) {
  if (!purchase) return;
  const { id: purchaseId, buyerIndex: ownerIndex, state: previousState } = purchase;
  const { body } = await visitors[ownerIndex].api.post(`/purchases/${purchaseId}/confirm`);
  model.confirmPurchase(purchase);
  expect(body.state).toBe(purchase.state);
  if (purchase.state !== 'paid' || previousState === 'paid') return;

  const rows = await database.select().from(tickets).where(eq(tickets.purchaseId, purchaseId));
  expect(rows).toHaveLength(purchase.quantity);
  for (const { id } of rows) model.tickets.push({ id, purchaseId, ownerIndex, state: 'active' });
}

const ACTIONS: Record<string, (system: System, index: number) => unknown> = {
  holdSeats,
  chargePurchase: (system, index) =>
    chargePurchase(system, pickRecent(system.model.purchases, index)),
  confirmPurchase: (system, index) =>
    confirmPurchase(system, pickRecent(system.model.purchases, index)),
  async buyTickets(system, index) {
    const purchase = await holdSeats(system, index);
    chargePurchase(system, purchase);
    await confirmPurchase(system, purchase);
  },
  async cancelPurchase({ model, visitors }, index) {
    const purchase = pickRecent(model.purchases, index);
    if (!purchase) return;
    await visitors[purchase.buyerIndex].api.post(`/purchases/${purchase.id}/cancel`).expect(200);
    model.cancelPurchase(purchase);
  },
  async refundPurchase({ model }, index) {
    const purchase = pickRecent(model.purchases, index);
    if (!purchase) return;
    const { api } = await createStaffMember('admin');
    const response = await api.post(`/staff/purchases/${purchase.id}/refund`).send({ reason: 'a' });
    expect(response.status).toBe(['paid', 'refunded'].includes(purchase.state) ? 200 : 409);
    model.refundPurchase(purchase);
  },
  advanceTime({ model }, index) {
    const durationMs = pickRecent(WAIT_DURATIONS_MS, index);
    clock.advanceTime(durationMs);
    model.now += durationMs;
  },
  async sendTicket({ model, visitors }, index) {
    const ticket = pickRecent(model.tickets, index);
    if (!ticket || model.transfers.length === MAX_TRANSFER_COUNT) return;
    const recipientIndex = (ticket.ownerIndex + 1) % VISITOR_COUNT;
    const { email } = visitors[recipientIndex];
    const { status, body } = await sendTickets(visitors[ticket.ownerIndex], [ticket], email);
    expect(status).toBe(model.getTicketState(ticket) === 'active' ? 201 : 409);
    if (status === 201) model.addTransfer(body.id, ticket, recipientIndex);
  },
  async acceptTransfer({ model, visitors }, index) {
    const transfer = pickRecent(model.transfers, index);
    if (!transfer) return;
    const { status } = await acceptTransfer(visitors[transfer.recipientIndex], transfer);
    model.closeTransfer(transfer, 'accepted');
    expect(status).toBe(transfer.state === 'accepted' ? 200 : 409);
  },
  async cancelTransfer({ model, visitors }, index) {
    const transfer = pickRecent(model.transfers, index);
    if (!transfer) return;
    const { status } = await cancelTransfer(visitors[transfer.senderIndex], transfer);
    model.closeTransfer(transfer, 'cancelled');
    expect(status).toBe(transfer.state === 'accepted' ? 409 : 200);
  },
  async scanTicket({ model, ticketType }, index) {
    const ticket = pickRecent(model.tickets, index);
    if (!ticket) return;
    const [row] = await database.select().from(tickets).where(eq(tickets.id, ticket.id));
    const { body } = await scanEntryCode(createEntryCode(row, clock.getTime()), ticketType.eventId);
    expect(body.result).toBe(SCAN_RESULT_BY_STATE[model.getTicketState(ticket)]);
    if (body.result === 'admitted') ticket.state = 'used';
  },
};

async function expectMatchingState({ model, visitors, ticketType }: System) {
  app.get(ResponseCache).clearResponses();
  expect(await getRemainingCount(ticketType)).toBe(model.countFreeSeats());
  const ticketLists = await Promise.all(visitors.map(listTickets));
  const actualTickets = ticketLists.flatMap((list, ownerIndex) =>
    list.map(({ id, state }) => `${id} ${ownerIndex} ${state}`),
  );
  const expectedTickets = model.tickets.map(
    (ticket) => `${ticket.id} ${ticket.ownerIndex} ${model.getTicketState(ticket)}`,
  );
  expect(actualTickets.sort()).toEqual(expectedTickets.sort());
}

async function expectSettledPayments(system: System) {
  ACTIONS.advanceTime(system, 1);
  for (const purchase of system.model.purchases) await confirmPurchase(system, purchase);
  await runJobs();
  await expectMatchingState(system);
  for (const { id, state } of system.model.purchases) {
    const { status, refundRequestCount } = standIns.paymentGateway.findPayment(id);
    expect(status).toMatch(state === 'failed' ? /cancelled|expired/ : state);
    expect(refundRequestCount).toBe(state === 'refunded' ? 1 : 0);
  }
}

it(
  'matches the model through purchase, expiry, transfer, refund and scan sequences',
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    // Mail does not affect the model, and delivering it would take most of the time.
    vi.spyOn(app.get(Mailer), 'sendMail').mockResolvedValue();
    const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(8));
    const property = fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), runSteps);

    await expect(fc.assert(property, { seed: SEED, numRuns: RUN_COUNT })).resolves.toBeUndefined();
  },
);

async function runSteps(steps: [string, number][]) {
  const event = await createEvent({ gatesOpenAt: addMilliseconds(clock.getTime(), 365 * DAY_MS) });
  const system = {
    model: new TicketModel(CAPACITY),
    visitors: await Promise.all(Array.from({ length: VISITOR_COUNT }, () => createVisitor())),
    ticketType: await createTicketType({ event, rowSeatCounts: [CAPACITY] }),
  };
  for (const [actionName, index] of steps) {
    await ACTIONS[actionName](system, index);
    await expectMatchingState(system);
  }
  await expectSettledPayments(system);
}
