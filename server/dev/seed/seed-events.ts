import { and, eq, gt } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/common/time.js';
import { getVenueDate, parseVenueTime } from '../../src/common/venue-time.js';
import { getOnlyRow } from '../../src/database/database.js';
import { type Event, events, ticketTypes } from '../../src/events/events.table.js';
import { SeatsRepository } from '../../src/events/seats.repository.js';
import {
  SAMPLE_TICKET_TYPES,
  type SampleEvent,
  TODAY_EVENT,
  UPCOMING_EVENTS,
} from './sample-events.js';
import { createSeedId, type SeedContext, seedMedia, VENUE_TIME_ZONE } from './seed-context.js';

type EventTimes = Pick<Event, 'gatesOpenAt' | 'startsAt' | 'endsAt'>;

const MIN_REMAINING_TODAY_MS = 4 * HOUR_MS;

export async function seedEvents(context: SeedContext): Promise<void> {
  await seedTodayEvent(context);
  for (const sample of UPCOMING_EVENTS) {
    const isUpcoming = and(eq(events.name, sample.name), gt(events.startsAt, context.now));
    if ((await context.database.$count(events, isUpcoming)) === 0) {
      await insertEvent(context, sample, getEventTimes(sample, context.now));
    }
  }
}

function getTodayEventId(now: Date): string {
  return createSeedId(`event:${getVenueDate(now, VENUE_TIME_ZONE)}`);
}

/** Today's event lasts long enough to be tried at any hour. */
async function seedTodayEvent(context: SeedContext): Promise<void> {
  const { database, now } = context;
  const id = getTodayEventId(now);
  const times = getEventTimes(TODAY_EVENT, now);
  const endsAt = new Date(Math.max(times.endsAt.getTime(), now.getTime() + MIN_REMAINING_TODAY_MS));
  const { rowCount } = await database.update(events).set({ endsAt }).where(eq(events.id, id));
  if (rowCount === 0) await insertEvent(context, TODAY_EVENT, { ...times, endsAt, id });
}

function getEventTimes({ dayOffset, schedule }: SampleEvent, now: Date): EventTimes {
  const date = getVenueDate(addMilliseconds(now, dayOffset * DAY_MS), VENUE_TIME_ZONE);
  return {
    gatesOpenAt: parseVenueTime(date, schedule[0], VENUE_TIME_ZONE),
    startsAt: parseVenueTime(date, schedule[1], VENUE_TIME_ZONE),
    endsAt: parseVenueTime(date, schedule[2], VENUE_TIME_ZONE),
  };
}

async function insertEvent(
  context: SeedContext,
  { name, description, image, onSale = true }: SampleEvent,
  values: EventTimes & { id?: string },
): Promise<void> {
  const imageId = await seedMedia(context, `events/${image}.webp`);
  await context.database.transaction(async (transaction) => {
    const eventValues = { ...values, name, description, imageId, onSale };
    const event = getOnlyRow(await transaction.insert(events).values(eventValues).returning());
    for (const { layout, ...ticketType } of SAMPLE_TICKET_TYPES) {
      const rows = await transaction
        .insert(ticketTypes)
        .values({ ...ticketType, eventId: event.id })
        .returning();
      await context.app.get(SeatsRepository).insertSeats(transaction, getOnlyRow(rows).id, layout);
    }
  });
}
