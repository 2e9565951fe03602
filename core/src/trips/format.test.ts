import { expect, test } from 'vitest';
import { createPlanOptions, createStop } from '../routing/plan';
import { formatElapsedTime, formatTripDates } from './format';

test.each([
  [0, '0:00'],
  [245.9, '4:05'],
  [93_845, '26:04:05'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatElapsedTime(durationS)).toBe(expected);
});

test.each([
  ['2026-07-01', '1 Jul 2026'],
  ['2026-07-14', '1 – 14 Jul 2026'],
  ['2026-08-02', '1 Jul – 2 Aug 2026'],
  ['2027-07-02', '1 Jul 2026 – 2 Jul 2027'],
])('formats a trip from 2026-07-01 to %s as %s', (endDate, expected) => {
  const statistics = {
    startTimeMs: Date.parse('2026-07-01T09:00'),
    endTimeMs: Date.parse(`${endDate}T17:00`),
  };
  expect(formatTripDates('2020-01-01T00:00:00Z', statistics)).toBe(expected);
});

test.each([
  ['2026-07-30', null, '30 Jul – 2 Aug 2026'],
  [null, null, '5 Jan 2026'],
  ['2026-07-30', Date.parse('2026-07-31T09:00'), '31 Jul 2026'],
])(
  'dates a plan of 3 nights with departureDate %s and recorded time %s as %s',
  (departureDate, timeMs, expected) => {
    const stop = createStop('point', { lat: -31, lon: 138 });
    const plan = {
      ...createPlanOptions([stop, { ...stop, nightCount: 3 }, stop]),
      departureDate,
      route: null,
    };
    expect(formatTripDates('2026-01-05T12:00', { startTimeMs: timeMs, endTimeMs: timeMs }, plan)).toBe(
      expected,
    );
  },
);
