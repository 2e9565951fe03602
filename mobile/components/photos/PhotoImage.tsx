import type { PhotoSize } from '@saltbush/core/api/photos';
import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDownloadedPhoto } from '../../lib/photos/queries';
import { useConnectivity } from '../../lib/runtime/use-connectivity';
import { useSession } from '../../lib/auth/use-session';
import { type GalleryPhoto, getImageRequest, toImageSource } from '../../lib/photos/gallery-photo';
import { useRuntime } from '../../lib/runtime/context';
import { DURATIONS_MS } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';

interface Props {
  photo: GalleryPhoto;
  size: PhotoSize;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent. A failed load shows an icon, and is retried when connectivity changes. */
export function PhotoImage({ photo, size, contentFit = 'cover' }: Props): ReactElement | null {
  const download = useDownloadedPhoto(photo, size);
  const { uri, token } = getImageRequest(photo, size, useRuntime().services.apiUrl, useSession().token);
  const source = useMemo(() => toImageSource({ uri, token }), [uri, token]);
  const { isOnline } = useConnectivity();
  const attemptKey = `${uri} ${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  if (download.isError || failedAttemptKey === attemptKey) {
    return (
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name={isOnline ? 'image-outline' : 'cloud-offline-outline'} size={28} color="textTertiary" />
      </Column>
    );
  }
  if (download.isMissing) return null;
  return (
    <Image
      source={source}
      contentFit={contentFit}
      // A disk cache would keep a photo after it is rejected or its trip is unshared.
      cachePolicy="memory"
      transition={DURATIONS_MS.normal}
      accessibilityLabel={photo.authorName ? `Photo by ${photo.authorName}` : 'Photo'}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={StyleSheet.absoluteFill}
    />
  );
}
