import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../api/limits';
import { formatDmsCoordinates, formatGridReference, formatLocationText } from '../format/coordinates';
import { formatDecimalCoordinates } from '../format/units';
import { measureDistanceM } from '../geo/distance';
import { searchCoordinateText } from './coordinate-search';
import { parseFilterPhrase } from './filter-phrases';
import { splitWords } from './normalize';
import { parseHouseNumber } from './parse-query';
import { searchWaypoints } from './waypoint-search';

const MAPS_URL = 'https://www.google.com/maps';
const PLACE_PATH = '@-26.9012,134.2031,8z/data=!4m6!3m5!1s0x6a9a:0x1234!8m2!3d-25.9!4d139.35';

test.each([
  '-25.9, 139.35',
  ' ( −25.9   139.35 ) ',
  '-25.9,139.35',
  '-25,9; 139,35',
  '25.9S 139.35E',
  '25.9° south, 139.35° east',
  '139.35 E, 25.9 S',
  `S 25° 54.0' E 139° 21.0'`,
  'S25 54.000 E139 21.000',
  `25°54'00"S 139°21'00"E`,
  '25° 54′ 0″ S, 139° 21’ 0” E',
  '-25 54 00 139 21 00',
  '-25 54, 139 21',
  'Lat: -25.9 Long: 139.35',
  'geo:-25.9,139.35',
  '25,90000° S, 139,35000° E',
  `S25°54,0' E139°21,0'`,
  'we are at -25.9 139.35',
  'we are at 25,9 S 139,35 E.',
  'at 5 -25.9 139.35 2 cars',
  `Bogged, it's 25°54'00"S 139°21'00"E, send help`,
  'meet at S 25 54.0 E 139 21.0 3 cars',
  'Lat: -25.9 Long: 139.35 sent from my inReach',
  'Camp - -25.9000, 139.3500',
  'Camped at -25.9000, 139.3500 tonight.',
  `Camped at -25.9, 139.35 ${MAPS_URL}?q=-25.90004%2C139.35003`,
  `${MAPS_URL}/@-25.9,139.35,12z`,
  `${MAPS_URL}/search/-25.9,+139.35?entry=tts`,
  `${MAPS_URL}/place/Birdsville/${PLACE_PATH}!16s%2Fg%2F11k?entry=ttu`,
  `${MAPS_URL}/place/25%C2%B054'00.0%22S+139%C2%B021'00.0%22E/${PLACE_PATH}`,
  'https://maps.apple.com/?sll=-30.1,138.2&ll=-25.9,139.35&spn=0.05,0.08',
])('reads %s as -25.9, 139.35', (text) => {
  expect(searchCoordinateText(text).results).toMatchObject([{ lat: -25.9, lon: 139.35 }]);
});

test('reads a truncated place link as its pin or not at all', () => {
  const outcomes = new Set();
  for (let nameLength = 70; nameLength < 140; nameLength++) {
    const link = `${MAPS_URL}/place/${'a'.repeat(nameLength)}/${PLACE_PATH}?entry=ttu`;
    const { results, notice } = searchCoordinateText(link.slice(0, LIMITS.searchTextLength));
    outcomes.add(results[0]?.name ?? notice.code);
  }
  expect([...outcomes]).toEqual(['-25.90000, 139.35000', 'invalid_coordinates']);
});

test.each([
  '2/33',
  '2/33 e',
  '12-14',
  '2913',
  '80 mile beach',
  '33 west st',
  '7 east',
  '',
  'site 12-14 120 main st',
  '20 s 140 e st',
])('does not read "%s" as coordinates', (text) => {
  expect(searchCoordinateText(text)).toBeNull();
});

test('parses every coordinate format that the app outputs', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: -43.9, max: -9.1, noNaN: true }),
    lon: fc.double({ min: 112.1, max: 153.9, noNaN: true }),
  });
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      for (const text of [
        formatDecimalCoordinates(point),
        formatDmsCoordinates(point).join(' '),
        formatGridReference(point),
        formatLocationText('Camp 2', point, 'one.two.six'),
      ]) {
        expect(measureDistanceM(searchCoordinateText(text).results[0], point)).toBeLessThan(2.3);
      }
    }),
    { seed: 1, numRuns: 500, examples: [[{ lat: -25.9999999, lon: 139.3333333 }]] },
  );
});

