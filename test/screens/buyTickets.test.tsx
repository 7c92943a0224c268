import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import {
  createEvent,
  createPurchase,
  createTicketCheckout,
  createTicketType,
} from '../factories/events';
import { api, paymentSheet, renderApp, setOnline, storeSession } from '../testPhone';

async function openEvent() {
  await storeSession();
  await renderApp('/events/event-1');
  await screen.findByText('$72.08');
}

function pressCheckOut() {
  fireEvent.press(screen.getByRole('button', { name: 'Check out' }));
}

function getIdempotencyKeys() {
  return api.getRequests('POST /purchases').map(({ headers }) => headers['idempotency-key']);
}

describe('Buy', () => {
  it('shows the confirmation after a paid checkout', async () => {
    await openEvent();

    pressCheckOut();

    expect(await screen.findByText('You’re going to the races')).toBeVisible();
  });

  it('limits the quantity to the remaining count', async () => {
    api.respond(
      'GET /events/{id}',
      createEvent({ ticketTypes: [createTicketType({ remaining: 2 })] }),
    );
    await openEvent();

    fireEvent.press(screen.getByRole('button', { name: 'Add one ticket' }));

    expect(screen.getByRole('button', { name: 'Add one ticket' })).toBeDisabled();
  });

  it('shows the section of a ticket type whose name omits it', async () => {
    const ticketTypes = [createTicketType({ name: 'Finish line', section: '114' })];
    api.respond('GET /events/{id}', createEvent({ ticketTypes }));

    await openEvent();

    expect(screen.getByText(/^Section 114/)).toBeVisible();
  });

  it('does not preselect wheelchair and companion seats', async () => {
    const ticketTypes = [createTicketType({ isAccessible: true })];
    api.respond('GET /events/{id}', createEvent({ ticketTypes }));
    api.respond('GET /events', { items: [] });

    await renderApp('/events/event-1');

    expect(await screen.findByText('Choose a ticket type')).toBeVisible();
  });

  it('starts one checkout for a double tap', async () => {
    await openEvent();

    pressCheckOut();
    pressCheckOut();

    await screen.findByText('You’re going to the races');
    expect(api.getRequests('POST /purchases')).toHaveLength(1);
  });

  it('reuses the idempotency key after a lost response', async () => {
    api.dropResponse('POST /purchases');
    await openEvent();
    pressCheckOut();
    await screen.findByText(/can’t reach the track/);
    api.respond('POST /purchases', createTicketCheckout());

    pressCheckOut();

    await screen.findByText('You’re going to the races');
    const [firstKey, secondKey] = getIdempotencyKeys();
    expect(secondKey).toBe(firstKey);
  });

  it('uses a new idempotency key after a decline', async () => {
    paymentSheet.pay.mockResolvedValueOnce('failed');
    await openEvent();
    pressCheckOut();
    await screen.findByText(/didn’t go through/);
    await screen.findByRole('button', { name: 'Check out', disabled: false });

    pressCheckOut();

    await screen.findByText('You’re going to the races');
    expect(new Set(getIdempotencyKeys()).size).toBe(2);
  });

  it.each(['cancelled', 'failed'])('releases the hold when the pay sheet is %s', async (result) => {
    paymentSheet.pay.mockResolvedValue(result);
    await openEvent();

    pressCheckOut();

    await waitFor(() => expect(api.getRequests('POST /purchases/{id}/cancel')).toHaveLength(1));
  });

  it('shows non-adjacent seats before opening the pay sheet', async () => {
    const seats = [
      { row: 'A', seat: '14' },
      { row: 'C', seat: '2' },
    ];
    api.respond('POST /purchases', createTicketCheckout({ seats, isSeatedTogether: false }));
    await openEvent();

    pressCheckOut();

    expect(await screen.findByText('Row C · Seat 2')).toBeVisible();
    expect(paymentSheet.pay).not.toHaveBeenCalled();
  });

  it('shows the detail of a 409 response', async () => {
    api.refuse('POST /purchases', 409, 'sold_out', 'These tickets just sold out.');
    await openEvent();

    pressCheckOut();

    expect(await screen.findByText('These tickets just sold out.')).toBeVisible();
  });

  it('shows the refund reason for a late payment', async () => {
    const refundReason = 'The seats had sold out.';
    api.respond(
      'POST /purchases/{id}/confirm',
      createPurchase({ state: 'refunded', refundReason }),
    );
    await openEvent();

    pressCheckOut();

    expect(await screen.findByText(/The seats had sold out/)).toBeVisible();
  });

  it('blocks checkout while the server is unreachable', async () => {
    await openEvent();

    setOnline(false);

    expect(await screen.findByText('Buying tickets needs a connection')).toBeVisible();
  });
});
