import { listDeletableProductIds } from '../products/repository';
import type { Runtime } from '../runtime/runtime';
import { refreshCommunityData } from './community-data';
import { findStorageShortfall, refreshRegionStates } from './download-planner';
import { deleteRegion, queueRegion } from './region-actions';
import { listDownloads, listRegions } from './region-repository';

/** Deletes the regions of products whose retention period has ended by server time. */
export async function deleteExpiredRegions(runtime: Runtime): Promise<void> {
  const productIds = await listDeletableProductIds(runtime.database);
  for (const { id, productId } of await listRegions(runtime.database)) {
    if (productIds.includes(productId)) await deleteRegion(runtime, id);
  }
}

export async function resumeAfterStorageShortfall(runtime: Runtime): Promise<void> {
  for (const { id, needsStorage, sizeBytes, progress } of await listDownloads(runtime.database)) {
    const remainingBytes = Math.max(1, Math.round(sizeBytes * (1 - progress)));
    if (needsStorage && !(await findStorageShortfall(runtime, remainingBytes)))
      await queueRegion(runtime, id);
  }
}

/** Refreshes conditions and reviews in every downloaded region, then compares each with the server's map. */
export async function refreshRegions(runtime: Runtime): Promise<void> {
  const regions = (await listDownloads(runtime.database)).filter(({ downloadedAt }) => downloadedAt);
  await refreshCommunityData(runtime, [...new Set(regions.flatMap(({ cells }) => cells))]);
  await refreshRegionStates(runtime, regions);
}
