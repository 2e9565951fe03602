import type { ConditionSource, RoadCondition, StateOutline } from '@saltbush/core/api/conditions';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { getMapTable, type MapStorage } from '../../map-data/versions';

/** About 1 km. */
const STATE_TOLERANCE_DEG = 0.01;

export type StoredSource = Selectable<Tables['conditionSources']>;

/** Runs `action` in a transaction that excludes every other writer of official conditions. */
export function withSourcesLocked<Result>(
  database: Database,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE condition_sources IN EXCLUSIVE MODE`.execute(transaction);
    return action(transaction);
  });
}

export function listSources(
  database: Database,
): Promise<(ConditionSource & { conditions: RoadCondition[] })[]> {
  return database
    .selectFrom('conditionSources')
    .select(['id', 'name', 'credit', 'state', 'importedAt', 'conditions'])
    .orderBy('id')
    .execute();
}

export function findSource(database: Database, id: string): Promise<StoredSource | undefined> {
  return database.selectFrom('conditionSources').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function saveSource(database: Database, source: StoredSource): Promise<void> {
  const row = {
    ...source,
    events: JSON.stringify(source.events),
    conditions: JSON.stringify(source.conditions),
  };
  await database
    .insertInto('conditionSources')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function deleteSource(database: Database, id: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('conditionSources')
    .where('id', '=', id)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function listStateOutlines(database: Database, map: MapStorage): Promise<StateOutline[]> {
  const { rows } = await sql<StateOutline>`
    SELECT code, name, to_json(ARRAY(
      SELECT to_json(ARRAY(SELECT ST_AsEncodedPolyline(ST_ExteriorRing(ring.geom)) FROM ST_DumpRings(part.geom) AS ring))
      FROM ST_Dump(ST_Simplify(states.geom, ${STATE_TOLERANCE_DEG})) AS part
    )) AS polygons
    FROM ${getMapTable(map, 'states')} ORDER BY name
  `.execute(database);
  return rows;
}
