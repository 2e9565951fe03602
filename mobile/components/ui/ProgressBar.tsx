import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ label, progress, color = 'accent', height = 4 }: Props): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { backgroundColor: colors.border }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
