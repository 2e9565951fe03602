import type { Route, RouteStop } from '@saltbush/core/api/routing';
import { getUnroutedLegs, isRouted, type Plan } from '@saltbush/core/routing/plan';
import { fillUnroutedLegs } from '@saltbush/core/routing/reroute';
import { findNearestPosition, splitLeg } from '@saltbush/core/routing/route-position';
import {
  findMinCostInsertionIndex,
  insertStop,
  omitLegsBefore,
  replaceStop,
  type StopSlots,
} from '@saltbush/core/routing/stop-list';
import { ApiError, NetworkError } from '../api/errors';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { updateSetting } from '../settings/settings';
import { DRAFT_SETTING, hashPlanOptions } from './draft';
import { findRoute } from './find-route';
import { readTripPlan, saveTripPlan } from './plan-repository';

/** Fills an empty start or destination, or else inserts `stop` where the detour is least. */
export function addStop(slots: StopSlots, stop: RouteStop, route?: Route | null): StopSlots {
  return slots.includes(null)
    ? replaceStop(slots, slots.lastIndexOf(null), stop)
    : insertStop(slots, findMinCostInsertionIndex(slots, stop, { route, allowsAppending: true }), stop);
}

function includesStop(slots: StopSlots, { refId }: RouteStop): boolean {
  return refId !== undefined && slots.some((slot) => slot?.refId === refId);
}

/** When `stop` cannot be routed every saved road is kept, with a straight line to it. */
async function routeWithStop(
  runtime: Runtime,
  saved: Plan,
  stop: RouteStop,
  signal: AbortSignal | undefined,
  firstLegIndex: number,
): Promise<{ plan: Plan; outcome: 'routed' | 'unrouted' | 'duplicate' }> {
  const index = findMinCostInsertionIndex(saved.stops, stop, {
    route: saved.route,
    allowsAppending: true,
    firstLegIndex,
  });
  const plan = { ...saved, stops: insertStop(saved.stops, index, stop) };
  if (plan.stops === saved.stops) return { plan, outcome: 'duplicate' };
  const route = await findRoute(runtime, plan, signal).catch((error: unknown) => {
    if (signal?.aborted || error instanceof ApiError || error instanceof NetworkError) return null;
    throw error;
  });
  plan.route = fillUnroutedLegs({ ...plan, route }, saved);
  if (getUnroutedLegs(plan).every(({ legIndex }) => legIndex !== index - 1 && legIndex !== index))
    return { plan, outcome: 'routed' };
  const position =
    saved.route &&
    isRouted(saved.route.legs[index - 1]) &&
    findNearestPosition(omitLegsBefore(saved.route, firstLegIndex), stop, Infinity);
  if (!saved.route || !position) return { plan, outcome: 'unrouted' };
  const stops = insertStop(saved.stops, position.segment.legIndex + 1, stop);
  return {
    plan: { ...saved, stops, route: splitLeg(saved.route, position) },
    outcome: stops === saved.stops ? 'duplicate' : 'unrouted',
  };
}

/**
 * Inserts `stop` into a trip's plan, and into any unsaved edit of that plan. Nothing changes once `signal` aborts, or
 * when the trip has no plan or has that place. The legs before `firstLegIndex` are already driven, and are ignored.
 */
export async function addStopToTripPlan(
  runtime: Runtime,
  tripId: string,
  stop: RouteStop,
  signal?: AbortSignal,
  firstLegIndex = 0,
): Promise<'routed' | 'unrouted' | 'noPlan' | 'duplicate' | 'cancelled'> {
  const saved = await readTripPlan(runtime.database, tripId);
  if (!saved) return 'noPlan';
  if (includesStop(saved.stops.slice(firstLegIndex), stop)) return 'duplicate';
  const { plan, outcome } = await routeWithStop(runtime, saved, stop, signal, firstLegIndex);
  if (signal?.aborted) return 'cancelled';
  if (outcome === 'duplicate') return outcome;

  const savedHash = hashPlanOptions(saved);
  const isSaved = await runtime.database.runTransaction(async (transaction) => {
    const current = await readTripPlan(transaction, tripId);
    if (!current || hashPlanOptions(current) !== savedHash) return false;
    await saveTripPlan(transaction, tripId, plan, getTimestamp(runtime));
    await updateSetting(transaction, DRAFT_SETTING, (draft) =>
      draft.tripId === tripId && draft.isEdited
        ? {
            ...draft,
            stops: includesStop(draft.stops, stop) ? draft.stops : addStop(draft.stops, stop),
            baseHash: draft.baseHash === savedHash ? hashPlanOptions(plan) : draft.baseHash,
          }
        : draft,
    );
    return true;
  });
  // The plan was edited during the request, so the stop is added to the edited one.
  return isSaved ? outcome : addStopToTripPlan(runtime, tripId, stop, signal, firstLegIndex);
}
