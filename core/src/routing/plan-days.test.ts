import { expect, test } from 'vitest';
import { listFuelStops } from './fuel';
import { findKeyServices } from './key-services';
import { createStop } from './plan';
import { getRemainingSchedule, listPlanDays, listStopNumbers, measureDaylightS } from './plan-days';
import { describeLegs, describeTotals, suggestTripName } from './plan-text';
import {
  createTrackStops,
  findMinCostInsertionIndex,
  findStopIndex,
  insertStop,
  refreshStopPositions,
  relocateStop,
  renameFormerHomes,
  reverseStops,
} from './stop-list';

const ADELAIDE = createStop('town', { lat: -34.93, lon: 138.6 }, 'Adelaide');
const MELROSE = createStop('town', { lat: -32.82, lon: 138.19 }, 'Melrose');
const HAWKER = createStop('town', { lat: -31.89, lon: 138.42 }, 'Hawker');
const BIRDSVILLE = createStop('town', { lat: -25.9, lon: 139.35 }, 'Birdsville');

const createLeg = (distanceKm, durationS = 0) => ({ distanceM: distanceKm * 1000, durationS, unsealedM: 0 });
const createStation = (km, fields) => ({
  name: `km ${km}`,
  category: 'fuel',
  routeDistanceM: km * 1000,
  offsetM: 0,
  ...fields,
});
const listNames = (services) => [...services].map(({ name }) => name);

test('divides a plan at its nights, with a rest day for each further night', () => {
  const stops = [ADELAIDE, MELROSE, { ...HAWKER, nightCount: 2 }, { ...BIRDSVILLE, nightCount: 2 }];
  const route = { legs: [createLeg(270), createLeg(120), createLeg(800)] };
  expect(listPlanDays({ stops, route, departureDate: '2028-02-28' })).toMatchObject([
    { date: '2028-02-28', endStopIndex: 2, distanceM: 390_000, isRestDay: false },
    { date: '2028-02-29', endStopIndex: 2, distanceM: 0, isRestDay: true },
    { date: '2028-03-01', startM: 390_000, endM: 1_190_000, isRestDay: false },
    { date: '2028-03-02', endStopIndex: 3, isRestDay: true },
  ]);
});

test('legs of 10 h and 4 h 30 min total 14 h 30 min, which exceeds the daylight in June', () => {
  const route = { legs: [createLeg(400, 36_020), createLeg(800, 16_220)] };
  const plan = { stops: [ADELAIDE, HAWKER, BIRDSVILLE], route, departureDate: null };
  const [day] = listPlanDays(plan);
  expect([...describeLegs(plan), describeTotals(day)].map((text) => text.split(' · ')[1])).toEqual([
    '10 h',
    '4 h 30 min',
    '14 h 30 min',
  ]);
  expect(measureDaylightS(plan.stops, day, '2027-06-21') / 3600).toBeCloseTo(10.1, 1);
});

test.each([
  [null, '2027-01-10', [0, 2, 3, 0]],
  ['2027-07-01', '2027-07-01', [0, 2, 3, 0]],
  ['2027-01-07', '2027-01-10', [0, 0, 2, 0]],
  ['2026-07-01', '2027-01-10', [0, 2, 3, 0]],
])(
  'on 10 January, departureDate %s is routed from %s with nights %j',
  (departureDate, expectedDate, expectedNights) => {
    const stops = [ADELAIDE, { ...MELROSE, nightCount: 2 }, { ...HAWKER, nightCount: 3 }, BIRDSVILLE];
    const schedule = getRemainingSchedule({ stops, departureDate }, '2027-01-10');
    expect(schedule.departureDate).toBe(expectedDate);
    expect(schedule.stops.map((stop) => stop.nightCount ?? 0)).toEqual(expectedNights);
  },
);

