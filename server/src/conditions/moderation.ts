import { sql } from 'kysely';
import type { ModerationSource } from '../submissions/moderation-source';
import { selectPhotoKey } from './repository';

export const conditionModerationSource: ModerationSource = {
  kind: 'condition',
  submissionsQuery: sql`
    SELECT id, user_id AS author_id, status, revision, submitted_at,
      jsonb_build_object(
        'kind', CASE WHEN poi_id IS NULL THEN 'track' ELSE 'poi' END,
        'id', COALESCE(poi_id, track_id, ''),
        'name', COALESCE(track_name, 'Unnamed track')
      ) AS subject,
      jsonb_build_object(
        'condition', condition, 'observedOn', observed_on, 'text', note, 'hazard', hazard, 'isAnswer', hazard_id <> id,
        'position', CASE WHEN hazard IS NOT NULL THEN jsonb_build_object('lat', lat, 'lon', lon) END,
        'remoteKey', ${selectPhotoKey(['pending', 'approved'])}
      ) AS content
    FROM condition_reports AS report WHERE user_id IS NOT NULL`,
  async updateStatus(transaction, { id, revision, status, rejectionReason }) {
    const { numAffectedRows } = await sql`
      UPDATE condition_reports SET status = ${status}, rejection_reason = ${rejectionReason}, revision = revision + 1
      WHERE id = ${id} AND revision = ${revision}::bigint
    `.execute(transaction);
    return Boolean(numAffectedRows);
  },
};
