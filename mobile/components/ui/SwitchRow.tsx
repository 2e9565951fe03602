import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';
import { useTheme } from '../../lib/theme/theme';
import { SPACING } from '../../lib/theme/tokens';
import { Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: Props): ReactElement {
  const { colors } = useTheme();
  // react-native-web colours the thumb of a switch that is on through its own prop.
  const thumbColors = { thumbColor: colors.onAccent, activeThumbColor: colors.onAccent };
  return (
    <Row style={{ paddingRight: SPACING.lg }}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={{ flex: 1 }}
      >
        <ListRow minHeight={56} {...rowProps} />
      </Pressable>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onValueChange}
        disabled={disabled}
        trackColor={{ true: colors.accent, false: colors.borderStrong }}
        style={{ alignSelf: 'center' }}
        {...thumbColors}
      />
    </Row>
  );
}
