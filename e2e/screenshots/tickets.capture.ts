import { createEmailAddress } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { captureQueryStates, captureScreen, LONG_EVENT_NAME, SERVER_ERROR } from './capture';

async function expectWholeCodeVisible({ page }: Phone): Promise<void> {
  await expect(page.getByRole('img', { name: 'Entry code' })).toBeInViewport({ ratio: 1 });
}

test('sign in', async ({ phone }) => {
  const emailInput = phone.page.getByRole('textbox', { name: 'Email' });
  await phone.open('/sign-in');
  await emailInput.waitFor();
  await captureScreen(phone, 'sign-in');

  await emailInput.fill('dana@');
  await phone.getButton('Email me a code').click();
  await captureScreen(phone, 'sign-in-invalid');

  await emailInput.fill('alexandria.montgomery-featherstonehaugh@example.com');
  await phone.getButton('Email me a code').click();
  await phone.page.getByLabel('6-digit code').fill('123');
  await captureScreen(phone, 'sign-in-code');

  await phone.page.getByLabel('6-digit code').fill('123456');
  await phone.getText(/not right/).waitFor();
  await captureScreen(phone, 'sign-in-wrong-code');

  await phone.open('/sign-in?reason=expired&email=dana@example.com');
  await emailInput.waitFor();
  await captureScreen(phone, 'sign-in-expired');

  await phone.goOffline();
  await phone.getButton('Email me a code').click();
  await phone.getText(/can’t reach the track/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'sign-in-offline');
});

test('events and checkout', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await phone.open('/events');
  await phone.getText('Twilight Stakes').waitFor();
  await captureScreen(phone, 'events');

  await phone.getText('Twilight Stakes').click();
  await phone.getText('Grandstand 114').click();
  await captureScreen(phone, 'buy');

  await phone.getButton('Add one ticket').click();
  await phone.getButton('Check out').click();
  await phone.getText('Wallet').waitFor();
  await captureScreen(phone, 'pay-sheet');

  await phone.getButton('Simulate a declined card').click();
  await phone.getText(/didn’t go through/).waitFor();
  await captureScreen(phone, 'buy-declined');

  await phone.getButton('Check out').click();
  await phone.getButton(/^Pay /).click();
  await phone.getButton('View my tickets').waitFor();
  await captureScreen(phone, 'order-confirmation');
});

test('my tickets', async ({ phone }) => {
  await phone.open('/tickets');
  await phone.getButton('Sign in').waitFor();
  await captureScreen(phone, 'tickets-signed-out');
  await phone.open('/tickets/unknown');
  await phone.getText('Sign in to see this ticket').waitFor();
  await captureScreen(phone, 'ticket-signed-out');

  await phone.signIn('dana@example.com');
  await phone.page.getByRole('tab', { name: 'Tickets' }).click();
  await phone.getText('Twilight Stakes').waitFor();
  await captureScreen(phone, 'tickets');

  await phone
    .getButton(/Section 114/)
    .last()
    .click();
  await phone.page.getByRole('img', { name: 'Entry code' }).waitFor();
  await captureScreen(phone, 'ticket');
  await expectWholeCodeVisible(phone);

  await phone.getButton('Back').click();
  await phone.goOffline();
  await phone
    .getText(/You’re offline/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'tickets-offline');
});

test('event states', async ({ phone }) => {
  await phone.open('/events/malformed');
  await phone.getButton('Go to Home').waitFor();
  await captureScreen(phone, 'event-not-found');
  await captureQueryStates(phone, { name: 'event', route: '/events/1', apiPath: '/events/1' });
});

test('events states', async ({ phone }) => {
  await phone.overrideResponse('/events', { items: [] });
  await phone.open('/events');
  await phone.getText('No events scheduled').waitFor();
  await captureScreen(phone, 'events-empty');
  await captureQueryStates(phone, { name: 'events', route: '/events', apiPath: '/events' });
});

test('my tickets states', async ({ phone }) => {
  await phone.signIn(createEmailAddress());
  await phone.open('/tickets');
  await phone.getText('No tickets yet – browse events').waitFor();
  await captureScreen(phone, 'tickets-empty');
  await captureQueryStates(phone, { name: 'tickets', route: '/tickets', apiPath: '/tickets' });
});

