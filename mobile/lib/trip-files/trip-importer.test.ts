import { readTripFile } from '@saltbush/core/trip-files/read-trip-file';
import { gzipSync, zipSync } from 'fflate';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDevice } from '../../testing/test-runtime';
import {
  createPickedFile,
  formatTrack,
  importContent,
  importOnNewDevice,
  wrapInGpx,
  wrapInKml,
} from '../../testing/trip-files';
import { describeError } from '../feedback/errors';
import { listTrips } from '../trips/repository';
import { stageTrip } from './repository';
import { getTripImporter } from './trip-importer';

test('keeps the name of each recorded track, in time order', async () => {
  const tracks = [
    ['DO NOT USE washed out', 3],
    ['Day 1', 1],
  ].map(([name, day]) => formatTrack(name, [`2024-04-0${day}T01:00:00Z`, `2024-04-0${day}T01:01:00Z`]));
  expect(await importOnNewDevice(wrapInGpx(tracks.join('')), 'Easter.GPX')).toMatchObject({
    name: 'Easter',
    lines: [
      { name: 'Day 1', isRecorded: true },
      { name: 'DO NOT USE washed out', isRecorded: true },
    ],
    track: { days: { length: 2 }, statistics: { durationS: 120 } },
  });
});

test('imports two routes as two named lines, with no leg between them', async () => {
  const routes = [
    ['Flinders', -31],
    ['Big Red', -25],
  ].map(
    ([name, lat]) =>
      `<rte><name>${name}</name><rtept lat="${lat}" lon="138"><name>${name} start</name></rtept><rtept lat="${lat}.1" lon="138"/></rte>`,
  );
  expect(await importOnNewDevice(wrapInGpx(routes.join('')))).toMatchObject({
    plan: null,
    lines: [
      { name: 'Flinders', distanceM: 11_120 },
      { name: 'Big Red', distanceM: 11_120 },
    ],
    waypoints: [{ name: 'Flinders start' }, { name: 'Big Red start' }],
  });
});

test('follows a Garmin route’s shape, and keeps its via points but not its shaping points', async () => {
  const route = `<rte><rtept lat="-30" lon="138"><name>Start</name><extensions><gpxx:RoutePointExtension>
    <gpxx:rpt lat="-30.2" lon="138"/></gpxx:RoutePointExtension></extensions></rtept>
    <rtept lat="-30.1" lon="138"><name>12 Main St</name><extensions><trp:ShapingPoint/></extensions></rtept></rte>`;
  expect(await importOnNewDevice(wrapInGpx(route))).toMatchObject({
    plan: null,
    lines: [{ distanceM: 33_359 }],
    waypoints: [{ name: 'Start' }],
  });
});

test.each([
  ['in reverse order', ['2024-04-01T01:20:00Z', '2024-04-01t01:10:00z', '2024-04-01 01:00'], 1_200],
  ['that are all equal', Array(3).fill('2024-04-01T01:00:00Z'), null],
])('computes the correct duration from times %s', async (_description, times, durationS) => {
  expect((await importOnNewDevice(wrapInGpx(formatTrack('Track', times)))).track.statistics).toMatchObject({
    durationS,
  });
});

test('parses track points in any XML syntax, and skips those in a comment', async () => {
  const point = '<trkpt lat="-30" lon="138"/>';
  const points = `${point}<!-- <a>${point}${point} -->\r\n${point}<trkpt lon='138' lat='-30'/><trkpt lat=" -30" lon="138"/>${point}`;
  const trip = await importOnNewDevice(wrapInGpx(`<trk><trkseg>${points.repeat(500)}</trkseg></trk>`));
  expect(trip.pointCounts).toEqual([2_500]);
});

test('reads a date without a time', async () => {
  const { waypoints } = await importOnNewDevice(
    wrapInGpx('<wpt lat="-30" lon="138"><time>2021-09-01</time></wpt>'),
  );
  expect(waypoints).toMatchObject([{ createdAt: '2021-09-01T00:00:00.000Z' }]);
});

test.each([
  [
    '<p>Steep &amp; <b>rocky</b></p><script>run()</script>See <a href="https://example.org">notes</a><br>Bye',
    'Steep & rocky\nSee notes (https://example.org)\nBye',
  ],
  ['Tyres <20 psi, <caravans> no', 'Tyres <20 psi, <caravans> no'],
])('reads the description "%s" as plain text', async (description, note) => {
  const { waypoints } = await importOnNewDevice(
    wrapInGpx(`<wpt lat="-30" lon="138"><desc><![CDATA[${description}]]></desc></wpt>`),
  );
  expect(waypoints).toMatchObject([{ note }]);
});

test.each([
  ['ISO-8859-1', '', 'latin1'],
  ['UTF-16', '\uFEFF', 'utf16le'],
  ['utf-16', '', 'utf8'],
])('reads a file that declares %s', async (label, mark, encoding) => {
  const text = `${mark}<?xml version="1.0" encoding="${label}"?><gpx><wpt lat="-30" lon="138"><name>Café 25°</name></wpt></gpx>`;
  expect((await importOnNewDevice(Buffer.from(text, encoding))).waypoints).toMatchObject([
    { name: 'Café 25°' },
  ]);
});

