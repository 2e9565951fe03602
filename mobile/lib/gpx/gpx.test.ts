import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { createDrive } from '@saltbush/core/testing/gps-simulation';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { exportGpxText, importGpxContent } from '../../testing/gpx-files';
import { createRecordingDevice } from '../../testing/recording-device';
import { createTestDevice } from '../../testing/test-runtime';
import { describeError } from '../feedback/errors';
import { saveTripPlan } from '../routing/plan-repository';
import { getTimestamp } from '../runtime/runtime';
import { createTrip, listTrips, updateTrip } from '../trips/repository';
import { readTrackSummary } from '../trips/track-repository';
import { createWaypoint } from '../waypoints/repository';
import { createGpxExport } from './export-gpx';
import { importGpxFile } from './import-gpx';

const wrapInGpx = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">\n${body}\n</gpx>`;
const importOnNewDevice = (content) => importGpxContent(createTestDevice().runtime, content);

test('exports GPX 1.1 in schema order, and reimports segments, route and "Fuel & Ice <24h>" intact', async () => {
  const { runtime, recorder, deliverFixes } = createRecordingDevice();
  const { database } = runtime;
  await recorder.startRecording();
  await deliverFixes([...createDrive(0, 30), ...createDrive(5_000, 20)]);
  const tripId = await recorder.stopRecording();
  const fields = { name: '../Marree: "Ghan" & back', notes: 'Day 1 ]]>\nUluṟu 🚙' };
  const waypoint = { name: 'Fuel & Ice <24h>', note: 'Ask for "Lyall"', lat: -29.648, lon: 138.064 };
  const stops = [
    createStop('point', { lat: -29.6, lon: 138 }, 'Marree'),
    createStop('point', { lat: -28.9, lon: 136.3 }, 'William Creek'),
  ];
  await updateTrip(database, tripId, fields, getTimestamp(runtime));
  await createWaypoint(database, { ...waypoint, id: randomUUID(), tripId }, getTimestamp(runtime));
  await saveTripPlan(database, tripId, { ...createPlanOptions(stops), route: null }, getTimestamp(runtime));

  const text = await exportGpxText(database, tripId);
  expect((await createGpxExport(database, tripId)).name).toBe('Marree Ghan & back.gpx');
  expect(text).toContain('<gpx version="1.1" creator="Saltbush" xmlns="http://www.topografix.com/GPX/1/1">');
  expect(text.match(/(?<=<)\w+/g).join(' ')).toMatch(
    /^gpx metadata name desc wpt time name desc rte name( rtept name){2} trk name( trkseg( trkpt ele time)+){2}$/,
  );
  const [imported] = await importOnNewDevice(text);
  expect(imported).toMatchObject({
    ...fields,
    state: 'completed',
    waypoints: [waypoint],
    plan: { stops },
    pointCounts: [31, 20],
  });
  expect(imported.track).toEqual(await readTrackSummary(database, tripId));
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
        const [imported] = await importGpxContent(runtime, await exportGpxText(runtime.database, tripId));
        expect(imported.notes).toBe(notes.replace(/[^\t\n\r -\uFFFD]/g, ''));
        expect(imported.waypoints).toMatchObject([{ lat: 1e-7, lon: -180 }]);
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('imports GPX 1.0 with prefixes and CDATA, leaving the duration of untimed points unknown', async () => {
  const [trip] =
    await importOnNewDevice(`\uFEFF\r\n <?xml version="1.0"?><g:gpx version="1.0" xmlns:g="http://www.topografix.com/GPX/1/0">
    <g:name><![CDATA[Café <run>]]></g:name>
    <g:wpt lat=" -30 " lon="+138"><g:extensions><x:name>Other</x:name></g:extensions></g:wpt>
    <g:wpt lat="-30" lon="138"><g:name>${'x'.repeat(100)}</g:name></g:wpt>
    <g:trk><g:trkseg/><g:trkseg><g:trkpt lat="-30" lon="138"><g:time>0001-01-01T00:00:00</g:time></g:trkpt><g:trkpt lat="-30.01" lon="138"><g:ele>NaN</g:ele></g:trkpt></g:trkseg></g:trk></g:gpx>`);
  expect(trip).toMatchObject({ name: 'Café <run>', state: 'planned', pointCounts: [2] });
  expect(trip.waypoints).toMatchObject([
    { name: 'Waypoint 1' },
    { name: `${'x'.repeat(79)}…`, note: 'x'.repeat(100) },
  ]);
  expect(trip.track.statistics).toMatchObject({
    distanceM: expect.closeTo(1_112, 0),
    durationS: null,
    ascentM: null,
  });
});

test('reads a time without an offset as UTC', async () => {
  const points = ['2026-07-01T14:15:00', '2026-07-02T00:45:00+09:30'].map(
    (time) => `<trkpt lat="-30" lon="138"><time>${time}</time></trkpt>`,
  );
  const [trip] = await importOnNewDevice(wrapInGpx(`<trk><trkseg>${points.join('')}</trkseg></trk>`));
  expect(trip.track.statistics).toMatchObject({
    startTimeMs: Date.UTC(2026, 6, 1, 14, 15),
    durationS: 3_600,
  });
});

test('keeps a route of more than 50 points as a line, apart from the distance travelled', async () => {
  const points = Array.from(
    { length: 60 },
    (_value, index) =>
      `<rtept lat="-30.${100 + index}" lon="138">${index ? '' : '<name>Start</name>'}</rtept>`,
  );
  const route = `<rte><name>Loop</name>${points.join('')}</rte>`;
  const routeTrip = { state: 'planned', pointCounts: [60], waypoints: [{ name: 'Start' }] };
  expect(await importOnNewDevice(wrapInGpx(route))).toMatchObject([{ ...routeTrip, name: 'Loop' }]);
  expect(
    await importOnNewDevice(wrapInGpx(`${route}<trk><trkseg><trkpt lat="-30" lon="138"/></trkseg></trk>`)),
  ).toMatchObject([
    { name: 'Loop', pointCounts: [1] },
    { ...routeTrip, name: 'Loop (route)' },
  ]);
});

const WAYPOINT = '<wpt lat="-30" lon="138"><name>Café</name></wpt>';
test.each([
  ['This file is empty', ' \n'],
  ['This isn’t a GPX file', 'lat,lon\n-30,138'],
  ['it contains “kml” data', '<kml><Document/></kml>'],
  ['UTF-8', Buffer.from(wrapInGpx(WAYPOINT), 'latin1')],
  ['cut short', wrapInGpx(WAYPOINT + WAYPOINT).slice(0, -20)],
  ['damaged at line 3', wrapInGpx(`${WAYPOINT}<trk></rte>`)],
  ['no tracks, routes or waypoints', wrapInGpx('<trk><trkseg/></trk>')],
  ['At line 4, “138” isn’t a valid latitude', wrapInGpx(`${WAYPOINT}\n<wpt lat="138" lon="-30"/>`)],
  ['“138,5” isn’t a valid longitude', wrapInGpx('<wpt lat="-30" lon="138,5"/>')],
  ['a point has no longitude', wrapInGpx('<wpt lat="-30"/>')],
  ['“01/02/2024” isn’t a valid time', wrapInGpx('<wpt lat="-30" lon="138"><time>01/02/2024</time></wpt>')],
  ['limited to 100,000 characters', wrapInGpx(`<desc>${'x'.repeat(100_001)}</desc>${WAYPOINT}`)],
  ['outside its track segment', wrapInGpx(`${WAYPOINT}<trk><trkpt lat="-30" lon="138"/></trk>`)],
])('refuses a file with "%s" and imports nothing', async (expectedMessage, content) => {
  const { runtime } = createTestDevice();
  expect(await importGpxContent(runtime, content).catch(describeError)).toContain(expectedMessage);
  expect(await listTrips(runtime.database)).toEqual([]);
});

test('imports a file of exactly 50 MB with 100,000 characters of notes', async () => {
  const notes = 'x'.repeat(100_000);
  const bytes = Buffer.alloc(50_000_000, ' ');
  bytes.write(wrapInGpx(`<desc>${notes}</desc>${WAYPOINT}`));
  expect(await importOnNewDevice(bytes)).toMatchObject([{ notes, waypoints: [{ name: 'Café' }] }]);
});

test('refuses a file above 50 MB without reading it', async () => {
  await expect(
    importGpxFile(createTestDevice().runtime, { name: 'a.gpx', sizeBytes: 50_000_001 }),
  ).rejects.toThrow('limited to 50 MB');
});
