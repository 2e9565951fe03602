import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../lib/theme/tokens';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  unit?: string;
  variant?: 'heading' | 'title' | 'display' | 'hero';
  /** Takes a larger share of the row, for a value such as "23 h 44 min". */
  isWide?: boolean;
}

/** Matches the units inside a duration such as "1 h 20 min". */
const DURATION_UNIT_PATTERN = /( h\b| min$)/;

/** A labelled figure, named "<label>: <value> <unit>" for screen readers. Tiles in a Row share its width. */
export function StatTile({ label, value, unit, variant = 'title', isWide }: Props): ReactElement {
  // Figures are at even indexes, and units at odd ones.
  const parts = unit ? [value, ` ${unit}`] : value.split(DURATION_UNIT_PATTERN);
  return (
    <View
      role="group"
      accessible
      aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
      style={[useStyles().tile, isWide && { flex: 1.3 }]}
    >
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text
              key={index}
              variant="heading"
              color="textSecondary"
              style={variant !== 'hero' && { fontSize: 18 }}
            >
              {part}
            </Text>
          ),
        )}
      </Text>
      <Text
        variant="captionStrong"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
