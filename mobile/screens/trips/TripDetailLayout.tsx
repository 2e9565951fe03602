import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapProps } from '../../components/map/MapCanvas';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useScreenBackHandler } from '../../lib/navigation/use-back-handler';
import { createThemedStyles, useIsWideLayout } from '../../lib/theme/theme';
import { RADII, SIZES, SPACING } from '../../lib/theme/tokens';

const BAR_HEIGHT = 64;
const HERO_HEIGHT_FRACTION = 0.42;

export type MapLayoutProps = Pick<MapProps, 'isInteractive' | 'insets'>;

interface Props {
  title: string;
  /** Identifies the content. Each value keeps its own scroll position. */
  viewKey: string;
  onBack: () => void;
  /** Expands the map, as its button does. */
  isMapRequested: boolean;
  onMapClose: () => void;
  renderMap: (props: MapLayoutProps) => ReactNode;
  renderActions: (variant: 'floating' | 'plain') => ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A map that scrolls away above the content and can be expanded, or that sits beside it in the wide layout. */
export function TripDetailLayout({
  title,
  viewKey,
  onBack,
  isMapRequested,
  onMapClose,
  renderMap,
  renderActions,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const barHeight = safeArea.top + BAR_HEIGHT;
  const windowHeight = useWindowDimensions().height;
  const heroHeight = isWide ? barHeight : safeArea.top + Math.round(windowHeight * HERO_HEIGHT_FRACTION);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const isMapFullScreen = (isMapExpanded || isMapRequested) && !isWide;
  function closeMap(): void {
    setIsMapExpanded(false);
    onMapClose();
  }
  useScreenBackHandler(isMapFullScreen ? closeMap : undefined);
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsets = useRef(new Map<string, number>());
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffsets.current.get(viewKey) ?? 0, animated: false });
  }, [viewKey, isMapFullScreen]);
  const barStyle = [styles.bar, { height: barHeight, paddingTop: safeArea.top }];

  if (isMapFullScreen) {
    return (
      <Column fill>
        {renderMap({ isInteractive: true, insets: { ...safeArea, top: barHeight } })}
        <Row style={barStyle}>
          <IconButton icon="close" label="Close map" variant="floating" onPress={closeMap} />
        </Row>
      </Column>
    );
  }
  const buttonVariant = isWide || isScrolled ? 'plain' : 'floating';
  return (
    <Row fill align="stretch" style={[styles.screen, { paddingLeft: safeArea.left }]}>
      <Column fill={!isWide} style={isWide && styles.sidePanel}>
        <Row gap="sm" style={[barStyle, buttonVariant === 'plain' && styles.opaqueBar]}>
          <IconButton icon="chevron-back" label="Back" variant={buttonVariant} onPress={onBack} />
          <Text variant="heading" numberOfLines={1} aria-hidden style={styles.barTitle}>
            {isScrolled ? title : ''}
          </Text>
          {renderActions(buttonVariant)}
        </Row>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            scrollOffsets.current.set(viewKey, contentOffset.y);
            setIsScrolled(contentOffset.y > Math.max(SIZES.target, heroHeight - barHeight - RADII.sheet));
          }}
        >
          <View style={{ height: heroHeight }}>
            {!isWide &&
              renderMap({
                isInteractive: false,
                insets: { top: barHeight - SPACING.lg, bottom: RADII.sheet },
              })}
            {!isWide && (
              <View style={[styles.expandButton, { top: barHeight }]}>
                <IconButton
                  icon="expand-outline"
                  label="Expand map"
                  variant="floating"
                  onPress={() => setIsMapExpanded(true)}
                />
              </View>
            )}
          </View>
          <Column gap="xl" padding="lg" style={[styles.content, !isWide && styles.overHero]}>
            {children}
          </Column>
        </ScrollView>
        <Column gap="sm" style={[styles.footer, { paddingBottom: safeArea.bottom + SPACING.md }]}>
          {footer}
        </Column>
      </Column>
      {isWide && <Column fill>{renderMap({ isInteractive: true, insets: { ...safeArea, left: 0 } })}</Column>}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  sidePanel: { width: SIZES.sidePanel, borderRightWidth: 1, borderColor: colors.border },
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  opaqueBar: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'auto',
  },
  barTitle: { flex: 1 },
  expandButton: { position: 'absolute', right: SPACING.md },
  content: { backgroundColor: colors.background, paddingBottom: SPACING.xxl },
  overHero: { marginTop: -RADII.sheet, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
