import type { Position } from '@saltbush/core/api/common';
import { toLatLon } from '@saltbush/core/geo/distance';
import { interpolatePosition, measureLengthM } from '@saltbush/core/geo/line-steps';
import {
  CELL_GRID_SIZE,
  CELL_ZOOM,
  type CellId,
  getCellTile,
  getPointCell,
  getTileCorner,
  toCellId,
} from '@saltbush/core/offline/cells';
import {
  PORTAL_ORDINAL_COUNT,
  SIDE_OFFSETS,
  UNITS_PER_DEGREE,
} from '@saltbush/core/routing/engine/graph-format';
import type { RoadGraph } from './road-graph';

/** The west border of each column and the north border of each row, between grid points so that no vertex is on one. */
const BORDERS = [0, 1].map((axis) =>
  Array.from({ length: CELL_GRID_SIZE + 1 }, (_value, index) => {
    const units = getTileCorner({ z: CELL_ZOOM, x: index, y: index })[axis]! * UNITS_PER_DEGREE;
    return (axis === 0 ? Math.ceil(units) - 0.5 : Math.floor(units) + 0.5) / UNITS_PER_DEGREE;
  }),
) as [number[], number[]];

export interface CellPartition {
  edgesByCell: Map<CellId, number[]>;
  /** By the arc that leaves a portal into its cell. */
  portalKeys: Map<number, number>;
}

/** The part of an edge in one cell. */
interface Piece {
  cellId: CellId;
  shape: Position[];
  /** The index in SIDE_OFFSETS of the side at which it ends; -1 for the last piece. */
  exitSide: number;
}

/** In the order of SIDE_OFFSETS. */
export function getCellBorders(cellId: CellId): [west: number, east: number, north: number, south: number] {
  const { x, y } = getCellTile(cellId);
  return [BORDERS[0][x]!, BORDERS[0][x + 1]!, BORDERS[1][y]!, BORDERS[1][y + 1]!];
}

function containsPosition(cellId: CellId, [lon, lat]: Position): boolean {
  const [west, east, north, south] = getCellBorders(cellId);
  return lon > west && lon < east && lat < north && lat > south;
}

/** Where the straight from `from` to `to` leaves the cell; null when `to` is inside it. */
function findExit(cellId: CellId, from: Position, to: Position): { side: number; fraction: number } | null {
  if (containsPosition(cellId, to)) return null;
  const exits = getCellBorders(cellId).flatMap((border, side) => {
    const axis = side >> 1;
    const isBeyond = side === 0 || side === 3 ? to[axis]! < border : to[axis]! > border;
    return isBeyond ? { side, fraction: (border - from[axis]!) / (to[axis]! - from[axis]!) } : [];
  });
  return exits.sort((first, second) => first.fraction - second.fraction)[0] ?? null;
}

function listPieces(shape: readonly Position[], firstCellId: CellId): Piece[] {
  let piece: Piece = { cellId: firstCellId, shape: [shape[0]!], exitSide: -1 };
  const pieces = [piece];
  for (let index = 1; index < shape.length; index++) {
    const [from, to] = [shape[index - 1]!, shape[index]!];
    for (let exit = findExit(piece.cellId, from, to); exit; exit = findExit(piece.cellId, from, to)) {
      const crossing = interpolatePosition(from, to, exit.fraction);
      const [columnOffset, rowOffset] = SIDE_OFFSETS[exit.side]!;
      piece.shape.push(crossing);
      piece.exitSide = exit.side;
      piece = { cellId: piece.cellId + toCellId(columnOffset, rowOffset), shape: [crossing], exitSide: -1 };
      pieces.push(piece);
    }
    piece.shape.push(to);
  }
  return pieces;
}

/** Cuts every edge that leaves its cell. The first piece keeps the edge's index, and the lengths keep their sum. */
export function splitAtCellBorders(graph: RoadGraph): CellPartition {
  const edgesByCell = new Map<CellId, number[]>();
  const portalKeys = new Map<number, number>();
  const usedKeys = new Set<string>();
  /** The backward arc of a cut edge now leaves its last piece. */
  const movedArcs = new Map<number, number>();

  function addEdge(cellId: CellId, edgeIndex: number): void {
    if (!edgesByCell.has(cellId)) edgesByCell.set(cellId, []);
    edgesByCell.get(cellId)!.push(edgeIndex);
  }

  /** Roads that cross at one position get consecutive keys. */
  function createPortalKey({ cellId, shape, exitSide }: Piece, nextCellId: CellId): number {
    const [west, , , south] = getCellBorders(cellId);
    const [lon, lat] = shape.at(-1)!;
    const border = String([cellId, nextCellId].sort());
    let slot =
      Math.round((exitSide < 2 ? lat - south : lon - west) * UNITS_PER_DEGREE) * PORTAL_ORDINAL_COUNT;
    while (usedKeys.has(`${border}:${slot}`)) slot++;
    usedKeys.add(`${border}:${slot}`);
    return slot * 4 + exitSide;
  }

  let cellId = 0;
  graph.edges.forEach((edge, edgeIndex) => {
    const shape = graph.readShape(edge);
    if (!containsPosition(cellId, shape[0]!)) cellId = getPointCell(toLatLon(shape[0]!));
    if (shape.every((position) => containsPosition(cellId, position))) return addEdge(cellId, edgeIndex);

    const pieces = listPieces(shape, cellId);
    const scale = edge.lengthM / measureLengthM(shape);
    let [pieceIndex, from, remainingM] = [edgeIndex, edge.from, edge.lengthM];
    for (const [index, piece] of pieces.entries()) {
      const next = pieces[index + 1];
      const to = next ? graph.nodeCount++ : edge.to;
      const lengthM = Math.max(1, next ? Math.round(measureLengthM(piece.shape) * scale) : remainingM);
      graph.edges[pieceIndex] = { ...edge, from, to, lengthM, ...graph.addShape(piece.shape) };
      addEdge(piece.cellId, pieceIndex);
      if (!next) break;
      const key = createPortalKey(piece, next.cellId);
      portalKeys.set(pieceIndex * 2 + 1, key).set(graph.edges.length * 2, key ^ 1);
      [pieceIndex, from, remainingM] = [graph.edges.length, to, remainingM - lengthM];
    }
    movedArcs.set(edgeIndex * 2 + 1, pieceIndex * 2 + 1);
  });

  const moveArc = (arc: number): number => movedArcs.get(arc) ?? arc;
  graph.turnBans = new Map(
    [...graph.turnBans].map(([approach, exits]) => [moveArc(approach), exits.map(moveArc)]),
  );
  return { edgesByCell, portalKeys };
}
