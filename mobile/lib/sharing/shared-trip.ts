import { type SharedTrip, sharedTripSchema } from '@saltbush/core/api/sharing';
import { toLatLon } from '@saltbush/core/geo/distance';
import { decodePlan } from '@saltbush/core/routing/plan';
import { decodeTracks } from '@saltbush/core/sharing/shared-trip';
import { toUntimedSample } from '@saltbush/core/trips/untimed-sample';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { saveTripPlan } from '../routing/plan-repository';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { createTrip } from '../trips/repository';
import { insertSegments } from '../trips/track-repository';
import { createWaypoint } from '../waypoints/repository';

/** Resolves to null for a link that is revoked or never existed. */
export async function fetchSharedTrip(
  api: ApiClient,
  token: string,
  signal?: AbortSignal,
): Promise<SharedTrip | null> {
  try {
    return await api.requestJson(`/shared/${encodeURIComponent(token)}`, sharedTripSchema, { signal });
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

/** Stores `trip` as a new planned trip and resolves to its id. Its tracks become lines to follow, without times. */
export function saveTripCopy(runtime: Runtime, trip: SharedTrip): Promise<string> {
  const { createId } = runtime.services;
  const tripId = createId();
  const timestamp = getTimestamp(runtime);
  const segments = decodeTracks(trip).map((line) => line.map(toLatLon).map(toUntimedSample));
  // Waypoints are ordered by createdAt.
  const getOrderedTimestamp = (index: number): string =>
    new Date(Date.parse(timestamp) + index).toISOString();
  return runtime.database.runTransaction(async (transaction) => {
    await createTrip(transaction, { id: tripId, name: trip.name, notes: trip.notes }, timestamp);
    if (trip.plan) await saveTripPlan(transaction, tripId, decodePlan(trip.plan), timestamp);
    for (const [index, waypoint] of trip.waypoints.entries()) {
      await createWaypoint(transaction, { ...waypoint, id: createId(), tripId }, getOrderedTimestamp(index));
    }
    await insertSegments(transaction, tripId, segments, { timestamp, createId });
    return tripId;
  });
}
