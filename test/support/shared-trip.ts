import { toLatLon } from '@saltbush/core/geo/distance';
import { listLineSteps } from '@saltbush/core/geo/line-steps';
import { createPlanOptions, createStop } from '@saltbush/core/routing/plan';
import { renderLandscape } from '../../dev/seed/community/illustrations/landscape';
import {
  createPlanWrite,
  createPointBatch,
  createProfileWrite,
  createTripWrite,
  createWaypointWrite,
  HAWKER,
} from './sync-records';

const SPEED_MPS = 15;
const STOPS = [
  createStop('home', HAWKER),
  createStop('poi', { lat: -31.526, lon: 138.604 }, 'Wilpena Pound Campground'),
  createStop('poi', { lat: -31.333, lon: 138.579 }, 'Brachina East Campground'),
];
const PHOTO_SCENES = [
  ['track', 'dawn'],
  ['creek', 'day'],
  ['camp', 'night'],
];

async function addApprovedPhoto(backend, account, fields, scene) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
  body.append('file', new Blob([await renderLandscape(scene)]));
  const response = await fetch(`${backend.url}/photos`, { method: 'POST', headers: account.headers, body });
  const { id, revision } = await response.json();
  const moderator = await backend.createAccount({ role: 'moderator' });
  await backend.sendRequest('POST', `/moderation/${id}`, {
    account: moderator,
    body: { decision: 'approve', revision },
  });
}

/** Stores and shares a trip from Home through the Flinders Ranges, with `drivenFraction` of its plan recorded. */
export async function createSharedTrip(
  backend,
  { drivenFraction = 0.8, positionAgeMs = 720_000, ...fields } = {},
) {
  const account = await backend.createAccount();
  const route = (
    await backend.sendRequest('POST', '/route', { body: { stops: STOPS, profile: 'offroad' } })
  ).json();
  const steps = listLineSteps(route.geometry.coordinates, route.distanceM);
  const drivenM = route.distanceM * drivenFraction;
  const points = steps
    .filter(({ startM }) => startM < drivenM)
    .map(({ from, startM }) => ({
      ...toLatLon(from),
      altM: 320 + startM / 350 + 40 * Math.sin(startM / 4_000),
      accuracyM: 5,
      speedMps: SPEED_MPS,
      t: Math.round(Date.now() - positionAgeMs - ((drivenM - startM) / SPEED_MPS) * 1000),
    }));
  const trip = createTripWrite({
    name: 'Flinders Ranges gorges',
    notes: 'Tyres down to 26 psi after Wilpena. Two nights at Brachina East, then home on Sunday.',
    state: 'recording',
    ...fields,
  });
  const locateAt = (fraction) => ({
    tripId: trip.id,
    ...toLatLon(steps.find(({ startM }) => startM >= route.distanceM * fraction).from),
  });
  const batch = createPointBatch(trip.id, points);
  const pushRecords = (body) => backend.sendRequest('POST', '/sync/push', { account, body });
  await pushRecords({
    profiles: [
      createProfileWrite(account, { displayName: 'Dusty Hilux', home: { ...HAWKER, label: 'Hawker' } }),
    ],
    trips: [trip],
    waypoints: [
      createWaypointWrite({ ...locateAt(0), name: 'Spare key' }),
      createWaypointWrite({ ...locateAt(0.3), name: 'Elder Range view', note: 'Best light before 8.' }),
      createWaypointWrite({ ...locateAt(0.72), name: 'Lunch by the creek' }),
    ],
    routePlans: [createPlanWrite(trip.id, { ...createPlanOptions(STOPS), route })],
    trackPoints: [batch],
  });
  // A trip's photos reach the moderation queue once it is shared.
  const { url } = (await backend.sendRequest('POST', `/trips/${trip.id}/share`, { account })).json();
  for (const [index, scene] of drivenFraction > 0 ? PHOTO_SCENES.entries() : []) {
    await addApprovedPhoto(backend, account, locateAt(0.15 + index * 0.16), scene);
  }
  return { url, account, trip, points, pushRecords };
}
