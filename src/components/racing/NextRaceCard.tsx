import type { ReactElement } from 'react';
import { useNextRace } from '@/hooks/racing/useNextRace';
import { FeaturedRace } from './FeaturedRace';

/** Renders nothing while no race is upcoming. */
export function NextRaceCard(): ReactElement | null {
  const nextRace = useNextRace();
  return nextRace ? <FeaturedRace race={nextRace.race} /> : null;
}
