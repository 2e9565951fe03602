import type { Position } from '@saltbush/core/api/common';
import { containsPoint } from '@saltbush/core/geo/bbox';
import type { MapVersion } from '../map-data/versions';
import { readGrid } from './grid-store';
import { formatGridName, interpolateHeight } from './height-grid';

async function readElevation(map: MapVersion, [lon, lat]: Position): Promise<number | null> {
  const { terrainBbox } = map.metadata;
  if (!terrainBbox || !containsPoint(terrainBbox, { lat, lon })) return null;
  // The north and east edges of the data belong to the squares inside it.
  const west = Math.min(Math.floor(lon), terrainBbox[2] - 1);
  const south = Math.min(Math.floor(lat), terrainBbox[3] - 1);
  const grid = await readGrid(map, formatGridName(west, south));
  const heightM = grid ? interpolateHeight(grid, lon - west, south + 1 - lat) : NaN;
  return Number.isNaN(heightM) ? null : heightM;
}

/** Heights above sea level in metres, parallel to `positions`; null where the map has no elevation data. */
export async function readElevations(
  map: MapVersion,
  positions: readonly Position[],
): Promise<(number | null)[]> {
  const heightsM: (number | null)[] = [];
  for (const position of positions) heightsM.push(await readElevation(map, position));
  return heightsM;
}
