import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteOrphanedPhotoFiles } from '../photos/files';
import { useRuntime } from '../runtime/context';
import { signOut } from './sign-out';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => signOut(runtime) });
}

/** Deletes the account `userId` on the server, and only then its rows and photo files on this device. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(userId) {
      await runtime.api.requestNoContent('/account', { method: 'DELETE' });
      await runtime.session.removeAccount(userId);
      await deleteOrphanedPhotoFiles(runtime);
    },
    onSuccess: () => runtime.feedback.showToast({ message: 'Account deleted', tone: 'success' }),
  });
}
