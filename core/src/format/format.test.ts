import { afterEach, expect, test, vi } from 'vitest';
import { vehicleFormSchema } from '../api/account';
import { formatDate, formatDateTime } from './dates';
import { createLocalClock } from './local-clock';
import { formatBytes, formatCompassPoint, formatDistance, formatDuration } from './units';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Australia/Adelaide', '1 Jul 2027, 23:45'],
  ['Australia/Brisbane', '2 Jul 2027, 00:15'],
])('formats 1 July 14:15Z in %s as %s', (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(formatDateTime('2027-07-01T14:15:00Z')).toBe(expected);
});

test('keeps a calendar date in a time zone behind UTC', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(formatDate('2027-03-15')).toBe('15 Mar 2027');
});

test.each([
  [0, '0 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [99_960, '100 km'],
  [1_234_000, '1,234 km'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [20, '< 1 min'],
  [3590, '1 h'],
  [75_900, '21 h 5 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [1, '1 kB'],
  [999_900, '1 MB'],
  [7_460_000, '7.5 MB'],
  [2e9, '2 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});

test.each([
  [22, 'N'],
  [23, 'NE'],
  [213, 'SW'],
  [350, 'N'],
])('formats a bearing of %d as %s', (bearingDeg, expected) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expected);
});

test.each([
  ['fuelRangeKm', ' 650 ', 650],
  ['fuelRangeKm', '1,200 km', 1200],
  ['fuelRangeKm', '800KMS', 800],
  ['fuelRangeKm', '', null],
  ['fuelRangeKm', 'far', undefined],
  ['fuelRangeKm', '65,5', undefined],
  ['fuelRangeKm', '9000', undefined],
  ['heightM', '2,8', 2.8],
  ['heightM', '3.1 Metres', 3.1],
  ['heightM', '2950 mm', 2.95],
  ['heightM', '295', undefined],
  ['heightM', '3 ft', undefined],
  ['weightKg', '5,800 kg', 5800],
  ['weightKg', '4.5t', 4500],
  ['weightKg', '4.5', undefined],
])('reads %s typed as "%s" as %s', (name, text, expected) => {
  expect(vehicleFormSchema.shape[name].safeParse(text).data).toBe(expected);
});

test.each([
  ['Australia/Perth', '22:15', 'label'],
  ['Australia/Eucla', '23:00', 'label'],
  ['Australia/Brisbane', '00:15', 'label'],
  ['Australia/Darwin', '23:45', null],
])('a device in Adelaide formats 1 July 14:15Z for %s as %s with zoneLabel %s', (id, expected, zoneLabel) => {
  vi.stubEnv('TZ', 'Australia/Adelaide');
  const timeMs = Date.parse('2027-07-01T14:15:00Z');
  const clock = createLocalClock({ id, label: 'label' }, timeMs);
  expect([clock.formatTime(timeMs), clock.zoneLabel]).toEqual([expected, zoneLabel]);
});
