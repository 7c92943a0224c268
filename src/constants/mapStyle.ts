import type { VenueShape } from '@/types/map';

export const AREA_COLORS: Record<VenueShape['type'], { fill: string; outline?: string }> = {
  grounds: { fill: '#E9EFE2' },
  lawn: { fill: '#CDE7BF' },
  garden: { fill: '#C9CFF0' },
  water: { fill: '#B4D9F4' },
  dirt_track: { fill: '#E6CBA2' },
  turf_track: { fill: '#A5D39A' },
  marking: { fill: '#FFFFFF' },
  road: { fill: '#D3D8DF' },
  parking: { fill: '#DDE2E9' },
  plaza: { fill: '#F1EEE6' },
  building: { fill: '#E9EEF6', outline: '#C3CCDA' },
  floor: { fill: '#F1F5FA', outline: '#B8C2D2' },
  room: { fill: '#DCE2EC' },
  section: { fill: '#D5DDEB' },
};

export const MAP_COLORS = {
  background: AREA_COLORS.grounds.fill,
  tree: '#B2D8A8',
  highlightedArea: '#BFDBFE',
  path: '#FFFFFF',
  pathCasing: '#CFD7E2',
  steps: '#D9DEE7',
  tunnel: '#F3EFE4',
  closedPath: '#F87171',
  route: '#3B82F6',
  routeCasing: '#1E3A8A',
  routeOnOtherLevel: '#93B4F5',
  accuracy: 'rgba(37, 99, 235, 0.15)',
  label: '#3F4C60',
} as const;

export const TREE_RADIUS_METERS = 7;

/** After a change here, run `npm run generate:markers`. `icon` is a Lucide name. */
export const MARKER_STYLES = {
  parking: { icon: 'square-parking', color: '#1E3A8A' },
  restroom: { icon: 'toilet', color: '#2563EB' },
  atm: { icon: 'banknote', color: '#15803D' },
  wager_window: { icon: 'circle-dollar-sign', color: '#7C3AED' },
  concession: { icon: 'utensils', color: '#C2410C' },
  landmark: { icon: 'landmark', color: '#BE185D' },
  seat_section: { icon: 'armchair', color: '#1E3A8A' },
  gate: { icon: 'door-open', color: '#334155' },
  car: { icon: 'car-front', color: '#0F172A' },
  point: { icon: 'map-pin', color: '#2563EB' },
  elevator: { icon: 'elevator', color: '#0E7490' },
  stairs: { icon: 'stairs-arrow-up-right', color: '#475569' },
} as const;

export type MarkerKind = keyof typeof MARKER_STYLES;

export const CLOSED_MARKER_COLOR = '#94A3B8';

/** In points, with the white ring. A marker shrinks to a dot where it would cover another. */
export const MARKER_DIAMETERS = { dot: 11, regular: 30, large: 44, position: 22 } as const;

/** The transparent border of a marker image, which holds its shadow. */
export const MARKER_IMAGE_MARGIN = 4;
