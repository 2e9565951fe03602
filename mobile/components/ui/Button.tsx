import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'onAccent',
  outlined: 'text',
  text: 'accentText',
  destructive: 'onAccent',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `filled` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** For controls used while driving. */
  isLarge?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  /** Grows to share the width of a Row. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  isLarge,
  isBusy,
  disabled,
  fill,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], isLarge && styles.large, fill && styles.fill, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={isLarge ? 24 : 20} color={color} />
      )}
      <Text
        variant={isLarge ? 'subheading' : 'bodyStrong'}
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    minHeight: SIZES.target,
    minWidth: SIZES.target,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  large: { minHeight: SIZES.drivingTarget },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
  filled: { backgroundColor: colors.accent },
  destructive: { backgroundColor: colors.destructive },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: SPACING.sm },
}));
