import type { Position } from '@saltbush/core/api/common';
import type { Plan } from '@saltbush/core/routing/plan';
import { getPlanLine } from '@saltbush/core/routing/plan-lines';
import type { TrackUsage } from '@saltbush/core/trips/track-summary';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useTripPlan } from '../../lib/routing/use-trip-plan';
import { type TripTracks, useTripTracks } from '../../lib/trips/use-trips';

export interface TripGeometry extends TripTracks {
  plan: Plan | null;
  /** The plan's line and the lines to follow. */
  plannedLines: Position[][];
}

/** A trip's plan, lines and recordings, in the shape of a query. */
export function useTripGeometry(
  tripId: string,
  usage: TrackUsage,
): { data: TripGeometry | undefined; error: unknown; refetch: () => unknown } {
  const planQuery = useTripPlan(tripId);
  const tracksQuery = useTripTracks(tripId, usage, useIsFocused());
  const [plan, tracks] = [planQuery.data, tracksQuery.data];
  const linesToFollow = tracks?.lineSummary.lines;
  const plannedLines = useMemo(
    () => [...(plan ? [getPlanLine(plan)] : []), ...(linesToFollow ?? [])],
    [plan, linesToFollow],
  );
  return {
    data: useMemo(
      () => (plan !== undefined && tracks ? { ...tracks, plan, plannedLines } : undefined),
      [plan, plannedLines, tracks],
    ),
    error: planQuery.error ?? tracksQuery.error,
    refetch: () => Promise.all([planQuery.refetch(), tracksQuery.refetch()]),
  };
}
