import { copyFile } from 'node:fs/promises';
import type { MapMetadata } from '@saltbush/core/api/map-data';
import type { StorageContext } from '../context';
import { getImageryPath, type MapStorage, type MapVersion } from '../map-data/versions';
import { buildChunkManifest } from '../offline/build-manifest';
import { buildPoiDetails } from '../pois/build-details';
import { openRasterArchive } from '../raster/archive';
import { buildRoutingGraphs } from '../routing/build-graphs';
import { buildSearchIndex } from '../search/build-index';
import { importElevation } from '../terrain/import-elevation';
import { type ImportSession, runSqlFile } from './import-session';
import { stageBackdrop } from './stage-backdrop';
import { checkExtractComplete, stageExtract } from './stage-extract';
import {
  acquireImportLock,
  createMapStorage,
  removeUnregisteredVersions,
  switchMapVersion,
} from './version-lifecycle';

export interface ImportOptions {
  pbfPath: string;
  /** Holds SRTM tiles: .hgt or .hgt.zip. */
  elevationDirectory?: string;
  /** A raster PMTiles archive. */
  imageryPath?: string;
  attribution?: string;
  skipTruncationCheck?: boolean;
  /** Called as each step starts. */
  onProgress?: (message: string) => void;
}

const DEFAULT_ATTRIBUTION = '© OpenStreetMap contributors';

/** Each file of sql/ may read the tables of those before it. */
const SQL_STEPS = [
  ['Assembling areas', 'areas'],
  ['Building states and towns', 'gazetteer'],
  ['Building roads and tracks', 'roads'],
  ['Building POIs, places and addresses', 'points'],
  ['Generalising land and water', 'tile-areas'],
  ['Generalising roads and rivers', 'tile-lines'],
  ['Ranking labels and POIs', 'tile-points'],
  ['Indexing', 'indexes'],
] as const;

const DERIVED_DATA_STEPS = [
  ['Building POI details', buildPoiDetails],
  ['Building the search index', buildSearchIndex],
  ['Building routing graphs', buildRoutingGraphs],
  ['Building the download manifest', buildChunkManifest],
] as const;

async function importImagery(storage: MapStorage, imageryPath: string): Promise<MapMetadata['imagery']> {
  const { minZoom, maxZoom, bbox, tileSizePx, attribution } = (await openRasterArchive(imageryPath)).header;
  await copyFile(imageryPath, getImageryPath(storage));
  return { minZoom, maxZoom, bbox, tileSizePx, attribution };
}

async function buildMapVersion(
  context: StorageContext,
  session: ImportSession,
  options: ImportOptions,
): Promise<MapVersion> {
  const { pbfPath, elevationDirectory, imageryPath, onProgress = () => undefined } = options;
  const storage = await createMapStorage(context, session);
  await runSqlFile(session, 'schema.sql');
  await runSqlFile(session, 'sql/staging.sql');

  // The inputs that are quick to reject come first.
  onProgress('Checking the input files');
  if (!options.skipTruncationCheck) await checkExtractComplete(pbfPath);
  const imagery = imageryPath ? await importImagery(storage, imageryPath) : null;
  if (elevationDirectory) onProgress('Reading elevation');
  const terrainBbox = elevationDirectory ? await importElevation(context, storage, elevationDirectory) : null;

  await stageBackdrop(session);
  await stageExtract(session, pbfPath, onProgress);
  for (const [message, fileName] of SQL_STEPS) {
    onProgress(message);
    await runSqlFile(session, `sql/${fileName}.sql`);
  }
  await session.query('DISCARD TEMP');

  const metadata: MapMetadata = {
    version: storage.id,
    importedAt: context.getTime().toISOString(),
    attribution: options.attribution ?? DEFAULT_ATTRIBUTION,
    terrainBbox,
    imagery,
  };
  const map = { ...storage, metadata };
  for (const [message, buildDerivedData] of DERIVED_DATA_STEPS) {
    onProgress(message);
    await buildDerivedData(context, map);
  }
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
