import { sql } from 'kysely';
import type { ModerationSource } from '../submissions/moderation-source';

export const conditionModerationSource: ModerationSource = {
  kind: 'condition',
  submissionsQuery: sql`
    SELECT id, user_id AS author_id, status, revision, submitted_at,
      jsonb_build_object('kind', 'track', 'id', track_id, 'name', COALESCE(track_name, 'Unnamed track')) AS subject,
      jsonb_build_object('condition', condition, 'observedOn', observed_on, 'text', note) AS content
    FROM condition_reports`,
  async updateStatus(transaction, { id, revision, status, rejectionReason }) {
    const { numAffectedRows } = await sql`
      UPDATE condition_reports SET status = ${status}, rejection_reason = ${rejectionReason}, revision = revision + 1
      WHERE id = ${id} AND revision = ${revision}::bigint
    `.execute(transaction);
    return Boolean(numAffectedRows);
  },
};
