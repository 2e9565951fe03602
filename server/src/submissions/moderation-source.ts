import type { ModerationStatus } from '@saltbush/core/api/enums';
import type { SubmissionKind } from '@saltbush/core/api/moderation';
import type { RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

interface StatusChange {
  id: string;
  authorId: string;
  /** The revision that the moderator saw. */
  revision: number;
  /** `pending` when a decision is undone. */
  status: ModerationStatus;
  rejectionReason: string | null;
  decidedAt: string;
}

/** One kind of moderated content. The queue, abuse reports and the decision log are built on this. */
export interface ModerationSource {
  kind: SubmissionKind;
  /**
   * A SELECT of every record that moderators may act on, whatever its status, with the columns `id`,
   * `author_id`, `status`, `revision`, `submitted_at`, and the jsonb `subject` and `content` of `QueueItem`.
   * `submitted_at` must be in whole milliseconds, which is the precision of a page cursor. A record that
   * is published under a stored name gives that name as `content.authorName`.
   */
  submissionsQuery: RawBuilder<unknown>;
  /** Sets the status and increases the revision. Resolves to false when the row is not at `change.revision`. */
  updateStatus: (transaction: Database, change: StatusChange) => Promise<boolean>;
}