test.each([
  ['139.35, -25.9', 'outside_australia', '-25.90000, 139.35000'],
  ['25.9, 139.35', 'outside_australia', '-25.90000, 139.35000'],
  ['25.9 N 139.35 W', 'outside_australia', '-25.90000, 139.35000'],
  ['51.5, -0.12', 'outside_australia', undefined],
  ['S 25 74.0 E 139 21.0', 'invalid_coordinates', undefined],
  ['25.9 S 139.35 S', 'invalid_coordinates', undefined],
  ['693000 6093000', 'invalid_coordinates', undefined],
  ['55J 693000 6093000', 'invalid_coordinates', undefined],
  ['55H 693000 6093000 to 55H 699000 6099000', 'invalid_coordinates', undefined],
  ['from -34.9 138.6 to -25.9 139.35', 'invalid_coordinates', undefined],
  ['-95, 200', 'invalid_coordinates', undefined],
  ['From -34.92, 138.60 to -25.90, 139.35', 'invalid_coordinates', undefined],
  [`${MAPS_URL}/dir/-34.92,138.60/Birdsville`, 'invalid_coordinates', undefined],
  [`${MAPS_URL}/search/fuel/@-30.41,138.97,6z`, 'invalid_coordinates', undefined],
  [
    `${MAPS_URL}/place/Marree/data=!4m14!1m7!3m6!1s0x1:0x2!8m2!3d-25.9!4d139.35!3m5`,
    'invalid_coordinates',
    undefined,
  ],
])('gives no result for %s, with notice %s', (text, code, suggestion) => {
  const { results, notice } = searchCoordinateText(text);
  expect({ results, code: notice.code, suggestion: notice.suggestion }).toEqual({
    results: [],
    code,
    suggestion,
  });
});

test.each([
  ['33 Example St', '33'],
  ['Unit 2, 33 Example St', '33'],
  ['unit 2/33 Example St', '33'],
  ['U2 33a Example St', '33A'],
  ['2 / 33 Example St', '33'],
  ['Level 3, Suite 12, 33 - 35 Example St', '33-35'],
  ['Flat B, 33 Example St', '33'],
  ['"Lot 33, Example St', '33'],
])('reads the house number of %s', (text, houseNumber) => {
  expect(parseHouseNumber(text)).toEqual({ houseNumber, streetText: 'Example St' });
});

test.each([
  ['shady', ['first', 'second']],
  ['shady ck', ['first']],
  ['sahdy', ['first', 'second']],
  ['apple.river.stone', ['second']],
  ['%', []],
])('finds waypoints for %s', (text, expectedIds) => {
  const waypoints = [
    {
      id: 'second',
      name: 'Lunch stop',
      note: 'Flat and shady',
      threeWords: 'apple.river.stone',
      lat: -31,
      lon: 138,
    },
    { id: 'first', name: 'Shady Creek', note: '', threeWords: null, lat: -31, lon: 138 },
  ];
  expect(searchWaypoints(waypoints, text, { origin: null }).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  '55H 693000 6093000',
  '55 h 0693000, 6093000',
  '55S 693000mE 6093000mN',
  'MGA55 693000 6093000',
  'MGA2020 Zone 55, E 693000 N 6093000',
  '693000E 6093000N zone 55',
  'we are at 55H 693000 6093000, 2 cars',
])('reads the grid reference %s to within 1 m of the EPSG:7855 position', (text) => {
  expect(
    measureDistanceM(searchCoordinateText(text).results[0], { lat: -35.287573, lon: 149.12232 }),
  ).toBeLessThan(1);
});

test.each([
  ['free camping', 'camping', ['free']],
  ['Freecamps', 'camps', ['free']],
  ['dog-friendly camp', 'camp', ['dogs']],
  ['Where is a free camp that takes my dog and my van?', 'camp', ['free', 'dogs', 'caravans']],
  ['pet friendly caravan park with hot showers', 'caravan park', ['dogs', 'showers']],
  [
    'caravan friendly camping with toilets & water in namadgi',
    'camping in namadgi',
    ['toilets', 'water', 'caravans'],
  ],
  ['cooma diesel', 'cooma fuel', ['diesel']],
  ['free showers', 'showers', ['free']],
  ['4 star campsites', 'campsites', ['topRated']],
])('reads "%s" as "%s" with filters %j', (text, remainder, filters) => {
  expect(parseFilterPhrase(splitWords(text))).toEqual({ words: remainder.split(' '), filters });
});

test.each([
  'toilets',
  'caravan park',
  'drinking water',
  'nearest water',
  'dog rock campground',
  'freemans camp',
  'free',
])('reads no filter in "%s"', (text) => expect(parseFilterPhrase(splitWords(text))).toBeNull());
