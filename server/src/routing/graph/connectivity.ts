import { EDGE_FLAGS, type RoadRecord } from '@saltbush/core/routing/engine/graph-format';
import { Adjacency, LEVELS, type RoadGraph } from './road-graph';

/** A network with fewer edges has no main part, so none of its one-way roads counts as a dead end. */
const MIN_MAIN_EDGE_COUNT = 500;
const PIVOT_ATTEMPT_COUNT = 8;
const SIZE_CLASS_COUNT = 128;

/** The edges of each network, ignoring directions. */
function listComponents(graph: RoadGraph, { offsets, arcs, endNodes }: Adjacency): number[][] {
  const isVisited = new Uint8Array(graph.nodeCount);
  const components: number[][] = [];
  for (let first = 0; first < graph.nodeCount; first++) {
    if (isVisited[first]) continue;
    const [edges, stack]: [number[], number[]] = [[], [first]];
    isVisited[first] = 1;
    for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
      for (let index = offsets[node]!; index < offsets[node + 1]!; index++) {
        const arc = arcs[index]!;
        if (!(arc & 1)) edges.push(arc >> 1);
        if (!isVisited[endNodes[arc]!]) stack.push(endNodes[arc]!);
        isVisited[endNodes[arc]!] = 1;
      }
    }
    if (edges.length > 0) components.push(edges);
  }
  return components;
}

/** Derived from the network alone, and not from its order among the others, so that distant edits change no cell. */
function getComponentRank(graph: RoadGraph, edges: readonly number[]): number {
  const wayCount = new Set(edges.map((edge) => graph.edges[edge]!.way)).size;
  const { way, shapeStart } = graph.edges[edges.reduce((first, edge) => Math.min(first, edge))]!;
  const identity =
    (way.wayId + graph.coordinates[shapeStart]! * 65_599 + graph.coordinates[shapeStart + 1]!) >>> 0;
  return (SIZE_CLASS_COUNT - Math.floor(4 * Math.log2(wayCount))) * 2 ** 32 + identity;
}

/** Sets `marks` to `pivot` for the arcs that it leads to; with `reversal` 1, for those that lead to it. */
function markReachableArcs(
  graph: RoadGraph,
  { offsets, arcs, endNodes }: Adjacency,
  pivot: number,
  reversal: number,
  marks: Int32Array,
): void {
  const stack = [pivot ^ reversal];
  for (let arc = stack.pop(); arc !== undefined; arc = stack.pop()) {
    const node = endNodes[arc]!;
    for (let index = offsets[node]!; index < offsets[node + 1]!; index++) {
      const next = arcs[index]!;
      if (next === (arc ^ 1) || marks[next ^ reversal] === pivot || !graph.isDrivable(next ^ reversal))
        continue;
      if (
        reversal ? graph.turnBans.get(next)?.includes(arc ^ 1) : graph.turnBans.get(arc ^ 1)?.includes(next)
      )
        continue;
      marks[next ^ reversal] = pivot;
      stack.push(next);
    }
  }
}

/** Flags the edges that cannot be reached from the network's main strongly connected part, or cannot reach it. */
function flagDeadEnds(
  graph: RoadGraph,
  adjacency: Adjacency,
  edges: readonly number[],
  [entered, exited]: [Int32Array, Int32Array],
): void {
  const coreEdges = edges.filter((edge) => graph.edges[edge]!.level === LEVELS.core);
  for (let attempt = 0; attempt < Math.min(PIVOT_ATTEMPT_COUNT, coreEdges.length); attempt++) {
    const forwardArc = coreEdges[Math.floor((coreEdges.length * (attempt + 0.5)) / PIVOT_ATTEMPT_COUNT)]! * 2;
    const pivot = graph.isDrivable(forwardArc) ? forwardArc : forwardArc + 1;
    markReachableArcs(graph, adjacency, pivot, 0, entered);
    markReachableArcs(graph, adjacency, pivot, 1, exited);
    const getFlags = (edge: number): number =>
      (entered[edge * 2] === pivot || entered[edge * 2 + 1] === pivot ? 0 : EDGE_FLAGS.noEntry) |
      (exited[edge * 2] === pivot || exited[edge * 2 + 1] === pivot ? 0 : EDGE_FLAGS.noExit);
    if (edges.filter(getFlags).length > edges.length / 2) continue;
    for (const edge of edges) graph.edges[edge]!.flags |= getFlags(edge);
    return;
  }
}

/** Records which network each edge belongs to and whether it is a one-way dead end, for snapping. */
export function markConnectivity(graph: RoadGraph): void {
  const adjacency = new Adjacency(graph);
  const createMarks = (): Int32Array => new Int32Array(graph.edges.length * 2).fill(-1);
  const marks: [Int32Array, Int32Array] = [createMarks(), createMarks()];
  const components = listComponents(graph, adjacency).sort((first, second) => second.length - first.length);
  for (const [index, edges] of components.entries()) {
    if (edges.length >= MIN_MAIN_EDGE_COUNT) flagDeadEnds(graph, adjacency, edges, marks);
    if (index === 0) continue;
    const componentRank = getComponentRank(graph, edges);
    const records = new Map<RoadRecord, RoadRecord>();
    for (const edge of edges.map((edgeIndex) => graph.edges[edgeIndex]!)) {
      if (!records.has(edge.record)) records.set(edge.record, { ...edge.record, componentRank });
      edge.record = records.get(edge.record)!;
    }
  }
}
