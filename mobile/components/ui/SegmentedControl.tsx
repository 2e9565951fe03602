import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playHaptic } from '../../lib/feedback/haptics';
import { createThemedStyles } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text
              variant="smallStrong"
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALES.control}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', borderRadius: RADII.button, backgroundColor: colors.inset },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
