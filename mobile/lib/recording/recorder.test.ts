import { getLiveStatistics } from '@saltbush/core/recording/live-track';
import { createDrive, createFix } from '@saltbush/core/testing/gps-simulation';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createRecordingDevice } from '../../testing/recording-device';
import { getTimestamp } from '../runtime/runtime';
import { createTrip, listTrips, readTrip } from '../trips/repository';
import { listSegments, readTrackSummary } from '../trips/track-repository';
import { deleteTrip } from './delete-trip';
import { getRecorder } from './recorder';
import { computeLiveStatistics } from './recording-session';
import { moveActiveRecording } from './repository';
import { startRecordingMonitor } from './startup';

async function startRecording(fixCount) {
  const device = createRecordingDevice();
  await device.recorder.startRecording();
  await device.deliverFixes(createDrive(0, fixCount));
  const { database } = device.runtime;
  const { tripId } = device.recorder.store.getState();
  const listPointCounts = async (id = tripId) =>
    (await listSegments(database, id)).map((segment) => segment.pointCount);
  return { ...device, database, tripId, listPointCounts };
}

function setPointCount(database, pointCount) {
  return database.runStatement(
    `UPDATE recordingSegments SET pointCount = ?, statisticsJson = json_set(statisticsJson, '$.pointCount', ?)`,
    [pointCount, pointCount],
  );
}

function createSession(runtime) {
  const user = {
    id: randomUUID(),
    displayName: 'Traveller',
    email: `${randomUUID()}@example.com`,
    homeTown: null,
    vehicle: null,
    role: 'traveller',
    createdAt: getTimestamp(runtime),
  };
  return { token: randomUUID(), user };
}

test('keeps all 500 points when the process is killed, and resumes in a new segment', async () => {
  const device = await startRecording(500);
  const runtime = device.restart();
  await getRecorder(runtime).restoreRecording();
  expect(device.updates.startCount).toBe(2);
  await device.deliverFixes(createDrive(510, 10), runtime);
  expect(await device.listPointCounts()).toEqual([500, 10]);
  expect(getLiveStatistics(getRecorder(runtime).store.getState().track).distanceM).toBeCloseTo(508 * 20, 0);
});

test('leaves the trip completed when the process is killed immediately after Stop', async () => {
  const device = await startRecording(10);
  await device.recorder.stopRecording();
  device.updates.isRunning = true;
  const runtime = device.restart();
  await device.deliverFixes(createDrive(10, 3), runtime);
  expect(await readTrip(runtime.database, device.tripId)).toMatchObject({ state: 'completed' });
  expect(await device.listPointCounts()).toEqual([10]);
  expect(device.updates.isRunning).toBe(false);
});

test('neither draws nor counts 40 km driven while paused', async () => {
  const { recorder, deliverFixes, database, tripId, updates } = await startRecording(11);
  await recorder.pauseRecording();
  expect([updates.isRunning, (await readTrip(database, tripId)).state]).toEqual([false, 'paused']);
  await deliverFixes(createDrive(1_990, 10));
  await recorder.resumeRecording();
  await deliverFixes(createDrive(2_010, 11));
  const { statistics, lines } = await readTrackSummary(database, tripId);
  expect(statistics).toMatchObject({ distanceM: expect.closeTo(400, 0), durationS: 20 });
  expect(lines).toHaveLength(2);
  expect(recorder.store.getState().track).toMatchObject({ lines: { length: 1 }, tail: { length: 11 } });
});

test.each([
  ['Pause', ({ recorder }) => recorder.pauseRecording()],
  ['a relaunch', ({ recorder }) => recorder.restoreRecording()],
  ['a fix 20 minutes later', ({ deliverFixes }) => deliverFixes(createDrive(1_200, 2))],
])(
  'durationS stops increasing 15 s after the last fix, and is unchanged after %s',
  async (_description, interruptRecording) => {
    const device = await startRecording(17);
    const readDurationS = () =>
      computeLiveStatistics(device.recorder.store.getState(), device.clock.timeMs).durationS;
    device.clock.timeMs += 10_000;
    expect(readDurationS()).toBe(26);
    device.clock.timeMs += 62_000;
    expect(readDurationS()).toBe(31);
    await interruptRecording(device);
    expect(Math.floor(readDurationS())).toBeOneOf([31, 32]);
  },
);

