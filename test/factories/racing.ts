import { MINUTE_MS } from '@/constants/time';
import type { Horse, Race, RaceCalendar, RaceEntry } from '@/types/racing';
import { createTimestamp } from './time';

export function createRaceCalendar(date = createTimestamp().slice(0, 10)): RaceCalendar {
  return { items: [date], currentDate: date, venueTime: createTimestamp() };
}

export function createEntry(
  programNumber: string,
  horseName: string,
  values: Partial<RaceEntry> = {},
): RaceEntry {
  return {
    id: `entry-${programNumber}`,
    programNumber,
    horseId: `horse-${programNumber}`,
    horseName,
    jockey: 'Ren Sato',
    trainer: 'Clara Brandt',
    morningLine: '5-2',
    scratched: false,
    alsoEligible: false,
    finishPosition: null,
    ...values,
  };
}

export function createRace(values: Partial<Race> = {}): Race {
  return {
    id: 'race-7',
    date: '2027-05-01',
    number: 7,
    postTime: createTimestamp(45 * MINUTE_MS),
    name: 'Bluegrass Sprint',
    distance: '6 furlongs',
    surface: 'Dirt',
    trackCondition: 'Fast',
    purseDollars: 250_000,
    status: 'upcoming',
    entries: [createEntry('1', 'Copper Lantern'), createEntry('5', 'Night Ferry')],
    picks: [],
    ...values,
  };
}

export function createHorse(values: Partial<Horse> = {}): Horse {
  return {
    id: 'horse-5',
    name: 'Night Ferry',
    age: 3,
    description: 'Black colt',
    sire: 'Crossing Star',
    dam: 'Moonlit Bay',
    trainer: 'Clara Brandt',
    jockey: 'Ren Sato',
    points: 120,
    rank: 2,
    photoUrl: null,
    upcomingRaces: [],
    recentRaces: [],
    ...values,
  };
}
