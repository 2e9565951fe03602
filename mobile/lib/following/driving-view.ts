import type { RouteSegment } from '@saltbush/core/api/routing';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { getLocationTracker } from '../location/location-tracker';
import { useCurrentLocation } from '../location/use-current-location';
import { useRuntime } from '../runtime/context';
import { defineSingleton } from '../runtime/runtime';
import { useNearestTrack } from '../tracks/use-nearest-track';
import type { DetourRequest } from './detours';
import { useFollowing } from './queries';
import { getRouteFollower } from './route-follower';

/** 15 km/h */
const MIN_DRIVING_SPEED_MPS = 4.2;
/** The view stays active through a short stop, as for a gate or a photo. */
const PARKED_TIMEOUT_MS = 15 * 60_000;
const MIN_DASHBOARD_SIZE = { width: 900, height: 560 };
const MIN_LANDSCAPE_WIDTH = 600;
const ROAD_LOOKUP_INTERVAL_MS = 3_000;

type DrivingDialog =
  { kind: 'route' | 'ahead' | 'report' | 'blockage' } | { kind: 'detour'; request: DetourRequest };

interface DrivingDialogState {
  dialog: DrivingDialog | null;
  openDialog: (dialog: DrivingDialog) => void;
  closeDialog: () => void;
  /** Closes any dialog but a hazard report, which does not depend on the course. */
  closeCourseDialog: () => void;
}

const getDialogStore = defineSingleton(() =>
  createStore<DrivingDialogState>((setState) => ({
    dialog: null,
    openDialog: (dialog) => setState({ dialog }),
    closeDialog: () => setState({ dialog: null }),
    closeCourseDialog: () =>
      setState(({ dialog }) => ({ dialog: dialog?.kind === 'report' ? dialog : null })),
  })),
);

export function useDrivingDialog(): DrivingDialogState {
  return useStore(getDialogStore(useRuntime()));
}

export interface DrivingLayout {
  /** A route is followed, or the vehicle has been moving. */
  isDriving: boolean;
  /** `docked` spans the bottom, `corner` is for a phone in landscape, and `dashboard` fills a tablet's left side. */
  panel: 'docked' | 'corner' | 'dashboard' | null;
}

export function useDrivingLayout(): DrivingLayout {
  const runtime = useRuntime();
  const { width, height } = useWindowDimensions();
  const hasRoute = useStore(getRouteFollower(runtime).store, ({ route }) => route !== null);
  const isMoving = useStore(
    getLocationTracker(runtime).store,
    ({ fix, staleFixTimeMs }) => staleFixTimeMs === null && (fix?.speedMps ?? 0) >= MIN_DRIVING_SPEED_MPS,
  );
  const [hasMoved, setHasMoved] = useState(false);
  if (isMoving && !hasMoved) setHasMoved(true);
  useEffect(() => {
    if (isMoving || !hasMoved) return;
    const timer = setTimeout(() => setHasMoved(false), PARKED_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isMoving, hasMoved]);

  const isDriving = hasRoute || hasMoved;
  const isLandscape = width > height && width >= MIN_LANDSCAPE_WIDTH;
  if (isDriving && isLandscape && width >= MIN_DASHBOARD_SIZE.width && height >= MIN_DASHBOARD_SIZE.height)
    return { isDriving, panel: 'dashboard' };
  if (!hasRoute) return { isDriving, panel: null };
  return { isDriving, panel: isLandscape ? 'corner' : 'docked' };
}

/** The route's own road while on it, and otherwise the nearest mapped one. */
export function useCurrentRoad(): Pick<RouteSegment, 'name' | 'surface' | 'isFerry'> | null {
  const routeRoad = useFollowing().progress?.road;
  const [point] = useDebounce(useCurrentLocation().fix, ROAD_LOOKUP_INTERVAL_MS, {
    leading: true,
    maxWait: ROAD_LOOKUP_INTERVAL_MS,
  });
  const track = useNearestTrack(routeRoad ? null : point);
  return routeRoad ?? (track && { ...track, isFerry: false });
}
