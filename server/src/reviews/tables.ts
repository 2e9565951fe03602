import type { ModerationStatus } from '@saltbush/core/api/enums';
import type { Review } from '@saltbush/core/api/reviews';
import type { Generated } from 'kysely';

declare module '../database/tables' {
  interface Tables {
    reviews: Omit<Review, 'id' | 'authorName' | 'authorVehicle' | 'status' | 'revision'> & {
      id: Generated<string>;
      submittedName: string | null;
      submittedVehicle: string | null;
      status: Generated<ModerationStatus>;
      revision: Generated<number>;
    };
  }
}
