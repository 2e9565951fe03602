import { sql } from 'kysely';
import type { Database } from '../database/connection';

async function advanceCounter(transaction: Database, ownerId: string, increment: number): Promise<number> {
  const { revision } = await transaction
    .insertInto('revisionCounters')
    .values({ ownerId, revision: increment })
    .onConflict((conflict) =>
      conflict.column('ownerId').doUpdateSet({ revision: sql`revision_counters.revision + ${increment}` }),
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
