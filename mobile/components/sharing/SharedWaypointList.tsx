import type { SharedTrip } from '@saltbush/core/api/sharing';
import { formatDecimalCoordinates } from '@saltbush/core/format/units';
import type { ReactElement } from 'react';
import { PagedRows } from '../routing/PagedRows';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { WAYPOINT_ICONS } from '../waypoints/waypoint-icons';

type SharedWaypoint = SharedTrip['waypoints'][number];

interface Props {
  waypoints: readonly SharedWaypoint[];
  onPress: (waypoint: SharedWaypoint) => void;
}

/** Read-only rows. A note is shown whole, since there is nowhere else to open it. */
export function SharedWaypointList({ waypoints, onPress }: Props): ReactElement {
  return (
    <PagedRows
      items={waypoints}
      itemsLabel="waypoints"
      renderRow={(waypoint) => (
        <ListRow
          key={waypoint.id}
          icon={WAYPOINT_ICONS[waypoint.type]}
          title={waypoint.name}
          onPress={() => onPress(waypoint)}
        >
          {waypoint.note ? (
            <Text variant="small" color="textSecondary">
              {waypoint.note}
            </Text>
          ) : null}
          <Text variant="small" color="textTertiary">
            {waypoint.threeWords ?? formatDecimalCoordinates(waypoint)}
          </Text>
        </ListRow>
      )}
    />
  );
}
