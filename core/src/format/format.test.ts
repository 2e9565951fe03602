import { afterEach, expect, test, vi } from 'vitest';
import { fuelRangeInputSchema } from '../api/account';
import { formatDate, formatDateTime } from './dates';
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
  [' 650 ', 650],
  ['1,200 km', 1200],
  ['800KM', 800],
  ['', null],
  ['far', undefined],
  ['65,5', undefined],
  ['9000', undefined],
])('reads a fuel range of "%s" as %s', (text, expected) => {
  expect(fuelRangeInputSchema.safeParse(text).data).toBe(expected);
});
