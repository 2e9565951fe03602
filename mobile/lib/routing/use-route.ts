import type { Route } from '@saltbush/core/api/routing';
import { vehicleSchema } from '@saltbush/core/api/vehicle';
import { losesRoutedLegs, type Plan, type PlanOptions } from '@saltbush/core/routing/plan';
import { type QueryFunctionContext, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { isTransientError } from '../api/errors';
import { useProfile } from '../profile/use-profile';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import { findRoute, type LegCache } from './find-route';

export const ROUTE_QUERY_KEY = 'route';

export interface RouteState {
  /** Null with fewer than two stops. Its `route` is null, so its legs are straight, while loading and after a failure. */
  plan: Plan | null;
  isLoading: boolean;
  /** Why there is no route: a NetworkError, or an ApiError whose message is written for the traveller. */
  error: Error | null;
  retry: () => void;
}

/** A stop's name and note do not change the route. */
function omitStopLabels(options: PlanOptions): object {
  return {
    ...options,
    stops: options.stops.map(({ label, kind, refId, note, isShapingPoint, ...stop }) => stop),
  };
}

/** When the server does not respond to a refresh, its route must not be replaced with a partial one from the device. */
async function refreshRoute(
  runtime: Runtime,
  options: PlanOptions,
  cache: LegCache,
  { client, queryKey, signal }: QueryFunctionContext,
): Promise<Route> {
  const { dataUpdateCount = 0, errorUpdateCount = 0 } = client.getQueryState(queryKey) ?? {};
  // The same options are routed again only to find new closures, which can be on any leg.
  if (dataUpdateCount + errorUpdateCount > 0) cache.latest = null;
  const route = await findRoute(runtime, options, signal, cache);
  const previous = client.getQueryData<Route>(queryKey);
  return previous && losesRoutedLegs({ route: previous }, route) ? previous : route;
}

/** Routes `options`, which must be memoised, on each change to them or to the vehicle, and on reconnecting. */
export function useRoute(options: PlanOptions | null): RouteState {
  const runtime = useRuntime();
  const { profile, isLoaded } = useProfile();
  const [cache] = useState<LegCache>({ latest: null });
  const routable = options && options.stops.length >= 2 ? options : null;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [ROUTE_QUERY_KEY, routable && omitStopLabels(routable), vehicleSchema.parse(profile)],
    queryFn: routable && isLoaded ? (context) => refreshRoute(runtime, routable, cache, context) : skipToken,
    // A cached route could predate a closure.
    gcTime: 0,
  });
  // A route is kept after a network error, but not after a routing error such as a new closure.
  const route = data && (!error || isTransientError(error)) ? data : null;
  const plan = useMemo(() => routable && { ...routable, route }, [routable, route]);
  return {
    plan,
    isLoading: isLoaded ? isFetching && !route : routable !== null,
    error: route || isFetching ? null : error,
    retry: () => void refetch(),
  };
}
