import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { GalleryPhoto } from '../../lib/photos/gallery-photo';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { PhotoImage } from '../photos/PhotoImage';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  photos: GalleryPhoto[];
  includedIds: string[];
  onChange: (includedIds: string[]) => void;
}

export function UnlocatedPhotoPicker({ photos, includedIds, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Column>
        <Text variant="bodyStrong">Photos with no position</Text>
        <Text variant="small" color="textSecondary">
          These could be from home, so they stay private. Tick any you want to share.
        </Text>
      </Column>
      <FlatList
        horizontal
        data={photos}
        windowSize={3}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item: photo, index }) => {
          const isIncluded = includedIds.includes(photo.id);
          return (
            <Touchable
              role="checkbox"
              aria-checked={isIncluded}
              aria-label={`Share photo ${index + 1}`}
              onPress={() =>
                onChange(
                  isIncluded ? includedIds.filter((id) => id !== photo.id) : [...includedIds, photo.id],
                )
              }
              style={styles.thumbnail}
            >
              <PhotoImage photo={photo} size="thumbnail" />
              <View style={[styles.checkbox, isIncluded && styles.checked]}>
                {isIncluded && <Icon name="checkmark" size={18} color="onAccent" />}
              </View>
            </Touchable>
          );
        }}
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  thumbnail: {
    width: 104,
    height: 84,
    padding: 6,
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.inset,
  },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.scrim,
  },
  checked: { backgroundColor: colors.accent },
}));
