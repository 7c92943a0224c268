import { CONTENDERS } from './sample-horses.js';

export interface SampleRace {
  name: string;
  distance: string;
  surface: 'Dirt' | 'Turf';
  purseDollars: number;
  /** One entry a string: the program number, the horse and the morning line. */
  entries: string[];
  scratchedNumbers?: string[];
  alsoEligibleNumbers?: string[];
}

interface SampleRaceDay {
  dayOffset: number;
  races: SampleRace[];
}

function createRace(
  name: string,
  distance: string,
  surface: SampleRace['surface'],
  purseDollars: number,
  entryList: string,
): SampleRace {
  return { name, distance, surface, purseDollars, entries: entryList.split(', ') };
}

// The first morning line is for CONTENDERS[0].
const DERBY_ODDS =
  '7-2 15-1 10-1 6-1 4-1 20-1 12-1 15-1 20-1 50-1 20-1 30-1 30-1 30-1 15-1 50-1 50-1 30-1 50-1 50-1'.split(
    ' ',
  );
const DERBY_ENTRIES = CONTENDERS.map(
  ({ name }, index) => `${index + 1} ${name} ${DERBY_ODDS[index]}`,
);

export const TODAY_RACES: SampleRace[] = [
  createRace(
    'Maiden Special Weight',
    '6 furlongs',
    'Dirt',
    58_000,
    '1 Porch Light 7-2, 2 Second Helping 5-1, 3 Marble Arch Kid 2-1, 4 Tin Whistle 12-1, 5 Barn Swallow 4-1, 6 Early Edition 8-1',
  ),
  createRace(
    'Allowance',
    '1 mile',
    'Turf',
    72_000,
    '1 Clover Court 9-2, 2 Velvet Gavel 5-2, 3 Map of Stars 6-1, 4 Rivière (IRE) 3-1, 5 Picket Fence 20-1, 6 Lucky Errand 10-1, 7 Slow Waltz 8-1',
  ),
  {
    ...createRace(
      'Claiming',
      '6½ furlongs',
      'Dirt',
      41_000,
      '1 Pocket Change 6-1, 2 Diesel Dan 8-5, 3 County Fair 9-2, 4 Rusty Compass 15-1, 5 Blue Plate 7-2, 6 Honest Mistake 5-1',
    ),
    scratchedNumbers: ['4'],
  },
  createRace(
    'Garden Gate Stakes',
    '1 1/16 miles',
    'Turf',
    150_000,
    '1 Lady Larkspur 2-1, 2 Wisteria Way 6-1, 3 Tea at Four 4-1, 4 Parasol Step 10-1, 5 Heirloom Pearl 7-2, 6 Meadow Hymn 12-1, 7 Dew Point 15-1',
  ),
  createRace(
    'Starter Allowance',
    '7 furlongs',
    'Dirt',
    52_000,
    '1 Freight Whistle 3-1, 2 Cast Iron 5-1, 3 Borrowed Boots 8-1, 4 Switchyard 5-2, 5 Gravel Road 12-1, 6 Full Thermos 9-2',
  ),
  createRace(
    'Old Oak Turf Sprint',
    '5½ furlongs',
    'Turf',
    200_000,
    '1 Quick Study 4-1, 2 Hummingbird Hill 6-5, 3 Short Notice 8-1, 4 Green Flash 6-1, 5 Zip Line Lou 20-1, 6 Snap Decision Sal 10-1',
  ),
  {
    ...createRace(
      'Bluegrass Sprint',
      '6 furlongs',
      'Dirt',
      250_000,
      '1 Brass Button 5-2, 2 Calm Current 8-1, 3 Pewter Poet 6-1, 4 Scarlet Sash 9-2, 5 Midnight Mail 3-1, 6 Maple Chime 15-1',
    ),
    scratchedNumbers: ['3'],
  },
  {
    ...createRace(
      'Founders Turf Classic',
      '1 1/8 miles',
      'Turf',
      500_000,
      '1 Royal Surveyor 2-1, 1A Royal Cartographer 2-1, 2 Highland Echo 4-1, 2B Lowland Reply 4-1, 3 Ocean Ledger 6-1, 4 Stone Bridge 9-2, 5 Far Pavilion 12-1, 6 Orchard King 8-1, 7 Patient Angler 20-1',
    ),
    scratchedNumbers: ['1A'],
  },
  {
    ...createRace(
      'Larkspur Derby',
      '1 1/4 miles',
      'Dirt',
      3_000_000,
      [...DERBY_ENTRIES, '21 Standby Ticket 50-1', '22 Open Invitation 50-1'].join(', '),
    ),
    alsoEligibleNumbers: ['21', '22'],
  },
  {
    ...createRace(
      'Nightcap Handicap',
      '1 mile',
      'Dirt',
      100_000,
      '1 Last Call Larry 5-1, 2 Firefly Jar 3-1, 3 Evening Train 7-2, 4 Lantern Walk 10-1, 5 Closing Time Kate 6-1, 6 Owl Light 4-1, 7 Long Way Home Joe 15-1',
    ),
    scratchedNumbers: ['4'],
  },
];

