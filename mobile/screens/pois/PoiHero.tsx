import type { Poi } from '@saltbush/core/api/pois';
import { formatCount } from '@saltbush/core/format/units';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { RatingLine } from '../../components/pois/RatingLine';
import { Badge } from '../../components/ui/Badge';
import { CategoryIcon } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { GalleryPhoto } from '../../lib/photos/gallery-photo';
import { ColorSchemeContext, createThemedStyles, useTheme } from '../../lib/theme/theme';
import { RADII, SPACING } from '../../lib/theme/tokens';
import { usePageLayout } from './page-layout';
import { PoiMap } from './PoiMap';

const LONG_NAME_LENGTH = 40;
/** The rounded top of the page, drawn over the bottom of the hero. */
const PAGE_EDGE_HEIGHT = 20;

function PoiTitle({ poi, photoCount = 0 }: { poi: Poi; photoCount?: number }): ReactElement {
  const { hasTwoColumns, columnStyle } = usePageLayout();
  const [variant, longNameVariant] = hasTwoColumns
    ? (['hero', 'display'] as const)
    : (['display', 'title'] as const);
  return (
    <Column gap="xs" style={columnStyle}>
      <Row gap="sm" wrap>
        <CategoryIcon category={poi.category} size={26} />
        <Text variant="overline">{[poi.kindLabel, poi.state].filter(Boolean).join(' · ')}</Text>
        {poi.verified && <Badge label="Verified" tone="success" icon="shield-checkmark" />}
        <Column fill />
        {photoCount > 0 && <Badge label={formatCount(photoCount, 'photo')} icon="images-outline" />}
      </Row>
      <Text variant={poi.name.length > LONG_NAME_LENGTH ? longNameVariant : variant} role="heading">
        {poi.name}
      </Text>
      <RatingLine poi={poi} />
    </Column>
  );
}

interface Props {
  poi: Poi;
  onPress: () => void;
}

export function PhotoHero({
  poi,
  photo,
  photoCount,
  onPress,
}: Props & { photo: GalleryPhoto | undefined; photoCount: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { heroHeight, headerHeight } = usePageLayout();
  return (
    <View style={[styles.photoHero, { minHeight: heroHeight, paddingTop: headerHeight }]}>
      {photo && (
        <Touchable aria-label="Open gallery" onPress={onPress} style={StyleSheet.absoluteFill}>
          <PhotoImage photo={photo} size="full" />
        </Touchable>
      )}
      <LinearGradient
        colors={[colors.transparent, colors.scrim, colors.photoScrim]}
        locations={[0, 0.45, 1]}
        style={styles.caption}
      >
        <ColorSchemeContext value="dark">
          <PoiTitle poi={poi} photoCount={photoCount} />
        </ColorSchemeContext>
      </LinearGradient>
      <View style={styles.pageEdge} />
    </View>
  );
}

export function MapHero({ poi, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { heroHeight } = usePageLayout();
  return (
    <View style={styles.mapHero}>
      <View style={{ height: Math.round(heroHeight * 0.72) }}>
        <PoiMap poi={poi} insets={{ top: top + SPACING.xl, bottom: PAGE_EDGE_HEIGHT }} onPress={onPress} />
        <View style={[styles.pageEdge, styles.mapEdge]} />
      </View>
      <PoiTitle poi={poi} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photoHero: { justifyContent: 'flex-end', backgroundColor: colors.borderStrong },
  caption: { paddingTop: 72, paddingBottom: PAGE_EDGE_HEIGHT + SPACING.lg, pointerEvents: 'none' },
  mapHero: { paddingBottom: SPACING.lg },
  pageEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: PAGE_EDGE_HEIGHT,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  mapEdge: { boxShadow: `0 -1px 0 ${colors.border}` },
}));
