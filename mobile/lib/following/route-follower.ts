import type { Position } from '@saltbush/core/api/common';
import { type CourseFix, type CoursePosition, createCourseMatcher } from '@saltbush/core/following/matcher';
import { computeProgress, type Progress } from '@saltbush/core/following/progress';
import { toPosition } from '@saltbush/core/geo/distance';
import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { readSetting } from '../settings/settings';
import { type ActiveRoute, readActiveRoute, readPlanVersion } from './active-route';
import {
  type FollowTarget,
  saveFollowTarget,
  SESSION_SETTING,
  SOURCE_SETTING,
  updateSession,
} from './session';

/** Saved progress only has to tell the passes of an overlapping course apart after a restart. */
const SAVE_INTERVAL_M = 250;

interface FollowingState {
  route: ActiveRoute | null;
  /** Null until the first fix. */
  progress: Progress | null;
}

interface RouteFollower {
  store: StoreApi<FollowingState>;
  /** Loads the stored route, and again whenever its plan or the account changes. */
  startWatching: () => Unsubscribe;
  startFollowing: (target: FollowTarget, isReversed: boolean) => Promise<void>;
  stopFollowing: () => Promise<void>;
  reverseDirection: () => Promise<void>;
  applyFix: (fix: CourseFix) => void;
}

function createRouteFollower(runtime: Runtime): RouteFollower {
  const { database, feedback } = runtime;
  const store = createStore<FollowingState>(() => ({ route: null, progress: null }));
  const enqueue = pLimit(1);
  let matchFix: ((fix: CourseFix) => CoursePosition) | null = null;
  let savedPlan: { tripId: string; version: string | null } | null = null;
  let savedAlongM = 0;

  /** Runs `saveChange` and then loads the route. No progress is saved meanwhile, since it would belong to the old course. */
  function reloadRoute(saveChange?: (state: FollowingState) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      const slice = startTimeSlice();
      await saveChange?.(store.getState());
      const source = await readSetting(database, SOURCE_SETTING);
      const { isReversed, alongM } = await readSetting(database, SESSION_SETTING);
      savedPlan =
        source?.kind === 'plan'
          ? { tripId: source.tripId, version: await readPlanVersion(database, source.tripId) }
          : null;
      const route =
        source && savedPlan?.version !== null ? await readActiveRoute(database, source, isReversed) : null;
      if (slice.isExpired()) await slice.yieldToEventLoop();
      savedAlongM = alongM;
      matchFix = route && createCourseMatcher(route.course, alongM);
      store.setState({ route, progress: null });
    });
  }

  function applyFix(fix: CourseFix): void {
    const { route, progress: previous } = store.getState();
    if (!route || !matchFix) return;
    const progress = computeProgress(route.course, matchFix(fix), fix, previous?.hasArrived);
    store.setState({ progress });
    if (
      enqueue.activeCount + enqueue.pendingCount > 0 ||
      Math.abs(progress.alongM - savedAlongM) < SAVE_INTERVAL_M
    )
      return;
    savedAlongM = progress.alongM;
    // Guidance continues without this write; only the position after a restart depends on it.
    void updateSession(database, { alongM: savedAlongM }).catch(console.warn);
  }

  async function reloadChangedPlan(): Promise<void> {
    if (savedPlan && savedPlan.version !== (await readPlanVersion(database, savedPlan.tripId)))
      await reloadRoute();
  }

  function startWatching(): Unsubscribe {
    void reloadRoute().catch(feedback.showError);
    return database.watchChanges((tableNames) => {
      if (tableNames.has('activeAccount')) void reloadRoute().catch(feedback.showError);
      else if (tableNames.has('routePlans') || tableNames.has('trips'))
        void reloadChangedPlan().catch(feedback.showError);
    });
  }

  return {
    store,
    startWatching,
    applyFix,
    startFollowing: (target, isReversed) => reloadRoute(() => saveFollowTarget(runtime, target, isReversed)),
    stopFollowing: () => reloadRoute(() => saveFollowTarget(runtime, null)),
    reverseDirection: () =>
      reloadRoute(({ route, progress }) =>
        updateSession(database, {
          isReversed: !route?.isReversed,
          alongM: route && progress ? route.course.lengthM - progress.alongM : 0,
        }),
      ),
  };
}

export const getRouteFollower = defineSingleton(createRouteFollower);

/** The line from the traveller's progress to the destination, or null when no route is followed. */
export function getRemainingLine(runtime: Runtime): Position[] | null {
  const { route, progress } = getRouteFollower(runtime).store.getState();
  if (!route || !progress) return route?.course.positions ?? null;
  return [toPosition(progress.coursePoint), ...route.course.positions.slice(progress.edgeIndex + 1)];
}
