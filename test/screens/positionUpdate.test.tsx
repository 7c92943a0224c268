import { act, screen, waitFor } from 'expo-router/testing-library';
import { useState } from 'react';
import { toLatLng } from '@/domain/routing';
import { layOutMap } from '../layOutMap';
import { adapters, api, renderApp, waitUntilCached } from '../testPhone';

const MAIN_WALK = { lat: 38.16318, lng: -84.62 };

// Reanimated's mock returns a new shared value on each render, and the library the same one.
beforeAll(() => {
  const reanimated = jest.requireMock('react-native-reanimated');
  const createSharedValue = reanimated.useSharedValue;
  jest.spyOn(reanimated, 'useSharedValue').mockImplementation(function useSharedValue(value) {
    return useState(() => createSharedValue(value))[0];
  });
});

function moveNorth(meters: number) {
  act(() => adapters.location.setPosition(toLatLng(MAIN_WALK, { x: 0, y: meters })));
}

async function openMap(url: string) {
  adapters.location.setPosition(MAIN_WALK);
  await renderApp(url);
  await screen.findByLabelText('You’re on Level 1');
  await layOutMap();
  await waitUntilCached('venueStatus');
  api.availability = 'hanging';
  moveNorth(8);
  await waitFor(() => expect(screen.getByTestId('marker-position')).toBeOnTheScreen());
}

/** The test id, label or text of each native element that gets new props during `update`. */
function getRerenderedNames(update: () => void) {
  const findElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(findElements().map(({ props }) => props));
  update();
  const names = findElements()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ type, props }) => {
      const text = String(type) === 'Text' ? [props.children].flat().join('') : undefined;
      return props.testID ?? props.accessibilityLabel ?? text;
    });
  return [...new Set(names.filter(Boolean))];
}

describe('position update', () => {
  it('re-renders only the position marker on Map', async () => {
    await openMap('/map');

    const names = getRerenderedNames(() => moveNorth(14));

    expect(names).toEqual(['svg-map', 'marker-position']);
  });

  it('re-renders only the position marker, the line, the banner and the summary on Route', async () => {
    await openMap('/map/route?poiId=section-112');

    const names = getRerenderedNames(() => moveNorth(14));

    expect(names).toEqual([
      'venue-map',
      'svg-map',
      'route:casing:0',
      'route:surface:0',
      'marker-position',
      'turn-banner',
      'In 135 m',
      'Turn left at Grandstand ATM',
      'Follow Main Concourse',
      '3 min',
      '215 m to Section\u00a0112',
      'End',
    ]);
  });
});
