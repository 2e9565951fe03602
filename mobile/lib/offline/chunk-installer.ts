import type { ManifestEntry } from '@saltbush/core/api/offline';
import { type Chunk, CorruptChunkError, decodeChunk } from '@saltbush/core/offline/chunk-format';
import { listChunkIds, parseChunkId } from '@saltbush/core/offline/chunk-ids';
import type { ChunkRows } from '@saltbush/core/offline/chunk-rows';
import { EMPTY_FINGERPRINT } from '@saltbush/core/offline/download-plan';
import { MAPBOX_TILESET_ID } from '@saltbush/core/offline/mapbox-packs';
import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import pLimit from 'p-limit';
import { defineSingleton, type Runtime } from '../runtime/runtime';
import {
  deleteChunkRecord,
  listChunkEndPaths,
  listChunkPaths,
  listCountedChunks,
  listRecordedChunks,
  markChunksInstalled,
  markChunkUninstalled,
  saveChunkPaths,
} from './chunk-repository';
import { removeChunkRows, replaceChunkRows } from './row-installer';
import { listDownloads, updateRegion } from './region-repository';

/** Holds the encoded chunk while it replaces an older version. */
const JOURNAL_PATH = 'update-journal';

const MISSING_FILES_MESSAGE = 'This map is no longer on this device. Backups don’t include maps.';

/** Serialises every change to the stored chunks. */
const getStorageLock = defineSingleton(() => pLimit(1));

async function applyChunk(
  { database, services }: Runtime,
  chunk: Chunk<ChunkRows>,
  encoded: Uint8Array,
): Promise<void> {
  const { id, fingerprint, files, rows } = chunk;
  const storage = services.chunkStorage;
  const previousPaths = await listChunkPaths(database, id);
  const paths = new Set(files.map(({ path }) => path));
  const obsoletePaths = previousPaths.filter((path) => !paths.has(path));

  await saveChunkPaths(database, id, [...paths, ...obsoletePaths]);
  if (previousPaths.length > 0) await storage.writeFiles([{ path: JOURNAL_PATH, bytes: encoded }]);
  await storage.writeFiles(files, { isFirstInstall: previousPaths.length === 0 });
  await storage.deleteFiles(obsoletePaths);
  await database.runTransaction(async (transaction) => {
    if (rows) await replaceChunkRows(transaction, id, rows);
    if (obsoletePaths.length > 0) await saveChunkPaths(transaction, id, [...paths]);
    await markChunksInstalled(transaction, [{ id, fingerprint, sizeBytes: encoded.length }]);
  });
  if (previousPaths.length > 0) await storage.deleteFiles([JOURNAL_PATH]);
}

async function removeChunk({ database, services }: Runtime, chunkId: string): Promise<void> {
  // Files are deleted before rows, because on a full disk SQLite needs free space in order to delete.
  await markChunkUninstalled(database, chunkId);
  await services.chunkStorage.deleteFiles(await listChunkPaths(database, chunkId));
  if (parseChunkId(chunkId).tilesetId === MAPBOX_TILESET_ID) await services.imageryPacks?.deletePack(chunkId);
  await database.runTransaction(async (transaction) => {
    await removeChunkRows(transaction, chunkId);
    await deleteChunkRecord(transaction, chunkId);
  });
}

/** Verifies that `encoded` is the `expected` chunk, and only then installs it over any older version. */
export async function installChunk(
  runtime: Runtime,
  expected: ManifestEntry,
  encoded: Uint8Array,
): Promise<void> {
  await getStorageLock(runtime)(async () => {
    const chunk = await decodeChunk<ChunkRows>(encoded, runtime.services.chunkStorage.computeSha256);
    if (chunk.id !== expected.id || chunk.fingerprint !== expected.fingerprint) {
      throw new CorruptChunkError(
        `Expected chunk ${expected.id}@${expected.fingerprint}, received ${chunk.id}@${chunk.fingerprint}`,
      );
    }
    await applyChunk(runtime, chunk, encoded);
  });
}

