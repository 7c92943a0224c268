import { test } from './support/fixtures';

const SETTLE_MS = 1000;

async function listScreenRoutes({ backend }): Promise<Record<string, string>> {
  const api = await backend.signIn('dana@example.com');
  const getFirstId = async (path: string) => (await api.get(path)).data.items[0].id;
  const { data: calendar } = await api.get('/races/calendar');
  return {
    Map: '/map',
    'My tickets': '/tickets',
    'Race day': '/races',
    News: '/news',
    Events: '/events',
    Buy: `/events/${await getFirstId('/events')}`,
    'Ticket detail': `/tickets/${await getFirstId('/tickets')}`,
    Route: '/map/route?poiId=section-114',
    Parking: '/map/parking',
    'My car': '/map/car',
    Tour: '/map/tour',
    'Race detail': `/races/${await getFirstId(`/races?date=${calendar.currentDate}`)}`,
    'Horse profile': `/horses/${await getFirstId('/horses')}`,
    Article: `/news/${await getFirstId('/news')}`,
    Stands: '/food',
    Menu: '/food/stands/stand-paddock-grill',
    'Report issue': '/requests/new',
    'My requests': '/requests',
    Inbox: '/inbox',
    Profile: '/profile',
  };
}

/** Prints the API requests, pictures aside, of a start on Home and of each screen opened after it. */
test('requests on opening each screen', async ({ phone, backend }) => {
  const routes = await listScreenRoutes({ backend });
  await phone.signIn('dana@example.com');

  const requestPaths: string[] = [];
  phone.page.on('request', (request) => {
    if (request.resourceType() !== 'xhr') return;
    requestPaths.push(new URL(request.url()).pathname.replace(/[\da-f-]{36}/, ':id'));
  });
  async function recordRequests(openScreen: () => Promise<void>): Promise<string[]> {
    requestPaths.length = 0;
    await openScreen();
    await phone.page.waitForTimeout(SETTLE_MS);
    return [...requestPaths].sort();
  }

  await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));
  await phone.page.waitForTimeout(SETTLE_MS);
  const startPaths = await recordRequests(() => phone.open('/'));
  console.log(`Home: ${startPaths.join(' ')}`);
  for (const [name, route] of Object.entries(routes)) {
    const paths = await recordRequests(() => phone.open(route));
    console.log(
      `${name}: ${paths.filter((path) => !startPaths.includes(path)).join(' ') || 'none'}`,
    );
  }
});
