import { expect, it } from 'vitest';
import { findClosureOnDate, formatDateRange, parseSeasonalAccess } from './seasonal-access';

const parseCondition = (value) => parseSeasonalAccess({ 'motor_vehicle:conditional': value });

it.each([
  ['no @ (Dec 01-Mar 15)', ['1 December to 15 March']],
  ['no@(1 December - 15 March)', ['1 December to 15 March']],
  ['private @ Jun-Oct', ['1 June to 31 October']],
  [
    'no @ (Jan; Jul 5); no @ (Sep 1-Sep 9)',
    ['1 January to 31 January', '5 July', '1 September to 9 September'],
  ],
])('parses %s', (value, expected) => {
  const { closures, unparsedConditions } = parseCondition(value);
  expect(closures.map(formatDateRange)).toEqual(expected);
  expect(unparsedConditions).toEqual([]);
});

it.each([
  'no @ wet',
  'no @ (22:00-06:00)',
  'no @ (Feb 30-Mar 1)',
  'no @ (2026 Jan 1-2026 Feb 1)',
  'permit @ (Jun-Oct)',
])('reports %s as unparsed', (value) => {
  expect(parseCondition(value)).toMatchObject({ closures: [], unparsedConditions: [value] });
});

it.each([
  ['2027-11-30', false],
  ['2027-12-01', true],
  ['2028-01-10', true],
  ['2028-03-15', true],
  ['2028-03-16', false],
])('a closure from 1 December to 15 March contains %s: %s', (date, expected) => {
  expect(Boolean(findClosureOnDate(parseCondition('no @ (Dec 01-Mar 15)').closures, date))).toBe(expected);
});

it.each([
  [{ 'locked:conditional': 'yes @ (Jun 15-Oct 31)' }, [{ start: '06-15', end: '10-31' }], []],
  [{ 'locked:conditional': 'yes @(floodwater)', opening_hours: '24/7' }, [], ['locked=yes @(floodwater)']],
  [{ opening_hours: 'Mo-Fr 08:00-18:00' }, [], ['open Mo-Fr 08:00-18:00']],
])('parses the restrictions of a gate with %j', (tags, closures, unparsedConditions) => {
  expect(parseSeasonalAccess({ barrier: 'gate', ...tags })).toMatchObject({ closures, unparsedConditions });
});
