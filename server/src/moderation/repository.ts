import type { Page } from '@saltbush/core/api/common';
import type { ModerationStatus } from '@saltbush/core/api/enums';
import type { QueueCounts, QueueItem, SubmissionKind } from '@saltbush/core/api/moderation';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import { conditionModerationSource } from '../conditions/moderation';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { photoModerationSource } from '../photos/moderation';
import { poiEditModerationSource } from '../pois/edit-repository';
import { reviewModerationSource } from '../reviews/moderation';
import { AUTHOR_NAME } from '../submissions/author-sql';
import type { ModerationSource } from '../submissions/moderation-source';
import { createPage, type PageQuery } from '../submissions/pagination';

export const MODERATION_SOURCES: Record<SubmissionKind, ModerationSource> = {
  review: reviewModerationSource,
  photo: photoModerationSource,
  condition: conditionModerationSource,
  place: poiEditModerationSource,
};

const joinUnionAll = (queries: RawBuilder<unknown>[]): RawBuilder<unknown> =>
  sql.join(queries, sql` UNION ALL `);

const SOURCE_QUERIES = Object.values(MODERATION_SOURCES).map(
  ({ kind, submissionsQuery }) => sql`
    SELECT ${sql.lit(kind)} AS kind, id, author_id, status, revision::bigint, subject, content, submitted_at
    FROM (${submissionsQuery}) AS source`,
);

const SUBMISSIONS = sql`(${joinUnionAll(SOURCE_QUERIES)}) AS submissions`;

const OPEN_REPORTS = sql`abuse_reports WHERE closed_revision IS NULL`;

/** A suspended author's pending items are excluded from the queue until the suspension is deleted. */
const IS_AWAITING_DECISION = sql`(status = 'pending' AND author_id NOT IN (SELECT author_id FROM author_suspensions))`;

const QUEUE_QUERIES = [
  ...SOURCE_QUERIES.map((query) => sql`${query} WHERE ${IS_AWAITING_DECISION}`),
  // The ANY condition lets each source look reported rows up by primary key.
  sql`SELECT * FROM ${SUBMISSIONS} WHERE id = ANY (ARRAY(SELECT submission_id FROM ${OPEN_REPORTS})) AND status = 'approved'`,
];

interface Submission {
  kind: SubmissionKind;
  authorId: string;
  status: ModerationStatus;
  revision: number;
  text: string | null;
}

export async function findSubmission(database: Database, id: string): Promise<Submission | undefined> {
  const { rows } = await sql<Submission>`
    SELECT kind, author_id, status, revision, content ->> 'text' AS text FROM ${SUBMISSIONS} WHERE id = ${id}`.execute(
    database,
  );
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
      author_id, COALESCE(NULLIF(content ->> 'authorName', ''), ${AUTHOR_NAME}) AS author_name,
      ARRAY(SELECT DISTINCT reason FROM ${OPEN_REPORTS} AND submission_id = submissions.id ORDER BY reason LIMIT 10) AS report_reasons,
      (
        SELECT reported_text FROM ${OPEN_REPORTS} AND submission_id = submissions.id AND reported_text <> content ->> 'text' LIMIT 1
      ) AS reported_text
    FROM ${SUBMISSIONS} JOIN users ON users.id = author_id
    WHERE submissions.id = ANY (ARRAY(${pageIds})) ORDER BY submitted_at, submissions.id`.execute(database);
  return createPage(rows, limit, ({ submittedAt, id }) => [0, submittedAt, id]);
}

export async function countQueueItems(database: Database): Promise<QueueCounts> {
  // Grouping each query by itself spares hashing every row, since `kind` is a constant in most.
  const { rows } = await sql<{ kind: SubmissionKind; count: number }>`${joinUnionAll(
    QUEUE_QUERIES.map((query) => sql`SELECT kind, count(*) FROM (${query}) AS queue GROUP BY kind`),
  )}`.execute(database);
  const counts = Object.fromEntries(Object.keys(MODERATION_SOURCES).map((kind) => [kind, 0])) as QueueCounts;
  for (const { kind, count } of rows) counts[kind] += count;
  return counts;
}

/** Logs `decision`, and closes the reports that it resolves. */
export async function insertDecision(
  transaction: Database,
  decision: Insertable<Tables['moderationDecisions']>,
): Promise<void> {
  await transaction
    .updateTable('abuseReports')
    .set({ closedRevision: decision.revision })
    .where('submissionId', '=', decision.submissionId)
    .where('closedRevision', 'is', null)
    .execute();
  await transaction.insertInto('moderationDecisions').values(decision).execute();
}

/** Marks the decision on `revision` as undone, reopens its reports, and resolves to it. */
export async function revokeDecision(
  transaction: Database,
  submissionId: string,
  revision: number,
  undoneAt: string,
): Promise<Tables['moderationDecisions'] | undefined> {
  await transaction
    .updateTable('abuseReports')
    .set({ closedRevision: null })
    .where('submissionId', '=', submissionId)
    .where('closedRevision', '=', revision)
    .execute();
  return transaction
    .updateTable('moderationDecisions')
    .set({ undoneAt })
    .where('submissionId', '=', submissionId)
    .where('revision', '=', revision)
    .returningAll()
    .executeTakeFirst();
}

export async function saveReport(
  database: Database,
  report: Insertable<Tables['abuseReports']>,
): Promise<void> {
  await database
    .insertInto('abuseReports')
    .values(report)
    .onConflict((conflict) =>
      conflict.columns(['submissionId', 'revision', 'reporterId']).doUpdateSet({ reason: report.reason }),
    )
    .execute();
}
