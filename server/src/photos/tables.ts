import type { ModerationStatus } from '@saltbush/core/api/enums';
import type { Photo } from '@saltbush/core/api/photos';
import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    photos: Omit<Photo, 'authorName' | 'status' | 'deleted'> & {
      submittedName: string | null;
      status: Generated<ModerationStatus>;
      deleted: Generated<boolean>;
      /** The owner shares this photo although it has no position. */
      isIncluded: Generated<boolean>;
      /** Of its stored files, which count towards the owner's quota. */
      sizeBytes: Generated<number>;
    };
  }
}
