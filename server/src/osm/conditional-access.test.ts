import { classifyAccess, isBlockingBarrier } from '@saltbush/core/roads/access';
import { findClosureOnDate, formatDateRange } from '@saltbush/core/roads/seasonal-access';
import { expect, it } from 'vitest';
import { getOpenSeasonTags, parseSeasonalAccess } from './conditional-access';

const NOW = new Date(2027, 0, 8);
const parseCondition = (value) => parseSeasonalAccess({ 'motor_vehicle:conditional': value }, NOW);

it.each([
  ['no @ (Dec 01-Mar 15)', ['1 December to 15 March']],
  ['no@(1 December - 15 March)', ['1 December to 15 March']],
  ['no @ (June 1st–Sept 30th)', ['1 June to 30 September']],
  ['private @ Jun-Oct', ['1 June to 31 October']],
  ['no @ (Jun 15-30)', ['15 June to 30 June']],
  ['no @ (Dec-Feb)', ['1 December to 29 February']],
  ['no @ (Dec 1-Feb 29)', ['1 December to 29 February']],
  ['no @ (Nov-Apr 00:00-24:00)', ['1 November to 30 April']],
  ['no @ (2027 Jun 11-2027 Oct 29)', ['11 June 2027 to 29 October 2027']],
  ['no @ (11 Dec 2026-29 Oct 2028)', ['11 December 2026 to 29 October 2028']],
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
  'no @ (sunset-sunrise)',
  'no @ (Sa,Su)',
  'no @ PH',
  'no @ (Jan,Feb 22:00-06:00)',
  'no @ (Feb 30-Mar 1)',
  'no',
  'permit @ (Jun-Oct)',
])('reports %s as unparsed', (value) => {
  expect(parseCondition(value)).toMatchObject({ closures: [], unparsedConditions: [value] });
});

it('keeps the dates of a condition that is only partly dates', () => {
  expect(parseCondition('no @ (Jun-Oct; wet)')).toMatchObject({
    closures: [{ start: '06-01', end: '10-31' }],
    unparsedConditions: ['no @ (Jun-Oct; wet)'],
  });
});

it('drops a closure that ended before the import', () => {
  expect(parseCondition('no @ (2026 Jan 1-2026 Feb 1)')).toBeNull();
});

it.each([
  ['Dec 01-Mar 15', ['2027-12-01', '2028-01-10', '2050-03-15'], ['2027-11-30', '2028-03-16']],
  ['2027 Jun 11-2027 Oct 29', ['2027-06-11', '2027-10-29'], ['2027-06-10', '2027-10-30', '2028-07-01']],
  ['Jun Mo[2] +3 days-Oct 31', ['2027-06-17', '2028-06-15', '2028-10-31'], ['2027-06-16', '2028-06-14']],
])('no @ (%s) is closed on %j and open on %j', (condition, closedDates, openDates) => {
  const { closures } = parseCondition(`no @ (${condition})`);
  expect([...closedDates, ...openDates].filter((date) => findClosureOnDate(closures, date))).toEqual(
    closedDates,
  );
});

it.each([
  [
    { motor_vehicle: 'no', 'motor_vehicle:conditional': 'yes @ (Nov-May)' },
    'public',
    ['1 June to 31 October'],
  ],
  [{ access: 'private', 'motorcar:conditional': 'permit @ (Nov-May)' }, 'permit', ['1 June to 31 October']],
  [
    { access: 'no', 'access:conditional': 'yes @ (Nov-May); no @ (Jan)' },
    'public',
    ['1 January to 31 January', '1 June to 31 October'],
  ],
  [{ motor_vehicle: 'no', 'access:conditional': 'yes @ (Nov-May)' }, 'private', []],
  [{ motor_vehicle: 'no', 'motor_vehicle:conditional': 'yes @ dry' }, 'private', []],
  [{ motor_vehicle: 'no', 'motor_vehicle:conditional': 'yes @ (2026 Jan-2026 May)' }, 'private', []],
])('a road with %j is %s, and closed %j', (tags, expectedAccess, expectedClosures) => {
  expect(classifyAccess(getOpenSeasonTags(tags, NOW))).toBe(expectedAccess);
  expect(parseSeasonalAccess(tags, NOW).closures.map(formatDateRange)).toEqual(expectedClosures);
});

it.each([
  [{ 'locked:conditional': 'yes @ (Jun 15-Oct 31)' }, [{ start: '06-15', end: '10-31' }], []],
  [{ locked: 'yes', 'locked:conditional': 'no @ (Nov-May)' }, [{ start: '06-01', end: '10-31' }], []],
  [{ opening_hours: 'Nov-May' }, [{ start: '06-01', end: '10-31' }], []],
  [{ 'locked:conditional': 'yes @(floodwater)', opening_hours: '24/7' }, [], ['locked=yes @(floodwater)']],
  [{ opening_hours: 'Mo-Fr 08:00-18:00' }, [], ['open Mo-Fr 08:00-18:00']],
])('a gate with %j is passable, except on %j', (gateTags, closures, unparsedConditions) => {
  const tags = { barrier: 'gate', ...gateTags };
  expect(isBlockingBarrier(getOpenSeasonTags(tags, NOW))).toBe(false);
  expect(parseSeasonalAccess(tags, NOW)).toMatchObject({ closures, unparsedConditions });
});

it.each([
  ['2027', '2027-01-01', '2027-12-31'],
  ['2027-2028', '2027-01-01', '2028-12-31'],
  ['2027-06-11 - 2027-10-29', '2027-06-11', '2027-10-29'],
  ['15-30 June', '06-15', '06-30'],
  ['15th-30th Jun 2027', '2027-06-15', '2027-06-30'],
])('no @ (%s) closes a road from %s to %s', (condition, start, end) => {
  const tags = { 'motor_vehicle:conditional': `no @ (${condition})` };
  expect(parseSeasonalAccess(tags, new Date(2027, 0, 8)).closures).toEqual([{ start, end }]);
});
