import { recordBatches } from '@saltbush/core/testing/sampling';
import { readTripFile } from '@saltbush/core/trip-files/read-trip-file';
import { createTestDevice } from '@saltbush/mobile/testing/test-runtime';
import { exportText, importContent } from '@saltbush/mobile/testing/trip-files';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { getRealDataPath } from '../support/map-fixture';

const EXPECTED_COUNTS = {
  'au-maroota-strava.gpx': { pointCount: 3_086, distanceM: expect.closeTo(20_318, -1), durationMin: 127 },
  'au-sunny-corner-locus-planned.gpx': {
    pointCount: 685,
    waypointCount: 31,
    distanceM: 0,
    lineKm: expect.closeTo(24.26),
    durationMin: null,
  },
  'au-confest-garmin.gpx': { pointCount: 184, distanceM: expect.closeTo(2_387, -1) },
  'au-confest-garmin-waypoints.gpx': { pointCount: 0, waypointCount: 8 },
  'au-confest-osmand.gpx': { pointCount: 330, segmentCount: 2, distanceM: expect.closeTo(530, -1) },
  'gpxpy-gpx1.1_with_all_fields.gpx': { pointCount: 6, segmentCount: 3, waypointCount: 3 },
  'gpxpy-track-with-empty-segment.gpx': { pointCount: 9 },
  'gpxpy-unicode_with_bom.gpx': { waypointCount: 1 },
};
const EXPECTED_TRIP_FILES = {
  'basecamp-rpt.gpx': {
    name: 'Fort Ross Run',
    lineCount: 1,
    lineKm: expect.closeTo(314.3, 1),
    waypointCount: 8,
  },
  'gaia.gpx': { lineCount: 1, pointCount: 1_368, lineKm: expect.closeTo(120.9, 1) },
  'au-alps-gpsvisualizer.gpx': {
    lineCount: 38,
    pointCount: 18_252,
    waypointCount: 220,
    lineKm: expect.closeTo(682.6, 1),
  },
  'au-lap.gpx': { lineCount: 6, segmentCount: 8, lineKm: expect.closeTo(9_697.6, 1), distanceM: 0 },
  'au-mymaps-lines.kml': { lineCount: 85, waypointCount: 127 },
  'au-trip.kmz': { lineCount: 0, waypointCount: 78 },
  'opentracks.kml': { name: 'Wurmlinger Kapelle', pointCount: 2, durationMin: 184 },
  'au-high-country.geojson': { lineCount: 211, firstLineName: 'Upper Goulburn 4WD Tour' },
};
const ACCENTED_NAME = 'Uluṟu café';

const readRecording = (fileName) => readFileSync(getRealDataPath(`recordings/${fileName}`));

async function countImport(content, runtime = createTestDevice().runtime) {
  const { id, name, track, waypoints, pointCounts, lines } = await importContent(runtime, content);
  const { distanceM, durationS } = track.statistics;
  return {
    id,
    name,
    distanceM,
    durationMin: durationS && Math.round(durationS / 60),
    pointCount: pointCounts.reduce((sum, count) => sum + count, 0),
    segmentCount: pointCounts.length,
    waypointCount: waypoints.length,
    lineCount: lines.length,
    lineKm: lines.reduce((sum, line) => sum + line.distanceM / 1000, 0),
    firstLineName: lines[0]?.name,
  };
}

test.each(Object.entries(EXPECTED_TRIP_FILES))(
  'imports %s, and again from its GPX and KML exports',
  async (fileName, expected) => {
    const { runtime } = createTestDevice();
    const counts = await countImport(readFileSync(getRealDataPath(`trip-files/${fileName}`)), runtime);
    expect(counts).toMatchObject(expected);
    for (const format of ['gpx', 'kml']) {
      expect(await countImport(await exportText(runtime.database, counts.id, format))).toMatchObject(
        expected,
      );
    }
  },
);

test.each(Object.entries(EXPECTED_COUNTS))(
  'imports %s, also with a byte-order mark, CRLF or an accented name',
  async (fileName, expected) => {
    const bytes = readRecording(fileName);
    const text = new TextDecoder().decode(bytes);
    for (const content of [bytes, `\uFEFF${text}`, text.replace(/\r?\n/g, '\r\n')]) {
      expect(await countImport(content)).toMatchObject(expected);
    }
    const renamed = text.replace(/<gpx\b[^>]*>/, `$&<name>${ACCENTED_NAME}</name>`);
    expect(await countImport(renamed)).toMatchObject({ ...expected, name: ACCENTED_NAME });
  },
);

test.each([5, 10, 15])(
  'replaying the Maroota ride with accuracyM %i reads within 3% of 19,874 m',
  async (accuracyM) => {
    const { tracks } = await readTripFile(readRecording('au-maroota-strava.gpx'), '', async () => {});
    const fixes = tracks[0].segments
      .flat()
      .map((point) => ({ ...point, accuracyM, altitudeDatum: 'seaLevel' }));
    const { distanceM } = recordBatches([fixes], fixes[0].t);
    expect(Math.abs(distanceM / 19_874 - 1)).toBeLessThan(0.03);
  },
);
