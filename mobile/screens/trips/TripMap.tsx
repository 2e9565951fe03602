import type { Position } from '@saltbush/core/api/common';
import { computeBbox, mergeBboxes } from '@saltbush/core/geo/bbox';
import { toPosition } from '@saltbush/core/geo/distance';
import { getPlanBbox } from '@saltbush/core/routing/plan-lines';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TravelMap } from '../../components/layers/TravelMap';
import type { MapHandle } from '../../components/map/MapCanvas';
import { Column } from '../../components/ui/Layout';
import { createPhotoOverlay } from '../../lib/photos/photo-overlay';
import { useTripPhotos } from '../../lib/photos/use-photos';
import { createFocusPinOverlay, createHighlightOverlay } from '../../lib/routing/planner-overlays';
import { createRouteOverlays } from '../../lib/routing/route-overlays';
import {
  createTrackEndsOverlay,
  createTripTrackOverlays,
  type TrackHighlight,
} from '../../lib/trips/track-overlay';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';
import { createWaypointOverlay } from '../../lib/waypoints/waypoint-overlay';
import { MapTools } from '../map/MapTools';
import { createFocusTarget } from '../routing/use-planner-view';
import type { MapLayoutProps } from './TripDetailLayout';
import type { TripGeometry } from './use-trip-geometry';

interface Props extends MapLayoutProps {
  tripId: string;
  geometry: TripGeometry;
  /** The camera fits the content again when this changes. */
  viewKey: string;
  highlight: TrackHighlight | null;
  /** A day or a road of the plan, or a single position. */
  focusedLine: Position[] | null;
}

export function TripMap({
  tripId,
  geometry: { plan, track, lineSummary },
  viewKey,
  highlight,
  focusedLine,
  ...layoutProps
}: Props): ReactElement {
  const { data: waypoints } = useWaypoints(tripId);
  const mapRef = useRef<MapHandle>(null);
  const { top, right } = useSafeAreaInsets();
  const photos = useTripPhotos(tripId);
  const [pannedViewKey, setPannedViewKey] = useState<string | null>(null);
  if (pannedViewKey !== null && pannedViewKey !== viewKey) setPannedViewKey(null);
  const overlays = useMemo(
    () => [
      createHighlightOverlay(focusedLine ?? []),
      ...createRouteOverlays(highlight ? null : plan),
      ...createTripTrackOverlays('trip', track.lines, lineSummary.lines, highlight),
      createTrackEndsOverlay(highlight?.lines ?? track.lines),
      createPhotoOverlay(photos),
      createWaypointOverlay(waypoints ?? []),
      createFocusPinOverlay(focusedLine ?? []),
    ],
    [plan, track.lines, lineSummary.lines, highlight, focusedLine, photos, waypoints],
  );
  const cameraTarget = useMemo(() => {
    if (focusedLine) return createFocusTarget(focusedLine);
    const bbox =
      computeBbox(highlight?.lines.flat() ?? []) ??
      mergeBboxes([
        plan && getPlanBbox(plan),
        ...[...track.lines, ...lineSummary.lines].map(computeBbox),
        computeBbox((waypoints ?? []).map(toPosition)),
      ]);
    return bbox && { bbox };
  }, [plan, track.lines, lineSummary.lines, highlight, focusedLine, waypoints]);
  return (
    <>
      <TravelMap
        ref={mapRef}
        {...layoutProps}
        accessibilityLabel="Map of this trip"
        cameraTarget={pannedViewKey ? null : cameraTarget}
        overlays={overlays}
        onUserPan={() => setPannedViewKey(viewKey)}
      />
      {layoutProps.isInteractive && (
        <Column gap="sm" padding="md" style={[styles.tools, { top, right }]}>
          <MapTools mapRef={mapRef} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tools: { position: 'absolute', pointerEvents: 'box-none' } });
