import { expect, test } from 'vitest';
import { offsetPoint } from '../geo/distance';
import { MARREE } from '../testing/gps-simulation';
import { describePlace, formatRecordingName } from './place-names';

const PLACES = {
  town: [
    { ...offsetPoint(MARREE, 200_000, 180), name: 'Lyndhurst' },
    { ...MARREE, name: 'Marree' },
  ],
  camp: [{ ...offsetPoint(MARREE, 50_000, 0), name: 'Clayton Wetlands' }],
};

test.each([
  [3_000, 'Marree'],
  [50_400, 'Clayton Wetlands'],
  [42_300, '42 km N of Marree'],
])('describes the point %i m north of a town as "%s"', async (distanceM, expected) => {
  expect(await describePlace(offsetPoint(MARREE, distanceM, 0), async (kind) => PLACES[kind])).toBe(expected);
});

test.each([
  [['Hawker', 'Blinman', 'Wilpena'], 'Hawker to Wilpena'],
  [['Hawker', 'Blinman', 'Hawker'], 'Hawker to Blinman and back'],
  [['Hawker', 'Hawker', 'Hawker'], 'Around Hawker'],
])('names a recording through %j "%s"', (places, expected) => {
  expect(formatRecordingName(...places)).toBe(expected);
});
