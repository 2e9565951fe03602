import { describe, expect, test } from 'vitest';
import { deleteRegion, queueRegion } from '../../mobile/lib/offline/region-actions';
import { STALL_TIMEOUT_MS } from '../../mobile/lib/api/transfer';
import { CELLS, startDownloadDevice } from '../support/download-device';
import { createJsonResponse, createResponse, encodeFakeChunk } from '../support/fake-tile-source';

const PORTAL_PAGE = Buffer.from(
  '<!doctype html><title>Caravan park Wi-Fi</title><h1>Sign in to continue</h1>',
);
const createPendingPromise = () => new Promise(() => undefined);
const waitMs = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

describe('a slow connection', () => {
  test('completes with a latency of 30 s and 10 minutes to transfer each body', async () => {
    const device = startDownloadDevice();
    device.source.interceptRequest = () => waitMs(30_000);
    async function* throttleBytes(bytes) {
      const partLength = Math.ceil(bytes.length / 20);
      for (let start = 0; start < bytes.length; start += partLength) {
        await waitMs(30_000);
        yield bytes.subarray(start, start + partLength);
      }
    }
    device.source.sendChunk = (bytes) => createResponse(throttleBytes(bytes));
    await device.addRegion();
    await device.runTimers(30 * 60_000);
    expect((await device.getRegion()).state).toBe('ready');
    expect(device.source.requestedChunkIds).toHaveLength(5);
  });

  test('times out when an update stalls at 10%, keeps the previous map, then resumes', async () => {
    const device = startDownloadDevice();
    const id = await device.addRegion();
    await device.publishMap();
    const previousFiles = new Map(device.storage.files);
    const { sendChunk } = device.source;
    async function* stallAfterTenth(bytes) {
      yield bytes.subarray(0, bytes.length / 10);
      await createPendingPromise();
    }
    device.source.sendChunk = (bytes) => createResponse(stallAfterTenth(bytes));
    await queueRegion(device.runtime, id);
    await device.runTimers(STALL_TIMEOUT_MS - 1_000);
    expect((await device.getRegion()).state).toBe('downloading');
    await device.runTimers(1_500);
    expect(await device.getRegion()).toMatchObject({
      state: 'queued',
      errorMessage: expect.stringContaining('connection'),
    });
    expect(device.storage.files).toEqual(previousFiles);
    expect(await device.listCells()).toEqual(CELLS);

    device.source.sendChunk = sendChunk;
    await device.runTimers(5_000);
    expect((await device.getRegion()).state).toBe('ready');
    await device.expectConsistentChunks();
  });

  test('times out and retries when a body neither settles nor reacts to its signal', async () => {
    let isBodyStalled = true;
    const device = startDownloadDevice({
      async fetch(url, init) {
        await Promise.resolve();
        const response = await device.source.fetch(url, init);
        const stalledBody = { getReader: () => ({ read: createPendingPromise }) };
        return isBodyStalled && url.includes('/chunks/') ? { ...response, body: stalledBody } : response;
      },
    });
    await device.addRegion();
    isBodyStalled = false;
    await device.runTimers(STALL_TIMEOUT_MS - 1_000);
    expect((await device.getRegion()).state).toBe('downloading');
    await device.runTimers(10_000);
    expect((await device.getRegion()).state).toBe('ready');
  });

  test('resumes after a dropped connection and a restart without fetching a chunk twice', async () => {
    const device = startDownloadDevice();
    device.source.interceptRequest = async (path) => {
      if (path.includes('/452/')) throw new TypeError('Connection reset');
    };
    await device.addRegion();
    expect(await device.getRegion()).toMatchObject({ state: 'queued', progress: 0.8 });
    device.source.interceptRequest = async () => undefined;
    device.launchApp();
    await device.runTimers();
    expect((await device.getRegion()).state).toBe('ready');
    expect(device.source.requestedChunkIds).toHaveLength(5);
  });

  test('downloads the next region while the server keeps failing on the first', async () => {
    const device = startDownloadDevice();
    device.source.interceptRequest = async (path) =>
      path.includes('/452/') && createJsonResponse({ code: 'internal_error', message: 'Failed' }, 500);
    await device.addRegion();
    await device.addRegion({ cells: [CELLS[0] - 1] });
    expect([(await device.getRegion(0)).state, (await device.getRegion(1)).state]).toEqual([
      'queued',
      'ready',
    ]);
  });
});

