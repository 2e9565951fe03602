import polyline from '@mapbox/polyline';
import { measureLengthM } from '@saltbush/core/geo/line-steps';
import { classifyRoad } from '@saltbush/core/roads/classify';
import { beforeAll, expect, test } from 'vitest';
import { buildSampleMap } from './build-map';
import { findMinimum, measureKm } from './plane';
import { readSeedData } from './seed-data';

let data;
let map;
let roads;

beforeAll(async () => {
  data = await readSeedData();
  map = await buildSampleMap(data);
  roads = map.lines.filter(({ tags }) => classifyRoad(tags, false));
});

const findPosition = (name) => map.points.find(({ tags }) => tags.name === name).position;
const listRoadPositions = (name) => [
  ...new Set(roads.filter(({ tags }) => tags.name === name).flatMap(({ positions }) => positions)),
];
const countRecords = (records, kinds) => records.filter(({ kind }) => kinds.includes(kind)).length;

test('every road and ferry is connected to Hawker', () => {
  const roadsByVertex = new Map();
  for (const road of roads) {
    for (const key of road.positions.map(String))
      roadsByVertex.set(key, [...(roadsByVertex.get(key) ?? []), road]);
  }
  const reachedRoads = new Set(roadsByVertex.get(String(findPosition('Hawker'))));
  for (const road of reachedRoads) {
    for (const position of road.positions)
      roadsByVertex.get(String(position)).forEach((other) => reachedRoads.add(other));
  }
  expect(
    roads.filter((road) => !reachedRoads.has(road)).map(({ tags, positions }) => tags.name ?? positions[0]),
  ).toEqual([]);
});

test('the data files contain at least 60 long-distance tracks and 300 POIs', () => {
  expect(
    countRecords(data.lines, ['gravelHighways', 'gravelRoads', 'desertTracks', 'tracks']),
  ).toBeGreaterThanOrEqual(60);
  expect(
    countRecords(data.points, ['fuel', 'campsites', 'caravanParks', 'lookouts']) +
      countRecords(data.areas, ['nationalParks']),
  ).toBeGreaterThanOrEqual(300);
});

test.each([
  ['Stuart Highway', 2720],
  ['Eyre Highway', 1664],
  ['Birdsville Track', 517],
  ['Oodnadatta Track', 617],
  ['Strzelecki Track', 472],
  ['Gibb River Road', 660],
  ['Tanami Road', 1035],
  ['Flinders Ranges Way', 209],
])('%s is within 10 percent of its real length of %i km', (name, expectedKm) => {
  const lengthKm = measureLengthM(listRoadPositions(name)) / 1000;
  expect(Math.abs(lengthKm / expectedKm - 1)).toBeLessThan(0.1);
});

test.each(['Hawker', 'Quorn', 'Blinman', 'Melrose', 'Wilmington'])(
  '%s has at least 3 campsites within 30 km',
  (name) => {
    const town = findPosition(name);
    const campsites = map.points.filter(
      ({ tags, position }) => tags.tourism === 'camp_site' && measureKm(town, position) < 30,
    );
    expect(campsites.length).toBeGreaterThanOrEqual(3);
  },
);

test('every lake label lies inside a lake outline', () => {
  const labels = data.points.filter(({ kind }) => kind === 'lakes' || kind === 'saltLakes');
  expect(labels.filter(({ name }) => !map.lines.some(({ tags }) => tags.name === name))).toEqual([]);
});

test.each([
  ['St Mary Peak', 1171],
  ['Mount Remarkable', 961],
  ['Hawker', 315],
  ['Adelaide', 50],
])('the terrain at %s is within 50 m of %i m', (name, expectedM) => {
  expect(Math.abs(map.sampleHeight(...findPosition(name)) - expectedM)).toBeLessThan(50);
});

test('demo-drive.json follows the roads from Hawker to Wilpena Pound Campground', async () => {
  const highway = listRoadPositions('Flinders Ranges Way');
  const [startIndex, endIndex] = [findPosition('Hawker'), listRoadPositions('Wilpena Road')[0]].map(
    (target) => highway.indexOf(findMinimum(highway, (position) => measureKm(position, target))),
  );
  const accessRoad = listRoadPositions('Wilpena Road').filter(
    (position) => measureKm(position, findPosition('Wilpena')) < 10,
  );
  const coordinates = [...highway.slice(startIndex, endIndex), ...accessRoad];
  const geometry = { polylines: [polyline.fromGeoJSON({ type: 'LineString', coordinates })] };
  await expect(`${JSON.stringify(geometry, null, 2)}\n`).toMatchFileSnapshot('demo-drive.json');
});
