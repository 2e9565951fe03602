import { LIMITS } from '@saltbush/core/api/limits';
import { formatBytes } from '@saltbush/core/format/units';
import { type ImportedTrip, toImportedTrips } from '@saltbush/core/gpx/imported-trips';
import { GpxReader } from '@saltbush/core/gpx/reader';
import { GpxError } from '@saltbush/core/gpx/types';
import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import type { SqlExecutor } from '../database/database';
import { UserFacingError } from '../feedback/errors';
import { saveTripPlan } from '../routing/plan-repository';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import type { PickedFile } from '../services/file-transfer';
import { createTrip } from '../trips/repository';
import { insertSegments } from '../trips/track-repository';
import { createWaypoint } from '../waypoints/repository';

const CHUNK_SIZE_BYTES = 256_000;

async function readTrips(file: PickedFile): Promise<ImportedTrip[]> {
  if (file.sizeBytes > LIMITS.gpxFileBytes) {
    throw new UserFacingError(
      `GPX files are limited to ${formatBytes(LIMITS.gpxFileBytes)}. Split this one and try again.`,
    );
  }
  const bytes = await file.readBytes();
  const reader = new GpxReader();
  try {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
      reader.readChunk(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
      // Yields to the event loop, so that the screen and an active recording keep running.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    return toImportedTrips(reader.finishDocument(), file.name);
  } catch (error) {
    throw error instanceof GpxError ? new UserFacingError(error.message, { cause: error }) : error;
  }
}

async function insertTrip(runtime: Runtime, transaction: SqlExecutor, trip: ImportedTrip): Promise<string> {
  const { createId } = runtime.services;
  const tripId = createId();
  const timestamp = getTimestamp(runtime);
  await createTrip(transaction, { ...trip, id: tripId }, timestamp);
  await insertSegments(transaction, tripId, trip.segments, { timestamp, createId });
  for (const { t, ...waypoint } of trip.waypoints) {
    const createdAt = t === null ? timestamp : new Date(t).toISOString();
    await createWaypoint(transaction, { ...waypoint, id: createId(), tripId, createdAt }, timestamp);
  }
  if (trip.stops.length > 0) {
    const stops = trip.stops.map((stop) => createStop('point', stop, stop.name));
    await saveTripPlan(transaction, tripId, { ...createPlanOptions(stops), route: null }, timestamp);
  }
  return tripId;
}

/** Imports all of `file` or nothing. Resolves to the ids of the new trips, the main one first. */
export async function importGpxFile(runtime: Runtime, file: PickedFile): Promise<string[]> {
  const trips = await readTrips(file);
  return runtime.database.runTransaction(async (transaction) => {
    const tripIds: string[] = [];
    for (const trip of trips) tripIds.push(await insertTrip(runtime, transaction, trip));
    return tripIds;
  });
}
