import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { deletePhoto } from './files';

/** Takes a photo id, and requests confirmation before deleting. */
export function useDeletePhoto(): (id: string) => void {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(id: string) {
      const isConfirmed = await runtime.feedback.requestConfirmation({
        title: 'Delete this photo?',
        message: 'It will be removed from Saltbush on all your devices. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deletePhoto(runtime, id);
      runtime.feedback.showToast({ message: 'Photo deleted' });
    },
  }).mutate;
}
