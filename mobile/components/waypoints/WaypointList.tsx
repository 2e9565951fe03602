import { formatDecimalCoordinates, formatInteger } from '@saltbush/core/format/units';
import { type ReactElement, useState } from 'react';
import type { SavedWaypoint } from '../../lib/waypoints/repository';
import { useDeleteWaypoint } from '../../lib/waypoints/use-waypoints';
import { ActionMenu } from '../ui/ActionMenu';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { WAYPOINT_ICONS } from './waypoint-icons';
import { WaypointDialog } from './WaypointDialog';

const PAGE_SIZE = 50;

interface Props {
  waypoints: readonly SavedWaypoint[];
  /** How many rows show before "Show more". */
  initialCount?: number;
  onPress: (waypoint: SavedWaypoint) => void;
}

/** Waypoint rows, each with a menu to edit or delete it. */
export function WaypointList({ waypoints, initialCount = 8, onPress }: Props): ReactElement {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const [menuWaypoint, setMenuWaypoint] = useState<SavedWaypoint | null>(null);
  const [editedWaypoint, setEditedWaypoint] = useState<SavedWaypoint | null>(null);
  const deleteWaypoint = useDeleteWaypoint();
  const hiddenCount = waypoints.length - visibleCount;
  return (
    <Column gap="xs">
      <RowGroup>
        {waypoints.slice(0, visibleCount).map((waypoint) => (
          <ListRow
            key={waypoint.id}
            icon={WAYPOINT_ICONS[waypoint.type]}
            title={waypoint.name}
            subtitle={waypoint.note}
            onPress={() => onPress(waypoint)}
            trailing={waypoint.isPrivate && <Badge label="Private" icon="eye-off-outline" />}
            accessory={
              <IconButton
                icon="ellipsis-horizontal"
                label={`Options for ${waypoint.name}`}
                onPress={() => setMenuWaypoint(waypoint)}
              />
            }
          >
            <Text variant="small" color="textTertiary" numberOfLines={1}>
              {waypoint.threeWords ?? formatDecimalCoordinates(waypoint)}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show more (${formatInteger(hiddenCount)})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {menuWaypoint && (
        <ActionMenu
          title={menuWaypoint.name}
          actions={[
            { title: 'Edit', icon: 'create-outline', onPress: () => setEditedWaypoint(menuWaypoint) },
            {
              title: 'Delete',
              icon: 'trash-outline',
              tone: 'error',
              onPress: () => deleteWaypoint(menuWaypoint),
            },
          ]}
          onClose={() => setMenuWaypoint(null)}
        />
      )}
      {editedWaypoint && <WaypointDialog waypoint={editedWaypoint} onClose={() => setEditedWaypoint(null)} />}
    </Column>
  );
}
