import { useEffect, useRef } from 'react';
import type { Schemas } from '../api/types';
import { playSound } from '../sounds/playSound';

/** Chimes for a placed order that no earlier response contained. The first response is silent. */
export function useNewOrderChime(orders: Schemas['FoodOrder'][] | undefined): void {
  const seenIdsRef = useRef<Set<string>>(undefined);

  useEffect(() => {
    if (!orders) return;
    const seenIds = seenIdsRef.current;
    if (seenIds && orders.some(({ id, state }) => state === 'placed' && !seenIds.has(id))) {
      playSound('chime');
    }
    seenIdsRef.current = new Set([...(seenIds ?? []), ...orders.map(({ id }) => id)]);
  }, [orders]);
}
