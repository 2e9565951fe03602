import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Surface } from '../api/enums';
import {
  createLabelPaint,
  type Expression,
  interpolateByZoom,
  matchProperty,
  selectBaseLayer,
  selectByProperty,
  type StyleLayer,
} from './expressions';
import { SYMBOL_COLORS } from './marker-colors';
import type { MapPalette } from './palette';
import { IS_THROUGH } from './road-layers';
import { MAX_BASELINE_ZOOM, RENDERED_TILESETS } from './tilesets';
import { MAP_FONTS } from './types';

const FIRST_OVERZOOM = RENDERED_TILESETS.base.maxZoom + 1;

/** A label is offset from its line, so that it covers none of the dashes. */
const LINE_LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': 280,
  'text-field': ['get', 'name'],
  'text-font': [MAP_FONTS.italic],
  'text-size': interpolateByZoom({ 5: 11, 10: 12, 16: 14 }),
  'text-offset': [0, -0.9],
  'text-max-angle': 40,
};

/** Names follow a smoothed copy of their line, until overzooming would show the two apart. */
function createLineLabelLayers(
  id: string,
  subject: 'path' | 'waterway',
  paint: SymbolLayerSpecification['paint'],
): StyleLayer[] {
  const layer = { type: 'symbol', layout: LINE_LABEL_LAYOUT, paint } as const;
  return [
    { ...layer, id, ...selectBaseLayer(`${subject}_names`), maxzoom: FIRST_OVERZOOM },
    { ...layer, id: `${id}-overzoomed`, ...selectBaseLayer(`${subject}s`), minzoom: FIRST_OVERZOOM },
  ];
}

export function createWaterwayLabelLayers(palette: MapPalette): StyleLayer[] {
  return createLineLabelLayers('waterway-labels', 'waterway', createLabelPaint(palette, palette.waterLabel));
}

export function createPathLabelLayers(palette: MapPalette): StyleLayer[] {
  return createLineLabelLayers('path-labels', 'path', createLabelPaint(palette, palette.path));
}

function createShieldLayer(filter: Expression): StyleLayer {
  return {
    id: 'road-shields',
    type: 'symbol',
    ...selectBaseLayer('roads'),
    minzoom: 5,
    filter: ['all', filter, ['has', 'ref']],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 420,
      'icon-image': ['concat', 'shield-', ['to-string', ['length', ['to-string', ['get', 'ref']]]]],
      'icon-rotation-alignment': 'viewport',
      'icon-padding': 10,
      'text-field': ['get', 'ref'],
      'text-font': [MAP_FONTS.bold],
      'text-size': 10,
      'text-rotation-alignment': 'viewport',
    },
    paint: { 'text-color': SYMBOL_COLORS.shieldText },
  };
}

/** The blue square and black diamond of Australian 4WD track signs. */
function createRatingLayer(filter: Expression): StyleLayer {
  return {
    id: 'track-ratings',
    type: 'symbol',
    ...selectBaseLayer('roads'),
    filter: ['all', filter, ['has', 'difficulty'], ['>=', ['zoom'], ['case', IS_THROUGH, 7, 11]]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 200,
      'symbol-sort-key': selectByProperty('difficulty', { hard: 0 }, 1),
      'icon-image': ['concat', 'rating-', ['get', 'difficulty']],
      'icon-size': interpolateByZoom({ 7: 0.75, 13: 1 }),
      'icon-rotation-alignment': 'viewport',
      'icon-padding': 8,
    },
  };
}

/** A rural road is named on the straight baselines that the import chose for each zoom, and any other along its line. */
export function createRoadLabelLayers(palette: MapPalette, surfaces: readonly Surface[]): StyleLayer[] {
  const isShown = matchProperty('surface', surfaces);
  const isSealed = matchProperty('surface', ['sealed']);
  const isPrivate: Expression = ['has', 'isPrivate'];
  const selectSize = (through: number, other: number): Expression => [
    'case',
    ['all', IS_THROUGH, ['!', isSealed]],
    through,
    other,
  ];
  const layout: SymbolLayerSpecification['layout'] = {
    'text-field': ['get', 'name'],
    'text-font': [
      'case',
      ['any', isSealed, isPrivate],
      ['literal', [MAP_FONTS.regular]],
      ['literal', [MAP_FONTS.bold]],
    ],
    'text-size': interpolateByZoom({
      5: selectSize(11, 10.5),
      11: selectSize(12, 10.5),
      13: selectSize(13, 11.5),
      17: selectSize(15, 14),
    }),
    'text-padding': 0,
  };
  const paint = createLabelPaint(palette, [
    'case',
    isPrivate,
    palette.mutedLabel,
    ['!', isSealed],
    palette.trackLabel,
    IS_THROUGH,
    palette.label,
    palette.mutedLabel,
  ]);
  return [
    createRatingLayer(isShown),
    createShieldLayer(isShown),
    {
      id: 'road-line-labels',
      type: 'symbol',
      ...selectBaseLayer('roads'),
      minzoom: FIRST_OVERZOOM,
      filter: ['all', isShown, ['any', ['!', ['has', 'hasBaselines']], ['>', ['zoom'], MAX_BASELINE_ZOOM]]],
      layout: { ...LINE_LABEL_LAYOUT, ...layout, 'symbol-spacing': 190, 'text-max-angle': 50 },
      paint,
    },
    {
      id: 'road-labels',
      type: 'symbol',
      ...selectBaseLayer('road_names'),
      // A line without `zoom` belongs to the zoom of its tile.
      filter: [
        'all',
        isShown,
        ['case', ['has', 'zoom'], ['==', ['zoom'], ['get', 'zoom']], ['<', ['zoom'], FIRST_OVERZOOM]],
      ],
      layout: {
        ...layout,
        'symbol-placement': 'line-center',
        'symbol-sort-key': ['case', ['has', 'isCrowded'], 3, isPrivate, 2, IS_THROUGH, 0, 1],
      },
      paint,
    },
  ];
}

/** Kilometres between the dots that mark junctions and towns. */
export function createDistanceLayers(palette: MapPalette): StyleLayer[] {
  const isDistanceLabel: Expression = ['has', 'distanceKm'];
  return [
    {
      id: 'distance-markers',
      type: 'circle',
      ...selectBaseLayer('distances'),
      maxzoom: FIRST_OVERZOOM,
      filter: ['!', isDistanceLabel],
      paint: {
        'circle-radius': interpolateByZoom({ 5: 1.8, 9: 2.6, 14: 3.6 }),
        'circle-color': palette.distanceLabel,
        'circle-stroke-color': palette.halo,
        'circle-stroke-width': 1,
      },
    },
    {
      id: 'distances',
      type: 'symbol',
      ...selectBaseLayer('distances'),
      maxzoom: FIRST_OVERZOOM,
      filter: isDistanceLabel,
      layout: {
        'text-field': ['concat', ['to-string', ['get', 'distanceKm']], ' km'],
        'text-font': [MAP_FONTS.italic],
        'text-size': interpolateByZoom({ 5: 10.5, 10: 12 }),
        'text-anchor': ['get', 'anchor'],
        'text-radial-offset': 0.5,
      },
      paint: createLabelPaint(palette, palette.distanceLabel),
    },
  ];
}
