import type { PoiCategory } from '../api/enums';
import {
  createLabelPaint,
  type Expression,
  interpolateByZoom,
  matchProperty,
  selectByProperty,
  type StyleLayer,
} from './expressions';
import type { MapPalette } from './palette';
import { BESIDE_ICON, createPointLayer, DISTRICT_KINDS, type SymbolLayout } from './point-layers';
import { MAP_FONTS } from './types';

/** From this zoom a town's label is always drawn, and offset so that it does not hide its fuel stations. */
export const TOWN_DETAIL_ZOOM = 11;
/** From this zoom every POI can be tapped, even one that shares a site with another. */
export const POI_OVERLAP_ZOOM = 16;

const IS_PARK = matchProperty('category', ['national_park']);
const IS_PROMINENT_FUEL: Expression = [
  'all',
  matchProperty('category', ['fuel']),
  ['>=', ['zoom'], TOWN_DETAIL_ZOOM],
];

const POI_ICON: SymbolLayout = {
  'icon-image': ['concat', 'poi-', ['get', 'kind']],
  'icon-size': interpolateByZoom({ 5: 0.64, 9: 0.8, 13: 1 }),
  'icon-allow-overlap': ['step', ['zoom'], false, POI_OVERLAP_ZOOM, true],
  'symbol-sort-key': ['+', ['get', 'minZoom'], ['get', 'rank']],
};

const POI_LABEL: SymbolLayout = {
  ...BESIDE_ICON,
  'text-font': ['case', IS_PARK, ['literal', [MAP_FONTS.italic]], ['literal', [MAP_FONTS.regular]]],
  'text-size': interpolateByZoom({ 6: 11, 13: 12.5 }),
  'text-radial-offset': interpolateByZoom({ 5: 1.05, 13: 1.3 }),
  'text-padding': 3,
  'text-optional': true,
};

function createTownLayer(palette: MapPalette): StyleLayer {
  const selectSize = (city: number, town: number, other: number): Expression =>
    selectByProperty('kind', { city, town }, other);
  const isDetailed: Expression = ['step', ['zoom'], false, TOWN_DETAIL_ZOOM, true];
  const layout: SymbolLayout = {
    ...BESIDE_ICON,
    'icon-image': selectByProperty('kind', { city: 'city' }, 'town'),
    'icon-size': interpolateByZoom({ 3: selectSize(0.8, 0.55, 0.5), 10: selectSize(1.15, 0.95, 0.75) }),
    'icon-allow-overlap': isDetailed,
    'symbol-sort-key': ['get', 'rank'],
    'text-font': [MAP_FONTS.bold],
    'text-size': interpolateByZoom({
      3: selectSize(12, 11, 10.5),
      7: selectSize(15, 13, 12),
      12: selectSize(19, 16, 14),
    }),
    'text-radial-offset': ['step', ['zoom'], 0.55, TOWN_DETAIL_ZOOM, 1],
    'text-padding': ['step', ['zoom'], 4, TOWN_DETAIL_ZOOM, 0],
    'text-allow-overlap': isDetailed,
  };
  return createPointLayer(
    'towns',
    'towns',
    ['!', matchProperty('kind', DISTRICT_KINDS)],
    layout,
    createLabelPaint(palette, palette.label),
  );
}

/** Towns and POIs, which have collision priority over every other label. */
export function createDestinationLayers(
  palette: MapPalette,
  categories: readonly PoiCategory[],
): StyleLayer[] {
  const paint = createLabelPaint(palette, ['case', IS_PARK, palette.parkLabel, palette.label]);
  const createPoiLayer = (id: string, filter: Expression, layout: SymbolLayout): StyleLayer =>
    createPointLayer(id, 'pois', ['all', matchProperty('category', categories), filter], layout, paint);
  return [
    createPoiLayer('fuel-labels', IS_PROMINENT_FUEL, { ...POI_LABEL, 'text-padding': 0 }),
    createPoiLayer('pois', ['!', IS_PROMINENT_FUEL], { ...POI_ICON, ...POI_LABEL }),
    createTownLayer(palette),
    createPoiLayer('fuel', IS_PROMINENT_FUEL, { ...POI_ICON, 'icon-padding': 0, 'text-field': '' }),
  ];
}
