import type { ConditionReportRequest, ConditionSource, RoadCondition } from '@saltbush/core/api/conditions';
import type { ModerationStatus } from '@saltbush/core/api/enums';
import type { Generated, JSONColumnType } from 'kysely';
import type { OfficialEvent } from './official/event';

declare module '../database/tables' {
  interface Tables {
    /** The track columns describe the track as it was when the report arrived. */
    conditionReports: ConditionReportRequest & {
      userId: string | null;
      wayIds: number[];
      lengthM: number;
      submittedAt: string;
      status: Generated<ModerationStatus>;
      rejectionReason: string | null;
      revision: Generated<number>;
    };
    conditionSources: ConditionSource & {
      events: JSONColumnType<OfficialEvent[]>;
      conditions: JSONColumnType<RoadCondition[]>;
    };
    conditionRevision: { revision: string };
  }
}
