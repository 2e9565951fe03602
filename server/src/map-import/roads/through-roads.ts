import { DisjointSets } from '../../road-network/disjoint-sets';
import type { RoadNetwork } from '../../road-network/road-network';
import { getClassRule, isArterial } from './road-classes';
import type { Stroke } from './strokes';

const MIN_LENGTH_M = { road: 12_000, track: 40_000 };
/** A stroke of this length is a through road even where the extract ends before it does. */
const UNCONDITIONAL_LENGTH_M = 150_000;

/** By edge: 1 when it lies on a cycle of open edges, so that neither end is a dead end. */
function findCycleEdges(network: RoadNetwork, openEdges: Uint8Array): Uint8Array {
  const { startNodes, nodeCount } = network;
  const isPassable = (edge: number): boolean => openEdges[edge] === 1 && !network.endsAtBarrier(edge);
  const visitedNodes = new Uint8Array(nodeCount);
  const parentArcs = new Int32Array(nodeCount);
  const treeEdges = new Uint8Array(network.edgeCount);
  const queue = new Int32Array(nodeCount);
  let queueLength = 0;
  for (let root = 0, index = 0; root < nodeCount; root++) {
    if (visitedNodes[root]) continue;
    visitedNodes[root] = 1;
    queue[queueLength++] = root;
    for (; index < queueLength; index++) {
      for (const arc of network.listArcs(queue[index]!)) {
        const child = startNodes[arc ^ 1]!;
        if (visitedNodes[child] || !isPassable(arc >> 1)) continue;
        visitedNodes[child] = 1;
        parentArcs[child] = arc;
        treeEdges[arc >> 1] = 1;
        queue[queueLength++] = child;
      }
    }
  }

  // Each edge outside the spanning forest closes a cycle, which is then contracted. Sets hold queue indexes,
  // so a set's root is its node nearest to the tree's root.
  const queueIndexes = new Int32Array(nodeCount);
  queue.forEach((node, index) => (queueIndexes[node] = index));
  const contracted = new DisjointSets(nodeCount);
  const findTop = (arc: number): number => contracted.findRoot(queueIndexes[startNodes[arc]!]!);
  const cycleEdges = new Uint8Array(network.edgeCount);
  for (let edge = 0; edge < network.edgeCount; edge++) {
    if (treeEdges[edge] || !isPassable(edge)) continue;
    cycleEdges[edge] = 1;
    while (findTop(2 * edge) !== findTop(2 * edge + 1)) {
      const deeperIndex = Math.max(findTop(2 * edge), findTop(2 * edge + 1));
      const parentArc = parentArcs[queue[deeperIndex]!]!;
      cycleEdges[parentArc >> 1] = 1;
      contracted.mergeSets(deeperIndex, findTop(parentArc));
    }
  }
  return cycleEdges;
}

/** By edge: 1 on a classified road, and on a long road or track that is not a dead end. */
export function findThroughEdges(
  network: RoadNetwork,
  openEdges: Uint8Array,
  strokes: Iterable<Stroke>,
): Uint8Array {
  const cycleEdges = findCycleEdges(network, openEdges);
  const throughEdges = new Uint8Array(network.edgeCount);
  for (const stroke of strokes) {
    if (!openEdges[stroke[0]! >> 1]) continue;
    const isUnconditional = network.measureLengthM(stroke) >= UNCONDITIONAL_LENGTH_M;
    const cycleLengthM = network.measureLengthM(stroke, (edge) => cycleEdges[edge] === 1);
    for (const arc of stroke) {
      const way = network.ways[arc >> 1]!;
      const { roadClass } = getClassRule(way);
      const minLengthM = roadClass === 'minor' ? MIN_LENGTH_M.road : MIN_LENGTH_M.track;
      const isClassified = isArterial(way) || way.highway === 'tertiary';
      // A long chain of unnamed tracks is usually a fence line.
      const isLong =
        Math.max(roadClass === 'minor' ? cycleLengthM : 0, way.track.name === null ? 0 : way.track.lengthM) >=
        minLengthM;
      if (isClassified || isUnconditional || (isLong && cycleEdges[arc >> 1])) throughEdges[arc >> 1] = 1;
    }
  }
  return throughEdges;
}
