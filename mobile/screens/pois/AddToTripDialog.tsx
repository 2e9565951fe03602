import type { PoiDetails } from '@saltbush/core/api/pois';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { TripPickerDialog } from '../../components/trips/TripPickerDialog';
import { readFollowedLegIndex } from '../../lib/following/route-follower';
import { addPoiToTrip } from '../../lib/routing/add-poi';
import { useRuntime } from '../../lib/runtime/context';

const OUTCOME_MESSAGES = {
  routed: 'Added to the trip’s plan',
  unrouted: 'Added to the trip’s plan, unrouted for now',
  waypoint: 'Added to the trip as a waypoint',
  duplicate: 'Already in that trip',
};

export function AddToTripDialog({ poi, onClose }: { poi: PoiDetails; onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  const router = useRouter();
  const [controller] = useState(() => new AbortController());

  async function addToTrip(tripId: string): Promise<void> {
    const legIndex = await readFollowedLegIndex(runtime, tripId);
    const outcome = await addPoiToTrip(runtime, tripId, poi, controller.signal, legIndex);
    if (outcome === 'cancelled') return;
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
