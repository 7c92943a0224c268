import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { VENUE_SNAPSHOT } from '@/constants/venueSnapshot';
import { buildBaseLayer } from '@/domain/map/baseLayer';
import { getVisibleCenter } from '@/domain/map/camera';
import { GoogleMapRenderer } from '../GoogleMapRenderer';

const mockMap = { animateCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement('MapView', { ...props, testID: 'google-map' });
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: 'Circle',
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
  };
});

const insets = { top: 100, bottom: 300 };

function renderMap() {
  const base = buildBaseLayer(VENUE_SNAPSHOT, {
    level: 1,
    closedPathIds: [],
    highlightedPoiId: null,
  });
  const props = {
    scene: { base, routeLines: [], markers: [], position: null },
    annotations: { markers: [], labels: [] },
    camera: { center: { lat: 38.165, lng: -84.62 }, metersPerPoint: 1 },
    viewport: { width: 390, height: 844 },
    insets,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onLoad: jest.fn(),
  };
  render(<GoogleMapRenderer {...props} />);
  return props;
}

async function endGestureAt(latitude: number) {
  mockMap.getCamera.mockResolvedValue({ center: { latitude, longitude: -84.62 }, zoom: 17 });
  await act(async () =>
    fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', {}, { isGesture: true }),
  );
}

beforeEach(() => mockMap.animateCamera.mockClear());

describe('GoogleMapRenderer', () => {
  it('sets the padding and the camera only after onMapReady', () => {
    renderMap();
    expect(screen.getByTestId('google-map').props.mapPadding).toBeUndefined();
    expect(mockMap.animateCamera).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('google-map'), 'mapReady');

    expect(screen.getByTestId('google-map').props.mapPadding).toMatchObject(insets);
    expect(mockMap.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('reports the padded center of a gesture as the visible center', async () => {
    const { onCameraChange } = renderMap();

    await endGestureAt(38.16);

    expect(getVisibleCenter(onCameraChange.mock.lastCall[0], insets).lat).toBeCloseTo(38.16, 8);
  });

  it('does not animate to the camera that a gesture produced', async () => {
    const props = renderMap();
    fireEvent(screen.getByTestId('google-map'), 'mapReady');
    await endGestureAt(38.16);

    screen.rerender(
      <GoogleMapRenderer {...props} camera={props.onCameraChange.mock.lastCall[0]} />,
    );

    expect(mockMap.animateCamera).toHaveBeenCalledTimes(1);
  });
});
