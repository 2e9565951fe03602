import type { ConditionReportRequest } from '@saltbush/core/api/conditions';
import type { ModerationStatus } from '@saltbush/core/api/enums';
import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    /** The track columns describe the track as it was when the report arrived. */
    conditionReports: ConditionReportRequest & {
      userId: string;
      wayIds: number[];
      lengthM: number;
      submittedAt: string;
      status: Generated<ModerationStatus>;
      rejectionReason: string | null;
      revision: Generated<number>;
    };
  }
}
