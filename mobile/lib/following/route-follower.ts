import type { Position } from '@saltbush/core/api/common';
import { isNamedStop, reverseCourse, sliceCourseLine } from '@saltbush/core/following/course';
import { type CourseChange, createSkip } from '@saltbush/core/following/detour';
import { type CourseFix, CourseMatcher, type MatcherState } from '@saltbush/core/following/matcher';
import { computeProgress, type Progress } from '@saltbush/core/following/progress';
import { measureDistanceM } from '@saltbush/core/geo/distance';
import { isSamePlace } from '@saltbush/core/routing/plan';
import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { UserFacingError } from '../feedback/errors';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { readSetting, writeSetting } from '../settings/settings';
import {
  type ActiveRoute,
  applyChange,
  COURSE_SERVICE_TABLE_NAMES,
  readActiveRoute,
  readPlanVersion,
  toStoredChange,
} from './active-route';
import {
  CHANGES_SETTING,
  createSession,
  type FollowSession,
  type FollowTarget,
  saveFollowTarget,
  SESSION_SETTING,
  SOURCE_SETTING,
  type StoredChange,
} from './session';

/** Less than the distance that the matcher treats as an unobserved drive. */
const SAVE_INTERVAL_M = 200;
/** A change that starts within this distance starts where the traveller is. */
const CHANGE_START_TOLERANCE_M = 50;

export interface FollowingState {
  route: ActiveRoute | null;
  /** Null until the first fix. */
  progress: Progress | null;
  /** Increases whenever the line of `route` is replaced. */
  revision: number;
}

/** A route with progress along it. */
export interface Guidance {
  route: ActiveRoute;
  progress: Progress;
}

interface RouteFollower {
  store: StoreApi<FollowingState>;
  /** Loads the stored route, and again whenever its plan, its services or the account change. */
  startWatching: () => Unsubscribe;
  applyFix: (fix: CourseFix) => void;
  startFollowing: (target: FollowTarget, isReversed: boolean) => Promise<void>;
  stopFollowing: () => Promise<void>;
  reverseDirection: () => Promise<void>;
  skipNextStop: () => Promise<void>;
  /** Makes the last stop that was passed the next one again. */
  restorePreviousStop: () => Promise<void>;
  /** Rejects when `route`, for which `change` was calculated, is no longer the active route. */
  takeDetour: (route: ActiveRoute, change: CourseChange) => Promise<void>;
  undoLastChange: () => Promise<void>;
}

interface SessionUpdate {
  session: FollowSession;
  changes: StoredChange[];
}

function shouldSaveState(state: MatcherState, saved: MatcherState): boolean {
  return (
    state.passedStop?.index !== saved.passedStop?.index ||
    state.hasArrived !== saved.hasArrived ||
    !(state.lastFix && saved.lastFix && measureDistanceM(state.lastFix, saved.lastFix) < SAVE_INTERVAL_M)
  );
}

