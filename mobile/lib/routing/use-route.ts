import { toPosition } from '@saltbush/core/geo/distance';
import type { Plan, PlanOptions } from '@saltbush/core/routing/plan';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../runtime/context';
import { fetchRoute } from './fetch-route';

export interface RouteState {
  /** Null with fewer than two stops. Its `route` is null, so its legs are straight, while loading and after a failure. */
  plan: Plan | null;
  isLoading: boolean;
  /** Why there is no route: a NetworkError, or an ApiError whose message is written for the traveller. */
  error: Error | null;
  retry: () => void;
}

/** Routes `options`, which must be memoised, on each change and again on reconnecting. */
export function useRoute(options: PlanOptions | null): RouteState {
  const runtime = useRuntime();
  const routable = options && options.stops.length >= 2 ? options : null;
  const {
    data: route = null,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: [
      'route',
      routable?.stops.map(toPosition),
      routable?.profile,
      routable?.departureDate,
      routable?.allowedClosureIds,
    ],
    queryFn: routable ? ({ signal }) => fetchRoute(runtime, routable, signal) : skipToken,
    // A cached route could predate a closure.
    gcTime: 0,
  });
  const plan = useMemo(() => routable && { ...routable, route }, [routable, route]);
  return {
    plan,
    isLoading: isFetching && !route,
    error: route || isFetching ? null : error,
    retry: () => void refetch(),
  };
}
