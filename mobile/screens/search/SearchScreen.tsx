import type { SearchResult } from '@saltbush/core/api/search';
import { formatInteger } from '@saltbush/core/format/units';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { CameraTarget } from '../../lib/map/camera';
import type { MapSelection } from '../../lib/map/main-map-store';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';
import { SearchView } from './SearchView';

const RESULT_ZOOM = 13;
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
  return (
    <SearchView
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
