import FlatQueue from 'flatqueue';
import { DisjointSets } from '../../road-network/disjoint-sets';
import { getPixelSize, getZoomForSize } from '../../road-network/projected-line';
import type { NetworkWay, RoadNetwork } from '../../road-network/road-network';
import { getClassRule, isArterial } from './road-classes';
import type { Stroke } from './strokes';

/** Half a degree of longitude. */
const DENSITY_CELL_SIZE = 55_660;
/** A road appears one zoom earlier for each of these that the other road in its cell falls below. */
const ISOLATION_THRESHOLDS_M = [300_000, 900_000];
/** Every public road but a service road is drawn from the zoom after these. */
const CONNECTED_ZOOMS = [4, 5, 6, 7, 8, 9, 10];
const MAX_DEAD_END_GAP_PX = 50;

interface StrokeMeasures {
  lengthM: number;
  /** From 0 to 2. */
  isolation: number;
  isUrban: boolean;
  isOpen: boolean;
}

function getLengthZoom(lengthM: number, pixelCount: number, isolation: number): number {
  return Math.max(3, getZoomForSize(lengthM, pixelCount) - isolation);
}

function computeFirstZoom(
  way: NetworkWay,
  { isolation, isUrban, isOpen, lengthM: strokeLengthM }: StrokeMeasures,
): number {
  const { ruralZoom, urbanZoom } = getClassRule(way);
  const isLocal = ruralZoom > 10;
  if (!isOpen) return isLocal || isUrban ? 12 : 11 - Math.sign(isolation);
  if (isUrban || isLocal)
    return way.track.name !== null && !way.isUrban ? Math.min(11, urbanZoom) : urbanZoom;
  // A stroke can change name and class along its length, so it has less weight than one named track.
  const lengthM = Math.max(way.track.lengthM, strokeLengthM / 3);
  if (isArterial(way))
    return Math.min(ruralZoom - Math.sign(isolation), getLengthZoom(lengthM, 160, isolation));
  if (ruralZoom === 10 && isolation === 0 && lengthM < 3_000) return 11;
  return Math.min(
    ruralZoom,
    Math.max(ruralZoom - isolation, getZoomForSize(lengthM, 8)),
    getLengthZoom(lengthM, lengthM > 150_000 ? 50 : 80, isolation),
  );
}

/** The first zoom of each edge by its class, and the length and isolation of its stroke. */
function rankStrokes(network: RoadNetwork, openEdges: Uint8Array, strokes: Iterable<Stroke>): Uint8Array {
  const { ways, lengthsM } = network;
  const cells = new Int32Array(network.edgeCount).map((_value, edge) => {
    const { x, y } = network.getArcPoint(2 * edge);
    return Math.floor(x / DENSITY_CELL_SIZE) * 1024 + Math.floor(y / DENSITY_CELL_SIZE);
  });
  const cellLengthsM = new Map<number, number>();
  function addLengths(arcs: Stroke, sign: number): void {
    for (const arc of arcs)
      cellLengthsM.set(
        cells[arc >> 1]!,
        (cellLengthsM.get(cells[arc >> 1]!) ?? 0) + sign * lengthsM[arc >> 1]!,
      );
  }
  for (const stroke of strokes) addLengths(stroke, 1);

  const zooms = new Uint8Array(network.edgeCount);
  for (const stroke of strokes) {
    const lengthM = network.measureLengthM(stroke);
    addLengths(stroke, -1);
    const isolation = ISOLATION_THRESHOLDS_M.filter(
      (thresholdM) =>
        network.measureLengthM(stroke, (edge) => cellLengthsM.get(cells[edge]!)! < thresholdM) > lengthM / 2,
    ).length;
    addLengths(stroke, 1);
    const isUrban = network.measureLengthM(stroke, (edge) => ways[edge]!.isUrban) > lengthM / 2;
    const measures = { lengthM, isolation, isUrban, isOpen: openEdges[stroke[0]! >> 1] === 1 };

    // An edge appears once edges on both sides of it have, so a stroke has no gap at any zoom.
    const leadingZooms: number[] = [];
    for (const arc of stroke) {
      zooms[arc >> 1] = computeFirstZoom(ways[arc >> 1]!, measures);
      leadingZooms.push(Math.min(zooms[arc >> 1]!, leadingZooms.at(-1) ?? Infinity));
    }
    for (let index = stroke.length - 1, trailingZoom = Infinity; index >= 0; index--) {
      trailingZoom = Math.min(trailingZoom, zooms[stroke[index]! >> 1]!);
      zooms[stroke[index]! >> 1] = Math.max(leadingZooms[index]!, trailingZoom);
    }
  }
  return zooms;
}

/** By node: the nearest drawn node, the cost of reaching it, and the last arc of that path. */
interface NearestDrawnNodes {
  sources: Int32Array;
  costs: Float64Array;
  parentArcs: Int32Array;
}

