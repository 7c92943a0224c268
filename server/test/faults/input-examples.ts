import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/database/database.js';
import { ticketTypes } from '../../src/events/events.table.js';
import { menuItems } from '../../src/food/stands.table.js';
import { articles } from '../../src/news/news.table.js';
import { entries, picks } from '../../src/racing/races.table.js';
import { createImage } from '../factories/media.js';
import { createHorse } from '../factories/racing.js';
import { createTicket } from '../factories/tickets.js';
import { createEmailAddress, type TestUser } from '../factories/users.js';
import { database } from '../support/test-server.js';
import type { Operation } from './operation-requests.js';
import type { Examples } from './schema-values.js';

const PUSH_TOKEN = 'ExponentPushToken[example]';

const COMMON_EXAMPLES: Examples = {
  body: 'Text',
  capacity: 10,
  codeChallenge: 'c'.repeat(43),
  codeVerifier: 'v'.repeat(43),
  distance: '6 furlongs',
  emergencyPhone: '502 555 0100',
  endsAt: '2027-06-01T20:00:00-04:00',
  gamblingHelplinePhone: '502 555 0101',
  gatePoiId: 'gate-infield',
  isStanding: true,
  morningLine: '5-2',
  programNumber: '19',
  provider: 'google',
  pushToken: PUSH_TOKEN,
  returnUrl: 'homestretch://sign-in',
  seatPoiId: 'section-infield',
  timeZone: 'America/New_York',
  token: PUSH_TOKEN,
  videoId: null,
  wagerUrlTemplate: 'https://partner.example/{date}/{race}',
};

async function findRecordId(path: string, admin: TestUser, raceId: string) {
  if (!path.includes('/{id}')) return undefined;
  const { body } = await admin.api.get(path.replace(/\/{id}.*/, '')).query({ raceId });
  return body.items?.[0]?.id;
}

async function createAuthorizationState(admin: TestUser) {
  const { provider, codeChallenge, returnUrl } = COMMON_EXAMPLES;
  const request = { provider, codeChallenge, returnUrl };
  const { body } = await admin.api.post('/auth/social/authorize').send(request).expect(200);
  return new URL(body.authorizationUrl).searchParams.get('state');
}

/** Ids of existing records, so that a request with one extreme value reaches its queries. */
export async function createExamples({ path }: Operation, admin: TestUser): Promise<Examples> {
  const ticketType = getOnlyRow(await database.select().from(ticketTypes).limit(1));
  const menuItem = getOnlyRow(await database.select().from(menuItems).limit(1));
  const { imageId } = getOnlyRow(await database.select().from(articles).limit(1));
  const { raceId } = getOnlyRow(await database.select().from(picks).limit(1));
  const field = await database.select().from(entries).where(eq(entries.raceId, raceId));
  const entryIds = field.filter(({ scratched }) => !scratched).map(({ id }) => id);
  const horse = await createHorse();
  const id = path.startsWith('/staff/races/') ? raceId : await findRecordId(path, admin, raceId);
  return {
    ...COMMON_EXAMPLES,
    ...(id && { id }),
    ...(path.endsWith('/callback') && { state: await createAuthorizationState(admin) }),
    ...(path === '/transfers' && { ticketIds: [(await createTicket({ owner: admin })).id] }),
    code: path.startsWith('/auth/social') ? 'c'.repeat(43) : '123456',
    email: createEmailAddress(),
    entryId: entryIds[0],
    eventId: ticketType.eventId,
    file: new File([new Uint8Array(await createImage().png().toBuffer())], 'image.png'),
    horseId: horse.id,
    horseIds: [horse.id],
    imageId,
    menuItemId: menuItem.id,
    raceId,
    selections: entryIds.slice(0, 3),
    standPoiId: menuItem.standPoiId,
    ticketTypeId: ticketType.id,
    toEmail: createEmailAddress(),
  };
}
