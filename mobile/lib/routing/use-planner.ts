import { isRouted, losesRoutedLegs, type Plan } from '@saltbush/core/routing/plan';
import { fillUnroutedLegs } from '@saltbush/core/routing/reroute';
import { hashKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { isTransientError } from '../api/errors';
import { useRuntime } from '../runtime/context';
import { useSetting } from '../settings/use-setting';
import type { StoredTrip } from '../trips/repository';
import { useTrip } from '../trips/use-trips';
import {
  canUndoEdit,
  type Draft,
  DRAFT_SETTING,
  type DraftEdit,
  type DraftOptions,
  type DraftUpdate,
  toPlanOptions,
  undoDraftEdit,
  updateDraft,
} from './draft';
import { type RouteState, useRoute } from './use-route';
import { useTripPlan } from './use-trip-plan';

const MAX_UNDO_COUNT = 50;

/** While `isLoading`, `plan` is the previous result, which avoids a layout shift. */
export interface Planner extends RouteState {
  isLoaded: boolean;
  options: DraftOptions;
  updateOptions: (computeChanges: DraftUpdate) => void;
  /** Null when there is nothing to undo. */
  undoEdit: (() => Promise<void>) | null;
  /** The trip that the draft saves to. */
  trip: StoredTrip | null;
  /** `plan` is what `trip` already holds. */
  isSaved: boolean;
}

function hashRoute({ route }: Plan): string {
  return hashKey([route?.legs.map(({ unreportedM, ...leg }) => leg), route?.warnings]);
}

/**
 * `latest` with the roads of `fallbacks` for its unrouted legs, so a slow connection never hides a route. The device
 * replaces a route only with a different one, because it has no elevation data and only the downloaded camps.
 */
function completePlan(latest: Plan, fallbacks: (Plan | null | undefined)[]): Plan {
  return fallbacks.reduce<Plan>((plan, fallback) => {
    const isSameRoute = plan.route?.deviceData && fallback && hashRoute(plan) === hashRoute(fallback);
    const route = isSameRoute ? fallback.route : fillUnroutedLegs(plan, fallback);
    return route === plan.route ? plan : { ...plan, route };
  }, latest);
}

function useDraftHistory(draft: Draft): Pick<Planner, 'updateOptions' | 'undoEdit'> {
  const { database, feedback } = useRuntime();
  const [edits, setEdits] = useState<DraftEdit[]>([]);
  const lastEdit = edits.at(-1);
  const canUndo = useMemo(() => lastEdit && canUndoEdit(draft, lastEdit), [draft, lastEdit]);
  return {
    updateOptions: (computeChanges) =>
      void updateDraft(database, computeChanges).then(
        (edit) => setEdits((current) => [...current, edit].slice(-MAX_UNDO_COUNT)),
        feedback.showError,
      ),
    undoEdit:
      lastEdit && canUndo
        ? () =>
            undoDraftEdit(database, lastEdit).then(
              () => setEdits((current) => current.filter((edit) => edit !== lastEdit)),
              feedback.showError,
            )
        : null,
  };
}

/** The persisted draft and its route. */
export function usePlanner(): Planner {
  const { value: draft, isLoaded } = useSetting(DRAFT_SETTING);
  const trip = useTrip(draft.tripId ?? '').data ?? null;
  const savedPlan = useTripPlan(draft.tripId).data;
  const uneditedPlan = trip && !draft.isEdited ? savedPlan : null;
  const options: DraftOptions = uneditedPlan ?? draft;

  const routeState = useRoute(useMemo(() => toPlanOptions(options), [options]));
  const { plan: latestPlan, error } = routeState;
  const [lastRoutedPlan, setLastRoutedPlan] = useState<Plan | null>(null);
  if (latestPlan !== lastRoutedPlan && latestPlan?.route?.legs.every(isRouted)) setLastRoutedPlan(latestPlan);
  const isInvalid = error !== null && !isTransientError(error);
  const currentPlan = useMemo(() => {
    if (uneditedPlan && losesRoutedLegs(uneditedPlan, latestPlan?.route ?? null)) return uneditedPlan;
    return latestPlan && !isInvalid ? completePlan(latestPlan, [lastRoutedPlan, savedPlan]) : latestPlan;
  }, [uneditedPlan, latestPlan, isInvalid, lastRoutedPlan, savedPlan]);
  const isLoading = routeState.isLoading && currentPlan !== uneditedPlan;
  const [plan, setPlan] = useState<Plan | null>(null);
  if (!isLoading && plan !== currentPlan) setPlan(currentPlan);

  return {
    ...routeState,
    ...useDraftHistory(draft),
    plan,
    isLoading,
    isLoaded,
    options,
    trip,
    isSaved: Boolean(!isLoading && plan && uneditedPlan && hashRoute(plan) === hashRoute(uneditedPlan)),
  };
}
