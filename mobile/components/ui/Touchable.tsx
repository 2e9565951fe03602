import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useSubmissionGuard } from '../../lib/forms/use-submission-guard';

/**
 * The base of every control: role "button" unless given another, dimmed while pressed or disabled. It ignores
 * presses while a mutation that `onPress` started, or a promise that it returned, is pending.
 */
export function Touchable({
  style,
  onPress,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactElement {
  const handlePress = useSubmissionGuard(onPress);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.68 }, disabled: { opacity: 0.5 } });
