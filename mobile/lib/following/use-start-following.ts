import { playHaptic } from '../feedback/haptics';
import { requestLocationAccess } from '../location/request-access';
import { useShowOnMap } from '../map/use-show-on-map';
import { useRuntime } from '../runtime/context';
import { getRouteFollower } from './route-follower';
import type { FollowTarget } from './session';

/** Returns a function that requests location access, makes `target` the active route and opens the map. */
export function useStartFollowing(): (target: FollowTarget, options?: { isReversed?: boolean }) => void {
  const runtime = useRuntime();
  const showOnMap = useShowOnMap();

  async function startFollowing(target: FollowTarget, isReversed: boolean): Promise<void> {
    if (!(await requestLocationAccess(runtime, 'display'))) return;
    await getRouteFollower(runtime).startFollowing(target, isReversed);
    playHaptic('success');
    showOnMap('position');
  }
  return (target, { isReversed = false } = {}) =>
    void startFollowing(target, isReversed).catch(runtime.feedback.showError);
}
