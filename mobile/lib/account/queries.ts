import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { useLocalQuery } from '../runtime/use-local-query';
import { deleteAccount, resolveDeletedAccount, signOut } from './sign-out';
import { listUnsyncedItems, UNSYNCED_TABLE_NAMES } from './unsynced-items';

export function useUnsyncedItems(excludedTripId?: string): UseQueryResult<string[]> {
  return useLocalQuery({
    queryKey: ['unsyncedItems', excludedTripId],
    tableNames: UNSYNCED_TABLE_NAMES,
    read: (executor) => listUnsyncedItems(executor, excludedTripId),
  });
}

export function useSignOut(): UseMutationResult<void, Error, { removesData: boolean }> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (options) => signOut(runtime, options),
    onSuccess: (_result, { removesData }) =>
      runtime.feedback.showToast({
        message: removesData ? 'Signed out, and your data is off this device' : 'Signed out',
      }),
  });
}

export function useDeleteAccount(userId: string): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => deleteAccount(runtime, userId) });
}

export function useResolveDeletedAccount(userId: string): UseMutationResult<void, Error, 'erase' | 'keep'> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (choice) => resolveDeletedAccount(runtime, userId, choice),
    onSuccess: (_result, choice) =>
      runtime.feedback.showToast({
        message: choice === 'keep' ? 'Your trips stay on this device' : 'Erased from this device',
      }),
  });
}
