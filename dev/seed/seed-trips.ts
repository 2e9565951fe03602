import type { LatLon, Position } from '@saltbush/core/api/common';
import type { TrackSample } from '@saltbush/core/api/trips';
import { measureDistanceM, toLatLon } from '@saltbush/core/geo/distance';
import { deriveId } from '@saltbush/core/sync/merge';
import { encodePoints } from '@saltbush/core/sync/point-codec';
import { toUntimedSample } from '@saltbush/core/trips/untimed-sample';
import { findOrCreateUser } from '@saltbush/server/auth/user-repository';
import type { StorageContext } from '@saltbush/server/context';
import { savePhoto } from '@saltbush/server/photos/service';
import { calculateRoute } from '@saltbush/server/routing/service';
import { pushChanges } from '@saltbush/server/sync/push';
import { renderLandscape } from './community/illustrations/landscape';
import { TEST_LOGINS } from './logins';
import type { HeightSampler } from './terrain/build-terrain';

const SPEED_MPS = 14;
const CREATED_AT = '2026-04-02T23:00:00.000Z';
const HAWKER = { lat: -31.8886, lon: 138.4206 };
const WILPENA = { lat: -31.526, lon: 138.604 };
const BRACHINA = { lat: -31.333, lon: 138.579 };
const BLINMAN = { lat: -31.094, lon: 138.678 };
const PARACHILNA = { lat: -31.132, lon: 138.396 };

// The trip's text is model-written.
const NOTES = `Park pass booked for two nights.
3 Apr 2026, 11:20 – Emus all along the road north of Rawnsley.
4 Apr 2026, 10:05 – Tyres down to 26 psi for the gorges.
4 Apr 2026, 17:40 – Rock-wallabies on the scree behind camp.`;
const DAYS = [
  { startsAt: '2026-04-03T00:00Z', stops: [HAWKER, WILPENA], scene: ['track', 'dawn'] },
  { startsAt: '2026-04-04T00:00Z', stops: [WILPENA, BRACHINA], scene: ['camp', 'night'] },
  { startsAt: '2026-04-05T00:00Z', stops: [BRACHINA, BLINMAN], scene: ['creek', 'day'] },
] as const;
const WAYPOINTS = [
  {
    lat: -31.613,
    lon: 138.652,
    name: 'Chace Range view',
    type: 'lookout',
    createdAt: '2026-04-03T00:50:00Z',
  },
  {
    ...BRACHINA,
    name: 'Site by the creek',
    type: 'camp',
    note: 'Flat and shady',
    createdAt: '2026-04-04T05:00:00Z',
  },
  {
    lat: -31.34,
    lon: 138.63,
    name: 'Rock hole',
    type: 'water',
    isPrivate: true,
    createdAt: '2026-04-04T06:00:00Z',
  },
];

/** Gives the test traveller a three-day trip with a line to follow. Repeating it adds nothing. */
export async function seedTrips(context: StorageContext, sampleHeight: HeightSampler): Promise<void> {
  const { id: ownerId } = await findOrCreateUser(context, TEST_LOGINS[0].email);
  const tripId = deriveId(ownerId, 'sample trip');
  const createWrite = (key: string, fields: object): object => ({
    ...{ id: deriveId(tripId, key), tripId, note: '', createdAt: CREATED_AT, updatedAt: CREATED_AT },
    ...{ deleted: false, baseRevision: null, ...fields },
  });
  const createBatch = (key: string, createdAt: string, points: TrackSample[]): object => ({
    ...{ segmentId: deriveId(tripId, key), tripId, firstSeq: 0, points: encodePoints(points) },
    createdAt: new Date(createdAt).toISOString(),
  });
  async function traceRoad(stops: readonly LatLon[]): Promise<TrackSample[]> {
    const routeJson = await calculateRoute(
      context,
      { stops: [...stops], profile: 'onroad' },
      new AbortController().signal,
    );
    const positions: Position[] = JSON.parse(String(routeJson)).geometry.coordinates;
    return positions
      .map(toLatLon)
      .map((point) => ({ ...toUntimedSample(point), altM: sampleHeight(point.lon, point.lat) }));
  }

  const trackPoints = [createBatch('line segment', CREATED_AT, await traceRoad([BLINMAN, PARACHILNA]))];
  for (const { startsAt, stops } of DAYS) {
    let timeMs = Date.parse(startsAt);
    const points = (await traceRoad(stops)).map((point, index, road) => ({
      ...point,
      t: (timeMs += (1000 * measureDistanceM(road[index - 1] ?? point, point)) / SPEED_MPS),
    }));
    trackPoints.push(createBatch(startsAt, startsAt, points));
  }
  const line = {
    name: 'Parachilna Gorge',
    note: 'For next time.',
    segmentIds: [deriveId(tripId, 'line segment')],
  };
  await pushChanges(context, ownerId, {
    trips: [createWrite('trip', { id: tripId, name: 'Hawker to Blinman', notes: NOTES, state: 'completed' })],
    tripLines: [createWrite('line', { ...line, isRemoved: false })],
    waypoints: WAYPOINTS.map((waypoint) => createWrite(waypoint.name, { ...waypoint, threeWords: null })),
    trackPoints,
  });
  for (const { startsAt, stops, scene } of DAYS) {
    const photo = {
      id: deriveId(tripId, scene),
      tripId,
      ...stops[1],
      takenAt: new Date(startsAt).toISOString(),
    };
    await savePhoto(context, ownerId, { ...photo, file: await renderLandscape(scene) });
  }
}
