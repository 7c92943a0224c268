import { VENUE_SNAPSHOT as venue } from '@/constants/venueSnapshot';
import { buildGraph, getGuidance, INITIAL_PROGRESS, type LevelPoint } from '@/domain/routing';
import { getSamplePoi } from '../../../../test/factories/venue';
import { advanceNavigation, completeStep, type Navigation } from '../navigation';
import { chooseOrigin, getMetersAway } from '../origin';

const graph = buildGraph(venue);
const destination = getSamplePoi('section-301');
const gate = getSamplePoi('gate-main');

function moveTo(navigation: Navigation | null, point: LevelPoint) {
  const origin = { ...point, source: 'position' as const };
  const position = { ...point, accuracyMeters: 5 };
  return advanceNavigation(navigation, { graph, destination, origin, position }) as Navigation;
}

function getRoute({ result }: Navigation) {
  if (result.status !== 'found') throw new Error(`Expected a route, received ${result.status}`);
  return result.route;
}

function startFromPickedPoint() {
  const origin = { ...gate, source: 'picked' as const };
  return advanceNavigation(null, { graph, destination, origin, position: null }) as Navigation;
}

describe('navigation', () => {
  it('replans once after three consecutive off-route fixes', () => {
    let navigation = moveTo(null, gate);
    const routes = Array.from({ length: 6 }, () => {
      navigation = moveTo(navigation, getSamplePoi('lot-c'));
      return getRoute(navigation);
    });

    expect(routes.map((route) => routes.indexOf(route))).toEqual([0, 0, 2, 2, 2, 2]);
  });

  it('keeps the route when the position is lost', () => {
    const navigation = moveTo(null, gate);

    expect(
      advanceNavigation(navigation, { graph, destination, origin: null, position: null }),
    ).toBe(navigation);
  });

  it('replans from the new level when the visitor edits it', () => {
    const point = getSamplePoi('restroom-grandstand-center');

    const navigation = moveTo(moveTo(null, point), { ...point, level: 2 });

    expect(getRoute(navigation).points[0]?.level).toBe(2);
  });

  it('reaches the destination and its level by manual steps alone', () => {
    let navigation = startFromPickedPoint();
    const route = getRoute(navigation);

    navigation = route.steps.reduce(completeStep, navigation);

    expect(getGuidance(route, navigation.progress).hasArrived).toBe(true);
    expect(navigation.level).toBe(3);
  });

  it('replans from the last manual step when the graph changes', () => {
    const navigation = completeStep(startFromPickedPoint());

    const replanned = advanceNavigation(navigation, {
      ...navigation,
      graph: buildGraph(venue),
    }) as Navigation;

    expect(replanned.progress).toBe(INITIAL_PROGRESS);
    expect(getRoute(replanned).meters).toBeCloseTo(
      getRoute(navigation).meters - navigation.progress.metersFromStart,
      0,
    );
  });
});

describe('walking origin', () => {
  const farPosition = { lat: 38.13, lng: -84.62, level: 1, accuracyMeters: 5 };

  it.each([
    ['an accurate position', { ...gate, accuracyMeters: 5 }, gate, 'position'],
    ['a picked point over a poor position', { ...gate, accuracyMeters: 90 }, gate, 'picked'],
    ['a picked point over a far position', farPosition, gate, 'picked'],
    ['the seat last', null, null, 'seat'],
  ])('chooses %s', (_name, position, pickedPoint, source) => {
    expect(chooseOrigin(venue, { position, pickedPoint, seat: destination })?.source).toBe(source);
  });

  it('does not report a distance that the accuracy radius could explain', () => {
    expect(getMetersAway(venue, farPosition)).toBeGreaterThan(3000);
    expect(getMetersAway(venue, { ...farPosition, accuracyMeters: 5000 })).toBeNull();
  });
});
