import { GpxReader } from '@saltbush/core/gpx/reader';
import { recordBatches } from '@saltbush/core/testing/sampling';
import { importGpxContent } from '@saltbush/mobile/testing/gpx-files';
import { createTestDevice } from '@saltbush/mobile/testing/test-runtime';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { getRealDataPath } from '../support/map-fixture';

const EXPECTED_COUNTS = {
  'au-maroota-strava.gpx': { pointCount: 3_086, distanceM: expect.closeTo(20_318, -1), durationMin: 127 },
  'au-sunny-corner-locus-planned.gpx': {
    pointCount: 685,
    waypointCount: 31,
    distanceM: expect.closeTo(24_260, -1),
    durationMin: null,
  },
  'au-confest-garmin.gpx': { pointCount: 184, distanceM: expect.closeTo(2_387, -1) },
  'au-confest-garmin-waypoints.gpx': { pointCount: 0, waypointCount: 8 },
  'au-confest-osmand.gpx': { pointCount: 330, segmentCount: 2, distanceM: expect.closeTo(530, -1) },
  'gpxpy-gpx1.1_with_all_fields.gpx': { pointCount: 1, stopCount: 5, waypointCount: 2 },
  'gpxpy-track-with-empty-segment.gpx': { pointCount: 9 },
  'gpxpy-unicode_with_bom.gpx': { waypointCount: 1 },
};
const ACCENTED_NAME = 'Uluṟu café';

const readRecording = (fileName) => readFileSync(getRealDataPath(`recordings/${fileName}`));

async function countImport(content) {
  const [{ name, track, waypoints, plan, pointCounts }] = await importGpxContent(
    createTestDevice().runtime,
    content,
  );
  const { durationS } = track.statistics;
  return {
    ...track.statistics,
    name,
    durationMin: durationS && Math.round(durationS / 60),
    segmentCount: pointCounts.length,
    waypointCount: waypoints.length,
    stopCount: plan?.stops.length,
  };
}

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
  (accuracyM) => {
    const reader = new GpxReader();
    reader.readChunk(readRecording('au-maroota-strava.gpx'));
    const fixes = reader
      .finishDocument()
      .segments.flat()
      .map((point) => ({ ...point, accuracyM, altitudeDatum: 'seaLevel' }));
    const { distanceM } = recordBatches([fixes], fixes[0].t);
    expect(Math.abs(distanceM / 19_874 - 1)).toBeLessThan(0.03);
  },
);
