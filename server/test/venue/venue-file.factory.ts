const METERS_PER_DEGREE = 111_195;

/** Meters east and north of [0, 0], where a degree is equally long on both axes. */
type Position = [x: number, y: number];

function toCoordinates([x, y]: Position): number[] {
  return [x / METERS_PER_DEGREE, y / METERS_PER_DEGREE];
}

export function createFeature(id: string, properties: object, geometry: object): object {
  return { type: 'Feature', id, properties, geometry };
}

export function createPoiFeature(id: string, position: Position, properties: object = {}): object {
  return createFeature(
    id,
    { kind: 'poi', type: 'restroom', name: id, level: 1, ...properties },
    { type: 'Point', coordinates: toCoordinates(position) },
  );
}

export function createPathFeature(
  id: string,
  start: Position,
  end: Position,
  properties: object = {},
): object {
  return createFeature(
    id,
    { kind: 'path', type: 'walkway', name: id, level: 1, ...properties },
    { type: 'LineString', coordinates: [start, end].map(toCoordinates) },
  );
}

export function createConnectorFeature(id: string, position: Position, type: string): object {
  return createFeature(
    id,
    { kind: 'connector', type, name: id, levels: [1, 2] },
    { type: 'Point', coordinates: toCoordinates(position) },
  );
}

export function createAreaFeature(id: string, properties: object = {}): object {
  const ring: Position[] = [
    [0, 0],
    [20, 0],
    [20, 10],
    [0, 10],
    [0, 0],
  ];
  return createFeature(
    id,
    { kind: 'area', type: 'section', ...properties },
    { type: 'Polygon', coordinates: [ring.map(toCoordinates)] },
  );
}

/** Adds `features` to a venue with a gate at [0, 0] and `main-walk` from there to [100, 0]. */
export function createVenueFile(...features: object[]): object {
  return {
    type: 'FeatureCollection',
    name: 'Test Downs',
    features: [
      createPoiFeature('gate', [0, 0], { type: 'gate' }),
      createPathFeature('main-walk', [0, 0], [100, 0]),
      ...features,
    ],
  };
}
