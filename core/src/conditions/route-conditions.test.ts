import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { toCourseRoute } from '../following/course';
import { createTrackCourse } from '../following/create-course';
import { computeBbox } from '../geo/bbox';
import { offsetPoint, toLatLon, toPosition } from '../geo/distance';
import { listRouteConditions } from './route-conditions';

const NOW_MS = Date.parse('2027-01-10T02:00:00Z');
const getPosition = (northM, eastM = 0) =>
  toPosition(offsetPoint(offsetPoint({ lat: -31, lon: 138 }, northM, 0), eastM, 90));

function createClosure(extent, line, fields) {
  return {
    id: 'closure',
    extent,
    effect: 'closed',
    trackIds: ['w1'],
    ...toLatLon(line[0]),
    bbox: computeBbox(line),
    polylines: line.length > 1 ? [polyline.fromGeoJSON({ type: 'LineString', coordinates: line })] : [],
    ...fields,
  };
}

/** The start distances of the blocking passes on a recording that runs 10 km north, `eastM` beside the mapped road. */
async function listBlockedDistancesM(condition, eastM, options) {
  const line = Array.from({ length: 101 }, (_value, index) => getPosition(index * 100, eastM));
  const course = await createTrackCourse([line], 0);
  const plan = { stops: course.stops, route: toCourseRoute(course) };
  return listRouteConditions(plan, [condition], { nowMs: NOW_MS, isRecorded: true, ...options })
    .filter(({ isBlocking }) => isBlocking)
    .map(({ startM }) => startM);
}

test.each([
  ['point', [getPosition(4_000)]],
  ['section', [getPosition(4_000), getPosition(6_000)]],
  ['track', [getPosition(4_000), getPosition(20_000)]],
])('a closure of extent %s blocks a recorded track 15 m beside its road', async (extent, line) => {
  expect(await listBlockedDistancesM(createClosure(extent, line), 15)).toEqual([expect.closeTo(4_000, -2)]);
});

test('an unmoderated whole-track closure, which has no polylines, blocks a recorded track at its position', async () => {
  expect(await listBlockedDistancesM(createClosure('track', [getPosition(4_000)]), 15)).toEqual([
    expect.closeTo(4_000, -2),
  ]);
});

test.each([
  ['a point on a side road', 'point', [getPosition(4_000, 60)]],
  ['a crossing track', 'track', [getPosition(4_000, -3_000), getPosition(4_000, 3_000)]],
  ['a parallel track', 'track', [getPosition(0, 120), getPosition(9_000, 120)]],
])('the closure of %s does not block a recorded track', async (_title, extent, line) => {
  expect(await listBlockedDistancesM(createClosure(extent, line), 0)).toEqual([]);
});

test.each([
  ['applies a closure that started at 22:15', { startsAt: '2027-01-10T22:15:00+08:00' }, 1],
  ['ignores a closure that ended at 09:00', { endsAt: '2027-01-10T09:00:00+08:00' }, 0],
])(
  'at 22:30 in Perth, after midnight in AEST, a leg dated today %s',
  async (_title, period, expectedCount) => {
    const closure = createClosure('point', [getPosition(4_000)], period);
    const options = { nowMs: Date.parse('2027-01-10T22:30:00+08:00'), departureDate: '2027-01-10' };
    expect(await listBlockedDistancesM(closure, 0, options)).toHaveLength(expectedCount);
  },
);
