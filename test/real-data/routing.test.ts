import { toLatLon } from '@saltbush/core/geo/distance';
import { projectOntoStep } from '@saltbush/core/geo/line-steps';
import { getMapTable, requireMapVersion } from '@saltbush/server/map-data/versions';
import { listTurnRestrictions } from '@saltbush/server/routing/graph/repository';
import { listCostRatios } from '@saltbush/server/routing/testing/reference-search';
import { expectConsistentRoute } from '@saltbush/server/routing/testing/route-invariants';
import { createTestServer } from '@saltbush/server/testing/test-server';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addApprovedReport } from '../../dev/seed/conditions/approved-report';
import { getMapFixture } from '../support/map-fixture';

const SYDNEY = { lat: -33.8832, lon: 151.198 };
const CANBERRA = { lat: -35.2809, lon: 149.13 };
const MOUNT_CLEAR = { lat: -35.8649, lon: 149.0109 };
const COTTER_CAMPGROUND = { lat: -35.3259, lon: 148.9476 };
const PICCADILLY_CIRCUS = { lat: -35.362, lon: 148.802 };
const COTTER_FLAT = { lat: -35.649, lon: 148.8324 };
/** A stop or a cell border lies on a line that is simplified by 2 m, and both are rounded to a grid of about 1 m. */
const MAX_OFFSET_M = 3.5;
const AREAS = {
  'the ACT': [148.76, -35.93, 149.4, -35.12],
  'central Canberra': [149.1, -35.33, 149.2, -35.26],
  'Adelaide to Sydney': [138.5, -38.5, 151.5, -33.5],
};

let server;
let map;
let turnRestrictions;
beforeAll(async () => {
  server = await createTestServer(getMapFixture());
  map = await requireMapVersion(server.context);
  turnRestrictions = await listTurnRestrictions(server.context.database, map);
});
afterAll(() => server.close());

const postRoute = (stops, profile = 'onroad') =>
  server.sendRequest('POST', '/route', { body: { stops, profile } });

function sampleStops([west, south, east, north], stopCount, sampleCount) {
  const createDegrees = (min, max) =>
    fc.integer({ min: Math.round(min * 1e5), max: Math.round(max * 1e5) }).map((value) => value / 1e5);
  const stop = fc.record({ lat: createDegrees(south, north), lon: createDegrees(west, east) });
  return fc.sample(fc.array(stop, { minLength: stopCount, maxLength: stopCount }), {
    seed: 4,
    numRuns: sampleCount,
    unbiased: true,
  });
}

function measureOffsetM(position, line) {
  const point = toLatLon(position);
  return line.reduce(
    (minimumM, to, index) => Math.min(minimumM, projectOntoStep(point, line[index - 1] ?? to, to).offsetM),
    Infinity,
  );
}

/** The restrictions that a drive along `ways`, in order, breaks. */
function listIllegalTurns(ways) {
  return turnRestrictions.filter(({ tags, members }) => {
    if (tags.type !== 'restriction' || !tags.restriction) return false;
    const [[from], via, [to]] = ['from', 'via', 'to'].map((role) =>
      members.filter((member) => member.role === role),
    );
    const index = ways.findIndex(({ wayId }) => wayId === from?.ref);
    if (index < 0 || !via[0] || !to) return false;
    const viaWayIds = via.filter(({ type }) => type === 'way').map(({ ref }) => ref);
    const exit = ways[index + viaWayIds.length + 1];
    const passesVia =
      via[0].type === 'node'
        ? exit?.nodeIds.filter((nodeId) => ways[index].nodeIds.includes(nodeId)).join() === String(via[0].ref)
        : exit && viaWayIds.every((_wayId, offset) => viaWayIds.includes(ways[index + offset + 1].wayId));
    return passesVia && (exit.wayId === to.ref) === tags.restriction.startsWith('no_');
  });
}

/** The one-way roads of `ways`, other than rings, that are left before the node at which they are entered. */
function listWrongWayRoads(ways) {
  return ways.slice(1, -1).filter(({ oneway, nodeIds }, index) => {
    const entryIndex = nodeIds.findIndex((nodeId) => ways[index].nodeIds.includes(nodeId));
    return (
      oneway === 'yes' &&
      nodeIds[0] !== nodeIds.at(-1) &&
      entryIndex > nodeIds.findLastIndex((nodeId) => ways[index + 2].nodeIds.includes(nodeId))
    );
  });
}