test('ticket variants', async ({ phone, backend }) => {
  const email = createEmailAddress();
  const [ticket] = await backend.buyTickets(email, 'Twilight Stakes', 1, 'Infield');
  const past = '2026-05-02T17:00:00-04:00';
  const variants = {
    'long-name': { event: { ...ticket.event, name: LONG_EVENT_NAME } },
    'no-code': { id: 'unsynced', entrySecret: null },
    admitted: { state: 'used', admittedAt: ticket.event.gatesOpenAt },
    refunded: { state: 'void' },
    ended: { event: { ...ticket.event, gatesOpenAt: past, startsAt: past, endsAt: past } },
  };
  await phone.signIn(email);
  await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));
  for (const [variantName, values] of Object.entries(variants)) {
    const variant = { ...ticket, ...values };
    await phone.overrideResponse('/tickets', { items: [variant] });
    await phone.open(`/tickets/${variant.id}`);
    await phone.getText('Standing').waitFor();
    await captureScreen(phone, `ticket-${variantName}`);
    if (variantName === 'long-name') await expectWholeCodeVisible(phone);
  }
  await phone.open('/tickets');
  await phone.getText('Past').waitFor();
  await captureScreen(phone, 'tickets-past');

  await phone.open('/tickets/unknown');
  await phone.getText('This ticket isn’t in your account').waitFor();
  await captureScreen(phone, 'ticket-not-found');
});

test('buy variants', async ({ phone, backend }) => {
  const event = await backend.findEvent('Twilight Stakes');
  await phone.signIn(createEmailAddress());
  await phone.open(`/events/${(await backend.findEvent('Season Finale')).id}`);
  await phone.getText(/not on sale/).waitFor();
  await captureScreen(phone, 'buy-not-on-sale');

  await phone.overrideResponse(`/events/${event.id}`, {
    ...event,
    name: LONG_EVENT_NAME,
    ticketTypes: event.ticketTypes.map((ticketType) => ({ ...ticketType, remaining: 0 })),
  });
  await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));
  await phone.open(`/events/${event.id}`);
  await phone.getText('This event is sold out').waitFor();
  await captureScreen(phone, 'buy-sold-out');

  const [standing, seated] = event.ticketTypes;
  const ticketTypes = [
    { ...standing, remaining: 0 },
    { ...seated, name: 'Millionaires’ Row private dining terrace', priceCents: 1_249_950 },
  ];
  await phone.overrideResponse(`/events/${event.id}`, { ...event, ticketTypes });
  await phone.open(`/events/${event.id}`);
  await phone.page.getByRole('radio', { name: /Millionaires/ }).click();
  await captureScreen(phone, 'buy-large-amount');

  const seats = [
    { row: 'A', seat: '14' },
    { row: 'C', seat: '2' },
  ];
  await phone.overrideResponse('/purchases', { purchase: {}, seats, isSeatedTogether: false });
  await phone.getButton('Check out').click();
  await phone.getButton('Release them').waitFor();
  await captureScreen(phone, 'buy-split-seats');

  await phone.getButton('Release them').click();
  await phone.goOffline();
  await captureScreen(phone, 'buy-offline');
});

test('order confirmation states', async ({ phone }) => {
  const refundReason = 'Your payment arrived after the hold ended, and the seats had sold out.';
  const states = [
    ['pending', { state: 'pending' }, 200, /Confirming/],
    ['failed', { state: 'failed', failureReason: 'expired' }, 200, /timed out/],
    ['refunded', { state: 'refunded', totalCents: 14_416, refundReason }, 200, /refunding/],
    ['unconfirmed', SERVER_ERROR, 500, /couldn’t confirm/],
  ];
  await phone.signIn(createEmailAddress());
  for (const [name, response, status, title] of states) {
    await phone.overrideResponse('/purchases/sample/confirm', response, status);
    await phone.open('/purchases/sample');
    await phone.getText(title).waitFor();
    await captureScreen(phone, `order-confirmation-${name}`);
  }
});
