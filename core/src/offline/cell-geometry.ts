import type { MultiLineString, MultiPolygon } from 'geojson';
import type { Position } from '../api/common';
import { CELL_GRID_SIZE, CELL_ZOOM, type CellId, getCellTile, getTileCorner, toCellId } from './cells';

function getGridPosition(x: number, y: number): Position {
  return getTileCorner({ z: CELL_ZOOM, x, y });
}

function createRectangle(left: number, top: number, right: number, bottom: number): Position[][] {
  const start = getGridPosition(left, top);
  return [
    [
      start,
      getGridPosition(left, bottom),
      getGridPosition(right, bottom),
      getGridPosition(right, top),
      start,
    ],
  ];
}

export function createCellPolygons(cells: Iterable<CellId>): MultiPolygon {
  const coordinates = [...cells].map(getCellTile).map(({ x, y }) => createRectangle(x, y, x + 1, y + 1));
  return { type: 'MultiPolygon', coordinates };
}

/** The rest of the world, as rectangles that do not overlap. */
export function createComplementPolygons(cells: ReadonlySet<CellId>): MultiPolygon {
  const coordinates: Position[][][] = [];
  const addRectangle = (left: number, top: number, right: number, bottom: number): void => {
    if (left < right && top < bottom) coordinates.push(createRectangle(left, top, right, bottom));
  };
  let gapStart = 0;
  // Cell ids run in reading order, so a gap is the end of a row, whole rows, and the start of a row.
  for (const gapEnd of [...cells, CELL_GRID_SIZE ** 2].sort((first, second) => first - second)) {
    const [start, end] = [getCellTile(gapStart), getCellTile(gapEnd)];
    if (start.y === end.y) {
      addRectangle(start.x, start.y, end.x, end.y + 1);
    } else {
      addRectangle(start.x, start.y, CELL_GRID_SIZE, start.y + 1);
      addRectangle(0, start.y + 1, CELL_GRID_SIZE, end.y);
      addRectangle(0, end.y, end.x, end.y + 1);
    }
    gapStart = gapEnd + 1;
  }
  return { type: 'MultiPolygon', coordinates };
}

/** The edges between `cells` and the cells outside them. */
export function createCellOutline(cells: ReadonlySet<CellId>): MultiLineString {
  const coordinates: Position[][] = [];
  for (const { x, y } of [...cells].map(getCellTile)) {
    for (const side of [0, 1]) {
      const step = 2 * side - 1;
      if (!cells.has(toCellId(x + step, y)))
        coordinates.push([getGridPosition(x + side, y), getGridPosition(x + side, y + 1)]);
      if (!cells.has(toCellId(x, y + step)))
        coordinates.push([getGridPosition(x, y + side), getGridPosition(x + 1, y + side)]);
    }
  }
  return { type: 'MultiLineString', coordinates };
}
