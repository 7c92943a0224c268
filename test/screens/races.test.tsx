import { screen, waitFor, within } from 'expo-router/testing-library';
import { MINUTE_MS } from '@/constants/time';
import type { Race } from '@/types/racing';
import { createEntry, createRace, createRaceCalendar } from '../factories/racing';
import { createTimestamp } from '../factories/time';
import {
  adapters,
  api,
  pressButton,
  renderApp,
  restartApp,
  setOnline,
  storeSession,
  waitUntilCached,
} from '../testPhone';

const PARTNER_URL = 'https://partner.example/races?date=2027-05-01&race=7';

function serveCard(race: Race = createRace(), ...laterRaces: Race[]) {
  api.respond('GET /races/calendar', createRaceCalendar(race.date));
  api.respond('GET /races', { date: race.date, items: [race, ...laterRaces] });
  api.respond('GET /races/{id}', race);
}

describe('Race day', () => {
  it('shows the empty state for a card without races', async () => {
    await renderApp('/races');

    expect(await screen.findByText('No entries posted yet')).toBeVisible();
  });

  it('shows both winners of a dead heat', async () => {
    const entries = [
      createEntry('1', 'Copper Lantern', { finishPosition: 1 }),
      createEntry('5', 'Night Ferry', { finishPosition: 1 }),
    ];
    serveCard(createRace({ status: 'official', entries }));
    await renderApp('/races');

    expect(await screen.findAllByText(/ won$/)).toHaveLength(2);
  });

  it('shows an 8:30 pm post time on the venue clock', async () => {
    serveCard(createRace({ status: 'official', postTime: '2027-05-01T20:30:00-04:00' }));
    await renderApp('/races');

    expect(await screen.findByText('8:30 pm')).toBeVisible();
  });

  it('shows the post time of a cancelled race', async () => {
    serveCard(createRace({ status: 'cancelled', postTime: '2027-05-01T20:30:00-04:00' }));
    await renderApp('/races');

    expect(await screen.findByText(/^8:30\spm/)).toBeVisible();
  });
});

describe('Race detail', () => {
  it('strikes a scratched pick through and keeps its position', async () => {
    const entries = [
      createEntry('1', 'Copper Lantern'),
      createEntry('3', 'Silver Sonnet', { scratched: true }),
      createEntry('5', 'Night Ferry'),
    ];
    const selections = ['entry-3', 'entry-5', 'entry-1'];
    serveCard(
      createRace({
        entries,
        picks: [{ id: 'pick-1', analyst: 'Nell Avery', selections, comment: '' }],
      }),
    );
    await renderApp('/races/race-7');

    const firstChoice = await screen.findByLabelText(
      '1st choice: number 3, Silver Sonnet, scratched',
    );

    expect(within(firstChoice).getByText('Silver Sonnet')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it('navigates to the next race of the card', async () => {
    serveCard(createRace(), createRace({ id: 'race-8', number: 8, name: 'Turf Classic' }));
    await renderApp('/races/race-7');

    await pressButton('Next race');

    expect(await screen.findByRole('heading', { name: 'Turf Classic' })).toBeVisible();
  });

  it('shows cached entries with their age after an offline restart', async () => {
    serveCard();
    await renderApp('/races');
    await waitUntilCached('Night Ferry');
    setOnline(false);

    await restartApp('/races/race-7');

    expect(await screen.findByText('Night Ferry')).toBeVisible();
    expect(await screen.findByText(/You’re offline\. Updated /)).toBeVisible();
  });
});

describe('Wagering', () => {
  it('stays available after the post time while the status is upcoming', async () => {
    serveCard(createRace({ postTime: createTimestamp(-5 * MINUTE_MS) }));
    await renderApp('/races/race-7');

    expect(await screen.findByRole('button', { name: 'Wager on this race' })).toBeEnabled();
    expect(screen.getByText('0 min to post')).toBeVisible();
  });

  it('closes when the status is off, even before the post time', async () => {
    serveCard(createRace({ status: 'off' }));
    await renderApp('/races/race-7');

    expect(await screen.findByText('Wagering has closed')).toBeVisible();
  });

  it('is hidden when isWageringEnabled is false', async () => {
    serveCard();
    await renderApp('/races/race-7', { ...adapters, isWageringEnabled: false });
    await screen.findByText('Night Ferry');

    expect(screen.queryByText(/wager/i)).toBeNull();
  });

  it('has no Home tile when isWageringEnabled is false', async () => {
    await renderApp('/', { ...adapters, isWageringEnabled: false });
    await screen.findByText('Order');

    expect(screen.queryByText('Wager')).toBeNull();
  });

  it('requires sign-in before opening the partner', async () => {
    serveCard();
    await renderApp('/races/wager?raceId=race-7');

    expect(await screen.findByRole('button', { name: 'Sign in to continue' })).toBeVisible();
    expect(adapters.browser.openPage).not.toHaveBeenCalled();
  });

  it('opens the partner with the next race when raceId is absent', async () => {
    serveCard(createRace({ id: 'race-6', number: 6, status: 'off' }), createRace());
    await storeSession();
    await renderApp('/races/wager');

    await pressButton('Continue to Furlong Wagering');

    await waitFor(() => expect(adapters.browser.openPage).toHaveBeenCalledWith(PARTNER_URL));
  });

  it('keeps the notice and offers a retry when the browser fails', async () => {
    adapters.browser.openPage.mockRejectedValueOnce(new Error('No browser is installed'));
    serveCard();
    await storeSession();
    await renderApp('/races/wager');

    await pressButton('Continue to Furlong Wagering');

    expect(await screen.findByText('The partner’s page didn’t open.')).toBeVisible();
    expect(screen.getByText('You must be 21 or older')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open Furlong Wagering again' })).toBeEnabled();
  });

  it('opens the partner with one press once the account has acknowledged the notice', async () => {
    serveCard();
    await storeSession();
    await renderApp('/races/wager');
    await pressButton('Continue to Furlong Wagering');
    await screen.findByText('Open Furlong Wagering again');
    await restartApp('/races/race-7');

    await pressButton('Wager on this race');

    await waitFor(() => expect(adapters.browser.openPage).toHaveBeenCalledTimes(2));
  });
});
