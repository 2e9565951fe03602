import type { SearchGroup, SearchResult } from '@saltbush/core/api/search';
import { WATER_KINDS } from '@saltbush/core/search/water-kinds';
import type { ReactElement } from 'react';
import type { IconName } from '../ui/Icon';
import { CategoryIcon, IconTile } from '../ui/IconTile';

const ICON_SIZE = 40;
const GROUP_ICONS: Record<SearchGroup, IconName> = {
  towns: { material: 'home-group' },
  tracks: { material: 'road-variant' },
  pois: 'location',
  places: { material: 'image-filter-hdr' },
};
const KIND_ICONS: Record<string, IconName> = {
  ...Object.fromEntries(WATER_KINDS.map((kind) => [kind, { material: 'waves' }])),
  street: { material: 'sign-direction' },
  address: 'home',
  coordinates: { material: 'crosshairs-gps' },
  words: 'grid',
  waypoint: 'flag',
};

export function ResultIcon({ result: { category, kind, group } }: { result: SearchResult }): ReactElement {
  return category ? (
    <CategoryIcon category={category} kind={kind} size={ICON_SIZE} />
  ) : (
    <IconTile icon={KIND_ICONS[kind] ?? GROUP_ICONS[group]} size={ICON_SIZE} />
  );
}
