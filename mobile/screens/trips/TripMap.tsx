import { computeBbox, mergeBboxes } from '@saltbush/core/geo/bbox';
import { toPosition } from '@saltbush/core/geo/distance';
import { getPlanBbox } from '@saltbush/core/routing/plan-lines';
import { type ReactElement, useMemo, useState } from 'react';
import { TravelMap } from '../../components/layers/TravelMap';
import { createPhotoOverlay } from '../../lib/photos/photo-overlay';
import { useTripPhotos } from '../../lib/photos/use-photos';
import { createRouteOverlays } from '../../lib/routing/route-overlays';
import { createTrackEndsOverlay, createTrackOverlay } from '../../lib/trips/track-overlay';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';
import { createWaypointOverlay } from '../../lib/waypoints/waypoint-overlay';
import type { MapLayoutProps } from './TripDetailLayout';
import type { TripGeometry } from './use-trip-geometry';

interface Props extends MapLayoutProps {
  tripId: string;
  geometry: TripGeometry;
}

export function TripMap({ tripId, geometry: { plan, track }, ...layoutProps }: Props): ReactElement {
  const { data: waypoints } = useWaypoints(tripId);
  const photos = useTripPhotos(tripId);
  const [hasUserPanned, setHasUserPanned] = useState(false);
  const overlays = useMemo(
    () => [
      ...createRouteOverlays(plan),
      createTrackOverlay('trip-track', track.lines),
      createTrackEndsOverlay(track.lines),
      createPhotoOverlay(photos),
      createWaypointOverlay(waypoints ?? []),
    ],
    [plan, track.lines, photos, waypoints],
  );
  const cameraTarget = useMemo(() => {
    const bbox = mergeBboxes([
      plan && getPlanBbox(plan),
      ...track.lines.map(computeBbox),
      computeBbox((waypoints ?? []).map(toPosition)),
    ]);
    return bbox && { bbox };
  }, [plan, track.lines, waypoints]);
  return (
    <TravelMap
      {...layoutProps}
      accessibilityLabel="Map of this trip"
      cameraTarget={hasUserPanned ? null : cameraTarget}
      overlays={overlays}
      onUserPan={() => setHasUserPanned(true)}
    />
  );
}
