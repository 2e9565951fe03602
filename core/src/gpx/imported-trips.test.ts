import { expect, test } from 'vitest';
import { toImportedTrips } from './imported-trips';

const createPoint = (name = '', note = '') => ({ lat: -30, lon: 138, name, note, t: null });
const importTrip = (fields) =>
  toImportedTrips({ name: '', notes: '', waypoints: [], routes: [], segments: [], ...fields }, 'trip.gpx')[0];

test('keeps an over-length trip name, waypoint note and stop name whole in the trip notes', () => {
  const [name, note, stopName] = ['a'.repeat(81), 'b'.repeat(10_001), 'c'.repeat(201)];
  const waypoints = [createPoint('Bore', note), createPoint('Ruin', 'd'.repeat(10_000))];
  expect(
    importTrip({ name, notes: 'Day 1', waypoints, routes: [[createPoint(stopName), createPoint()]] }),
  ).toMatchObject({
    name: `${'a'.repeat(79)}…`,
    notes: `${name}\nDay 1\nBore: ${note}\n${stopName}`,
    waypoints: [{ note: `${'b'.repeat(9_999)}…` }, waypoints[1]],
  });
});

test('keeps a stop’s note in the trip notes unless a waypoint has it', () => {
  const stops = [createPoint('Marree', 'Last fuel'), createPoint('Gate', 'Key at the homestead')];
  expect(importTrip({ routes: [stops], waypoints: [stops[0]] }).notes).toBe('Gate: Key at the homestead');
});

test('keeps the points of a long route as waypoints unless their text is generated', () => {
  const wells = Array.from({ length: 51 }, (_value, index) => createPoint(`Well ${index + 1}`));
  const expectedWaypoints = [...wells, createPoint('RPT001', 'Washout')];
  const route = [...expectedWaypoints, createPoint('RPT002', 'RPT002'), createPoint('Point 3')];
  expect(importTrip({ routes: [route] }).waypoints).toEqual(expectedWaypoints);
});

test('accepts 2,000,000 track points and refuses one more, naming the limit', () => {
  const points = Array(2_000_000).fill(createPoint());
  expect(importTrip({ segments: [points] }).segments[0].length).toBe(2_000_000);
  expect(() => importTrip({ segments: [points, [createPoint()]] })).toThrow(
    'limited to 2,000,000 track points',
  );
});
