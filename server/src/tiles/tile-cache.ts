import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { writeFileAtomically } from '../atomic-file';
import { readTile } from './read-tile';

/** `readTile`, keeping each terrain tile in the map version's directory: rendering one blocks the process for 30 ms or more. */
export const readCachedTile: typeof readTile = async (context, map, tilesetId, z, x, y) => {
  if (tilesetId === 'base' || tilesetId === 'imagery') return readTile(context, map, tilesetId, z, x, y);
  const filePath = path.join(map.directory, 'tiles', `${tilesetId}/${z}/${x}/${y}`);
  if (existsSync(filePath)) return readFile(filePath);
  const tile = await readTile(context, map, tilesetId, z, x, y);
  if (tile) await writeFileAtomically(filePath, tile);
  return tile;
};
