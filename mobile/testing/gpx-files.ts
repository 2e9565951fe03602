import { createGpxExport } from '../lib/gpx/export-gpx';
import { importGpxFile } from '../lib/gpx/import-gpx';
import { readTripPlan } from '../lib/routing/plan-repository';
import { readTrip } from '../lib/trips/repository';
import { listSegments, readTrackSummary } from '../lib/trips/track-repository';
import { listWaypoints } from '../lib/waypoints/repository';

/** Imports a string or bytes, and resolves to everything stored for each new trip. */
export async function importGpxContent(runtime, content, name = 'trip.gpx') {
  const { database } = runtime;
  const bytes = Buffer.from(content);
  const tripIds = await importGpxFile(runtime, {
    name,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  });
  return Promise.all(
    tripIds.map(async (tripId) => ({
      ...(await readTrip(database, tripId)),
      plan: await readTripPlan(database, tripId),
      waypoints: await listWaypoints(database, tripId),
      pointCounts: (await listSegments(database, tripId)).map((segment) => segment.pointCount),
      track: await readTrackSummary(database, tripId),
    })),
  );
}

export async function exportGpxText(database, tripId) {
  let text = '';
  for await (const chunk of (await createGpxExport(database, tripId)).chunks) text += chunk;
  return text;
}
