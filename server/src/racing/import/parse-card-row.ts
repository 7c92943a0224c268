import { isReserveNumber } from '../racing-notation.js';
import type { Field } from './card-columns.js';
import { CardError } from './card-error.js';
import {
  isScratchMark,
  parseDistance,
  parseFlag,
  parseOddsCell,
  parseProgramCell,
  parsePurse,
  parseRaceNumber,
  parseSurface,
  parseText,
} from './parse-cells.js';
import { parseDateCell, parseTimeCell } from './parse-date-time.js';
import type { CardRow, CardTable } from './read-card-table.js';

// An optional value is undefined when its column is absent or its cell is empty.

export interface RaceDetails {
  /** HH:mm at the venue. */
  postTime?: string;
  name?: string;
  distance?: string;
  surface?: string;
  trackCondition?: string;
  purseDollars?: number;
}

export interface CardEntry {
  programNumber: string;
  horseName: string;
  jockey?: string;
  trainer?: string;
  morningLine?: string;
  scratched: boolean;
  alsoEligible?: boolean;
}

export interface ParsedRow {
  rowNumber: number;
  date: string;
  number: number;
  details: RaceDetails;
  entry: CardEntry;
}

const EMPTY_CELL_PATTERN = /^([-–—]*|n\/a)$/i;
const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|SPILL|VALUE|ERROR)!)$/;

export function createCellError(
  table: CardTable,
  rowNumber: number,
  field: Field,
  message: string,
): CardError {
  return new CardError(message, rowNumber, table.headers[table.columns[field] ?? -1] ?? null);
}

/** Throws a CardError for the first unreadable cell of `row`. */
export function parseCardRow(table: CardTable, row: CardRow, cardDate?: string): ParsedRow {
  assertCellCount(table, row);

  function getText(field: Field): string {
    return row.cells[table.columns[field] ?? -1] ?? '';
  }

  function readCell<Value>(field: Field, parseCell: (text: string) => Value): Value | undefined {
    const text = getText(field);
    try {
      if (FORMULA_ERROR_PATTERN.test(text)) {
        throw new CardError(`“${text}” is a spreadsheet formula’s error. Type the value instead.`);
      }
      return EMPTY_CELL_PATTERN.test(text) ? undefined : parseCell(text);
    } catch (error) {
      if (!(error instanceof CardError)) throw error;
      throw createCellError(table, row.rowNumber, field, error.message);
    }
  }

  function requireValue<Value>(field: Field, value: Value | undefined): Value {
    if (value !== undefined) return value;
    const cause = getText(field) ? `“${getText(field)}” counts as empty` : 'The cell is empty';
    const message = `${cause}, and every row needs a value here. Fill it in, or remove the row if it is a note or a total.`;
    throw createCellError(table, row.rowNumber, field, message);
  }

  // First, because a missing horse is what tells a note or a total from an entry.
  const horseName = requireValue('horseName', readCell('horseName', parseText));
  const number = requireValue('number', readCell('number', parseRaceNumber));
  const date = readCell('date', (text) => parseDateCell(text, cardDate)) ?? cardDate;
  const programNumber = requireValue('programNumber', readCell('programNumber', parseProgramCell));
  const isMarkedScratched = readCell('scratched', (text) => isScratchMark(text) || parseFlag(text));
  const isMarkedReserve = readCell('alsoEligible', (text) => /^ae$/i.test(text) || parseFlag(text));
  return {
    rowNumber: row.rowNumber,
    date: requireValue('date', date),
    number,
    details: {
      postTime: readCell('postTime', parseTimeCell),
      name: readCell('name', parseText),
      distance: readCell('distance', parseDistance),
      surface: readCell('surface', parseSurface),
      trackCondition: readCell('trackCondition', parseText),
      purseDollars: readCell('purseDollars', parsePurse),
    },
    entry: {
      programNumber,
      horseName,
      jockey: readCell('jockey', parseText),
      trainer: readCell('trainer', parseText),
      morningLine: readCell('morningLine', parseOddsCell) ?? undefined,
      scratched: Boolean(isMarkedScratched || readCell('morningLine', isScratchMark)),
      alsoEligible: isReserveNumber(programNumber) || isMarkedReserve,
    },
  };
}

/** An unquoted O’Brien, Jr. shifts the later cells of its row by one column. */
function assertCellCount({ headers, rows }: CardTable, { cells, rowNumber }: CardRow): void {
  if (cells.length <= headers.length) return;
  const hasOnlyEmptyExtras = !cells.slice(headers.length).some(Boolean);
  if (hasOnlyEmptyExtras && rows.every((other) => other.cells.length === cells.length)) return;
  throw new CardError(
    `The row has ${cells.length} cells and the header has ${headers.length}. Put quotation marks around a value that contains a comma.`,
    rowNumber,
  );
}
