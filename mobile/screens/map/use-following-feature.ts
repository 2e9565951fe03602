import { listHazardsAhead } from '@saltbush/core/following/ahead';
import type { CourseHazard } from '@saltbush/core/following/hazards';
import { formatCompassPoint, formatDistance } from '@saltbush/core/format/units';
import { useEffect, useMemo } from 'react';
import type { NoticeProps } from '../../components/ui/Notice';
import { useDrivingDialog } from '../../lib/following/driving-view';
import { useFollowerAction, useFollowing } from '../../lib/following/queries';
import { getRouteFollower, type Guidance } from '../../lib/following/route-follower';
import { useCourseHazards } from '../../lib/following/use-course-hazards';
import { useCourseOverlays } from '../../lib/following/use-course-overlays';
import { useCurrentLocation } from '../../lib/location/use-current-location';
import { useKeepAwake } from '../../lib/location/use-keep-awake';
import { useRuntime } from '../../lib/runtime/context';
import type { MapFeature, MapFeatureInput } from './map-feature';

function useGuidanceNotice(guidance: Guidance | null, obstacles: CourseHazard[]): NoticeProps | null {
  const { openDialog } = useDrivingDialog();
  const { mutate: runAction } = useFollowerAction();
  if (!guidance) return null;
  const { route, progress } = guidance;
  const { offRoute, nextStop, destination, previousStop } = progress;
  if (offRoute)
    return {
      tone: 'warning',
      message: `Off route – the route is ${formatDistance(offRoute.distanceM)} ${formatCompassPoint(offRoute.bearingDeg)}`,
      action: {
        label: 'Find a way',
        onPress: () => openDialog({ kind: 'detour', request: { kind: 'return', target: 'route' } }),
      },
    };
  if (progress.isWrongWay)
    return {
      tone: 'warning',
      message: `Heading away from ${nextStop.stop.label}`,
      action:
        nextStop.stop === destination.stop
          ? { label: 'Turn back', onPress: () => runAction('reverseDirection') }
          : { label: 'Skip it', onPress: () => runAction('skipNextStop') },
    };
  if (progress.hasBypassedStop)
    return {
      icon: 'flag-outline',
      message: `Passed ${previousStop.label}`,
      action: { label: 'Undo', onPress: () => runAction('restorePreviousStop') },
    };
  const [obstacle] = listHazardsAhead(route.course, progress, obstacles);
  if (!obstacle) return null;
  const { kind, description, startM, endM } = obstacle.hazard;
  return {
    tone: 'error',
    title: `${kind === 'one_way' ? 'One-way road' : 'Closed'} ahead${obstacle.isEntered ? '' : ` in ${formatDistance(obstacle.distanceM)}`}`,
    message: description,
    action: {
      label: 'Way round',
      onPress: () => openDialog({ kind: 'detour', request: { kind: 'obstacle', span: { startM, endM } } }),
    },
  };
}

/** Feeds fixes to the route follower, and draws the active route. */
export function useFollowingFeature(_input: MapFeatureInput): MapFeature {
  const { startWatching, applyFix } = getRouteFollower(useRuntime());
  const { route, progress, revision } = useFollowing();
  const { fix } = useCurrentLocation();
  const { closeCourseDialog } = useDrivingDialog();
  const hazards = useCourseHazards(route);
  const obstacles = useMemo(() => hazards.filter((hazard) => hazard.isObstacle), [hazards]);
  useEffect(() => startWatching(), [startWatching]);
  useEffect(() => {
    if (route && fix) applyFix(fix);
  }, [route, fix, applyFix]);
  // An open dialog holds distances along the previous course.
  useEffect(() => closeCourseDialog(), [revision, closeCourseDialog]);
  useKeepAwake(route !== null && !progress?.hasArrived);
  const overlays = useCourseOverlays(route?.course, progress);
  const notice = useGuidanceNotice(route && progress && { route, progress }, obstacles);
  return route ? { overlays, notice } : {};
}
