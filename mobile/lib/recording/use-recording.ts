import type { MapOverlay } from '@saltbush/core/map-style/types';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { playHaptic } from '../feedback/haptics';
import { offerBackgroundAccess, requestLocationAccess } from '../location/request-access';
import { useRuntime } from '../runtime/context';
import { getTimestamp } from '../runtime/runtime';
import { useClock } from '../runtime/use-clock';
import { useLocalQuery } from '../runtime/use-local-query';
import { endRemoteRecordings, type TripHeader } from '../trips/repository';
import { createTrackOverlay } from '../trips/track-overlay';
import { deleteTrip } from './delete-trip';
import { getRecorder } from './recorder';
import { computeLiveStatistics, type LiveStatistics, type RecordingSession } from './recording-session';
import { type ActiveRecording, readActiveRecording } from './repository';

const CLOCK_INTERVAL_MS = 1_000;

/** Changes with every fix. */
export function useRecordingSession(): RecordingSession | null {
  return useStore(getRecorder(useRuntime()).store);
}

/** Changes only when the recording starts, pauses, resumes or stops. */
export function useActiveRecording(): Pick<RecordingSession, 'tripId' | 'status'> | null {
  return useStore(
    getRecorder(useRuntime()).store,
    useShallow((session) => session && { tripId: session.tripId, status: session.status }),
  );
}

export function useLiveStatistics(session: RecordingSession): LiveStatistics {
  return computeLiveStatistics(session, useClock(CLOCK_INTERVAL_MS));
}

/** The recording in the database, which the recorder may not have restored yet. */
export function useStoredRecording(): UseQueryResult<ActiveRecording | null> {
  return useLocalQuery({
    queryKey: ['storedRecording'],
    tableNames: ['activeRecording'],
    read: readActiveRecording,
  });
}

export function useRecordingOverlays(): MapOverlay[] {
  const { lines, tail } = useRecordingSession()?.track ?? {};
  return [
    useMemo(() => createTrackOverlay('recording', lines ?? []), [lines]),
    useMemo(() => createTrackOverlay('recording-tail', tail ? [tail] : []), [tail]),
  ];
}

/** Requests location access, records into the trip from `getTripId` or a new one, and opens the Recording screen. */
export function useStartRecording(
  getTripId?: () => Promise<string | undefined> | string,
): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  const router = useRouter();
  return useMutation({
    async mutationFn() {
      if (!(await requestLocationAccess(runtime, 'recording'))) return;
      await offerBackgroundAccess(runtime);
      await getRecorder(runtime).startRecording(await getTripId?.());
      playHaptic('impact');
      router.navigate('/recording');
    },
  });
}

export function useTogglePause(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  const recorder = getRecorder(runtime);
  return useMutation({
    async mutationFn() {
      playHaptic('selection');
      if (recorder.store.getState()?.status === 'recording') await recorder.pauseRecording();
      else if (await requestLocationAccess(runtime, 'recording')) await recorder.resumeRecording();
    },
  });
}

/** Resolves to the completed trip's id. */
export function useStopRecording(): UseMutationResult<string | null, Error, void> {
  const recorder = getRecorder(useRuntime());
  return useMutation({ mutationFn: () => recorder.stopRecording(), onSuccess: () => playHaptic('impact') });
}

/** Requests confirmation. */
export function useEndRemoteRecordings(tripId: string): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await runtime.feedback.requestConfirmation({
        title: 'Mark this trip completed?',
        message:
          'Do this if the device that was recording it is lost or broken. Anyone with its link will see it as completed. If that device is still recording, the trip reopens when it next has signal.',
        confirmLabel: 'Mark completed',
      });
      if (isConfirmed) await endRemoteRecordings(runtime.database, tripId, getTimestamp(runtime));
    },
  });
}

/** Requests confirmation. `onDeleting` runs after the confirmation and before the deletion. */
export function useDeleteTrip(onDeleting?: () => void): UseMutationResult<void, Error, TripHeader> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn({ id, name }) {
      const isActive = getRecorder(runtime).store.getState()?.tripId === id;
      const isConfirmed = await runtime.feedback.requestConfirmation({
        title: isActive ? 'Stop and delete this trip?' : 'Delete this trip?',
        message: `“${name}” goes with its tracks, waypoints, photos and notes. You can restore it from Recently deleted for 30 days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDeleting?.();
      await deleteTrip(runtime, id);
    },
  });
}
