import { createTicketType } from '../factories/events.js';
import { createTicket, createTickets, scanTicket, startCheckout } from '../factories/tickets.js';
import { acceptTransfer, createPendingTransfer } from '../factories/transfers.js';
import { createStaffMember, createVisitor } from '../factories/users.js';
import { guestApi } from '../support/api.js';
import { runJobs } from '../support/jobs.js';
import { receiveMail } from '../support/mail.js';

const admin = await createStaffMember('admin');

function refundPurchase(purchaseId: string) {
  return admin.api
    .post(`/staff/purchases/${purchaseId}/refund`)
    .send({ reason: 'Racing was cancelled.' });
}

it('finds purchases by buyer email', async () => {
  const owner = await createVisitor();
  const { purchaseId } = await createTicket({ owner });
  await createTicket();

  const response = await admin.api.get('/staff/purchases').query({ search: owner.email });

  expect(response.body).toMatchObject({ hasNextPage: false, items: [{ id: purchaseId }] });
});

it('reports a next page until the last purchase is listed', async () => {
  const owner = await createVisitor();
  await createTicket({ owner });
  await createTicket({ owner });
  const getPage = async (page: number) =>
    (await admin.api.get('/staff/purchases').query({ search: owner.email, page, perPage: 1 })).body;

  const [firstPage, lastPage] = [await getPage(1), await getPage(2)];

  expect(firstPage).toMatchObject({ items: [{}], hasNextPage: true });
  expect(lastPage).toMatchObject({ items: [{}], hasNextPage: false });
  expect(lastPage.items[0].id).not.toBe(firstPage.items[0].id);
});

it('omits entry secrets from a purchase', async () => {
  const { purchaseId, entrySecret } = await createTicket();

  const response = await admin.api.get(`/staff/purchases/${purchaseId}`).expect(200);

  expect(response.text).not.toContain(entrySecret);
});

it('voids the tickets of a refunded purchase', async () => {
  const ticket = await createTicket();

  await refundPurchase(ticket.purchaseId).expect(200);

  const scan = await scanTicket(ticket);
  expect(scan.result).toBe('void');
});

it('returns the seats to sale once when a refund is repeated', async () => {
  const [ticket] = await createTickets(2);

  await Promise.all([
    refundPurchase(ticket.purchaseId).expect(200),
    refundPurchase(ticket.purchaseId).expect(200),
  ]);

  expect((await guestApi.get(`/events/${ticket.eventId}`)).body.ticketTypes[0].remaining).toBe(10);
});

it('reports a refund as settled only after the gateway confirms it', async () => {
  const { purchaseId } = await createTicket();

  const before = await refundPurchase(purchaseId);
  await runJobs();
  const after = await admin.api.get(`/staff/purchases/${purchaseId}`);

  expect([before.body.isSettled, after.body.isSettled]).toEqual([false, true]);
});

it('notifies the buyer once when a refund is repeated', async () => {
  const owner = await createVisitor();
  const [{ purchaseId }] = await createTickets(2, { owner });

  await Promise.all([refundPurchase(purchaseId), refundPurchase(purchaseId)]);

  expect((await owner.api.get('/notifications')).body.items).toMatchObject([
    { title: 'We’re refunding $136.00', body: expect.stringContaining('Racing was cancelled.') },
  ]);
});

it('mails the buyer the amount and the reason of a refund', async () => {
  const owner = await createVisitor();
  const { purchaseId } = await createTicket({ owner });

  await refundPurchase(purchaseId).expect(200);

  const mail = await receiveMail(owner.email, 2);
  expect(mail.filter(({ subject }) => subject.startsWith('Your refund'))).toMatchObject([
    { text: expect.stringMatching(/We’re refunding \$68\.00[^]*Racing was cancelled\./) },
  ]);
});

it('notifies the recipient of a refunded ticket without the reason', async () => {
  const { recipient, ticket, transfer } = await createPendingTransfer();
  await acceptTransfer(recipient, transfer).expect(200);

  await refundPurchase(ticket.purchaseId).expect(200);

  const { body, text } = await recipient.api.get('/notifications');
  expect(body.items).toMatchObject([{ title: 'Tickets cancelled', path: '/tickets' }]);
  expect(text).not.toContain('Racing was cancelled.');
});

it('refuses to refund a pending purchase', async () => {
  const { body } = await startCheckout(await createVisitor(), await createTicketType());

  expect((await refundPurchase(body.purchase.id)).body.code).toBe('not_paid');
});
