import { formatDate } from '@saltbush/core/format/dates';
import { type ReactElement, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../lib/auth/use-session';
import { useBackHandler } from '../../lib/navigation/use-back-handler';
import {
  type GalleryPhoto,
  getImageRequest,
  isOwnTripPhoto,
  toImageSource,
} from '../../lib/photos/gallery-photo';
import { useDeletePhoto, useDownloadedPhoto } from '../../lib/photos/queries';
import { useRuntime } from '../../lib/runtime/context';
import type { PublicSubmission } from '../../lib/submissions/queries';
import { useTheme } from '../../lib/theme/theme';
import { SPACING } from '../../lib/theme/tokens';
import { StatusBadge } from '../submissions/StatusBadge';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { describePhotoProblem, getBadgeStatus } from './photo-status';

export interface GalleryProps {
  photos: readonly GalleryPhoto[];
  /** Hides moderation statuses, for a trip that is not shared. */
  isPrivate?: boolean;
  onReport?: (submission: PublicSubmission) => void;
}

interface Props extends GalleryProps {
  initialIndex: number;
  onClose: () => void;
}

function FullSizeDownload({ photo }: { photo: GalleryPhoto }): ReactElement | null {
  const { isMissing, isError } = useDownloadedPhoto(photo, 'full');
  return isMissing ? (
    <Text variant="small" color="onMapControlSecondary">
      {isError ? 'Full size needs a connection' : 'Loading full size…'}
    </Text>
  ) : null;
}

export function PhotoGallery({ isPrivate, onReport, initialIndex, onClose, ...props }: Props): ReactElement {
  const { PhotoViewer, apiUrl } = useRuntime().services;
  const { token } = useSession();
  const insets = useSafeAreaInsets();
  const barStyle = {
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
    backgroundColor: useTheme().colors.photoScrim,
  };
  const deletePhoto = useDeletePhoto();
  useBackHandler(onClose);
  // The order is fixed, so that a refetch cannot change which photo the Delete button applies to.
  const [initialPhotos] = useState(props.photos);
  const photos = useMemo(() => {
    const currentPhotos = new Map(props.photos.map((photo) => [photo.id, photo]));
    return initialPhotos.map((photo) => currentPhotos.get(photo.id) ?? photo);
  }, [initialPhotos, props.photos]);
  // A trip photo shows as its thumbnail until FullSizeDownload has stored it.
  const sources = useMemo(
    () =>
      photos.map((photo) =>
        toImageSource(getImageRequest(photo, isOwnTripPhoto(photo) ? 'thumbnail' : 'full', apiUrl, token)),
      ),
    [photos, apiUrl, token],
  );

  function renderHeader(index: number): ReactElement {
    return (
      <Row justify="space-between" padding="md" style={{ ...barStyle, paddingTop: insets.top + SPACING.md }}>
        <Text variant="heading" color="onAccent">{`${index + 1} of ${photos.length}`}</Text>
        <IconButton icon="close" label="Close" variant="floating" onPress={onClose} />
      </Row>
    );
  }

  function renderFooter(index: number): ReactElement | null {
    const photo = photos[index];
    if (!photo) return null;
    const status = getBadgeStatus(photo, isPrivate);
    const { id, ownerId, authorName } = photo;
    const reportPhoto =
      onReport && ownerId && authorName
        ? () => onReport({ id, author: { id: ownerId, name: authorName } })
        : null;
    const runAction = photo.isOwn ? () => deletePhoto(id) : reportPhoto;
    return (
      <Row gap="md" padding="lg" style={{ ...barStyle, paddingBottom: insets.bottom + SPACING.lg }}>
        <Column fill>
          <Row gap="sm">
            <Text variant="bodyStrong" color="onAccent" numberOfLines={1}>
              {photo.isOwn ? 'Your photo' : photo.authorName}
            </Text>
            {status && <StatusBadge status={status} />}
          </Row>
          <Text variant="small" color="onMapControlSecondary">
            {[formatDate(photo.takenAt), status && describePhotoProblem(photo)].filter(Boolean).join(' · ')}
          </Text>
          <FullSizeDownload photo={photo} />
        </Column>
        {runAction && (
          <IconButton
            icon={photo.isOwn ? 'trash-outline' : 'flag-outline'}
            label={photo.isOwn ? 'Delete photo' : 'Report photo'}
            variant="floating"
            onPress={() => {
              onClose();
              runAction();
            }}
          />
        )}
      </Row>
    );
  }

  return (
    <PhotoViewer
      sources={sources}
      initialIndex={initialIndex}
      renderHeader={renderHeader}
      renderFooter={renderFooter}
      onClose={onClose}
    />
  );
}
