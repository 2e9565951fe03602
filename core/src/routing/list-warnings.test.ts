import { expect, test } from 'vitest';
import { routeWarningSchema } from '../api/route-warnings';
import { listWarnings } from './list-warnings';
import { describeWarning, omitDerivedText } from './warning-text';

const CONTEXT = { stops: [], nowMs: Date.parse('2027-06-01') };
const NO_HAZARD = { position: null, closures: [], unparsedConditions: [] };

function createStretch(name, fields) {
  return {
    ...{ name, trackId: 'w1', wayId: 1, surface: 'sealed', access: 'public', difficulty: null },
    ...{ distanceM: 10_000, durationS: 600, hazards: [], cautions: [], ignoredClosure: null },
    ...fields,
  };
}

function listLegWarnings(stretches, preferences = {}) {
  const leg = { date: '2027-06-01', startGapM: 0, endGapM: 0, stretches, avoidedClosures: [] };
  return listWarnings([leg], preferences).map((warning) => describeWarning(warning, CONTEXT));
}

test.each([
  [{ capability: 'two_wheel_drive' }, 'easy', true],
  [{ capability: 'all_wheel_drive' }, 'easy', false],
  [{ capability: 'all_wheel_drive' }, null, true],
  [{ capability: 'four_wheel_drive' }, null, false],
  [{ capability: 'four_wheel_drive' }, 'hard', true],
  [{ capability: 'modified_four_wheel_drive' }, 'hard', false],
  [{ towing: 'camper' }, 'medium', false],
  [{ towing: 'camper' }, 'hard', true],
  [{ towing: 'caravan' }, 'easy', true],
  [{}, 'hard', false],
])('vehicle %j on a 4WD track rated %s has an unmet preference: %s', (vehicle, difficulty, expected) => {
  const [warning] = listLegWarnings([createStretch('Track', { surface: '4wd', difficulty })], { vehicle });
  expect(warning.code).toBe(expected ? 'preference_unmet' : 'four_wheel_drive');
});

test('positions a warning at the first road that it covers', () => {
  const stretches = [createStretch('Highway'), createStretch('Gravel Road', { surface: 'unsealed' })];
  expect(listLegWarnings(stretches, { avoid: ['unsealed'] })).toMatchObject([
    {
      routeDistanceM: 10_000,
      roads: [{ name: 'Gravel Road', routeDistanceM: 10_000, distanceM: 10_000 }],
      title: 'Can’t avoid 10.0 km of unsealed road',
      message: 'No other mapped road reaches your stops, so this route uses Gravel Road.',
    },
  ]);
});

test.each([
  ['2027-06-11', '2027-10-29', ['Track is closed from 11 June 2027 to 29 October 2027.']],
  ['2026-06-11', '2026-10-29', []],
])('a closure from %s to %s gives the messages %j', (start, end, expected) => {
  const hazards = [{ ...NO_HAZARD, closures: [{ start, end }] }];
  expect(listLegWarnings([createStretch('Track', { hazards })]).map(({ message }) => message)).toEqual(
    expected,
  );
});

test('stores a warning without its text, and formats the same text from its parameters', () => {
  const [warning] = listLegWarnings([createStretch('French Line', { surface: '4wd' })]);
  const stored = routeWarningSchema.parse(omitDerivedText(warning));
  expect(stored).not.toHaveProperty('message');
  expect(describeWarning(stored, CONTEXT)).toEqual(warning);
});

test.each([
  { code: 'caution', trackId: 'w1', title: 'Caution on Gorge Road', message: 'Reported on 1 May 2027.' },
  { code: 'bushfire', routeDistanceM: 5, roadName: 'Gorge Road', title: 'Bushfire', message: 'Leave now.' },
])('keeps the text of a $code warning that has no known parameters', (warning) => {
  expect(describeWarning(routeWarningSchema.parse(omitDerivedText(warning)), CONTEXT)).toEqual(warning);
});
