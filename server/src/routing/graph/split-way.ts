import type { Position } from '@saltbush/core/api/common';
import { interpolatePosition, measureLengthM } from '@saltbush/core/geo/line-steps';

/** How far from a barrier a vertex is added, at most a third of the way to its neighbour. */
const BARRIER_CLEARANCE_M = 3;

export interface Vertex {
  /** Null for a vertex added beside a barrier, which no other road shares. */
  osmNodeId: number | null;
  position: Position;
}

function createClearanceVertex(barrier: Vertex, neighbour: Vertex): Vertex {
  const fraction = Math.min(
    1 / 3,
    BARRIER_CLEARANCE_M / measureLengthM([barrier.position, neighbour.position]),
  );
  return { osmNodeId: null, position: interpolatePosition(barrier.position, neighbour.position, fraction) };
}

/**
 * Cuts the blocking barriers out of a way. Marking their nodes is not enough: a stop that snaps to
 * the barrier's node could be entered from one side and left from the other.
 */
export function splitAtBarriers(
  vertices: readonly Vertex[],
  isBlocking: (vertex: Vertex) => boolean,
): Vertex[][] {
  const sections: Vertex[][] = [[]];
  for (const [index, vertex] of vertices.entries()) {
    if (!isBlocking(vertex)) {
      sections.at(-1)?.push(vertex);
      continue;
    }
    const [previous, next] = [vertices[index - 1], vertices[index + 1]];
    if (previous) sections.at(-1)?.push(createClearanceVertex(vertex, previous));
    if (next) sections.push([createClearanceVertex(vertex, next)]);
  }
  return sections.filter((section) => section.length >= 2);
}

/** Adds a vertex on each side of a ford or a restricted gate, so that its hazard covers only a few metres of road. */
export function isolateHazards(vertices: readonly Vertex[], isHazard: (vertex: Vertex) => boolean): Vertex[] {
  return vertices.flatMap((vertex, index) => {
    if (!isHazard(vertex)) return vertex;
    const [before, after] = [vertices[index - 1], vertices[index + 1]].map(
      (neighbour) => neighbour && createClearanceVertex(vertex, neighbour),
    );
    return [before, vertex, after].filter((item) => item !== undefined);
  });
}
