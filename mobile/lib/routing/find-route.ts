import { type Route, type RouteRequest, routeRequestSchema, routeSchema } from '@saltbush/core/api/routing';
import { formatIsoDate } from '@saltbush/core/format/dates';
import type { PlanOptions } from '@saltbush/core/routing/plan';
import { omitDerivedText } from '@saltbush/core/routing/warning-text';
import { isTransientError, NetworkError } from '../api/errors';
import { listOwnConditions } from '../conditions/reports';
import { readProfile } from '../profile/repository';
import type { Runtime } from '../runtime/runtime';
import { calculateDeviceRoute } from './device-router';

/** How long the server has to answer before the device starts to route too. */
export const SLOW_RESPONSE_MS = 3_000;

/** A departure date that has passed means today, so that an old plan is checked against current closures. */
export function resolveDepartureDate(departureDate: string | null, nowMs: number): string {
  const today = formatIsoDate(nowMs);
  return departureDate && departureDate > today ? departureDate : today;
}

async function fetchRoute(
  { api, connectivity }: Runtime,
  body: RouteRequest,
  signal: AbortSignal,
): Promise<Route> {
  if (!connectivity.store.getState().isOnline) throw new NetworkError();
  return api.requestJson('/route', routeSchema, { body, signal });
}

function ignoreTransientError(error: unknown): null {
  if (isTransientError(error)) return null;
  throw error;
}

/** The server has every road, so a refusal or an unrouted leg on the device stands only once the server has failed. */
async function raceRouters(runtime: Runtime, request: RouteRequest, signal: AbortSignal): Promise<Route> {
  const response = fetchRoute(runtime, request, signal);
  const serverRoute = response.catch(ignoreTransientError);
  const timeout = new Promise<null>((resolve) => {
    const timer = setTimeout(() => resolve(null), SLOW_RESPONSE_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
  });
  const promptRoute = await Promise.race([serverRoute, timeout]);
  if (promptRoute) return promptRoute;

  const deviceRoute = calculateDeviceRoute(runtime, request, signal);
  const firstCompleteRoute = await Promise.race([
    serverRoute,
    deviceRoute.then(
      (route) => (route?.legs.every((leg) => !leg.isUnrouted) ? route : serverRoute),
      () => serverRoute,
    ),
  ]);
  return firstCompleteRoute ?? (await deviceRoute) ?? response;
}

/**
 * Routes `options` for the traveller's vehicle: on the server, or on downloaded roads when the server is
 * unreachable, failing or slow. Rejects with an ApiError of status 422 for a refusal by either, and with the
 * server's error when the device has no roads for any leg.
 */
export async function findRoute(
  runtime: Runtime,
  options: PlanOptions,
  signal?: AbortSignal,
): Promise<Route> {
  // Parsing strips what routing does not need, such as the rest of the profile.
  const request = routeRequestSchema.parse({
    ...options,
    departureDate: resolveDepartureDate(options.departureDate, runtime.services.getTimeMs()),
    vehicle: await readProfile(runtime.database),
    ownConditions: await listOwnConditions(runtime.database),
  });
  const controller = new AbortController();
  const abortRouters = (): void => controller.abort();
  if (signal?.aborted) abortRouters();
  signal?.addEventListener('abort', abortRouters);
  try {
    const route = await raceRouters(runtime, request, controller.signal);
    return { ...route, warnings: route.warnings.map(omitDerivedText) };
  } finally {
    abortRouters();
    signal?.removeEventListener('abort', abortRouters);
  }
}