function findNearestDrawnNodes(
  network: RoadNetwork,
  edgeCosts: Float32Array,
  degrees: Uint8Array,
): NearestDrawnNodes {
  const sources = new Int32Array(network.nodeCount);
  const costs = new Float64Array(network.nodeCount).fill(Infinity);
  const parentArcs = new Int32Array(network.nodeCount).fill(-1);
  const queue = new FlatQueue<number>();
  degrees.forEach((degree, node) => {
    if (degree === 0) return;
    sources[node] = node;
    queue.push(node, (costs[node] = 0));
  });
  while (queue.length > 0) {
    const queuedCost = queue.peekValue()!;
    const node = queue.pop()!;
    if (queuedCost > costs[node]!) continue;
    for (let arc = network.firstArcs[node]!; arc >= 0; arc = network.nextArcs[arc]!) {
      const next = network.startNodes[arc ^ 1]!;
      const cost = queuedCost + edgeCosts[arc >> 1]!;
      if (cost >= costs[next]!) continue;
      sources[next] = sources[node]!;
      parentArcs[next] = arc;
      queue.push(next, (costs[next] = cost));
    }
  }
  return { sources, costs, parentArcs };
}

/**
 * Lowers `zooms` along the cheapest paths that join the pieces drawn at `zoom` (Mehlhorn's Steiner tree
 * approximation), and along short paths from a loose end to another stroke.
 */
function connectPieces(
  network: RoadNetwork,
  { edgeCosts, strokeIds }: { edgeCosts: Float32Array; strokeIds: Int32Array },
  zooms: Uint8Array,
  zoom: number,
): void {
  const { startNodes } = network;
  const pieces = new DisjointSets(network.nodeCount);
  const degrees = new Uint8Array(network.nodeCount);
  const nodeStrokeIds = new Int32Array(network.nodeCount);
  for (let arc = 0; arc < 2 * network.edgeCount; arc++) {
    if (zooms[arc >> 1]! > zoom || edgeCosts[arc >> 1] === Infinity) continue;
    pieces.mergeSets(startNodes[arc]!, startNodes[arc ^ 1]!);
    degrees[startNodes[arc]!]!++;
    nodeStrokeIds[startNodes[arc]!] = strokeIds[arc >> 1]!;
  }
  const { sources, costs, parentArcs } = findNearestDrawnNodes(network, edgeCosts, degrees);
  const maxGapCost = MAX_DEAD_END_GAP_PX * getPixelSize(zoom);
  const isNeeded = (from: number, to: number, cost: number): boolean =>
    pieces.findRoot(from) !== pieces.findRoot(to) ||
    (cost <= maxGapCost &&
      (degrees[from] === 1 || degrees[to] === 1) &&
      nodeStrokeIds[from] !== nodeStrokeIds[to]);

  const links: { edge: number; from: number; to: number; cost: number }[] = [];
  for (let edge = 0; edge < network.edgeCount; edge++) {
    const cost = costs[startNodes[2 * edge]!]! + edgeCosts[edge]! + costs[startNodes[2 * edge + 1]!]!;
    const from = sources[startNodes[2 * edge]!]!;
    const to = sources[startNodes[2 * edge + 1]!]!;
    if (zooms[edge]! > zoom && cost < Infinity && isNeeded(from, to, cost))
      links.push({ edge, from, to, cost });
  }
  for (const { edge, from, to, cost } of links.sort((first, second) => first.cost - second.cost)) {
    if (!isNeeded(from, to, cost)) continue;
    pieces.mergeSets(from, to);
    degrees[from]!++;
    degrees[to]!++;
    for (const firstArc of [2 * edge, 2 * edge + 1])
      for (let arc = firstArc; arc >= 0; arc = parentArcs[startNodes[arc]!]!) zooms[arc >> 1] = zoom;
  }
}

/** By edge, the zoom from which it is drawn. At each zoom, open roads that connect on the ground connect on the map. */
export function computeFirstZooms(
  network: RoadNetwork,
  openEdges: Uint8Array,
  strokes: Iterable<Stroke>,
): Uint8Array {
  const zooms = rankStrokes(network, openEdges, strokes);
  // A path prefers the roads that would appear soonest.
  const edgeCosts = Float32Array.from(zooms, (zoom, edge) =>
    openEdges[edge] && !network.endsAtBarrier(edge)
      ? network.lengthsM[edge]! * Math.max(1, (zoom - 4) / 4)
      : Infinity,
  );
  const strokeIds = new Int32Array(network.edgeCount);
  for (const stroke of strokes) for (const arc of stroke) strokeIds[arc >> 1] = stroke[0]!;
  for (const zoom of CONNECTED_ZOOMS) connectPieces(network, { edgeCosts, strokeIds }, zooms, zoom);
  return zooms;
}
