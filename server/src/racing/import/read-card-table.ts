import { CsvError, parse } from 'csv-parse/sync';
import { normalizeName } from '../racing-notation.js';
import {
  type ColumnIndexes,
  matchColumns,
  normalizeHeader,
  REQUIRED_COLUMNS,
} from './card-columns.js';
import { CardError } from './card-error.js';

export interface CardRow {
  rowNumber: number;
  cells: string[];
}

export interface CardTable {
  headers: string[];
  columns: ColumnIndexes;
  rows: CardRow[];
}

interface HeaderRow extends CardRow {
  delimiter: string;
  columns: ColumnIndexes;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
const MAX_ROW_COUNT = 2000;

/** Throws a CardError when the text has no readable table. */
export function readCardTable(csv: string): CardTable {
  // U+FFFD replaces each byte that was not UTF-8, and NUL marks a binary file such as .xlsx.
  if (csv.includes('\uFFFD') || csv.includes('\0')) {
    throw new CardError('The file is not UTF-8 text. Save it as “CSV UTF-8” and choose it again.');
  }
  const header = findHeaderRow(csv);
  assertValidHeader(header);

  const rows = parseRows(csv, header.delimiter)
    .slice(header.rowNumber)
    .filter(({ cells }) => cells.some(Boolean) && cells.join() !== header.cells.join());
  if (rows.length === 0) throw new CardError('The file has no entries below its header.');
  if (rows.length > MAX_ROW_COUNT) {
    throw new CardError(`The file has ${rows.length} entries. The limit is ${MAX_ROW_COUNT}.`);
  }
  return { headers: header.cells, columns: header.columns, rows };
}

/** The header is the row, under any delimiter, that names the most known columns. */
function findHeaderRow(csv: string): HeaderRow {
  const firstLines = csv.split(/\r\n|\r|\n/, MAX_HEADER_ROW_NUMBER).join('\n');
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(firstLines, delimiter, true).map((row) => {
      return { ...row, delimiter, columns: matchColumns(row.cells) };
    }),
  );
  const [header] = candidates.sort((first, second) => countColumns(second) - countColumns(first));
  if (!header || countColumns(header) < 2) {
    const names = REQUIRED_COLUMNS.map(([, name]) => name).join(', ');
    throw new CardError(`No header row was found. It needs these columns: ${names}.`);
  }
  return header;
}

function countColumns({ columns }: HeaderRow): number {
  return Object.keys(columns).length;
}

function assertValidHeader({ cells, columns, rowNumber }: HeaderRow): void {
  const missingNames = REQUIRED_COLUMNS.filter(([field]) => columns[field] === undefined).map(
    ([, name]) => name,
  );
  if (missingNames.length > 0) {
    throw new CardError(`The header has no column for: ${missingNames.join(', ')}.`, rowNumber);
  }
  const headers = cells.map(normalizeHeader);
  const repeatedIndex = Object.values(columns).find((index) =>
    headers.slice(index + 1).some((header) => header === headers[index]),
  );
  if (repeatedIndex !== undefined) {
    throw new CardError('Two columns have this name. Remove one.', rowNumber, cells[repeatedIndex]);
  }
}

function parseRows(csv: string, delimiter: string, isExcerpt: boolean = false): CardRow[] {
  try {
    const records = parse(csv, {
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: isExcerpt,
    });
    return records.map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(normalizeName),
    }));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CardError('A quotation mark is not closed.', Number(error.records) + 1);
  }
}
