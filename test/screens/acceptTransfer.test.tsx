import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createTicket } from '../factories/tickets';
import { createTransfer, TRANSFER_ID } from '../factories/transfers';
import { adapters, api, pressButton, renderApp, storeSession } from '../testPhone';

beforeEach(async () => {
  api.respond('GET /transfers/{id}', createTransfer());
  await storeSession();
});

describe('Accept transfer', () => {
  it('stores the entry secret without a visit to My tickets', async () => {
    await renderApp(`/accept/${TRANSFER_ID}`);
    await screen.findByText('1 ticket from Morgan Ellis');
    api.respond('POST /transfers/{id}/accept', createTransfer({ state: 'accepted' }));
    api.respond('GET /transfers/{id}', createTransfer({ state: 'accepted' }));
    api.respond('GET /tickets', { items: [createTicket({ entrySecret: 'new-secret' })] });

    await pressButton('Accept');

    await screen.findByText('The ticket is yours');
    await waitFor(() =>
      expect([...adapters.secureStorage.entries.values()]).toContain('new-secret'),
    );
  });

  it('shows "No longer available" when a cancellation wins', async () => {
    await renderApp(`/transfers/${TRANSFER_ID}`);
    await screen.findByText('1 ticket from Morgan Ellis');
    api.refuse('POST /transfers/{id}/accept', 409, 'transfer_unavailable');
    api.respond('GET /transfers/{id}', createTransfer({ state: 'cancelled' }));

    await pressButton('Accept');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('shows "No longer available" for an unknown id', async () => {
    api.refuse('GET /transfers/{id}', 404, 'not_found');

    await renderApp(`/transfers/${TRANSFER_ID}`);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('Scan a transfer code', () => {
  it('opens the transfer once for a repeated barcode', async () => {
    await renderApp('/transfers/scan');
    const viewfinder = await screen.findByTestId('viewfinder');
    const { onScan } = viewfinder.props;

    fireEvent(viewfinder, 'scan', createTransfer().url);
    onScan(createTransfer().url);

    await screen.findByText('1 ticket from Morgan Ellis');
    expect(adapters.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  it('rejects a code that is not a transfer link', async () => {
    await renderApp('/transfers/scan');

    fireEvent(await screen.findByTestId('viewfinder'), 'scan', 'https://example.com/menu');

    expect(screen.getByText('That isn’t a transfer code.')).toBeOnTheScreen();
  });

  it('offers Settings after the camera permission is denied', async () => {
    adapters.qrScanner.permission = 'undetermined';
    adapters.qrScanner.promptResult = 'denied';
    await renderApp('/transfers/scan');

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});
