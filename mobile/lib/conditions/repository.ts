import { timestampSchema } from '@saltbush/core/api/common';
import {
  conditionChangesSchema,
  type ConditionPartition,
  conditionPartitionSchema,
  type RoadCondition,
  roadConditionSchema,
} from '@saltbush/core/api/conditions';
import { parseKnownValues } from '@saltbush/core/api/unknown-values';
import { startTimeSlice } from '@saltbush/core/scheduling/time-slice';
import pLimit from 'p-limit';
import { z } from 'zod';
import { UpdateRequiredError } from '../api/errors';
import { raceAbort, transferJson } from '../api/transfer';
import type { SqlExecutor } from '../database/database';
import { defineSingleton, getTimestamp, type Runtime } from '../runtime/runtime';
import { type Setting, writeSetting } from '../settings/settings';

/** When the device last received the nationwide conditions. */
export const CLOSURES_UPDATED_SETTING: Setting<string | null> = {
  key: 'closuresUpdatedAt',
  scope: 'device',
  schema: timestampSchema.nullable(),
  defaultValue: null,
};

export type PublishedConditions = Required<Omit<ConditionPartition, 'digest'>>;

/** Conditions are parsed one at a time, between time slices. */
const unparsedChangesSchema = conditionChangesSchema.extend({
  partitions: z.array(conditionPartitionSchema.extend({ conditions: z.array(z.unknown()) })),
});

/** A response describes the digests that its request listed, so refreshes must not overlap. */
const getRefreshMutex = defineSingleton(() => pLimit(1));

/** `digests` identifies the content, whichever database it came from. */
let cached: { digests: string; published: PublishedConditions } | undefined;

async function listDigests(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ digest: string }>(
    'SELECT digest FROM conditionPartitions ORDER BY 1',
  );
  return rows.map(({ digest }) => digest);
}

/** Every published condition in the country. The same object is returned until they change. */
export async function readPublishedConditions(executor: SqlExecutor): Promise<PublishedConditions> {
  const digests = (await listDigests(executor)).join();
  if (cached?.digests === digests) return cached.published;
  const rows = await executor.selectRows<{ digest: string; partitionJson: string }>(
    'SELECT * FROM conditionPartitions ORDER BY digest',
  );
  const partitions = rows.map(
    ({ partitionJson }) => JSON.parse(partitionJson) as Partial<PublishedConditions>,
  );
  const published = {
    conditions: partitions.flatMap(({ conditions = [] }) => conditions),
    sources: partitions.flatMap(({ sources = [] }) => sources),
    states: partitions.flatMap(({ states = [] }) => states),
  };
  cached = { digests: rows.map(({ digest }) => digest).join(), published };
  return published;
}

async function applyChanges(runtime: Runtime, signal?: AbortSignal): Promise<void> {
  const { api, database } = runtime;
  const body = { digests: await listDigests(database) };
  const changes = await transferJson(api, '/conditions/changes', unparsedChangesSchema, { body, signal });
  const slice = startTimeSlice();
  const rows: string[][] = [];
  for (const { digest, ...partition } of changes.partitions) {
    const conditions: RoadCondition[] = [];
    for (const value of partition.conditions) {
      const { data, error } = parseKnownValues(roadConditionSchema, value);
      if (error) throw new UpdateRequiredError(error);
      conditions.push(data);
      if (slice.isExpired()) await slice.yieldToEventLoop();
    }
    rows.push([digest, JSON.stringify({ ...partition, conditions })]);
  }
  await database.runTransaction(async (transaction) => {
    for (const digest of changes.removedDigests)
      await transaction.runStatement('DELETE FROM conditionPartitions WHERE digest = ?', [digest]);
    for (const row of rows)
      await transaction.runStatement('INSERT OR REPLACE INTO conditionPartitions VALUES (?, ?)', row);
    await writeSetting(transaction, CLOSURES_UPDATED_SETTING, getTimestamp(runtime));
  });
}

/** Downloads the partitions that have changed. It is nationwide, because a route can leave the downloaded cells. */
export function refreshConditions(runtime: Runtime, signal?: AbortSignal): Promise<void> {
  const refresh = getRefreshMutex(runtime)(applyChanges, runtime, signal);
  // The refresh may be queued behind a stalled one, which `signal` does not abort.
  return signal ? raceAbort(refresh, signal) : refresh;
}
