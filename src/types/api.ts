import type { components } from './api.generated';

export type Schemas = components['schemas'];

export type Problem = Schemas['Problem'];
export type VenueSettings = Schemas['VenueSettings'];
export type Purchase = Schemas['Purchase'];
