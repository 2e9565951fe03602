import { expect, test } from 'vitest';
import { exceedsLimits, parseVehicleLimits } from './vehicle-limits';

test.each([
  ['4.2', 4.2],
  ['4,2 m', 4.2],
  ['2.1 Metres', 2.1],
  ['2200mm', 2.2],
  [`13'6"`, 4.11],
  ['4.6;3.9', 3.9],
  ['default', undefined],
  ['0', undefined],
])('maxheight=%s is %s m', (maxheight, expected) => {
  expect(parseVehicleLimits({ maxheight })?.maxHeightM).toBe(expected);
});

test.each([
  ['4.5', 4_500],
  ['3t', 3_000],
  ['5 tonnes', 5_000],
  ['4,500 kg', 4_500],
  ['none', undefined],
])('maxweight=%s is %s kg', (maxweight, expected) => {
  expect(parseVehicleLimits({ maxweight })?.maxWeightKg).toBe(expected);
});

test.each([
  [{ maxheight: '3' }, { heightM: 3 }, false],
  [{ maxheight: '4', 'maxheight:physical': '3' }, { heightM: 3.1 }, true],
  [{ maxweightrating: '4.5' }, { weightKg: 6_000 }, true],
  [{ maxheight: '2', maxweight: '2', trailer: 'no' }, {}, false],
  [{ trailer: 'no' }, { towing: 'camper' }, true],
  [{ trailer: 'no' }, { towing: 'caravan' }, true],
  [{ caravan: 'no' }, { towing: 'camper' }, false],
  [{ caravan: 'no' }, { towing: 'caravan' }, true],
])('limits %j are exceeded by %j: %s', (tags, vehicle, expected) => {
  expect(exceedsLimits(parseVehicleLimits(tags), vehicle)).toBe(expected);
});
