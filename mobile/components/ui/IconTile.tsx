import type { PoiCategory } from '@saltbush/core/api/enums';
import { POI_CATEGORY_COLORS } from '@saltbush/core/map-style/marker-colors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONE_COLORS } from '../../lib/theme/colors';
import { useTheme } from '../../lib/theme/theme';
import { RADII } from '../../lib/theme/tokens';
import { Icon, type IconName } from './Icon';

export const POI_CATEGORY_ICONS: Record<PoiCategory, IconName> = {
  campsite: { material: 'tent' },
  caravan_park: { material: 'caravan' },
  dump_point: { material: 'rv-truck' },
  lookout: { material: 'binoculars' },
  national_park: { material: 'tree' },
  fuel: { material: 'gas-station' },
  water: { material: 'water' },
  other: { material: 'map-marker' },
};

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 36, isRound }: Props): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={[styles.tile, isRound && styles.round, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}

/** A disc in the category's map colour. */
export function CategoryIcon({
  category,
  size = 36,
}: {
  category: PoiCategory;
  size?: number;
}): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        styles.round,
        { width: size, height: size, backgroundColor: POI_CATEGORY_COLORS[category] },
      ]}
    >
      <Icon name={POI_CATEGORY_ICONS[category]} size={Math.round(size * 0.56)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
  round: { borderRadius: RADII.round },
});
