import type { Feature } from 'geojson';
import type { RoadCondition } from '../api/conditions';
import { getSeverity, hasEnded, isConditionOutOfDate, isInForce } from '../conditions/condition-rules';
import { getConditionTitle } from '../conditions/condition-text';
import { toPosition } from '../geo/distance';
import { decodeTrackLines } from '../tracks/track-geometry';
import { CONDITION_COLORS } from './marker-colors';
import { MAP_FONTS, type MapOverlay, type OverlayLayer } from './types';

/** From this zoom the symbol repeats along a line, because its midpoint is seldom in view. */
const REPEATED_SYMBOL_MIN_ZOOM = 10;
/** The zoom at which a marker appears however short its extent is. */
const MARKER_MIN_ZOOMS = { closed: 6, caution: 8, open: REPEATED_SYMBOL_MIN_ZOOM };

type SymbolLayer = Extract<OverlayLayer, { type: 'symbol' }>;

const SYMBOL_LAYOUT: SymbolLayer['layout'] = {
  'icon-image': ['concat', 'condition-', ['get', 'condition']],
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
  'symbol-sort-key': ['match', ['get', 'condition'], 'closed', 2, 'caution', 1, 0],
};
const SYMBOL_PAINT: SymbolLayer['paint'] = { 'icon-opacity': ['case', ['get', 'isFaded'], 0.6, 1] };

const LINE_LAYERS: OverlayLayer[] = [
  {
    id: 'condition-area',
    type: 'fill',
    filter: ['==', '$type', 'Polygon'],
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.12 },
  },
  {
    id: 'condition-line',
    type: 'line',
    filter: ['==', '$type', 'LineString'],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'color'],
      'line-opacity': ['case', ['get', 'isFaded'], 0.25, 0.5],
      'line-width': ['interpolate', ['linear'], ['zoom'], 5, 4, 10, 8, 14, 13],
    },
  },
  {
    id: 'condition-repeated-symbol',
    type: 'symbol',
    filter: ['==', '$type', 'LineString'],
    minzoom: REPEATED_SYMBOL_MIN_ZOOM,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 170,
      ...SYMBOL_LAYOUT,
      'icon-rotation-alignment': 'viewport',
    },
    paint: SYMBOL_PAINT,
  },
  {
    id: 'condition-track-symbol',
    type: 'symbol',
    filter: ['>=', ['zoom'], ['coalesce', ['get', 'symbolMinZoom'], REPEATED_SYMBOL_MIN_ZOOM]],
    maxzoom: REPEATED_SYMBOL_MIN_ZOOM,
    layout: SYMBOL_LAYOUT,
    paint: SYMBOL_PAINT,
  },
];

const OPEN_LINE_LAYERS = LINE_LAYERS.map((layer) => ({ ...layer, id: `open-${layer.id}` }));

const MARKER_LAYERS: OverlayLayer[] = [
  {
    id: 'condition-marker',
    type: 'symbol',
    filter: ['>=', ['zoom'], ['get', 'symbolMinZoom']],
    layout: {
      ...SYMBOL_LAYOUT,
      // Beside a station's own marker.
      'icon-offset': ['case', ['get', 'isStation'], ['literal', [28, -14]], ['literal', [0, 0]]],
      'text-field': ['step', ['zoom'], '', REPEATED_SYMBOL_MIN_ZOOM, ['get', 'title']],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      'text-anchor': 'left',
      'text-offset': ['case', ['get', 'isStation'], ['literal', [3.7, -1.1]], ['literal', [1.4, 0]]],
      'text-optional': true,
    },
    paint: { ...SYMBOL_PAINT, 'text-halo-width': 1.6 },
  },
];

/** The zoom at which the extent spans about 45 points, so that its symbol does not hide all of it. */
function getSpanZoom({ bbox: [west, south, east, north] }: RoadCondition): number {
  return Math.round(Math.log2(32 / Math.max(east - west, north - south, 0.001)));
}

/**
 * Colours the roads of each condition, and gives each one that covers less than a track a selectable marker.
 * No label covers the symbol of a closure or caution. A condition that is out of date or yet to start is faded.
 */
export function createConditionOverlays(conditions: readonly RoadCondition[], nowMs: number): MapOverlay[] {
  const shapes: Feature[] = [];
  const markers: Feature[] = [];
  const current = conditions.filter((entry) => !hasEnded(entry, nowMs));
  const closedTrackIds = new Set(
    current.flatMap((entry) => (entry.effect === 'closed' && isInForce(entry, nowMs) ? entry.trackIds : [])),
  );
  for (const entry of current) {
    const { id, extent, roadName, polylines, outlines = [] } = entry;
    const condition = getSeverity(entry);
    // An "open" line along a partly closed track would suggest that it is passable.
    if (condition === 'open' && extent === 'track' && entry.trackIds.some((key) => closedTrackIds.has(key)))
      continue;
    const isFaded =
      !isInForce(entry, nowMs) || (!entry.authority && isConditionOutOfDate(entry.observedOn, nowMs));
    const properties = { trackName: roadName, condition, isFaded, color: CONDITION_COLORS[condition] };
    // A line has no id, so a tap on it selects the track by its id in the downloaded map.
    if (polylines.length > 0 && extent !== 'unmatched') {
      const coordinates = decodeTrackLines(entry);
      shapes.push({ type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates } });
    }
    for (const ring of decodeTrackLines({ polylines: outlines }))
      shapes.push({ type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } });
    const createPoint = (fields: object): Feature => ({
      type: 'Feature',
      properties: { ...properties, ...fields },
      geometry: { type: 'Point', coordinates: toPosition(entry) },
    });
    if (extent === 'track' && polylines.length > 0) {
      shapes.push(createPoint({ trackId: id, symbolMinZoom: getSpanZoom(entry) }));
    } else {
      const symbolMinZoom = Math.min(getSpanZoom(entry), MARKER_MIN_ZOOMS[condition]);
      const title = [extent === 'unmatched' && roadName, getConditionTitle(entry)].filter(Boolean).join(': ');
      markers.push(createPoint({ conditionId: id, title, symbolMinZoom, isStation: extent === 'station' }));
    }
  }
  const selectShapes = (isOpen: boolean): MapOverlay['data'] => ({
    type: 'FeatureCollection',
    features: shapes.filter(({ properties }) => (properties?.condition === 'open') === isOpen),
  });
  return [
    { id: 'open-conditions', layers: OPEN_LINE_LAYERS, placement: 'under_labels', data: selectShapes(true) },
    { id: 'conditions', layers: LINE_LAYERS, data: selectShapes(false) },
    {
      id: 'condition-markers',
      layers: MARKER_LAYERS,
      data: { type: 'FeatureCollection', features: markers },
    },
  ];
}
