import { createEmailAddress } from './support/Backend';
import { expect, test } from './support/fixtures';
import { TODAY_EVENT_NAME } from './support/showNewTicket';

const MARKUP = '<img src=x><b>Dana</b> %{name}';

test('refuses sign-in for an account without a staff role', async ({ backOffice }) => {
  await backOffice.submitSignIn(createEmailAddress());

  await expect(backOffice.getText(/is not on the staff list/)).toBeVisible();
});

test('lists only the sections of the signed-in role', async ({ backOffice }) => {
  await backOffice.signIn('services@example.com');

  await expect(backOffice.page.getByRole('main').getByRole('heading', { level: 3 })).toHaveText([
    'Requests',
    'Places and parking',
    'Paths and elevators',
  ]);
});

test('signs out a member whose roles are removed', async ({ backOffice, backend }) => {
  const admin = await backend.signIn('admin@example.com');
  const { data: member } = await admin.post('/staff/members', {
    email: createEmailAddress(),
    displayName: 'Temporary',
    staffRoles: ['editor'],
  });
  await backOffice.signIn(member.email);

  await admin.delete(`/staff/members/${member.id}`);

  await expect(backOffice.getText('Staff sign-in')).toBeVisible();
});

test('publishes an event entered in venue time from a browser in another time zone', async ({
  backOffice,
  phone,
  backend,
}) => {
  const { page } = backOffice;
  await backOffice.signIn('admin@example.com');
  await backOffice.open('/events/create');
  await page.getByLabel('Name').fill('Harvest Handicap');
  await page.getByLabel('Gates open').fill('2090-07-01T10:30');
  await page.getByLabel('Starts').fill('2090-07-01T12:00');
  await page.getByLabel('Ends').fill('2090-07-01T18:00');
  await page.getByLabel('Picture').setInputFiles('assets/images/poster-sunset.webp');
  await expect(backOffice.getButton('Replace')).toBeVisible();
  await page.getByLabel('On sale').check();
  await backOffice.getButton('Save').click();

  await page.getByRole('link', { name: 'Add ticket type' }).click();
  await page.getByLabel('Price before tax').fill('19.99');
  await page.getByLabel('Name').fill('Lawn');
  await page.getByLabel('Section on the ticket').fill('Lawn');
  await backOffice.selectOption('Section on the map', 'Infield');
  await backOffice.selectOption('Nearest gate', 'Infield Gate');
  await page.getByLabel('Standing area').check();
  await page.getByLabel('Capacity').fill('300');
  await backOffice.getButton('Save').click();
  await expect(page.getByRole('row', { name: 'Lawn' })).toContainText('0 of 300');

  const event = await backend.findEvent('Harvest Handicap');
  expect(event).toMatchObject({
    gatesOpenAt: '2090-07-01T10:30:00-04:00',
    imageUrl: expect.any(String),
  });
  await phone.open(`/events/${event.id}`);
  await expect(phone.getText('$19.99').first()).toBeVisible();
  await (await backend.signIn('admin@example.com')).delete(`/staff/events/${event.id}`);
});

test('shows a refused seat row change and keeps the typed value', async ({
  backOffice,
  backend,
}) => {
  await backend.buyTickets(createEmailAddress(), TODAY_EVENT_NAME);
  await backOffice.signIn('admin@example.com');
  await backOffice.open(`/events/${(await backend.findEvent(TODAY_EVENT_NAME)).id}/show`);
  await backOffice.getText('Grandstand 114').click();
  const rowNameInput = backOffice.page.getByRole('textbox', { name: 'Row' }).first();

  await rowNameInput.fill('AA');
  await backOffice.getButton('Save').click();

  await expect(backOffice.getText(/Row A, seat \d+ is sold/)).toBeVisible();
  await expect(rowNameInput).toHaveValue('AA');
});

test('offers no save for a ticket type until its rows have loaded', async ({
  backOffice,
  backend,
}) => {
  await backOffice.signIn('admin@example.com');
  await backOffice.open(`/events/${(await backend.findEvent(TODAY_EVENT_NAME)).id}/show`);
  await backOffice.page.route('**/staff/ticket-types/*', () => {});

  await backOffice.getText('Grandstand 114').click();

  await expect(backOffice.page.getByRole('heading', { name: 'Loading' })).toBeVisible();
  await expect(backOffice.getButton('Save')).toBeHidden();
});

test('pages through purchases, which have no total', async ({ backOffice }) => {
  const rows = backOffice.page.getByRole('row').filter({ hasText: '$' });
  await backOffice.signIn('admin@example.com');
  await backOffice.open('/purchases?perPage=2');
  await expect(rows).toHaveCount(2);

  await backOffice.getButton('Go to next page').click();

  await expect(backOffice.getText(/^3-4 of/)).toBeVisible();
});

test('counts the rows of a last page of purchases', async ({ backOffice, backend }) => {
  const email = createEmailAddress();
  await backend.buyTickets(email, TODAY_EVENT_NAME);
  await backOffice.signIn('admin@example.com');
  await backOffice.open('/purchases');

  await backOffice.page.getByPlaceholder('Email, event or reference').fill(email);

  await expect(backOffice.getText('1-1 of 1')).toBeVisible();
});

test('renders markup in visitor input as text', async ({ backOffice, backend }) => {
  const { page } = backOffice;
  const email = createEmailAddress();
  await backend.buyTickets(email, TODAY_EVENT_NAME);
  const visitor = await backend.signIn(email);
  await visitor.patch('/account', { displayName: MARKUP });
  await visitor.postForm('/requests', {
    category: 'other',
    description: MARKUP,
    locationText: MARKUP,
  });
  await backOffice.signIn('admin@example.com');

  await backOffice.open('/requests');
  await backOffice.getButton(/<b>Dana/).click();
  await expect(
    page.getByRole('region', { name: 'Selected request' }).getByText(MARKUP),
  ).toHaveCount(3);

  await backOffice.openGate('Main Gate');
  await backOffice.getButton('Look up by email').click();
  await page.getByLabel('Visitor’s email').fill(email);
  await backOffice.getButton('Find').click();
  await expect(page.getByRole('dialog').getByText(MARKUP)).toBeVisible();
});
