import type { PhotoSize } from '@saltbush/core/api/photos';
import type { ImageSource } from '../services/photo-viewer';
import type { StoredPhoto } from './repository';

/** A photo from the device or from the server, as the gallery shows it. */
export interface GalleryPhoto extends Partial<
  Omit<StoredPhoto, 'fileName' | 'thumbnailFileName' | 'deleted'>
> {
  id: string;
  takenAt: string;
  remoteKey: string | null;
  localUri?: string | null;
  thumbnailUri?: string | null;
  authorName?: string;
  /** The device has its row, so the traveller can delete it. */
  isOwn?: boolean;
}

interface ImageRequest {
  uri: string;
  token: string | null;
}

export function isOwnTripPhoto({ isOwn, tripId }: GalleryPhoto): boolean {
  return Boolean(isOwn && tripId);
}

export function getLocalUri({ localUri, thumbnailUri }: GalleryPhoto, size: PhotoSize): string | null {
  return localUri ?? (size === 'thumbnail' ? thumbnailUri : null) ?? null;
}

/** Prefers the device's file. The session token is sent only for a photo that may not be public. */
export function getImageRequest(
  photo: GalleryPhoto,
  size: PhotoSize,
  apiUrl: string,
  token: string | null,
): ImageRequest {
  const { remoteKey, status, tripId } = photo;
  const localUri = getLocalUri(photo, size);
  if (localUri) return { uri: localUri, token: null };
  return {
    uri: `${apiUrl}/photos/${remoteKey}?size=${size}`,
    token: status === 'approved' && !tripId ? null : token,
  };
}

export function toImageSource({ uri, token }: ImageRequest): ImageSource {
  return token ? { uri, headers: { authorization: `Bearer ${token}` } } : { uri };
}
