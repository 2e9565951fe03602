import { LIMITS } from '@saltbush/core/api/limits';
import { type Route, type RouteRequest, routeRequestSchema, routeSchema } from '@saltbush/core/api/routing';
import { formatIsoDate } from '@saltbush/core/format/dates';
import { DISTANCE_LIMIT_MESSAGE } from '@saltbush/core/routing/engine/router';
import { isLegRequested, type PlanOptions } from '@saltbush/core/routing/plan';
import { getRemainingSchedule } from '@saltbush/core/routing/plan-days';
import { rerouteChangedLegs, type RoutedRequest } from '@saltbush/core/routing/reroute';
import { omitDerivedText } from '@saltbush/core/routing/warning-text';
import { ApiError, isTransientError, NetworkError } from '../api/errors';
import { listOwnConditions } from '../conditions/reports';
import { readProfile } from '../profile/repository';
import type { Runtime } from '../runtime/runtime';
import { calculateDeviceRoute } from './device-router';

/** The server's response time after which the device starts to route too. */
export const SLOW_RESPONSE_MS = 3_000;

/** Older legs could predate a closure, so they are not reused. */
const LEG_CACHE_LIFETIME_MS = 1_800_000;

/** The latest route of a plan that is being edited, and the time at which its oldest leg was routed. */
export interface LegCache {
  latest: (RoutedRequest & { routedAtMs: number }) | null;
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

/**
 * The server has every road, so a routing error or an unrouted leg from the device is used only after the server
 * request fails.
 */
async function raceRouters(runtime: Runtime, request: RouteRequest, signal: AbortSignal): Promise<Route> {
  const response = fetchRoute(runtime, request, signal);
  const serverRoute = response.catch(ignoreTransientError);
  const timeout = new Promise<null>((resolve) => {
    const timer = setTimeout(() => resolve(null), SLOW_RESPONSE_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
  });
  const routeBeforeTimeout = await Promise.race([serverRoute, timeout]);
  if (routeBeforeTimeout) return routeBeforeTimeout;

  const deviceRoute = calculateDeviceRoute(runtime, request, signal);
  const firstCompleteRoute = await Promise.race([
    serverRoute,
    deviceRoute.then(
      (route) =>
        route?.legs.every((leg, index) => !leg.isUnrouted || !isLegRequested(request, index))
          ? route
          : serverRoute,
      () => serverRoute,
    ),
  ]);
  return firstCompleteRoute ?? (await deviceRoute) ?? response;
}

async function calculateRoute(runtime: Runtime, request: RouteRequest, signal?: AbortSignal): Promise<Route> {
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

/**
 * Routes `options` for the traveller's vehicle: on the server, or on downloaded roads when the server is unreachable,
 * failing or slow. Rejects with an ApiError of status 422 when either finds no route, and with the server's error
 * when the device has no roads for any leg. With `cache`, only the changed legs are routed.
 */
export async function findRoute(
  runtime: Runtime,
  options: PlanOptions,
  signal?: AbortSignal,
  cache: LegCache = { latest: null },
): Promise<Route> {
  const nowMs = runtime.services.getTimeMs();
  // Parsing strips what routing does not need, such as the rest of the profile and the stops' notes.
  const request = routeRequestSchema.parse({
    ...options,
    ...getRemainingSchedule(options, formatIsoDate(nowMs)),
    vehicle: await readProfile(runtime.database),
    ownConditions: await listOwnConditions(runtime.database),
  });
  const previous =
    cache.latest && nowMs - cache.latest.routedAtMs < LEG_CACHE_LIFETIME_MS ? cache.latest : null;
  let failure: unknown;
  const route = await rerouteChangedLegs(request, previous, (partialRequest) =>
    calculateRoute(runtime, partialRequest, signal).catch((error: unknown) => {
      failure = error;
      // A device route may have unrouted legs, so its other legs are kept when the changed ones have no roads.
      if (!previous?.route?.deviceData) throw error;
      return ignoreTransientError(error);
    }),
  );
  if (!route) throw failure;
  if (route.distanceM > LIMITS.routeDistanceM)
    throw new ApiError(422, { code: 'route_too_long', message: DISTANCE_LIMIT_MESSAGE });
  cache.latest = { ...request, route, routedAtMs: previous?.routedAtMs ?? nowMs };
  return route;
}
