import { type RoadRecord, UNITS_PER_DEGREE } from '@saltbush/core/routing/engine/graph-format';
import type { RoadGraph } from './road-graph';

const SQUARE_UNITS = 0.01 * UNITS_PER_DEGREE;
const COLUMN_COUNT = 40_000;
/** The 13 squares within about 2 km, which cover about 13 km². */
const NEIGHBOR_OFFSETS = [-2, -1, 0, 1, 2].flatMap((row, _index, offsets) =>
  offsets.flatMap((column) => (Math.abs(row) + Math.abs(column) <= 2 ? row * COLUMN_COUNT + column : [])),
);
/** An edge counts in the squares of its ends, which hold no more of it than this. */
const MAX_END_LENGTH_M = 1000;
/** About 1.4 km of road in each km². */
const LENGTH_PER_LEVEL_M = 19_000;
const MAX_DENSITY = 15;

/** Sets the `density` of each edge's record from the length of road around it. */
export function markDensity(graph: RoadGraph): void {
  const { coordinates } = graph;
  const getSquare = (index: number): number =>
    Math.floor(coordinates[index + 1]! / SQUARE_UNITS) * COLUMN_COUNT +
    Math.floor(coordinates[index]! / SQUARE_UNITS);
  const lengthsM = new Map<number, number>();
  for (let arc = 0; arc < graph.edges.length * 2; arc++) {
    const square = getSquare(graph.getStartIndex(arc));
    lengthsM.set(
      square,
      (lengthsM.get(square) ?? 0) + Math.min(MAX_END_LENGTH_M, graph.getEdge(arc).lengthM / 2),
    );
  }
  const levels = new Map<number, number>();
  for (const square of lengthsM.keys()) {
    const lengthM = NEIGHBOR_OFFSETS.reduce((sum, offset) => sum + (lengthsM.get(square + offset) ?? 0), 0);
    levels.set(square, Math.min(MAX_DENSITY, lengthM / LENGTH_PER_LEVEL_M));
  }

  const variantsByRecord = new Map<RoadRecord, RoadRecord[]>();
  for (const edge of graph.edges) {
    const { record, shapeStart, shapeEnd } = edge;
    const density = Math.round(
      Math.min(levels.get(getSquare(shapeStart))!, levels.get(getSquare(shapeEnd - 2))!),
    );
    if (!variantsByRecord.has(record)) variantsByRecord.set(record, [record]);
    edge.record = variantsByRecord.get(record)![density] ??= { ...record, density };
  }
}
