import { isDeepStrictEqual } from 'node:util';
import type { NamedEntry, RaceWithEntries } from '../races.repository.js';
import { compareEntries } from '../racing-notation.js';
import type { CardEntry } from './parse-card-row.js';
import type { CardRace } from './parse-race-card.js';
import type { ImportProblem, PreviewEntry, PreviewRace } from './race-card.dto.js';

export interface EntryPlan {
  action: PreviewEntry['action'];
  values: Omit<PreviewEntry, 'action'>;
  stored?: NamedEntry;
}

export interface RacePlan {
  action: PreviewRace['action'];
  values: Omit<PreviewRace, 'action' | 'entries' | 'postTime'> & { postTime: Date };
  stored?: RaceWithEntries;
  entries: EntryPlan[];
  problems: ImportProblem[];
}

/** Compares a race of the file with the stored one. An empty cell keeps the stored value. */
export function planRaceImport(race: CardRace, stored: RaceWithEntries | undefined): RacePlan {
  const values = {
    date: race.date,
    number: race.number,
    postTime: race.postTime,
    name: race.name ?? stored?.name ?? '',
    distance: race.distance ?? stored?.distance ?? '',
    surface: race.surface ?? stored?.surface ?? '',
    trackCondition: race.trackCondition ?? stored?.trackCondition ?? '',
    purseDollars: race.purseDollars ?? stored?.purseDollars ?? null,
  };
  if (stored && stored.status !== 'upcoming') {
    return { action: 'skip', values: stored, stored, entries: [], problems: [] };
  }

  const entries = planEntries(race.entries, stored?.entries ?? []);
  if (!stored) return { action: 'create', values, entries, problems: [] };

  const isUnchanged =
    hasValues(stored, values) && entries.every(({ action }) => action === 'unchanged');
  const problems = findDeletedPicks(race, stored, entries);
  return { action: isUnchanged ? 'unchanged' : 'update', values, stored, entries, problems };
}

/** Entries are matched by horse, so a corrected program number keeps its entry and picks. */
function planEntries(cardEntries: CardEntry[], storedEntries: NamedEntry[]): EntryPlan[] {
  const listedEntries = cardEntries.map((entry) => {
    const stored = storedEntries.find(
      ({ horseName }) => horseName.toLowerCase() === entry.horseName.toLowerCase(),
    );
    return planEntry(entry, stored);
  });
  const deletedEntries = storedEntries
    .filter((entry) => !listedEntries.some(({ stored }) => stored === entry))
    .map((stored): EntryPlan => ({ action: 'delete', values: stored, stored }));
  return [...listedEntries, ...deletedEntries].sort((first, second) =>
    compareEntries(first.values, second.values),
  );
}

function planEntry(entry: CardEntry, stored: NamedEntry | undefined): EntryPlan {
  const values = {
    programNumber: entry.programNumber,
    horseName: stored?.horseName ?? entry.horseName,
    jockey: entry.jockey ?? stored?.jockey ?? '',
    trainer: entry.trainer ?? stored?.trainer ?? '',
    morningLine: entry.morningLine ?? stored?.morningLine ?? null,
    // The morning's file must not undo a scratch or a draw-in that staff made since.
    scratched: entry.scratched || (stored?.scratched ?? false),
    alsoEligible: !stored?.drawnIn && (entry.alsoEligible ?? stored?.alsoEligible ?? false),
  };
  if (!stored) return { action: 'create', values };
  return { action: hasValues(stored, values) ? 'unchanged' : 'update', values, stored };
}

function hasValues(stored: object, values: object): boolean {
  return isDeepStrictEqual({ ...stored, ...values }, { ...stored });
}

function findDeletedPicks(
  race: CardRace,
  { picks }: RaceWithEntries,
  entries: EntryPlan[],
): ImportProblem[] {
  return entries.flatMap(({ action, stored }) => {
    if (action !== 'delete' || !stored) return [];
    const pick = picks.find(({ selections }) => selections.includes(stored.id));
    if (!pick) return [];
    const message = `Race ${race.number} no longer lists ${stored.horseName}, whom ${pick.analyst} picked. List the horse as scratched, or change the picks first.`;
    return { row: race.rowNumber, column: null, message };
  });
}
