import type { Poi } from '@saltbush/core/api/pois';

declare module '../database/tables' {
  interface Tables {
    poiVerifications: { poiId: Poi['id']; moderatorId: string | null; verifiedAt: string };
  }
}
