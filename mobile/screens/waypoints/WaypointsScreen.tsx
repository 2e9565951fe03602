import type { ReactElement } from 'react';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { StatePanel } from '../../components/ui/StatePanel';
import { WaypointList } from '../../components/waypoints/WaypointList';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useOpenTab } from '../../lib/navigation/use-open-tab';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';

const WAYPOINT_ZOOM = 13;

export function WaypointsScreen(): ReactElement {
  const showOnMap = useShowOnMap();
  const openTab = useOpenTab();
  return (
    <Screen title="Waypoints">
      <QueryContent query={useWaypoints()}>
        {(waypoints) =>
          waypoints.length > 0 ? (
            <WaypointList
              waypoints={waypoints}
              initialCount={50}
              onPress={({ id, lat, lon }) =>
                showOnMap(
                  { center: { lat, lon }, zoom: WAYPOINT_ZOOM },
                  { kind: 'waypoint', id, point: { lat, lon } },
                )
              }
            />
          ) : (
            <StatePanel
              icon="flag-outline"
              title="No waypoints yet"
              message="Press and hold the map, or right-click it, to save a camp, a turn-off or any other spot."
              action={{ label: 'Open the map', onPress: () => openTab('/') }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
