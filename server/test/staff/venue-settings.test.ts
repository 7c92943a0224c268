import { createTicketType } from '../factories/events.js';
import { startCheckout } from '../factories/tickets.js';
import { createStaffMember } from '../factories/users.js';
import { guestApi } from '../support/api.js';

const admin = await createStaffMember('admin');

async function updateSettings(changes: object) {
  const { body } = await admin.api.get('/staff/settings/venue').expect(200);
  return admin.api.put('/staff/settings/venue').send({ ...body, ...changes });
}

it.each([
  ['timeZone', { timeZone: 'Kentucky' }],
  ['taxRateBasisPoints', { taxRateBasisPoints: -1 }],
  ['emergencyPhone', { emergencyPhone: 'ask a steward' }],
  ['wagerUrlTemplate', { wagerPartnerName: 'Furlong', wagerUrlTemplate: 'javascript:void(0)' }],
  ['wagerUrlTemplate', { wagerUrlTemplate: 'https://partner.example/{Date}/{number}' }],
  [
    'gamblingHelplinePhone',
    { wagerPartnerName: 'Furlong', wagerUrlTemplate: 'https://partner.example' },
  ],
  ['wagerPartnerName', { wagerUrlTemplate: 'https://partner.example' }],
])('rejects an invalid %s', async (fieldName, changes) => {
  expect((await updateSettings(changes)).body.detail).toMatch(`${fieldName}: `);
});

it('publishes changed settings to guests, with URL placeholders intact', async () => {
  const changes = {
    name: 'Cedar Park',
    timeZone: 'America/Chicago',
    wagerPartnerName: 'Furlong',
    wagerUrlTemplate: 'https://partner.example/{date}/{race}',
    gamblingHelplinePhone: '1-800-555-0142',
  };

  await updateSettings(changes);

  expect((await guestApi.get('/venue/settings')).body).toMatchObject(changes);
});

it('charges a tax rate of 8.875% without rounding the rate', async () => {
  await updateSettings({ taxRateBasisPoints: 887.5 });

  const { body } = await startCheckout(admin, await createTicketType({ priceCents: 100_000 }));

  expect(body.purchase.taxCents).toBe(8875);
});
