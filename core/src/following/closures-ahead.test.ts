import { expect, test } from 'vitest';
import { findClosureAhead } from './closures-ahead';

const PARTS = ['w1', null, 'w2', 'w3', 'w4'].map((trackId) => ({
  distanceM: 1_000,
  segment: trackId && { trackId },
}));
const CLOSURES = [
  { trackName: 'Second', aliasIds: ['w3'] },
  { trackName: 'First', aliasIds: ['w9', 'w2'] },
];

test.each([
  [0, 'First'],
  [2_999, 'First'],
  [3_000, 'Second'],
  [4_000, undefined],
])('at alongM %d the next closure is %s', (alongM, expectedName) => {
  expect(findClosureAhead(PARTS, alongM, CLOSURES)?.trackName).toBe(expectedName);
});
