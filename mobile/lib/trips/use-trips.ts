import type { TrackSummary, TrackUsage } from '@saltbush/core/trips/track-summary';
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { getTimestamp } from '../runtime/runtime';
import { type LineChanges, type StoredLine, updateLine } from './line-repository';
import {
  createTrip,
  listDeletedTrips,
  listTrips,
  readTrip,
  requireTrip,
  type StoredTrip,
  type TripChanges,
  type TripHeader,
  updateTrip,
} from './repository';
import type { SectionOptions } from './section-repository';
import {
  readSegmentGroups,
  readTrackVersion,
  type StoredSegment,
  summarizeSegments,
} from './track-repository';

const MIN_REFRESH_INTERVAL_MS = 1_000;
const REFRESH_INTERVAL_MS_PER_POINT = 0.02;
const SUMMARY_CACHE_TIME_MS = 10_000;

export function useTrips(): UseQueryResult<TripHeader[]> {
  return useLocalQuery({ queryKey: ['trips'], tableNames: ['trips'], read: listTrips });
}

export function useDeletedTrips(): UseQueryResult<TripHeader[]> {
  const { getTimeMs } = useRuntime().services;
  return useLocalQuery({
    queryKey: ['deletedTrips'],
    tableNames: ['trips'],
    read: (database) => listDeletedTrips(database, getTimeMs()),
  });
}

export function useTrip(tripId: string): UseQueryResult<StoredTrip | null> {
  return useLocalQuery({
    queryKey: ['trip', tripId],
    tableNames: ['trips'],
    read: (database) => readTrip(database, tripId),
  });
}

export interface TripTracks {
  /** Of every stored segment. */
  pointCount: number;
  recordedSegments: StoredSegment[];
  namedLines: StoredLine[];
  /** What was driven. */
  track: TrackSummary;
  /** All lines to follow. */
  lineSummary: TrackSummary;
}

/**
 * Read whenever `enabled` becomes true or a line changes. While points keep arriving it is read again at an
 * interval that grows with the trip, which keeps the cost per point constant.
 */
export function useTripTracks(
  tripId: string,
  usage: TrackUsage,
  enabled: boolean,
): UseQueryResult<TripTracks> {
  const { database } = useRuntime();
  const { data: version, isPending } = useLocalQuery({
    queryKey: ['trackVersion', tripId],
    tableNames: ['recordingSegments', 'tripLines'],
    read: (executor) => readTrackVersion(executor, tripId),
    enabled,
  });
  return useQuery({
    queryKey: ['local', 'tripTracks', tripId, usage, version?.lineVersion],
    async queryFn(): Promise<TripTracks> {
      const pointCount = (await readTrackVersion(database, tripId))?.pointCount ?? 0;
      const groups = await readSegmentGroups(database, tripId);
      const lineSegments = groups.namedLines.flatMap((line) => (line.isRecorded ? [] : line.segments));
      return {
        ...groups,
        pointCount,
        track: await summarizeSegments(database, groups.recordedSegments, { usage }),
        lineSummary: await summarizeSegments(database, lineSegments, { usage }),
      };
    },
    refetchInterval({ state }) {
      const pointCount = state.data?.pointCount ?? 0;
      return (
        pointCount !== version?.pointCount &&
        MIN_REFRESH_INTERVAL_MS + pointCount * REFRESH_INTERVAL_MS_PER_POINT
      );
    },
    enabled: enabled && !isPending,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: SUMMARY_CACHE_TIME_MS,
  });
}

/** `segments`, or one day of them, in more detail than a long trip has as a whole. */
export function useSegmentSummary(
  segments: StoredSegment[],
  options: SectionOptions,
): UseQueryResult<TrackSummary> {
  const { database } = useRuntime();
  const pointCount = segments.reduce((count, segment) => count + segment.pointCount, 0);
  const subject = JSON.stringify([segments[0]?.id, options]);
  return useQuery<TrackSummary>({
    queryKey: ['local', 'segmentSummary', subject, pointCount],
    queryFn: () => summarizeSegments(database, segments, options),
    placeholderData: (previous, query) => (query?.queryKey.includes(subject) ? previous : undefined),
    gcTime: SUMMARY_CACHE_TIME_MS,
  });
}

export function useUpdateLine(
  tripId: string,
): UseMutationResult<void, Error, { line: StoredLine } & LineChanges> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: ({ line, ...changes }) =>
      updateLine(runtime.database, tripId, line, changes, getTimestamp(runtime)),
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

/** Passes a trip to `onSelect`, after creating it when it has no `id`. */
export function useSelectTrip(
  onSelect: (trip: { id: string; name: string }) => unknown,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, { id?: string; name: string }> {
  const { mutateAsync: createNamedTrip } = useCreateTrip();
  return useMutation({
    mutationFn: async ({ id, name }) => onSelect({ id: id ?? (await createNamedTrip(name)), name }),
    onSuccess: () => onSuccess(),
  });
}

export function useUpdateTrip(tripId: string): UseMutationResult<void, Error, TripChanges> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (changes) => updateTrip(runtime.database, tripId, changes, getTimestamp(runtime)),
  });
}

/** Takes the id of a deleted trip. */
export function useRestoreTrip(): UseMutationResult<void, Error, string> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (tripId) => updateTrip(runtime.database, tripId, { deleted: false }, getTimestamp(runtime)),
    onSuccess: () => runtime.feedback.showToast({ message: 'Trip restored', tone: 'success' }),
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
