import type { PhotoSize } from '@saltbush/core/api/photos';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../runtime/context';
import { downloadPhoto } from './files';
import { type GalleryPhoto, getLocalUri, isOwnTripPhoto } from './gallery-photo';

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
