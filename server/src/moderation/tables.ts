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
    };
    abuseReports: SubmissionColumns & { reporterId: string; reason: string };
  }
}
