import type { TrackObstruction } from '@saltbush/core/api/tracks';
import { DisjointSets } from '../../road-network/disjoint-sets';
import type { RoadNetwork } from '../../road-network/road-network';

export type ObstructionKind = TrackObstruction['kind'];

const GAZETTED_HIGHWAYS = new Set(['motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'residential']);
/** A metre of main road or town street is this much more evidence of a public network than a metre of track. */
const GAZETTED_WEIGHT = 50;
/** A component of this weight is public although nothing joins it to the rest, as on an island or at the extract's edge. */
const MIN_SEPARATE_WEIGHT = 50_000;
/** The same, for a component that only a gate or a private road joins to a heavier one. */
const MIN_ENCLOSED_WEIGHT = 2_000_000;

interface Components {
  /** By edge, the lowest edge of its component. */
  roots: Int32Array;
  /** By root. */
  weights: Float64Array;
}

function findComponents(
  network: RoadNetwork,
  passable: { barriers: boolean; privateRoads: boolean },
): Components {
  const { ways, edgeCount } = network;
  const sets = new DisjointSets(edgeCount);
  const firstEdges = new Int32Array(network.nodeCount).fill(-1);
  for (let arc = 0; arc < 2 * edgeCount; arc++) {
    const node = network.startNodes[arc]!;
    if (network.blockedNodes[node] && !passable.barriers) continue;
    if (ways[arc >> 1]!.access === 'private' && !passable.privateRoads) continue;
    if (firstEdges[node]! < 0) firstEdges[node] = arc >> 1;
    else sets.mergeSets(firstEdges[node]!, arc >> 1);
  }
  const roots = new Int32Array(edgeCount);
  const weights = new Float64Array(edgeCount);
  ways.forEach(({ highway, access }, edge) => {
    const root = (roots[edge] = sets.findRoot(edge));
    if (access !== 'private')
      weights[root]! += network.lengthsM[edge]! * (GAZETTED_HIGHWAYS.has(highway) ? GAZETTED_WEIGHT : 1);
  });
  return { roots, weights };
}

/** Why no public road leads to an edge, for each such edge that is not private itself. */
export function findObstructions(network: RoadNetwork): Map<number, ObstructionKind> {
  const drivable = findComponents(network, { barriers: false, privateRoads: false });
  const ungated = findComponents(network, { barriers: true, privateRoads: false });
  const connected = findComponents(network, { barriers: true, privateRoads: true });
  const getWeight = (edge: number): number => drivable.weights[drivable.roots[edge]!]!;

  const maxWeights = new Float64Array(network.edgeCount);
  connected.roots.forEach((root, edge) => (maxWeights[root] = Math.max(maxWeights[root]!, getWeight(edge))));
  const maxWeight = maxWeights.reduce((max, weight) => Math.max(max, weight), 0);
  // An extract without any substantial network gives no evidence against its fragments.
  const minSeparateWeight = maxWeight >= MIN_SEPARATE_WEIGHT ? MIN_SEPARATE_WEIGHT : Number.MIN_VALUE;
  const isReached = (edge: number): boolean =>
    getWeight(edge) >=
    (getWeight(edge) === maxWeights[connected.roots[edge]!] ? minSeparateWeight : MIN_ENCLOSED_WEIGHT);

  const reachedWithoutGates = new Uint8Array(network.edgeCount);
  const reachedByAnyRoad = new Uint8Array(network.edgeCount);
  for (let edge = 0; edge < network.edgeCount; edge++)
    if (isReached(edge))
      reachedWithoutGates[ungated.roots[edge]!] = reachedByAnyRoad[connected.roots[edge]!] = 1;

  const obstructions = new Map<number, ObstructionKind>();
  network.ways.forEach(({ access }, edge) => {
    if (access === 'private' || isReached(edge)) return;
    if (reachedWithoutGates[ungated.roots[edge]!]) obstructions.set(edge, 'locked_gate');
    else obstructions.set(edge, reachedByAnyRoad[connected.roots[edge]!] ? 'private_road' : 'unconnected');
  });
  return obstructions;
}
