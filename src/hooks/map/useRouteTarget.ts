import { useState } from 'react';
import { describeCarDetails, toCarDestination, toCarMarker } from '@/domain/map/carPin';
import { type PoiWithStatus, toPoiMarker } from '@/domain/map/pois';
import type { SceneMarker } from '@/domain/map/scene';
import type { Destination } from '@/domain/routing';
import { useTicketsQuery } from '@/hooks/tickets/useTicketsQuery';
import { useCarPin } from './useCarPin';
import { type TourStop, useTour } from './useTour';
import { useVenue } from './useVenue';

/** `ticketId` adds the row and seat to `poiId`. `to=tour` follows the tour's next stop. */
export type RouteParams = { poiId?: string; ticketId?: string; to?: 'car' | 'tour' };

export interface RouteTarget {
  destination: Destination;
  marker: SceneMarker;
  poi?: PoiWithStatus;
  tourStop?: TourStop;
  /** The visitor's note on where the car is. */
  note?: string;
}

/** Null when the parameters name nothing that exists. `destination` keeps its identity. */
export function useRouteTarget(params: RouteParams): RouteTarget | null {
  const target = useCurrentTarget(params);
  const [destination, setDestination] = useState(target?.destination);
  // A status refresh creates new POI objects, which must not restart the route.
  if (JSON.stringify(destination) !== JSON.stringify(target?.destination)) {
    setDestination(target?.destination);
  }
  return target && destination ? { ...target, destination } : null;
}

function useCurrentTarget({ poiId, ticketId, to }: RouteParams): RouteTarget | null {
  const { venue, pois } = useVenue();
  const { pin } = useCarPin();
  const { nextStop } = useTour();
  const ticket = useTicketsQuery().data?.find(({ id }) => id === ticketId);

  if (to === 'car') {
    if (!pin) return null;
    const marker = toCarMarker(venue, pin, true);
    return { destination: toCarDestination(venue, pin), marker, note: describeCarDetails(pin) };
  }

  const tourStop = to === 'tour' ? nextStop : undefined;
  const poi = pois.find(({ id }) => id === (tourStop?.poiId ?? poiId));
  if (!poi) return null;
  const { name, lat, lng, level, nodeId } = poi;
  const seat = ticket?.row && ticket.seat ? { row: ticket.row, seat: ticket.seat } : undefined;
  const destination = { name, lat, lng, level, nodeId, seat };
  return { destination, marker: toPoiMarker(poi, true), poi, tourStop };
}
