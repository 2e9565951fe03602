import { crc32 } from 'node:zlib';
import type { CellId } from '@saltbush/core/offline/cells';
import { type CellHeader, UNITS_PER_DEGREE } from '@saltbush/core/routing/engine/graph-format';
import { getCellBorders } from './cell-borders';
import { listArcTurns } from './intersections';
import { type Adjacency, LEVELS, type RoadGraph } from './road-graph';

const MORTON_BIT_COUNT = 10;
const MORTON_SHIFT = 7;

/** The order of one cell's edges, which its own file and the backbone share. */
export interface CellLayout {
  header: CellHeader;
  /** By arc of the cell: its arc in the graph. */
  graphArcs: number[];
  /** The inverse of `graphArcs`. */
  cellArcs: Map<number, number>;
  /** By arc of the cell: the ascending arcs of the cell that leave the same node. */
  rings: number[][];
  arcTurns: number[];
  /** By junction: the first arc of its ring. */
  junctionArcs: number[];
}

function getMortonCode(x: number, y: number): number {
  let code = 0;
  for (let bit = 0; bit < MORTON_BIT_COUNT; bit++)
    code |= (((x >> bit) & 1) << (2 * bit)) | (((y >> bit) & 1) << (2 * bit + 1));
  return code;
}

/**
 * Orders and directs `edges` by level, and within a level as continuous walks that start along a Z-order curve.
 * A block's edges are then close together, and most columns repeat from one edge to the next.
 */
function orderArcs(
  graph: RoadGraph,
  adjacency: Adjacency,
  edges: readonly number[],
  originX: number,
  originY: number,
): number[] {
  const pendingEdges = new Set(edges);
  const walkFrom = (firstArc: number): number[] => {
    const walk: number[] = [];
    for (let arc = firstArc; ;) {
      const { level, way } = graph.getEdge(arc);
      const options = adjacency
        .listArcs(adjacency.endNodes[arc]!)
        .filter((next) => pendingEdges.has(next >> 1) && graph.getEdge(next).level === level);
      if (options.length === 0) return walk;
      arc = options.find((next) => graph.getEdge(next).way.track === way.track) ?? options[0]!;
      pendingEdges.delete(arc >> 1);
      walk.push(arc);
    }
  };

  const sortKeys = Float64Array.from(edges, (edge, index) => {
    const { level, shapeStart } = graph.edges[edge]!;
    const x = (graph.coordinates[shapeStart]! - originX) >> MORTON_SHIFT;
    const y = (graph.coordinates[shapeStart + 1]! - originY) >> MORTON_SHIFT;
    return ((level << (2 * MORTON_BIT_COUNT)) + getMortonCode(x, y)) * edges.length + index;
  });
  const graphArcs: number[] = [];
  for (const sortKey of sortKeys.sort()) {
    const arc = edges[sortKey % edges.length]! * 2;
    if (!pendingEdges.delete(arc >> 1)) continue;
    for (const previous of walkFrom(arc ^ 1).reverse()) graphArcs.push(previous ^ 1, previous);
    for (const next of [arc, ...walkFrom(arc)]) graphArcs.push(next, next ^ 1);
  }
  return graphArcs;
}

function computeChecksum(graph: RoadGraph, graphArcs: readonly number[]): number {
  const values: number[] = [];
  for (const arc of graphArcs) {
    const { way, lengthM, level } = graph.getEdge(arc);
    const start = graph.getStartIndex(arc);
    values.push(way.track, lengthM, level, graph.coordinates[start]!, graph.coordinates[start + 1]!);
  }
  return crc32(new Int32Array(values)) >>> 1;
}

export function createCellLayout(
  graph: RoadGraph,
  adjacency: Adjacency,
  id: CellId,
  edges: readonly number[],
): CellLayout {
  const [west, , , south] = getCellBorders(id);
  const [originX, originY] = [Math.floor(west * UNITS_PER_DEGREE), Math.floor(south * UNITS_PER_DEGREE)];
  const graphArcs = orderArcs(graph, adjacency, edges, originX, originY);
  const cellArcs = new Map<number, number>();
  graphArcs.forEach((graphArc, arc) => cellArcs.set(graphArc, arc));
  const countEdges = (maxLevel: number): number =>
    edges.filter((edge) => graph.edges[edge]!.level <= maxLevel).length;
  const [coreEdgeCount, backboneEdgeCount] = [countEdges(LEVELS.core), countEdges(LEVELS.backbone)];

  const rings = new Array<number[]>(graphArcs.length);
  const arcTurns = graphArcs.map(() => 0);
  const junctionArcs: number[] = [];
  graphArcs.forEach((graphArc, firstArc) => {
    if (rings[firstArc]) return;
    const siblingArcs = adjacency.listArcs(graph.getStartNode(graphArc)).filter((arc) => cellArcs.has(arc));
    const ring = siblingArcs.map((arc) => cellArcs.get(arc)!).sort((first, second) => first - second);
    const turns =
      ring.length > 2
        ? listArcTurns(
            graph,
            ring.map((arc) => graphArcs[arc]!),
          )
        : [];
    ring.forEach((arc, index) => {
      rings[arc] = ring;
      arcTurns[arc] = turns[index] ?? 0;
    });
    if ((ring[2] ?? Infinity) < coreEdgeCount * 2) junctionArcs.push(firstArc);
  });

  const backboneChecksum = computeChecksum(graph, graphArcs.slice(0, backboneEdgeCount * 2));
  const junctionCount = junctionArcs.length;
  const header = { id, backboneChecksum, coreEdgeCount, backboneEdgeCount, junctionCount, originX, originY };
  return { header, graphArcs, cellArcs, rings, arcTurns, junctionArcs };
}
