import type { LatLon } from '@saltbush/core/api/common';
import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';
import { MAP_TOUCH_RADIUS, type MapRendererProps, type Viewport } from '../../lib/services/map-renderer';

const LONG_PRESS_MS = 550;

function toLatLon(lngLat: LngLat): LatLon {
  return { lat: lngLat.lat, lon: lngLat.wrap().lng };
}

function readViewport(map: MapLibreMap): Viewport {
  const bounds = map.getBounds();
  return {
    center: toLatLon(map.getCenter()),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    bbox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

/** Forwards the events of `map` to the latest props. */
export function forwardMapEvents(map: MapLibreMap, getProps: () => MapRendererProps): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let hasLongPressed = false;
  const cancelLongPress = (): void => clearTimeout(longPressTimer);

  getProps().onViewportChange(readViewport(map));
  map.on('move', () => getProps().onViewportChange(readViewport(map)));
  map.on('dragstart', () => getProps().onGesture('pan'));
  map.on('wheel', () => getProps().onGesture('zoom'));
  map.on('zoom', ({ originalEvent }) => originalEvent && getProps().onGesture('zoom'));
  map
    .getCanvas()
    .addEventListener('keydown', ({ key }) => key.startsWith('Arrow') && getProps().onGesture('pan'));
  map.on('click', ({ point: { x, y }, lngLat, originalEvent }) => {
    if (hasLongPressed && (originalEvent as PointerEvent).pointerType !== 'mouse') return;
    const features = map.queryRenderedFeatures([
      [x - MAP_TOUCH_RADIUS, y - MAP_TOUCH_RADIUS],
      [x + MAP_TOUCH_RADIUS, y + MAP_TOUCH_RADIUS],
    ]);
    getProps().onPress({ point: toLatLon(lngLat), features: features.map((feature) => feature.properties) });
  });
  map.on('contextmenu', ({ lngLat }) => {
    cancelLongPress();
    getProps().onLongPress(toLatLon(lngLat));
  });
  // Safari on iOS sends no contextmenu event for a long press.
  map.on('touchstart', ({ points, lngLat }) => {
    cancelLongPress();
    hasLongPressed = false;
    if (points.length > 1) return;
    longPressTimer = setTimeout(() => {
      hasLongPressed = true;
      getProps().onLongPress(toLatLon(lngLat));
    }, LONG_PRESS_MS);
  });
  for (const type of ['touchend', 'touchcancel', 'dragstart', 'zoomstart', 'remove'] as const)
    map.on(type, cancelLongPress);
}
