import type { Plan } from '@saltbush/core/routing/plan';
import { omitDerivedText } from '@saltbush/core/routing/warning-text';
import { hashKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useSetting } from '../settings/use-setting';
import type { StoredTrip } from '../trips/repository';
import { useTrip } from '../trips/use-trips';
import { DRAFT_SETTING, type DraftOptions, toPlanOptions } from './draft';
import { type RouteState, useRoute } from './use-route';
import { useTripPlan } from './use-trip-plan';

/** While `isLoading`, `plan` is the previous result, so that the screen does not jump. */
export interface Planner extends RouteState {
  isLoaded: boolean;
  options: DraftOptions;
  updateOptions: (computeChanges: (options: DraftOptions) => Partial<DraftOptions>) => void;
  /** The trip that the draft saves to. */
  trip: StoredTrip | null;
  /** `plan` is what `trip` already holds. */
  isSaved: boolean;
}

function hashRoute({ route }: Plan): string {
  return hashKey([route?.legs, route?.warnings.map(omitDerivedText)]);
}

/** The persisted draft and its route. */
export function usePlanner(): Planner {
  const { value: draft, isLoaded, updateValue } = useSetting(DRAFT_SETTING);
  const trip = useTrip(draft.tripId ?? '').data ?? null;
  const savedPlan = useTripPlan(draft.tripId).data;
  const uneditedPlan = trip && !draft.isEdited ? savedPlan : null;
  const options: DraftOptions = uneditedPlan ?? draft;

  const routeState = useRoute(useMemo(() => toPlanOptions(options), [options]));
  // A saved route stands until the server returns a newer one, so a weak signal never hides it.
  const hasOnlySavedRoute = Boolean(uneditedPlan?.route) && !routeState.plan?.route;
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
    updateOptions: (computeChanges) =>
      updateValue((stored) => {
        const current =
          stored.isEdited || !uneditedPlan ? stored : { ...stored, ...toPlanOptions(uneditedPlan) };
        return { ...current, ...computeChanges(current), isEdited: true };
      }),
  };
}
