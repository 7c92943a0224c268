import { parseMorningLine, parseProgramNumber } from '../racing-notation.js';
import { MAX_NAME_LENGTH, MAX_PURSE_DOLLARS, MAX_RACE_NUMBER } from '../staff-racing.dto.js';
import { CardError } from './card-error.js';

const SCRATCH_PATTERN = /^(scr|scratch|scratched)$/i;
const TRUE_PATTERN = /^(true|t|yes|y|1|x)$/i;
const FALSE_PATTERN = /^(false|f|no|n|0)$/i;
const SPREADSHEET_DATE_PATTERN =
  /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|^\d+[-/.]\d+[-/.]\d+|^\d{5}$/i;

const EXPONENT_PATTERN = /^\d(?:[.,](?<decimals>\d+))?E\+?(?<exponent>\d{1,2})$/i;

const SURFACE_NAMES = new Map([
  ['d', 'Dirt'],
  ['t', 'Turf'],
  ['aw', 'All weather'],
]);

// Each parser takes a cell that is not empty, and throws a CardError that names the fix.

export function parseText(text: string): string {
  if (text.length > MAX_NAME_LENGTH) {
    throw new CardError(`The text has ${text.length} characters. The limit is ${MAX_NAME_LENGTH}.`);
  }
  return text;
}

export function parseRaceNumber(text: string): number {
  const number = Number(/^(?:race ?|r|#)?(\d+)(?:[.,]0+)?$/i.exec(normalizeNumber(text))?.[1]);
  if (number >= 1 && number <= MAX_RACE_NUMBER) return number;
  throw new CardError(`“${text}” is not a race number from 1 to ${MAX_RACE_NUMBER}.`);
}

export function parseProgramCell(text: string): string {
  const programNumber = parseProgramNumber(normalizeNumber(text));
  if (programNumber) return programNumber;
  throw new CardError(`“${text}” is not a program number such as 7, 1A or AE1.`);
}

export function isScratchMark(text: string): boolean {
  return SCRATCH_PATTERN.test(text);
}

export function parseOddsCell(text: string): string | null {
  if (isScratchMark(text)) return null;
  const morningLine = parseMorningLine(normalizeNumber(text));
  if (morningLine) return morningLine;
  throw new CardError(
    SPREADSHEET_DATE_PATTERN.test(text)
      ? `“${text}” is a date, which a spreadsheet probably made from odds such as 5-2. Format the column as text and type the odds again.`
      : `“${text}” is not odds such as 5-2, 5/2, 3 or EVN.`,
  );
}

export function parseFlag(text: string): boolean {
  if (TRUE_PATTERN.test(normalizeNumber(text))) return true;
  if (FALSE_PATTERN.test(normalizeNumber(text))) return false;
  throw new CardError(`“${text}” is neither yes nor no. Write Y or N.`);
}

export function parsePurse(text: string): number {
  const amount = normalizeNumber(text.replace(/^(\$|USD) ?| ?(\$|USD)$/gi, ''));
  // Dollars never have three decimals, so any mark before three digits separates thousands.
  const isWholeAmount = /^(\d+|\d{1,3}([,.’ ]\d{3})+)$/.test(amount);
  const dollars = Number(amount.replace(/\D/g, ''));
  if (isWholeAmount && dollars <= MAX_PURSE_DOLLARS) return dollars;
  throw new CardError(`“${text}” is not a purse in whole dollars, such as $58,000.`);
}

export function parseSurface(text: string): string {
  const surface = parseText(text).toLowerCase();
  return SURFACE_NAMES.get(surface) ?? surface.charAt(0).toUpperCase() + surface.slice(1);
}

/** Spells out 6f and 1 1/16m. Any other wording is kept as written. */
export function parseDistance(text: string): string {
  if (/^[\d ./,½]+$/.test(text)) {
    throw new CardError(`“${text}” has no unit. Write it as 6 furlongs or 1 1/16 miles.`);
  }
  const furlongs = /^(?<whole>[1-7])(?<half>[.,]5| 1\/2| ?½)? ?(f|furlongs)$/i.exec(text)?.groups;
  if (furlongs) return `${furlongs.whole}${furlongs.half ? '½' : ''} furlongs`;
  const miles = /^([1-4](?: \d+\/\d+)?) ?(m|mi|miles?)$/i.exec(text)?.[1];
  if (miles) return miles === '1' ? '1 mile' : `${miles} miles`;
  return parseText(text);
}

/** A spreadsheet can write 3 as 3.0, 3,00 or 3.00E+00. */
function normalizeNumber(text: string): string {
  const groups = EXPONENT_PATTERN.exec(text)?.groups;
  if (!groups) return text.replace(/[.,]00?$/, '');
  // 1.13E+06 stands for every value from 1,125,000 to 1,134,999.
  if (Number(groups.exponent) > (groups.decimals?.length ?? 0)) {
    throw new CardError(
      `“${text}” is in scientific notation, which can hide digits. Format the column as a number and save the file again.`,
    );
  }
  return String(Number(text.replace(',', '.')));
}
