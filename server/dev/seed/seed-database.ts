import type { INestApplicationContext } from '@nestjs/common';
import { Clock } from '../../src/config/clock.js';
import { Database } from '../../src/database/database.js';
import { seedEvents } from './seed-events.js';
import { seedHorses } from './seed-horses.js';
import { seedNews } from './seed-news.js';
import { seedOrders } from './seed-orders.js';
import { seedRaces } from './seed-races.js';
import { seedRequests } from './seed-requests.js';
import { seedMenus } from './seed-menus.js';
import { seedTickets } from './seed-tickets.js';
import { seedTransfers } from './seed-transfers.js';
import { seedUsers } from './seed-users.js';
import { seedVenueSettings } from './seed-venue-settings.js';
import { seedVenue } from './seed-venue.js';

/** Adds whatever sample data is missing at the current time, and keeps what is there. */
export async function seedDatabase(
  app: INestApplicationContext,
  standInUrl: string,
): Promise<void> {
  const context = {
    app,
    database: app.get<Database>(Database),
    now: app.get(Clock).getTime(),
    standInUrl,
  };
  await seedVenueSettings(context);
  await seedVenue(context);
  await seedMenus(context);
  await seedUsers(context);
  await seedHorses(context);
  await seedNews(context);
  await seedRaces(context);
  await seedEvents(context);
  await seedTickets(context);
  await seedTransfers(context);
  await seedOrders(context);
  await seedRequests(context);
}
