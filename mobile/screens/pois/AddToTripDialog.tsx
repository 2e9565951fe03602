import type { PoiDetails } from '@saltbush/core/api/pois';
import { createStop } from '@saltbush/core/routing/plan';
import { fitRecordName } from '@saltbush/core/trips/names';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { TripPickerDialog } from '../../components/trips/TripPickerDialog';
import { addStopToTripPlan } from '../../lib/routing/plan-repository';
import { useRuntime } from '../../lib/runtime/context';
import { getTimestamp } from '../../lib/runtime/runtime';
import { createWaypoint } from '../../lib/waypoints/repository';

const OUTCOME_MESSAGES = {
  routed: 'Added as the trip’s last stop',
  unrouted: 'Added as the trip’s last stop, unrouted for now',
  noPlan: 'Added to the trip as a waypoint',
};

/** Adds the POI as the last stop of a trip's plan, or as a waypoint of a trip without one. */
export function AddToTripDialog({ poi, onClose }: { poi: PoiDetails; onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  const router = useRouter();

  async function addToTrip(tripId: string): Promise<void> {
    const outcome = await addStopToTripPlan(runtime, tripId, createStop('poi', poi, poi.name, poi.id));
    if (outcome === 'noPlan') {
      const { lat, lon, name, threeWords } = poi;
      const waypoint = {
        id: runtime.services.createId(),
        tripId,
        lat,
        lon,
        name: fitRecordName(name),
        threeWords: threeWords || null,
      };
      await createWaypoint(runtime.database, waypoint, getTimestamp(runtime));
    }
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
      onClose={onClose}
    />
  );
}
