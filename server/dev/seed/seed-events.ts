import { and, eq, gt, max, min } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/time.js';
import { getVenueDate, parseVenueTime } from '../../src/common/venue-time.js';
import { getOnlyRow } from '../../src/database/database.js';
import { type Event, events, ticketTypes } from '../../src/events/events.table.js';
import { SeatsRepository } from '../../src/events/seats.repository.js';
import { races } from '../../src/racing/races.table.js';
import {
  SAMPLE_TICKET_TYPES,
  type SampleEvent,
  type ScheduledEvent,
  TODAY_EVENT,
  UPCOMING_EVENTS,
} from './sample-events.js';
import { createSeedId, type SeedContext, seedMedia, VENUE_TIME_ZONE } from './seed-context.js';

type EventTimes = Pick<Event, 'gatesOpenAt' | 'startsAt' | 'endsAt'>;

const GATES_LEAD_TIME_MS = 90 * MINUTE_MS;
const GATES_ROUNDING_MS = 30 * MINUTE_MS;
const EARLIEST_END_TODAY = '21:00';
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

async function seedTodayEvent(context: SeedContext): Promise<void> {
  const id = getTodayEventId(context.now);
  const times = await getTodayEventTimes(context);
  const { rowCount } = await context.database.update(events).set(times).where(eq(events.id, id));
  if (rowCount === 0) await insertEvent(context, TODAY_EVENT, { ...times, id });
}

/** Follows today's card, which seedRaces schedules around `now`, so the event can be tried at any hour. */
async function getTodayEventTimes({ database, now }: SeedContext): Promise<EventTimes> {
  const date = getVenueDate(now, VENUE_TIME_ZONE);
  const { firstPostTime, lastPostTime } = getOnlyRow(
    await database
      .select({ firstPostTime: min(races.postTime), lastPostTime: max(races.postTime) })
      .from(races)
      .where(eq(races.date, date)),
  );
  if (!firstPostTime || !lastPostTime) throw new Error(`Expected seeded races on ${date}`);

  const gatesOpenMs = firstPostTime.getTime() - GATES_LEAD_TIME_MS;
  return {
    gatesOpenAt: getLatestTime(
      new Date(gatesOpenMs - (gatesOpenMs % GATES_ROUNDING_MS)),
      parseVenueTime(date, '00:00', VENUE_TIME_ZONE),
    ),
    startsAt: firstPostTime,
    endsAt: getLatestTime(
      parseVenueTime(date, EARLIEST_END_TODAY, VENUE_TIME_ZONE),
      addMilliseconds(lastPostTime, HOUR_MS),
      addMilliseconds(now, MIN_REMAINING_TODAY_MS),
    ),
  };
}

function getLatestTime(...times: Date[]): Date {
  return new Date(Math.max(...times.map((time) => time.getTime())));
}

function getEventTimes({ dayOffset, schedule }: ScheduledEvent, now: Date): EventTimes {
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
