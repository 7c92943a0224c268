import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { DAY_MS, HOUR_MS } from '@/constants/time';
import { createEventSummary } from '../factories/events';
import { createTicket } from '../factories/tickets';
import { createTimestamp } from '../factories/time';
import { createTransfer } from '../factories/transfers';
import {
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  storeSession,
  waitUntilCached,
} from '../testPhone';

const sentTransfer = createTransfer({ viewerRole: 'sender' });

async function fillForm(toEmail: string) {
  await renderApp('/tickets/transfer?ticketId=ticket-1');
  fireEvent.changeText(await screen.findByLabelText('Recipient’s email'), toEmail);
}

async function submitForm() {
  await pressButton('Review transfer');
  await pressButton('Send');
}

beforeEach(async () => {
  api.respond('GET /tickets', {
    items: [createTicket(), createTicket({ id: 'ticket-2', seat: '8' })],
  });
  api.respond('GET /transfers/{id}', sentTransfer);
  api.respond('POST /transfers', sentTransfer);
  await storeSession();
});

describe('Transfer', () => {
  it('repeats the normalized address before any request', async () => {
    await fillForm(' Sam@Example.com ');

    await pressButton('Review transfer');

    expect(await screen.findByText('sam@example.com')).toBeOnTheScreen();
    expect(api.getRequests('POST /transfers')).toEqual([]);
  });

  it('sends the selected tickets and the note in one request', async () => {
    await fillForm('sam@example.com');
    fireEvent.press(screen.getByRole('checkbox', { name: /Seat 8/ }));
    fireEvent.changeText(screen.getByLabelText('Note'), 'Enjoy');

    await submitForm();

    await screen.findByText('Transfer pending');
    expect(api.getRequests('POST /transfers').map(({ bodyText }) => JSON.parse(bodyText))).toEqual([
      { ticketIds: ['ticket-1', 'ticket-2'], toEmail: 'sam@example.com', note: 'Enjoy' },
    ]);
  });

  it('rejects the sender address in other letter case', async () => {
    await fillForm('DANA@example.com');

    await pressButton('Review transfer');

    expect(await screen.findByText('That’s your own email address.')).toBeOnTheScreen();
  });

  it('shows the detail of a refusal and keeps the input', async () => {
    api.refuse('POST /transfers', 429, 'too_many_transfers', 'Try again tomorrow.');
    await fillForm('sam@example.com');

    await submitForm();

    expect(await screen.findByText('Try again tomorrow.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
  });

  it('asks before discarding typed input', async () => {
    await fillForm('sam@');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });
});

describe('Ticket detail', () => {
  const pendingTicket = createTicket({
    state: 'transfer_pending',
    transferExpiresAt: sentTransfer.expiresAt,
  });

  it('gives the reason instead of the Transfer button within 2 hours of gates open', async () => {
    const event = createEventSummary({ gatesOpenAt: createTimestamp(HOUR_MS) });
    api.respond('GET /tickets', { items: [createTicket({ event })] });

    await renderApp('/tickets/ticket-1');

    expect(await screen.findByText(/Transfers closed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Transfer' })).toBeNull();
  });

  it('shows the recipient and no entry code while a transfer is pending', async () => {
    api.respond('GET /tickets', { items: [pendingTicket] });
    api.respond('GET /transfers', { items: [sentTransfer] });

    await renderApp('/tickets/ticket-1');

    expect(await screen.findByText('To sam@example.com')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Entry code')).toBeNull();
  });

  it('shows the entry code offline after the pending transfer expires', async () => {
    // The clock only moves forward: moving it back would leave the cache's write timer waiting.
    const getRealTime = Date.now;
    const dateSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() - 4 * DAY_MS);
    try {
      const transferExpiresAt = createTimestamp(3 * DAY_MS);
      api.respond('GET /tickets', { items: [{ ...pendingTicket, transferExpiresAt }] });
      await renderApp('/tickets/ticket-1');
      await screen.findByText('Transfer pending');
      await waitUntilCached('transfer_pending');
      setOnline(false);
    } finally {
      dateSpy.mockRestore();
    }

    await restartApp('/tickets/ticket-1');

    expect(await screen.findByLabelText('Entry code')).toBeOnTheScreen();
  });
});
