import { measureDistanceM } from '@saltbush/core/geo/distance';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TravelMap } from '../../components/layers/TravelMap';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { useFollowing } from '../../lib/following/queries';
import { useCourseOverlays } from '../../lib/following/use-course-overlays';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { usePositionOverlay } from '../../lib/map/use-position-overlay';
import { useShowOnMap } from '../../lib/map/use-show-on-map';
import { useRecordingOverlays } from '../../lib/recording/use-recording';
import { SPACING } from '../../lib/theme/tokens';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';
import { createWaypointOverlay } from '../../lib/waypoints/waypoint-overlay';

const ZOOM = 13;
/** Animating the camera for every fix would keep the GPU busy for a whole day's drive. */
const RECENTER_DISTANCE_M = 400;

export function RecordingMap({ tripId }: { tripId: string }): ReactElement {
  const showOnMap = useShowOnMap();
  const { fix } = useCurrentLocation();
  const [center, setCenter] = useState(fix);
  if (fix && (!center || measureDistanceM(center, fix) > RECENTER_DISTANCE_M)) setCenter(fix);
  const cameraTarget = useMemo(() => center && { center, zoom: ZOOM }, [center]);
  const { data: waypoints } = useWaypoints(tripId);
  const waypointOverlay = useMemo(() => createWaypointOverlay(waypoints ?? []), [waypoints]);
  const { route, progress } = useFollowing();
  const overlays = [
    ...useCourseOverlays(route?.course, progress),
    ...useRecordingOverlays(),
    waypointOverlay,
    usePositionOverlay(),
  ];
  return (
    <Card fill style={styles.card}>
      <TravelMap
        accessibilityLabel="Map of this recording"
        isInteractive={false}
        cameraTarget={cameraTarget}
        overlays={overlays}
      />
      <View style={styles.button}>
        <IconButton
          icon="expand-outline"
          label="Open the map"
          variant="floating"
          isLarge
          onPress={() => showOnMap('position')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 160 },
  button: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
