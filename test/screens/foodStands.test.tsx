import { screen } from 'expo-router/testing-library';
import { DAY_MS, HOUR_MS } from '@/constants/time';
import { createEventSummary } from '../factories/events';
import { createStand } from '../factories/food';
import { createRace, createRaceCalendar } from '../factories/racing';
import { createTicket } from '../factories/tickets';
import { createTimestamp } from '../factories/time';
import { getSamplePoi } from '../factories/venue';
import { adapters, api, renderApp, storeSession, waitUntilCached } from '../testPhone';

beforeEach(() => {
  const pizzaStand = createStand({ id: 'stand-homestretch-pizza', name: 'Homestretch Pizza' });
  api.respond('GET /stands', { items: [createStand({ waitMinutes: 60 }), pizzaStand] });
  api.respond('GET /races', { date: createRaceCalendar().currentDate, items: [createRace()] });
});

async function openStandsWithSeat(gatesOffsetMs: number) {
  const event = createEventSummary({
    gatesOpenAt: createTimestamp(gatesOffsetMs),
    endsAt: createTimestamp(gatesOffsetMs + 8 * HOUR_MS),
  });
  api.respond('GET /tickets', { items: [createTicket({ event })] });
  await storeSession();
  await renderApp('/food');
  await screen.findAllByText(/min wait/);
}

describe('Stands', () => {
  it('sorts by walking distance from the seat without a position', async () => {
    await openStandsWithSeat(-HOUR_MS);

    await screen.findAllByText(/min walk/);
    const names = screen.getAllByText(/^(Paddock Grill|Homestretch Pizza)$/);
    expect(names.map(({ props }) => props.children)).toEqual([
      'Homestretch Pizza',
      'Paddock Grill',
    ]);
  });

  it('compares each stand with the next post time', async () => {
    await openStandsWithSeat(-HOUR_MS);

    expect(await screen.findByText(/^Back at your seat \d+ min before Race 7$/)).toBeOnTheScreen();
    expect(screen.getByText('You’d miss the start of Race 7')).toBeOnTheScreen();
  });

  it('shows no walking time from a seat on a later day', async () => {
    await openStandsWithSeat(3 * DAY_MS);
    await waitUntilCached('ticket-1');

    expect(screen.queryByText(/min walk/)).toBeNull();
  });

  it('shows no estimate for a seat on a later day', async () => {
    adapters.location.setPosition(getSamplePoi('gate-main'));
    await openStandsWithSeat(3 * DAY_MS);
    await waitUntilCached('ticket-1');

    await screen.findAllByText(/min walk/);
    expect(screen.queryByText(/Back at your seat|miss the start/)).toBeNull();
  });
});
