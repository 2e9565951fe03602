import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import { type ImportedTrip, toImportedTrip } from '@saltbush/core/trip-files/imported-trip';
import { assertFileSize, readTripFile } from '@saltbush/core/trip-files/read-trip-file';
import { TripFileError } from '@saltbush/core/trip-files/trip-document';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { UserFacingError } from '../feedback/errors';
import { saveTripPlan } from '../routing/plan-repository';
import { defineSingleton, getTimestamp, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import type { PickedFile } from '../services/file-transfer';
import { type DatabaseWrite, listTrackWrites } from '../trips/line-repository';
import { createTrip } from '../trips/repository';
import { createWaypoint } from '../waypoints/repository';
import { discardStagedTrips, publishStagedTrip, stageTrip } from './repository';

/** The share of an import's time that parsing takes. */
const READING_FRACTION = 0.55;

interface ImportState {
  /** Null while no import is running. */
  progress: { fileName: string; percentage: number } | null;
  error: unknown;
}

interface TripImporter {
  store: StoreApi<ImportState>;
  /** Imports all of `file` or nothing. Resolves to the new trip's id, or to null after a failure or Cancel. */
  importFile: (file: PickedFile) => Promise<string | null>;
  cancelImport: () => void;
  dismissError: () => void;
  discardInterruptedImport: () => Promise<void>;
}

function listWrites(runtime: Runtime, tripId: string, trip: ImportedTrip): DatabaseWrite[] {
  const { createId } = runtime.services;
  const timestamp = getTimestamp(runtime);
  return [
    async (transaction) => {
      await createTrip(transaction, { ...trip, id: tripId }, timestamp);
      if (trip.plan) await saveTripPlan(transaction, tripId, trip.plan, timestamp);
    },
    ...trip.waypoints.map(({ t, ...waypoint }): DatabaseWrite => {
      const time = { hasTime: t !== null, createdAt: t === null ? timestamp : new Date(t).toISOString() };
      return (transaction) =>
        createWaypoint(transaction, { ...waypoint, ...time, id: createId(), tripId }, timestamp);
    }),
    ...listTrackWrites(tripId, trip.tracks, { timestamp, createId }),
  ];
}

/** Parses and writes in short slices, so that the screen and an active recording keep running. */
async function importTrip(
  runtime: Runtime,
  file: PickedFile,
  reportProgress: (fraction: number) => void,
): Promise<string> {
  const { database, services } = runtime;
  const slice = startTimeSlice();
  assertFileSize(file.sizeBytes);
  const bytes = await file.readBytes();
  assertFileSize(bytes.length);
  const document = await readTripFile(bytes, file.name, async (fraction) => {
    if (slice.isExpired()) await slice.yieldToEventLoop();
    reportProgress(READING_FRACTION * fraction);
  });
  const tripId = services.createId();
  const writes = listWrites(runtime, tripId, toImportedTrip(document, file.name));
  for (let index = 0; index < writes.length;) {
    await slice.yieldToEventLoop();
    await database.runTransaction(async (transaction) => {
      do await writes[index++]?.(transaction);
      while (index < writes.length && !slice.isExpired());
      await stageTrip(transaction, tripId);
    });
    reportProgress(READING_FRACTION + ((1 - READING_FRACTION) * index) / writes.length);
  }
  await publishStagedTrip(database, tripId);
  return tripId;
}

function createTripImporter(runtime: Runtime): TripImporter {
  const store = createStore<ImportState>(() => ({ progress: null, error: null }));
  const enqueue = pLimit(1);
  let isCancelled = false;

  async function importFile(file: PickedFile): Promise<string | null> {
    function reportProgress(fraction: number): void {
      if (isCancelled) throw new Error(`The import of ${file.name} was cancelled`);
      const percentage = Math.floor(100 * fraction);
      if (percentage !== store.getState().progress?.percentage) {
        store.setState({ progress: { fileName: file.name, percentage }, error: null });
      }
    }
    isCancelled = false;
    reportProgress(0);
    try {
      const tripId = await importTrip(runtime, file, reportProgress);
      runtime.feedback.showToast({ message: 'Trip imported', tone: 'success' });
      return tripId;
    } catch (cause) {
      const error = cause instanceof TripFileError ? new UserFacingError(cause.message, { cause }) : cause;
      if (!isCancelled) store.setState({ error });
      // Rows that remain after a failure here are discarded at the next launch.
      await discardStagedTrips(runtime.database).catch(console.warn);
      return null;
    } finally {
      store.setState({ progress: null });
    }
  }

  return {
    store,
    importFile: (file) => enqueue(importFile, file),
    cancelImport: () => void (isCancelled = true),
    dismissError: () => store.setState({ error: null }),
    discardInterruptedImport: () => enqueue(discardStagedTrips, runtime.database),
  };
}

export const getTripImporter = defineSingleton(createTripImporter);

export function startImportCleanup(runtime: Runtime): Unsubscribe {
  const importer = getTripImporter(runtime);
  void importer.discardInterruptedImport().catch(console.warn);
  return importer.cancelImport;
}
