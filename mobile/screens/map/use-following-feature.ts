import { describeCondition } from '@saltbush/core/conditions/condition-text';
import { formatCompassPoint, formatDistance } from '@saltbush/core/format/units';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { NoticeProps } from '../../components/ui/Notice';
import { getRouteFollower } from '../../lib/following/route-follower';
import { useClosureAhead } from '../../lib/following/use-closure-ahead';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useKeepAwake } from '../../lib/location/use-keep-awake';
import { useRuntime } from '../../lib/runtime/context';
import type { MapFeature, MapFeatureInput } from './map-feature';

/** Feeds fixes to the route follower, and draws the active route. */
export function useFollowingFeature(_input: MapFeatureInput): MapFeature {
  const { store, startWatching, applyFix } = getRouteFollower(useRuntime());
  const { route, progress } = useStore(store);
  const { fix } = useCurrentLocation();
  const closure = useClosureAhead(route, progress?.alongM ?? 0);
  useEffect(() => startWatching(), [startWatching]);
  useEffect(() => {
    if (route && fix) applyFix(fix);
  }, [route, fix, applyFix]);
  useKeepAwake(route !== null && !progress?.hasArrived);

  function getNotice(): NoticeProps | null {
    if (!progress?.offRoute)
      return closure && { tone: 'error', message: `Closed ahead – ${describeCondition(closure)}.` };
    const { distanceM, bearingDeg } = progress.offRoute;
    return {
      tone: 'warning',
      message: `Off route – the route is ${formatDistance(distanceM)} ${formatCompassPoint(bearingDeg)}`,
    };
  }
  return route ? { overlays: route.overlays, notice: getNotice() } : {};
}
