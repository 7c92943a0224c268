import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { MAX_COUNTDOWN_MINUTES } from '@/domain/racing/raceTiming';
import { useNextRace } from '@/hooks/racing/useNextRace';

/** Renders nothing unless a race posts within MAX_COUNTDOWN_MINUTES. */
export function NextRaceBadge(): ReactElement | null {
  const nextRace = useNextRace();
  if (!nextRace || nextRace.minutesToPost > MAX_COUNTDOWN_MINUTES) return null;
  const { race, minutesToPost } = nextRace;
  const countdown = minutesToPost > 0 ? `in ${minutesToPost} min` : 'at the post';
  return <Badge label={`Race ${race.number} ${countdown}`} tone="warning" />;
}
