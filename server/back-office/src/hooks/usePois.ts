import { useSuspenseQuery } from '@tanstack/react-query';
import { HttpError } from 'react-admin';
import { api, getData } from '../api/api';
import type { Schemas } from '../api/types';

export type Poi = Schemas['Poi'];

/** From the public map, which every role can read. Empty until a venue is imported. */
export function usePois(type: Poi['type']): Poi[] {
  const { data: pois } = useSuspenseQuery({
    queryKey: ['venuePois'],
    queryFn: () =>
      getData(api.GET('/venue')).then(
        (venue) => venue.pois,
        (error: unknown) => {
          if (error instanceof HttpError && error.status === 404) return [];
          throw error;
        },
      ),
    staleTime: 60_000,
  });
  return pois
    .filter((poi) => poi.type === type)
    .sort((first, second) => first.name.localeCompare(second.name, 'en', { numeric: true }));
}
