import path from 'node:path';
import type { MapMetadata } from '@saltbush/core/api/map-data';
import { type RawBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import { HttpError } from '../http/errors';

/** Where one import's data lives. Its tables and files are immutable once the version is current. */
export interface MapStorage {
  id: string;
  schemaName: string;
  directory: string;
}

export interface MapVersion extends MapStorage {
  metadata: MapMetadata;
}

export function getMapStorage(dataDirectory: string, id: string): MapStorage {
  return { id, schemaName: `map_${id}`, directory: path.join(dataDirectory, 'maps', id) };
}

/** A schema-qualified table reference for the `sql` template tag. */
export function getMapTable(map: MapStorage, tableName: string): RawBuilder<unknown> {
  return sql.id(map.schemaName, tableName);
}

/** Queried per request, so every process sees a new import at once. */
export async function findMapVersion({ database, config }: StorageContext): Promise<MapVersion | null> {
  const row = await database
    .selectFrom('mapVersions')
    .selectAll()
    .where('isCurrent', '=', true)
    .executeTakeFirst();
  return row ? { ...getMapStorage(config.dataDirectory, row.id), metadata: row.metadata } : null;
}

export async function requireMapVersion(context: StorageContext): Promise<MapVersion> {
  const version = await findMapVersion(context);
  if (!version) throw new HttpError(404, 'no_map_data', 'This server has no map data yet.');
  return version;
}

export function getImageryPath(map: MapStorage): string {
  return path.join(map.directory, 'imagery.pmtiles');
}
