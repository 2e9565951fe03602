import type { Bbox, LatLon, Position } from '../api/common';
import { createBboxAround, mergeBboxes } from '../geo/bbox';
import { measureDistanceM, toLatLon } from '../geo/distance';
import { projectToWorld, unprojectFromWorld } from '../geo/mercator';

/** Downloads are sets of tiles at this zoom: squares of about 65 km. */
export const CELL_ZOOM = 9;
export const CELL_GRID_SIZE = 2 ** CELL_ZOOM;
export const CORRIDOR_RADIUS_M = 25_000;
const CORRIDOR_STEP_M = 2_000;

/** A cell's index in the grid: `y * CELL_GRID_SIZE + x`. */
export type CellId = number;

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** Inclusive on all sides. */
export interface TileRange {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function toCellId(x: number, y: number): CellId {
  return y * CELL_GRID_SIZE + x;
}

export function getCellTile(cell: CellId): TileCoordinates {
  return { z: CELL_ZOOM, x: cell % CELL_GRID_SIZE, y: Math.floor(cell / CELL_GRID_SIZE) };
}

/** The north-west corner of a tile. `x` and `y` may be fractional. */
export function getTileCorner({ z, x, y }: TileCoordinates): Position {
  const { lat, lon } = unprojectFromWorld({ x: x / 2 ** z, y: y / 2 ** z });
  return [lon, lat];
}

export function getTileBbox({ z, x, y }: TileCoordinates): Bbox {
  return [...getTileCorner({ z, x, y: y + 1 }), ...getTileCorner({ z, x: x + 1, y })];
}

export function getCellBbox(cell: CellId): Bbox {
  return getTileBbox(getCellTile(cell));
}

/** Returns null when `cells` is empty. */
export function getCellsBbox(cells: readonly CellId[]): Bbox | null {
  return mergeBboxes(cells.map(getCellBbox));
}

export function getCellsCenter(cells: readonly CellId[]): LatLon | null {
  const bbox = getCellsBbox(cells);
  return bbox && { lat: (bbox[1] + bbox[3]) / 2, lon: (bbox[0] + bbox[2]) / 2 };
}

function toTileIndex(worldFraction: number, zoom: number): number {
  return Math.max(0, Math.min(2 ** zoom - 1, Math.floor(worldFraction * 2 ** zoom)));
}

export function getTileRange([west, south, east, north]: Bbox, zoom: number): TileRange {
  const min = projectToWorld({ lat: Math.min(north, 89), lon: west });
  const max = projectToWorld({ lat: Math.max(south, -89), lon: east });
  return {
    minX: toTileIndex(min.x, zoom),
    minY: toTileIndex(min.y, zoom),
    maxX: toTileIndex(max.x, zoom),
    maxY: toTileIndex(max.y, zoom),
  };
}

export function listCellsInRange({ minX, minY, maxX, maxY }: TileRange): CellId[] {
  const cells: CellId[] = [];
  for (let y = minY; y <= maxY; y++) for (let x = minX; x <= maxX; x++) cells.push(toCellId(x, y));
  return cells;
}

export function listCellsInBbox(bbox: Bbox): CellId[] {
  return listCellsInRange(getTileRange(bbox, CELL_ZOOM));
}

export function getPointCell({ lat, lon }: LatLon): CellId {
  const { minX, minY } = getTileRange([lon, lat, lon, lat], CELL_ZOOM);
  return toCellId(minX, minY);
}

/** Yields the vertices of `line` and points between them, about CORRIDOR_STEP_M apart as the map draws it. */
function* sampleLine(line: readonly Position[]): Generator<LatLon> {
  let previous: LatLon | null = null;
  for (const position of line) {
    const point = toLatLon(position);
    const stepCount = previous ? Math.ceil(measureDistanceM(previous, point) / CORRIDOR_STEP_M) : 0;
    for (let step = 1; previous && step < stepCount; step++) {
      const [from, to] = [projectToWorld(previous), projectToWorld(point)];
      const fraction = step / stepCount;
      yield unprojectFromWorld({
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      });
    }
    yield point;
    previous = point;
  }
}

/** Every cell within `radiusM` of `lines`, in order of travel. */
export function listCorridorCells(
  lines: readonly (readonly Position[])[],
  radiusM = CORRIDOR_RADIUS_M,
): CellId[] {
  const cells = new Set<CellId>();
  let center: LatLon | null = null;
  for (const line of lines) {
    for (const point of sampleLine(line)) {
      if (center && measureDistanceM(center, point) < CORRIDOR_STEP_M / 2) continue;
      center = point;
      // No point of the line is further than CORRIDOR_STEP_M from a centre.
      const bbox = createBboxAround(center, radiusM + CORRIDOR_STEP_M);
      for (const cell of listCellsInBbox(bbox)) cells.add(cell);
    }
  }
  return [...cells];
}