/** `finishOrder` holds the contenders' Derby program numbers, winner first. */
function createPrepRace(name: string, distance: string, finishOrder: number[]): SampleRace {
  const odds = ['5-2', '3-1', '6-1', '9-2', '10-1', '8-1', '15-1', '20-1', '12-1', '30-1'];
  const entries = finishOrder.map((derbyNumber, index) => {
    const programNumber = finishOrder.filter((other) => other <= derbyNumber).length;
    return `${programNumber} ${CONTENDERS[derbyNumber - 1]?.name} ${odds[index]}`;
  });
  return { name, distance, surface: 'Dirt', purseDollars: 400_000, entries };
}

/** The same horses as today's races of those numbers, in an ordinary race. */
function createUndercard(raceNumbers: number[]): SampleRace[] {
  return TODAY_RACES.filter((_race, index) => raceNumbers.includes(index + 1)).map(
    ({ distance, surface, entries: todayEntries }, index) => {
      const entries = [...todayEntries.slice(index + 2), ...todayEntries.slice(0, index + 2)];
      return { name: 'Allowance', distance, surface, purseDollars: 64_000, entries };
    },
  );
}

/** On these days the entries finished in the order listed. */
export const PAST_RACE_DAYS: SampleRaceDay[] = [
  {
    dayOffset: -91,
    races: [
      ...createUndercard([2, 3, 4]),
      createPrepRace('Juvenile Mile', '1 mile', [1, 3, 7, 9, 11, 13, 18, 16, 20, 17]),
      createPrepRace('Winter Futurity', '7 furlongs', [5, 4, 15, 2, 8, 6, 12, 14, 19, 10]),
    ],
  },
  {
    dayOffset: -56,
    races: [
      ...createUndercard([5, 6, 10]),
      createPrepRace('Limestone Stakes', '1 1/16 miles', [4, 3, 8, 12, 2, 14, 10, 17, 20, 16]),
      createPrepRace('Foxglove Stakes', '1 mile', [1, 5, 9, 7, 6, 15, 11, 19, 13, 18]),
    ],
  },
  {
    dayOffset: -28,
    races: [
      ...createUndercard([4, 7, 8]),
      createPrepRace('Clock Tower Trial', '1 1/8 miles', [1, 7, 2, 15, 13, 18, 16, 8, 17, 20]),
      createPrepRace('Spring Classic', '1 1/8 miles', [5, 4, 3, 11, 12, 9, 14, 6, 10, 19]),
    ],
  },
];

export const NEXT_RACE_DAY: SampleRaceDay = {
  dayOffset: 5,
  races: [
    createRace(
      'Maiden Special Weight',
      '5½ furlongs',
      'Dirt',
      58_000,
      '1 First Draft 4-1, 2 New Penny 5-2, 3 Paper Route 6-1, 4 Fresh Paint 3-1, 5 Rookie Card 10-1',
    ),
    createRace(
      'Allowance',
      '1 mile',
      'Turf',
      72_000,
      '1 Cricket Song 7-2, 2 Hammock Days 8-1, 3 Lemon Verbena 2-1, 4 Screen Door 5-1, 5 Garden Hose Gus 12-1',
    ),
    createRace(
      'Twilight Stakes',
      '1 1/16 miles',
      'Dirt',
      175_000,
      '1 Dusk Patrol 9-5, 2 Violet Hour 4-1, 3 Long Shadow 3-1, 4 Vesper Bell 8-1, 5 First Star Out 6-1, 6 Amber Porch 15-1',
    ),
  ],
};
