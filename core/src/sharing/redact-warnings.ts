import type { RouteWarning, WarningRoad } from '../api/route-warnings';
import { sumDistanceM } from '../routing/segments';
import type { ClippedSegment } from './clip-route';
import { intersectsZones, type PrivacyZone } from './privacy-zones';

interface RedactedRoute {
  parts: readonly ClippedSegment[];
  /** The new index of each original stop, or -1 for a hidden one. */
  stopIndexes: readonly number[];
}

/** Segments and warnings round their distances separately, so a hidden road can overlap a visible one by this much. */
const ROUNDING_TOLERANCE_M = 20;

/** Converts a distance along the original route to the visible distance before it. */
function createVisibleDistanceLookup(parts: readonly ClippedSegment[]): (distanceM: number) => number {
  let totalM = 0;
  const endDistancesM = parts.map((part) => (totalM += part.segment.distanceM));
  return (distanceM) => {
    // A binary search, because a plan is client data and can hold any number of warnings.
    let [low, high] = [0, parts.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((parts[middle]?.originalDistanceM ?? 0) <= distanceM) low = middle + 1;
      else high = middle;
    }
    const part = parts[low - 1];
    if (!part) return 0;
    const remainingM = Math.max(0, part.originalDistanceM + part.segment.distanceM - distanceM);
    return Math.round((endDistancesM[low - 1] ?? 0) - remainingM);
  };
}

/** Keeps only the parameters that describe visible roads and stops, with positions along the clipped route. */
export function redactWarnings(
  warnings: readonly RouteWarning[],
  { parts, stopIndexes }: RedactedRoute,
  zones: readonly PrivacyZone[],
): RouteWarning[] {
  const visibleTrackIds = new Set(parts.map((part) => part.segment.trackId));
  const visibleNames = new Set(parts.map((part) => part.segment.name));
  const getVisibleDistanceM = createVisibleDistanceLookup(parts);

  function redactRoad(road: WarningRoad): WarningRoad[] {
    const routeDistanceM = getVisibleDistanceM(road.routeDistanceM);
    const distanceM = getVisibleDistanceM(road.routeDistanceM + road.distanceM) - routeDistanceM;
    if (distanceM <= Math.min(ROUNDING_TOLERANCE_M, road.distanceM / 2)) return [];
    return [{ ...road, name: visibleNames.has(road.name) ? road.name : null, routeDistanceM, distanceM }];
  }

  return warnings.flatMap((warning): RouteWarning | [] => {
    const { code, kind, routeDistanceM, trackId, bbox } = warning;
    const position = routeDistanceM !== undefined && { routeDistanceM: getVisibleDistanceM(routeDistanceM) };
    if (code === 'closure_avoided')
      return { ...(bbox && !intersectsZones(bbox, zones) ? warning : { code }), ...position };
    if (trackId && !visibleTrackIds.has(trackId)) return [];
    // A published condition has a known position, which would show where the hidden part of the route runs.
    if (trackId) return { ...(bbox && intersectsZones(bbox, zones) ? { code } : warning), ...position };
    if (warning.stopIndex !== undefined) {
      const stopIndex = stopIndexes[warning.stopIndex] ?? -1;
      return stopIndex < 0 ? [] : { code, stopIndex, distanceM: warning.distanceM, ...position };
    }
    // Stored text can name any road, so only the code is kept.
    if (!warning.roads) return { code };
    const roads = warning.roads.flatMap(redactRoad);
    if (!roads[0]) return [];
    return { code, kind, routeDistanceM: roads[0].routeDistanceM, distanceM: sumDistanceM(roads), roads };
  });
}
