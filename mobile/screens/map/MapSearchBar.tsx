import type { Bbox } from '@saltbush/core/api/common';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { FilterChips } from '../../components/search/FilterChips';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { useRuntime } from '../../lib/runtime/context';
import { getMapSearchStore } from '../../lib/search/map-search';
import { usePoiFilters } from '../../lib/search/poi-filters';

/** The search and filters that the map is showing. It stays visible while they hide any place. */
export function MapSearchBar({ viewBbox }: { viewBbox: Bbox | undefined }): ReactElement | null {
  const { search, showSearch, clearSearch } = useStore(getMapSearchStore(useRuntime()));
  const controls = usePoiFilters(search?.text ?? '', (text) => search && showSearch({ ...search, text }));
  if (!search && controls.savedFilters.length === 0) return null;
  return (
    <Row wrap gap="sm" role="group" aria-label="Map filters" style={styles.bar}>
      <FilterChips filters={controls.savedFilters} controls={controls} />
      {search && <Chip label="Clear results" icon="close" onPress={clearSearch} />}
      {search && viewBbox && viewBbox.join() !== search.bbox.join() && (
        <Chip
          label="Search this area"
          icon="refresh"
          onPress={() => showSearch({ ...search, bbox: viewBbox })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { rowGap: 0, marginVertical: -5, pointerEvents: 'box-none' } });
