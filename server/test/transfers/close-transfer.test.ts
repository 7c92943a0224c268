import { describe, expect, it } from 'vitest';
import { RefundsService } from '../../src/checkout/refunds.service.js';
import { addMilliseconds } from '../../src/common/time.js';
import { PurchasesRepository } from '../../src/purchases/purchases.repository.js';
import { TransferClosingService } from '../../src/transfers/transfer-closing.service.js';
import { createEvent } from '../factories/events.js';
import { createTicket, scanTicket, type TestTicket } from '../factories/tickets.js';
import {
  acceptTransfer,
  cancelTransfer,
  createPendingTransfer,
  listTickets,
  sendTickets,
} from '../factories/transfers.js';
import { createVisitor } from '../factories/users.js';
import { runJobs } from '../support/jobs.js';
import { app, clock, database } from '../support/test-server.js';

const RACE_REPEAT_COUNT = 5;

function refundTicket({ purchaseId }: TestTicket) {
  return database.transaction(async (transaction) => {
    const purchase = await app.get(PurchasesRepository).lockPurchase(transaction, purchaseId);
    await app.get(RefundsService).refundPurchase(transaction, purchase, 'Refunded by staff.');
  });
}

describe('POST /transfers/:id/accept', () => {
  it('moves the ticket to the recipient, whose secret admits', async () => {
    const { sender, recipient, ticket, transfer } = await createPendingTransfer();

    await acceptTransfer(recipient, transfer).expect(200);

    const [received] = await listTickets(recipient);
    expect(await listTickets(sender)).toEqual([]);
    expect((await scanTicket({ ...ticket, entrySecret: `${received?.entrySecret}` })).result).toBe(
      'admitted',
    );
  });

  it('invalidates the secret that the sender cached', async () => {
    const { recipient, ticket, transfer } = await createPendingTransfer();

    await acceptTransfer(recipient, transfer).expect(200);

    expect((await scanTicket(ticket)).result).toBe('invalid_signature');
  });

  it('returns the new secret in no response to the sender', async () => {
    const { sender, recipient, transfer } = await createPendingTransfer();
    await acceptTransfer(recipient, transfer).expect(200);
    const [received] = await listTickets(recipient);

    const paths = ['/tickets', '/transfers', `/transfers/${transfer.id}`, '/notifications'];
    const responses = await Promise.all(paths.map((path) => sender.api.get(path).expect(200)));

    expect(received?.entrySecret).toBeTypeOf('string');
    expect(responses.map(({ text }) => text).join()).not.toContain(received?.entrySecret);
  });

  it('rejects every address but the invited one', async () => {
    const { sender, transfer } = await createPendingTransfer();

    for (const user of [sender, await createVisitor()]) {
      expect((await acceptTransfer(user, transfer)).body.code).toBe('wrong_recipient');
    }
  });

  it('changes nothing when repeated after the ticket was transferred again', async () => {
    const { recipient, ticket, transfer } = await createPendingTransfer();
    await acceptTransfer(recipient, transfer).expect(200);
    await sendTickets(recipient, [ticket]).expect(201);

    await acceptTransfer(recipient, transfer).expect(200);

    expect(await listTickets(recipient)).toMatchObject([{ state: 'transfer_pending' }]);
  });

  it('has one winner against a concurrent cancel', { repeats: RACE_REPEAT_COUNT }, async () => {
    const { sender, recipient, transfer } = await createPendingTransfer();

    const [accepted, cancelled] = await Promise.all([
      acceptTransfer(recipient, transfer),
      cancelTransfer(sender, transfer),
    ]);

    expect([accepted.status, cancelled.status].toSorted()).toEqual([200, 409]);
    expect(await listTickets(accepted.ok ? recipient : sender)).toMatchObject([
      { state: 'active' },
    ]);
  });

  it('has one winner against a concurrent expiry', { repeats: RACE_REPEAT_COUNT }, async () => {
    const { sender, recipient, transfer } = await createPendingTransfer();
    const closing = app.get(TransferClosingService);
    clock.setTime(addMilliseconds(new Date(transfer.expiresAt), -1));

    const acceptance = closing.acceptTransfer(recipient, transfer.id).then(
      () => true,
      () => false,
    );
    await sender.api.get('/tickets');
    clock.advanceTime(1);
    await closing.closeEndedTransfer({ transferId: transfer.id });

    const isAccepted = await acceptance;
    const { body: inbox } = await sender.api.get('/notifications');
    expect(inbox.items).toMatchObject([
      { title: `Transfer ${isAccepted ? 'accepted' : 'expired'}` },
    ]);
    expect(await listTickets(isAccepted ? recipient : sender)).toMatchObject([{ state: 'active' }]);
  });
});