test('selects the last station in range that sells the fuel, and one for the return drive', () => {
  const services = [10, 300, 430, 800].map((km) =>
    createStation(km, km === 430 && { unsoldFuelTypes: ['diesel'] }),
  );
  const route = { distanceM: 900_000, legs: [createLeg(900)], services };
  const listFor = (fuelType, fuelRangeKm) =>
    listNames(listFuelStops([ADELAIDE, BIRDSVILLE], route, { fuelType, fuelRangeKm }));
  expect(listFor('petrol', 600)).toEqual(['km 430', 'km 800']);
  expect(listFor('diesel', 600)).toEqual(['km 300', 'km 800']);
  expect(listFor('diesel', 1200)).toEqual([]);
});

test('lists the last service before each long gap, and omits suburban services', () => {
  const services = [1, 3, 9, 20, 32, 180, 183].map((km) =>
    createStation(km, km === 183 && { offsetM: 4000 }),
  );
  expect(listNames(findKeyServices(services, 400_000).keys())).toEqual(['km 32', 'km 180']);
});

test('inserts where the detour is least, and never after the return to the start', () => {
  const findIndex = (stops, stop) => findMinCostInsertionIndex(stops, stop, { allowsAppending: true });
  expect(findIndex([ADELAIDE, BIRDSVILLE], MELROSE)).toBe(1);
  expect(findIndex([ADELAIDE, MELROSE], BIRDSVILLE)).toBe(2);
  expect(findIndex([HAWKER, MELROSE, HAWKER], BIRDSVILLE)).toBeLessThan(3);
});

test('a leg keeps its profile when it is divided or reversed, and a stop is not repeated beside itself', () => {
  const stops = [ADELAIDE, MELROSE, { ...BIRDSVILLE, profile: 'offroad' }];
  const listProfiles = (slots) => slots.map((stop) => stop.profile);
  expect(listProfiles(insertStop(stops, 2, HAWKER))).toEqual([undefined, undefined, 'offroad', 'offroad']);
  expect(listProfiles(reverseStops(stops))).toEqual([undefined, 'offroad', undefined]);
  expect(insertStop(stops, 2, MELROSE)).toBe(stops);
});

test('an edit finds its stop after an insertion, and keeps its nights and note', () => {
  const camp = { ...createStop('poi', HAWKER, 'Camp', 'n1'), nightCount: 2, note: 'Site 4' };
  const stops = insertStop([ADELAIDE, camp], 1, MELROSE);
  expect(relocateStop(stops, findStopIndex(stops, camp, 1), BIRDSVILLE)).toEqual([
    ADELAIDE,
    MELROSE,
    { ...BIRDSVILLE, nightCount: 2, note: 'Site 4' },
  ]);
});

test('"Current location" and "Home" move in a draft, and a saved Home is renamed', () => {
  const stops = [createStop('location', HAWKER), createStop('home', ADELAIDE)];
  expect(refreshStopPositions(stops, MELROSE, BIRDSVILLE)).toEqual([
    createStop('location', MELROSE),
    createStop('home', BIRDSVILLE),
  ]);
  const savedStops = renameFormerHomes(stops, BIRDSVILLE);
  expect(savedStops[1]).toMatchObject({ label: 'Former home', lat: ADELAIDE.lat });
  expect(refreshStopPositions(savedStops, HAWKER, BIRDSVILLE)).toBe(savedStops);
});

test('routes along a track from its nearer end, through unnumbered shaping points', () => {
  const stops = createTrackStops('Ridge Track', [BIRDSVILLE, HAWKER, MELROSE], {
    start: ADELAIDE,
    isReversible: true,
  });
  expect(stops[0]).toMatchObject({ label: 'Start of Ridge Track', lat: MELROSE.lat });
  expect(listStopNumbers(stops)).toEqual([1, null, 2]);
});

test('names a loop after its farthest place', () => {
  expect(suggestTripName([ADELAIDE, BIRDSVILLE, MELROSE, ADELAIDE])).toBe('Birdsville loop');
});
