import type { ModerationStatus } from '@saltbush/core/api/enums';
import type { DecisionRequest, SubmissionKind } from '@saltbush/core/api/moderation';

interface SubmissionColumns {
  submissionId: string;
  revision: number;
  authorId: string;
}

declare module '../database/tables' {
  interface Tables {
    moderationDecisions: SubmissionColumns & {
      kind: SubmissionKind;
      moderatorId: string | null;
      decision: DecisionRequest['decision'];
      reason: string | null;
      decidedAt: string;
      /** Null, like `nextRevision`, in a decision that release 1.0 made. */
      previousStatus: ModerationStatus | null;
      nextRevision: number | null;
      undoneAt: string | null;
    };
    abuseReports: SubmissionColumns & {
      reporterId: string;
      reason: string;
      reportedText: string | null;
      closedRevision: number | null;
    };
  }
}
