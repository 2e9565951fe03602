import { formatCount } from '@saltbush/core/format/units';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useSession } from '../../lib/auth/use-session';
import type { GalleryPhoto } from '../../lib/photos/gallery-photo';
import { useRetryUploads } from '../../lib/photos/queries';
import { PHOTO_STORAGE_ERROR } from '../../lib/photos/upload-queue';
import { useSetting } from '../../lib/settings/use-setting';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

/** The upload progress of those `photos` that the server does not have yet, with a retry action. */
export function UploadStatus({ photos }: { photos: readonly GalleryPhoto[] }): ReactElement | null {
  const { token, lastUser } = useSession();
  const router = useRouter();
  const { isOnline } = useConnectivity();
  const { value: storageError } = useSetting(PHOTO_STORAGE_ERROR);
  const failedPhotos = photos.filter(({ uploadError }) => uploadError);
  const { mutate: retryUploads } = useRetryUploads(failedPhotos);
  const queuedCount = photos.filter(({ remoteKey }) => !remoteKey).length;
  const [batchSize, setBatchSize] = useState(queuedCount);
  if (queuedCount > batchSize || (queuedCount === 0 && batchSize > 0)) setBatchSize(queuedCount);

  if (!lastUser || queuedCount === 0) return null;
  if (!token) {
    return (
      <Notice
        icon="cloud-upload-outline"
        message={`${formatCount(queuedCount, 'photo')} will upload once you sign in.`}
        action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
      />
    );
  }
  const action = { label: 'Retry', onPress: retryUploads };
  if (storageError) {
    return (
      <Notice
        tone="warning"
        title={`${formatCount(queuedCount, 'photo')} waiting to upload`}
        message={`${storageError} Photos stay on this device until they can upload.`}
        action={isOnline ? action : undefined}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-upload-outline"
        message={`${formatCount(queuedCount, 'photo')} will upload when you have a connection.`}
      />
    );
  }
  if (failedPhotos[0]?.uploadError) {
    const title = `${formatCount(failedPhotos.length, 'photo')} didn’t upload`;
    return <Notice tone="error" title={title} message={failedPhotos[0].uploadError} action={action} />;
  }
  const uploadedCount = batchSize - queuedCount;
  return (
    <Column gap="xs">
      <Notice
        icon="cloud-upload-outline"
        message={`Uploading ${uploadedCount + 1} of ${batchSize}`}
        action={action}
      />
      <ProgressBar label="Photo upload" progress={uploadedCount / batchSize} />
    </Column>
  );
}
