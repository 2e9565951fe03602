import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../../lib/runtime/context';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { useFloatingStyles } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 8_000;
/** Clears the tab bar and the footer, Record button or driving panel above it. */
const BOTTOM_OFFSET = SIZES.tabBar + 156;

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** `isAtTop` is for a dialog, whose footer can be at any height. */
export function ToastView({ isAtTop }: { isAtTop?: boolean }): ReactElement | null {
  const { store, dismissToast } = useRuntime().feedback;
  const toast = useStore(store, (state) => state.toast);
  const insets = useSafeAreaInsets();
  const bottomOffset = Math.max(BOTTOM_OFFSET, useKeyboardHeight() + SPACING.sm);
  const floatingStyles = useFloatingStyles();
  const styles = useStyles();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  const position = isAtTop ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + bottomOffset };
  return (
    <View style={[styles.container, position]}>
      <Row role="alert" style={[floatingStyles.surface, styles.toast]}>
        <Row gap="sm" style={styles.message}>
          {tone && (
            <Icon
              name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
              color={tone === 'error' ? 'recordingIndicator' : 'onAccent'}
            />
          )}
          <Text variant="smallStrong" color="onAccent">
            {message}
          </Text>
        </Row>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="toastAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: SIZES.target,
    borderRadius: RADII.button,
    backgroundColor: colors.toast,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  action: {
    minHeight: SIZES.target,
    minWidth: SIZES.target,
    justifyContent: 'center',
    paddingRight: SPACING.lg,
  },
}));
