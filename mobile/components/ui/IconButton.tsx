import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../lib/theme/theme';
import { FLOATING_SHADOW, RADII, SIZES } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is the dark disc for use over a map or photo. */
  variant?: 'plain' | 'inset' | 'floating';
  isLarge?: boolean;
  /** Overrides `isLarge`. */
  size?: number;
  isActive?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isLarge,
  size = isLarge ? SIZES.drivingTarget : SIZES.target,
  isActive,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const floatingStyles = useFloatingStyles();
  const isFloating = variant === 'floating';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.disc,
        isFloating && floatingStyles.surface,
        isActive && styles.active,
        { width: size, height: size },
      ]}
    >
      <View style={[styles.disc, variant === 'inset' && !isActive && styles.inset]}>
        <Icon
          name={icon}
          size={variant === 'inset' ? 20 : Math.max(24, Math.floor(size * 0.44))}
          color={isFloating || isActive ? 'onAccent' : 'text'}
        />
      </View>
    </Touchable>
  );
}

/** The surface of any control that floats over a map. */
export const useFloatingStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.mapControl,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    boxShadow: FLOATING_SHADOW,
  },
}));

const useStyles = createThemedStyles((colors) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  inset: { width: 38, height: 38, backgroundColor: colors.inset },
  active: { backgroundColor: colors.accent },
}));
