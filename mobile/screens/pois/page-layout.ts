import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../lib/theme/tokens';

const TWO_COLUMN_BREAKPOINT = 960;
const TWO_COLUMN_WIDTH = 1120;
const HERO_HEIGHT = { min: 260, max: 460, windowFraction: 0.5 };

interface PageLayout {
  hasTwoColumns: boolean;
  heroHeight: number;
  headerHeight: number;
  /** Centres content at the page's width, inside the gutter and the safe area. */
  columnStyle: ViewStyle;
}

export function usePageLayout(): PageLayout {
  const { width, height } = useWindowDimensions();
  const { top, left, right } = useSafeAreaInsets();
  const hasTwoColumns = width >= TWO_COLUMN_BREAKPOINT;
  return {
    hasTwoColumns,
    heroHeight: Math.round(
      Math.min(HERO_HEIGHT.max, Math.max(HERO_HEIGHT.min, height * HERO_HEIGHT.windowFraction)),
    ),
    headerHeight: top + SIZES.target + SPACING.lg,
    columnStyle: {
      width: '100%',
      maxWidth: Math.min(hasTwoColumns ? TWO_COLUMN_WIDTH : SIZES.content, width - 2 * Math.max(left, right)),
      alignSelf: 'center',
      paddingHorizontal: SPACING.lg,
    },
  };
}
