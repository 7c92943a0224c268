import { Landmark, MapPin, Route } from 'lucide-react';
import type { Section } from '../layout/section';
import { LandmarkEdit, LandmarkList } from './Landmarks';
import { PathList } from './PathList';
import { PoiList } from './PoiList';

export const poisSection: Section = {
  label: 'Places and parking',
  roles: ['guest_services'],
  menu: { group: 'Venue', icon: MapPin, description: 'Close a restroom, mark a lot full' },
  resource: { name: 'pois', list: PoiList },
};

export const pathsSection: Section = {
  label: 'Paths and elevators',
  roles: ['guest_services'],
  menu: { group: 'Venue', icon: Route, description: 'Routes avoid what you close' },
  resource: { name: 'paths', list: PathList },
};

export const landmarksSection: Section = {
  label: 'Landmarks',
  roles: ['editor'],
  menu: { group: 'Content', icon: Landmark, description: 'The stops and stories of the tour' },
  resource: { name: 'landmarks', list: LandmarkList, edit: LandmarkEdit },
};
