import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, TONE_COLORS } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';
import { FLOATING_SHADOW, MAX_FONT_SCALES, RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Adds a border and a shadow, for use over a map. */
  isFloating?: boolean;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  isFloating,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const { colors } = useTheme();
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.notice,
        isFloating && styles.floating,
        { backgroundColor: colors[background], borderColor: colors.mapControlBorder },
      ]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Column fill style={styles.text}>
        {title ? (
          <Text variant="smallStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant={title || !isFloating ? 'small' : 'smallStrong'}>{message}</Text>
      </Column>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="smallStrong"
            color="accentText"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALES.control}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: SIZES.target, paddingLeft: SPACING.md, borderRadius: RADII.button },
  floating: { borderWidth: 1, boxShadow: FLOATING_SHADOW },
  text: { padding: 10 },
  action: {
    minHeight: SIZES.target,
    minWidth: SIZES.target,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingRight: SPACING.md,
  },
});
