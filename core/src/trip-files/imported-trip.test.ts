import { expect, test } from 'vitest';
import { toImportedTrip } from './imported-trip';
import { createFileWaypoint, createTripDocument } from './trip-document';

const createPoint = (name = '', note = '') => createFileWaypoint({ lat: -30, lon: 138 }, { name, note });
const createRoute = (stops) => ({ name: '', note: '', planJson: '', stops, shape: stops });
const importTrip = (fields) => toImportedTrip({ ...createTripDocument(), ...fields }, 'trip.gpx');

test('copies an over-length trip name, waypoint note and stop name untruncated into the trip notes', () => {
  const [name, note, stopName] = ['a'.repeat(81), 'b'.repeat(10_001), 'c'.repeat(201)];
  const waypoints = [createPoint('Bore', note), createPoint('Ruin', 'd'.repeat(10_000))];
  const routes = [createRoute([createPoint(stopName), createPoint()])];
  expect(importTrip({ name, note: 'Day 1', waypoints, routes })).toMatchObject({
    name: `${'a'.repeat(79)}…`,
    notes: `${name}\nDay 1\nBore: ${note}\n${stopName}`,
    waypoints: [{ note: `${'b'.repeat(9_999)}…` }, waypoints[1]],
  });
});

test('keeps a stop’s note in the trip notes unless a waypoint has it', () => {
  const stops = [createPoint('Marree', 'Last fuel'), createPoint('Gate', 'Key at the homestead')];
  expect(importTrip({ routes: [createRoute(stops)], waypoints: [stops[0]] }).notes).toBe(
    'Gate: Key at the homestead',
  );
});

test('keeps the points of a long route as waypoints unless their text is generated or repeats a waypoint', () => {
  const wells = Array.from({ length: 51 }, (_value, index) => createPoint(`Well ${index + 1}`));
  const expectedWaypoints = [...wells, createPoint('RPT001', 'Washout')];
  const route = createRoute([...expectedWaypoints, createPoint('RPT002', 'RPT002'), createPoint('Point 3')]);
  expect(importTrip({ routes: [route], waypoints: [wells[0]] }).waypoints).toMatchObject(expectedWaypoints);
});

test.each([
  ['Campground', 'camp'],
  ['Gas Station', 'fuel'],
  ['amenity_drinking_water', 'water'],
  ['Water Hazard', 'hazard'],
  ['Skull and Crossbones', 'hazard'],
  ['Scenic Area', 'lookout'],
  ['Waterfall', 'other'],
  ['Flag, Blue', 'other'],
])('reads the symbol "%s" as the type %s', (symbol, type) => {
  expect(importTrip({ waypoints: [{ ...createPoint(), symbol }] }).waypoints).toMatchObject([
    { symbol, type },
  ]);
});

test('accepts 2,000,000 track points and rejects one more with the limit in the message', () => {
  const points = Array(2_000_000).fill(createPoint());
  const importSegments = (segments) => importTrip({ tracks: [{ name: '', note: '', segments }] });
  expect(importSegments([points]).tracks[0].segments[0].length).toBe(2_000_000);
  expect(() => importSegments([points, [createPoint()]])).toThrow('limited to 2,000,000 track points');
});
