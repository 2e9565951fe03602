import { type Route, type RouteRequest, routeSchema } from '@saltbush/core/api/routing';
import { formatIsoDate } from '@saltbush/core/format/dates';
import type { PlanOptions } from '@saltbush/core/routing/plan';
import { NetworkError } from '../api/errors';
import type { Runtime } from '../runtime/runtime';

/** A departure date that has passed means today, so that an old plan is checked against current closures. */
export function resolveDepartureDate(departureDate: string | null, nowMs: number): string {
  const today = formatIsoDate(nowMs);
  return departureDate && departureDate > today ? departureDate : today;
}

export async function fetchRoute(
  { api, connectivity, services }: Runtime,
  { stops, profile, departureDate, allowedClosureIds }: PlanOptions,
  signal?: AbortSignal,
): Promise<Route> {
  if (!connectivity.store.getState().isOnline) throw new NetworkError();
  const body: RouteRequest = {
    stops: stops.map(({ lat, lon, label }) => ({ lat, lon, label })),
    profile,
    departureDate: resolveDepartureDate(departureDate, services.getTimeMs()),
    allowedClosureIds,
  };
  return api.requestJson('/route', routeSchema, { body, signal });
}
