import path from 'node:path';
import type { MapMetadata } from '@saltbush/core/api/map-data';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { StorageContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { HttpError } from '../http/errors';

/** The location of one import's data. Its tables and files are immutable once the version is current. */
export interface MapStorage {
  id: string;
  schemaName: string;
  directory: string;
}

export interface MapVersion extends MapStorage {
  metadata: MapMetadata;
}

type VersionRow = Pick<MapVersion, 'id' | 'metadata'>;

export function getMapStorage(dataDirectory: string, id: string): MapStorage {
  return { id, schemaName: `map_${id}`, directory: path.join(dataDirectory, 'maps', id) };
}

/** A schema-qualified table reference for the `sql` template tag. */
export function getMapTable(map: MapStorage, tableName: string): RawBuilder<unknown> {
  return sql.id(map.schemaName, tableName);
}

/** Queried per request, so every process sees a new import immediately. */
export function selectCurrentVersion(
  database: Database,
): SelectQueryBuilder<Tables, 'mapVersions', VersionRow> {
  return database.selectFrom('mapVersions').select(['id', 'metadata']).where('isCurrent', '=', true);
}

export function toMapVersion({ config }: StorageContext, row: VersionRow | undefined): MapVersion {
  if (!row) throw new HttpError(404, 'no_map_data', 'This server has no map data yet.');
  return { ...getMapStorage(config.dataDirectory, row.id), metadata: row.metadata };
}

export async function findMapVersion(context: StorageContext): Promise<MapVersion | null> {
  const row = await selectCurrentVersion(context.database).executeTakeFirst();
  return row ? toMapVersion(context, row) : null;
}

export async function requireMapVersion(context: StorageContext): Promise<MapVersion> {
  return toMapVersion(context, await selectCurrentVersion(context.database).executeTakeFirst());
}

export function getImageryPath(map: MapStorage): string {
  return path.join(map.directory, 'imagery.pmtiles');
}
