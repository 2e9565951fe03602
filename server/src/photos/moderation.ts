import { sql } from 'kysely';
import type { ModerationSource } from '../submissions/moderation-source';
import { allocateRevision } from '../sync-storage/revisions';
import { IS_PUBLISHABLE } from './repository';

export const photoModerationSource: ModerationSource = {
  kind: 'photo',
  submissionsQuery: sql`
    SELECT id, owner_id AS author_id, status, revision, created_at AS submitted_at,
      CASE WHEN poi_id IS NOT NULL THEN jsonb_build_object('kind', 'poi', 'id', poi_id, 'name', poi_name)
        WHEN trip_id IS NULL THEN (
          SELECT jsonb_build_object('kind', 'track', 'id', COALESCE(track_id, ''), 'name', COALESCE(track_name, 'Unnamed track'))
          FROM condition_reports WHERE photo_id = photos.id AND user_id = photos.owner_id LIMIT 1
        )
        ELSE (SELECT jsonb_build_object('kind', 'trip', 'id', id, 'name', name) FROM trips WHERE id = photos.trip_id)
      END AS subject,
      jsonb_build_object('remoteKey', remote_key, 'authorName', submitted_name) AS content
    FROM photos WHERE ${IS_PUBLISHABLE}`,
  async updateStatus(transaction, { id, authorId, revision, status, rejectionReason, decidedAt }) {
    const nextRevision = await allocateRevision(transaction, authorId);
    const { numUpdatedRows } = await transaction
      .updateTable('photos')
      .set({ status, rejectionReason, revision: nextRevision, updatedAt: decidedAt })
      .where('id', '=', id)
      .where('revision', '=', revision)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  },
};
