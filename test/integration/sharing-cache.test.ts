import { offsetPoint } from '@saltbush/core/geo/distance';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startSyncServer } from '../support/sync-devices';
import { createPointBatch, createPoints, HAWKER } from '../support/sync-records';
import { createTripOwner, measureClearanceM } from '../support/trip-owner';

let server;
let owner;
let trip;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createTripOwner(server, { state: 'recording' });
  ({ trip } = owner);
});

const viewTrip = async (path) => (await server.sendRequest('GET', path)).json();

test('builds a view once for 20 viewers, and reads only the last block after new points', async () => {
  const batch = createPointBatch(trip.id, createPoints(4_500));
  await owner.pushRecords({ trackPoints: [batch] });
  const path = await owner.shareTrip();
  await viewTrip(path);
  const { segmentId } = batch;
  await owner.pushRecords({
    trackPoints: [createPointBatch(trip.id, createPoints(10, 4_500), { segmentId, firstSeq: 4_500 })],
  });
  const querySpy = vi.spyOn(server.context.pool.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  const views = await Promise.all(Array.from({ length: 20 }, () => viewTrip(path)));
  expect(new Set(views.map(({ statistics }) => statistics.pointCount))).toEqual(new Set([4_510]));
  const countQueries = (text) => querySpy.mock.calls.filter(([statement]) => statement.includes(text)).length;
  expect([countQueries('from "waypoints"'), countQueries('"track_blocks".*')]).toEqual([1, 1]);
});

test('serves no cached view or block after a changed option or a new zone', async () => {
  const laterHome = offsetPoint(HAWKER, 20_000, 0);
  await owner.pushRecords({ trackPoints: [createPointBatch(trip.id, createPoints(1_900))] });
  const path = await owner.shareTrip();
  const listHiddenFlags = async () => {
    const view = await viewTrip(path);
    return [HAWKER, laterHome].map((point) => measureClearanceM(view, point) > 999);
  };
  expect(await listHiddenFlags()).toEqual([false, false]);
  await owner.shareTrip({ hideStart: true });
  expect(await listHiddenFlags()).toEqual([true, false]);
  await owner.setHome(laterHome);
  expect(await listHiddenFlags()).toEqual([true, true]);
});

test('returns 304 until the trip changes, and 404 to a malformed token', async () => {
  const path = await owner.shareTrip();
  const headers = { 'if-none-match': (await server.sendRequest('GET', path)).headers.etag };
  expect((await server.sendRequest('GET', path, { headers })).statusCode).toBe(304);
  await owner.pushRecords({ trackPoints: [createPointBatch(trip.id, createPoints(2))] });
  expect((await server.sendRequest('GET', path, { headers })).statusCode).toBe(200);
  expect(await viewTrip('/shared/a%00b')).toEqual({
    code: 'trip_not_shared',
    message: 'Trip no longer shared',
  });
});