const KML = wrapInKml(`<name>Cape trip.kmz</name><Folder><name>Layer</name>
  <Placemark><name>Town</name><description>Fuel &lt;b&gt;here&lt;/b&gt;</description><MultiGeometry><Point><coordinates>138,-30,0</coordinates></Point>
    <LinearRing><coordinates>137,-29 139,-29 139,-31 137,-29</coordinates></LinearRing></MultiGeometry></Placemark>
  <Placemark><name>Bypass</name><LineString><coordinates>138, -30, 0 138,-30.05, 138, -30.1</coordinates></LineString></Placemark>
  <Placemark><name>Drive</name><gx:MultiTrack><gx:Track>
    <when>2024-04-01T01:00:00Z</when><when>2024-04-01T01:05:00Z</when><when>2024-04-01T01:06:00Z</when>
    <gx:coord/><gx:coord>138 -30 5</gx:coord><gx:coord>138 -30.001 5</gx:coord></gx:Track></gx:MultiTrack></Placemark></Folder>`);
const GEOJSON = JSON.stringify({
  type: 'FeatureCollection',
  name: 'Cape trip',
  features: [
    [
      { Title: 'Town', description: 'Fuel here' },
      { type: 'Point', coordinates: [138, -30] },
    ],
    [{ name: 'Unlocated' }, null],
    [
      { ROAD_NAME: 'Bypass' },
      {
        type: 'MultiLineString',
        coordinates: [
          [
            [138, -30],
            [138, -30.1],
          ],
        ],
      },
    ],
    [
      { name: 'Drive', coordTimes: ['2024-04-01T01:05:00Z', '2024-04-01T01:06:00Z'] },
      {
        type: 'LineString',
        coordinates: [
          [138, -30],
          [138, -30.001],
        ],
      },
    ],
  ].map(([properties, geometry]) => ({ type: 'Feature', properties, geometry })),
});
const createKmz = (content) =>
  zipSync({ 'images/icon.png': Buffer.alloc(9), 'doc.kml': Buffer.from(content) }, { level: 1 });

test.each([
  ['KML', KML],
  ['KMZ', createKmz(KML)],
  ['GeoJSON', GEOJSON],
])('detects %s from its content, regardless of the file name', async (_format, content) => {
  expect(await importOnNewDevice(content, 'download.bin')).toMatchObject({
    name: 'Cape trip',
    waypoints: [{ name: 'Town', note: 'Fuel here', lat: -30, lon: 138, altM: null }],
    lines: [
      { name: 'Drive', isRecorded: true, distanceM: 111 },
      { name: 'Bypass', isRecorded: false, distanceM: 11_120 },
    ],
    track: { statistics: { durationS: 60 } },
  });
});

describe('an import of several transactions', () => {
  const LONG_GPX = wrapInGpx('<wpt lat="-30" lon="138"/>' + formatTrack('Long', Array(40_000).fill('')));
  const countRows = (connection) =>
    ['trips', 'waypoints', 'trackPoints', 'tripLines', 'sectionDetails'].reduce(
      (count, tableName) =>
        count + connection.sqlite.prepare(`SELECT count(*) FROM ${tableName}`).pluck().get(),
      0,
    );

  test('lists no trip during the import, and Cancel leaves no row and no error', async () => {
    const { runtime, connection } = createTestDevice();
    const importer = getTripImporter(runtime);
    let visibleTrips;
    runtime.database.watchChanges((tableNames) => {
      if (!tableNames.has('trackPoints')) return;
      visibleTrips ??= listTrips(runtime.database);
      importer.cancelImport();
    });
    expect(await importer.importFile(createPickedFile(LONG_GPX))).toBeNull();
    expect(await visibleTrips).toEqual([]);
    expect([countRows(connection), importer.store.getState()]).toEqual([0, { progress: null, error: null }]);
  });

  test('is discarded at the next launch when the process was killed', async () => {
    const { runtime, connection, restart } = createTestDevice();
    await stageTrip(runtime.database, (await importContent(runtime, LONG_GPX)).id);
    await getTripImporter(restart()).discardInterruptedImport();
    expect(countRows(connection)).toBe(0);
  });
});

test('imports GPX 1.0 with prefixes and CDATA, storing untimed points as a line', async () => {
  const trip =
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
  expect(trip).toMatchObject({
    lines: [{ name: 'Line 1', distanceM: 1_112 }],
    track: { statistics: { distanceM: 0 } },
  });
});

test('reads a time without an offset as UTC', async () => {
  const points = ['2026-07-01T14:15:00', '2026-07-02T00:45:00+09:30'].map(
    (time) => `<trkpt lat="-30" lon="138"><time>${time}</time></trkpt>`,
  );
  const trip = await importOnNewDevice(wrapInGpx(`<trk><trkseg>${points.join('')}</trkseg></trk>`));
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
  expect(await importOnNewDevice(wrapInGpx(route))).toMatchObject({
    name: 'Loop',
    state: 'planned',
    lines: [{ name: 'Loop' }],
    pointCounts: [60],
    waypoints: [{ name: 'Start' }],
  });
});

