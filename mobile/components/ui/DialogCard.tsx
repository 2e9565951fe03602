import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { Row } from './Layout';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader';

export interface DialogProps extends PanelHeaderProps {
  onClose: () => void;
  /** Buttons, laid out in a row. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrim and card of a dialog, filling the modal window that holds it. */
export function DialogCard({ footer, children, ...header }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        style={[
          styles.card,
          { marginTop: insets.top + SPACING.md, marginBottom: insets.bottom + SPACING.md },
        ]}
      >
        <PanelHeader {...header} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <Row gap="sm" wrap style={styles.footer}>
            {footer}
          </Row>
        ) : null}
      </View>
      <Pressable accessible={false} tabIndex={-1} onPress={header.onClose} style={StyleSheet.absoluteFill} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    backgroundColor: colors.scrim,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  card: {
    zIndex: 1,
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    paddingTop: SPACING.md,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: 2, paddingBottom: SPACING.lg },
  contentAboveFooter: { paddingBottom: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
}));
