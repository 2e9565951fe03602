import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { createDrive } from '@saltbush/core/testing/gps-simulation';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createRecordingDevice } from '../../testing/recording-device';
import { createTestDevice } from '../../testing/test-runtime';
import {
  exportText,
  formatTrack,
  importContent,
  importOnNewDevice,
  wrapInGpx,
} from '../../testing/trip-files';
import { readTripPlan, saveTripPlan } from '../routing/plan-repository';
import { getTimestamp } from '../runtime/runtime';
import { createTrip, updateTrip } from '../trips/repository';
import { readTrackSummary } from '../trips/track-repository';
import { createWaypoint } from '../waypoints/repository';
import { createTripFiles } from './export-trip';

const ROUTE_TOTALS = { distanceM: 55_000, durationS: 2_400, unsealedM: 0 };
const LEG = { ...ROUTE_TOTALS, startGapM: 0, endGapM: 0, startIndex: 0, endIndex: 3 };
const ROUTED_PLAN = {
  ...createPlanOptions([
    createStop('town', { lat: -31.8886, lon: 138.4206 }, 'Hawker'),
    createStop('poi', { lat: -31.526, lon: 138.604 }, 'Wilpena', 'n1'),
  ]),
  profile: 'offroad',
  route: {
    ...ROUTE_TOTALS,
    geometry: {
      type: 'LineString',
      coordinates: [
        [138.4206, -31.8886],
        [138.5, -31.7],
        [138.65, -31.6],
        [138.604, -31.526],
      ],
    },
    legs: [LEG],
    segments: [
      {
        ...LEG,
        legIndex: 0,
        name: 'Flinders Ranges Way',
        trackId: null,
        surface: 'sealed',
        isSurfaceInferred: false,
        isFerry: false,
      },
    ],
    warnings: [],
    services: [],
    elevationProfile: [],
    unreportedM: 0,
  },
};
const TRIP_FIELDS = { name: '../Marree: "Ghan" & back', notes: 'Day 1 ]]>\n\nUluṟu <b>🚙</b>' };
const WAYPOINT_FIELDS = {
  name: 'Fuel & Ice <24h>',
  note: 'Ask at the "pub"',
  lat: -29.648,
  lon: 138.064,
  altM: 52,
  type: 'fuel',
  isPrivate: true,
  hasTime: true,
};

async function createFullTrip() {
  const { runtime, recorder, deliverFixes } = createRecordingDevice();
  const { database } = runtime;
  const { id: tripId } = await importContent(runtime, wrapInGpx(formatTrack('Old Ghan line')));
  await recorder.startRecording(tripId);
  await deliverFixes([...createDrive(0, 30), ...createDrive(5_000, 20)]);
  await recorder.stopRecording();
  await updateTrip(database, tripId, TRIP_FIELDS, getTimestamp(runtime));
  await createWaypoint(database, { ...WAYPOINT_FIELDS, id: randomUUID(), tripId }, getTimestamp(runtime));
  await saveTripPlan(database, tripId, ROUTED_PLAN, getTimestamp(runtime));
  return { database, tripId };
}

describe.each(['gpx', 'kml'])('%s export', (format) => {
  test('reimports as one trip with the same routed plan, recording, line and waypoint', async () => {
    const { database, tripId } = await createFullTrip();
    expect(await createTripFiles(database, tripId, format)).toMatchObject([
      { name: `Marree Ghan & back.${format}` },
    ]);
    const { lines, statistics } = await readTrackSummary(database, tripId);
    expect(statistics.distanceM).toBeCloseTo(48 * 20, 0);
    expect(await importOnNewDevice(await exportText(database, tripId, format))).toMatchObject({
      ...TRIP_FIELDS,
      state: 'completed',
      waypoints: [WAYPOINT_FIELDS],
      plan: await readTripPlan(database, tripId),
      pointCounts: [31, 20, 3],
      lines: [{ name: 'Old Ghan line', isRecorded: false, distanceM: 222 }],
      track: { lines, statistics: { distanceM: statistics.distanceM, durationS: statistics.durationS } },
    });
  });

  test('a route whose stop another app moved imports as a line, not as the outdated plan', async () => {
    const { database, tripId } = await createFullTrip();
    const text = (await exportText(database, tripId, format)).replaceAll('-31.5260000', '-31.4000000');
    expect(await importOnNewDevice(text)).toMatchObject({ plan: null, lines: { length: 2 } });
  });

  test('any notes export as well-formed XML and lose only control characters', async () => {
    const { runtime } = createTestDevice();
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' })),
        async (text) => {
          const [tripId, notes] = [randomUUID(), `[${text.replaceAll('\0', '')}]`];
          await createTrip(runtime.database, { id: tripId, name: 'Trip', notes }, getTimestamp(runtime));
          await createWaypoint(
            runtime.database,
            { id: randomUUID(), tripId, name: 'A', lat: 1e-7, lon: 180 },
            getTimestamp(runtime),
          );
          const imported = await importContent(runtime, await exportText(runtime.database, tripId, format));
          expect(imported.notes).toBe(notes.replace(/[^\t\n\r -\uFFFD]/g, ''));
          expect(imported.waypoints).toMatchObject([{ lat: 1e-7, lon: format === 'gpx' ? -180 : 180 }]);
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });

  test('an untimed waypoint keeps its symbol and height, and gains no time', async () => {
    const { runtime } = createTestDevice();
    const { id } = await importContent(
      runtime,
      wrapInGpx('<wpt lat="-30" lon="138"><ele>410</ele><sym>Flag, Red</sym></wpt>'),
    );
    const text = await exportText(runtime.database, id, format);
    expect(text).not.toMatch(/<time|<when/);
    expect((await importOnNewDevice(text)).waypoints).toMatchObject([
      { altM: 410, symbol: 'Flag, Red', hasTime: false },
    ]);
  });
});

test('exports GPX 1.1 in schema order, and a KML description that renders as text', async () => {
  const { database, tripId } = await createFullTrip();
  expect((await exportText(database, tripId)).match(/(?<=<)\w+/g).join(' ')).toMatch(
    /^gpx metadata name desc wpt ele time name desc sym type extensions saltbush rte name extensions saltbush rtept name( rtept){5} name trk name( trkseg( trkpt ele time)+){2} trk name trkseg( trkpt){3}$/,
  );
  expect(await exportText(database, tripId, 'kml')).toContain(
    '&amp;lt;b&amp;gt;🚙&amp;lt;/b&amp;gt;</description>',
  );
});
