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
import { RENDERED_TILESETS } from './tilesets';
import { MAP_FONTS } from './types';

const FIRST_OVERZOOM = RENDERED_TILESETS.base.maxZoom + 1;

/** A name sits beside its line, so that it hides none of the dashes. */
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
  subject: 'road' | 'path' | 'waterway',
  { layout, ...rest }: Pick<SymbolLayerSpecification, 'filter' | 'layout' | 'paint'>,
): StyleLayer[] {
  const layer = { type: 'symbol', layout: { ...LINE_LABEL_LAYOUT, ...layout }, ...rest } as const;
  return [
    { ...layer, id, ...selectBaseLayer(`${subject}_names`), maxzoom: FIRST_OVERZOOM },
    { ...layer, id: `${id}-overzoomed`, ...selectBaseLayer(`${subject}s`), minzoom: FIRST_OVERZOOM },
  ];
}

export function createWaterwayLabelLayers(palette: MapPalette): StyleLayer[] {
  return createLineLabelLayers('waterway-labels', 'waterway', {
    paint: createLabelPaint(palette, palette.waterLabel),
  });
}

export function createPathLabelLayers(palette: MapPalette): StyleLayer[] {
  return createLineLabelLayers('path-labels', 'path', { paint: createLabelPaint(palette, palette.path) });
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

export function createRoadLabelLayers(palette: MapPalette, surfaces: readonly Surface[]): StyleLayer[] {
  const isShown = matchProperty('surface', surfaces);
  const isSealed = matchProperty('surface', ['sealed']);
  const firstLabelZoom = selectByProperty('class', { highway: 6, main: 8, minor: 10 }, 13);
  return [
    createShieldLayer(isShown),
    ...createLineLabelLayers('road-labels', 'road', {
      filter: ['all', isShown, isSealed, ['>=', ['zoom'], firstLabelZoom]],
      layout: {
        'text-font': [MAP_FONTS.regular],
        'text-size': interpolateByZoom({ 6: 10.5, 14: 11.5, 17: 14 }),
      },
      paint: createLabelPaint(palette, palette.mutedLabel),
    }),
    ...createLineLabelLayers('track-labels', 'road', {
      filter: ['all', isShown, ['!', isSealed]],
      // Close spacing offers more positions among the towns and POIs along a track.
      layout: {
        'text-font': [MAP_FONTS.bold],
        'symbol-spacing': interpolateByZoom({ 5: 60, 13: 260 }),
        'text-padding': 0,
      },
      paint: createLabelPaint(palette, [
        'case',
        ['has', 'isPrivate'],
        palette.mutedLabel,
        palette.trackLabel,
      ]),
    }),
  ];
}
