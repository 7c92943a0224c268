const PROGRAM_NUMBER_PATTERN =
  /^(?:AE ?(?<reserve>\d{1,2})|0?(?<number>[1-9]\d?)(?<suffix>[A-DX]?))$/;
const ODDS_PATTERN = /^(?<win>[1-9]\d{0,2})(?: ?(?:[-/–]|TO) ?(?<stake>[1-9]\d?))?$/;
const EVEN_ODDS_PATTERN = /^(EVN|EVS|EVEN|EVENS)$/;

/** 1a is 1A and ae 1 is AE1. Undefined when `text` is not a program number. */
export function parseProgramNumber(text: string): string | undefined {
  const groups = PROGRAM_NUMBER_PATTERN.exec(text.toUpperCase())?.groups;
  if (!groups) return undefined;
  return groups.reserve ? `AE${Number(groups.reserve)}` : `${groups.number}${groups.suffix}`;
}

export function isReserveNumber(programNumber: string): boolean {
  return programNumber.startsWith('AE');
}

const programCollator = new Intl.Collator('en-US', { numeric: true });

/** Program order: 1, 1A, 2, 2B, 10, AE1. */
export function compareEntries(
  first: { programNumber: string },
  second: { programNumber: string },
): number {
  return programCollator.compare(first.programNumber, second.programNumber);
}

/** 5/2 is 5-2, 3 is 3-1 and EVN is 1-1. Undefined when `text` is not odds. */
export function parseMorningLine(text: string): string | undefined {
  if (EVEN_ODDS_PATTERN.test(text.toUpperCase())) return '1-1';
  const groups = ODDS_PATTERN.exec(text.toUpperCase())?.groups;
  return groups && `${groups.win}-${groups.stake ?? 1}`;
}

/** One spelling for each name, so that an import finds the horse that staff typed. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/['‘]/g, '’').replace(/\s+/g, ' ').trim();
}
