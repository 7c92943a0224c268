import { useMemo } from 'react';
import { buildGraph, type RoutingGraph } from '@/domain/routing';
import { useAccessibleOnly } from './useAccessibleOnly';
import { useVenue } from './useVenue';

/** The path network without closed paths, and without stairs under "Accessible only". */
export function useRoutingGraph(): RoutingGraph {
  const { venue, closedPathIds } = useVenue();
  const [accessibleOnly] = useAccessibleOnly();
  return useMemo(
    () => buildGraph(venue, { accessibleOnly, closedPathIds }),
    [accessibleOnly, closedPathIds, venue],
  );
}
