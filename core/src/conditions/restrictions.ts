import type { Position } from '../api/common';
import type { RoadCondition } from '../api/conditions';
import { toPosition } from '../geo/distance';
import { measureLengthM, sampleLine } from '../geo/line-steps';
import type { RestrictionExtent, RoadRestriction } from '../routing/engine/routing-data';
import { decodeTrackLines } from '../tracks/track-geometry';

/** A condition on no mapped road warns the routes that pass within this distance. */
export const NEARBY_RADIUS_M = 300;
const MAX_SAMPLES_PER_LINE = 200;

type RestrictingCondition = Pick<RoadCondition, 'id' | 'extent' | 'effect' | 'trackIds' | 'lat' | 'lon'> &
  Partial<RoadCondition>;

function listWarningPositions(line: Position[]): Position[] {
  const intervalCount = Math.min(
    MAX_SAMPLES_PER_LINE,
    1 + Math.floor(measureLengthM(line) / NEARBY_RADIUS_M),
  );
  return sampleLine(line, intervalCount).map(({ position }) => position);
}

function listExtents(condition: RestrictingCondition): RestrictionExtent[] {
  const { trackIds, polylines = [], isDirected, poiId, lat, lon } = condition;
  const tracks = trackIds.length > 0 && { trackIds, isExact: true };
  switch (condition.extent) {
    case 'track':
      return [{ kind: 'track', trackIds }];
    case 'section':
    case 'area':
      return [{ kind: 'section', lines: decodeTrackLines({ polylines }), isDirected, ...tracks }];
    case 'point':
      return [{ kind: 'point', position: toPosition(condition), ...tracks }];
    case 'station':
      return [{ kind: 'station', poiId, lat, lon }];
    case 'unmatched':
      return [toPosition(condition), ...decodeTrackLines({ polylines }).flatMap(listWarningPositions)].map(
        (position) => ({ kind: 'point', position, radiusM: NEARBY_RADIUS_M }),
      );
  }
}

/** The routing restrictions of `condition`. A cleared hazard has none. */
export function toRoadRestrictions(condition: RestrictingCondition): RoadRestriction[] {
  const { id, effect, maxWeightKg, hazard, authority, startsAt, endsAt, observedOn, isOwn } = condition;
  if (hazard && effect === 'open') return [];
  const isNearby = condition.extent === 'unmatched';
  // A warning names the road that the route is on, so the note names any other road or area.
  const isIndirect = isNearby || condition.extent === 'area';
  const note = [isIndirect && condition.roadName, condition.note].filter(Boolean).join(': ');
  return listExtents(condition).map((extent) => ({
    extent,
    effect,
    maxWeightKg,
    startsAt,
    endsAt,
    observedOn,
    note,
    conditionId: id,
    roadName: isIndirect ? undefined : (condition.roadName ?? undefined),
    hazard,
    authority: authority ?? undefined,
    isOwn,
    isNearby,
    isIndirect,
  }));
}