describe('an invalid response', () => {
  test.each([
    ['a truncated chunk', (bytes) => bytes.subarray(0, -1)],
    ['an empty body', () => new Uint8Array()],
    ['a flipped bit', (bytes) => bytes.map((byte, index) => (index === 200 ? byte ^ 1 : byte))],
    ['a captive portal page with status 200', () => PORTAL_PAGE],
    ['a valid chunk of another cell', () => encodeFakeChunk('base/9/1/1', 'v1')],
  ])('installs nothing from %s, and succeeds on retry', async (_name, corruptBytes) => {
    const device = startDownloadDevice();
    const { sendChunk } = device.source;
    device.source.sendChunk = async (bytes) => sendChunk(await corruptBytes(bytes));
    const id = await device.addRegion();
    expect(await device.getRegion()).toMatchObject({
      state: 'failed',
      errorMessage: expect.stringContaining('damaged'),
    });
    expect(device.source.requestedChunkIds.filter((chunkId) => chunkId === 'base/0/0/0')).toHaveLength(3);
    expect(device.storage.files.size).toBe(0);

    device.source.sendChunk = sendChunk;
    await queueRegion(device.runtime, id);
    await device.runTimers();
    expect((await device.getRegion()).state).toBe('ready');
  });

  test('stays queued while a captive portal intercepts every request, then retries automatically', async () => {
    const device = startDownloadDevice();
    device.source.interceptRequest = async () => createResponse([PORTAL_PAGE]);
    await device.addRegion();
    await device.runTimers(60_000);
    expect((await device.getRegion()).state).toBe('queued');
    device.source.interceptRequest = async () => undefined;
    await device.runTimers(10_000);
    expect((await device.getRegion()).state).toBe('ready');
  });

  test('installs every chunk from the new map version after a reimport during the download', async () => {
    const device = startDownloadDevice();
    device.storage.beforeChange = async () => void (device.source.getFingerprint = () => 'v2');
    await device.addRegion();
    expect((await device.getRegion()).state).toBe('ready');
    expect(new Set([...device.storage.files.values()].map((bytes) => Buffer.from(bytes).toString()))).toEqual(
      new Set(['v2']),
    );
  });
});

