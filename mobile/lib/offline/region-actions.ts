import { getCellBbox } from '@saltbush/core/offline/cells';
import { findRepeatedRegion, type OfflineRegion, type RegionRequest } from '@saltbush/core/offline/region';
import type { SqlExecutor } from '../database/database';
import { replacePoiCommunity } from '../reviews/repository';
import type { Runtime } from '../runtime/runtime';
import { writeSetting } from '../settings/settings';
import { BACKBONE_DECLINED_SETTING, BACKBONE_REQUEST, readBackboneStatus } from './backbone';
import { removeUnreferencedChunks } from './chunk-installer';
import { getDownloadQueue } from './download-queue';
import { BACKBONE_ID, deleteRegionRow, insertRegion, listRegions, updateRegion } from './region-repository';

const QUEUED_STATE = { state: 'queued', errorMessage: null, needsStorage: false } as const;

/** Away from its stops a route follows the backbone, so an outdated one could pass a gate that a newer map shows locked. */
async function queueDueBackbone(executor: SqlExecutor): Promise<void> {
  await executor.runTransaction(async (transaction) => {
    await updateRegion(transaction, BACKBONE_ID, QUEUED_STATE, ['ready', 'outdated', 'failed']);
    if (!(await readBackboneStatus(transaction)).isDue) return;
    await deleteRegionRow(transaction, BACKBONE_ID);
    await insertRegion(transaction, { ...BACKBONE_REQUEST, id: BACKBONE_ID, sizeBytes: 0 });
  });
}

/** Queues `request` and resolves to its region's id. A repeated request updates the existing region, adding any new layers. */
export async function addRegion(
  runtime: Runtime,
  request: RegionRequest,
  estimatedBytes: number,
): Promise<string> {
  const queue = getDownloadQueue(runtime);
  const id = await runtime.database.runTransaction(async (transaction) => {
    const existing = findRepeatedRegion(request, await listRegions(transaction));
    if (!existing) {
      const newId = runtime.services.createId();
      await insertRegion(transaction, { ...request, id: newId, sizeBytes: estimatedBytes });
      return newId;
    }
    await updateRegion(transaction, existing.id, {
      ...QUEUED_STATE,
      progress: 0,
      tilesetIds: [...new Set([...existing.tilesetIds, ...request.tilesetIds])],
    });
    return existing.id;
  });
  await queueDueBackbone(runtime.database);
  // A download in progress read the previous tilesets, so it starts again.
  await queue.abortDownload(id);
  queue.requestPass();
  return id;
}

/** Retries a failed or waiting region, or updates an outdated one. */
export async function queueRegion(runtime: Runtime, id: string): Promise<void> {
  await updateRegion(runtime.database, id, { progress: 0 }, ['outdated']);
  await updateRegion(runtime.database, id, QUEUED_STATE, ['failed', 'outdated']);
  await queueDueBackbone(runtime.database);
  getDownloadQueue(runtime).requestPass();
}

/**
 * Deletes the region, and the chunks and reviews that no other region uses. Deleting the last region also deletes the
 * backbone.
 */
export async function deleteRegion(runtime: Runtime, id: string): Promise<void> {
  const { database } = runtime;
  const regions = await listRegions(database);
  const cells = regions.find((region) => region.id === id)?.cells ?? [];
  const isLast = regions.every((region) => region.id === id);
  for (const deletedId of isLast ? [BACKBONE_ID, id] : [id]) {
    await deleteRegionRow(database, deletedId);
    await getDownloadQueue(runtime).abortDownload(deletedId);
  }
  await removeUnreferencedChunks(runtime);
  // Nothing refreshes these cells any more, so a review that is later rejected would stay visible.
  const retainedCells = new Set((await listRegions(database)).flatMap((region) => region.cells));
  await replacePoiCommunity(database, cells.filter((cell) => !retainedCells.has(cell)).map(getCellBbox), []);
}

/** Downloads, retries or updates the backbone. */
export async function downloadBackbone(runtime: Runtime): Promise<void> {
  await writeSetting(runtime.database, BACKBONE_DECLINED_SETTING, false);
  await queueRegion(runtime, BACKBONE_ID);
}

export async function removeBackbone(runtime: Runtime): Promise<void> {
  await deleteRegion(runtime, BACKBONE_ID);
  await writeSetting(runtime.database, BACKBONE_DECLINED_SETTING, true);
}

/** Cancelling an update keeps the map; cancelling a first download discards it. */
export async function cancelDownload(
  runtime: Runtime,
  { id, downloadedAt }: Pick<OfflineRegion, 'id' | 'downloadedAt'>,
): Promise<void> {
  if (!downloadedAt) return deleteRegion(runtime, id);
  await updateRegion(runtime.database, id, { state: 'outdated', progress: 1, errorMessage: null }, [
    'queued',
    'downloading',
  ]);
  await getDownloadQueue(runtime).abortDownload(id);
}
