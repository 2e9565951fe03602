import { losesRoutedLegs, type Plan } from '@saltbush/core/routing/plan';
import { hashKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useRuntime } from '../runtime/context';
import { useSetting } from '../settings/use-setting';
import type { StoredTrip } from '../trips/repository';
import { useTrip } from '../trips/use-trips';
import { DRAFT_SETTING, type DraftOptions, type DraftUpdate, toPlanOptions, updateDraft } from './draft';
import { type RouteState, useRoute } from './use-route';
import { useTripPlan } from './use-trip-plan';

/** While `isLoading`, `plan` is the previous result, so that the screen does not jump. */
export interface Planner extends RouteState {
  isLoaded: boolean;
  options: DraftOptions;
  updateOptions: (computeChanges: DraftUpdate) => void;
  /** The trip that the draft saves to. */
  trip: StoredTrip | null;
  /** `plan` is what `trip` already holds. */
  isSaved: boolean;
}

function hashRoute({ route }: Plan): string {
  return hashKey([route?.legs, route?.warnings]);
}

/**
 * A saved route stands until a newer one has all its legs, so a weak signal never hides it. The device replaces
 * it only with a different route, because the device has no elevation data and only the downloaded camps.
 */
function keepsSavedRoute(saved: Plan, latest: Plan | null): boolean {
  if (losesRoutedLegs(saved, latest?.route ?? null)) return true;
  return latest?.route?.deviceData !== undefined && hashRoute(latest) === hashRoute(saved);
}

/** The persisted draft and its route. */
export function usePlanner(): Planner {
  const { database, feedback } = useRuntime();
  const { value: draft, isLoaded } = useSetting(DRAFT_SETTING);
  const trip = useTrip(draft.tripId ?? '').data ?? null;
  const savedPlan = useTripPlan(draft.tripId).data;
  const uneditedPlan = trip && !draft.isEdited ? savedPlan : null;
  const options: DraftOptions = uneditedPlan ?? draft;

  const routeState = useRoute(useMemo(() => toPlanOptions(options), [options]));
  const hasOnlySavedRoute = uneditedPlan ? keepsSavedRoute(uneditedPlan, routeState.plan) : false;
  const currentPlan = (hasOnlySavedRoute ? uneditedPlan : routeState.plan) ?? null;
  const isLoading = routeState.isLoading && !hasOnlySavedRoute;
  const [plan, setPlan] = useState<Plan | null>(null);
  if (!isLoading && plan !== currentPlan) setPlan(currentPlan);

  return {
    ...routeState,
    plan,
    isLoading,
    isLoaded,
    options,
    trip,
    isSaved: Boolean(!isLoading && plan && uneditedPlan && hashRoute(plan) === hashRoute(uneditedPlan)),
    updateOptions: (computeChanges) => void updateDraft(database, computeChanges).catch(feedback.showError),
  };
}
