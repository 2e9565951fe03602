import type { TrackSummary } from '@saltbush/core/trips/track-summary';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { getTimestamp } from '../runtime/runtime';
import {
  createTrip,
  listTrips,
  readTrip,
  requireTrip,
  type StoredTrip,
  type TripChanges,
  type TripHeader,
  updateTrip,
} from './repository';
import { readTrackSummary, readTripStatistics } from './track-repository';

const MIN_REFRESH_INTERVAL_MS = 1_000;
const REFRESH_INTERVAL_MS_PER_POINT = 0.1;
const SUMMARY_CACHE_TIME_MS = 10_000;

export function useTrips(): UseQueryResult<TripHeader[]> {
  return useLocalQuery({ queryKey: ['trips'], tableNames: ['trips'], read: listTrips });
}

export function useTrip(tripId: string): UseQueryResult<StoredTrip | null> {
  return useLocalQuery({
    queryKey: ['trip', tripId],
    tableNames: ['trips'],
    read: (database) => readTrip(database, tripId),
  });
}

/**
 * Read whenever `enabled` becomes true. While points keep arriving it is read again at an interval that
 * grows with the trip, which keeps the cost per point constant.
 */
export function useTrackSummary(tripId: string, enabled: boolean): UseQueryResult<TrackSummary> {
  const { database } = useRuntime();
  const { data: latestStatistics } = useLocalQuery({
    queryKey: ['tripStatistics', tripId],
    tableNames: ['recordingSegments'],
    read: (executor) => readTripStatistics(executor, tripId),
    enabled,
  });
  return useQuery({
    queryKey: ['local', 'trackSummary', tripId],
    queryFn: () => readTrackSummary(database, tripId),
    refetchInterval({ state }) {
      const pointCount = state.data?.statistics.pointCount ?? 0;
      const isOutdated = pointCount !== latestStatistics?.pointCount;
      return isOutdated && MIN_REFRESH_INTERVAL_MS + pointCount * REFRESH_INTERVAL_MS_PER_POINT;
    },
    enabled,
    staleTime: 0,
    gcTime: SUMMARY_CACHE_TIME_MS,
  });
}

/** Takes a name and resolves to the new trip's id. */
export function useCreateTrip(): UseMutationResult<string, Error, string> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(name) {
      const id = runtime.services.createId();
      await createTrip(runtime.database, { id, name }, getTimestamp(runtime));
      return id;
    },
  });
}

export function useUpdateTrip(tripId: string): UseMutationResult<void, Error, TripChanges> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (changes) => updateTrip(runtime.database, tripId, changes, getTimestamp(runtime)),
  });
}

/** Takes a function of the stored notes, which sync can change while an editor is open. */
export function useUpdateTripNotes(
  tripId: string,
): UseMutationResult<void, Error, (notes: string) => string> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (computeNotes) =>
      runtime.database.runTransaction(async (transaction) => {
        const { notes } = await requireTrip(transaction, tripId);
        await updateTrip(transaction, tripId, { notes: computeNotes(notes) }, getTimestamp(runtime));
      }),
  });
}
