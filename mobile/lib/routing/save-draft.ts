import { getUnroutedLegs, losesRoutedLegs, type Plan } from '@saltbush/core/routing/plan';
import { renameLocationStops } from '@saltbush/core/routing/stop-list';
import type { Confirmation } from '../feedback/feedback';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { readSetting, writeSetting } from '../settings/settings';
import { DRAFT_SETTING, hashPlanOptions, toPlanOptions } from './draft';
import { readTripPlan, saveTripPlan } from './plan-repository';

function describeReplacement(tripName: string, losesRoads: boolean, isOutdated: boolean): Confirmation {
  return {
    title: losesRoads ? 'Replace the route with straight legs?' : 'Replace this trip’s plan?',
    message: losesRoads
      ? `“${tripName}” has a routed plan. Its roads, warnings and fuel stops will be removed until you route it again.`
      : isOutdated
        ? `The plan of “${tripName}” has changed since you began editing it. Yours will replace those changes.`
        : `“${tripName}” already has a plan.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  };
}

/**
 * Saves `plan` to `trip` and links the draft to it. It requests confirmation before replacing another trip's plan, a plan that
 * changed during the edit, or a routed plan with straight legs, and resolves to false when the traveller declines.
 */
export async function saveDraftToTrip(
  runtime: Runtime,
  plan: Plan,
  trip: { id: string; name: string },
): Promise<boolean> {
  const { database, feedback } = runtime;
  const existingPlan = await readTripPlan(database, trip.id);
  const draft = await readSetting(database, DRAFT_SETTING);
  const losesRoads =
    existingPlan !== null && getUnroutedLegs(plan).length > 0 && losesRoutedLegs(existingPlan, plan.route);
  const isOutdated =
    existingPlan !== null &&
    draft.tripId === trip.id &&
    draft.isEdited &&
    draft.baseHash !== hashPlanOptions(existingPlan);
  const needsConfirmation = losesRoads || isOutdated || (existingPlan !== null && draft.tripId !== trip.id);
  if (
    needsConfirmation &&
    !(await feedback.requestConfirmation(describeReplacement(trip.name, losesRoads, isOutdated)))
  )
    return false;

  const savedPlan = { ...plan, stops: renameLocationStops(plan.stops) };
  // An edit that was still being routed is not in `plan`, and stays in the draft.
  const isEdited = draft.isEdited && hashPlanOptions(draft) !== hashPlanOptions(plan);
  await database.runTransaction(async (transaction) => {
    await saveTripPlan(transaction, trip.id, savedPlan, getTimestamp(runtime));
    await writeSetting(transaction, DRAFT_SETTING, {
      ...(isEdited ? draft : toPlanOptions(savedPlan)),
      tripId: trip.id,
      isEdited,
      baseHash: hashPlanOptions(savedPlan),
    });
  });
  return true;
}
