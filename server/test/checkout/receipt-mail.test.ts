import { expect, it } from 'vitest';
import { createTicketType } from '../factories/events.js';
import { payPurchase, startCheckout } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { receiveMail } from '../support/mail.js';

it('mails one receipt for a purchase that is confirmed twice', async () => {
  const buyer = await createVisitor();
  const { body } = await startCheckout(buyer, await createTicketType({ priceCents: 6800 }), 2);

  await Promise.all([payPurchase(buyer, body.purchase.id), payPurchase(buyer, body.purchase.id)]);

  expect(await receiveMail(buyer.email)).toMatchObject([
    { text: expect.stringContaining('Total paid: $136.00') },
  ]);
});
