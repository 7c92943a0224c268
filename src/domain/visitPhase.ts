import { HOUR_MS } from '@/constants/time';
import type { EventSummary } from '@/types/events';
import type { RaceCard } from '@/types/racing';
import { hasEventEnded, isEventToday } from './events';
import { findNextRace } from './racing/raceTiming';

const DEPARTURE_DURATION_MS = 4 * HOUR_MS;

export type VisitPhase = 'off_season' | 'before_gates' | 'racing' | 'after_racing';

/** `events` can include ended ones, such as the events of the visitor's tickets. */
export function getVisitPhase(
  events: EventSummary[],
  card: RaceCard | undefined,
  nowMs: number,
): VisitPhase {
  const upcomingEvents = events.filter((event) => !hasEventEnded(event, nowMs));
  const openEvent = upcomingEvents.find(({ gatesOpenAt }) => Date.parse(gatesOpenAt) <= nowMs);
  if (openEvent) return hasCardFinished(card, openEvent, nowMs) ? 'after_racing' : 'racing';
  if (events.some((event) => hasJustEnded(event, nowMs))) return 'after_racing';
  return upcomingEvents.some((event) => isEventToday(event, nowMs)) ? 'before_gates' : 'off_season';
}

function hasCardFinished(card: RaceCard | undefined, event: EventSummary, nowMs: number): boolean {
  if (!card || !event.startsAt.startsWith(card.date)) return false;
  return card.items.length > 0 && !findNextRace(card.items, nowMs);
}

function hasJustEnded(event: EventSummary, nowMs: number): boolean {
  return hasEventEnded(event, nowMs) && !hasEventEnded(event, nowMs - DEPARTURE_DURATION_MS);
}
