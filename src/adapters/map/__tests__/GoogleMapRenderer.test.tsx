import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { VENUE_SNAPSHOT } from '@/constants/venueSnapshot';
import { buildBaseLayer } from '@/domain/map/baseLayer';
import { getVisibleCenter } from '@/domain/map/camera';
import { GoogleMapRenderer } from '../GoogleMapRenderer';

const mockMap = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };
const mockMotion = { isReduced: false };

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => mockMotion.isReduced }));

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
    scene: { base, routeLines: [], routeLeg: [], markers: [] },
    position: null,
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

function pressMarker() {
  const coordinate = { latitude: 38.16, longitude: -84.62 };
  fireEvent(screen.getByTestId('google-map'), 'markerPress', { nativeEvent: { coordinate } });
}

async function endMoveAt(latitude: number, details: { isGesture: boolean }) {
  mockMap.getCamera.mockResolvedValue({ center: { latitude, longitude: -84.62 }, zoom: 17 });
  await act(async () =>
    fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', {}, details),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  mockMotion.isReduced = false;
});

describe('GoogleMapRenderer', () => {
  it('sets the padding and the camera only after onMapReady', () => {
    renderMap();
    expect(screen.getByTestId('google-map').props.mapPadding).toBeUndefined();
    expect(mockMap.animateCamera).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('google-map'), 'mapReady');

    expect(screen.getByTestId('google-map').props.mapPadding).toMatchObject(insets);
    expect(mockMap.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('moves the camera without animation under reduced motion', () => {
    mockMotion.isReduced = true;
    renderMap();

    fireEvent(screen.getByTestId('google-map'), 'mapReady');

    expect(mockMap.setCamera).toHaveBeenCalledTimes(1);
    expect(mockMap.animateCamera).not.toHaveBeenCalled();
  });

  it('reports a marker press at the coordinate of the marker', () => {
    const { onPress } = renderMap();

    pressMarker();

    expect(onPress).toHaveBeenCalledWith({ lat: 38.16, lng: -84.62 });
  });

  it('reports the camera after a marker press only on iOS, which centers the marker', async () => {
    const { onCameraChange } = renderMap();
    pressMarker();

    await endMoveAt(38.16, { isGesture: false });

    expect(onCameraChange).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('reports the padded center of a gesture as the visible center', async () => {
    const { onCameraChange } = renderMap();

    await endMoveAt(38.16, { isGesture: true });

    expect(getVisibleCenter(onCameraChange.mock.lastCall[0], insets).lat).toBeCloseTo(38.16, 8);
  });

  it('does not animate to the camera that a gesture produced', async () => {
    const props = renderMap();
    fireEvent(screen.getByTestId('google-map'), 'mapReady');
    await endMoveAt(38.16, { isGesture: true });

    screen.rerender(
      <GoogleMapRenderer {...props} camera={props.onCameraChange.mock.lastCall[0]} />,
    );

    expect(mockMap.animateCamera).toHaveBeenCalledTimes(1);
  });
});
