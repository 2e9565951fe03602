import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { playHaptic } from '../../lib/feedback/haptics';
import { createThemedStyles } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When given, the chip has role "checkbox"; otherwise it is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant="smallStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends into its parent's horizontal padding. */
export function HorizontalList({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.listContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: SIZES.target, justifyContent: 'center', flexShrink: 1 },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  listContent: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
}));
