import type { RouteStop } from '@saltbush/core/api/routing';
import { toPosition } from '@saltbush/core/geo/distance';
import { projectToWorld, WORLD_SIZE_PX } from '@saltbush/core/geo/mercator';
import { TOWN_DETAIL_ZOOM } from '@saltbush/core/map-style/destination-layers';
import { HAS_REACHED_MIN_ZOOM } from '@saltbush/core/map-style/expressions';
import { OVERLAY_COLORS, POI_CATEGORY_COLORS } from '@saltbush/core/map-style/marker-colors';
import { MAP_FONTS, type MapOverlay, type OverlayLayer } from '@saltbush/core/map-style/types';
import { isSamePlace, type Plan } from '@saltbush/core/routing/plan';
import { getStopRole, listStopNumbers } from '@saltbush/core/routing/plan-days';
import { getPlanParts, type PlanPart } from '@saltbush/core/routing/plan-lines';
import { truncateText } from '@saltbush/core/trips/names';
import type { Feature, LineString, Point } from 'geojson';

type StopMarker = Pick<RouteStop, 'lat' | 'lon'> & Partial<RouteStop>;

/** Covers every routed part of the line. */
export const ROUTE_LAYER_ID = 'route-casing';
const ROUTE_WIDTH = 5;
const STOP_LABEL_LENGTH = 32;
const MIN_PIN_SPACING_PX = 24;
/** From this zoom every pin is drawn, even over another. */
const ALL_PINS_ZOOM = 14;
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

const LINE_LAYERS: OverlayLayer[] = [
  {
    id: 'route-unrouted-casing',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'unrouted'],
    layout: ROUND_LINE,
    paint: { 'line-color': OVERLAY_COLORS.ring, 'line-width': ROUTE_WIDTH + 3, 'line-opacity': 0.75 },
  },
  {
    id: 'route-unrouted',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'unrouted'],
    layout: ROUND_LINE,
    paint: {
      'line-color': OVERLAY_COLORS.unrouted,
      'line-width': ROUTE_WIDTH,
      'line-dasharray': [0.01, 1.7],
    },
  },
  {
    id: ROUTE_LAYER_ID,
    type: 'line',
    filter: ['!=', ['get', 'kind'], 'unrouted'],
    layout: ROUND_LINE,
    paint: { 'line-color': OVERLAY_COLORS.routeCasing, 'line-width': ROUTE_WIDTH + 3 },
  },
  {
    id: 'route-sealed',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'sealed'],
    layout: ROUND_LINE,
    paint: { 'line-color': OVERLAY_COLORS.route, 'line-width': ROUTE_WIDTH },
  },
  {
    id: 'route-unsealed',
    type: 'line',
    filter: ['==', ['get', 'kind'], 'unsealed'],
    layout: { 'line-join': 'round' },
    paint: { 'line-color': OVERLAY_COLORS.route, 'line-width': ROUTE_WIDTH, 'line-dasharray': [1.8, 0.9] },
  },
];

/** A label beside a marker, which replaces the base map's label that the marker displaces. */
export const MARKER_LABEL_STYLE: Pick<Extract<OverlayLayer, { type: 'symbol' }>, 'layout' | 'paint'> = {
  layout: {
    'text-field': ['get', 'label'],
    'text-font': [MAP_FONTS.bold],
    'text-size': 13,
    'text-variable-anchor': ['left', 'right'],
    'text-radial-offset': 1.5,
    'text-justify': 'auto',
  },
  paint: { 'text-halo-width': 2 },
};

const STOP_LAYERS: OverlayLayer[] = [
  {
    id: 'route-stop-label',
    type: 'symbol',
    filter: [
      'all',
      HAS_REACHED_MIN_ZOOM,
      ['any', ['!', ['get', 'isTown']], ['<', ['zoom'], TOWN_DETAIL_ZOOM]],
    ],
    ...MARKER_LABEL_STYLE,
  },
  {
    id: 'route-stop',
    type: 'circle',
    filter: HAS_REACHED_MIN_ZOOM,
    layout: { 'circle-sort-key': ['case', ['get', 'isShapingPoint'], -1, ['get', 'stopIndex']] },
    paint: {
      'circle-radius': ['case', ['get', 'isShapingPoint'], 4, 12],
      'circle-color': ['get', 'color'],
      'circle-stroke-color': OVERLAY_COLORS.ring,
      'circle-stroke-width': ['case', ['get', 'isShapingPoint'], 1.5, 2.5],
    },
  },
  {
    id: 'route-stop-number',
    type: 'symbol',
    filter: HAS_REACHED_MIN_ZOOM,
    layout: {
      'text-field': ['get', 'number'],
      'text-font': [MAP_FONTS.bold],
      'text-size': 13,
      'text-padding': 4,
      // Where pins overlap, the later one is on top and keeps its number.
      'symbol-sort-key': ['-', 0, ['get', 'stopIndex']],
    },
    paint: { 'text-color': OVERLAY_COLORS.ring },
  },
];

