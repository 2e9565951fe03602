import type { RouteService } from '../api/routing';

/** A service is a key service when the next one of its kind is at least this far ahead. */
const MIN_KEY_GAP_M = 50_000;
/** Services this near to one another along the route are in one town. */
const CLUSTER_LENGTH_M = 8000;

/**
 * The last of `services` before each long gap between them, with the length of that gap. Of several in one town, it
 * is the one nearest to the route.
 */
export function findKeyServices(
  services: readonly RouteService[],
  routeDistanceM: number,
): Map<RouteService, number> {
  const gapsM = new Map<RouteService, number>();
  for (const [index, last] of services.entries()) {
    const nextM = services[index + 1]?.routeDistanceM ?? routeDistanceM;
    if (nextM - last.routeDistanceM < MIN_KEY_GAP_M) continue;
    const nearest = services
      .slice(0, index + 1)
      .filter((service) => last.routeDistanceM - service.routeDistanceM <= CLUSTER_LENGTH_M)
      .reduce((best, service) => (service.offsetM <= best.offsetM ? service : best));
    gapsM.set(nearest, nextM - nearest.routeDistanceM);
  }
  return gapsM;
}