describe('storage', () => {
  test('rejects a region above 2 GB before fetching a chunk', async () => {
    const device = startDownloadDevice();
    device.source.estimatedChunkBytes = 400_000_001;
    await device.addRegion();
    expect(await device.getRegion()).toMatchObject({
      state: 'failed',
      errorMessage: expect.stringContaining('2 GB'),
    });
    expect(device.source.requestedChunkIds).toEqual([]);
  });

  test.each([
    [200_000_000, { state: 'ready' }],
    [200_000_001, { state: 'failed', errorMessage: expect.stringContaining('2 GB') }],
  ])('applies the 2 GB limit to ten chunks of %i bytes', async (chunkBytes, expected) => {
    const device = startDownloadDevice();
    device.source.estimatedChunkBytes = chunkBytes;
    await device.addRegion({ tilesetIds: ['base', 'hillshade'] });
    expect(await device.getRegion()).toMatchObject(expected);
  });

  test('resumes a rejected update once free storage covers the changed chunks plus 200 MB', async () => {
    const device = startDownloadDevice();
    const id = await device.addRegion();
    await device.publishMap((chunkId) => (chunkId === 'base/9/450/303' ? 'v2' : 'v1'));
    device.storage.freeBytes = 200_000_999;
    await queueRegion(device.runtime, id);
    await device.runTimers(600_000);
    expect((await device.getRegion()).state).toBe('failed');
    device.storage.freeBytes = 200_001_000;
    await device.runTimers(600_000);
    expect((await device.getRegion()).state).toBe('ready');
  });

  test('keeps the update journal through a launch with a full disk, and replays it offline later', async () => {
    const device = startDownloadDevice();
    const id = await device.addRegion();
    await device.publishMap((chunkId) => (chunkId === 'base/9/450/303' ? 'v2' : 'v1'));
    device.storage.beforeChange = async (path) => {
      if (path.endsWith('-second')) throw new Error('ENOSPC: no space left on device');
    };
    await queueRegion(device.runtime, id);
    await device.runTimers();
    device.setNetwork(false);
    device.launchApp();
    await device.runTimers();
    device.storage.beforeChange = async () => undefined;
    device.launchApp();
    await device.runTimers();
    await device.expectConsistentChunks();
  });

  test.each([
    [200_004_999, 'failed'],
    [200_005_000, 'ready'],
  ])('with freeBytes %i, a region of 5,000 bytes ends %s', async (freeBytes, state) => {
    const device = startDownloadDevice();
    await device.runTimers();
    device.storage.freeBytes = freeBytes;
    await device.addRegion();
    expect((await device.getRegion()).state).toBe(state);
  });

  test('keeps the map when the disk fills during an update, and resumes once there is space', async () => {
    const device = startDownloadDevice();
    const id = await device.addRegion();
    await device.publishMap();
    device.storage.beforeChange = async (path) => {
      if (!path.endsWith('451/303-second')) return;
      device.storage.freeBytes = 0;
      throw new Error('ENOSPC: no space left on device');
    };
    await queueRegion(device.runtime, id);
    await device.runTimers(600_000);
    expect(await device.getRegion()).toMatchObject({
      state: 'failed',
      errorMessage: expect.stringContaining('storage'),
    });
    expect(await device.listCells()).toEqual(CELLS);

    Object.assign(device.storage, { freeBytes: 1e9, beforeChange: async () => undefined });
    await device.runTimers(600_000);
    expect((await device.getRegion()).state).toBe('ready');
    await device.expectConsistentChunks();
  });
});

describe('a killed process', () => {
  /** Runs `action`, and ends the process before its write number `writeIndex`. Resolves to whether that write was reached. */
  async function killAtWrite(device, writeIndex, action) {
    const { connection, storage } = device;
    const { runStatement } = connection;
    let writeCount = 0;
    storage.beforeChange = async () => writeCount++ >= writeIndex && createPendingPromise();
    connection.runStatement = (...parameters) =>
      storage.beforeChange().then(() => runStatement(...parameters));
    void action();
    await device.runTimers();
    Object.assign(connection, { runStatement });
    storage.beforeChange = async () => undefined;
    if (connection.sqlite.inTransaction) connection.sqlite.exec('ROLLBACK');
    device.setNetwork(false);
    device.launchApp();
    await device.runTimers();
    return writeCount > writeIndex;
  }

  test.each(['install', 'update', 'deletion'])(
    'recovers offline from a kill at every write of one %s',
    async (operation) => {
      const cells = CELLS.slice(0, 1);
      let writeIndex = 0;
      for (let wasKilled = true; wasKilled; writeIndex++) {
        const device = startDownloadDevice();
        device.setNetwork(operation !== 'install');
        const id = await device.addRegion({ cells });
        await device.publishMap();
        const actions = {
          install: () => device.setNetwork(true),
          update: () => queueRegion(device.runtime, id),
          deletion: () => deleteRegion(device.runtime, id),
        };
        wasKilled = await killAtWrite(device, writeIndex, actions[operation]);
        await device.expectConsistentChunks();
        if (operation === 'update') expect(await device.listCells()).toEqual(cells);

        if (await device.getRegion()) {
          device.setNetwork(true);
          await queueRegion(device.runtime, id);
          await device.runTimers();
          expect((await device.getRegion()).state).toBe('ready');
          await device.expectConsistentChunks();
          await deleteRegion(device.runtime, id);
        }
        expect([...device.storage.files.keys()]).toEqual([]);
        device.stopApp();
      }
      expect(writeIndex).toBeGreaterThan(20);
    },
  );
});
