import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, toLatLon } from '@saltbush/core/geo/distance';

const SEALED = { highway: 'primary', surface: 'asphalt' };
const GRAVEL = { highway: 'secondary', surface: 'gravel' };
const TRACK = { highway: 'track', surface: 'sand', access: 'yes' };
const STREET = { highway: 'residential', surface: 'asphalt' };
const ONE_WAY = { ...SEALED, oneway: 'yes' };
const LOCKED_GATE = { barrier: 'gate', locked: 'yes' };
const SUMMER_CLOSURE = { 'motor_vehicle:conditional': 'no @ (Dec 01-Mar 15)' };

export const FIXTURE_FEATURES = [];
let networkCount = 0;

/**
 * Adds a road network more than 200 km from every other. An element is `[points, tags, id?]`, where
 * `points` is "x,y x,y …" in kilometres. Returns a function that converts such points to stops.
 */
function defineNetwork(...elements) {
  const [originLon, originLat] = [114 + (networkCount % 5) * 8, -14 - Math.floor(networkCount / 5) * 5];
  networkCount++;
  const degreesPerKm = 1000 / METRES_PER_DEGREE;
  const parsePoints = (points) =>
    points.split(' ').map((point) => {
      const [x, y] = point.split(',').map(Number);
      return [
        originLon + (x * degreesPerKm) / Math.cos(originLat * RADIANS_PER_DEGREE),
        originLat + y * degreesPerKm,
      ];
    });
  for (const [points, tags, id] of elements) {
    const line = parsePoints(points);
    FIXTURE_FEATURES.push(line.length === 1 ? { id, tags, point: line[0] } : { id, tags, line });
  }
  return (points) => parsePoints(points).map(toLatLon);
}

/** A 20 km "Direct" road, between 2 km approaches, beside a "Detour" that is longer by twice `detourOffsetKm`. */
function defineAlternatives(directTags, detourTags, detourOffsetKm, ...elements) {
  return defineNetwork(
    ['-2,0 0,0', { ...SEALED, name: 'West' }],
    ['0,0 10,0 20,0', { ...directTags, name: 'Direct' }],
    [`0,0 0,${detourOffsetKm} 20,${detourOffsetKm} 20,0`, { ...detourTags, name: 'Detour' }],
    ['20,0 22,0', { ...SEALED, name: 'East' }],
    ...elements,
  );
}

/** Roads between 2 km approaches. The first is 20 km long, and each is 2 km longer than the one before. */
function createParallelRoads(tagsByName) {
  return [
    ['-2,0 0,0', { ...SEALED, name: 'West' }],
    ...Object.entries(tagsByName).map(([name, tags], y) => [
      y ? `0,0 0,${y} 10,${y} 20,${y} 20,0` : '0,0 20,0',
      { ...tags, name },
    ]),
    ['20,0 22,0', { ...SEALED, name: 'East' }],
  ];
}

/** 625 junctions north-east of `x`,0. A search keeps to the core only after it has crossed several hundred. */
function createTown(x) {
  const offsets = Array.from({ length: 25 }, (_value, index) => index / 10);
  const getTags = (offset) => ({
    highway: (offset * 10) % 2 ? 'residential' : 'secondary',
    surface: 'asphalt',
  });
  return offsets.flatMap((offset) => [
    [offsets.map((step) => `${x + step},${offset}`).join(' '), getTags(offset)],
    [offsets.map((step) => `${x + offset},${step}`).join(' '), getTags(offset)],
  ]);
}

