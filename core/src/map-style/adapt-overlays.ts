import type { Feature, FeatureCollection, Position } from 'geojson';
import { type CellId, getCellTile, getPointCell } from '../offline/cells';
import { isLayerLowered } from './overlay-order';
import type { MapPalette } from './palette';
import type { MapOverlay } from './types';

type Layers = MapOverlay['layers'];

/** Caches the latest result for each `input`, because renderers compare layers and data by identity. */
function memoizeByInput<Input extends object, Parameter, Result>(
  compute: (input: Input, parameter: Parameter) => Result,
): (input: Input, parameter: Parameter) => Result {
  const entries = new WeakMap<Input, { parameter: Parameter; result: Result }>();
  return (input, parameter) => {
    const entry = entries.get(input);
    if (entry && entry.parameter === parameter) return entry.result;
    const result = compute(input, parameter);
    entries.set(input, { parameter, result });
    return result;
  };
}

const applyLabelColors = memoizeByInput((layers: Layers, palette: MapPalette): Layers =>
  layers.map((layer) =>
    layer.type === 'symbol' && layer.paint?.['text-halo-width']
      ? { ...layer, paint: { ...layer.paint, 'text-color': palette.label, 'text-halo-color': palette.halo } }
      : layer,
  ),
);

const copyLineLayers = memoizeByInput((layers: Layers, suffix: string): Layers =>
  layers.flatMap((layer) => (layer.type === 'line' ? { ...layer, id: layer.id + suffix } : [])),
);

/** An edge between cells that do not touch counts as masked, because it may cross a third. */
function isEdgeMasked(start: CellId, end: CellId, cells: ReadonlySet<CellId>): boolean {
  if (start === end) return !cells.has(start);
  const [first, second] = [getCellTile(start), getCellTile(end)];
  return (
    !cells.has(start) || !cells.has(end) || Math.abs(first.x - second.x) + Math.abs(first.y - second.y) > 1
  );
}

function listMaskedParts(line: Position[], cells: ReadonlySet<CellId>): Position[][] {
  const lineCells = line.map(([lon = 0, lat = 0]) => getPointCell({ lat, lon }));
  const parts: Position[][] = [];
  for (let start = 0, end = 1; end <= line.length; end++) {
    if (end < line.length && isEdgeMasked(lineCells[end - 1] as CellId, lineCells[end] as CellId, cells))
      continue;
    if (end - start > 1) parts.push(line.slice(start, end));
    start = end;
  }
  return parts;
}

const selectMaskedLines = memoizeByInput(
  (data: FeatureCollection, cells: ReadonlySet<CellId>): FeatureCollection => ({
    type: 'FeatureCollection',
    features: data.features.flatMap(({ geometry, properties }): Feature[] => {
      if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString') return [];
      const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
      const coordinates = lines.flatMap((line) => listMaskedParts(line, cells));
      return coordinates.length > 0
        ? [{ type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates } }]
        : [];
    }),
  }),
);

/** A copy, over the labels, of the lowered lines of `overlay` that lie outside `cells`; empty where there are none. */
function raiseMaskedLines(
  { id, layers, data, placement }: MapOverlay,
  cells: ReadonlySet<CellId>,
): MapOverlay[] {
  if (!layers.some((layer) => layer.type === 'line' && isLayerLowered(layer, placement))) return [];
  const suffix = '-over-mask';
  const maskedLines = selectMaskedLines(data, cells);
  if (maskedLines.features.length === 0) return [];
  return [
    { id: id + suffix, layers: copyLineLayers(layers, suffix), data: maskedLines, placement: 'over_labels' },
  ];
}

/**
 * Gives the labels of `overlays` the colours of `palette`. A mask over the base map's labels also covers the lines
 * under them, so the parts that it covers are drawn again above it.
 */
export function adaptOverlays(overlays: readonly MapOverlay[], palette: MapPalette): MapOverlay[] {
  const mask = overlays.find(({ unmaskedCells, placement }) => unmaskedCells && placement === 'over_labels');
  return overlays.flatMap((overlay) => [
    ...(mask?.unmaskedCells ? raiseMaskedLines(overlay, mask.unmaskedCells) : []),
    { ...overlay, layers: applyLabelColors(overlay.layers, palette) },
  ]);
}
