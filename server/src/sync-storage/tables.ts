import type { ShareOptions } from '@saltbush/core/api/sharing';
import type { Bbox } from '@saltbush/core/api/common';
import type { RevisionRange, StoredRecords } from '@saltbush/core/api/sync';
import type { PrivacyZone } from '@saltbush/core/sharing/privacy-zones';
import type { BlockSummary } from '@saltbush/core/sharing/redact-tracks';
import type { Collection, ColumnName } from '@saltbush/core/sync/collections';
import type { FieldHashes } from '@saltbush/core/sync/merge';
import type { WriteReceipt } from '@saltbush/core/sync/store';
import type { Generated, JSONColumnType } from 'kysely';

/** Only required fields have columns; `listRecords` returns the others too. */
type RecordTable<Name extends Collection> = Pick<
  StoredRecords[Name],
  ColumnName<Name> & keyof StoredRecords[Name]
> & {
  /** When a deleted record's content is due to be erased; null before its deletion and after its purge. */
  purgeAt: string | null;
};

declare module '../database/tables' {
  interface Tables {
    revisionCounters: {
      ownerId: string;
      revision: number;
      databaseInstance: string | null;
      skippedRanges: Generated<RevisionRange[]>;
    };
    /** `users` holds a copy of the display name, home town and vehicle. */
    profiles: RecordTable<'profiles'>;
    trips: RecordTable<'trips'> & { hidesStart: Generated<boolean> } & {
      [Name in keyof ShareOptions]: Generated<ShareOptions[Name]>;
    };
    waypoints: RecordTable<'waypoints'>;
    tripLines: RecordTable<'tripLines'>;
    routePlans: RecordTable<'routePlans'>;
    recordingSegments: StoredRecords['segments'];
    trackBlocks: {
      segmentId: string;
      firstSeq: number;
      encodedPoints: string;
      bbox: Bbox;
      summary: JSONColumnType<BlockSummary>;
    };
    /** A zone without a trip is a Home's, present or former, and applies to all of the owner's trips. */
    privacyZones: PrivacyZone & {
      id: Generated<string>;
      ownerId: string;
      tripId: string | null;
      isEnabled: Generated<boolean>;
    };
    /** Versions that were replaced, or pushed and not stored, on which a device may base a write. */
    recordVersions: {
      ownerId: string;
      collection: Collection;
      recordId: string;
      revision: number;
      fieldHashes: FieldHashes;
      createdAt: string;
    };
    writeReceipts: WriteReceipt & { ownerId: string; createdAt: string };
  }
}
