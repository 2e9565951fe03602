import { COLLECTIONS } from '@saltbush/core/sync/collections';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { getSyncEngine, type SyncActivity } from './engine';
import {
  type AccountSyncStatus,
  dismissConflict,
  readAccountSyncStatus,
  readTripSyncStatus,
  type TripSyncStatus,
} from './status';

const STATUS_TABLES = [...COLLECTIONS, 'photos', 'recordingSegments', 'serverSegments', 'syncRejections'];

export function useSyncActivity(): SyncActivity {
  return useStore(getSyncEngine(useRuntime()).store);
}

export function useTripSyncStatus(tripId: string): TripSyncStatus | null | undefined {
  return useLocalQuery({
    queryKey: ['tripSyncStatus', tripId],
    tableNames: STATUS_TABLES,
    read: (database) => readTripSyncStatus(database, tripId),
    // Otherwise each write would queue a read for every row of a hidden trip list, ahead of the visible screen's.
    enabled: useIsFocused(),
  }).data;
}

export function useAccountSyncStatus(): AccountSyncStatus | undefined {
  return useLocalQuery({
    queryKey: ['accountSyncStatus'],
    tableNames: [...STATUS_TABLES, 'syncCursors'],
    read: readAccountSyncStatus,
  }).data;
}

export function useSyncNow(): UseMutationResult<void, Error, void> {
  const { runSync } = getSyncEngine(useRuntime());
  return useMutation({ mutationFn: () => runSync({ isManual: true }) });
}

export function useDismissConflict(tripId: string): UseMutationResult<void, Error, void> {
  const { database } = useRuntime();
  return useMutation({ mutationFn: () => dismissConflict(database, tripId) });
}
