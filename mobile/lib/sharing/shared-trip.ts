import { type SharedTrip, sharedTripSchema } from '@saltbush/core/api/sharing';
import { toLatLon } from '@saltbush/core/geo/distance';
import { decodePlan } from '@saltbush/core/routing/plan';
import { decodeTracks } from '@saltbush/core/sharing/shared-trip';
import { toUntimedSample } from '@saltbush/core/trips/untimed-sample';
import { z } from 'zod';
import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { saveTripPlan } from '../routing/plan-repository';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import { readSetting, type Setting, writeSetting } from '../settings/settings';
import { listTrackWrites } from '../trips/line-repository';
import { createTrip, listTrips } from '../trips/repository';
import { createWaypoint } from '../waypoints/repository';

export type CopyOutcome =
  { kind: 'notShared' } | { kind: 'saved' | 'duplicate'; tripId: string; name: string };

/** The id of the latest copy of the link `token`. */
function createCopySetting(token: string): Setting<string | null> {
  return {
    key: `sharedTripCopy:${token}`,
    scope: 'account',
    schema: z.string().nullable(),
    defaultValue: null,
  };
}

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
function saveTripCopy(runtime: Runtime, token: string, trip: SharedTrip): Promise<string> {
  const { createId } = runtime.services;
  const tripId = createId();
  const timestamp = getTimestamp(runtime);
  const lines = [{ name: trip.name, note: '', encodedTracks: trip.encodedTracks }, ...trip.lines]
    .filter((line) => line.encodedTracks.length > 0)
    .map((line) => ({
      ...line,
      segments: decodeTracks(line).map((positions) => positions.map(toLatLon).map(toUntimedSample)),
    }));
  // Waypoints are ordered by createdAt.
  const getOrderedTimestamp = (index: number): string =>
    new Date(Date.parse(timestamp) + index).toISOString();
  return runtime.database.runTransaction(async (transaction) => {
    await createTrip(transaction, { id: tripId, name: trip.name, notes: trip.notes }, timestamp);
    if (trip.plan) await saveTripPlan(transaction, tripId, decodePlan(trip.plan), timestamp);
    for (const [index, waypoint] of trip.waypoints.entries()) {
      const createdAt = getOrderedTimestamp(index);
      await createWaypoint(
        transaction,
        { ...waypoint, id: createId(), tripId, createdAt, hasTime: false },
        createdAt,
      );
    }
    for (const write of listTrackWrites(tripId, lines, { timestamp, createId })) await write(transaction);
    await writeSetting(transaction, createCopySetting(token), tripId);
    return tripId;
  });
}

/**
 * Unless `allowsDuplicate`, saves nothing when the traveller has an earlier copy, owns the original, or has a
 * trip of the same name, as a copy saved on another device does.
 */
export async function copySharedTrip(
  runtime: Runtime,
  token: string,
  { allowsDuplicate }: { allowsDuplicate: boolean },
): Promise<CopyOutcome> {
  const sharedTrip = await fetchSharedTrip(runtime.api, token);
  if (!sharedTrip) return { kind: 'notShared' };
  const copyId = await readSetting(runtime.database, createCopySetting(token));
  const trips = await listTrips(runtime.database);
  const duplicate =
    trips.find(({ id, shareToken }) => id === copyId || shareToken === token) ??
    trips.find(({ name }) => name === sharedTrip.name);
  if (duplicate && !allowsDuplicate) return { kind: 'duplicate', tripId: duplicate.id, name: duplicate.name };
  return { kind: 'saved', tripId: await saveTripCopy(runtime, token, sharedTrip), name: sharedTrip.name };
}
