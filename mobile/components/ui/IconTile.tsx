import type { PoiCategory } from '@saltbush/core/api/enums';
import { POI_CATEGORY_COLORS } from '@saltbush/core/map-style/marker-colors';
import { getPoiCategory, type PoiKind } from '@saltbush/core/pois/kinds';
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

const OTHER_KIND_ICONS: Partial<Record<string, IconName>> = {
  toilets: { material: 'toilet' },
  rest_area: { material: 'parking' },
  showers: { material: 'shower-head' },
  picnic_site: { material: 'table-picnic' },
  hut: { material: 'home-variant' },
  repairs: { material: 'car-wrench' },
  tyres: { material: 'tire' },
  groceries: { material: 'cart' },
  gas: { material: 'propane-tank' },
  pub: { material: 'glass-mug-variant' },
  police: { material: 'police-badge' },
  hospital: { material: 'hospital' },
  clinic: { material: 'stethoscope' },
  pharmacy: { material: 'pill' },
  visitor_centre: { material: 'information-variant' },
  phone: { material: 'phone' },
  boat_ramp: { material: 'sail-boat' },
  airstrip: { material: 'airplane' },
} satisfies Record<Exclude<PoiKind, PoiCategory>, IconName>;

export function getPoiKindIcon(kind: string): IconName {
  return OTHER_KIND_ICONS[kind] ?? POI_CATEGORY_ICONS[getPoiCategory(kind)];
}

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
  kind = category,
  size = 36,
}: {
  category: PoiCategory;
  kind?: string;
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
      <Icon name={getPoiKindIcon(kind)} size={Math.round(size * 0.56)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
  round: { borderRadius: RADII.round },
});
