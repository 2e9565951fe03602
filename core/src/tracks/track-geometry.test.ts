import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { offsetPoint } from '../geo/distance';
import { listExitBearingsDeg } from './track-geometry';

const JUNCTION = { lat: -31.8886, lon: 138.4206 };

/** A track through points given as `[distanceM, bearingDeg]` from JUNCTION. */
function createTrack(...offsets) {
  const points = offsets.map(([distanceM, bearingDeg]) => offsetPoint(JUNCTION, distanceM, bearingDeg));
  return { polylines: [polyline.encode(points.map(({ lat, lon }) => [lat, lon]))] };
}

const THROUGH_ROAD = createTrack([2000, 135], [2000, 315]);

test.each([
  ['a straight road', [THROUGH_ROAD], [135, 315]],
  ['a T-junction', [THROUGH_ROAD, createTrack([0, 0], [500, 45])], [45, 135, 315]],
  ['a corner', [createTrack([500, 90], [0, 0], [500, 180])], [90, 180]],
  ['a road beside a distant one', [THROUGH_ROAD, createTrack([200, 0], [200, 90])], [135, 315]],
  ['no road', [], []],
])('lists the exits of %s', (_description, tracks, expectedDeg) => {
  expect(listExitBearingsDeg(tracks, JUNCTION, 30)).toEqual(
    expectedDeg.map((value) => expect.closeTo(value, -1)),
  );
});