function getLineKind({ segment }: PlanPart): string {
  if (!segment) return 'unrouted';
  return segment.surface === 'sealed' ? 'sealed' : 'unsealed';
}

/** Adjoining parts of one kind are joined: renderers drop short features at low zooms, which would leave gaps. */
function createLineFeatures(parts: PlanPart[]): Feature[] {
  const features: Feature<LineString, { kind: string; isRouted: boolean }>[] = [];
  for (const part of parts) {
    const kind = getLineKind(part);
    const previous = features.at(-1);
    // A shared plan has gaps where its owner's privacy zone is cut out.
    const isAdjoining = previous?.geometry.coordinates.at(-1)?.join() === part.positions[0]?.join();
    if (isAdjoining && previous?.properties.kind === kind) {
      for (const position of part.positions.slice(1)) previous.geometry.coordinates.push(position);
    } else {
      features.push({
        type: 'Feature',
        properties: { kind, isRouted: part.segment !== null },
        geometry: { type: 'LineString', coordinates: part.positions },
      });
    }
  }
  return features;
}

export function getStopColor(stop: Pick<RouteStop, 'nightCount'>, isLast: boolean): string {
  if (isLast) return OVERLAY_COLORS.selection;
  return stop.nightCount ? POI_CATEGORY_COLORS.campsite : OVERLAY_COLORS.routeCasing;
}

/**
 * The zoom from which each numbered stop's pin covers no other, so that a long plan's pins do not hide its line. The
 * start and the destination always show, and an overnight stop takes precedence over a visit.
 */
function computePinMinZooms(stops: readonly (StopMarker | null)[]): Map<StopMarker, number> {
  const getRank = (stop: StopMarker): number =>
    stop === stops[0] || stop === stops.at(-1) ? 0 : stop.nightCount ? 1 : 2;
  const pins = stops
    .flatMap((stop) =>
      stop && getStopRole(stop) !== 'shaping' ? { stop, ...projectToWorld(stop), minZoom: 0 } : [],
    )
    .sort((first, second) => getRank(first.stop) - getRank(second.stop));
  for (const pin of pins.filter(({ stop }) => getRank(stop) > 0)) {
    for (const other of pins) {
      if (other === pin) break;
      const spacingPx = Math.hypot(pin.x - other.x, pin.y - other.y) * WORLD_SIZE_PX;
      const separationZoom = Math.min(ALL_PINS_ZOOM, Math.ceil(Math.log2(MIN_PIN_SPACING_PX / spacingPx)));
      // A later visit to the same position has no pin.
      if (spacingPx > 0 && separationZoom > other.minZoom)
        pin.minZoom = Math.max(pin.minZoom, separationZoom);
    }
  }
  return new Map(pins.map(({ stop, minZoom }) => [stop, minZoom]));
}

/** A place that is visited again keeps the pin of its first visit. */
function createStopFeatures(stops: readonly (StopMarker | null)[]): Feature[] {
  const stopNumbers = listStopNumbers(stops);
  const minZooms = computePinMinZooms(stops);
  return stops.flatMap((stop, stopIndex): Feature<Point>[] => {
    if (!stop || stops.slice(0, stopIndex).some((earlier) => earlier && isSamePlace(earlier, stop)))
      return [];
    const isShapingPoint = getStopRole(stop) === 'shaping';
    const label =
      isShapingPoint || stop.kind === 'point' || stop.kind === 'location'
        ? ''
        : truncateText(stop.label ?? '', STOP_LABEL_LENGTH);
    const properties = {
      stopIndex,
      label,
      isShapingPoint,
      isTown: stop.kind === 'town',
      minZoom: minZooms.get(stop) ?? 0,
      number: String(stopNumbers[stopIndex] ?? ''),
      color: getStopColor(stop, stopIndex === stops.length - 1),
    };
    return [{ type: 'Feature', properties, geometry: { type: 'Point', coordinates: toPosition(stop) } }];
  });
}

/** The plan's line and its numbered stops. Memoise the result. */
export function createRouteOverlays(
  plan: Pick<Plan, 'stops' | 'route'> | null,
  stops: readonly (StopMarker | null)[] = plan?.stops ?? [],
): [line: MapOverlay, stops: MapOverlay] {
  const lineFeatures = plan ? createLineFeatures(getPlanParts(plan)) : [];
  return [
    { id: 'route', layers: LINE_LAYERS, data: { type: 'FeatureCollection', features: lineFeatures } },
    {
      id: 'route-stops',
      layers: STOP_LAYERS,
      data: { type: 'FeatureCollection', features: createStopFeatures(stops) },
    },
  ];
}
