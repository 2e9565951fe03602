import { expect, test } from 'vitest';
import { offsetPoint, toPosition } from '../geo/distance';
import { applyPoiEdits } from '../pois/edits';
import { updateRouteServices } from './saved-services';

const getPoint = (northM, eastM = 0) =>
  offsetPoint(offsetPoint({ lat: -31, lon: 138 }, northM, 0), eastM, 90);
const createStation = (position) =>
  applyPoiEdits({ id: 'u1', mapped: null, edits: [{ kind: 'fuel', changes: { name: 'Bowser', position } }] });
const listPassesKm = (services) =>
  services.map(({ routeDistanceM, offsetM }) =>
    [routeDistanceM, offsetM].map((metres) => Math.round(metres / 1000)),
  );

/** 40 km north and back along the same road. */
const ROUTE = {
  geometry: { coordinates: [0, 20_000, 40_000, 20_000, 0].map((northM) => toPosition(getPoint(northM))) },
  segments: [0, 2].map((startIndex) => ({ startIndex, endIndex: startIndex + 2, distanceM: 40_000 })),
  services: [],
};

test('lists an added station once for each pass within 5 km', () => {
  expect(listPassesKm(updateRouteServices(ROUTE, [createStation(getPoint(10_000, 2_000))]))).toEqual([
    [10, 2],
    [70, 2],
  ]);
  expect(updateRouteServices(ROUTE, [createStation(getPoint(10_000, 5_200))])).toEqual([]);
});

test('recalculates routeDistanceM and offsetM of a moved station', () => {
  const services = updateRouteServices(ROUTE, [createStation(getPoint(10_000))]);
  expect(
    listPassesKm(updateRouteServices({ ...ROUTE, services }, [createStation(getPoint(13_000, 3_000))])),
  ).toEqual([
    [13, 3],
    [67, 3],
  ]);
});
