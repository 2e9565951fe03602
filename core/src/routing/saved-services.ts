import type { LatLon } from '../api/common';
import type { PoiDetails } from '../api/pois';
import { type Route, type RouteService, SERVICE_RADIUS_M } from '../api/routing';
import { computeBbox, containsPoint, padBbox } from '../geo/bbox';
import { measureDistanceM, METRES_PER_DEGREE, toLatLon } from '../geo/distance';
import { listLineSteps, projectOntoStep } from '../geo/line-steps';
import { toServicePois } from './engine/routing-data';
import { sliceGeometry } from './segments';

type Pass = Pick<RouteService, 'routeDistanceM' | 'offsetM'>;

/** The nearest point of each pass of `route` within SERVICE_RADIUS_M of `point`. */
function listPasses(route: Route, point: LatLon): Pass[] {
  const passes: Pass[] = [];
  let pass: Pass | null = null;
  let endM = 0;
  for (const segment of route.segments) {
    const segmentStartM = endM;
    endM += segment.distanceM;
    const start = route.geometry.coordinates[segment.startIndex];
    const reachM = segment.distanceM + SERVICE_RADIUS_M;
    // The latitude test spares most segments a haversine.
    if (!start || Math.abs(start[1] - point.lat) * METRES_PER_DEGREE > reachM) continue;
    if (measureDistanceM(toLatLon(start), point) > reachM) continue;
    const steps = listLineSteps(sliceGeometry(route, segment), segment.distanceM);
    for (const { from, to, startM, lengthM } of steps) {
      const { fraction, offsetM } = projectOntoStep(point, from, to);
      if (offsetM < (pass?.offsetM ?? SERVICE_RADIUS_M)) {
        if (!pass) passes.push((pass = { routeDistanceM: 0, offsetM: 0 }));
        pass.routeDistanceM = Math.round(segmentStartM + startM + lengthM * fraction);
        pass.offsetM = Math.round(offsetM);
      }
      if (measureDistanceM(toLatLon(to), point) > SERVICE_RADIUS_M) pass = null;
    }
  }
  return passes;
}

/** The services of a saved `route`, with those of `editedPois` added, moved, changed or removed. */
export function updateRouteServices(route: Route, editedPois: readonly PoiDetails[]): RouteService[] {
  if (editedPois.length === 0) return route.services;
  const bbox = padBbox(computeBbox(route.geometry.coordinates)!, SERVICE_RADIUS_M);
  const editedServices = editedPois
    .filter((poi) => containsPoint(bbox, poi))
    .flatMap(toServicePois)
    .flatMap((service) => {
      const savedPasses = route.services.filter(
        ({ poiId, category, lat, lon }) =>
          poiId === service.poiId &&
          category === service.category &&
          lat === service.lat &&
          lon === service.lon,
      );
      return (savedPasses.length > 0 ? savedPasses : listPasses(route, service)).map(
        ({ routeDistanceM, offsetM }) => ({ ...service, routeDistanceM, offsetM }),
      );
    });
  const editedIds = new Set(editedPois.map(({ id }) => id));
  return [...route.services.filter(({ poiId }) => !editedIds.has(poiId)), ...editedServices].sort(
    (first, second) => first.routeDistanceM - second.routeDistanceM,
  );
}
