import { formatCompassPoint } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../lib/theme/theme';
import { RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { useFloatingStyles } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  mapBearingDeg: number;
  /** The direction of travel, when known. */
  headingDeg: number | null;
  isHeadingUp: boolean;
  /** What pressing it does. */
  actionLabel: string;
  onPress: () => void;
}

export function CompassChip({
  mapBearingDeg,
  headingDeg,
  isHeadingUp,
  actionLabel,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const heading =
    headingDeg === null
      ? null
      : { point: formatCompassPoint(headingDeg), degrees: `${Math.round(headingDeg) % 360}°` };
  return (
    <Touchable
      aria-label={`Compass${heading ? `, heading ${heading.point} ${heading.degrees}` : ''}. ${actionLabel}`}
      onPress={onPress}
      style={[
        useFloatingStyles().surface,
        styles.chip,
        isHeadingUp && { borderColor: colors.route, borderWidth: 2 },
      ]}
    >
      <View style={{ transform: [{ rotate: `${-mapBearingDeg}deg` }] }}>
        <Svg width={38} height={38} viewBox="0 0 38 38">
          <Circle cx={19} cy={19} r={17.5} fill="none" stroke={colors.mapControlBorder} strokeWidth={1.5} />
          <Path d="M19 5 L24 19 H14 Z" fill={colors.recordingIndicator} />
          <Path d="M19 33 L24 19 H14 Z" fill={colors.onAccent} />
        </Svg>
      </View>
      {heading && (
        <View style={styles.heading}>
          <Text variant="smallStrong" color="onAccent" maxFontSizeMultiplier={1.1}>
            {heading.point}
          </Text>
          <Text variant="caption" color="onMapControlSecondary" maxFontSizeMultiplier={1.1}>
            {heading.degrees}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: SIZES.drivingTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.round,
  },
  heading: { width: 34 },
});
