import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  name: string;
  caption: string;
  /** A bundled asset or a URL. */
  preview: number | string | null;
  isSelected: boolean;
  isLocked: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function BaseMapCard({
  name,
  caption,
  preview,
  isSelected,
  isLocked,
  disabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${caption}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row justify="center" style={styles.preview}>
        <Icon name="map-outline" size={28} color="textTertiary" />
        <Image source={preview} alt="" accessibilityLabel="" contentFit="cover" style={styles.image} />
      </Row>
      {(isSelected || isLocked) && (
        <Row justify="center" style={[styles.mark, !isLocked && styles.selectedMark]}>
          <Icon name={isLocked ? 'lock-closed' : 'checkmark'} size={isLocked ? 13 : 17} color="onAccent" />
        </Row>
      )}
      <Column style={styles.text}>
        <Text variant="smallStrong" color={isSelected ? 'accentText' : 'text'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: 142,
    flexGrow: 1,
    maxWidth: 180,
    minHeight: 128,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  preview: { height: 78, backgroundColor: colors.inset },
  image: { position: 'absolute', width: '100%', height: '100%' },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    borderRadius: RADII.round,
    backgroundColor: colors.mapControl,
  },
  selectedMark: { backgroundColor: colors.accent },
  text: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
}));
