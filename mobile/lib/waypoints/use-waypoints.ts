import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { getTimestamp } from '../runtime/runtime';
import {
  createWaypoint,
  listWaypoints,
  type NewWaypoint,
  readWaypoint,
  type SavedWaypoint,
  updateWaypoint,
  type WaypointChanges,
} from './repository';

const TABLE_NAMES = ['waypoints', 'trips'];

/** Every waypoint, or those of `tripId`. */
export function useWaypoints(tripId?: string): UseQueryResult<SavedWaypoint[]> {
  return useLocalQuery({
    queryKey: ['waypoints', tripId],
    tableNames: TABLE_NAMES,
    read: (database) => listWaypoints(database, tripId),
  });
}

export function useWaypoint(id: string): UseQueryResult<SavedWaypoint | null> {
  return useLocalQuery({
    queryKey: ['waypoint', id],
    tableNames: TABLE_NAMES,
    read: (database) => readWaypoint(database, id),
  });
}

/** Returns a function that requests confirmation and then deletes. */
export function useDeleteWaypoint(): (waypoint: SavedWaypoint) => void {
  const runtime = useRuntime();
  const { database, feedback } = runtime;

  async function deleteWaypoint({ id, name }: SavedWaypoint): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Delete waypoint?',
      message: `“${name}” will be removed from all your devices.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateWaypoint(database, id, { deleted: true }, getTimestamp(runtime));
    feedback.showToast({ message: 'Waypoint deleted' });
  }
  return (waypoint) => void deleteWaypoint(waypoint).catch(feedback.showError);
}

export type WaypointDraft = Omit<NewWaypoint, 'id'> & { id?: string };

interface WaypointEdit {
  id: string;
  changes: WaypointChanges;
}

/** Creates or edits a waypoint, and resolves to its id. */
export function useSaveWaypoint(): UseMutationResult<string, Error, WaypointDraft | WaypointEdit> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(input) {
      const { id = runtime.services.createId() } = input;
      if ('changes' in input)
        await updateWaypoint(runtime.database, id, input.changes, getTimestamp(runtime));
      else await createWaypoint(runtime.database, { ...input, id }, getTimestamp(runtime));
      return id;
    },
    onSuccess: () => runtime.feedback.showToast({ message: 'Waypoint saved', tone: 'success' }),
  });
}
