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
import { MAP_FONTS } from './types';

/** A name sits beside its line, so that it hides none of the dashes. */
const LINE_LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': 260,
  'text-field': ['get', 'name'],
  'text-font': [MAP_FONTS.italic],
  'text-size': interpolateByZoom({ 5: 11, 10: 12, 16: 14 }),
  'text-offset': [0, -0.8],
  'text-max-angle': 40,
};

export function createWaterwayLabelLayer(palette: MapPalette): StyleLayer {
  return {
    id: 'waterway-labels',
    type: 'symbol',
    ...selectBaseLayer('waterways'),
    minzoom: 5,
    layout: { ...LINE_LABEL_LAYOUT, 'text-letter-spacing': 0.04 },
    paint: createLabelPaint(palette, palette.waterLabel),
  };
}

export function createPathLabelLayer(palette: MapPalette): StyleLayer {
  return {
    id: 'path-labels',
    type: 'symbol',
    ...selectBaseLayer('paths'),
    minzoom: 11,
    layout: LINE_LABEL_LAYOUT,
    paint: createLabelPaint(palette, palette.path),
  };
}

export function createRoadLabelLayers(palette: MapPalette, surfaces: readonly Surface[]): StyleLayer[] {
  const isShown = matchProperty('surface', surfaces);
  const isSealed = matchProperty('surface', ['sealed']);
  const firstLabelZoom = selectByProperty('class', { highway: 6, main: 8, minor: 10 }, 13);
  const color: Expression = ['case', ['has', 'isPrivate'], palette.mutedLabel, palette.label];
  return [
    {
      id: 'road-labels',
      type: 'symbol',
      ...selectBaseLayer('roads'),
      filter: ['all', isShown, isSealed, ['>=', ['zoom'], firstLabelZoom]],
      layout: {
        ...LINE_LABEL_LAYOUT,
        'text-font': [MAP_FONTS.regular],
        'text-size': interpolateByZoom({ 6: 10.5, 14: 11.5, 17: 14 }),
      },
      paint: createLabelPaint(palette, palette.mutedLabel),
    },
    {
      id: 'road-shields',
      type: 'symbol',
      ...selectBaseLayer('roads'),
      minzoom: 5,
      filter: ['all', isShown, ['has', 'ref']],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 420,
        'icon-image': ['concat', 'shield-', ['to-string', ['length', ['to-string', ['get', 'ref']]]]],
        'icon-rotation-alignment': 'viewport',
        'icon-padding': 18,
        'text-field': ['get', 'ref'],
        'text-font': [MAP_FONTS.bold],
        'text-size': 10,
        'text-rotation-alignment': 'viewport',
      },
      paint: { 'text-color': SYMBOL_COLORS.shieldText },
    },
    {
      id: 'track-labels',
      type: 'symbol',
      ...selectBaseLayer('roads'),
      minzoom: 4,
      filter: ['all', isShown, ['!', isSealed]],
      layout: { ...LINE_LABEL_LAYOUT, 'text-font': [MAP_FONTS.regular] },
      paint: createLabelPaint(palette, color),
    },
  ];
}
