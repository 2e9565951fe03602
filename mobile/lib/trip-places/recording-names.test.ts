import { createDrive, createFix } from '@saltbush/core/testing/gps-simulation';
import { expect, test } from 'vitest';
import { createRecordingDevice } from '../../testing/recording-device';
import { getTimestamp } from '../runtime/runtime';
import { readTrip, updateTrip } from '../trips/repository';
import { nameRecordings } from './recording-names';

const TOWNS = ['Marree', 'Farina', 'Lyndhurst'].map((name, index) => ({
  ...createFix(0, 20_000 * index),
  ...{ id: name, name, group: 'towns', kind: 'town' },
}));

test('names a recording once its places are known and again when it grows, but never after a rename', async () => {
  let towns = [];
  const { runtime, recorder, deliverFixes } = createRecordingDevice({
    fetch: async () =>
      Response.json({
        towns,
        tracks: [],
        places: [],
        pois: [],
        near: null,
        notice: null,
        kinds: [],
        filters: [],
      }),
  });
  runtime.connectivity.store.setState({ isOnline: true });
  let tripId;
  async function readNameAfterDrive(startTimeS, startEastM) {
    await recorder.startRecording(tripId);
    await deliverFixes(createDrive(startTimeS, 5, startEastM));
    tripId = await recorder.stopRecording();
    await nameRecordings(runtime);
    return (await readTrip(runtime.database, tripId)).name;
  }

  expect(await readNameAfterDrive(0, 0)).toMatch(/^Trip on /);
  towns = TOWNS;
  expect(await readNameAfterDrive(1_000, 20_000)).toBe('Marree to Farina');
  expect(await readNameAfterDrive(2_000, 40_000)).toBe('Marree to Lyndhurst');
  await updateTrip(runtime.database, tripId, { name: 'Easter' }, getTimestamp(runtime));
  expect(await readNameAfterDrive(3_000, 0)).toBe('Easter');
});
