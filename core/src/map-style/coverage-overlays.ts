import type { Geometry } from 'geojson';
import { createCellOutline, createCellPolygons, createComplementPolygons } from '../offline/cell-geometry';
import { CELL_ZOOM, type CellId, getTileCorner, type TileRange, toCellId } from '../offline/cells';
import { OVERLAY_COLORS } from './marker-colors';
import { type ColorScheme, MAP_FONTS, type MapOverlay, type OverlayLayer } from './types';

export const NOT_DOWNLOADED_LABEL = 'Not downloaded';

const MASK_COLORS = {
  light: { fill: '#E4E6E3', outline: '#69726C', label: '#4F5752' },
  dark: { fill: '#0C0E0D', outline: '#8A938D', label: '#A4ADA6' },
};

function createOverlay(
  id: string,
  layers: OverlayLayer[],
  geometries: Geometry[],
  properties = {},
): MapOverlay {
  const features = geometries.map((geometry) => ({ type: 'Feature' as const, properties, geometry }));
  return { id, layers, data: { type: 'FeatureCollection', features } };
}

/** Masks everything outside `cells`. At the lowest zooms the mask is translucent, so the coast stays visible. */
export function createMaskOverlay(
  cells: ReadonlySet<CellId>,
  colorScheme: ColorScheme,
  placement: MapOverlay['placement'] = 'over_labels',
): MapOverlay {
  const colors = MASK_COLORS[colorScheme];
  const layers: OverlayLayer[] = [
    {
      id: 'download-mask',
      type: 'fill',
      filter: ['==', '$type', 'Polygon'],
      paint: {
        'fill-color': colors.fill,
        'fill-antialias': false,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 4, 0.7, 6, 1],
      },
    },
    {
      id: 'download-mask-edge',
      type: 'line',
      filter: ['==', '$type', 'LineString'],
      paint: { 'line-color': colors.outline, 'line-width': 1 },
    },
  ];
  const geometries = [createComplementPolygons(cells), createCellOutline(cells)];
  return { ...createOverlay('download-mask', layers, geometries), placement, unmaskedCells: cells };
}

/** Labels every second tile of `range` at `zoom` whose middle row lies outside `cells`. */
export function createMaskLabelOverlay(
  cells: ReadonlySet<CellId>,
  { minX, minY, maxX, maxY }: TileRange,
  zoom: number,
  colorScheme: ColorScheme,
): MapOverlay {
  const scale = 2 ** (CELL_ZOOM - zoom);
  const isInstalled = (x: number, y: number): boolean =>
    cells.has(toCellId(Math.floor(x * scale), Math.floor(y * scale)));
  const points: Geometry[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX + ((minX + y) % 2); x <= maxX; x += 2) {
      if ([0.1, 0.3, 0.5, 0.7, 0.9].some((fraction) => isInstalled(x + fraction, y + 0.5))) continue;
      points.push({ type: 'Point', coordinates: getTileCorner({ z: zoom, x: x + 0.5, y: y + 0.5 }) });
    }
  }
  const layer: OverlayLayer = {
    id: 'download-mask-label',
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONTS.regular],
      'text-size': 14,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': MASK_COLORS[colorScheme].label },
  };
  return createOverlay(layer.id, [layer], points, { name: NOT_DOWNLOADED_LABEL });
}

const SELECTION_LAYERS: OverlayLayer[] = [
  {
    id: 'selected-cells',
    type: 'fill',
    paint: { 'fill-color': OVERLAY_COLORS.selection, 'fill-opacity': 0.12 },
  },
  {
    id: 'selected-cell-edges',
    type: 'line',
    paint: {
      'line-color': OVERLAY_COLORS.selection,
      'line-opacity': 0.6,
      'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.3, 7, 1.2],
    },
  },
];

/** Outlines each cell that a download stores. */
export function createCellSelectionOverlay(cells: readonly CellId[]): MapOverlay {
  const geometries = cells.length > 0 ? [createCellPolygons(cells)] : [];
  return { ...createOverlay('selected-cells', SELECTION_LAYERS, geometries), placement: 'over_labels' };
}