test('reports that ±20 m may miss a walk until the walk is detected', async () => {
  const { recorder, clock, deliverFixes } = await startRecording(0);
  const walk = Array.from({ length: 30 }, (_value, timeS) =>
    createFix(timeS, 1.4 * timeS, 0, { accuracyM: 20 }),
  );
  const readSignal = () => computeLiveStatistics(recorder.store.getState(), clock.timeMs).signal;
  await deliverFixes(walk.slice(0, 5));
  expect(readSignal()).toEqual({ accuracyM: 20, canResolveWalk: false });
  await deliverFixes(walk.slice(5));
  expect(readSignal()).toEqual({ accuracyM: 20, canResolveWalk: true });
});

test('commits fixes that arrive during a slow commit together', async () => {
  const { recorder, database, listPointCounts } = await startRecording(5);
  const handleCommit = vi.fn();
  database.watchChanges(handleCommit);
  await Promise.all(createDrive(5, 20).map((fix) => recorder.handleFixes([fix])));
  expect(await listPointCounts()).toEqual([25]);
  expect(handleCommit).toHaveBeenCalledOnce();
});

test('adds a further recording to a completed trip, and rejects a second trip meanwhile', async () => {
  const { recorder, deliverFixes, database, tripId, listPointCounts } = await startRecording(5);
  await recorder.stopRecording();
  await Promise.all([recorder.startRecording(tripId), recorder.startRecording()]);
  await expect(recorder.startRecording(randomUUID())).rejects.toThrow('Another trip is being recorded');
  await deliverFixes(createDrive(100, 7));
  expect(await listPointCounts()).toEqual([5, 7]);
  expect(await listTrips(database)).toMatchObject([{ state: 'recording' }]);
});

test('reports no signal and restarts the task after 60 s without a fix', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { runtime, recorder, clock, updates, deliverFixes } = createRecordingDevice();
  onTestFinished(startRecordingMonitor(runtime));
  await recorder.startRecording();
  const readStateAfter = async (durationMs) => {
    clock.timeMs += durationMs;
    await vi.advanceTimersByTimeAsync(1_000);
    return [recorder.store.getState().hasNoSignal, updates.startCount];
  };
  expect(await readStateAfter(59_000)).toEqual([false, 1]);
  expect(await readStateAfter(1_000)).toEqual([true, 2]);
  expect(await readStateAfter(1_000)).toEqual([true, 2]);
  await deliverFixes(createDrive(70, 1));
  expect(await readStateAfter(1_000)).toEqual([false, 2]);
});

test('reports a full disk, stays stoppable, and loses no fix once space returns', async () => {
  const { recorder, connection, deliverFixes, listPointCounts } = await startRecording(10);
  const warn = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => warn.mockRestore());
  connection.sqlite.pragma('max_page_count = 1');
  await deliverFixes(createDrive(10, 290));
  expect(recorder.store.getState().saveFailureTimeMs).not.toBeNull();
  await expect(recorder.stopRecording()).rejects.toThrow('disk is full');
  expect((await listPointCounts())[0]).toBeLessThan(300);

  connection.sqlite.pragma('max_page_count = 1000000');
  await recorder.resumeRecording();
  await deliverFixes(createDrive(300, 5));
  expect(await listPointCounts()).toEqual([300, 5]);
  expect(recorder.store.getState().saveFailureTimeMs).toBeNull();
});

test('continues through a pulled state, a sign-in, a 401 and another account', async () => {
  const { runtime, recorder, database, deliverFixes, listPointCounts } = await startRecording(5);
  const session = createSession(runtime);
  const interruptions = [
    () => database.runStatement(`UPDATE trips SET state = 'completed'`),
    () => runtime.session.startSession(session),
    () => runtime.session.expireSession(session.token),
    () => runtime.session.startSession(createSession(runtime)),
  ];
  for (const [index, interruptRecording] of interruptions.entries()) {
    await interruptRecording();
    await recorder.reconcileWithDatabase();
    await deliverFixes(createDrive(5 + 5 * index, 5));
  }
  expect(await listPointCounts()).toEqual([25]);
  expect(await database.selectRows('SELECT ownerId FROM recordingSegments')).toEqual([
    { ownerId: session.user.id },
  ]);

  await runtime.session.removeAccount(session.user.id);
  await deliverFixes(createDrive(25, 5));
  expect(recorder.store.getState()).toBeNull();
  expect(await database.selectRows('SELECT * FROM trackPoints')).toEqual([]);
});

test('does not start for a trip that another device is recording', async () => {
  const { runtime, recorder, updates } = createRecordingDevice();
  await createTrip(
    runtime.database,
    { id: randomUUID(), name: 'Pulled', state: 'recording' },
    getTimestamp(runtime),
  );
  await recorder.restoreRecording();
  expect([recorder.store.getState(), updates.startCount]).toEqual([null, 0]);
});

