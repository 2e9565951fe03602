import { useMemo } from 'react';
import { useWaypoints } from '../../lib/waypoints/use-waypoints';
import { createWaypointOverlay } from '../../lib/waypoints/waypoint-overlay';
import type { MapFeature, MapFeatureInput } from './map-feature';

export function useWaypointsFeature(_input: MapFeatureInput): MapFeature {
  const waypoints = useWaypoints().data;
  return useMemo(() => ({ overlays: [createWaypointOverlay(waypoints ?? [])] }), [waypoints]);
}