function createRouteFollower(runtime: Runtime): RouteFollower {
  const { database, feedback } = runtime;
  const store = createStore<FollowingState>(() => ({ route: null, progress: null, revision: 0 }));
  const enqueue = pLimit(1);
  let matcher: CourseMatcher | null = null;
  let savedPlan: { tripId: string; version: string | null } | null = null;
  let savedSession = SESSION_SETTING.defaultValue;
  let isServiceReloadQueued = false;

  /** Runs `saveChange` and then loads the route. No progress is saved meanwhile, since it would belong to the old course. */
  function reloadRoute(saveChange?: (state: FollowingState) => Promise<void>): Promise<void> {
    return enqueue(async () => {
      const slice = startTimeSlice();
      await saveChange?.(store.getState());
      const source = await readSetting(database, SOURCE_SETTING);
      const changes = await readSetting(database, CHANGES_SETTING);
      savedSession = await readSetting(database, SESSION_SETTING);
      savedPlan =
        source?.kind === 'plan'
          ? { tripId: source.tripId, version: await readPlanVersion(database, source.tripId) }
          : null;
      if (slice.isExpired()) await slice.yieldToEventLoop();
      const route =
        source && savedPlan?.version !== null
          ? await readActiveRoute(database, source, changes, savedSession.isReversed)
          : null;
      if (route && route.changes.length < changes.length) {
        await writeSetting(database, CHANGES_SETTING, route.changes);
        feedback.showToast({
          message: 'The plan changed, so your detours and skipped stops were cleared.',
          tone: 'error',
        });
      }
      matcher = route && new CourseMatcher(route.course, savedSession);
      store.setState(({ revision }) => ({ route, progress: null, revision: revision + 1 }));
    });
  }

  function applyFix(fix: CourseFix): void {
    const { route } = store.getState();
    if (!route || !matcher) return;
    const match = matcher.matchFix(fix);
    store.setState({ progress: computeProgress(route.course, match, fix) });
    if (enqueue.activeCount + enqueue.pendingCount > 0 || !shouldSaveState(match.state, savedSession)) return;
    savedSession = { ...match.state, isReversed: route.isReversed };
    // Guidance continues without this write; only the position after a restart depends on it.
    void writeSetting(database, SESSION_SETTING, savedSession).catch(console.warn);
  }

  function saveUpdate({ session, changes }: SessionUpdate): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await writeSetting(transaction, SESSION_SETTING, session);
      await writeSetting(transaction, CHANGES_SETTING, changes);
    });
  }

  /** Does nothing before the first fix on a route, so a double tap applies once. */
  function updateGuidance(
    computeUpdate: (guidance: Guidance) => Promise<SessionUpdate> | SessionUpdate,
  ): Promise<void> {
    return reloadRoute(async ({ route, progress }) => {
      if (route && progress) await saveUpdate(await computeUpdate({ route, progress }));
    });
  }

  async function appendChange(
    { route, progress }: Guidance,
    change: CourseChange,
    undoLabel: string,
  ): Promise<SessionUpdate> {
    const { isReversed, course } = route;
    const changes = [...route.changes, toStoredChange(route, change, undoLabel)];
    if (change.span.startM - progress.alongM > CHANGE_START_TOLERANCE_M)
      return { changes, session: { ...savedSession, isPinned: false } };
    const { resumeM } = await applyChange(database, course, change);
    return {
      changes,
      session: createSession({ isReversed, alongM: resumeM, lastFix: savedSession.lastFix }),
    };
  }

  /** Retracing excludes the drive up to each blocked road and back. */
  async function saveReversal({ route, progress }: FollowingState): Promise<void> {
    if (!route) return;
    const isReversed = !route.isReversed;
    const changes = [...route.changes];
    let course = reverseCourse(route.course);
    let alongM = course.lengthM - (progress ?? savedSession).alongM;
    // Cutting from the far end keeps the distances of the nearer stops valid.
    for (const { alongM: stopM } of course.stops.filter((stop) => stop.isDetourStart).reverse()) {
      const stop = course.stops.find((other) => other.isDetourStart && other.alongM === stopM);
      if (!stop || !progress || stopM <= alongM) continue;
      const change = await createSkip(course, { alongM, point: progress.point }, stop);
      changes.push(toStoredChange({ course, isReversed }, change, null));
      const spliced = await applyChange(database, course, change);
      if (change.span.startM <= alongM) alongM = spliced.resumeM;
      course = spliced.course;
    }
    await saveUpdate({
      changes,
      session: createSession({ isReversed, alongM, lastFix: savedSession.lastFix }),
    });
  }

  async function reloadChangedPlan(): Promise<void> {
    if (savedPlan && savedPlan.version !== (await readPlanVersion(database, savedPlan.tripId)))
      await reloadRoute();
  }

  /** Keeps the line and the matcher, so that guidance and any open dialog are not interrupted. */
  async function reloadServices(): Promise<void> {
    if (isServiceReloadQueued || !store.getState().route) return;
    isServiceReloadQueued = true;
    await enqueue(async () => {
      isServiceReloadQueued = false;
      const { route } = store.getState();
      const source = await readSetting(database, SOURCE_SETTING);
      if (!route || !source) return;
      const { course } = (await readActiveRoute(database, source, route.changes, route.isReversed)) ?? route;
      // Another length means an edit of the plan, which `reloadChangedPlan` applies.
      if (course.lengthM !== route.course.lengthM) return;
      if (JSON.stringify(course.services) === JSON.stringify(route.course.services)) return;
      store.setState({ route: { ...route, course: { ...route.course, services: course.services } } });
    });
  }

  function startWatching(): Unsubscribe {
    void reloadRoute().catch(feedback.showError);
    return database.watchChanges((tableNames) => {
      if (tableNames.has('activeAccount')) void reloadRoute().catch(feedback.showError);
      else if (tableNames.has('routePlans') || tableNames.has('trips'))
        void reloadChangedPlan().catch(feedback.showError);
      if (COURSE_SERVICE_TABLE_NAMES.some((name) => tableNames.has(name)))
        void reloadServices().catch(feedback.showError);
    });
  }

  return {
    store,
    startWatching,
    applyFix,
    startFollowing: (target, isReversed) => reloadRoute(() => saveFollowTarget(runtime, target, isReversed)),
    stopFollowing: () => reloadRoute(() => saveFollowTarget(runtime, null)),
    reverseDirection: () => reloadRoute(saveReversal),
    skipNextStop: () =>
      updateGuidance(async (guidance) => {
        const { stop } = guidance.progress.nextStop;
        const change = await createSkip(guidance.route.course, guidance.progress, stop);
        return appendChange(guidance, change, `Don’t skip ${stop.label}`);
      }),
    restorePreviousStop: () =>
      updateGuidance(({ route: { course, isReversed, changes }, progress: { previousStop } }) => {
        const index = Math.max(0, course.stops.indexOf(previousStop) - 1);
        const passedStop = { ...course.stops[index]!, index };
        return {
          changes,
          session: createSession({ isReversed, alongM: previousStop.alongM, passedStop, isPinned: true }),
        };
      }),
    takeDetour: (route, change) =>
      updateGuidance((guidance) => {
        if (guidance.route.course.positions !== route.course.positions)
          throw new UserFacingError('The route has changed. Look for a way again.');
        return appendChange(guidance, change, 'Cancel the detour');
      }),
    undoLastChange: () =>
      updateGuidance(({ route: { isReversed, changes }, progress }) => {
        const alongM = Math.min(progress.alongM, changes.at(-1)?.span.startM ?? Infinity);
        return {
          changes: changes.slice(0, -1),
          session: createSession({ isReversed, alongM, isPinned: true }),
        };
      }),
  };
}

export const getRouteFollower = defineSingleton(createRouteFollower);

/** The line from the traveller's progress to the destination, or null when no route is followed. */
export function getRemainingLine(runtime: Runtime): Position[] | null {
  const { route, progress } = getRouteFollower(runtime).store.getState();
  return route && sliceCourseLine(route.course, { startM: progress?.alongM ?? 0, endM: Infinity });
}

/** The leg of the plan of `tripId` that is being driven; 0 unless that plan is followed forwards. */
export async function readFollowedLegIndex(runtime: Runtime, tripId: string): Promise<number> {
  const source = await readSetting(runtime.database, SOURCE_SETTING);
  const { route, progress } = getRouteFollower(runtime).store.getState();
  if (source?.kind !== 'plan' || source.tripId !== tripId || !route?.plan || route.isReversed || !progress)
    return 0;
  // Detours and skipped stops renumber the course's stops, so the plan's are found by position, in order.
  let legIndex = 0;
  for (const passedStop of route.course.stops.slice(1, progress.nextStopIndex).filter(isNamedStop)) {
    const index = route.plan.stops.findIndex(
      (stop, other) => other > legIndex && isSamePlace(stop, passedStop),
    );
    legIndex = Math.max(legIndex, index);
  }
  return legIndex;
}
