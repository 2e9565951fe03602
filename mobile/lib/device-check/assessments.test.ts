import { createDrive, createFix, START_TIME_MS } from '@saltbush/core/testing/gps-simulation';
import { expect, test } from 'vitest';
import { createRecordingDevice } from '../../testing/recording-device';
import { RECORDING_GAP_SETTING } from '../recording/fix-gaps';
import { getRecorder } from '../recording/recorder';
import { readSetting } from '../settings/settings';
import {
  assessBackgroundAccess,
  assessFreeSpace,
  assessGps,
  assessLocationAccess,
  assessOfflineMap,
  assessRecordingGap,
} from './assessments';

const ACCESS = { permission: 'always', isPrecise: true, isServiceEnabled: true };

test('the longest gap includes a killed process and inaccurate fixes, and excludes a pause', async () => {
  const device = createRecordingDevice();
  const assessGap = async () =>
    assessRecordingGap(await readSetting(device.runtime.database, RECORDING_GAP_SETTING), true);
  expect((await assessGap()).status).toBe('untested');

  await device.recorder.startRecording();
  await device.deliverFixes([
    ...createDrive(0, 5),
    createFix(10, 200, 0, { accuracyM: 90 }),
    ...createDrive(16, 4),
  ]);
  await device.recorder.pauseRecording();
  device.clock.timeMs = START_TIME_MS + 3_600_000;
  await device.recorder.resumeRecording();
  device.clock.timeMs += 100_000;
  await device.recorder.handleFixes(createDrive(3_600, 101).reverse());
  expect(await assessGap()).toMatchObject({ status: 'passed', finding: expect.stringContaining('gap 12 s') });

  const runtime = device.restart();
  await device.deliverFixes(createDrive(3_700 + 420, 3), runtime);
  expect(await assessGap()).toMatchObject({
    status: 'warning',
    finding: expect.stringContaining('gap 7 min'),
  });
  device.clock.timeMs += 7_200_000;
  await getRecorder(runtime).stopRecording();
  expect((await assessGap()).finding).toContain('gap 2 h');

  await getRecorder(runtime).startRecording();
  await device.deliverFixes(createDrive((device.clock.timeMs - START_TIME_MS) / 1000, 3), runtime);
  expect((await assessGap()).finding).toContain('gap 1 s');
});

test.each([
  [{}, 'passed', 'passed'],
  [{ permission: 'whileUsing' }, 'passed', 'warning'],
  [{ isNotificationBlocked: true }, 'passed', 'warning'],
  [{ isPrecise: false }, 'failed', 'passed'],
  [{ isServiceEnabled: false }, 'failed', 'passed'],
  [{ permission: 'denied' }, 'failed', 'untested'],
])('assesses access %j as %s, and as %s in the background', (overrides, expected, expectedInBackground) => {
  expect(assessLocationAccess({ ...ACCESS, ...overrides }).status).toBe(expected);
  expect(assessBackgroundAccess({ ...ACCESS, ...overrides }).status).toBe(expectedInBackground);
});

test.each([
  [{ fix: { accuracyM: 20 } }, 'passed'],
  [{ fix: { accuracyM: 50 } }, 'warning'],
  [{ fix: { accuracyM: 51 } }, 'failed'],
  [{ fix: { accuracyM: 5 }, staleFixTimeMs: 1 }, 'checking'],
  [{ fix: { accuracyM: 5 }, hasNoSignal: true }, 'failed'],
])('assesses GPS state %j as %s', (state, expected) => {
  expect(assessGps({ access: ACCESS, staleFixTimeMs: null, ...state }).status).toBe(expected);
});

test('free space warns below 1 GB and fails below the 200 MB reserve', () => {
  expect([1e9, 999e6, 199e6].map((bytes) => assessFreeSpace(bytes).status)).toEqual([
    'passed',
    'warning',
    'failed',
  ]);
});

test.each([
  [{ isDrawn: true }, 'passed'],
  [{ isDrawn: undefined }, 'checking'],
  [{ isDrawn: false }, 'failed'],
  [{ isDrawn: true, unfinishedNames: ['Simpson'] }, 'warning'],
  [{ hasDownloads: false }, 'warning'],
])('assesses offline map state %j as %s', (state, expected) => {
  expect(assessOfflineMap({ hasDownloads: true, unfinishedNames: [], ...state }).status).toBe(expected);
});