export const NETWORKS = {
  trackDetour: defineAlternatives(SEALED, TRACK, 3),
  longTrackDetour: defineAlternatives(SEALED, TRACK, 9),
  trackShortcut: defineAlternatives(TRACK, SEALED, 90),
  gravelShortcut: defineAlternatives(GRAVEL, SEALED, 3),
  distantBitumen: defineAlternatives(GRAVEL, SEALED, 20),
  permitShortcut: defineAlternatives({ ...SEALED, access: 'private' }, { ...SEALED, access: 'permit' }, 3, [
    '0,0 0,-20 20,-20 20,0',
    { ...SEALED, name: 'Public' },
  ]),
  customerShortcut: defineAlternatives({ ...SEALED, access: 'destination' }, SEALED, 20),
  midwayGate: defineAlternatives(SEALED, SEALED, 5, ['10,0', LOCKED_GATE], ['0,5', { barrier: 'gate' }]),
  oneWay: defineAlternatives({ ...SEALED, oneway: 'yes' }, SEALED, 5, [
    '22,0 24,0',
    { ...SEALED, oneway: 'yes' },
  ]),
  seasonalRoad: defineAlternatives({ ...SEALED, ...SUMMER_CLOSURE }, SEALED, 5),
  seasonalGate: defineAlternatives(SEALED, SEALED, 5, ['10,0', { barrier: 'gate', ...SUMMER_CLOSURE }]),
  gateAtWayEnd: defineNetwork(
    ['0,0 10,0', { ...SEALED, name: 'Before' }],
    ['10,0', { barrier: 'gate', access: 'private' }],
    ['10,0 20,0', { ...SEALED, name: 'After' }],
    ['0,0 0,5 20,5 20,0', { ...SEALED, name: 'Detour' }],
    ['20,0 25,0', { ...GRAVEL, name: 'Approach' }],
    ['25,0', LOCKED_GATE],
    ['25,0 33,0', { highway: 'track', name: 'Fire Trail' }],
    ['0,0 -1,0 -3,0', { highway: 'track', name: 'Driveway' }],
    ['-1,0', { barrier: 'bollard' }],
  ),
  turnRestriction: defineNetwork(
    ['-5,0 -4,0 0,0 5,0', { ...SEALED, name: 'From' }, 1],
    ['-4,0', LOCKED_GATE],
    ['5,0', {}, 2],
    ['5,0 5,-5 5,-8', { ...SEALED, name: 'To' }, 3],
    ['5,0 8,0 8,-5 5,-5', { ...SEALED, name: 'Loop' }],
  ),
  desert: defineNetwork(
    ['0,0 40,0 86,0', { highway: 'primary', surface: 'gravel', name: 'Gravel Road', flood_prone: 'yes' }],
    [
      '0,0 0,-50 450,-50',
      { highway: 'track', surface: 'sand', name: 'Dune Line', 'access:conditional': 'no @ wet' },
    ],
    ['40,0', { ford: 'yes' }],
    ['10,0.2', { amenity: 'fuel', name: 'Roadhouse' }],
    ['60,1', { tourism: 'camp_site', name: 'Creek Camp', drinking_water: 'yes' }],
    ['70,0.1', { amenity: 'fuel', name: 'Mine Depot', access: 'private' }],
    ['80,20', { amenity: 'fuel', name: 'Distant Fuel' }],
  ),
  ferry: defineNetwork(
    ['0,0 5,0', { ...SEALED, name: 'Mainland' }],
    ['5,0 20,0', { route: 'ferry', motorcar: 'yes', duration: '00:45', name: 'Strait Ferry' }],
    ['20,0 25,0', { ...SEALED, name: 'Island' }],
  ),
  twoTowns: defineNetwork(
    ...createTown(-2.4),
    ['0,0 100,0', { ...SEALED, name: 'West' }],
    ['100,0 300,0', { ...GRAVEL, ...SUMMER_CLOSURE, name: 'Desert Road' }],
    ['100,0 100,-10 300,-10 300,0', TRACK],
    ['300,0 400,0', { ...SEALED, name: 'East' }],
    ...createTown(400),
    ['400,0 400,-1', { ...SEALED, oneway: 'yes', name: 'Dead End' }],
  ),
  reports: defineNetwork(
    ['-2,0 0,0', { ...SEALED, name: 'West' }],
    ['0,0 8,0', { ...GRAVEL, name: 'Gorge Road' }],
    ['8,0 10,0 20,0', { ...GRAVEL, name: 'Gorge Road' }],
    ['10,0 10,-3', { ...GRAVEL, name: 'Camp Road' }],
    ['0,0 0,5 20,5 20,0', { ...GRAVEL, name: 'Ridge Road' }],
    ['0,0 0,-10 20,-10 20,0', { ...GRAVEL, name: 'Plains Road' }],
    ['20,0 22,0', { ...SEALED, name: 'East' }],
  ),
  grades: defineNetwork(
    ...createParallelRoads({
      Hard: { ...TRACK, smoothness: 'horrible' },
      Unrated: { highway: 'track', access: 'yes' },
      Easy: { ...TRACK, surface: 'dirt', '4wd_only': 'recommended' },
      Gravel: GRAVEL,
      Bitumen: SEALED,
    }),
    ['22,0 27,0', { ...GRAVEL, name: 'Long Access' }],
    ['22,0 22,-60 29,-60 29,0', { ...SEALED, name: 'Loop' }],
    ['29,0 27,0', { ...GRAVEL, name: 'Short Access' }],
  ),
  signedLimits: defineNetwork(
    ...createParallelRoads({
      Underpass: { ...SEALED, maxheight: '2.5', maxweight: '2', trailer: 'no' },
      Bridge: { ...SEALED, maxweight: '3', caravan: 'no' },
      Highway: SEALED,
    }),
    ['22,0 23,0 25,0', { ...SEALED, name: 'Car Park Road' }],
    ['23,0', { barrier: 'height_restrictor', maxheight: '2.1' }],
  ),
  crossings: defineNetwork(
    ...createParallelRoads({
      Punt: { route: 'ferry', motorcar: 'yes', duration: '00:12' },
      Causeway: SEALED,
      'Permit Road': { ...SEALED, access: 'permit' },
      Highway: SEALED,
    }),
    ['10,1', { ford: 'yes' }],
  ),
  unnamedRoad: defineNetwork(
    ['-2,0 0,0', { ...SEALED, name: 'West' }],
    ['0,0 10,0 20,0', SEALED],
    ['10,0 15,1', { ...SEALED, name: 'Fork' }],
    ['9,-1 9,1', { ...SEALED, name: 'Overpass' }],
    ['0,0 0,5 20,5 20,0', { ...SEALED, name: 'Detour' }],
    ['20,0 22,0', { ...SEALED, name: 'East' }],
  ),
  dividedRoad: defineNetwork(
    ['0,0 5,0', { ...ONE_WAY, name: 'Eastbound' }, 11],
    ['5,0 9,0 9,-1 5,-1', { ...ONE_WAY, name: 'Turnaround' }, 12],
    ['5,-1 0,-1', { ...ONE_WAY, name: 'Westbound' }, 13],
    ['5,3 5,0', { ...SEALED, name: 'North' }],
    ['5,0 5,-0.5', { ...SEALED, name: 'Crossover' }, 14],
    ['5,-1 5,-0.5', { ...SEALED, name: 'Crossover' }, 15],
    ['5,-1 5,-4', { ...SEALED, name: 'South' }],
    ['5,-1', {}, 16],
  ),
  carriageways: defineAlternatives(ONE_WAY, SEALED, 5, [
    '20,0 19,-0.02 1,-0.02 0,0',
    { ...ONE_WAY, name: 'Direct' },
  ]),
  village: defineNetwork(
    ...createTown(-2.4),
    ['0,0 50,0 100,0 100.5,0 101,0', { ...SEALED, name: 'West' }],
    ['100,0 100,0.2 100.5,0.2 100.5,0', { ...STREET, name: 'Back Street' }],
    ['101,0 102,0', { ...STREET, name: 'Main Street' }],
    ['102,0 150,0 200,0', { ...SEALED, name: 'East' }],
    ['102,0 102,0.5', { ...STREET, name: 'Camp Lane' }],
    ['102,0.5', { tourism: 'camp_site', name: 'Village Camp' }],
    ['50,0 50,-20 150,-20 150,0', { ...SEALED, name: 'Bypass' }],
    ...createTown(200),
  ),
  splitterIsland: defineNetwork(
    ['-2,0 0,0 0.008,0 2,0', { ...SEALED, name: 'Main' }],
    ['0.004,-0.03 0,0 0.004,0.03', { ...ONE_WAY, name: 'Northbound' }],
    ['0.004,0.03 0.008,0 0.004,-0.03', { ...ONE_WAY, name: 'Southbound' }],
    ['0.004,0.03 0.004,2', { ...SEALED, name: 'North' }],
    ['0.004,-0.03 0.004,-2', { ...SEALED, name: 'South' }],
  ),
};

for (const [restriction, from, viaType, viaRefs, to] of [
  ['no_right_turn', 1, 'node', [2], 3],
  ['no_u_turn', 11, 'way', [14, 15], 13],
  ['only_straight_on', 12, 'node', [16], 13],
]) {
  FIXTURE_FEATURES.push({
    tags: { type: 'restriction', restriction },
    members: [
      { type: 'way', ref: from, role: 'from' },
      ...viaRefs.map((ref) => ({ type: viaType, ref, role: 'via' })),
      { type: 'way', ref: to, role: 'to' },
    ],
  });
}
