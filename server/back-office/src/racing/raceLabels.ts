import type { RaRecord } from 'react-admin';
import type { Schemas } from '../api/types';
import type { Tone } from '../theme/tokens';

type Race = Schemas['Race'];

export const RACE_STATUS_CHIPS: Record<Race['status'], { label: string; tone: Tone }> = {
  upcoming: { label: 'Upcoming', tone: 'brand' },
  off: { label: 'Off', tone: 'warning' },
  official: { label: 'Official', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function formatRaceTitle({ number, name }: Pick<Race, 'number' | 'name'>): string {
  return name ? `Race ${number}: ${name}` : `Race ${number}`;
}

export function formatRaceConditions(
  race: Pick<Race, 'distance' | 'surface' | 'trackCondition' | 'purseDollars'>,
): string {
  const purse = race.purseDollars && `$${race.purseDollars.toLocaleString('en-US')}`;
  return [race.distance, race.surface, race.trackCondition, purse].filter(Boolean).join(' · ');
}

export function formatEntryName({ programNumber, horseName }: Schemas['RaceEntry']): string {
  return `${programNumber} ${horseName}`;
}

/** A react-admin redirect from a saved entry or pick to its race. */
export function getRacePath(_resource?: string, _id?: unknown, record?: Partial<RaRecord>): string {
  return `races/${record?.raceId}/show`;
}
