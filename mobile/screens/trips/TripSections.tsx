import { truncateText } from '@saltbush/core/trips/names';
import { type ReactElement, useState } from 'react';
import { NotesDialog } from '../../components/trips/NotesDialog';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { WaypointList } from '../../components/waypoints/WaypointList';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import type { StoredTrip } from '../../lib/trips/repository';
import type { SavedWaypoint } from '../../lib/waypoints/repository';

const NOTES_PREVIEW_LENGTH = 700;
const WAYPOINT_ZOOM = 14;

export function TripNotesSection({ trip: { id, notes } }: { trip: StoredTrip }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotes = isExpanded ? notes : truncateText(notes, NOTES_PREVIEW_LENGTH);
  return (
    <Section
      title="Notes"
      action={{ label: notes ? 'Edit notes' : 'Add notes', onPress: () => setIsEditing(true) }}
    >
      {notes ? (
        <Card padding="lg">
          <Text selectable>{visibleNotes}</Text>
          {visibleNotes !== notes && (
            <Button label="Show all" variant="text" onPress={() => setIsExpanded(true)} />
          )}
        </Card>
      ) : (
        <Text color="textSecondary">No notes yet.</Text>
      )}
      {isEditing && <NotesDialog tripId={id} notes={notes} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

export function TripWaypointsSection({ waypoints }: { waypoints: SavedWaypoint[] }): ReactElement {
  const showOnMap = useShowOnMap();
  return (
    <Section title="Waypoints">
      {waypoints.length > 0 ? (
        <WaypointList
          waypoints={waypoints}
          onPress={(point) =>
            showOnMap({ center: point, zoom: WAYPOINT_ZOOM }, { kind: 'waypoint', id: point.id, point })
          }
        />
      ) : (
        <Text color="textSecondary">Add one while recording, or press and hold on the Map tab.</Text>
      )}
    </Section>
  );
}
