import type { LatLon } from '@saltbush/core/api/common';
import { OVERLAY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { DragOrigin, LineDrag } from '@saltbush/core/map-style/types';
import {
  type LngLat,
  type Map as MapLibreMap,
  type MapGeoJSONFeature,
  Marker,
  type Point,
} from 'maplibre-gl';
import { MAP_TOUCH_RADIUS, type MapRendererProps, type Viewport } from '../../lib/services/map-renderer';

const LONG_PRESS_MS = 550;
const HOVER_RADIUS = 5;
const HANDLE_CSS = `width: 24px; height: 24px; box-sizing: border-box; border-radius: 50%; cursor: grab;
  background: ${OVERLAY_COLORS.ring}; border: 6px solid ${OVERLAY_COLORS.route}`;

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

function listFeaturesNear(
  map: MapLibreMap,
  { x, y }: Point,
  radius: number,
  layers?: string[],
): MapGeoJSONFeature[] {
  return map.queryRenderedFeatures(
    [
      [x - radius, y - radius],
      [x + radius, y + radius],
    ],
    { layers },
  );
}

/** Shows a handle while the pointer is on a draggable line. A tap shows it too, as browsers follow one with a mousemove. */
function forwardLineDrags(map: MapLibreMap, getProps: () => MapRendererProps, onDragStart: () => void): void {
  const getDrag = (): LineDrag | undefined => getProps().overlays.find((overlay) => overlay.drag)?.drag;
  const element = document.createElement('div');
  element.style.cssText = HANDLE_CSS;
  element.ariaHidden = 'true';
  const handle = new Marker({ element, draggable: true });
  let origin: DragOrigin | null = null;
  map.on('mousemove', ({ point, lngLat, originalEvent }) => {
    const layerId = getDrag()?.layerId;
    if (!layerId || !map.getLayer(layerId) || originalEvent.buttons !== 0) return;
    if (listFeaturesNear(map, point, HOVER_RADIUS, [layerId]).length === 0) return void handle.remove();
    origin = {
      point: toLatLon(lngLat),
      features: listFeaturesNear(map, point, HOVER_RADIUS).map(({ properties }) => properties),
    };
    handle.setLngLat(lngLat);
    if (!element.isConnected) handle.addTo(map);
  });
  // A marker claims every mouse button, which would suppress the map's contextmenu event.
  element.addEventListener('mousedown', (event) => event.button !== 0 && event.stopPropagation());
  element.addEventListener('contextmenu', (event) => {
    event.preventDefault();
    event.stopPropagation();
    if (origin) getProps().onLongPress(origin.point);
  });
  handle.on('dragstart', onDragStart);
  handle.on('dragend', () => {
    if (origin) getDrag()?.onDrop(origin, toLatLon(handle.getLngLat()));
    handle.remove();
  });
  map.on('movestart', () => handle.remove());
  map.getContainer().addEventListener('mouseleave', ({ buttons }) => buttons === 0 && handle.remove());
}

/** Forwards the events of `map` to the latest props. */
export function forwardMapEvents(map: MapLibreMap, getProps: () => MapRendererProps): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let hasLongPressed = false;
  const cancelLongPress = (): void => clearTimeout(longPressTimer);

  getProps().onViewportChange(readViewport(map));
  forwardLineDrags(map, getProps, cancelLongPress);
  map.on('move', () => getProps().onViewportChange(readViewport(map)));
  map.on('dragstart', () => getProps().onGesture('pan'));
  map.on('wheel', () => getProps().onGesture('zoom'));
  map.on('zoom', ({ originalEvent }) => originalEvent && getProps().onGesture('zoom'));
  map
    .getCanvas()
    .addEventListener('keydown', ({ key }) => key.startsWith('Arrow') && getProps().onGesture('pan'));
  map.on('click', ({ point, lngLat, originalEvent }) => {
    if (hasLongPressed && (originalEvent as PointerEvent).pointerType !== 'mouse') return;
    const features = listFeaturesNear(map, point, MAP_TOUCH_RADIUS);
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
