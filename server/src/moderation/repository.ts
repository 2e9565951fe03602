import type { Page } from '@saltbush/core/api/common';
import type { ModerationStatus } from '@saltbush/core/api/enums';
import type { QueueCounts, QueueItem, SubmissionKind } from '@saltbush/core/api/moderation';
import { type RawBuilder, sql } from 'kysely';
import { conditionModerationSource } from '../conditions/moderation';
import type { Database } from '../database/connection';
import { photoModerationSource } from '../photos/moderation';
import { reviewModerationSource } from '../reviews/moderation';
import { AUTHOR_NAME } from '../submissions/author';
import type { ModerationSource } from '../submissions/moderation-source';
import { createPage, type PageQuery } from '../submissions/pagination';

export const MODERATION_SOURCES: Record<SubmissionKind, ModerationSource> = {
  review: reviewModerationSource,
  photo: photoModerationSource,
  condition: conditionModerationSource,
};

const joinUnionAll = (queries: RawBuilder<unknown>[]): RawBuilder<unknown> =>
  sql.join(queries, sql` UNION ALL `);

const SOURCE_QUERIES = Object.values(MODERATION_SOURCES).map(
  ({ kind, submissionsQuery }) => sql`
    SELECT ${sql.lit(kind)} AS kind, id, author_id, status, revision::bigint, subject, content, submitted_at
    FROM (${submissionsQuery}) AS source`,
);

const SUBMISSIONS = sql`(${joinUnionAll(SOURCE_QUERIES)}) AS submissions`;

const IS_REPORTED = sql`(status = 'approved' AND (id, revision) IN (SELECT submission_id, revision FROM abuse_reports))`;

/** A suspended author's pending items wait outside the queue, and return when the suspension is lifted. */
const IS_AWAITING_DECISION = sql`(status = 'pending' AND author_id NOT IN (SELECT author_id FROM author_suspensions))`;

const QUEUE_QUERIES = [
  ...SOURCE_QUERIES.map((query) => sql`${query} WHERE ${IS_AWAITING_DECISION}`),
  // The ANY condition lets each source look reported rows up by primary key.
  sql`SELECT * FROM ${SUBMISSIONS} WHERE id = ANY (ARRAY(SELECT submission_id FROM abuse_reports)) AND ${IS_REPORTED}`,
];

interface Submission {
  kind: SubmissionKind;
  authorId: string;
  status: ModerationStatus;
  revision: number;
}

export async function findSubmission(database: Database, id: string): Promise<Submission | undefined> {
  const { rows } = await sql<Submission>`
    SELECT kind, author_id, status, revision FROM ${SUBMISSIONS} WHERE id = ${id}`.execute(database);
  return rows[0];
}

export async function listQueueItems(
  database: Database,
  { kind, cursor, limit }: PageQuery & { kind?: SubmissionKind },
): Promise<Page<QueueItem>> {
  const selectPage = (query: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    SELECT id, kind, submitted_at FROM (${query}) AS queue
    WHERE ${kind ? sql`kind = ${kind}` : sql.lit(true)}
      AND ${cursor ? sql`(submitted_at, id) > (${cursor[1]}, ${cursor[2]})` : sql.lit(true)}
    ORDER BY submitted_at, id LIMIT ${limit + 1})`;
  // Each source reads one page of ids from its index, and `subject` and `content` are built for the merged page only.
  const pageIds = sql`SELECT id FROM ${selectPage(joinUnionAll(QUEUE_QUERIES.map(selectPage)))} AS page`;
  const { rows } = await sql<QueueItem>`
    SELECT submissions.id, kind, revision, submitted_at, subject, jsonb_strip_nulls(content) AS content,
      author_id, ${AUTHOR_NAME} AS author_name,
      ARRAY(
        SELECT DISTINCT reason FROM abuse_reports WHERE submission_id = submissions.id AND revision = submissions.revision
        ORDER BY reason LIMIT 10
      ) AS report_reasons
    FROM ${SUBMISSIONS} JOIN users ON users.id = author_id
    WHERE submissions.id = ANY (ARRAY(${pageIds})) ORDER BY submitted_at, submissions.id`.execute(database);
  return createPage(rows, limit, ({ submittedAt, id }) => [0, submittedAt, id]);
}

export async function countQueueItems(database: Database): Promise<QueueCounts> {
  const { rows } = await sql<{ kind: SubmissionKind; count: number }>`
    SELECT kind, count(*) FROM (${joinUnionAll(QUEUE_QUERIES)}) AS queue GROUP BY kind`.execute(database);
  const counts = { review: 0, photo: 0, condition: 0 };
  for (const { kind, count } of rows) counts[kind] = count;
  return counts;
}
