import { api, launchApp, storeSession } from './testDevice';
import { fireEvent, getMockContext, screen, waitFor } from 'expo-router/testing-library';
import { createEvent, createPurchase } from '../factories/events';
import { createFoodOrder, createMenu, createStand } from '../factories/food';
import { createArticle, createArticlePage } from '../factories/news';
import { createHorse, createRace, createRaceCalendar } from '../factories/racing';
import { createServiceRequest } from '../factories/requests';
import { createTicket } from '../factories/tickets';
import { createNotification, createTransfer } from '../factories/transfers';

const ID = 'record-1';

/** Each route file, and text that it shows once its data has loaded. */
const EXPECTED_TEXT_BY_ROUTE: Record<string, RegExp> = {
  '(auth)/sign-in': /Email me a code/,
  '(auth)/sign-in-return': /Email me a code/,
  '(tabs)/index': /Night Ferry draws post 5/,
  '(tabs)/map': /Nearest/,
  '(tabs)/news': /The closer gets his stall/,
  '(tabs)/races': /Bluegrass Sprint/,
  '(tabs)/tickets': /Section 114/,
  '+not-found': /We can’t find that/,
  'accept/[id]': /Morgan Ellis/,
  'events/[id]': /Check out/,
  'events/index': /From \$/,
  'food/cart': /Your cart is empty/,
  'food/index': /Paddock Grill/,
  'food/orders/[id]': /K7QM/,
  'food/orders/index': /Chili dog/,
  'food/payments/[id]': /K7QM/,
  'food/stands/[id]': /Chili dog/,
  'horses/[id]': /Recent races/,
  'horses/index': /Points leader/,
  inbox: /Transfer accepted/,
  'map/car': /Remember where you parked/,
  'map/parking': /Lot/,
  'map/pick': /Pick a start point/,
  'map/route': /Accessible only/,
  'map/tour': /Start tour/,
  'news/[id]': /Clara Brandt/,
  'payment-return': /Latest news/,
  'profile/delete': /Delete my account/,
  'profile/index': /Purchase history/,
  'profile/licenses': /MIT/,
  'profile/purchases': /\$/,
  'purchases/[id]': /going to the races/,
  'races/[id]': /Morning line/,
  'races/wager': /You wager with/,
  'requests/[id]': /A drink is spilled/,
  'requests/index': /A drink is spilled/,
  'requests/new': /Submit/,
  'tickets/[id]': /Works without signal/,
  'tickets/transfer': /Review transfer/,
  'transfers/[id]': /Morgan Ellis/,
  'transfers/scan': /Point at the sender/,
};

const QUERY_BY_ROUTE: Record<string, string> = {
  'map/route': '?poiId=stand-paddock-grill',
  'tickets/transfer': `?ticketId=${ID}`,
};

function createLink(route: string) {
  const path = route.replace(/\(\w+\)\/|\/?index$|\+/g, '').replace('[id]', ID);
  return `homestretch:///${path}${QUERY_BY_ROUTE[route] ?? ''}`;
}

/** A map draws nothing until it has a size. */
function layOutMaps() {
  const layout = { x: 0, y: 0, width: 390, height: 760 };
  for (const map of screen.queryAllByTestId('venue-map')) {
    fireEvent(map, 'layout', { nativeEvent: { layout } });
  }
}

beforeEach(async () => {
  const race = createRace({ id: ID });
  const order = createFoodOrder({ id: ID });
  api.respond('GET /account/purchases', { items: [createPurchase()], nextCursor: null });
  api.respond('GET /events/{id}', createEvent());
  api.respond('GET /horses', { items: [createHorse()] });
  api.respond('GET /horses/{id}', createHorse());
  api.respond('GET /news', createArticlePage(createArticle()));
  api.respond('GET /news/{id}', createArticle());
  api.respond('GET /notifications', { items: [createNotification()] });
  api.respond('GET /orders', { items: [order], nextCursor: null });
  api.respond('GET /orders/{id}', order);
  api.respond('GET /races', { date: race.date, items: [race] });
  api.respond('GET /races/calendar', createRaceCalendar(race.date));
  api.respond('GET /races/{id}', race);
  api.respond('GET /requests', { items: [createServiceRequest({ id: ID })], nextCursor: null });
  api.respond('GET /stands', { items: [createStand()] });
  api.respond('GET /stands/{id}/menu', createMenu());
  api.respond('GET /tickets', { items: [createTicket({ id: ID })] });
  api.respond('GET /transfers/{id}', createTransfer());
  await storeSession();
});

describe('screens with the production adapters and native styles', () => {
  it('has a case for each route file', () => {
    const routes = getMockContext('./src/app')
      .keys()
      .map((fileName) => fileName.replace(/^\.\/|\.tsx$/g, ''))
      .filter((route) => !route.endsWith('_layout'));

    expect(Object.keys(EXPECTED_TEXT_BY_ROUTE).sort()).toEqual(routes.sort());
  });

  it.each(Object.entries(EXPECTED_TEXT_BY_ROUTE))(
    'renders %s from a cold start',
    async (route, expectedText) => {
      await launchApp(createLink(route));
      await screen.findAllByText(expectedText);

      layOutMaps();

      await waitFor(() => expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen());
    },
  );
});
