import type { Position } from '@saltbush/core/api/common';
import { type Path, type PathEdge, POSITION_TOLERANCE_M } from './engine';
import type { Hazard } from '@saltbush/core/roads/hazards';
import { measureLengthM } from '@saltbush/core/geo/line-steps';
import { listSections, matchEdges, type Section } from './repository';
import type { RouteJob } from './route-job';

const KMH_PER_MPS = 3.6;

/** The driven part of a section. `hazards` holds only those that the route passes. */
export interface Stretch extends Section {
  positions: Position[];
  distanceM: number;
  durationS: number;
}

function mergeEdges(edges: PathEdge[]): PathEdge[] {
  const merged: PathEdge[] = [];
  for (const edge of edges) {
    const previous = merged.at(-1);
    if (previous?.sectionId === edge.sectionId) previous.endIndex = edge.endIndex;
    else merged.push({ ...edge });
  }
  return merged;
}

function isPassed({ position }: Hazard, positions: readonly Position[]): boolean {
  return !position || positions.some((vertex) => measureLengthM([vertex, position]) < POSITION_TOLERANCE_M);
}

/** Looks up the road of each edge of `path`, and rejects a path with any edge that is not a public road. */
export async function loadStretches({ database, map }: RouteJob, path: Path): Promise<Stretch[]> {
  const edges = mergeEdges(path.edges ?? (await matchEdges(database, map, path.positions)));
  const sections = await listSections(
    database,
    map,
    edges.map((edge) => edge.sectionId),
  );
  const sectionsById = new Map(sections.map((section) => [section.id, section]));
  return edges.flatMap(({ sectionId, startIndex, endIndex }) => {
    const section = sectionsById.get(sectionId);
    if (!section || section.access === 'private') {
      throw new Error(
        `Section ${sectionId} of the routing graph is not a public road of map version ${map.id}`,
      );
    }
    const positions = path.positions.slice(startIndex, endIndex + 1);
    const distanceM = measureLengthM(positions);
    // A path that ends at a junction can list an adjoining road that it does not enter.
    if (distanceM === 0) return [];
    return {
      ...section,
      positions,
      distanceM,
      durationS: (distanceM / section.speedKmh) * KMH_PER_MPS,
      hazards: section.hazards.filter((hazard) => isPassed(hazard, positions)),
    };
  });
}
