import { measureLengthM } from '@saltbush/core/geo/line-steps';
import { expect } from 'vitest';

const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

/** Asserts that the totals, legs, segments and geometry of a POST /route response agree. */
export function expectConsistentRoute(route, stopCount) {
  const { legs, segments, geometry } = route;
  expect(legs).toHaveLength(stopCount - 1);
  for (const field of ['distanceM', 'durationS']) {
    expect([sumField(legs, field), sumField(segments, field)]).toEqual([route[field], route[field]]);
  }
  const unsealedM = sumField(
    segments.filter(({ surface }) => surface !== 'sealed'),
    'distanceM',
  );
  expect([route.unsealedM, sumField(legs, 'unsealedM')]).toEqual([unsealedM, unsealedM]);
  expect(segments.map(({ startIndex }) => startIndex)).toEqual(
    [0, ...segments.map(({ endIndex }) => endIndex)].slice(0, -1),
  );
  expect(Math.abs(measureLengthM(geometry.coordinates) - route.distanceM)).toBeLessThan(
    route.distanceM * 0.01 + 10,
  );
}
