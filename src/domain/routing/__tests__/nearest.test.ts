import { buildGraph } from '../graph';
import { findNearest, rankByWalk } from '../nearest';
import {
  createGrandstand,
  createNetwork,
  createPath,
  createPoi,
  createPoint,
} from './fixtures/network';

// `acrossTrack` is 30 m from the origin in a straight line, and 230 m on foot.
const network = createNetwork([createPath('Loop', [0, 0], [60, 0], [100, 0], [100, 30], [0, 30])]);
const graph = buildGraph(network);
const origin = createPoint(0, 0);
const near = createPoi('Near', [60, 0]);
const far = createPoi('Far', [100, 0]);
const acrossTrack = createPoi('Across the track', [0, 30]);

describe('findNearest', () => {
  it('ranks by walking time instead of straight-line distance', () => {
    expect(findNearest(graph, origin, [acrossTrack, far])).toMatchObject({
      poi: far,
      walk: { meters: expect.closeTo(100) },
    });
  });

  it('selects the next open POI when the nearest is closed', () => {
    expect(findNearest(graph, origin, [{ ...near, open: false }, far])).toMatchObject({ poi: far });
  });

  it('returns all_closed when no candidate is open', () => {
    expect(findNearest(graph, origin, [{ ...near, open: false }])).toEqual({
      status: 'all_closed',
    });
  });

  it('excludes an inaccessible facility when accessibleOnly is set', () => {
    const accessibleGraph = buildGraph(network, { accessibleOnly: true });

    const result = findNearest(accessibleGraph, origin, [{ ...near, accessible: false }, far]);

    expect(result).toMatchObject({ poi: far });
  });

  it('returns no_step_free_route when only stairs lead to the candidates', () => {
    const stepFreeGraph = buildGraph(createGrandstand(), {
      accessibleOnly: true,
      closedPathIds: ['East Elevator'],
    });

    const result = findNearest(stepFreeGraph, origin, [createPoi('Upstairs', [0, 0, 3])]);

    expect(result).toEqual({ status: 'no_step_free_route' });
  });

  it('returns far_from_venue for an origin miles away', () => {
    expect(findNearest(graph, createPoint(8000, 0), [near]).status).toBe('far_from_venue');
  });
});

describe('rankByWalk', () => {
  it('sorts by walking distance', () => {
    const ranking = rankByWalk(graph, origin, [acrossTrack, far, near]);

    expect(ranking.map(({ poi }) => poi)).toEqual([near, far, acrossTrack]);
  });

  it('lists an unreachable POI last, without a walk', () => {
    const unreachable = createPoi('Unreachable', [500, 500]);

    expect(rankByWalk(graph, origin, [unreachable, near])[1]).toEqual({
      poi: unreachable,
      walk: null,
    });
  });

  it('lists every POI of a shared node', () => {
    expect(rankByWalk(graph, origin, [near, createPoi('Neighbor', [60, 0])])).toHaveLength(2);
  });

  it('applies accessibleOnly to the walking distance', () => {
    const accessibleGraph = buildGraph(createGrandstand(), { accessibleOnly: true });

    const [ranked] = rankByWalk(accessibleGraph, origin, [createPoi('Upstairs', [0, 0, 3])]);

    expect(ranked?.walk?.meters).toBeCloseTo(100 + 40 + 100);
  });
});
