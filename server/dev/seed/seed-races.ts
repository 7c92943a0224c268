import { and, eq, gt, inArray } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/common/time.js';
import { getVenueDate, parseVenueTime } from '../../src/common/venue-time.js';
import { horses } from '../../src/racing/horses.table.js';
import { entries, type NewRace, picks, races } from '../../src/racing/races.table.js';
import { CONTENDER_AGE, getSampleHorseId } from './sample-horses.js';
import { TODAY_PICKS } from './sample-picks.js';
import { NEXT_RACE_DAY, PAST_RACE_DAYS, type SampleRace, TODAY_RACES } from './sample-races.js';
import { getPicturePath, getRunnerProfile } from './sample-runners.js';
import { createSeedId, type SeedContext, seedMedia, VENUE_TIME_ZONE } from './seed-context.js';

interface ScheduledRace extends NewRace {
  id: string;
  sample: SampleRace;
  /** Program numbers, winner first. Empty until the race is official. */
  finishOrder: string[];
}

const RACE_INTERVAL_MS = 30 * MINUTE_MS;
const NEXT_POST_DELAY_MS = 15 * MINUTE_MS;
const MAX_FINISHED_COUNT = 6;
const FLAGSHIP_RACE_NUMBER = 9;
const RUNNER_AGE = 4;

/** Keeps the sample races while today's flagship is ahead; otherwise moves them all to `now`. */
export async function seedRaces(context: SeedContext): Promise<void> {
  const { database, now } = context;
  const isCardCurrent = and(
    eq(races.id, getRaceId(0, FLAGSHIP_RACE_NUMBER)),
    eq(races.date, getVenueDate(now, VENUE_TIME_ZONE)),
    eq(races.status, 'upcoming'),
    gt(races.postTime, now),
  );
  if ((await database.$count(races, isCardCurrent)) > 0) return;

  const scheduledRaces = [...scheduleToday(now), ...scheduleOtherDays(now)];
  await database.delete(races).where(
    inArray(
      races.id,
      scheduledRaces.map(({ id }) => id),
    ),
  );
  for (const race of scheduledRaces) await insertRace(context, race);
}

function getRaceId(dayOffset: number, raceNumber: number): string {
  return createSeedId(`race:${dayOffset}:${raceNumber}`);
}

/** Soon after midnight fewer races have finished. Late at night the card runs into the next day. */
function scheduleToday(now: Date): ScheduledRace[] {
  const date = getVenueDate(now, VENUE_TIME_ZONE);
  const elapsedMs = now.getTime() - parseVenueTime(date, '00:00', VENUE_TIME_ZONE).getTime();
  const finishedCount = Math.min(MAX_FINISHED_COUNT, Math.floor(elapsedMs / RACE_INTERVAL_MS));
  const nextPostTime = new Date(now.getTime() - (now.getTime() % MINUTE_MS) + NEXT_POST_DELAY_MS);
  return TODAY_RACES.map((sample, index) => {
    const runnerNumbers = getRunnerNumbers(sample);
    const winnerIndex = (index * 2 + 2) % runnerNumbers.length;
    const finishOrder = [...runnerNumbers.splice(winnerIndex, 1), ...runnerNumbers];
    return {
      id: getRaceId(0, index + 1),
      date,
      number: index + 1,
      postTime: addMilliseconds(nextPostTime, (index - finishedCount) * RACE_INTERVAL_MS),
      trackCondition: getTrackCondition(sample),
      sample,
      finishOrder: index < finishedCount ? finishOrder : [],
    };
  });
}

function scheduleOtherDays(now: Date): ScheduledRace[] {
  return [...PAST_RACE_DAYS, NEXT_RACE_DAY].flatMap(({ dayOffset, races: samples }) => {
    const date = getVenueDate(addMilliseconds(now, dayOffset * DAY_MS), VENUE_TIME_ZONE);
    const isPast = dayOffset < 0;
    const firstPostTime = parseVenueTime(date, isPast ? '14:00' : '18:00', VENUE_TIME_ZONE);
    return samples.map((sample, index) => ({
      id: getRaceId(dayOffset, index + 1),
      date,
      number: index + 1,
      postTime: addMilliseconds(firstPostTime, index * RACE_INTERVAL_MS),
      trackCondition: isPast ? getTrackCondition(sample) : '',
      sample,
      finishOrder: isPast ? getRunnerNumbers(sample) : [],
    }));
  });
}

function getTrackCondition({ surface }: SampleRace): string {
  return surface === 'Dirt' ? 'Fast' : 'Firm';
}

function parseEntry(text: string): { programNumber: string; name: string; morningLine?: string } {
  const [programNumber = '', ...words] = text.split(' ');
  return { programNumber, name: words.slice(0, -1).join(' '), morningLine: words.at(-1) };
}

function getRunnerNumbers(sample: SampleRace): string[] {
  return sample.entries
    .map((text) => parseEntry(text).programNumber)
    .filter((programNumber) => !sample.scratchedNumbers?.includes(programNumber));
}

async function insertRace(context: SeedContext, scheduledRace: ScheduledRace): Promise<void> {
  const { sample, finishOrder, ...values } = scheduledRace;
  const { name, distance, surface, purseDollars } = sample;
  const status = finishOrder.length > 0 ? 'official' : 'upcoming';
  const { rowCount } = await context.database
    .insert(races)
    .values({ ...values, name, distance, surface, purseDollars, status })
    .onConflictDoNothing();
  // Staff have made their own race with this date and number.
  if (rowCount === 0) return;
  await insertEntries(context, scheduledRace);
  await insertPicks(context, values.id);
}

async function insertEntries(
  context: SeedContext,
  { id: raceId, number, sample, finishOrder }: ScheduledRace,
): Promise<void> {
  const { database, now } = context;
  for (const [index, text] of sample.entries.entries()) {
    const { programNumber, name, morningLine } = parseEntry(text);
    const profile = getRunnerProfile(name, index, number);
    const alsoEligible = sample.alsoEligibleNumbers?.includes(programNumber);
    const horseId = getSampleHorseId(name);
    const foalingYear = now.getUTCFullYear() - (alsoEligible ? CONTENDER_AGE : RUNNER_AGE);
    const photoId = await seedMedia(context, getPicturePath(name));
    await database
      .insert(horses)
      .values({ ...profile, id: horseId, foalingYear, photoId })
      .onConflictDoNothing({ target: horses.id });
    await database.insert(entries).values({
      id: createSeedId(`${raceId}:${programNumber}`),
      raceId,
      programNumber,
      horseId,
      jockey: profile.jockey,
      trainer: profile.trainer,
      morningLine,
      scratched: sample.scratchedNumbers?.includes(programNumber),
      alsoEligible,
      finishPosition: finishOrder.indexOf(programNumber) + 1 || null,
    });
  }
}

async function insertPicks({ database }: SeedContext, raceId: string): Promise<void> {
  for (const [raceNumber, analyst, programNumbers, comment] of TODAY_PICKS) {
    if (getRaceId(0, raceNumber) !== raceId) continue;
    const selections = programNumbers
      .split(' ')
      .map((number) => createSeedId(`${raceId}:${number}`));
    await database.insert(picks).values({ raceId, analyst, selections, comment });
  }
}
