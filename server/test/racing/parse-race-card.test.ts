import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { parseRaceCard } from '../../src/racing/import/parse-race-card.js';

const cleanCsv = readFileSync(new URL('race-card.csv', import.meta.url), 'utf8');

function parseCard(csv, date?) {
  const { races, problems } = parseRaceCard({ csv, date }, 'America/New_York');
  return { races: races.map((race) => ({ ...race, rowNumber: undefined })), problems };
}

function replaceDelimiter(delimiter) {
  return cleanCsv.replace(/"[^"]*"|,/g, (text) => (text === ',' ? delimiter : text.slice(1, -1)));
}

describe('parseRaceCard', () => {
  it('normalizes times, purses, names, odds, scratches and reserves', () => {
    const [first, second] = parseCard(cleanCsv).races;

    expect(first).toMatchObject({
      postTime: new Date('2027-05-01T13:05:00-04:00'),
      purseDollars: 58_000,
      entries: [
        { programNumber: '1', trainer: 'O’Brien, Jr.', morningLine: '5-2', scratched: false },
        { programNumber: '1A', horseName: 'Rivière (IRE)', morningLine: '5-2', scratched: true },
        { morningLine: '3-1' },
        { programNumber: 'AE1', morningLine: undefined, alsoEligible: true },
      ],
    });
    expect(second.entries).toMatchObject([{ morningLine: '1-1' }, { scratched: true }]);
  });

  it.each([
    ['a BOM and CRLF', `\uFEFF${cleanCsv.replaceAll('\n', '\r\n')}`],
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['blank rows', cleanCsv.replaceAll('\n', '\n\n,,,\n')],
    ['a title row', `Larkspur Downs entries,,,\n\n${cleanCsv}`],
    [
      'other header spellings',
      cleanCsv.replace('Program number,Horse', 'PGM,horse_name').replace('Morning line', 'M/L'),
    ],
    ['an extra column', cleanCsv.replace(/^(?=.)/gm, '122,').replace('122', 'Weight')],
    ['24-hour times', cleanCsv.replace(/1:(\d\d) PM/g, '13:$1')],
    ['True and False', cleanCsv.replace(/,Y$/gm, ',True').replace(/,N$/gm, ',False')],
    ['1 and an empty cell', cleanCsv.replace(/,Y$/gm, ',1').replace(/,N$/gm, ',')],
    ['abbreviated distances', cleanCsv.replaceAll(' furlongs', 'f').replaceAll(' miles', 'M')],
    [
      'exponent notation that shows every digit',
      cleanCsv
        .replace(/,([123]),/g, ',$1.00E+00,')
        .replaceAll('"$58,000"', '5.8000E+04')
        .replaceAll('"$150,000"', '"1,500000e+05"'),
    ],
    ['month names', cleanCsv.replaceAll('2027-05-01', '01-MAY-27')],
    [
      'race details on the first row only',
      cleanCsv.replace(/1:05 PM,[^"]*"\$58,000"(?!,1,)/g, ',,,,'),
    ],
  ])('reads a file with %s like the clean file', (_variant, csv) => {
    expect(parseCard(csv)).toEqual(parseCard(cleanCsv));
  });

  it.each([
    [',2,Tin', ',1,Tin', 4, 'Program number', 'already has “1” in row 2'],
    ['Tin Whistle', 'PORCH LIGHT', 4, 'Horse', 'in row 2'],
    ['5/2', '2-May', 2, 'Morning line', 'is a date'],
    ['5/2', '2.5', 2, 'Morning line', 'is not odds'],
    ['1:05 PM', '1:05', 2, 'Post time', 'Add AM or PM'],
    ['1:05 PM', '1:10 PM', 3, 'Post time', 'in row 2'],
    ['2027-05-01', '5/1/2027', 2, 'Date', 'could be 2027-01-05 or 2027-05-01'],
    ['6 furlongs', '6', 2, 'Distance', 'has no unit'],
    ['Tin Whistle', '', 4, 'Horse', 'empty'],
    ['Tin Whistle', 'N/A', 4, 'Horse', '“N/A” counts as empty'],
    ['SCR,N', 'SCR,N\nTotal,8', 8, 'Horse', 'a note or a total'],
    ['Jenny Tran', '#N/A', 3, 'Jockey', 'formula’s error'],
    ['"$58,000"', '1.13E+06', 2, 'Purse', 'scientific notation'],
    ['2027-05-01', '46508', 2, 'Date', 'number for a date'],
    ['1:05 PM', '0.55', 2, 'Post time', 'number for a time'],
    ['Clara Brandt', 'Brandt, Jr.', 4, null, 'has 14 cells'],
    ['Horse,', 'Animal,', 1, null, 'no column for: Horse'],
    ['Rivière', 'Rivi\uFFFDre', null, null, 'not UTF-8'],
  ])('reports %s replaced by %s at row %s, column %s', (text, replacement, row, column, cause) => {
    expect(parseCard(cleanCsv.replace(text, replacement))).toEqual({
      races: [],
      problems: [{ row, column, message: expect.stringContaining(cause) }],
    });
  });

  it('counts blank rows in the reported row number', () => {
    expect(parseCard(`\n\n${cleanCsv.replace('5/2', '2-May')}`).problems[0].row).toBe(4);
  });

  it('resolves an ambiguous date with the date parameter', () => {
    const csv = cleanCsv.replaceAll('2027-05-01', '5/1/2027');

    expect(parseCard(csv, '2027-05-01')).toEqual(parseCard(cleanCsv));
  });

  it('puts a post time after midnight on the next day of the same card', () => {
    const csv = cleanCsv.replaceAll('1:05 PM', '11:45 PM').replaceAll('1:35 PM', '12:15 AM');

    expect(parseCard(csv).races[1]).toMatchObject({
      date: '2027-05-01',
      postTime: new Date('2027-05-02T00:15:00-04:00'),
    });
  });
});
