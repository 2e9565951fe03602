import type { PhotoSize } from '@saltbush/core/api/photos';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { deletePhoto, downloadPhoto } from './files';
import { type GalleryPhoto, getLocalUri, isOwnTripPhoto } from './gallery-photo';
import { setUploadError } from './repository';
import { resumePhotoUploads, uploadQueuedPhotos } from './upload-queue';

/** Stores `size` of a trip photo from another of the traveller's devices, so that it shows again offline. */
export function useDownloadedPhoto(
  photo: GalleryPhoto,
  size: PhotoSize,
): { isMissing: boolean; isError: boolean } {
  const runtime = useRuntime();
  const isMissing = isOwnTripPhoto(photo) && !getLocalUri(photo, size);
  const { isError } = useQuery({
    queryKey: ['photoDownload', photo.id, size],
    queryFn: () => downloadPhoto(runtime, photo, size),
    enabled: isMissing,
  });
  return { isMissing, isError: isMissing && isError };
}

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

export function useRetryUploads(failedPhotos: readonly GalleryPhoto[]): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn() {
      for (const { id } of failedPhotos) await setUploadError(runtime.database, id, null);
      await resumePhotoUploads(runtime);
      await uploadQueuedPhotos(runtime);
    },
  });
}
