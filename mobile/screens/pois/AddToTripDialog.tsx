import type { PoiDetails } from '@saltbush/core/api/pois';
import { createStop, isSamePlace } from '@saltbush/core/routing/plan';
import { fitRecordName } from '@saltbush/core/trips/names';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { TripPickerDialog } from '../../components/trips/TripPickerDialog';
import { addStopToTripPlan } from '../../lib/routing/add-stop';
import { useRuntime } from '../../lib/runtime/context';
import { getTimestamp, type Runtime } from '../../lib/runtime/runtime';
import { createWaypoint, listWaypoints } from '../../lib/waypoints/repository';

const OUTCOME_MESSAGES = {
  routed: 'Added to the trip’s plan',
  unrouted: 'Added to the trip’s plan, unrouted for now',
  waypoint: 'Added to the trip as a waypoint',
  duplicate: 'Already in that trip',
};

async function addWaypoint(
  runtime: Runtime,
  tripId: string,
  poi: PoiDetails,
): Promise<'waypoint' | 'duplicate'> {
  const { lat, lon } = poi;
  const name = fitRecordName(poi.name);
  const waypoints = await listWaypoints(runtime.database, tripId);
  if (waypoints.some((waypoint) => waypoint.name === name && isSamePlace(waypoint, poi))) return 'duplicate';
  const waypoint = {
    id: runtime.services.createId(),
    tripId,
    lat,
    lon,
    name,
    threeWords: poi.threeWords || null,
  };
  await createWaypoint(runtime.database, waypoint, getTimestamp(runtime));
  return 'waypoint';
}

/** Adds the POI as a stop of a trip's plan, or as a waypoint of a trip without one. */
export function AddToTripDialog({ poi, onClose }: { poi: PoiDetails; onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  const router = useRouter();
  const [controller] = useState(() => new AbortController());

  async function addToTrip(tripId: string): Promise<void> {
    const stop = createStop('poi', poi, poi.name, poi.id);
    const planOutcome = await addStopToTripPlan(runtime, tripId, stop, controller.signal);
    if (planOutcome === 'cancelled') return;
    const outcome = planOutcome === 'noPlan' ? await addWaypoint(runtime, tripId, poi) : planOutcome;
    runtime.feedback.showToast({
      message: OUTCOME_MESSAGES[outcome],
      tone: 'success',
      action: { label: 'View trip', onPress: () => router.push(`/trips/${tripId}`) },
    });
  }

  return (
    <TripPickerDialog
      title="Add to trip"
      defaultName={`Trip to ${poi.name}`}
      onSelect={({ id }) => addToTrip(id)}
      onClose={() => {
        controller.abort();
        onClose();
      }}
    />
  );
}
