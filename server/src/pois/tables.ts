import type { ModerationStatus } from '@saltbush/core/api/enums';
import type { PoiEdit } from '@saltbush/core/api/poi-edits';
import type { Poi } from '@saltbush/core/api/pois';
import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    poiVerifications: { poiId: Poi['id']; moderatorId: string | null; verifiedAt: string };
    poiEdits: Omit<Required<PoiEdit>, 'status' | 'revision'> & {
      /** Null once the author's account is deleted. */
      authorId: string | null;
      isNationwide: boolean;
      /** The position of the POI after this edit. */
      geom: string;
      status: Generated<ModerationStatus>;
      revision: Generated<number>;
    };
    poiEditRevision: { revision: number };
  }
}
