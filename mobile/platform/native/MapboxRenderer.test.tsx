import { Camera, LineLayer, MapView, PointAnnotation, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { createConditionOverlays } from '@saltbush/core/map-style/condition-overlay';
import { createMaskOverlay } from '@saltbush/core/map-style/coverage-overlays';
import { LABEL_BOUNDARY_LAYER } from '@saltbush/core/map-style/overlay-order';
import { act, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { NativeModules } from 'react-native';
import { createPositionOverlay } from '../../lib/map/point-overlays';
import { createRouteOverlays } from '../../lib/routing/route-overlays';
import { createTrackOverlay } from '../../lib/trips/track-overlay';
import { createWaypointOverlay } from '../../lib/waypoints/waypoint-overlay';
import { MapboxRenderer } from './MapboxRenderer';

jest.mock('@rnmapbox/maps', () => jest.requireActual('../../testing/rnmapbox'));

const createStyle = (name) => ({ version: 8, name, sources: {}, layers: [] });
const getMapView = () => screen.UNSAFE_getByType(MapView);
const getStyleName = () => JSON.parse(getMapView().props.styleJSON).name;
const getDefaultCenter = () => screen.UNSAFE_getByType(Camera.type).props.defaultSettings.centerCoordinate;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

const emitStyleLoad = () => act(() => getMapView().props.onDidFinishLoadingStyle());

async function renderMap({ isStyleLoaded = true, ...overrides } = {}) {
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
  if (isStyleLoaded) emitStyleLoad();
  const setProps = (changes) => screen.rerender(<MapboxRenderer {...props} {...changes} />);
  return { ...props, setProps, setStyle: (name) => setProps({ mapStyle: createStyle(name) }) };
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

test('ignores a camera on the equator and applies the real one after each style load', async () => {
  const { onViewportChange, setStyle } = await renderMap({ isStyleLoaded: false });
  for (const nextStyleName of ['remote', 'local']) {
    const updateCameraStop = NativeModules.RNMBXCameraModule.updateCameraStop.mockClear();
    // Android keeps the longitude and drops the latitude, and that event can arrive on either side of the load.
    emitCameraChange({ lon: 138, lat: -0.4, isGestureActive: false });
    emitCameraChange({ lon: 138, lat: 0, isGestureActive: false });
    advanceTime(300);
    emitStyleLoad();
    emitCameraChange({ lon: 138, lat: 0, isGestureActive: false });
    expect(updateCameraStop.mock.calls.map(([, stop]) => stop)).toMatchObject([
      { centerCoordinate: expect.stringContaining('[138,-32]'), zoom: 10 },
    ]);
    setStyle(nextStyleName);
    reportLayout();
  }
  expect(onViewportChange).not.toHaveBeenCalled();
});

test('reports a correct initial camera once the style has loaded', async () => {
  const { onViewportChange } = await renderMap({ isStyleLoaded: false });
  emitCameraChange({ lon: 138, isGestureActive: false });
  expect(onViewportChange).not.toHaveBeenCalled();
  emitStyleLoad();
  expect(onViewportChange.mock.calls).toMatchObject([[{ center: { lat: -32, lon: 138 } }]]);
});

function createLineOverlay(positionCount) {
  const line = Array.from({ length: positionCount }, (_value, index) => [
    138 + index / 7e4,
    -32 - index / 7e4,
  ]);
  return createTrackOverlay('trip', [line]);
}

test('passes 20,000 positions as a file URL and 200 inline, and deletes the replaced file', async () => {
  const [longOverlay, shortOverlay] = [20_000, 200].map(createLineOverlay);
  const { setProps } = await renderMap({ overlays: [longOverlay] });
  await act(async () => undefined);
  const { url, shape } = screen.UNSAFE_getByType(ShapeSource).props;
  expect(shape).toBeUndefined();
  expect(JSON.parse(await new File(url).text())).toEqual(longOverlay.data);

  setProps({ overlays: [shortOverlay] });
  await act(async () => undefined);
  expect(screen.UNSAFE_getByType(ShapeSource).props.shape).toBe(shortOverlay.data);
  expect(new File(url).exists).toBe(false);
});

test('passes a large overlay inline when its file cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  const overlay = createLineOverlay(1_000);
  await renderMap({ overlays: [overlay] });
  await act(async () => undefined);
  expect(screen.UNSAFE_getByType(ShapeSource).props.shape).toBe(overlay.data);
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
      ...createConditionOverlays([], 0),
      ...createRouteOverlays(null),
      createWaypointOverlay([]),
      createPositionOverlay(null, false),
    ],
  });
  expect(
    screen.UNSAFE_getAllByType(SymbolLayer).find(({ props }) => props.id === 'position-heading').props,
  ).toMatchObject({
    sourceID: 'position',
    belowLayerID: 'overlay-anchor-7',
    style: { iconImage: 'heading-cone', iconRotationAlignment: 'map' },
  });
});

test('inserts route lines under the label boundary and waypoints over it', async () => {
  const mapStyle = { version: 8, sources: {}, layers: [LABEL_BOUNDARY_LAYER] };
  await renderMap({ mapStyle, overlays: [...createRouteOverlays(null), createWaypointOverlay([])] });
  const layerIds = JSON.parse(getMapView().props.styleJSON).layers.map(({ id }) => id);
  const getAnchorId = (type) => screen.UNSAFE_getAllByType(type).at(-1).props.belowLayerID;
  const boundaryIndex = layerIds.indexOf(LABEL_BOUNDARY_LAYER.id);
  expect(layerIds.slice(0, boundaryIndex)).toContain(getAnchorId(LineLayer));
  expect(layerIds.slice(boundaryIndex)).toContain(getAnchorId(SymbolLayer));
});

test('restricts the session token to URLs under urlPrefix', async () => {
  await renderMap({ authorization: { urlPrefix: 'https://api.saltbush.test/tiles/product-', token: 'abc' } });
  const [, value, { urlRegexp }] = NativeModules.RNMBXModule.addCustomHeaderWithOptions.mock.lastCall;
  expect(value).toBe('Bearer abc');
  expect('https://api.saltbush.test/tiles/product-a/1/2/3').toMatch(new RegExp(urlRegexp));
  expect('https://api-saltbush.test/tiles/product-a/1/2/3').not.toMatch(new RegExp(urlRegexp));
});

test('shows a draggable handle at pressedOrigin, and reports where it is dropped', async () => {
  const drag = {
    layerId: 'line',
    pressedOrigin: { point: { lat: -32, lon: 138 }, features: [] },
    onDrop: jest.fn(),
  };
  await renderMap({ overlays: [{ ...createTrackOverlay('line', []), drag }] });
  const { props } = screen.UNSAFE_getByType(PointAnnotation);
  expect(props).toMatchObject({ draggable: true, coordinate: [138, -32] });
  props.onDragEnd({ geometry: { coordinates: [139, -31] } });
  expect(drag.onDrop).toHaveBeenCalledWith(drag.pressedOrigin, { lat: -31, lon: 139 });
});
