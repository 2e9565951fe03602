import { sql } from 'kysely';
import type { ModerationSource } from '../submissions/moderation-source';

export const reviewModerationSource: ModerationSource = {
  kind: 'review',
  submissionsQuery: sql`
    SELECT id, user_id AS author_id, status, revision, submitted_at,
      jsonb_build_object('kind', 'poi', 'id', poi_id, 'name', poi_name) AS subject,
      jsonb_build_object('rating', rating, 'text', text, 'visitedMonth', visited_month,
        'authorName', submitted_name, 'authorVehicle', submitted_vehicle) AS content
    FROM reviews`,
  async updateStatus(transaction, { id, revision, status, rejectionReason }) {
    const { numUpdatedRows } = await transaction
      .updateTable('reviews')
      .set({ status, rejectionReason, revision: revision + 1 })
      .where('id', '=', id)
      .where('revision', '=', revision)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  },
};
