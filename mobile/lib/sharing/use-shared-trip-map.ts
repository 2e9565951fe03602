import type { Bbox, Position } from '@saltbush/core/api/common';
import type { SharedTrip } from '@saltbush/core/api/sharing';
import { AUSTRALIA_BBOX, computeBbox, mergeBboxes } from '@saltbush/core/geo/bbox';
import { toPosition } from '@saltbush/core/geo/distance';
import type { MapOverlay } from '@saltbush/core/map-style/types';
import { decodePlan, type Plan } from '@saltbush/core/routing/plan';
import { getPlanBbox } from '@saltbush/core/routing/plan-lines';
import { decodeTracks } from '@saltbush/core/sharing/shared-trip';
import { useMemo } from 'react';
import { createPositionOverlay } from '../map/point-overlays';
import { createPhotoOverlay } from '../photos/photo-overlay';
import { createRouteOverlays } from '../routing/route-overlays';
import { createTripTrackOverlays, type TrackHighlight } from '../trips/track-overlay';
import { createWaypointOverlay } from '../waypoints/waypoint-overlay';

interface SharedTripMap {
  plan: Plan | null;
  recordedLines: Position[][];
  overlays: MapOverlay[];
  /** The whole country for a trip with nothing to draw. */
  bbox: Bbox;
}

export function useSharedTripMap(trip: SharedTrip, highlight: TrackHighlight | null): SharedTripMap {
  return useMemo(() => {
    const { waypoints, photos, lastPosition } = trip;
    const plan = trip.plan && decodePlan(trip.plan);
    const lines = decodeTracks(trip);
    const linesToFollow = trip.lines.flatMap(decodeTracks);
    const points = [...waypoints, ...(lastPosition ? [lastPosition] : [])].map(toPosition);
    // The route's line goes under everything, and its numbered stops go above the other markers.
    const routeOverlays = createRouteOverlays(highlight ? null : plan);
    return {
      plan,
      recordedLines: lines,
      bbox:
        mergeBboxes([plan && getPlanBbox(plan), ...[...lines, ...linesToFollow, points].map(computeBbox)]) ??
        AUSTRALIA_BBOX,
      overlays: [
        ...routeOverlays.slice(0, 1),
        ...createTripTrackOverlays('shared', lines, linesToFollow, highlight),
        createPhotoOverlay(photos),
        createWaypointOverlay(waypoints),
        ...routeOverlays.slice(1),
        createPositionOverlay(lastPosition && { ...lastPosition, accuracyM: 0, headingDeg: null }, false),
      ],
    };
  }, [trip, highlight]);
}
