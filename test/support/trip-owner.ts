import { offsetPoint } from '@saltbush/core/geo/distance';
import { projectOntoStep } from '@saltbush/core/geo/line-steps';
import { decodeTracks } from '@saltbush/core/sharing/shared-trip';
import { expect } from 'vitest';
import { createProfileWrite, createTripWrite, HAWKER } from './sync-records';

/** Outside every privacy zone of HAWKER. */
export const FAR_POINT = offsetPoint(HAWKER, 30_000, 90);

/** The distance from `point` to the nearest part of any drawn line. */
export function measureClearanceM(sharedTrip, point) {
  const offsetsM = decodeTracks(sharedTrip).flatMap((line) =>
    line.slice(1).map((to, index) => projectOntoStep(point, line[index], to).offsetM),
  );
  return Math.min(...offsetsM);
}

/** A new account with one synced trip, and the requests that its owner makes. */
export async function createTripOwner(server, tripFields) {
  const account = await server.createAccount();
  const trip = createTripWrite(tripFields);
  const sendRequest = async (method, path, body) =>
    (await server.sendRequest(method, path, { account, body })).json();
  const readJson = (path) => sendRequest('GET', path);

  async function pushRecords(body) {
    const { results } = await sendRequest('POST', '/sync/push', body);
    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  }

  async function setHome(point) {
    const home = point && { ...point, label: 'Home' };
    const baseRevision = (await readJson('/sync/pull')).profiles[0]?.revision ?? null;
    await pushRecords({
      profiles: [createProfileWrite(account, { home, baseRevision, updatedAt: new Date().toISOString() })],
    });
  }

  /** Resolves to the path that viewers request. */
  async function shareTrip(body, tripId = trip.id) {
    return `/shared/${(await sendRequest('POST', `/trips/${tripId}/share`, body)).token}`;
  }

  await pushRecords({ trips: [trip] });
  return { account, trip, readJson, pushRecords, setHome, shareTrip };
}
