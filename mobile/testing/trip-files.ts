import { sumStatistics } from '@saltbush/core/trips/statistics';
import { readTripPlan } from '../lib/routing/plan-repository';
import { createTripFiles } from '../lib/trip-files/export-trip';
import { getTripImporter } from '../lib/trip-files/trip-importer';
import { readTrip } from '../lib/trips/repository';
import { listSegments, readSegmentGroups, readTrackSummary } from '../lib/trips/track-repository';
import { listWaypoints } from '../lib/waypoints/repository';
import { createTestDevice } from './test-runtime';

export const wrapInGpx = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">\n${body}\n</gpx>`;
export const wrapInKml = (body) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;

/** A track with one point for each of `times`, 111 m apart. */
export function formatTrack(name, times = ['', '', '']) {
  const points = times.map(
    (time, index) => `<trkpt lat="${-30 - index / 1000}" lon="138"><time>${time}</time></trkpt>`,
  );
  return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
}

export function createPickedFile(content, name = 'trip.gpx') {
  const bytes = Buffer.from(content);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Imports a string or bytes. Resolves to everything stored for the new trip, or rejects with the error shown. */
export async function importContent(runtime, content, name) {
  const { database } = runtime;
  const importer = getTripImporter(runtime);
  const tripId = await importer.importFile(createPickedFile(content, name));
  if (!tripId) throw importer.store.getState().error;
  return {
    ...(await readTrip(database, tripId)),
    plan: await readTripPlan(database, tripId),
    waypoints: await listWaypoints(database, tripId),
    pointCounts: (await listSegments(database, tripId)).map((segment) => segment.pointCount),
    track: await readTrackSummary(database, tripId),
    lines: (await readSegmentGroups(database, tripId)).namedLines.map(
      ({ id, recordId, segments, ...line }) => ({
        ...line,
        distanceM: Math.round(sumStatistics(segments.map((segment) => segment.statistics)).distanceM),
      }),
    ),
  };
}

export const importOnNewDevice = (content, name) => importContent(createTestDevice().runtime, content, name);

export async function joinChunks(chunks) {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return text;
}

export async function exportText(database, tripId, format = 'gpx') {
  const [file] = await createTripFiles(database, tripId, format);
  return joinChunks(file.chunks);
}
