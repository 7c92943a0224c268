import {
  createGrandstand,
  createNetwork,
  createPath,
  createPoi,
  createPoint,
  createTypedPath,
  getInstructions,
  getRoute,
} from './fixtures/network';

const origin = createPoint(0, 0);
const cornerPaths = [
  createPath('Main Walk', [0, 0], [0, 100]),
  createPath('Promenade', [0, 100], [-80, 100]),
];
const gate = createPoi('West Gate', [-80, 100]);

describe('route steps', () => {
  it('merges a straight run across nodes and path names', () => {
    const network = createNetwork([
      createPath('Main Walk', [0, 0], [0, 40], [2, 80]),
      createPath('North Walk', [2, 80], [0, 120]),
    ]);

    const route = getRoute(network, origin, createPoi('North Gate', [0, 120]));

    expect(getInstructions(route)).toEqual(['Head north on Main Walk', 'Arrive at North Gate']);
  });

  it('names a turn after the POI beside it', () => {
    const network = createNetwork(cornerPaths, [createPoi('Paddock Grill', [8, 105])]);

    expect(getRoute(network, origin, gate).steps[1]).toMatchObject({
      maneuver: 'left',
      instruction: 'Turn left at Paddock Grill',
      detail: 'Follow Promenade',
    });
  });

  it('names a turn after the path when the only POI beside it is on another level', () => {
    const network = createNetwork(cornerPaths, [createPoi('Oyster Bar', [8, 105, 3])]);

    expect(getInstructions(getRoute(network, origin, gate))[1]).toBe('Turn left onto Promenade');
  });

  it('gives each step the distance to the next one', () => {
    const { steps } = getRoute(createNetwork(cornerPaths), origin, gate);

    expect(steps.map((step) => Math.round(step.meters))).toEqual([100, 80, 0]);
  });

  it('takes the first direction from the path instead of the short leg that joins it', () => {
    const route = getRoute(createNetwork(cornerPaths), createPoint(6, 20), gate);

    expect(getInstructions(route)[0]).toBe('Head north on Main Walk');
  });

  it('merges an elevator ride across levels into one step', () => {
    const route = getRoute(createGrandstand(), origin, createPoi('Section 301', [0, 0, 3]), {
      accessibleOnly: true,
    });

    expect(getInstructions(route)).toEqual([
      'Head east on Lower Concourse',
      'Take the elevator to Level 3',
      'Exit on Level 3',
      'Arrive at Section 301',
    ]);
  });

  it('states the direction of stairs', () => {
    const route = getRoute(createGrandstand(), createPoint(0, 0, 3), createPoi('Gate', [0, 0]));

    expect(getInstructions(route)).toContain('Take the stairs down to Level 1');
  });

  it('announces both ends of a tunnel on a straight run', () => {
    const network = createNetwork([
      createPath('Tunnel Walk', [0, 0], [0, 50]),
      createTypedPath('tunnel', 'Infield Tunnel', [0, 50], [0, 120]),
      createPath('Infield Walk', [0, 120], [0, 160]),
    ]);

    const route = getRoute(network, origin, createPoi('Infield', [0, 160]));

    expect(getInstructions(route).slice(1, 3)).toEqual([
      'Continue into Infield Tunnel',
      'Continue onto Infield Walk',
    ]);
  });

  it('states the side of a destination beside the path instead of adding a turn', () => {
    const restroom = createPoi('Restrooms', [10, 60]);
    const network = createNetwork([createPath('Main Walk', [0, 0], [0, 60], [10, 60])], [restroom]);

    expect(getRoute(network, origin, restroom).steps[1]).toMatchObject({
      instruction: 'Arrive at Restrooms',
      detail: 'On your right',
    });
  });

  it('ends directions to a seat with its row and seat', () => {
    const seat = { ...createPoi('Section 114', [-80, 100]), seat: { row: 'F', seat: '12' } };

    const { steps } = getRoute(createNetwork(cornerPaths), origin, seat);

    expect(steps[steps.length - 1]).toMatchObject({
      instruction: 'Arrive at Section 114',
      detail: 'Row F, Seat 12',
    });
  });
});
