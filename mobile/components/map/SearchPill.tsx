import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { useFloatingStyles } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  /** The visible text and accessible name of a pill that is not the main map's. */
  label?: string;
  isOnline?: boolean;
  onPress: () => void;
}

export function SearchPill({ label, isOnline = true, onPress }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label ?? 'Search'}
      onPress={onPress}
      style={[useFloatingStyles().surface, styles.pill]}
    >
      <Icon name="search-outline" color="onAccent" />
      <Text
        color="onMapControlSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        style={styles.label}
      >
        {label ?? (isOnline ? 'Search the map' : 'Search offline')}
      </Text>
      {!isOnline && <Icon name="cloud-offline-outline" size={20} color="onMapControlSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    height: SIZES.drivingTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
  },
  label: { flex: 1 },
});
