import { expect, test } from 'vitest';
import { measureUnsuitableM } from './vehicle-check';

const SEGMENTS = [
  { surface: 'unsealed', distanceM: 50_000 },
  { surface: '4wd', difficulty: 'easy', distanceM: 7_000 },
  { surface: '4wd', difficulty: 'hard', distanceM: 2_000 },
];

test.each([
  [{}, [], 0],
  [{ capability: 'four_wheel_drive' }, [], 2_000],
  [{ towing: 'caravan' }, [], 9_000],
  [{ towing: 'caravan' }, [{ code: 'preference_unmet', kind: 'towing' }], 0],
])('the unsuitable distance for vehicle %j with warnings %j is %i m', (vehicle, warnings, expectedM) => {
  expect(measureUnsuitableM({ segments: SEGMENTS, warnings }, vehicle)).toBe(expectedM);
});
