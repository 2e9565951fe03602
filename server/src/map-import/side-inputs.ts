import { constants, existsSync } from 'node:fs';
import { copyFile, cp } from 'node:fs/promises';
import type { MapMetadata } from '@saltbush/core/api/map-data';
import { sql } from 'kysely';
import type { StorageContext } from '../context';
import {
  findMapVersion,
  getImageryPath,
  getMapTable,
  type MapStorage,
  type MapVersion,
} from '../map-data/versions';
import { OperatorError } from '../operator-error';
import { openRasterArchive } from '../raster/archive';
import { getElevationDirectory } from '../terrain/grid-store';
import { importElevation } from '../terrain/import-elevation';
import { getToiletMapPath, storeToiletMap } from './stage-toilet-map';

export interface SideInputOptions {
  /** Holds SRTM tiles: .hgt or .hgt.zip. */
  elevationDirectory?: string;
  /** A raster PMTiles archive. */
  imageryPath?: string;
  /** The National Public Toilet Map as CSV. */
  toiletMapPath?: string;
  /** Names of the side inputs that the new version does not inherit. */
  droppedInputs?: readonly string[];
}

/** An input beside the extract. A version stores its own copy, which the next import inherits by default. */
interface SideInput {
  /** The command's option is `--<name> <argument>`. */
  name: string;
  argument: string;
  description: string;
  optionKey: Exclude<keyof SideInputOptions, 'droppedInputs'>;
  /** Validates `sourcePath`, and fills the stored path, `tableName` and `metadataKey`. */
  importSource: (
    context: StorageContext,
    map: MapStorage,
    sourcePath: string,
  ) => Promise<Partial<MapMetadata>>;
  /** The file or directory of the version's copy. */
  getStoredPath: (map: MapStorage) => string;
  tableName?: string;
  metadataKey?: keyof MapMetadata;
}

export const SIDE_INPUTS: readonly SideInput[] = [
  {
    name: 'imagery',
    argument: 'FILE.pmtiles',
    description: 'a raster archive for the satellite and hybrid maps in the browser',
    optionKey: 'imageryPath',
    async importSource(_context, map, sourcePath) {
      const { minZoom, maxZoom, bbox, tileSizePx, attribution } = (await openRasterArchive(sourcePath))
        .header;
      await copyFile(sourcePath, getImageryPath(map));
      return { imagery: { minZoom, maxZoom, bbox, tileSizePx, attribution } };
    },
    getStoredPath: getImageryPath,
    metadataKey: 'imagery',
  },
  {
    name: 'toilet-map',
    argument: 'FILE.csv',
    description: 'the National Public Toilet Map, whose toilets and dump points join the POIs',
    optionKey: 'toiletMapPath',
    async importSource(_context, map, sourcePath) {
      await storeToiletMap(map, sourcePath);
      return {};
    },
    getStoredPath: getToiletMapPath,
  },
  {
    name: 'elevation',
    argument: 'DIRECTORY',
    description: 'SRTM tiles (.hgt or .hgt.zip) for hillshade, contours and elevation profiles',
    optionKey: 'elevationDirectory',
    importSource: async (context, map, sourcePath) => ({
      terrainBbox: await importElevation(context, map, sourcePath),
    }),
    getStoredPath: getElevationDirectory,
    tableName: 'elevation_tiles',
    metadataKey: 'terrainBbox',
  },
];

async function inheritSideInput(
  { database }: StorageContext,
  previous: MapVersion,
  map: MapStorage,
  { getStoredPath, tableName, metadataKey }: SideInput,
): Promise<Partial<MapMetadata>> {
  await cp(getStoredPath(previous), getStoredPath(map), {
    recursive: true,
    mode: constants.COPYFILE_FICLONE,
  });
  if (tableName) {
    await sql`
      INSERT INTO ${getMapTable(map, tableName)} SELECT * FROM ${getMapTable(previous, tableName)}
    `.execute(database);
  }
  return metadataKey ? { [metadataKey]: previous.metadata[metadataKey] } : {};
}

/** Stores each side input in `map`, from `options` or else from the current version. Resolves to their metadata. */
export async function importSideInputs(
  context: StorageContext,
  map: MapStorage,
  options: SideInputOptions,
  onProgress: (message: string) => void,
): Promise<Partial<MapMetadata>> {
  const previous = await findMapVersion(context);
  const metadata: Partial<MapMetadata> = {};
  for (const input of SIDE_INPUTS) {
    const { name } = input;
    const sourcePath = options[input.optionKey];
    if (options.droppedInputs?.includes(name)) {
      if (sourcePath) throw new OperatorError(`--${name} and --drop ${name} cannot be used together.`);
    } else if (sourcePath) {
      onProgress(`Reading ${name}`);
      Object.assign(metadata, await input.importSource(context, map, sourcePath));
    } else if (previous && existsSync(input.getStoredPath(previous))) {
      onProgress(`Keeping the current ${name} (--drop ${name} removes it)`);
      Object.assign(metadata, await inheritSideInput(context, previous, map, input));
    }
  }
  return metadata;
}
