import type { RouteStop } from '@saltbush/core/api/routing';
import type { Track } from '@saltbush/core/api/tracks';
import { toLatLon } from '@saltbush/core/geo/distance';
import { createStop } from '@saltbush/core/routing/plan';
import { createTrackStops } from '@saltbush/core/routing/stop-list';
import { decodeTrackLines } from '@saltbush/core/tracks/track-geometry';
import { getTrackTitle } from '@saltbush/core/tracks/track-labels';
import { takeLatestFix } from '../location/location-tracker';
import { useOpenTab } from '../navigation/use-open-tab';
import { readProfile } from '../profile/repository';
import { useRuntime } from '../runtime/context';
import type { Runtime } from '../runtime/runtime';
import { readSetting, writeSetting } from '../settings/settings';
import { type Draft, DRAFT_SETTING, type DraftUpdate, EMPTY_DRAFT, updateDraft } from './draft';
import { ROUTE_QUERY_KEY } from './use-route';

interface PlannerActions {
  /** "Route here": `start` defaults to the current location, then to Home, and is otherwise left to choose. */
  routeTo: (destination: RouteStop, start?: RouteStop) => void;
  /** Plans from the same default start along `track`, from end to end. */
  driveTrack: (track: Track) => void;
  /** Opens the trip's plan, or an empty plan that saves to that trip. `computeChanges` is its first edit. */
  editTripPlan: (tripId: string, computeChanges?: DraftUpdate) => void;
  startNewPlan: () => void;
}

/**
 * Requests confirmation before discarding unsaved edits to a trip's plan, or a draft of more than two stops, and resolves
 * to false when the traveller declines. Edits to the same trip's plan are resumed instead.
 */
async function replaceDraft({ database, feedback }: Runtime, draft: Draft): Promise<boolean> {
  const current = await readSetting(database, DRAFT_SETTING);
  if (draft.tripId && draft.tripId === current.tripId) return true;
  const hasUnsavedEdits = current.isEdited && (current.tripId !== null || current.stops.length > 2);
  const isConfirmed =
    !hasUnsavedEdits ||
    (await feedback.requestConfirmation({
      title: 'Discard your unsaved plan?',
      message: 'The planner has changes that aren’t saved to a trip.',
      confirmLabel: 'Discard',
      isDestructive: true,
    }));
  if (isConfirmed) await writeSetting(database, DRAFT_SETTING, draft);
  return isConfirmed;
}

async function findDefaultStart(runtime: Runtime): Promise<RouteStop | null> {
  const fix = takeLatestFix(runtime);
  const { home } = await readProfile(runtime.database);
  return fix ? createStop('location', fix) : home && createStop('home', home);
}

async function createDestinationDraft(
  runtime: Runtime,
  destination: RouteStop,
  start?: RouteStop,
): Promise<Draft> {
  return { ...EMPTY_DRAFT, stops: [start ?? (await findDefaultStart(runtime)), destination] };
}

async function createTrackDraft(runtime: Runtime, track: Track): Promise<Draft> {
  const start = await findDefaultStart(runtime);
  const [line = []] = decodeTrackLines({ polylines: [track.profile?.steeringPolyline ?? ''] });
  const trackStops = createTrackStops(getTrackTitle(track), line.map(toLatLon), {
    start,
    isReversible: track.profile?.ends[1]?.kind === 'road',
    profile: track.surface === 'sealed' ? 'onroad' : 'offroad',
  });
  return { ...EMPTY_DRAFT, stops: start ? [start, ...trackStops] : trackStops };
}

export function useOpenPlanner(): PlannerActions {
  const runtime = useRuntime();
  const openTab = useOpenTab();

  async function openDraft(draft: Draft | Promise<Draft>, computeChanges?: DraftUpdate): Promise<void> {
    try {
      if (!(await replaceDraft(runtime, await draft))) return;
      if (computeChanges) await updateDraft(runtime.database, computeChanges);
      // The Plan tab stays mounted, so its route for the same stops could predate a closure.
      void runtime.queryClient.invalidateQueries({ queryKey: [ROUTE_QUERY_KEY] });
      openTab('/plan');
    } catch (error) {
      runtime.feedback.showError(error);
    }
  }

  return {
    routeTo: (destination, start) => void openDraft(createDestinationDraft(runtime, destination, start)),
    driveTrack: (track) => void openDraft(createTrackDraft(runtime, track)),
    editTripPlan: (tripId, computeChanges) => void openDraft({ ...EMPTY_DRAFT, tripId }, computeChanges),
    startNewPlan: () => void openDraft(EMPTY_DRAFT),
  };
}