/** Records `chunkIds` as downloaded and empty, removing whatever an interrupted install left of them. */
export async function installEmptyChunks(runtime: Runtime, chunkIds: readonly string[]): Promise<void> {
  const emptyIds = new Set(chunkIds);
  await getStorageLock(runtime)(async () => {
    for (const { id } of await listRecordedChunks(runtime.database))
      if (emptyIds.has(id)) await removeChunk(runtime, id);
    const chunks = chunkIds.map((id) => ({ id, fingerprint: EMPTY_FINGERPRINT, sizeBytes: 0 }));
    await markChunksInstalled(runtime.database, chunks);
  });
}

/** Finishes an update that the end of the process interrupted. It needs no connection. */
export async function replayUpdateJournal(runtime: Runtime): Promise<void> {
  const storage = runtime.services.chunkStorage;
  await getStorageLock(runtime)(async () => {
    const encoded = await storage.readFile(JOURNAL_PATH);
    if (!encoded) return;
    try {
      await applyChunk(runtime, await decodeChunk<ChunkRows>(encoded, storage.computeSha256), encoded);
    } catch (error) {
      // After any other error, such as a full disk, the next launch needs the journal.
      if (!(error instanceof CorruptChunkError)) throw error;
    }
    await storage.deleteFiles([JOURNAL_PATH]);
  });
}

export async function removeUnreferencedChunks(runtime: Runtime): Promise<void> {
  await getStorageLock(runtime)(async () => {
    const regions = await listDownloads(runtime.database);
    const referencedIds = new Set(
      regions.flatMap(({ tilesetIds, cells }) => listChunkIds(tilesetIds, cells)),
    );
    for (const { id } of await listRecordedChunks(runtime.database))
      if (!referencedIds.has(id)) await removeChunk(runtime, id);
  });
}

/** Files are lost by whole directories. An interrupted update can lack its first or last path, so both are tested. */
async function findMissingChunkIds({ database, services }: Runtime): Promise<Set<string>> {
  const { chunkStorage, imageryPacks } = services;
  const chunks = await listChunkEndPaths(database);
  const missingIds = new Set<string>();
  const slice = startTimeSlice();
  for (const { id, firstPath, lastPath } of chunks) {
    if (slice.isExpired()) await slice.yieldToEventLoop();
    if (!firstPath || !lastPath) continue;
    if (!(await chunkStorage.hasFile(firstPath)) && !(await chunkStorage.hasFile(lastPath)))
      missingIds.add(id);
  }
  const packChunks = chunks.filter(({ id }) => parseChunkId(id).tilesetId === MAPBOX_TILESET_ID);
  if (missingIds.size > 0 && packChunks.length > 0) {
    const packNames = new Set(await imageryPacks?.listPackNames());
    for (const { id } of packChunks) if (!packNames.has(id)) missingIds.add(id);
  }
  return missingIds;
}

/** A backup restores the database without the maps. Each affected download then fails, so that Retry fetches it. */
export async function failMissingDownloads(runtime: Runtime): Promise<void> {
  await getStorageLock(runtime)(async () => {
    const missingIds = await findMissingChunkIds(runtime);
    if (missingIds.size === 0) return;
    await runtime.database.runTransaction(async (transaction) => {
      for (const id of missingIds) await markChunkUninstalled(transaction, id);
      for (const { id, tilesetIds, cells } of await listDownloads(transaction)) {
        if (!listChunkIds(tilesetIds, cells).some((chunkId) => missingIds.has(chunkId))) continue;
        await updateRegion(transaction, id, { progress: 0, downloadedAt: null });
        await updateRegion(transaction, id, { state: 'failed', errorMessage: MISSING_FILES_MESSAGE }, [
          'ready',
          'outdated',
          'failed',
        ]);
      }
    });
    runtime.feedback.showToast({
      message: 'Some maps need downloading again. See Offline Maps.',
      tone: 'error',
    });
  });
}

/** Waits for any removal in progress, so that a download never relies on a chunk that is being deleted. */
export function listSettledChunks(runtime: Runtime): Promise<ManifestEntry[]> {
  return getStorageLock(runtime)(() => listCountedChunks(runtime.database));
}
