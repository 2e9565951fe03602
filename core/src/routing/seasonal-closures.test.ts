import { expect, test } from 'vitest';
import { listSeasonalClosures } from './seasonal-closures';

const NOW_MS = Date.parse('2027-07-01');
const WARNING = {
  code: 'seasonal_closure',
  trackId: 'w2',
  roadName: 'French Line',
  closedDates: { start: '12-01', end: '03-15' },
};

function createPlan(departureDate, nightCount, warnings = [WARNING]) {
  const segments = [
    { trackId: 'w1', name: 'Dalhousie Road', legIndex: 0 },
    { trackId: 'w2', name: 'French Line', legIndex: 1 },
  ];
  return { departureDate, stops: [{}, { nightCount }, {}], route: { warnings, segments } };
}

test.each([
  ['2027-11-29', 1, []],
  ['2027-11-29', 2, [WARNING]],
  ['2028-03-15', 0, [WARNING]],
  ['2028-03-15', 1, []],
])(
  'tests a stored road on its leg’s date: departure %s, nightCount %i',
  (departureDate, nightCount, expected) => {
    expect(listSeasonalClosures(createPlan(departureDate, nightCount), NOW_MS)).toEqual(expected);
  },
);

test('excludes a closure that the route was allowed to use', () => {
  const plan = createPlan('2027-12-01', 0, [WARNING, { code: 'closure_ignored', trackId: 'w2' }]);
  expect(listSeasonalClosures(plan, NOW_MS)).toEqual([]);
});
