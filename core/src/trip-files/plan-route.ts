import { sharedPlanSchema } from '../api/sharing';
import { toLatLon } from '../geo/distance';
import { decodePlan, encodePlan, type Plan } from '../routing/plan';
import { simplifyLine } from '../trips/simplify';
import { createFileWaypoint, type FileRoute, type FileWaypoint } from './trip-document';

const ROUTE_TOLERANCE_M = 10;
/** Files hold seven decimal places. */
const ROUNDING_ERROR_DEG = 1e-6;

/** The named stops, with the road's shape between them so that another device does not choose its own roads. */
export function listRoutePoints({ stops, route }: Plan): FileWaypoint[] {
  return stops.flatMap((stop, legIndex) => {
    const leg = route?.legs[legIndex];
    const roadLine =
      leg && leg.distanceM > 0 ? route.geometry.coordinates.slice(leg.startIndex, leg.endIndex + 1) : [];
    const shapePoints = simplifyLine(roadLine, ROUTE_TOLERANCE_M).map((position) =>
      createFileWaypoint(toLatLon(position)),
    );
    return [createFileWaypoint(stop, { name: stop.label }), ...shapePoints];
  });
}

/** A stop at Home or at a waypoint becomes a plain point, since neither is the importer's. */
export function formatPlanJson(plan: Plan): string {
  const stops = plan.stops.map((stop) =>
    stop.kind === 'home' || stop.kind === 'waypoint'
      ? { ...stop, kind: 'point' as const, refId: undefined }
      : stop,
  );
  return JSON.stringify(encodePlan({ ...plan, stops }));
}

/** Null unless `route` holds a valid plan and still passes that plan's stops: another app may have edited it. */
export function readEmbeddedPlan({ planJson, stops, shape }: FileRoute): Plan | null {
  let plan: Plan;
  try {
    plan = decodePlan(sharedPlanSchema.parse(JSON.parse(planJson)));
  } catch {
    return null;
  }
  const passesEveryStop = plan.stops.every(({ lat, lon }) =>
    shape.some((point) => Math.abs(point.lat - lat) + Math.abs(point.lon - lon) < ROUNDING_ERROR_DEG),
  );
  return passesEveryStop && stops.filter((stop) => stop.name).length <= plan.stops.length ? plan : null;
}
