import { RADIANS_PER_DEGREE } from '@saltbush/core/geo/distance';
import type { NetworkWay, RoadNetwork } from '../../road-network/road-network';
import { getClassRule } from './road-classes';

const MAX_DEFLECTION_DEG = { sameTrack: 135, sameClass: 50 };
/** A span continues across this length of road that has no key, such as an unnamed bridge. */
const MAX_SPAN_GAP_M = 2_000;

/** Consecutive arcs that form one continuous road. Each edge belongs to exactly one stroke. */
export type Stroke = Int32Array;

function measureHeading(network: RoadNetwork, arc: number): number {
  const from = network.getArcPoint(arc);
  const to = network.getArcPoint(arc, 2);
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Lower is better; Infinity where `second` does not continue `first`. Both start at one junction. */
function scoreContinuation(network: RoadNetwork, first: number, second: number): number {
  const firstWay = network.ways[first >> 1]!;
  const secondWay = network.ways[second >> 1]!;
  const isSameTrack = firstWay.track === secondWay.track;
  if (!isSameTrack && getClassRule(firstWay).roadClass !== getClassRule(secondWay).roadClass) return Infinity;
  const deflectionDeg =
    Math.acos(-Math.cos(measureHeading(network, first) - measureHeading(network, second))) /
    RADIANS_PER_DEGREE;
  if (firstWay === secondWay || (isSameTrack && deflectionDeg <= MAX_DEFLECTION_DEG.sameTrack))
    return deflectionDeg;
  if (deflectionDeg > MAX_DEFLECTION_DEG.sameClass) return Infinity;
  return deflectionDeg + (firstWay.highway === secondWay.highway ? 200 : 300);
}

/** By arc, the arc that continues it through the node at which both start, or -1. */
function pairArcs(network: RoadNetwork, openEdges: Uint8Array): Int32Array {
  const partners = new Int32Array(2 * network.edgeCount).fill(-1);
  for (let node = 0; node < network.nodeCount; node++) {
    const arcs = network.listArcs(node);
    const pairs: { first: number; second: number; score: number }[] = [];
    for (const first of arcs) {
      const isOpen = openEdges[first >> 1];
      if (isOpen && network.blockedNodes[node]) continue;
      for (const second of arcs) {
        if (second <= first || openEdges[second >> 1] !== isOpen) continue;
        const score = arcs.length === 2 ? 0 : scoreContinuation(network, first, second);
        if (score < Infinity) pairs.push({ first, second, score });
      }
    }
    for (const { first, second } of pairs.sort((left, right) => left.score - right.score)) {
      if (partners[first]! >= 0 || partners[second]! >= 0) continue;
      partners[first] = second;
      partners[second] = first;
    }
  }
  return partners;
}

/** Chains edges by name, class and straightness. A stroke is open or closed along its whole length. */
export function buildStrokes(network: RoadNetwork, openEdges: Uint8Array): Iterable<Stroke> {
  const partners = pairArcs(network, openEdges);
  const arcs = new Int32Array(network.edgeCount);
  const visitedEdges = new Uint8Array(network.edgeCount);
  const boundaries = [0];
  let arcCount = 0;
  for (let edge = 0; edge < network.edgeCount; edge++) {
    if (visitedEdges[edge]) continue;
    let arc = 2 * edge;
    while (partners[arc]! >= 0 && partners[arc]! >> 1 !== edge) arc = partners[arc]! ^ 1;
    // A ring has no first arc, so it starts where its lowest way does.
    if (partners[arc]! >= 0) arc = 2 * edge;
    for (; arc >= 0 && !visitedEdges[arc >> 1]; arc = partners[arc ^ 1]!) {
      visitedEdges[arc >> 1] = 1;
      arcs[arcCount++] = arc;
    }
    boundaries.push(arcCount);
  }
  return {
    *[Symbol.iterator]() {
      for (let index = 1; index < boundaries.length; index++)
        yield arcs.subarray(boundaries[index - 1], boundaries[index]);
    },
  };
}

/** The parts of `stroke` whose ways share a key that is not null. */
export function listSpans<Key>(
  network: RoadNetwork,
  stroke: Stroke,
  getKey: (way: NetworkWay, edge: number) => Key | null,
): { key: Key; arcs: Stroke }[] {
  const spans: { key: Key; start: number; end: number }[] = [];
  let gapM = 0;
  stroke.forEach((arc, index) => {
    const key = getKey(network.ways[arc >> 1]!, arc >> 1);
    const span = spans.at(-1);
    if (span?.key === key && gapM <= MAX_SPAN_GAP_M) span.end = index + 1;
    else if (key !== null) spans.push({ key, start: index, end: index + 1 });
    gapM = key === null ? gapM + network.lengthsM[arc >> 1]! : 0;
  });
  return spans.map(({ key, start, end }) => ({ key, arcs: stroke.subarray(start, end) }));
}
