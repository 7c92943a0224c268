import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/common/time.js';
import { TicketsRepository } from '../../src/tickets/tickets.repository.js';
import { createEvent } from '../factories/events.js';
import { createTicket, createTickets } from '../factories/tickets.js';
import {
  cancelTransfer,
  createPendingTransfer,
  listTickets,
  sendTickets,
} from '../factories/transfers.js';
import { createEmailAddress, createVisitor } from '../factories/users.js';
import { app, clock, database } from '../support/test-server.js';

async function createOwnedTicket(msUntilGatesOpen = 7 * DAY_MS) {
  const owner = await createVisitor();
  const gatesOpenAt = addMilliseconds(clock.getTime(), msUntilGatesOpen);
  const ticket = await createTicket({ owner, event: await createEvent({ gatesOpenAt }) });
  return { owner, ticket };
}

describe('POST /transfers', () => {
  it('marks only the listed tickets as transfer_pending', async () => {
    const owner = await createVisitor();
    const tickets = await createTickets(3, { owner });

    await sendTickets(owner, tickets.slice(0, 2)).expect(201);

    const states = (await listTickets(owner)).map(({ state }) => state);
    expect(states.toSorted()).toEqual(['active', 'transfer_pending', 'transfer_pending']);
  });

  it.each([
    [2 * HOUR_MS + 1, 201],
    [2 * HOUR_MS, 409],
  ])('answers %i ms before gates open with status %i', async (msUntilGatesOpen, status) => {
    const { owner, ticket } = await createOwnedTicket(msUntilGatesOpen);

    expect((await sendTickets(owner, [ticket])).status).toBe(status);
  });

  it.each([
    [7 * DAY_MS, '2027-05-04T12:00:00-04:00'],
    [5 * HOUR_MS, '2027-05-01T17:00:00-04:00'],
  ])('with gates open in %i ms, sets expiresAt to %s', async (msUntilGatesOpen, expiresAt) => {
    const { owner, ticket } = await createOwnedTicket(msUntilGatesOpen);

    expect((await sendTickets(owner, [ticket])).body.expiresAt).toBe(expiresAt);
  });

  it('creates one pending transfer from concurrent requests for a ticket', async () => {
    const { owner, ticket } = await createOwnedTicket();

    const responses = await Promise.all([1, 2, 3].map(() => sendTickets(owner, [ticket])));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 409, 409]);
  });

  it('returns the first transfer for a repeated Idempotency-Key', async () => {
    const { owner, ticket } = await createOwnedTicket();
    const [key, toEmail] = [randomUUID(), createEmailAddress()];
    const sendRequest = () => sendTickets(owner, [ticket], toEmail).set('Idempotency-Key', key);

    const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

    expect(second.status).toBe(201);
    expect(second.body.id).toBe(first.body.id);
  });

  it('rejects the sender address in other letter case', async () => {
    const { owner, ticket } = await createOwnedTicket();

    const response = await sendTickets(owner, [ticket], ` ${owner.email.toUpperCase()} `);

    expect(response.body.code).toBe('self_transfer');
  });

  it.each(['used', 'void'] as const)('rejects a %s ticket and holds no other', async (state) => {
    const owner = await createVisitor();
    const tickets = await createTickets(2, { owner });
    const blockedIds = tickets.slice(1).map(({ id }) => id);
    await app.get(TicketsRepository).updateTickets(database, blockedIds, { state });

    const response = await sendTickets(owner, tickets);

    expect(response.body.code).toBe(`ticket_${state}`);
    expect(await listTickets(owner)).toContainEqual(expect.objectContaining({ state: 'active' }));
  });

  it('returns 404 for a ticket of another visitor', async () => {
    const response = await sendTickets(await createVisitor(), [await createTicket()]);

    expect(response.status).toBe(404);
  });

  it('returns 400 for tickets of two events', async () => {
    const { owner, ticket } = await createOwnedTicket();

    const response = await sendTickets(owner, [ticket, await createTicket({ owner })]);

    expect(response.status).toBe(400);
  });

  it.each([
    ['a malformed address', 'sam@', undefined],
    ['a note of 201 characters', 'sam@example.com', 'x'.repeat(201)],
    ['a note with a NUL character', 'sam@example.com', 'a\0b'],
  ])('returns 400 for %s', async (_title, toEmail, note) => {
    const { owner, ticket } = await createOwnedTicket();

    expect((await sendTickets(owner, [ticket], toEmail, note)).status).toBe(400);
  });
});

describe('transfer rate limits', () => {
  async function sendAndCancel(addresses: string[]) {
    const { owner, ticket } = await createOwnedTicket();
    for (const address of addresses) {
      const { body } = await sendTickets(owner, [ticket], address).expect(201);
      await cancelTransfer(owner, body).expect(200);
    }
    return (toEmail?: string) => sendTickets(owner, [ticket], toEmail);
  }

  it('rejects the sixth transfer in a day to aliases of one mailbox', async () => {
    const sendAgain = await sendAndCancel([1, 2, 3, 4, 5].map((tag) => `sam+${tag}@example.com`));

    expect((await sendAgain('s.am@example.com')).status).toBe(429);
    expect((await sendAgain('kim@example.com')).status).toBe(201);
  });

  it('rejects the 51st transfer until a day has passed', async () => {
    const sendAgain = await sendAndCancel(Array.from({ length: 50 }, createEmailAddress));

    expect((await sendAgain()).status).toBe(429);
    clock.advanceTime(DAY_MS);
    expect((await sendAgain()).status).toBe(201);
  });
});

describe('GET /transfers', () => {
  it('lists a pending transfer for its two parties only', async () => {
    const { sender, recipient } = await createPendingTransfer();

    const users = [sender, recipient, await createVisitor()];
    const responses = await Promise.all(users.map(({ api }) => api.get('/transfers')));

    expect(responses.map(({ body }) => body.items)).toMatchObject([
      [{ viewerRole: 'sender' }],
      [{ viewerRole: 'recipient' }],
      [],
    ]);
  });

  it('masks both addresses for a third party who has the link', async () => {
    const { sender, recipient, transfer } = await createPendingTransfer({ senderName: '' });

    const response = await (await createVisitor()).api.get(`/transfers/${transfer.id}`);

    expect(response.body.toEmail).toBe(`${recipient.email[0]}•••@example.com`);
    expect(response.text).not.toContain(sender.email);
  });
});
