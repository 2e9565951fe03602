import type { Bbox } from '@saltbush/core/api/common';
import type { ManifestEntry } from '@saltbush/core/api/offline';
import { getTileBbox } from '@saltbush/core/offline/cells';
import { parseChunkId } from '@saltbush/core/offline/chunk-ids';
import { MAPBOX_PACK_ZOOMS } from '@saltbush/core/offline/mapbox-packs';
import { NetworkError } from '../api/errors';
import { UserFacingError } from '../feedback/errors';
import type { Runtime } from '../runtime/runtime';
import type { ImageryPacks } from '../services/imagery-packs';
import { markChunksInstalled, saveChunkPaths } from './chunk-repository';
import { runWithStallTimeout } from '../api/transfer';

/** Keeps a pack's bounds off the neighbouring tiles, which Mapbox would otherwise download too. */
const BOUNDS_INSET_DEG = 0.001;

function createPackError(cause: string): UserFacingError {
  return new UserFacingError('The satellite imagery didn’t download. Try again.', { cause });
}

function getPackBbox(chunkId: string): Bbox {
  const [west, south, east, north] = getTileBbox(parseChunkId(chunkId));
  return [
    west + BOUNDS_INSET_DEG,
    south + BOUNDS_INSET_DEG,
    east - BOUNDS_INSET_DEG,
    north - BOUNDS_INSET_DEG,
  ];
}

/** Resolves to the size of the completed pack. */
function waitForPack(
  packs: ImageryPacks,
  name: string,
  signal: AbortSignal,
  onProgress: (sizeBytes: number) => void,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const rejectAborted = (): void => reject(new Error(`Download of pack ${name} was aborted`));
    if (signal.aborted) return rejectAborted();
    signal.addEventListener('abort', rejectAborted);
    packs
      .createPack({
        name,
        bbox: getPackBbox(name),
        ...MAPBOX_PACK_ZOOMS,
        onProgress({ isComplete, completedCount, requiredCount, sizeBytes }) {
          if (!isComplete) onProgress(sizeBytes);
          // Mapbox also reports a pack as complete when it had nothing to download.
          else if (requiredCount > 0 && completedCount >= requiredCount) resolve(sizeBytes);
          else
            reject(
              createPackError(`Pack ${name} completed with ${completedCount} of ${requiredCount} resources`),
            );
        },
        onError: (message) => reject(createPackError(message)),
      })
      .catch(reject);
  });
}

/** Downloads one cell of Mapbox imagery, and leaves no pack behind on failure. */
export async function downloadImageryPack(
  { database, services, connectivity }: Runtime,
  entry: ManifestEntry,
  outerSignal: AbortSignal,
  onProgress: (receivedBytes: number) => void,
): Promise<void> {
  const packs = services.imageryPacks;
  if (!packs) throw createPackError('services.imageryPacks is null');
  await saveChunkPaths(database, entry.id, []);
  // An interrupted attempt leaves a pack of this name. Its tiles stay cached, so they are not fetched again.
  await packs.deletePack(entry.id);
  try {
    const sizeBytes = await runWithStallTimeout(
      (signal, reportActivity) =>
        waitForPack(packs, entry.id, signal, (receivedBytes) => {
          reportActivity();
          onProgress(receivedBytes);
        }),
      outerSignal,
    );
    await markChunksInstalled(database, [{ ...entry, sizeBytes }]);
  } catch (error) {
    await packs.deletePack(entry.id);
    throw connectivity.store.getState().isOnline ? error : new NetworkError(error);
  }
}
