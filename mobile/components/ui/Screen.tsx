import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../lib/navigation/use-go-back';
import { createThemedStyles, useIsShortLayout } from '../../lib/theme/theme';
import { SIZES, SPACING } from '../../lib/theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { useScrollDivider } from './use-scroll-divider';

interface Props {
  title: string;
  /** A tab has a large title and no Back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Set when the child is a list that scrolls itself. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

/** A titled page: safe areas, keyboard avoidance, scrolling, and a maximum width on wide windows. */
export function Screen({
  title,
  isTab,
  onBack,
  actions,
  footer,
  hasOwnScroll,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dividerProps = useScrollDivider();
  const isShort = useIsShortLayout();
  const goBack = useGoBack();
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row
        gap="xs"
        style={[styles.column, styles.header, isTab && styles.tabHeader, isShort && styles.shortHeader]}
      >
        {!isTab && <IconButton icon="chevron-back" label="Back" onPress={onBack ?? goBack} />}
        <Text
          variant={isTab && !isShort ? 'display' : 'title'}
          role="heading"
          numberOfLines={1}
          style={styles.fill}
        >
          {title}
        </Text>
        {actions}
      </Row>
      {hasOwnScroll ? (
        <View style={[styles.column, styles.fill, { paddingBottom: contentInset }]}>{children}</View>
      ) : (
        <ScrollView
          {...dividerProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: contentInset + SPACING.xl },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footerContent, isShort && { paddingVertical: SPACING.xs }]}>
            {footer}
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.content, alignSelf: 'center' },
  header: { minHeight: 60, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  tabHeader: { minHeight: 72, paddingLeft: SPACING.lg, paddingRight: SPACING.lg, paddingTop: SPACING.sm },
  shortHeader: { minHeight: SIZES.drivingTarget, paddingTop: 0 },
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
