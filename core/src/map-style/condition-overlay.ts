import type { Feature } from 'geojson';
import type { MappedCondition } from '../api/conditions';
import { isConditionOutOfDate } from '../conditions/condition-rules';
import { toPosition } from '../geo/distance';
import { decodeTrackLines } from '../tracks/track-geometry';
import { CONDITION_COLORS } from './marker-colors';
import type { MapOverlay, OverlayLayer } from './types';

/** From this zoom the symbol repeats along the track, because its midpoint is seldom in view. */
const REPEATED_SYMBOL_MIN_ZOOM = 10;

const SYMBOL_LAYOUT: Extract<OverlayLayer, { type: 'symbol' }>['layout'] = {
  'icon-image': ['concat', 'condition-', ['get', 'condition']],
  'icon-padding': 0,
  'symbol-sort-key': ['match', ['get', 'condition'], 'closed', 0, 'caution', 1, 2],
};

const LAYERS: OverlayLayer[] = [
  {
    id: 'condition-line',
    type: 'line',
    filter: ['==', '$type', 'LineString'],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'color'],
      'line-opacity': ['case', ['get', 'isOutOfDate'], 0.25, 0.5],
      'line-width': ['interpolate', ['linear'], ['zoom'], 5, 4, 10, 8, 14, 13],
    },
  },
  {
    id: 'condition-symbol',
    type: 'symbol',
    filter: ['>=', ['zoom'], ['coalesce', ['get', 'symbolMinZoom'], REPEATED_SYMBOL_MIN_ZOOM]],
    maxzoom: REPEATED_SYMBOL_MIN_ZOOM,
    layout: SYMBOL_LAYOUT,
    paint: { 'icon-opacity': ['case', ['get', 'isOutOfDate'], 0.6, 1] },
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
    paint: { 'icon-opacity': ['case', ['get', 'isOutOfDate'], 0.6, 1] },
  },
];

/** The symbol appears once its track spans about 45 points, so that it never hides the whole track. */
function getSymbolMinZoom({ bbox: [west, south, east, north] }: MappedCondition): number {
  return Math.round(Math.log2(32 / Math.max(east - west, north - south, 0.001)));
}

/** Marks each reported track by colour, and by a symbol wherever no label is in the way. A report older than 30 days is faded. */
export function createConditionOverlay(conditions: readonly MappedCondition[], nowMs: number): MapOverlay {
  const features = conditions.flatMap((entry): Feature[] => {
    const { trackId, trackName, condition, observedOn } = entry;
    const isOutOfDate = isConditionOutOfDate(observedOn, nowMs);
    const properties = { trackName, condition, isOutOfDate, color: CONDITION_COLORS[condition] };
    // The line has no trackId, so a tap on it selects the track as the downloaded map knows it.
    return [
      {
        type: 'Feature',
        properties,
        geometry: { type: 'MultiLineString', coordinates: decodeTrackLines(entry) },
      },
      {
        type: 'Feature',
        properties: { ...properties, trackId, symbolMinZoom: getSymbolMinZoom(entry) },
        geometry: { type: 'Point', coordinates: toPosition(entry) },
      },
    ];
  });
  return {
    id: 'conditions',
    layers: LAYERS,
    placement: 'under_labels',
    data: { type: 'FeatureCollection', features },
  };
}
