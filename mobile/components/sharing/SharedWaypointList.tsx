import type { SharedTrip } from '@saltbush/core/api/sharing';
import { formatDecimalCoordinates, formatInteger } from '@saltbush/core/format/units';
import { type ReactElement, useState } from 'react';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const PAGE_SIZE = 20;

type SharedWaypoint = SharedTrip['waypoints'][number];

interface Props {
  waypoints: readonly SharedWaypoint[];
  onPress: (waypoint: SharedWaypoint) => void;
}

/** Read-only rows. A note is shown whole, since there is nowhere else to open it. */
export function SharedWaypointList({ waypoints, onPress }: Props): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <RowGroup>
      {waypoints.slice(0, rowCount).map((waypoint) => (
        <ListRow key={waypoint.id} icon="flag" title={waypoint.name} onPress={() => onPress(waypoint)}>
          {waypoint.note ? (
            <Text variant="small" color="textSecondary">
              {waypoint.note}
            </Text>
          ) : null}
          <Text variant="small" color="textTertiary">
            {waypoint.threeWords ?? formatDecimalCoordinates(waypoint)}
          </Text>
        </ListRow>
      ))}
      {waypoints.length > rowCount && (
        <Button
          variant="text"
          label={`Show more (${formatInteger(waypoints.length - rowCount)})`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
