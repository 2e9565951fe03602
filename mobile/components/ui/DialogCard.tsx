import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { Row } from './Layout';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader';
import { useScrollDivider } from './use-scroll-divider';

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
  const dividerProps = useScrollDivider();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = Math.floor(contentHeight) > Math.ceil(viewHeight);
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
          {...dividerProps}
          onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <Row gap="sm" wrap style={[styles.footer, hasOverflow && styles.dividedFooter]}>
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
  contentAboveFooter: { paddingBottom: SPACING.sm },
  dividedFooter: { borderTopColor: colors.border },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
}));
