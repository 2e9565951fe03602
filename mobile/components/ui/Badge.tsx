import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, TONE_COLORS } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, RADII, SPACING } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A short status label. Put it in a Row, where it keeps its own width. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useTheme().colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADII.round },
});
