import type { Quantity } from '@saltbush/core/format/units';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ColorSchemeContext, createThemedStyles } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { useFloatingStyles } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { Metric } from './guidance-metrics';

type TextVariant = ComponentProps<typeof Text>['variant'];

/** Dark by day and night, like every control over the map, so its content takes the dark colours. */
export function PanelSurface({ style, ...props }: ViewProps): ReactElement {
  const { surface } = useFloatingStyles();
  const { opaque } = useStyles();
  return (
    <ColorSchemeContext value="dark">
      <View {...props} style={[surface, opaque, style]} />
    </ColorSchemeContext>
  );
}

export function PanelText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.compact} {...props} />;
}

export function QuantityText({
  quantity: { value, unit },
  variant,
  unitVariant,
}: {
  quantity: Quantity;
  variant: TextVariant;
  unitVariant: TextVariant;
}): ReactElement {
  return (
    <PanelText variant={variant} maxFontSizeMultiplier={1} style={fixedStyles.fixed}>
      {value}
      <PanelText
        variant={unitVariant}
        numberOfLines={undefined}
        color="onMapControlSecondary"
      >{` ${unit}`}</PanelText>
    </PanelText>
  );
}

export function MetricCell({
  metric: { label, value, isWarning },
  variant,
}: {
  metric: Metric;
  variant: 'hero' | 'title' | 'heading';
}): ReactElement {
  const isLarge = variant === 'hero';
  return (
    <Column role="group" accessible aria-label={`${label}: ${value}`} fill={isLarge}>
      <PanelText variant={variant} color={isWarning ? 'warning' : 'text'} maxFontSizeMultiplier={1}>
        {value}
      </PanelText>
      <Row gap="xs" style={fixedStyles.metricLabel}>
        {isWarning && <Icon name="moon" size={isLarge ? 18 : 12} color="warning" />}
        <PanelText
          variant={isLarge ? 'subheading' : 'captionStrong'}
          color={isWarning ? 'warning' : 'onMapControlSecondary'}
        >
          {label}
        </PanelText>
      </Row>
    </Column>
  );
}

interface PanelButtonProps {
  icon: IconName;
  iconColor?: ComponentProps<typeof Icon>['color'];
  label: string;
  accessibilityLabel?: string;
  /** Shares the width of a Row. */
  isLarge?: boolean;
  onPress: () => void;
}

/** An icon over its label. */
export function PanelButton({
  icon,
  iconColor,
  label,
  accessibilityLabel,
  isLarge,
  onPress,
}: PanelButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.button, isLarge && styles.largeButton]}
    >
      <Icon name={icon} size={isLarge ? 28 : 22} color={iconColor} />
      <PanelText variant={isLarge ? 'smallStrong' : 'captionStrong'}>{label}</PanelText>
    </Touchable>
  );
}

const fixedStyles = StyleSheet.create({ fixed: { flexShrink: 0 }, metricLabel: { marginTop: -2 } });

const useStyles = createThemedStyles((colors) => ({
  opaque: { backgroundColor: colors.drivingPanel },
  button: {
    minWidth: 68,
    height: SIZES.drivingTarget,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.button,
    backgroundColor: colors.mapControlInset,
  },
  largeButton: { flex: 1, height: 76, gap: SPACING.xs },
}));
