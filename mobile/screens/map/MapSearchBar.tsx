import type { Bbox } from '@saltbush/core/api/common';
import { containsPoint } from '@saltbush/core/geo/bbox';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { FilterChips } from '../../components/search/FilterChips';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { useRuntime } from '../../lib/runtime/context';
import { getMapSearchStore } from '../../lib/search/map-search';
import { usePoiFilters } from '../../lib/search/poi-filters';
import { SPACING } from '../../lib/theme/tokens';

/** A view that is fitted to an area, with margins for the map's controls, is less than this many times its size. */
const MAX_FITTED_SCALE = 2;

function isFittedTo(view: Bbox, [west, south, east, north]: Bbox): boolean {
  const scale = Math.min((view[2] - view[0]) / (east - west), (view[3] - view[1]) / (north - south));
  return (
    scale < MAX_FITTED_SCALE &&
    containsPoint(view, { lat: south, lon: west }) &&
    containsPoint(view, { lat: north, lon: east })
  );
}

/** The search and filters that the map is showing. It stays visible while they hide any place. */
export function MapSearchBar({ viewBbox }: { viewBbox: Bbox | undefined }): ReactElement | null {
  const { search, showSearch, clearSearch } = useStore(getMapSearchStore(useRuntime()));
  const controls = usePoiFilters(search?.text ?? '', (text) => search && showSearch({ ...search, text }));
  if (!search && controls.savedFilters.length === 0) return null;
  return (
    <Row wrap role="group" aria-label="Map filters" style={styles.bar}>
      <FilterChips filters={controls.savedFilters} controls={controls} />
      {search && <Chip label="Clear results" icon="close" onPress={clearSearch} />}
      {search && viewBbox && !isFittedTo(viewBbox, search.bbox) && (
        <Chip
          label="Search this area"
          icon="refresh"
          onPress={() => showSearch({ ...search, bbox: viewBbox })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: SPACING.sm, marginVertical: -5, pointerEvents: 'box-none' },
});