/** Checks the response against the imported tables, independently of the routing graph. */
async function expectLegalRoute({ segments, legs, geometry: { coordinates } }, description) {
  const { rows: ways } = await sql`
    SELECT way_id, access, tags ->> 'oneway' AS oneway, to_json(node_ids) AS node_ids,
    ST_AsGeoJSON(geom)::json -> 'coordinates' AS line, ARRAY(
      SELECT ST_AsGeoJSON(geom)::json -> 'coordinates' FROM ${getMapTable(map, 'road_nodes')}
      WHERE node_id = ANY (node_ids) AND is_blocking
    ) AS gates
    FROM ${getMapTable(map, 'roads')} WHERE way_id = ANY (${segments.flatMap(({ wayIds }) => wayIds)}::bigint[])
  `.execute(server.context.database);
  const waysById = new Map(ways.map((way) => [way.wayId, way]));
  const waysByLeg = legs.map((_leg, legIndex) =>
    segments
      .flatMap((segment) => (segment.legIndex === legIndex ? segment.wayIds : []))
      .filter((wayId, index, wayIds) => wayId !== wayIds[index - 1])
      .map((wayId) => waysById.get(wayId)),
  );
  const stopPositions = [0, ...legs.map((leg) => leg.endIndex)].map((index) => coordinates[index]);
  const violations = {
    illegalTurns: waysByLeg.flatMap(listIllegalTurns),
    wrongWayRoads: waysByLeg.flatMap(listWrongWayRoads).map(({ wayId }) => wayId),
    privateWays: ways.filter(({ access }) => access === 'private'),
    misattributedSegments: segments.filter(({ startIndex, endIndex, wayIds }) =>
      wayIds.every(
        (wayId) =>
          measureOffsetM(coordinates[(startIndex + endIndex) >> 1], waysById.get(wayId).line) > MAX_OFFSET_M,
      ),
    ),
    // A route that ends or turns back at a gate is nearest to it at a stop.
    passedGates: ways
      .flatMap(({ gates }) => gates)
      .filter((gate) => {
        const offsetM = measureOffsetM(gate, coordinates);
        return (
          offsetM < 2.2 && stopPositions.every((position) => measureOffsetM(gate, [position]) > offsetM + 0.1)
        );
      }),
  };
  expect(violations, description).toEqual({
    illegalTurns: [],
    wrongWayRoads: [],
    privateWays: [],
    misattributedSegments: [],
    passedGates: [],
  });
}

async function getRoute(stops, profile) {
  const response = await postRoute(stops, profile);
  const description = JSON.stringify(stops);
  expect(response.statusCode, `${description} ${response.body.slice(0, 200)}`).toBe(200);
  const route = response.json();
  expectConsistentRoute(route, stops.length);
  await expectLegalRoute(route, description);
  return route;
}

test.each([
  ['Sydney to Mount Clear Campground', [SYDNEY, MOUNT_CLEAR], 354.6, 237],
  ['Canberra to Cotter Campground', [CANBERRA, COTTER_CAMPGROUND], 24, 23],
  ['Cotter Campground to Piccadilly Circus', [COTTER_CAMPGROUND, PICCADILLY_CIRCUS], 25.9, 30],
])('%s matches the reference distance and time', async (_name, stops, expectedKm, expectedMinutes) => {
  const route = await getRoute(stops);
  expect(Math.abs(route.distanceM / 1000 / expectedKm - 1)).toBeLessThan(0.05);
  expect(Math.abs(route.durationS / 60 / expectedMinutes - 1)).toBeLessThan(0.25);
});

test('offroad to Piccadilly Circus has over twice the unsealed distance, and an elevation profile', async () => {
  const stops = [COTTER_CAMPGROUND, PICCADILLY_CIRCUS];
  const [onroad, offroad] = [await getRoute(stops), await getRoute(stops, 'offroad')];
  expect(offroad.unsealedM).toBeGreaterThan(2 * onroad.unsealedM);
  expect(onroad.elevationProfile[0].elevationM).toBeCloseTo(470, -2);
  expect(onroad.elevationProfile.at(-1)).toEqual({
    distanceM: onroad.distanceM,
    elevationM: expect.closeTo(1240, -2),
  });
});

test('Cotter Flat ends on the public network, with stop_outside_road_network', async () => {
  const route = await getRoute([CANBERRA, COTTER_FLAT]);
  expect(Math.abs(route.distanceM / 68_100 - 1)).toBeLessThan(0.05);
  expect(route.warnings).toContainEqual(
    expect.objectContaining({
      code: 'stop_outside_road_network',
      stopIndex: 1,
      distanceM: expect.closeTo(7700, -3),
    }),
  );
});

describe.each(['onroad', 'offroad'])('%s', (profile) => {
  test.each(Object.entries(AREAS))(
    '170 random pairs in %s are routed on public roads, with no illegal turn or locked gate',
    async (_name, bbox) => {
      for (const stops of sampleStops(bbox, 2, 170)) await getRoute(stops, profile);
    },
    600_000,
  );

  test.each(Object.entries(AREAS))(
    '400 pairs in %s cost within 1 percent of an unpruned Dijkstra',
    async (_name, bbox) => {
      const ratios = await listCostRatios(map, ...sampleStops(bbox, 20, 2), { profile });
      expect(ratios.filter((ratio) => !(Math.abs(ratio - 1) <= 0.01))).toEqual([]);
    },
  );

  test('routes 50 random stops in the ACT', async () => {
    const [stops] = sampleStops(AREAS['the ACT'], 50, 1);
    expect((await getRoute(stops, profile)).distanceM).toBeGreaterThan(1_000_000);
  });
});

test.each([
  ['the Tasman Sea', { lat: -37, lon: 156 }],
  ['Hobart', { lat: -42.8821, lon: 147.3272 }],
  ['Lord Howe Island', { lat: -31.5553, lon: 159.0821 }],
])('rejects a stop at %s with a message that names it', async (label, stop) => {
  const response = await postRoute([SYDNEY, { ...stop, label }]);
  expect(response.statusCode).toBe(422);
  expect(response.json().message).toContain(`stop 2 (${label})`);
});

test('routes around a reported closure', async () => {
  await addApprovedReport(server.context, { trackName: 'Tuggeranong Parkway', condition: 'closed' });
  const route = await getRoute([
    { lat: -35.24, lon: 149.065 },
    { lat: -35.415, lon: 149.066 },
  ]);
  expect(route.segments.map(({ name }) => name)).not.toContain('Tuggeranong Parkway');
  expect(route.warnings[0]).toMatchObject({
    code: 'closure_avoided',
    message: expect.stringContaining('Tuggeranong Parkway'),
  });
});
