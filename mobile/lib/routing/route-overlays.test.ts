import { createStop } from '@saltbush/core/routing/plan';
import { expect, test } from 'vitest';
import { createRouteOverlays } from './route-overlays';

function listVisibleNumbers(stops, zoom) {
  const [, { data }] = createRouteOverlays(null, stops);
  return data.features.flatMap(({ properties }) => (properties.minZoom <= zoom ? properties.number : []));
}

// 0.2° of longitude is 9.1 px at zoom 5, 18.2 px at zoom 6 and 36.4 px at zoom 7.
const STOPS = Array.from({ length: 9 }, (_value, index) =>
  createStop('point', { lat: -26, lon: 120 + index * 0.2 }),
);

test.each([
  [2, ['1', '9']],
  [5, ['1', '5', '9']],
  [6, ['1', '3', '5', '7', '9']],
  [7, ['1', '2', '3', '4', '5', '6', '7', '8', '9']],
])('draws only pins that do not overlap at zoom %d', (zoom, expectedNumbers) => {
  expect(listVisibleNumbers(STOPS, zoom)).toEqual(expectedNumbers);
});

test('draws an overnight stop before the visits beside it', () => {
  expect(listVisibleNumbers(STOPS.with(3, { ...STOPS[3], nightCount: 1 }), 5)).toEqual(['1', '4', '9']);
});
