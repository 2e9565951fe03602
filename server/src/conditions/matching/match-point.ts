import type { Position } from '@saltbush/core/api/common';
import { measureAlignment } from '@saltbush/core/geo/line-steps';
import { isCarriagewayPair } from './match-line';
import { getRoadPosition, type RoadIndex, type RoadProjection } from './road-index';
import type { NameComparer } from './road-names';

const SNAP_RADII_M = { reported: 50, sameName: 150, unknownName: 25 };
/** Without a name to decide, a point is on neither of two crossing roads whose offsets differ by less. */
const MIN_OFFSET_MARGIN_M = 5;
/** A point is kept this far from a junction, so that the other roads there stay open. */
const JUNCTION_CLEARANCE_M = 20;

export interface PointMatch extends RoadProjection {
  position: Position;
}

function sortByOffset(projections: RoadProjection[]): RoadProjection[] {
  return projections.sort((first, second) => first.offsetM - second.offsetM);
}

function toPointMatch(projection: RoadProjection): PointMatch {
  const { road } = projection;
  const nextIndex = Math.max(
    1,
    road.junctionsM.findIndex((junctionM) => junctionM >= projection.alongM),
  );
  const [previousM, nextM] = [road.junctionsM[nextIndex - 1]!, road.junctionsM[nextIndex]!];
  const clearanceM = Math.min(JUNCTION_CLEARANCE_M, (nextM - previousM) / 2);
  const alongM = Math.min(nextM - clearanceM, Math.max(previousM + clearanceM, projection.alongM));
  return { ...projection, alongM, position: getRoadPosition(road, alongM) };
}

/** The road of a traveller's report: the track that their device chose, or else the nearest. */
export function snapReportedPoint(
  index: RoadIndex,
  position: Position,
  trackId: string | null | undefined,
): PointMatch | null {
  const projections = sortByOffset(index.listProjections(position, SNAP_RADII_M.reported));
  const nearest = projections.find(({ road }) => road.trackId === trackId) ?? projections[0];
  return nearest ? toPointMatch(nearest) : null;
}

function findUnambiguousRoad(projections: readonly RoadProjection[]): RoadProjection | undefined {
  const [nearest] = projections;
  if (!nearest || nearest.offsetM > SNAP_RADII_M.unknownName) return undefined;
  const hasCrossingRoad = projections.some(
    ({ road, step, offsetM }) =>
      road.trackId !== nearest.road.trackId &&
      offsetM - nearest.offsetM < MIN_OFFSET_MARGIN_M &&
      Math.abs(measureAlignment(step, nearest.step)) < Math.SQRT1_2,
  );
  return hasCrossingRoad ? undefined : nearest;
}

/**
 * The road of an official point, on both carriageways where it is divided. A point has no direction to confirm
 * a match, so a road of another name is never matched.
 */
export function matchPoint(index: RoadIndex, position: Position, compareName: NameComparer): PointMatch[] {
  const projections = sortByOffset(index.listProjections(position, SNAP_RADII_M.sameName));
  const nearest =
    projections.find(({ road }) => compareName(road) === 'same') ?? findUnambiguousRoad(projections);
  if (!nearest || compareName(nearest.road) === 'different') return [];
  const opposite = projections.find(
    (projection) =>
      isCarriagewayPair(nearest.road, projection) &&
      measureAlignment(projection.step, nearest.step) * projection.road.onewaySign * nearest.road.onewaySign <
        -Math.SQRT1_2,
  );
  return (opposite ? [nearest, opposite] : [nearest]).map(toPointMatch);
}
