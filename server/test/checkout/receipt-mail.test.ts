import { expect, it } from 'vitest';
import { VenueSettingsService } from '../../src/venue-settings/venue-settings.service.js';
import { createTicketType } from '../factories/events.js';
import { createMenuItem, startFoodCheckout } from '../factories/food.js';
import { payPurchase, startCheckout } from '../factories/tickets.js';
import { createVisitor } from '../factories/users.js';
import { receiveMail } from '../support/mail.js';
import { app } from '../support/test-server.js';

it('mails one receipt for a purchase that is confirmed twice', async () => {
  const buyer = await createVisitor();
  const { body } = await startCheckout(buyer, await createTicketType({ priceCents: 6800 }), 2);

  await Promise.all([payPurchase(buyer, body.purchase.id), payPurchase(buyer, body.purchase.id)]);

  expect(await receiveMail(buyer.email)).toMatchObject([
    { text: expect.stringContaining('Total paid: $136.00') },
  ]);
});

it('mails the lines of a food order, with the amounts of its payment', async () => {
  await app.get(VenueSettingsService).updateSettings({ taxRateBasisPoints: 900 });
  const buyer = await createVisitor();
  const { body } = await startFoodCheckout(buyer, [
    [await createMenuItem({ priceCents: 1559 }), 4],
  ]);

  await payPurchase(buyer, body.purchase.id).expect(200);

  const [{ text }] = await receiveMail(buyer.email);
  expect(text).toContain('Test Grill: 4 × Chili dog');
  expect(text).toContain('Subtotal: $62.36');
  expect(text).toContain('Tax: $5.61');
  expect(text).toContain('Total paid: $67.97');
});
