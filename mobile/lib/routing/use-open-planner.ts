import type { RouteStop } from '@saltbush/core/api/routing';
import { createStop } from '@saltbush/core/routing/plan';
import { useCurrentLocation } from '../location/use-current-location';
import { useOpenTab } from '../navigation/use-open-tab';
import { readProfile } from '../profile/repository';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import { readSetting, writeSetting } from '../settings/settings';
import { type Draft, DRAFT_SETTING, EMPTY_DRAFT, matchesPlan, toPlanOptions } from './draft';
import { readTripPlan } from './plan-repository';

interface PlannerActions {
  /** "Route here": from the current location, else from Home, else from a start still to be chosen. */
  routeTo: (destination: RouteStop) => void;
  /** Opens the trip's plan, or an empty plan that saves to that trip. */
  editTripPlan: (tripId: string) => void;
  startNewPlan: () => void;
}

/** Asks before discarding unsaved edits to a trip's plan, or a draft of more than two stops. */
async function confirmDiscard({ database, feedback }: Runtime, draft: Draft): Promise<boolean> {
  const savedPlan = draft.tripId ? await readTripPlan(database, draft.tripId) : null;
  if (savedPlan ? matchesPlan(draft, savedPlan) : draft.stops.length <= 2) return true;
  return feedback.requestConfirmation({
    title: 'Discard your unsaved plan?',
    message: 'The planner has changes that aren’t saved to a trip.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

export function useOpenPlanner(): PlannerActions {
  const runtime = useRuntime();
  const { database, feedback } = runtime;
  const { fix, hasNoSignal } = useCurrentLocation();
  const openTab = useOpenTab();

  async function openDraft(createDraft: (current: Draft) => Promise<Draft>): Promise<void> {
    const current = await readSetting(database, DRAFT_SETTING);
    const draft = await createDraft(current);
    if (draft !== current && !(await confirmDiscard(runtime, current))) return;
    await writeSetting(database, DRAFT_SETTING, draft);
    openTab('/plan');
  }

  async function createDestinationDraft(destination: RouteStop): Promise<Draft> {
    const { home } = await readProfile(database);
    const start = fix && !hasNoSignal ? createStop('location', fix) : home && createStop('home', home);
    return { ...EMPTY_DRAFT, stops: [start, destination] };
  }

  async function createTripDraft(tripId: string, current: Draft): Promise<Draft> {
    if (current.tripId === tripId) return current;
    const plan = await readTripPlan(database, tripId);
    return { ...(plan ? toPlanOptions(plan) : EMPTY_DRAFT), tripId };
  }

  return {
    routeTo: (destination) =>
      void openDraft(() => createDestinationDraft(destination)).catch(feedback.showError),
    editTripPlan: (tripId) =>
      void openDraft((current) => createTripDraft(tripId, current)).catch(feedback.showError),
    startNewPlan: () => void openDraft(async () => EMPTY_DRAFT).catch(feedback.showError),
  };
}
