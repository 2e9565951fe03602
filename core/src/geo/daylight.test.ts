import { expect, test } from 'vitest';
import { getDaylight } from './daylight';

const ADELAIDE = { lat: -34.9285, lon: 138.6007 };

test.each(['2027-06-21T01:00+09:30', '2027-06-21T23:00+09:30'])(
  'gives sunrise at 07:23 and sunset at 17:11 in Adelaide for %s',
  (time) => {
    const { sunriseMs, sunsetMs } = getDaylight(ADELAIDE, Date.parse(time));
    expect(Math.abs(sunriseMs - Date.parse('2027-06-21T07:23+09:30'))).toBeLessThan(90_000);
    expect(Math.abs(sunsetMs - Date.parse('2027-06-21T17:11+09:30'))).toBeLessThan(90_000);
  },
);

test('returns null during polar night', () => {
  expect(getDaylight({ lat: -80, lon: 100 }, Date.parse('2027-06-21'))).toBeNull();
});
