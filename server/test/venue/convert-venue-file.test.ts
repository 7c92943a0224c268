import { describe, expect, it } from 'vitest';

import { convertVenueFile } from '../../src/venue/import/convert-venue-file.js';
import type { VenueMap } from '../../src/venue/import/venue-map.js';
import {
  createAreaFeature,
  createConnectorFeature,
  createFeature,
  createPathFeature,
  createPoiFeature,
  createVenueFile,
} from './venue-file.factory.js';

const landmark = { type: 'landmark', order: 1, story: 'Built in 1913.', image: 'tower.webp' };

function convertFeatures(...features: object[]): VenueMap {
  return convertVenueFile(createVenueFile(...features));
}

function getEdgeMeters(map: VenueMap, pathId: string): number[] {
  return map.edges.filter((edge) => edge.pathId === pathId).map((edge) => Math.round(edge.meters));
}

describe('convertVenueFile', () => {
  it('splits a path where a vertex of another path touches it', () => {
    const map = convertFeatures(createPathFeature('side-walk', [30, 0.3], [30, 50]));

    expect(getEdgeMeters(map, 'main-walk')).toEqual([30, 70]);
  });

  it('does not join paths on different levels', () => {
    const map = convertFeatures(createPathFeature('terrace', [30, 0], [30, 50], { level: 2 }));

    expect(getEdgeMeters(map, 'main-walk')).toEqual([100]);
  });

  it('does not join a tunnel to a path that ends above it', () => {
    const map = convertFeatures(
      createPathFeature('tunnel', [100, -20], [100, 20], { type: 'tunnel' }),
    );

    expect(getEdgeMeters(map, 'tunnel')).toEqual([40]);
  });

  it('links a POI to the nearest point of the nearest path', () => {
    const map = convertFeatures(createPoiFeature('restroom', [40, 12]));

    expect(getEdgeMeters(map, 'main-walk')).toEqual([40, 60, 12]);
  });

  it('links a POI to the path in pathId instead of a nearer one', () => {
    const map = convertFeatures(
      createPathFeature('side-walk', [100, 0], [100, 50]),
      createPoiFeature('restroom', [95, 20], { pathId: 'main-walk' }),
    );

    expect(getEdgeMeters(map, 'main-walk')).toEqual([95, 5, 20]);
  });

  it.each([
    ['elevator', true],
    ['stairs', false],
    ['escalator', false],
  ])('gives the edge of a connector of type %s accessible: %s', (type, accessible) => {
    const map = convertFeatures(
      createPathFeature('terrace', [0, 0], [100, 0], { level: 2 }),
      createConnectorFeature('connector', [50, 0], type),
    );

    expect(map.edges.filter((edge) => edge.pathId === 'connector')).toMatchObject([{ accessible }]);
  });

  it('creates a label on the level of a labeled area', () => {
    const map = convertFeatures(createAreaFeature('section', { label: '214', level: 2 }));

    expect(map.labels).toMatchObject([{ text: '214', level: 2 }]);
  });

  it('sorts landmarks by order', () => {
    const map = convertFeatures(
      createPoiFeature('second', [10, 5], { ...landmark, order: 2 }),
      createPoiFeature('first', [20, 5], landmark),
    );

    expect(map.landmarks.map(({ poiId }) => poiId)).toEqual(['first', 'second']);
  });
});

describe('convertVenueFile errors', () => {
  it.each([
    ['an unknown POI type', createPoiFeature('bad', [0, 5], { type: 'spa' }), 'properties.type'],
    ['an unknown kind', createPoiFeature('bad', [0, 5], { kind: 'pin' }), 'properties.kind'],
    ['a misspelled property', createPoiFeature('bad', [0, 5], { acessible: false }), 'acessible'],
    ['a latitude above 90', createPoiFeature('bad', [0, 11e6]), 'geometry.coordinates.1'],
    ['the wrong geometry', createFeature('bad', { kind: 'trees' }, { type: 'Point' }), 'geometry'],
    ['an unknown pathId', createPoiFeature('bad', [0, 5], { pathId: 'missing' }), '"missing"'],
    ['an unknown poiId', createAreaFeature('bad', { poiId: 'missing' }), '"missing"'],
    ['a connector without a path', createConnectorFeature('bad', [0, 0], 'stairs'), 'level 2'],
    [
      'accessible steps',
      createPathFeature('bad', [0, 0], [0, 9], { type: 'steps', accessible: true }),
      'properties.accessible',
    ],
    [
      'an image outside the directory',
      createPoiFeature('bad', [0, 5], { ...landmark, image: '../tower.webp' }),
      'properties.image',
    ],
  ])('names the feature that has %s', (_description, feature, expectedText) => {
    expect(() => convertFeatures(feature)).toThrow(new RegExp(`feature "bad": .*${expectedText}`));
  });

  it('rejects a duplicate id', () => {
    expect(() => convertFeatures(createPoiFeature('gate', [0, 5]))).toThrow(
      'feature "gate": id is not unique',
    );
  });

  it('rejects a duplicate tour order', () => {
    const features = ['first', 'second'].map((id) => createPoiFeature(id, [0, 5], landmark));

    expect(() => convertFeatures(...features)).toThrow('order 1 is used by "first"');
  });

  it('reports every invalid feature in one error', () => {
    const features = ['first', 'second'].map((id) => createPoiFeature(id, [0, 5], { name: '' }));

    expect(() => convertFeatures(...features)).toThrow(/"first".*\n.*"second"/);
  });

  it('rejects a file without a gate', () => {
    expect(() => convertVenueFile({ ...createVenueFile(), features: [] })).toThrow('type "gate"');
  });
});
