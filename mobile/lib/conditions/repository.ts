import {
  conditionPageSchema,
  type ConditionQuery,
  type MappedCondition,
} from '@saltbush/core/api/conditions';
import type { SqlExecutor } from '../database/database';
import type { Runtime } from '../runtime/runtime';

const MATCHES_QUERY_SQL = `
  EXISTS (
    SELECT 1 FROM json_each(?) AS box
    WHERE east >= box.value ->> 0 AND north >= box.value ->> 1
      AND west <= box.value ->> 2 AND south <= box.value ->> 3
      AND NOT (? AND conditionJson ->> 'condition' = 'open')
  ) OR EXISTS (
    SELECT 1 FROM json_each(aliasIdsJson) AS alias WHERE alias.value IN (SELECT value FROM json_each(?))
  )`;

function toParameters({
  bboxes = [],
  trackIds = [],
  excludesOpen = false,
}: ConditionQuery): (string | number)[] {
  return [JSON.stringify(bboxes), Number(excludesOpen), JSON.stringify(trackIds)];
}

export async function listStoredConditions(
  executor: SqlExecutor,
  query: ConditionQuery,
): Promise<MappedCondition[]> {
  const rows = await executor.selectRows<{ conditionJson: string }>(
    `SELECT conditionJson FROM trackConditions WHERE ${MATCHES_QUERY_SQL} ORDER BY trackId`,
    toParameters(query),
  );
  return rows.map(({ conditionJson }) => JSON.parse(conditionJson) as MappedCondition);
}

/** Every stored condition, without its geometry. */
export async function listStoredObservations(
  executor: SqlExecutor,
): Promise<Omit<MappedCondition, 'polylines'>[]> {
  const rows = await executor.selectRows<{ conditionJson: string }>(
    `SELECT json_remove(conditionJson, '$.polylines') AS conditionJson FROM trackConditions ORDER BY trackId`,
  );
  return rows.map(({ conditionJson }) => JSON.parse(conditionJson));
}

/** Stores the server's answer to `query`, and drops the stored conditions that it no longer lists. */
export async function replaceConditions(
  executor: SqlExecutor,
  query: ConditionQuery,
  conditions: readonly MappedCondition[],
): Promise<void> {
  // A stored condition can be under an id that its track had before a reimport.
  const trackIds = [...(query.trackIds ?? []), ...conditions.flatMap(({ aliasIds }) => aliasIds)];
  await executor.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `DELETE FROM trackConditions WHERE ${MATCHES_QUERY_SQL}`,
      toParameters({ ...query, trackIds }),
    );
    await transaction.runStatement(
      `INSERT OR REPLACE INTO trackConditions (trackId, west, south, east, north, aliasIdsJson, conditionJson)
       SELECT value ->> 'trackId', value ->> '$.bbox[0]', value ->> '$.bbox[1]', value ->> '$.bbox[2]',
         value ->> '$.bbox[3]', value -> 'aliasIds', value
       FROM json_each(?)`,
      [JSON.stringify(conditions)],
    );
  });
}

export async function refreshConditions({ api, database }: Runtime, query: ConditionQuery): Promise<void> {
  const { items } = await api.requestJson('/conditions/query', conditionPageSchema, { body: query });
  await replaceConditions(database, query, items);
}
