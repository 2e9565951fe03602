import type { TrackStatistics } from '@saltbush/core/api/trips';
import type { TrackSummary } from '@saltbush/core/trips/track-summary';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useLocalQuery } from '../database/use-local-query';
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

const LINE_REFRESH_DELAY_MS = 1_500;
const MAX_LINE_REFRESH_DELAY_MS = 15_000;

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

export function useTripStatistics(tripId: string): UseQueryResult<TrackStatistics> {
  return useLocalQuery({
    queryKey: ['tripStatistics', tripId],
    tableNames: ['recordingSegments'],
    read: (database) => readTripStatistics(database, tripId),
  });
}

/** While points keep arriving, the summary is read again at intervals and not once per point. */
export function useTrackSummary(tripId: string): UseQueryResult<TrackSummary> {
  const { database } = useRuntime();
  const pointCount = useTripStatistics(tripId).data?.pointCount;
  const [debouncedPointCount = pointCount] = useDebounce(pointCount, LINE_REFRESH_DELAY_MS, {
    maxWait: MAX_LINE_REFRESH_DELAY_MS,
  });
  return useQuery({
    queryKey: ['local', 'trackSummary', tripId, debouncedPointCount],
    queryFn: () => readTrackSummary(database, tripId),
    enabled: debouncedPointCount !== undefined,
    placeholderData: (summary, query) => (query?.queryKey.includes(tripId) ? summary : undefined),
    staleTime: Infinity,
    gcTime: 0,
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
