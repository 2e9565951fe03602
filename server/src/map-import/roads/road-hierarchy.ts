import type { RoadNetwork } from '../../road-network/road-network';
import { computeFirstZooms } from './first-zooms';
import { findObstructions, type ObstructionKind } from './obstructions';
import { buildStrokes, type Stroke } from './strokes';
import { findThroughEdges } from './through-roads';

/** The properties of each road that derive from the topology. The arrays are indexed by edge. */
export interface RoadHierarchy {
  network: RoadNetwork;
  obstructions: ReadonlyMap<number, ObstructionKind>;
  /** 1 where the edge is neither private nor obstructed. */
  openEdges: Uint8Array;
  throughEdges: Uint8Array;
  firstZooms: Uint8Array;
  strokes: Iterable<Stroke>;
}

export function buildRoadHierarchy(network: RoadNetwork): RoadHierarchy {
  const obstructions = findObstructions(network);
  const openEdges = Uint8Array.from(network.ways, ({ access }, edge) =>
    Number(access !== 'private' && !obstructions.has(edge)),
  );
  const strokes = buildStrokes(network, openEdges);
  return {
    network,
    obstructions,
    openEdges,
    strokes,
    throughEdges: findThroughEdges(network, openEdges, strokes),
    firstZooms: computeFirstZooms(network, openEdges, strokes),
  };
}
