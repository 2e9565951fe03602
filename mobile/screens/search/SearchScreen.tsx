import type { SearchResult } from '@saltbush/core/api/search';
import { formatInteger } from '@saltbush/core/format/units';
import { createBboxAround, mergeBboxes } from '@saltbush/core/geo/bbox';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { CameraTarget } from '../../lib/map/camera';
import type { MapSelection } from '../../lib/map/main-map-store';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useRuntime } from '../../lib/runtime/context';
import { getMapSearchStore } from '../../lib/search/map-search';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';
import { SearchView } from './SearchView';

const RESULT_ZOOM = 13;
const RESULT_MARGIN_M = 1_000;
/** Extra height above the results, which the map's filter chips cover. */
const FILTER_BAR_FRACTION = 0.15;
const ZOOM_BY_KIND: Record<string, number> = { national_park: 9, desert: 7, city: 10, town: 12, address: 15 };

function getCameraTarget({ bbox, lat, lon, kind }: SearchResult): CameraTarget {
  return bbox ? { bbox } : { center: { lat, lon }, zoom: ZOOM_BY_KIND[kind] ?? RESULT_ZOOM };
}

function getSelection(result: SearchResult): MapSelection {
  const { id, lat, lon } = result;
  if (result.kind === 'waypoint') return { kind: 'waypoint', id, point: { lat, lon } };
  return result.group === 'pois'
    ? { kind: 'poi', id, point: { lat, lon } }
    : { kind: 'searchResult', result };
}

export function SearchScreen(): ReactElement {
  const router = useRouter();
  const showOnMap = useShowOnMap();
  const waypointCount = useWaypoints().data?.length;
  const { showSearch } = getMapSearchStore(useRuntime()).getState();

  function showResults(text: string, pois: SearchResult[]): void {
    const bbox = mergeBboxes(pois.map((poi) => createBboxAround(poi, RESULT_MARGIN_M)));
    if (!bbox) return;
    Keyboard.dismiss();
    showSearch({ text, bbox });
    const [west, south, east, north] = bbox;
    showOnMap({
      bbox: [west, south, east, north + (north - south) * FILTER_BAR_FRACTION],
      maxZoom: RESULT_ZOOM,
    });
  }
  return (
    <SearchView
      onShowOnMap={showResults}
      title="Search"
      shortcuts={[
        {
          title: 'Waypoints',
          subtitle: waypointCount ? `${formatInteger(waypointCount)} saved` : 'Spots you save on the map',
          icon: 'flag',
          onPress: () => router.push('/waypoints'),
        },
      ]}
      onSelect={(result) => showOnMap(getCameraTarget(result), getSelection(result))}
    />
  );
}
