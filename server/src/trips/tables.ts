import type { Trip } from '@saltbush/core/api/trips';
import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    revisionCounters: { ownerId: string; revision: number };
    trips: Trip & {
      ownerId: string;
      revision: number;
      purgeAt: string | null;
      shareToken: string | null;
      hidesStart: Generated<boolean>;
    };
  }
}
