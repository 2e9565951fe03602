import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '../../lib/theme/theme';
import { SPACING } from '../../lib/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  padding?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, padding, align, justify, fill, wrap, style, ...props }: Props): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        padding && { padding: SPACING[padding] },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({ align = 'center', style, ...props }: Props): ReactElement {
  return <Column align={align} {...props} style={[styles.row, style]} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().colors.border }} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
