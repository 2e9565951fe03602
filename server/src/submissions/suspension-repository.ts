import type { Page } from '@saltbush/core/api/common';
import type { Suspension } from '@saltbush/core/api/moderation';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { AUTHOR_NAME } from './author-sql';
import { createPage, type PageQuery } from './pagination';

declare module '../database/tables' {
  interface Tables {
    authorSuspensions: Omit<Suspension, 'authorName'> & { moderatorId: string | null };
  }
}

export function findSuspension(
  database: Database,
  authorId: string,
): Promise<Tables['authorSuspensions'] | undefined> {
  return database
    .selectFrom('authorSuspensions')
    .selectAll()
    .where('authorId', '=', authorId)
    .executeTakeFirst();
}

/** Newest first. */
export async function listSuspensions(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<Suspension>> {
  const rows = await database
    .selectFrom('authorSuspensions')
    .innerJoin('users', 'users.id', 'authorId')
    .select(['authorId', 'reason', 'suspendedAt', AUTHOR_NAME.as('authorName')])
    .where(cursor ? sql<SqlBool>`(suspended_at, author_id) < (${cursor[1]}, ${cursor[2]})` : sql.lit(true))
    .orderBy('suspendedAt', 'desc')
    .orderBy('authorId', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, ({ suspendedAt, authorId }) => [0, suspendedAt, authorId]);
}

/** Resolves to false when `authorId` is a moderator or has no account. */
export async function saveSuspension(
  database: Database,
  { authorId, moderatorId, reason, suspendedAt }: Tables['authorSuspensions'],
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    INSERT INTO author_suspensions (author_id, moderator_id, reason, suspended_at)
    SELECT id, ${moderatorId}::uuid, ${reason}, ${suspendedAt}::timestamptz FROM users
    WHERE id = ${authorId} AND role <> 'moderator'
    ON CONFLICT (author_id) DO UPDATE SET moderator_id = excluded.moderator_id, reason = excluded.reason
  `.execute(database);
  return Boolean(numAffectedRows);
}

export async function deleteSuspension(database: Database, authorId: string): Promise<void> {
  await database.deleteFrom('authorSuspensions').where('authorId', '=', authorId).execute();
}
