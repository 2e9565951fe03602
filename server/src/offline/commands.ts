import { existsSync } from 'node:fs';
import { TERRAIN_TILESET_IDS } from '@saltbush/core/map-style/tilesets';
import type { CellId } from '@saltbush/core/offline/cells';
import { BACKBONE_TILESET_ID, listChunkIds } from '@saltbush/core/offline/chunk-ids';
import type { Command } from 'commander';
import pLimit from 'p-limit';
import { runWithContext } from '../command-context';
import type { StorageContext } from '../context';
import { findMapVersion, type MapVersion } from '../map-data/versions';
import { OperatorError } from '../operator-error';
import { buildChunk } from './build-chunk';
import { CONCURRENT_BUILD_COUNT, getChunkPath, writeChunkFile } from './chunk-cache';
import { listManifestEntries } from './manifest';
import { searchNamedAreas } from './named-areas';
import { openTileset } from './tilesets';

const TILESET_IDS = ['base', ...TERRAIN_TILESET_IDS, BACKBONE_TILESET_ID];

/** The cells of every area whose name or state code equals `areaName`, ignoring case. */
async function findAreaCells(
  { database }: StorageContext,
  map: MapVersion,
  areaName: string,
): Promise<CellId[]> {
  const text = areaName.trim().toLowerCase();
  const candidates = await searchNamedAreas(database, map, text);
  const matches = candidates.filter(
    ({ id, name }) => id.toLowerCase() === text || name.toLowerCase() === text,
  );
  if (matches.length > 0) return matches.flatMap(({ cells }) => cells);
  const suggestion = candidates[0] ? ` Did you mean "${candidates[0].name}"?` : '';
  throw new OperatorError(`No state, national park or town is named "${areaName}".${suggestion}`);
}

/** Builds the areas' chunks that are not yet cached, and returns their count. */
export async function buildAreaChunks(
  context: StorageContext,
  areaNames: string[],
  onChunkBuilt: (chunkId: string) => void,
): Promise<number> {
  const map = await findMapVersion(context);
  if (!map) throw new OperatorError('There is no map yet. Run "npm run map:import" first.');
  const cells = (await Promise.all(areaNames.map((name) => findAreaCells(context, map, name)))).flat();
  const limit = pLimit(CONCURRENT_BUILD_COUNT);
  let chunkCount = 0;
  for (const tilesetId of TILESET_IDS) {
    const tileset = (await openTileset(context, map, tilesetId))!;
    const entries = await listManifestEntries(tileset, listChunkIds([tilesetId], cells));
    const builds = entries.map((entry) =>
      limit(async () => {
        const filePath = getChunkPath(map, entry);
        if (existsSync(filePath)) return;
        await writeChunkFile(context, filePath, await buildChunk(context, map, tileset, entry));
        chunkCount++;
        onChunkBuilt(entry.id);
      }),
    );
    await Promise.all(builds).finally(limit.clearQueue);
  }
  return chunkCount;
}

export function registerOfflineCommands(program: Command): void {
  program
    .command('build-chunks <AREA...>')
    .description('build the downloads of states, national parks or towns before anyone asks for them')
    .action((areaNames: string[]) =>
      runWithContext(async (context) => {
        console.log(`Chunks built: ${await buildAreaChunks(context, areaNames, console.log)}`);
      }),
    );
}
