import { formatDate } from '@saltbush/core/format/dates';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { GalleryPhoto } from '../../lib/photos/gallery-photo';
import { useDeletePhoto } from '../../lib/photos/queries';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { StatusBadge } from '../submissions/StatusBadge';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { describePhotoProblem, getBadgeStatus } from './photo-status';
import { PhotoGallery } from './PhotoGallery';
import { PhotoImage } from './PhotoImage';

/** The traveller's POI photos, each with its moderation status. */
export function OwnPhotoList({ photos }: { photos: readonly GalleryPhoto[] }): ReactElement {
  const styles = useStyles();
  const deletePhoto = useDeletePhoto();
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);
  return (
    <>
      <RowGroup>
        {photos.map((photo, index) => (
          <ListRow
            key={photo.id}
            title={photo.poiName ?? 'Photo'}
            subtitle={describePhotoProblem(photo) ?? formatDate(photo.takenAt)}
            leading={
              <View aria-hidden style={styles.thumbnail}>
                <PhotoImage photo={photo} size="thumbnail" />
              </View>
            }
            accessory={
              <IconButton
                icon="trash-outline"
                label="Delete photo"
                variant="inset"
                onPress={() => deletePhoto(photo.id)}
              />
            }
            onPress={() => setGalleryIndex(index)}
          >
            <Row style={styles.status}>
              <StatusBadge status={getBadgeStatus(photo) ?? 'approved'} />
            </Row>
          </ListRow>
        ))}
      </RowGroup>
      {galleryIndex !== null && (
        <PhotoGallery photos={photos} initialIndex={galleryIndex} onClose={() => setGalleryIndex(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: 76,
    height: 76,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
  status: { marginTop: SPACING.xs },
}));
