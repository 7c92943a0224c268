import dayjs from 'dayjs';
import { parseVenueTime } from '../../common/venue-time.js';
import { MAX_ENTRIES_PER_RACE } from '../staff-racing.dto.js';
import { CardError } from './card-error.js';
import {
  type CardEntry,
  createCellError,
  type ParsedRow,
  parseCardRow,
  type RaceDetails,
} from './parse-card-row.js';
import type { ImportProblem, RaceCardRequest } from './race-card.dto.js';
import { type CardTable, readCardTable } from './read-card-table.js';

export interface CardRace extends Omit<RaceDetails, 'postTime'> {
  rowNumber: number;
  date: string;
  number: number;
  postTime: Date;
  entries: CardEntry[];
}

export interface ParsedCard {
  races: CardRace[];
  problems: ImportProblem[];
  ignoredColumns: string[];
}

type RaceRows = [ParsedRow, ...ParsedRow[]];

/** After an evening race, an earlier time of day than this is on the next date. */
const NIGHT_CARD_END = '06:00';

/** Reads the file without the database. `races` is empty whenever there are problems. */
export function parseRaceCard({ csv, date }: RaceCardRequest, timeZone: string): ParsedCard {
  const problems: ImportProblem[] = [];
  function collectProblem<Value>(parseValue: () => Value): Value[] {
    try {
      return [parseValue()];
    } catch (error) {
      if (!(error instanceof CardError)) throw error;
      // A fault such as an ambiguous date repeats on every row, and is reported at its first.
      if (
        !problems.some(
          ({ message, column }) => message === error.message && column === error.column,
        )
      ) {
        problems.push(error.toProblem());
      }
      return [];
    }
  }

  const [table] = collectProblem(() => readDatedTable(csv, date));
  if (!table) return { races: [], problems, ignoredColumns: [] };
  const usedIndexes = Object.values(table.columns);
  const ignoredColumns = table.headers.filter(
    (text, index) => text && !usedIndexes.includes(index),
  );

  const rows = table.rows.flatMap((row) => collectProblem(() => parseCardRow(table, row, date)));
  if (problems.length > 0) return { races: [], problems, ignoredColumns };

  const races: CardRace[] = [];
  for (const raceRows of groupRowsByRace(rows)) {
    races.push(...collectProblem(() => buildRace(table, raceRows, races.at(-1), timeZone)));
  }
  return { races: problems.length > 0 ? [] : races, problems, ignoredColumns };
}

function readDatedTable(csv: string, cardDate?: string): CardTable {
  const table = readCardTable(csv);
  if (table.columns.date === undefined && !cardDate) {
    throw new CardError('The file has no Date column. Choose the card date.');
  }
  return table;
}

function groupRowsByRace(rows: ParsedRow[]): RaceRows[] {
  const groups = new Map<string, RaceRows>();
  for (const row of rows) {
    const key = `${row.date} ${row.number}`;
    const group = groups.get(key);
    groups.set(key, group ? [...group, row] : [row]);
  }
  return [...groups.values()].sort(
    ([first], [second]) => first.date.localeCompare(second.date) || first.number - second.number,
  );
}

function buildRace(
  table: CardTable,
  rows: RaceRows,
  previousRace: CardRace | undefined,
  timeZone: string,
): CardRace {
  const [{ rowNumber, date, number }] = rows;
  if (rows.length > MAX_ENTRIES_PER_RACE) {
    const message = `Race ${number} has ${rows.length} entries. The limit is ${MAX_ENTRIES_PER_RACE}.`;
    throw createCellError(table, rowNumber, 'number', message);
  }
  assertUnique(table, rows, 'programNumber');
  assertUnique(table, rows, 'horseName');

  const timeOfDay = getSharedDetail(table, rows, 'postTime');
  if (!timeOfDay) {
    throw createCellError(table, rowNumber, 'postTime', `Race ${number} has no post time.`);
  }
  const earlierRace = previousRace?.date === date ? previousRace : undefined;
  const isAfterMidnight =
    timeOfDay < NIGHT_CARD_END &&
    earlierRace !== undefined &&
    earlierRace.postTime >= parseVenueTime(date, '18:00', timeZone);
  const postDate = isAfterMidnight ? dayjs(date).add(1, 'day').format('YYYY-MM-DD') : date;
  const postTime = parseVenueTime(postDate, timeOfDay, timeZone);
  if (earlierRace && postTime <= earlierRace.postTime) {
    const message = `Race ${number} at ${timeOfDay} is not later than race ${earlierRace.number}. Check AM and PM.`;
    throw createCellError(table, rowNumber, 'postTime', message);
  }

  return {
    rowNumber,
    date,
    number,
    postTime,
    name: getSharedDetail(table, rows, 'name'),
    distance: getSharedDetail(table, rows, 'distance'),
    surface: getSharedDetail(table, rows, 'surface'),
    trackCondition: getSharedDetail(table, rows, 'trackCondition'),
    purseDollars: getSharedDetail(table, rows, 'purseDollars'),
    entries: rows.map(({ entry }) => entry),
  };
}

function assertUnique(
  table: CardTable,
  rows: RaceRows,
  field: 'programNumber' | 'horseName',
): void {
  const firstRowNumbers = new Map<string, number>();
  for (const { entry, number, rowNumber } of rows) {
    const firstRowNumber = firstRowNumbers.get(entry[field].toLowerCase());
    if (firstRowNumber) {
      const message = `Race ${number} already has “${entry[field]}” in row ${firstRowNumber}.`;
      throw createCellError(table, rowNumber, field, message);
    }
    firstRowNumbers.set(entry[field].toLowerCase(), rowNumber);
  }
}

/** A race's detail can be on one of its rows or on all of them, but must not differ. */
function getSharedDetail<Key extends keyof RaceDetails>(
  table: CardTable,
  rows: RaceRows,
  field: Key,
): RaceDetails[Key] {
  const [firstRow, ...otherRows] = rows.filter(({ details }) => details[field] !== undefined);
  const value = firstRow?.details[field];
  const conflict = otherRows.find(({ details }) => details[field] !== value);
  if (conflict) {
    const message = `Race ${conflict.number} has “${conflict.details[field]}” here and “${value}” in row ${firstRow?.rowNumber}.`;
    throw createCellError(table, conflict.rowNumber, field, message);
  }
  return value;
}
