import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { getStatusLabel, StatusBadge } from '../submissions/StatusBadge';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { getBadgeStatus } from './photo-status';
import { type GalleryProps, PhotoGallery } from './PhotoGallery';
import { PhotoImage } from './PhotoImage';

export const THUMBNAIL_SIZE = { width: 148, height: 112 };

interface Props extends GalleryProps {
  onEndReached?: () => void;
}

/** Thumbnails that open the gallery. The strip extends into its parent's horizontal padding. */
export function PhotoStrip({ onEndReached, ...galleryProps }: Props): ReactElement {
  const styles = useStyles();
  const [galleryIndex, setGalleryIndex] = useState<number | null>(null);
  return (
    <>
      <FlatList
        horizontal
        data={galleryProps.photos}
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        onEndReached={onEndReached}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item: photo, index }) => {
          const status = getBadgeStatus(photo, galleryProps.isPrivate);
          return (
            <Touchable
              aria-label={`Open photo ${index + 1}${status ? `, ${getStatusLabel(status)}` : ''}`}
              onPress={() => setGalleryIndex(index)}
              style={styles.thumbnail}
            >
              <PhotoImage photo={photo} size="thumbnail" />
              <Row padding="sm">{status && <StatusBadge status={status} />}</Row>
            </Touchable>
          );
        }}
      />
      {galleryIndex !== null && (
        <PhotoGallery {...galleryProps} initialIndex={galleryIndex} onClose={() => setGalleryIndex(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
}));
