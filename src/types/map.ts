import type { Schemas } from './api';

export type Venue = Schemas['Venue'];
export type VenueStatus = Schemas['VenueStatus'];
export type VenuePath = Schemas['VenuePath'];
export type VenueShape = Schemas['VenueShape'];
export type VenueLabel = Schemas['VenueLabel'];
export type Poi = Schemas['Poi'];
export type Landmark = Schemas['Landmark'];
export type CarPin = Schemas['CarPin'];
export type CarPinChange = Schemas['CarPinChange'];
export type CarPinState = Schemas['CarPinState'];
export type TourVisitChange = Schemas['TourVisitChange'];
export type TourVisitList = Schemas['TourVisitList'];
