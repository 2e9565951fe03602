import { expect, it } from 'vitest';
import { parsePoiTags } from './tags';

it.each([
  ['https://parks.example.org/camp?site=1', 'https://parks.example.org/camp?site=1'],
  ['www.example.org', 'https://www.example.org'],
  [' http://example.org ; http://example.net', 'http://example.org'],
  ['javascript:alert(1)', null],
  ['JavaScript://example.org/%0Aalert(1)', null],
  ['java\nscript:alert(1)', null],
  ['data:text/html,<b>x</b>', null],
  ['ftp://example.org', null],
  ['ranger@example.org', null],
  ['ask at the pub', null],
])('reads website %j as %j', (website, expected) => {
  expect(parsePoiTags({ website }).website).toBe(expected);
});

it('leaves an absent or ambiguous facility unknown', () => {
  const { facilities, fuelTypes, hasFee } = parsePoiTags({
    dog: 'leashed',
    shower: 'no',
    drinking_water: 'seasonal',
  });
  expect({ facilities, fuelTypes, hasFee }).toEqual({
    facilities: { dogs: true, showers: false },
    fuelTypes: {},
    hasFee: null,
  });
});

it('reads an amount in the fee tag as the charge', () => {
  expect(parsePoiTags({ fee: '$15 per vehicle' })).toMatchObject({ hasFee: true, charge: '$15 per vehicle' });
});

it('expands the abbreviations in opening hours', () => {
  expect(parsePoiTags({ opening_hours: 'Mo-Fr 07:00-18:00; Su,PH off' }).openingHours).toBe(
    'Mon–Fri 07:00–18:00\nSun, public holidays closed',
  );
});