describe('POST /transfers/:id/cancel', () => {
  it('returns the ticket to active and refuses a later acceptance', async () => {
    const { sender, recipient, ticket, transfer } = await createPendingTransfer();

    await cancelTransfer(sender, transfer).expect(200);

    expect((await acceptTransfer(recipient, transfer)).body.code).toBe('transfer_unavailable');
    expect((await scanTicket(ticket)).result).toBe('admitted');
  });

  it('returns 404 to anyone but the sender', async () => {
    const { recipient, transfer } = await createPendingTransfer();

    expect((await cancelTransfer(recipient, transfer)).status).toBe(404);
  });
});

describe('transfer expiry', () => {
  it('refuses acceptance at expiresAt before the job has run', async () => {
    const { recipient, transfer } = await createPendingTransfer();
    clock.setTime(transfer.expiresAt);

    expect((await acceptTransfer(recipient, transfer)).body.code).toBe('transfer_unavailable');
  });

  it('admits the secret that the sender cached before the job has run', async () => {
    const { ticket, transfer } = await createPendingTransfer();
    expect((await scanTicket(ticket)).result).toBe('transfer_pending');

    clock.setTime(transfer.expiresAt);

    expect((await scanTicket(ticket)).result).toBe('admitted');
  });

  it('keeps a later transfer of the ticket pending when the job is late', async () => {
    const { sender, ticket, transfer } = await createPendingTransfer();
    clock.setTime(transfer.expiresAt);
    await sendTickets(sender, [ticket]).expect(201);

    await runJobs();

    expect(await listTickets(sender)).toMatchObject([{ state: 'transfer_pending' }]);
  });

  it('keeps a ticket used when the job is late', async () => {
    const { sender, ticket, transfer } = await createPendingTransfer();
    clock.setTime(transfer.expiresAt);
    await scanTicket(ticket);

    await runJobs();

    expect(await listTickets(sender)).toMatchObject([{ state: 'used' }]);
  });
});

describe('refund during a pending transfer', () => {
  it('cancels the transfer and keeps the ticket void', async () => {
    const { sender, recipient, ticket, transfer } = await createPendingTransfer();

    await refundTicket(ticket);

    expect((await acceptTransfer(recipient, transfer)).body.code).toBe('transfer_unavailable');
    await runJobs();
    const { body: inbox } = await recipient.api.get('/notifications');
    expect(inbox.items[0].title).toBe('Transfer cancelled');
    expect(await listTickets(sender)).toMatchObject([{ state: 'void' }]);
  });

  it('moves the tickets that the refund did not void', async () => {
    const [owner, recipient] = [await createVisitor(), await createVisitor()];
    const event = await createEvent();
    const refundedTicket = await createTicket({ owner, event });
    const validTicket = await createTicket({ owner, event });
    const { body } = await sendTickets(owner, [refundedTicket, validTicket], recipient.email);
    await refundTicket(refundedTicket);

    await acceptTransfer(recipient, body).expect(200);

    expect(await listTickets(recipient)).toMatchObject([{ id: validTicket.id, state: 'active' }]);
  });
});
