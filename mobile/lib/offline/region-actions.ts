import { getCellBbox } from '@saltbush/core/offline/cells';
import type { OfflineRegion, RegionRequest } from '@saltbush/core/offline/region';
import { replacePoiCommunity } from '../reviews/offline-store';
import type { Runtime } from '../runtime/runtime';
import { removeUnreferencedChunks } from './chunk-installer';
import { getDownloadQueue } from './download-queue';
import { deleteRegionRow, insertRegion, listRegions, updateRegion } from './region-repository';

/** Queues a new region and resolves to its id. */
export async function addRegion(
  runtime: Runtime,
  request: RegionRequest,
  estimatedBytes: number,
): Promise<string> {
  const id = runtime.services.createId();
  await insertRegion(runtime.database, { ...request, id, sizeBytes: estimatedBytes });
  getDownloadQueue(runtime).requestPass();
  return id;
}

/** Retries a failed or waiting region, or updates an outdated one. */
export async function queueRegion(runtime: Runtime, id: string): Promise<void> {
  await updateRegion(runtime.database, id, { progress: 0 }, ['outdated']);
  await updateRegion(runtime.database, id, { state: 'queued', errorMessage: null, needsStorage: false }, [
    'failed',
    'outdated',
  ]);
  getDownloadQueue(runtime).requestPass();
}

/** Deletes the region, and the chunks and reviews that no other region uses. */
export async function deleteRegion(runtime: Runtime, id: string): Promise<void> {
  const { database } = runtime;
  const cells = (await listRegions(database)).find((region) => region.id === id)?.cells ?? [];
  await deleteRegionRow(database, id);
  await getDownloadQueue(runtime).abortDownload(id);
  await removeUnreferencedChunks(runtime);
  // Nothing refreshes these cells any more, so a review that is later rejected would stay visible.
  const retainedCells = new Set((await listRegions(database)).flatMap((region) => region.cells));
  await replacePoiCommunity(database, cells.filter((cell) => !retainedCells.has(cell)).map(getCellBbox), []);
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
