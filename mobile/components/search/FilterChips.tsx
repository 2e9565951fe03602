import { type PoiFilter, poiFilterSchema } from '@saltbush/core/api/pois';
import { FILTER_LABELS } from '@saltbush/core/pois/filters';
import type { ReactElement } from 'react';
import type { PoiFilterControls } from '../../lib/search/poi-filters';
import { FACILITY_ICONS } from '../pois/FacilitySection';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { POI_CATEGORY_ICONS } from '../ui/IconTile';

export const FILTER_ICONS: Record<PoiFilter, IconName> = {
  free: { material: 'currency-usd-off' },
  dogs: FACILITY_ICONS.dogs,
  toilets: FACILITY_ICONS.toilets,
  water: FACILITY_ICONS.drinkingWater,
  showers: FACILITY_ICONS.showers,
  caravans: FACILITY_ICONS.caravans,
  diesel: POI_CATEGORY_ICONS.fuel,
  topRated: 'star',
};

/** A chip for each of `filters`, and for each filter that the text sets. */
export function FilterChips({
  filters,
  controls,
}: {
  filters: readonly PoiFilter[];
  controls: PoiFilterControls;
}): ReactElement {
  const { savedFilters, typedFilters, toggleFilter } = controls;
  return (
    <>
      {poiFilterSchema.options
        .filter((filter) => filters.includes(filter) || typedFilters.includes(filter))
        .map((filter) => (
          <Chip
            key={filter}
            label={FILTER_LABELS[filter]}
            icon={FILTER_ICONS[filter]}
            isSelected={savedFilters.includes(filter) || typedFilters.includes(filter)}
            onPress={() => toggleFilter(filter)}
          />
        ))}
    </>
  );
}
