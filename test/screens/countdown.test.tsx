import { screen, waitFor } from 'expo-router/testing-library';
import { createTicket } from '../factories/tickets';
import { api, renderApp, storeSession } from '../testPhone';

function getCountdownText() {
  return screen.getByText(/New code in/).props.children.join('');
}

describe('entry code countdown', () => {
  it('does not re-render the QR code on a tick', async () => {
    api.respond('GET /tickets', { items: [createTicket()] });
    await storeSession();
    await renderApp('/tickets/ticket-1');
    await screen.findByLabelText('Entry code');
    // Freezes polling, and starts far enough from the window boundary, where the code does change.
    api.availability = 'hanging';
    await waitFor(() => expect(getCountdownText()).toMatch(/in 2[0-7] s/), { timeout: 60_000 });
    const codeElement = screen.getByLabelText('Entry code').props.children;
    const countdownText = getCountdownText();

    await waitFor(() => expect(getCountdownText()).not.toBe(countdownText));

    expect(screen.getByLabelText('Entry code').props.children).toBe(codeElement);
  });
});
