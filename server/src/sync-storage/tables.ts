import type { Home } from '@saltbush/core/api/account';
import type { Bbox } from '@saltbush/core/api/common';
import type { SharedTrip } from '@saltbush/core/api/sharing';
import type { RevisionRange, StoredRecords } from '@saltbush/core/api/sync';
import type { PrivacyZone } from '@saltbush/core/sharing/privacy-zones';
import type { FieldHashes } from '@saltbush/core/sync/merge';
import type { WriteReceipt } from '@saltbush/core/sync/store';
import type { SegmentSummary } from '@saltbush/core/trips/track-summary';
import type { Generated, JSONColumnType } from 'kysely';

/** When a deleted record's content is due to be erased; null before its deletion and after its purge. */
interface Purgeable {
  purgeAt: string | null;
}

type PlanContent = NonNullable<SharedTrip['plan']>;

declare module '../database/tables' {
  interface Tables {
    revisionCounters: {
      ownerId: string;
      revision: number;
      databaseInstance: string | null;
      skippedRanges: Generated<RevisionRange[]>;
    };
    trips: StoredRecords['trips'] & Purgeable & { hidesStart: Generated<boolean> };
    waypoints: StoredRecords['waypoints'] & Purgeable;
    routePlans: Omit<StoredRecords['routePlans'], keyof PlanContent> &
      Purgeable & { content: JSONColumnType<PlanContent>; sizeBytes: Generated<number> };
    recordingSegments: StoredRecords['segments'];
    trackBlocks: {
      segmentId: string;
      firstSeq: number;
      encodedPoints: string;
      bbox: Bbox;
      summary: JSONColumnType<SegmentSummary>;
    };
    /** The display name, home town and vehicle are columns of `users`. */
    profiles: {
      ownerId: string;
      home: Home | null;
      fuelRangeKm: number | null;
      updatedAt: string;
      revision: number;
    };
    /** A zone without a trip is a Home's, present or former, and applies to all of the owner's trips. */
    privacyZones: PrivacyZone & { ownerId: string; tripId: string | null };
    recordVersions: { ownerId: string; recordId: string; revision: number; fieldHashes: FieldHashes };
    writeReceipts: WriteReceipt & { ownerId: string };
  }
}
