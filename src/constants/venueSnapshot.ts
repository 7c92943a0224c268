import type { Venue } from '@/types/map';

import snapshot from './venue.generated.json';

/** The map for a first start offline. A JSON import widens the enums that the server validated. */
export const VENUE_SNAPSHOT = snapshot as Venue;
