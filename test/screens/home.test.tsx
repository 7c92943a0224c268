import { screen } from 'expo-router/testing-library';
import { HOUR_MS } from '@/constants/time';
import { createEvent } from '../factories/events';
import { createRace } from '../factories/racing';
import { createTicket } from '../factories/tickets';
import { createTimestamp } from '../factories/time';
import { adapters, api, pressButton, renderApp, storeSession } from '../testPhone';

function createOpenEvent() {
  return createEvent({
    gatesOpenAt: createTimestamp(-HOUR_MS),
    startsAt: createTimestamp(),
    endsAt: createTimestamp(5 * HOUR_MS),
  });
}

describe('Home', () => {
  it('opens the entry code in one tap on the day of an event', async () => {
    api.respond('GET /tickets', { items: [createTicket({ event: createOpenEvent() })] });
    await storeSession();
    await renderApp('/');

    await pressButton(/1 in Section 114/);

    expect(await screen.findByLabelText('Entry code')).toBeVisible();
  });

  it('links to the next race while the gates are open', async () => {
    api.respond('GET /events', { items: [createOpenEvent()] });
    api.respond('GET /races', { date: createTimestamp().slice(0, 10), items: [createRace()] });

    await renderApp('/');

    expect(
      await screen.findByRole('button', { name: /Next race · Bluegrass Sprint/ }),
    ).toBeVisible();
  });

  it('keeps the My tickets shortcut when the events fail to load', async () => {
    api.fail('GET /events');

    await renderApp('/');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByRole('button', { name: 'My tickets' })).toBeVisible();
  });

  it('omits the Wager tile in a build that hides wagering', async () => {
    await renderApp('/', { ...adapters, isWageringEnabled: false });

    await screen.findByRole('button', { name: 'Order' });
    expect(screen.queryByRole('button', { name: 'Wager' })).toBeNull();
  });
});
