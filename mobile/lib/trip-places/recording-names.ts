import { measureDistanceM, toLatLon } from '@saltbush/core/geo/distance';
import { formatRecordingName } from '@saltbush/core/trips/place-names';
import pLimit from 'p-limit';
import { getTimestamp, type Runtime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/device-status';
import { listTripsToName, saveGeneratedName } from '../trips/repository';
import { readSegmentGroups, summarizeSegments } from '../trips/track-repository';
import { findPlaceName } from './find-place-name';

async function generateName(runtime: Runtime, tripId: string): Promise<string | null> {
  const { recordedSegments } = await readSegmentGroups(runtime.database, tripId);
  const { lines } = await summarizeSegments(runtime.database, recordedSegments, { usage: 'thumbnail' });
  const points = lines.flat().map(toLatLon);
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end) return null;
  const farthest = points.reduce((best, point) =>
    measureDistanceM(start, point) > measureDistanceM(start, best) ? point : best,
  );
  const [startName, farthestName, endName] = await Promise.all(
    [start, farthest, end].map((point) => findPlaceName(runtime, point)),
  );
  return startName && farthestName && endName ? formatRecordingName(startName, farthestName, endName) : null;
}

/** Names each stopped recording from its places, unless the traveller has named it. */
export async function nameRecordings(runtime: Runtime): Promise<void> {
  for (const tripId of await listTripsToName(runtime.database)) {
    const name = await generateName(runtime, tripId);
    if (name) await saveGeneratedName(runtime.database, tripId, name, getTimestamp(runtime));
  }
}

/** When offline without a downloaded map, a recording keeps its date as its name until the next connection. */
export function startRecordingNaming(runtime: Runtime): Unsubscribe {
  const enqueue = pLimit(1);
  function schedulePass(): void {
    if (enqueue.pendingCount === 0) void enqueue(nameRecordings, runtime).catch(console.warn);
  }
  const subscriptions = [
    runtime.database.watchChanges((tableNames) => tableNames.has('trips') && schedulePass()),
    runtime.connectivity.store.subscribe(
      ({ isOnline }, previous) => isOnline && !previous.isOnline && schedulePass(),
    ),
  ];
  schedulePass();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
