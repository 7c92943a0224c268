import { buildGraph } from '../graph';
import { planRoute } from '../planRoute';
import {
  createGrandstand,
  createNetwork,
  createPath,
  createPoi,
  createPoint,
  getInstructions,
  getRoute,
} from './fixtures/network';

const walkway = createNetwork([createPath('Main Walk', [0, 0], [130, 0], [260, 0])]);
const gate = createPoi('Main Gate', [260, 0]);
const upperSection = createPoi('Section 301', [0, 0, 3]);

describe('planRoute', () => {
  it('computes the walking time at 1.3 m/s', () => {
    expect(getRoute(walkway, createPoint(0, 0), gate).seconds).toBeCloseTo(200);
  });

  it('returns only the arrival step when the origin is the destination', () => {
    expect(getInstructions(getRoute(walkway, gate, gate))).toEqual(['Arrive at Main Gate']);
  });

  it('returns far_from_venue with the distance for an origin miles away', () => {
    const result = planRoute(buildGraph(walkway), createPoint(0, 8000), gate);

    expect(result).toEqual({ status: 'far_from_venue', metersFromVenue: expect.closeTo(8000, 0) });
  });
});

describe('snapping', () => {
  it('joins an edge at the projection of the origin instead of at a node', () => {
    expect(getRoute(walkway, createPoint(60, 10), gate).meters).toBeCloseTo(10 + 200);
  });

  it('snaps the origin to its own level when levels share coordinates', () => {
    const route = getRoute(createGrandstand(), createPoint(20, 0, 3), upperSection);

    expect(route.meters).toBeCloseTo(20);
  });

  it('snaps a point destination to its own level when levels share coordinates', () => {
    const car = { name: 'your car', ...createPoint(20, 5, 3) };

    const route = getRoute(createGrandstand(), createPoint(20, 0), car);

    expect(getInstructions(route)).toContain('Take the stairs up to Level 3');
  });

  it('ignores a nearer disconnected path at both ends', () => {
    const network = createNetwork([
      createPath('Main Walk', [0, 0], [100, 0], [200, 0]),
      createPath('Service Road', [0, 40], [200, 40]),
    ]);

    const route = getRoute(network, createPoint(0, 39), {
      name: 'your car',
      ...createPoint(200, 39),
    });

    expect(route.meters).toBeCloseTo(39 + 200 + 39, 1);
  });

  const networkWithSidePath = createNetwork([
    createPath('Main Walk', [0, 0], [260, 0]),
    createPath('Link', [0, 0], [0, 10]),
    createPath('Side Path', [0, 10], [60, 10], [60, 80]),
  ]);

  it('prefers a reachable path to a slightly nearer one that a closure cuts off', () => {
    const route = getRoute(networkWithSidePath, createPoint(40, 8), gate, {
      closedPathIds: ['Link'],
    });

    expect(route.meters).toBeCloseTo(8 + 220);
  });

  it('does not bypass a closure by snapping to a distant path', () => {
    const graph = buildGraph(networkWithSidePath, { closedPathIds: ['Link'] });

    expect(planRoute(graph, createPoint(60, 80), gate).status).toBe('no_route');
  });

  it('ends the route to the car at the pin itself', () => {
    const pin = createPoint(200, 25);

    const route = getRoute(walkway, createPoint(0, 0), { name: 'your car', ...pin });

    expect(route.points[route.points.length - 1]).toMatchObject(pin);
  });

  it('does not detour through a node when both ends are on one edge', () => {
    const route = getRoute(walkway, createPoint(80, 0), {
      name: 'your car',
      ...createPoint(40, 5),
    });

    expect(route.meters).toBeCloseTo(40 + 5);
  });

  it('goes straight to a pin that is nearer than the paths', () => {
    const route = getRoute(walkway, createPoint(50, 30), {
      name: 'your car',
      ...createPoint(70, 30),
    });

    expect(route.meters).toBeCloseTo(20);
  });
});

describe('restrictions', () => {
  it('takes the longer elevator route when accessibleOnly is set', () => {
    const route = getRoute(createGrandstand(), createPoint(0, 0), upperSection, {
      accessibleOnly: true,
    });

    expect(getInstructions(route)).toContain('Take the elevator to Level 3');
  });

  it('avoids a closed path', () => {
    const route = getRoute(createGrandstand(), createPoint(0, 0), upperSection, {
      closedPathIds: ['West Stairs'],
    });

    expect(getInstructions(route)).toContain('Take the elevator to Level 3');
  });

  it('returns no_step_free_route instead of falling back to stairs', () => {
    const graph = buildGraph(createGrandstand(), {
      accessibleOnly: true,
      closedPathIds: ['East Elevator'],
    });

    expect(planRoute(graph, createPoint(0, 0), upperSection)).toEqual({
      status: 'no_step_free_route',
    });
  });

  it('returns no_route when stairs would not help either', () => {
    const graph = buildGraph(createGrandstand(), {
      accessibleOnly: true,
      closedPathIds: ['East Elevator', 'West Stairs'],
    });

    expect(planRoute(graph, createPoint(0, 0), upperSection)).toEqual({ status: 'no_route' });
  });
});