const WAYPOINT = '<wpt lat="-30" lon="138"><name>Café</name></wpt>';
test.each([
  ['This file is empty', ' \n'],
  ['This is a file of type CSV. Saltbush imports GPX, KML, KMZ and GeoJSON', 'lat,lon\n-30,138', 'camps.csv'],
  ['a file of an unknown type', Buffer.from([0xff, 0xd8, 0xff])],
  ['a Garmin FIT file', '\x0e\x10abcdef.FIT'],
  ['a Garmin TCX file', '<TrainingCenterDatabase/>'],
  ['a web page', '<!DOCTYPE html><html>'],
  ['a gzip archive', gzipSync(Buffer.from(KML))],
  ['a ZIP archive', zipSync({ 'trip.gpx': Buffer.from(wrapInGpx(WAYPOINT)) })],
  ['a JSON file that isn’t GeoJSON', '{"locations":[]}'],
  [
    'only a link',
    wrapInKml('<NetworkLink><Link><href>https://example.com/map.kml</href></Link></NetworkLink>'),
  ],
  ['KMZ file is damaged or cut short', createKmz(KML).slice(0, 200)],
  ['GeoJSON file is damaged or cut short', GEOJSON.slice(0, -9)],
  ['“-30, 138” isn’t a longitude followed by a latitude', '{"type":"Point","coordinates":[-30,138]}'],
  ['UTF-8', Buffer.from(wrapInGpx(WAYPOINT), 'latin1')],
  ['cut short', wrapInGpx(WAYPOINT + WAYPOINT).slice(0, -20)],
  ['damaged at line 3', wrapInGpx(`${WAYPOINT}<trk></rte>`)],
  ['no tracks, routes or waypoints', wrapInGpx('<trk><trkseg/></trk>')],
  ['At line 4, “138” isn’t a valid latitude', wrapInGpx(`${WAYPOINT}\n<wpt lat="138" lon="-30"/>`)],
  ['“138,5” isn’t a valid longitude', wrapInGpx('<wpt lat="-30" lon="138,5"/>')],
  [
    'At line 6, “91” isn’t a valid latitude',
    wrapInGpx(`<trk><trkseg>${[1, 2, 91].map((lat) => `\r\n<trkpt lat="${lat}" lon="1"/>`).join('')}`),
  ],
  ['a point has no longitude', wrapInGpx('<wpt lat="-30"/>')],
  ['“01/02/2024” isn’t a valid time', wrapInGpx('<wpt lat="-30" lon="138"><time>01/02/2024</time></wpt>')],
  ['limited to 100,000 characters', wrapInGpx(`<desc>${'x'.repeat(100_001)}</desc>${WAYPOINT}`)],
  ['outside its track segment', wrapInGpx(`${WAYPOINT}<trk><trkpt lat="-30" lon="138"/></trk>`)],
])('rejects a file with "%s" and imports nothing', async (expectedMessage, content, name) => {
  const { runtime } = createTestDevice();
  expect(await importContent(runtime, content, name).catch(describeError)).toContain(expectedMessage);
  expect(await listTrips(runtime.database)).toEqual([]);
});

test('imports a file of exactly 50 MB with 100,000 characters of notes', async () => {
  const notes = 'x'.repeat(100_000);
  const bytes = Buffer.alloc(50_000_000, ' ');
  bytes.write(wrapInGpx(`<desc>${notes}</desc>${WAYPOINT}`));
  expect(await importOnNewDevice(bytes)).toMatchObject({ notes, waypoints: [{ name: 'Café' }] });
});

test('rejects a file above 50 MB without reading it', async () => {
  const importer = getTripImporter(createTestDevice().runtime);
  await importer.importFile({ name: 'a.gpx', sizeBytes: 50_000_001 });
  expect(describeError(importer.store.getState().error)).toContain('limited to 50 MB');
});

test('rejects a KMZ that unpacks to more than 50 MB', async () => {
  await expect(importOnNewDevice(createKmz(Buffer.alloc(50_000_001, ' ')))).rejects.toThrow(
    'limited to 50 MB once unpacked',
  );
});

const LONG_LINE = Array.from({ length: 5_000 }, (_value, index) => [138, -30 - index / 1_000]);

test.each([
  [
    'KML',
    wrapInKml(
      `<Placemark><LineString><coordinates>${LONG_LINE.join(' ')}</coordinates></LineString></Placemark>`,
    ),
  ],
  ['GeoJSON', JSON.stringify({ type: 'LineString', coordinates: LONG_LINE })],
])('yields to the event loop within one long %s line', async (_format, content) => {
  let nowMs = 0;
  onTestFinished(() => void vi.restoreAllMocks());
  vi.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  const timerSpy = vi.spyOn(globalThis, 'setTimeout');
  const { tracks } = await readTripFile(Buffer.from(content), '', async () => undefined);
  expect(tracks[0].segments[0].map(({ lon, lat }) => [lon, lat])).toEqual(LONG_LINE);
  expect(timerSpy.mock.calls.length).toBeGreaterThanOrEqual(10);
});
