/** Header spellings in order of preference, in lowercase without spaces or punctuation. */
const COLUMN_ALIASES = {
  date: ['racedate', 'date', 'carddate'],
  number: ['racenumber', 'raceno', 'racenum', 'race#', 'race'],
  postTime: ['posttime', 'racetime', 'starttime', 'offtime', 'time'],
  name: ['racename', 'racetitle', 'stakesname', 'racetype'],
  distance: ['distance', 'racedistance', 'dist'],
  surface: ['surface', 'surf', 'course'],
  trackCondition: ['trackcondition', 'going', 'condition'],
  purseDollars: ['purse', 'purseusd', 'prize', 'prizemoney'],
  programNumber: [
    'programnumber',
    'programno',
    'programnum',
    'program#',
    'program',
    'pgm',
    'pgm#',
    'prog',
    'saddlecloth',
    'horsenumber',
    'horseno',
    'number',
    'no',
    '#',
  ],
  horseName: ['horsename', 'horse', 'runnername', 'runner', 'name'],
  jockey: ['jockeyname', 'jockey', 'rider'],
  trainer: ['trainername', 'trainer'],
  morningLine: ['morningline', 'morninglineodds', 'mlodds', 'ml', 'odds'],
  scratched: ['scratched', 'isscratched', 'scratch', 'scratchindicator', 'scr'],
  alsoEligible: ['alsoeligible', 'isalsoeligible', 'ae'],
};

export type Field = keyof typeof COLUMN_ALIASES;

/** The zero-based index of each field that the file has. */
export type ColumnIndexes = Partial<Record<Field, number>>;

export const REQUIRED_COLUMNS: [Field, string][] = [
  ['number', 'Race'],
  ['postTime', 'Post time'],
  ['programNumber', 'Program number'],
  ['horseName', 'Horse'],
];

export function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^a-z\d#]/g, '');
}

export function matchColumns(cells: string[]): ColumnIndexes {
  const headers = cells.map(normalizeHeader);
  const matches = Object.entries(COLUMN_ALIASES).flatMap(([field, aliases]) => {
    const alias = aliases.find((candidate) => headers.includes(candidate));
    return alias ? [[field, headers.indexOf(alias)]] : [];
  });
  return Object.fromEntries(matches);
}
