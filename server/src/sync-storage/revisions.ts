import type { RevisionRange } from '@saltbush/core/api/sync';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Changes with every restore or failover, each of which restarts PostgreSQL or creates the table's file again. */
const DATABASE_INSTANCE = sql<string>`
  (extract(epoch FROM pg_postmaster_start_time()) || ' ' || pg_relation_filepath('revision_counters'))`;

/**
 * A restored counter is behind the revisions that devices hold. So on each new database instance it skips
 * to the time in milliseconds, which exceeds them all. A device that holds a skipped revision has a write
 * that the server lost; after a plain restart, no device does.
 */
const IS_SAME_INSTANCE = sql`revision_counters.database_instance = excluded.database_instance`;
const LAST_SKIPPED_REVISION = sql`greatest(revision_counters.revision, (extract(epoch FROM now()) * 1000)::bigint)`;

export async function advanceCounter(
  transaction: Database,
  ownerId: string,
  increment: number,
): Promise<number> {
  const { revision } = await transaction
    .insertInto('revisionCounters')
    .values({ ownerId, revision: increment, databaseInstance: DATABASE_INSTANCE })
    .onConflict((conflict) =>
      conflict.column('ownerId').doUpdateSet({
        databaseInstance: sql`excluded.database_instance`,
        revision: sql`CASE WHEN ${IS_SAME_INSTANCE} THEN revision_counters.revision
          ELSE ${LAST_SKIPPED_REVISION} END + ${increment}`,
        skippedRanges: sql`CASE WHEN ${IS_SAME_INSTANCE} THEN revision_counters.skipped_ranges
          ELSE revision_counters.skipped_ranges
            || to_jsonb(ARRAY[[revision_counters.revision + 1, ${LAST_SKIPPED_REVISION}]]) END`,
      }),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/**
 * Returns the owner's next revision. It must run in the transaction that writes the row: the counter
 * stays locked until commit, so an owner's revisions become visible in order and a cursor skips none.
 * Call it before locking any other row of the owner, or two writers can deadlock.
 */
export function allocateRevision(transaction: Database, ownerId: string): Promise<number> {
  return advanceCounter(transaction, ownerId, 1);
}

/** Excludes the owner's other writers until `transaction` ends, and returns the latest revision. */
export function lockOwner(transaction: Database, ownerId: string): Promise<number> {
  return advanceCounter(transaction, ownerId, 0);
}

/** The owner's skipped ranges that end at or after `minRevision`, in ascending order. */
export async function listSkippedRanges(
  database: Database,
  ownerId: string,
  minRevision: number,
): Promise<RevisionRange[]> {
  const counter = await database
    .selectFrom('revisionCounters')
    .select('skippedRanges')
    .where('ownerId', '=', ownerId)
    .where('databaseInstance', '=', DATABASE_INSTANCE)
    .executeTakeFirst();
  if (counter) return counter.skippedRanges.filter(([, lastRevision]) => lastRevision >= minRevision);
  await advanceCounter(database, ownerId, 0);
  return listSkippedRanges(database, ownerId, minRevision);
}
