import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenBackHandler } from '../../lib/navigation/use-back-handler';
import { createThemedStyles, useIsWideLayout } from '../../lib/theme/theme';
import { DURATIONS_MS, FLOATING_SHADOW, RADII, SIZES, SPACING } from '../../lib/theme/tokens';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader';
import { useReportSheetInsets } from './SheetHost';
import { Touchable } from './Touchable';
import { useScrollDivider } from './use-scroll-divider';

const POSITIONS = ['peek', 'half', 'full'] as const;
export type SheetPosition = (typeof POSITIONS)[number];

const PEEK_HEIGHT = 92;
const HANDLE_HEIGHT = 24;
const ASIDE_WIDTH = 360;
const ASIDE_BREAKPOINT = 1200;
/**
 * A browser scrolls the sheet's container to reveal a focused control, and that offset would displace the full sheet.
 * A clipped element cannot scroll. React Native's types lack these browser properties.
 */
const FULL_CONTAINER_STYLE = Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } as ViewStyle });

export interface SheetHandle {
  moveTo: (position: SheetPosition) => void;
}

interface Props extends PanelHeaderProps {
  ref?: Ref<SheetHandle>;
  /** The height at `half`, footer included, as a fraction of the host. Shorter content makes a shorter sheet. */
  halfFraction?: number;
  /** Replaces the `full` position: dragging up calls this and the sheet returns to `half`. */
  onExpand?: () => void;
  /** Pinned at every position. */
  footer?: ReactNode;
  /** Scrolls in a column of its own on a desktop, and otherwise follows `children`. */
  aside?: ReactNode;
  children: ReactNode;
}

function SidePanel({ footer, aside, children, ...header }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasAsideColumn = useWindowDimensions().width >= ASIDE_BREAKPOINT && Boolean(aside);
  const width = SIZES.sidePanel + insets.left + (hasAsideColumn ? ASIDE_WIDTH : 0);
  const { style: dividerStyle, ...scrollProps } = useScrollDivider();
  useReportSheetInsets(width, 0);
  return (
    <View
      role="region"
      aria-label={header.title}
      style={[styles.panel, { width, paddingLeft: insets.left, paddingTop: insets.top + SPACING.md }]}
    >
      <PanelHeader {...header} />
      <View style={[styles.columns, dividerStyle]}>
        <ScrollView
          {...scrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
          {!hasAsideColumn && aside}
        </ScrollView>
        {hasAsideColumn && (
          <ScrollView
            tabIndex={0}
            style={styles.aside}
            contentContainerStyle={[styles.content, { paddingLeft: 0 }]}
          >
            {aside}
          </ScrollView>
        )}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

function DraggableSheet({
  ref,
  halfFraction = 0.46,
  onExpand,
  footer,
  aside,
  children,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const { style: dividerStyle, onScroll } = useScrollDivider();
  const sheetRef = useRef<BottomSheet>(null);
  const [position, setPosition] = useState<SheetPosition>('half');
  const [heights, setHeights] = useState({ host: 0, header: 0, content: Infinity, footer: 0 });
  const measureHeight =
    (part: keyof typeof heights) =>
    ({ nativeEvent: { layout } }: { nativeEvent: { layout: { width: number; height: number } } }) => {
      // A screen that is covered by another measures as 0 x 0 in the browser.
      if (layout.width > 0) setHeights((current) => ({ ...current, [part]: Math.ceil(layout.height) }));
    };

  const footerHeight = footer ? heights.footer : 0;
  const naturalHeight = HANDLE_HEIGHT + heights.header + heights.content;
  const maxHeight = Math.round((heights.host - topInset) * 0.91) - footerHeight;
  const halfHeight = Math.max(
    PEEK_HEIGHT + 1,
    Math.min(naturalHeight, Math.round(heights.host * halfFraction) - footerHeight),
  );
  const fullHeight = Math.max(halfHeight + 1, onExpand ? maxHeight : Math.min(naturalHeight, maxHeight));
  const snapPoints = useMemo(() => [PEEK_HEIGHT, halfHeight, fullHeight], [halfHeight, fullHeight]);
  useReportSheetInsets(0, footerHeight + (position === 'peek' ? PEEK_HEIGHT : halfHeight));

  const moveTo = (target: SheetPosition): void => sheetRef.current?.snapToIndex(POSITIONS.indexOf(target));
  useImperativeHandle(ref, () => ({ moveTo }));

  function handleChange(index: number): void {
    const target = POSITIONS[index] ?? 'half';
    if (target === 'full' && onExpand) {
      moveTo('half');
      onExpand();
    } else {
      setPosition(target);
    }
  }

  // Until the sheet is full, its content ends below the screen. React Native's types lack these browser events.
  const wheelProps = {
    onWheel({ deltaX, deltaY }: { deltaX: number; deltaY: number }): void {
      if (deltaY > Math.abs(deltaX) && position !== 'full' && !onExpand) moveTo('full');
    },
  };
  const keyboardProps = {
    onKeyUp({ key }: { key: string }): void {
      if (key === 'Tab' && position !== 'full' && !onExpand) moveTo('full');
    },
  };

  return (
    <View
      role="region"
      aria-label={header.title}
      style={[StyleSheet.absoluteFill, styles.passThrough]}
      onLayout={measureHeight('host')}
    >
      <View style={[styles.fill, styles.passThrough]}>
        {heights.host > 0 && (
          <BottomSheet
            ref={sheetRef}
            index={1}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            animateOnMount={false}
            animationConfigs={{ duration: DURATIONS_MS.slow }}
            onChange={handleChange}
            containerStyle={position === 'full' && FULL_CONTAINER_STYLE}
            handleComponent={null}
            backgroundComponent={null}
            // The default exposes the whole sheet to screen readers as one slider.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
          >
            <View style={styles.sheet} {...wheelProps}>
              <Touchable
                aria-label={position === 'full' ? 'Collapse sheet' : 'Expand sheet'}
                hitSlop={SPACING.md}
                onPress={() => moveTo(position === 'half' ? 'full' : 'half')}
                style={styles.handleTarget}
              >
                <View style={styles.handle} />
              </Touchable>
              <View onLayout={measureHeight('header')}>
                <PanelHeader {...header} />
                <View style={dividerStyle} />
              </View>
              <BottomSheetScrollView onScroll={onScroll} tabIndex={0} keyboardShouldPersistTaps="handled">
                <View style={styles.content} onLayout={measureHeight('content')} {...keyboardProps}>
                  {children}
                  {aside}
                </View>
              </BottomSheetScrollView>
            </View>
          </BottomSheet>
        )}
      </View>
      {footer ? (
        <View style={styles.footer} onLayout={measureHeight('footer')}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

/**
 * A bottom sheet over a map, or a side panel in the wide layout. It is open while mounted, and needs a
 * SheetHost above it. Text entry belongs in a FormDialog or a Screen, which avoid the keyboard.
 */
export function Sheet({ ref, ...props }: Props): ReactElement {
  useScreenBackHandler(props.onClose);
  return useIsWideLayout() ? <SidePanel {...props} /> : <DraggableSheet ref={ref} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  aside: { width: ASIDE_WIDTH, flexGrow: 0, flexShrink: 0 },
  passThrough: { pointerEvents: 'box-none' },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  sheet: {
    flex: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: `0 0 0 1px ${colors.border}, ${FLOATING_SHADOW}`,
  },
  handleTarget: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 42, height: 4, borderRadius: RADII.round, backgroundColor: colors.borderStrong },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
