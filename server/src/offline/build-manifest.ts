import type { StorageContext } from '../context';
import type { MapVersion } from '../map-data/versions';
import { insertBaseManifest } from './base-manifest';
import { createNamedAreaTable } from './manifest-tables';
import { insertRoadManifest } from './road-chunks';
import { insertTerrainManifest } from './terrain-manifest';

/** Records a fingerprint and an estimated size for each rendered chunk. It reads the search and POI tables. */
export async function buildChunkManifest({ database }: StorageContext, map: MapVersion): Promise<void> {
  await insertBaseManifest(database, map);
  await insertRoadManifest(database, map);
  await insertTerrainManifest(database, map);
  await createNamedAreaTable(database, map);
}
