import type { Position } from '@saltbush/core/api/common';
import type { Plan } from '@saltbush/core/routing/plan';
import { getPlanLine } from '@saltbush/core/routing/plan-lines';
import type { TrackSummary } from '@saltbush/core/trips/track-summary';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useTripPlan } from '../../lib/routing/use-trip-plan';
import { useTrackSummary } from '../../lib/trips/use-trips';

export interface TripGeometry {
  plan: Plan | null;
  /** Empty without a plan. */
  planLines: Position[][];
  track: TrackSummary;
}

/** A trip's plan and recordings, in the shape of a query. */
export function useTripGeometry(tripId: string): {
  data: TripGeometry | undefined;
  error: unknown;
  refetch: () => unknown;
} {
  const planQuery = useTripPlan(tripId);
  const trackQuery = useTrackSummary(tripId, useIsFocused());
  const [plan, track] = [planQuery.data, trackQuery.data];
  const planLines = useMemo(() => (plan ? [getPlanLine(plan)] : []), [plan]);
  return {
    data: useMemo(
      () => (plan !== undefined && track ? { plan, planLines, track } : undefined),
      [plan, planLines, track],
    ),
    error: planQuery.error ?? trackQuery.error,
    refetch: () => Promise.all([planQuery.refetch(), trackQuery.refetch()]),
  };
}
