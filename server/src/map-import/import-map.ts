import type { MapMetadata } from '@saltbush/core/api/map-data';
import { TOILET_MAP_CREDIT } from '@saltbush/core/pois/facility-labels';
import { rematchConditions } from '../conditions/official/import-conditions';
import type { StorageContext } from '../context';
import type { MapVersion } from '../map-data/versions';
import type { BlockDirectory } from '../osm/reader';
import { loadBuildThreads, runBuildSteps } from './build-steps';
import type { ImportSession } from './import-session';
import { importSideInputs, type SideInputOptions } from './side-inputs';
import { stageBackdrop } from './stage-backdrop';
import { checkExtractComplete, stageExtract } from './stage-extract';
import { stageToiletMap } from './stage-toilet-map';
import {
  acquireImportLock,
  createMapStorage,
  dropStagingSchema,
  removeUnregisteredVersions,
  switchMapVersion,
} from './version-lifecycle';

export interface ImportOptions extends SideInputOptions {
  pbfPath: string;
  attribution?: string;
  skipTruncationCheck?: boolean;
  /** Called as each step starts. */
  onProgress?: (message: string) => void;
}

const DEFAULT_ATTRIBUTION = '© OpenStreetMap contributors';

async function buildMapVersion(
  context: StorageContext,
  session: ImportSession,
  options: ImportOptions,
): Promise<MapVersion> {
  const { pbfPath, onProgress = () => undefined } = options;
  const storage = await createMapStorage(context, session);

  // The inputs with the fastest validation are read first.
  onProgress('Checking the input files');
  const directory: BlockDirectory = new Map();
  if (!options.skipTruncationCheck) await checkExtractComplete(pbfPath, directory);
  const sideInputMetadata = await importSideInputs(context, storage, options, onProgress);

  await stageBackdrop(session);
  const hasToiletMap = await stageToiletMap(session, storage);
  await Promise.all([stageExtract(session, pbfPath, directory, onProgress), loadBuildThreads()]);

  const metadata: MapMetadata = {
    version: storage.id,
    importedAt: context.getTime().toISOString(),
    attribution:
      (options.attribution ?? DEFAULT_ATTRIBUTION) + (hasToiletMap ? `, ${TOILET_MAP_CREDIT.title}` : ''),
    terrainBbox: null,
    imagery: null,
    ...sideInputMetadata,
  };
  const map = { ...storage, metadata };
  await runBuildSteps(context, map, onProgress);
  await dropStagingSchema(session, map);
  return map;
}

/**
 * Builds a new map data version beside the current one, then switches to it atomically. A failure at
 * any step leaves the current version serving. A concurrent import waits for this one.
 */
export async function importMap(context: StorageContext, options: ImportOptions): Promise<MapVersion> {
  const session = await context.pool.connect();
  try {
    await acquireImportLock(session, () => options.onProgress?.('Waiting for another import to finish'));
    await removeUnregisteredVersions(context, session);
    try {
      const map = await buildMapVersion(context, session, options);
      await switchMapVersion(context, session, map);
      // The map is already being served, so this must not report the import as failed.
      await rematchConditions(context, map).catch((error: Error) =>
        console.warn(
          `Official conditions keep their earlier matches until they are imported again: ${error.message}`,
        ),
      );
      return map;
    } finally {
      // A failed cleanup must not hide the import's own outcome.
      await removeUnregisteredVersions(context, session).catch((error: Error) =>
        console.warn(`Unused map data remains until the next import: ${error.message}`),
      );
    }
  } finally {
    // Closing the connection releases the lock and discards the session's settings.
    session.release(true);
  }
}
