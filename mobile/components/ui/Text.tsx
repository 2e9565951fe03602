import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '../../lib/theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        TYPOGRAPHY[variant].fontSize >= 24 ? MAX_FONT_SCALES.heading : MAX_FONT_SCALES.body
      }
      {...props}
      style={[styles.base, styles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, base: { fontVariant: ['tabular-nums'], flexShrink: 1 } });
