import { formatDate } from '@saltbush/core/format/dates';
import { formatInteger } from '@saltbush/core/format/units';
import { createStop } from '@saltbush/core/routing/plan';
import { WAYPOINT_TYPES } from '@saltbush/core/trips/waypoint-types';
import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { AddPlaceRow } from '../../components/pois/AddPlaceRow';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { WAYPOINT_ICONS } from '../../components/waypoints/waypoint-icons';
import { WaypointDialog } from '../../components/waypoints/WaypointDialog';
import { AddressRow } from '../../components/words/AddressRow';
import { useDistanceLabel } from '../../lib/pois/use-distance-label';
import { useOpenPlanner } from '../../lib/routing/use-open-planner';
import { useTrip } from '../../lib/trips/use-trips';
import { useDeleteWaypoint, useWaypoint } from '../../lib/waypoints/use-waypoints';

export function WaypointSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement | null {
  const router = useRouter();
  const waypoint = useWaypoint(id).data;
  const trip = useTrip(waypoint?.tripId ?? '').data;
  const distanceLabel = useDistanceLabel(waypoint);
  const { routeTo } = useOpenPlanner();
  const deleteWaypoint = useDeleteWaypoint();
  const [isEditing, setIsEditing] = useState(false);
  useEffect(() => {
    if (waypoint === null) onClose();
  }, [waypoint, onClose]);
  if (!waypoint) return null;

  const { name, note, threeWords, createdAt, type, altM } = waypoint;
  const facts = [
    type === 'other' ? `Saved ${formatDate(createdAt)}` : WAYPOINT_TYPES[type].label,
    altM !== null && `${formatInteger(altM)} m high`,
    distanceLabel,
  ];
  return (
    <>
      <Sheet
        title={name}
        subtitle={facts.filter(Boolean).join(' · ')}
        leading={<IconTile icon={WAYPOINT_ICONS[type]} size={40} />}
        halfFraction={0.5}
        onClose={onClose}
        footer={
          <Row gap="sm">
            <IconButton
              icon="trash-outline"
              label="Delete waypoint"
              onPress={() => deleteWaypoint(waypoint)}
            />
            <Button label="Edit" icon="create-outline" fill onPress={() => setIsEditing(true)} />
            <Button
              label="Route here"
              icon="navigate"
              variant="filled"
              fill
              onPress={() => routeTo(createStop('waypoint', waypoint, name, id))}
            />
          </Row>
        }
      >
        {note ? <Text selectable>{note}</Text> : null}
        <RowGroup>
          <AddressRow title={name} point={waypoint} threeWords={threeWords} />
          {trip && (
            <ListRow title={trip.name} subtitle="Trip" onPress={() => router.push(`/trips/${trip.id}`)} />
          )}
          <AddPlaceRow point={waypoint} name={name} kind={type} />
        </RowGroup>
      </Sheet>
      {isEditing && <WaypointDialog waypoint={waypoint} onClose={() => setIsEditing(false)} />}
    </>
  );
}
