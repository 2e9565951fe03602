import { Camera, MapView, SymbolLayer } from '@rnmapbox/maps';
import { createConditionOverlay } from '@saltbush/core/map-style/condition-overlay';
import { createMaskOverlay } from '@saltbush/core/map-style/coverage-overlays';
import { act, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { createPositionOverlay } from '../../lib/map/point-overlays';
import { createRouteOverlays } from '../../lib/routing/route-overlays';
import { createWaypointOverlay } from '../../lib/waypoints/waypoint-overlay';
import { MapboxRenderer } from './MapboxRenderer';

jest.mock('@rnmapbox/maps', () => jest.requireActual('../../testing/rnmapbox'));

const createStyle = (name) => ({ version: 8, name, sources: {}, layers: [] });
const getMapView = () => screen.UNSAFE_getByType(MapView);
const getStyleName = () => JSON.parse(getMapView().props.styleJSON).name;
const getDefaultCenter = () => screen.UNSAFE_getByType(Camera.type).props.defaultSettings.centerCoordinate;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

async function renderMap(overrides = {}) {
  const props = {
    mapStyle: createStyle('local'),
    overlays: [],
    initialCamera: { center: { lat: -32, lon: 138 }, zoom: 10, bearingDeg: 0 },
    isInteractive: true,
    isRotatable: false,
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    authorization: null,
    onViewportChange: jest.fn(),
    onGesture: jest.fn(),
    ...overrides,
  };
  render(<MapboxRenderer {...props} />);
  await act(async () => undefined);
  reportLayout();
  const setStyle = (name) => screen.rerender(<MapboxRenderer {...props} mapStyle={createStyle(name)} />);
  return { ...props, setStyle };
}

/** MapView mounts its children only once measured. */
function reportLayout() {
  act(() =>
    getMapView().children[0].props.onLayout({ nativeEvent: { layout: { width: 390, height: 700 } } }),
  );
}

function emitCameraChange({ lon, lat = -32, zoom = 10, isGestureActive = true }) {
  const bounds = { sw: [lon - 0.1, lat - 0.1], ne: [lon + 0.1, lat + 0.1] };
  act(() =>
    getMapView().props.onCameraChanged({
      properties: { center: [lon, lat], bounds, zoom, heading: 0 },
      gestures: { isGestureActive },
    }),
  );
}

beforeEach(() => jest.useFakeTimers());

test('applies a new style after a pan settles, at the camera where it ended', async () => {
  const { setStyle } = await renderMap();
  emitCameraChange({ lon: 138.5 });
  setStyle('remote');
  emitCameraChange({ lon: 139 });
  expect(getStyleName()).toBe('local');
  advanceTime(300);
  reportLayout();
  expect(getStyleName()).toBe('remote');
  expect(getDefaultCenter()).toEqual([139, -32]);
});

test('applies a new style although the camera never stops', async () => {
  const { setStyle } = await renderMap();
  emitCameraChange({ lon: 138, isGestureActive: false });
  setStyle('remote');
  for (let step = 1; step <= 35; step++) {
    advanceTime(100);
    emitCameraChange({ lon: 138 + step / 1_000, isGestureActive: false });
  }
  expect(getStyleName()).toBe('remote');
});

test('ignores the default camera of a view that has not been shown', async () => {
  const { onViewportChange } = await renderMap();
  emitCameraChange({ lon: 0, lat: 0, zoom: 2, isGestureActive: false });
  advanceTime(300);
  expect(onViewportChange).not.toHaveBeenCalled();
  expect(getDefaultCenter()).toEqual([138, -32]);
});

test('reports every frame of a pinch as a zoom, and a later drag as a pan', async () => {
  const { onGesture } = await renderMap();
  emitCameraChange({ lon: 138.0001, zoom: 10.002 });
  emitCameraChange({ lon: 138.05, zoom: 11 });
  advanceTime(300);
  emitCameraChange({ lon: 138.1, zoom: 11 });
  expect(onGesture.mock.calls.flat()).toEqual(['zoom', 'zoom', 'pan']);
});

test('converts overlay styles and inserts each overlay below its own anchor', async () => {
  await renderMap({
    overlays: [
      createMaskOverlay(new Set(), 'light'),
      createConditionOverlay([], 0),
      ...createRouteOverlays(null),
      createWaypointOverlay([]),
      createPositionOverlay(null, false),
    ],
  });
  expect(screen.UNSAFE_getAllByType(SymbolLayer).at(-1).props).toMatchObject({
    sourceID: 'position',
    belowLayerID: JSON.parse(getMapView().props.styleJSON).layers[5].id,
    style: { iconImage: 'heading-cone', iconRotationAlignment: 'map' },
  });
});

test('restricts the session token to URLs under urlPrefix', async () => {
  await renderMap({ authorization: { urlPrefix: 'https://api.saltbush.test/tiles/product-', token: 'abc' } });
  const [, value, { urlRegexp }] = NativeModules.RNMBXModule.addCustomHeaderWithOptions.mock.lastCall;
  expect(value).toBe('Bearer abc');
  expect('https://api.saltbush.test/tiles/product-a/1/2/3').toMatch(new RegExp(urlRegexp));
  expect('https://api-saltbush.test/tiles/product-a/1/2/3').not.toMatch(new RegExp(urlRegexp));
});