test.each(['UPDATE trips SET deleted = 1', 'DELETE FROM trips'])(
  'continues in a new trip after sync runs %s',
  async (statement) => {
    const { recorder, database, deliverFixes, listPointCounts } = await startRecording(5);
    await database.runStatement(statement);
    await deliverFixes(createDrive(5, 8));
    const { tripId } = recorder.store.getState();
    expect(await listTrips(database)).toMatchObject([
      { id: tripId, state: 'recording', name: expect.stringMatching(/\(continued\)$/) },
    ]);
    expect(await listPointCounts(tripId)).toEqual([8]);
  },
);

test('completes a trip at 2,000,000 points and continues in a new one', async () => {
  const { recorder, database, tripId, deliverFixes, listPointCounts } = await startRecording(5);
  await setPointCount(database, 1_999_997);
  await recorder.restoreRecording();
  await deliverFixes(createDrive(5, 6));
  expect((await readTrackSummary(database, tripId)).statistics.pointCount).toBe(2_000_000);
  expect(await listTrips(database)).toMatchObject([
    { state: 'recording' },
    { id: tripId, state: 'completed' },
  ]);
  expect(await listPointCounts(recorder.store.getState().tripId)).toEqual([3]);
});

test('applies the 2,000,000-point limit in a background process', async () => {
  const { database, tripId, deliverFixes, restart } = await startRecording(5);
  await setPointCount(database, 1_999_997);
  await deliverFixes(createDrive(5, 6), restart());
  expect((await readTrackSummary(database, tripId)).statistics.pointCount).toBe(2_000_000);
  expect(await listTrips(database)).toHaveLength(2);
});

test('creates the continuation trip for the recording’s owner while another account is active', async () => {
  const { runtime, database, deliverFixes } = await startRecording(5);
  const ownerSession = createSession(runtime);
  await runtime.session.startSession(ownerSession);
  await runtime.session.startSession(createSession(runtime));
  await setPointCount(database, 2_000_000);
  await deliverFixes(createDrive(5, 3));
  expect(await listTrips(database)).toEqual([]);
  await runtime.session.startSession(ownerSession);
  expect(await listTrips(database)).toMatchObject([{ state: 'recording' }, { state: 'completed' }]);
});

test('continues recording its segment after sync moves it to a conflict copy', async () => {
  const { runtime, recorder, database, tripId, deliverFixes } = await startRecording(5);
  const copyId = randomUUID();
  await createTrip(database, { id: copyId, name: 'Copy' }, getTimestamp(runtime));
  await database.runStatement('UPDATE recordingSegments SET tripId = ?', [copyId]);
  await moveActiveRecording(database, tripId, copyId);
  await deliverFixes(createDrive(5, 6));
  expect(await recorder.stopRecording()).toBe(copyId);
  expect((await readTrackSummary(database, copyId)).statistics.distanceM).toBeCloseTo(200, 0);
});

test('deleting the active trip stops the recording, and Undo restores all of its points', async () => {
  const { runtime, recorder, database, tripId, listPointCounts } = await startRecording(5);
  await deleteTrip(runtime, tripId);
  expect([recorder.store.getState(), await listTrips(database)]).toEqual([null, []]);
  runtime.feedback.store.getState().toast.action.onPress();
  expect(await listTrips(database)).toMatchObject([{ id: tripId, state: 'completed' }]);
  expect(await listPointCounts()).toEqual([5]);
});

test('commits a fix that arrives while the track of a restored recording is being read', async () => {
  const device = await startRecording(5);
  const runtime = device.restart();
  const { selectRows } = runtime.database;
  let releaseRead;
  const isReleased = new Promise((resolve) => (releaseRead = resolve));
  runtime.database.selectRows = async (statement, parameters) => {
    if (statement.includes('trackSections')) await isReleased;
    return selectRows(statement, parameters);
  };
  const restoration = getRecorder(runtime).restoreRecording();
  await device.deliverFixes(createDrive(10, 5), runtime);
  expect(device.updates.startCount).toBe(2);
  expect((await device.listPointCounts())[1]).toBe(5);

  releaseRead();
  await restoration;
  expect(getLiveStatistics(getRecorder(runtime).store.getState().track).distanceM).toBeCloseTo(160, 0);
  await device.deliverFixes(createDrive(15, 1), runtime);
  expect(getLiveStatistics(getRecorder(runtime).store.getState().track).distanceM).toBeCloseTo(180, 0);
});
