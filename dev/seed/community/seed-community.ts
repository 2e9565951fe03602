import type { Bbox } from '@saltbush/core/api/common';
import type { Photo } from '@saltbush/core/api/photos';
import type { Review } from '@saltbush/core/api/reviews';
import { DAY_MS } from '@saltbush/core/format/dates';
import { findOrCreateUser } from '@saltbush/server/auth/users';
import type { StorageContext } from '@saltbush/server/context';
import { requireMapVersion } from '@saltbush/server/map-data/versions';
import { decideSubmission } from '@saltbush/server/moderation/service';
import { findPhoto } from '@saltbush/server/photos/repository';
import { savePhoto } from '@saltbush/server/photos/service';
import { listPoiRows } from '@saltbush/server/pois/chunk-rows';
import { saveReview } from '@saltbush/server/reviews/repository';
import { TEST_LOGINS } from '../logins';
import { renderLandscape, type Scene } from './illustrations/landscape';
import { SAMPLE_AUTHORS } from './sample-content';
import { type PlannedSubmission, planSubmissions } from './submission-plan';

const FLINDERS_RANGES_BBOX: Bbox = [137.9, -32.5, 139.5, -30.2];

async function seedAuthors(context: StorageContext): Promise<string[]> {
  return Promise.all(
    SAMPLE_AUTHORS.map(async (profile) => {
      const { id } = await findOrCreateUser(context, `${profile.displayName}@sample.saltbush.test`);
      await context.database.updateTable('users').set(profile).where('id', '=', id).execute();
      return id;
    }),
  );
}

/** Adds sample reviews and photos through the server's own services. Repeating it adds nothing. */
export async function seedCommunity(context: StorageContext): Promise<void> {
  const moderator = await findOrCreateUser(context, TEST_LOGINS[1].email);
  const pois = await listPoiRows(context, await requireMapVersion(context), FLINDERS_RANGES_BBOX);
  const images = new Map<Scene, Promise<Buffer>>();

  async function saveSubmission(
    { poi, authorId, ageDays, content }: PlannedSubmission,
    index: number,
  ): Promise<Review | Photo> {
    const pastContext = {
      ...context,
      getTime: () => new Date(context.getTime().getTime() - ageDays * DAY_MS),
    };
    if ('rating' in content) return saveReview(pastContext, authorId, poi, content);
    const id = `5a17b054-0000-4000-8000-${String(index).padStart(12, '0')}`;
    const existingPhoto = await findPhoto(context.database, id);
    if (existingPhoto) return existingPhoto;
    const image = images.get(content) ?? renderLandscape(content);
    images.set(content, image);
    return savePhoto(pastContext, authorId, { id, poiId: poi.id, file: await image });
  }

  await Promise.all(
    planSubmissions(pois, await seedAuthors(context)).map(async (submission, index) => {
      const { id, revision, status } = await saveSubmission(submission, index);
      if (status === 'pending' && submission.outcome) {
        await decideSubmission(context, moderator.id, id, { ...submission.outcome, revision });
      }
    }),
  );
}
