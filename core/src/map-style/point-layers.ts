import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import {
  createLabelPaint,
  type Expression,
  HAS_REACHED_MIN_ZOOM,
  interpolateByZoom,
  matchProperty,
  selectBaseLayer,
  selectByProperty,
  type StyleLayer,
} from './expressions';
import type { MapPalette } from './palette';
import { MAP_FONTS } from './types';

export type SymbolLayout = SymbolLayerSpecification['layout'];

const REGION_KINDS = ['desert', 'mountain_range', 'sea'];
const WATER_KINDS = ['lake', 'bay', 'wetland', 'sea', 'spring', 'waterfall'];
const PARK_KINDS = ['reserve', 'forest', 'state_forest'];
const AREA_KINDS = [...PARK_KINDS, 'aboriginal_land', 'lake', 'bay', 'wetland', 'island'];
export const DISTRICT_KINDS = ['suburb', 'locality'];

export const BESIDE_ICON: SymbolLayout = {
  'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
  'text-justify': 'auto',
  'text-radial-offset': 0.6,
};

export function createPointLayer(
  id: string,
  sourceLayer: string,
  filter: Expression,
  layout: SymbolLayout,
  paint: SymbolLayerSpecification['paint'] = {},
): StyleLayer {
  return {
    id,
    type: 'symbol',
    ...selectBaseLayer(sourceLayer),
    filter: ['all', HAS_REACHED_MIN_ZOOM, filter],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.regular],
      'text-size': 12,
      'text-max-width': 8,
      'text-line-height': 1.1,
      ...layout,
    },
    paint,
  };
}

export function createStateLabelLayer(palette: MapPalette): StyleLayer {
  return {
    id: 'state-labels',
    type: 'symbol',
    ...selectBaseLayer('states'),
    maxzoom: 6,
    layout: {
      'text-field': ['step', ['zoom'], ['get', 'code'], 3, ['get', 'name']],
      'text-font': [MAP_FONTS.bold],
      'text-size': interpolateByZoom({ 3: 11, 6: 17 }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.22,
      'text-max-width': 8,
      'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
    },
    paint: { ...createLabelPaint(palette, palette.regionLabel), 'text-halo-width': 1 },
  };
}

/** Natural features, gates and fords. */
export function createPlaceLayers(palette: MapPalette): StyleLayer[] {
  const paint = createLabelPaint(palette, [
    'case',
    matchProperty('kind', WATER_KINDS),
    palette.waterLabel,
    matchProperty('kind', PARK_KINDS),
    palette.parkLabel,
    matchProperty('kind', ['aboriginal_land']),
    palette.aboriginalLandLabel,
    palette.landformLabel,
  ]);
  const createPlaceLayer = (id: string, filter: Expression, layout: SymbolLayout): StyleLayer =>
    createPointLayer(
      id,
      'places',
      filter,
      { 'text-font': [MAP_FONTS.italic], 'text-padding': 6, ...layout },
      paint,
    );
  const elevationText: Expression = [
    'case',
    ['has', 'elevationM'],
    ['concat', '\n', ['to-string', ['get', 'elevationM']], ' m'],
    '',
  ];
  return [
    createPointLayer('road-nodes', 'road_nodes', ['has', 'kind'], {
      'icon-image': ['get', 'kind'],
      'icon-padding': 5,
      'icon-size': interpolateByZoom({ 12: 0.8, 15: 1.1 }),
      'symbol-sort-key': selectByProperty('kind', { locked_gate: 0, ford: 1 }, 2),
    }),
    createPlaceLayer('landmarks', ['!', matchProperty('kind', [...REGION_KINDS, ...AREA_KINDS, 'peak'])], {
      ...BESIDE_ICON,
      'icon-image': 'landmark',
    }),
    createPlaceLayer('area-labels', matchProperty('kind', AREA_KINDS), {
      'text-size': interpolateByZoom({ 4: 11, 12: 12.5 }),
      'symbol-sort-key': ['get', 'minZoom'],
    }),
    createPlaceLayer('region-labels', matchProperty('kind', REGION_KINDS), {
      'text-size': interpolateByZoom({ 4: 10.5, 8: 14 }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.2,
      'text-line-height': 1.3,
    }),
    createPlaceLayer('peaks', matchProperty('kind', ['peak']), {
      ...BESIDE_ICON,
      'icon-image': 'peak',
      'icon-allow-overlap': true,
      'text-padding': 0,
      'text-field': ['concat', ['get', 'name'], elevationText],
      'text-size': interpolateByZoom({ 8: 11, 14: 13 }),
      'text-max-width': 12,
      'symbol-sort-key': ['-', ['coalesce', ['get', 'elevationM'], 0]],
    }),
  ];
}

export function createDistrictLayer(palette: MapPalette): StyleLayer {
  const layout: SymbolLayout = {
    'text-size': interpolateByZoom({ 11: 10.5, 15: 13 }),
    'text-transform': ['case', matchProperty('kind', ['suburb']), 'uppercase', 'none'],
    'text-letter-spacing': 0.06,
    'text-padding': 8,
  };
  return createPointLayer(
    'districts',
    'towns',
    matchProperty('kind', DISTRICT_KINDS),
    layout,
    createLabelPaint(palette, palette.mutedLabel),
  );
}
