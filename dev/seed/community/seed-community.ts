import type { Bbox } from '@saltbush/core/api/common';
import type { Photo } from '@saltbush/core/api/photos';
import type { PoiDetails } from '@saltbush/core/api/pois';
import type { Review } from '@saltbush/core/api/reviews';
import { DAY_MS, formatIsoDate } from '@saltbush/core/format/dates';
import { findOrCreateUser } from '@saltbush/server/auth/user-repository';
import type { StorageContext } from '@saltbush/server/context';
import { requireMapVersion } from '@saltbush/server/map-data/versions';
import { decideSubmission } from '@saltbush/server/moderation/service';
import { findPhoto } from '@saltbush/server/photos/repository';
import { savePhoto } from '@saltbush/server/photos/service';
import { listPoiRows } from '@saltbush/server/pois/download-repository';
import { savePoiEdit } from '@saltbush/server/pois/edit-service';
import { saveReview } from '@saltbush/server/reviews/repository';
import { TEST_LOGINS } from '../logins';
import { renderLandscape, type Scene } from './illustrations/landscape';
import { SAMPLE_AUTHORS, SAMPLE_EDITS } from './sample-content';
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

function createSampleId(prefix: string, index: number): string {
  return `${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

async function seedEdits(
  context: StorageContext,
  pois: PoiDetails[],
  authorId: string,
  moderatorId: string,
): Promise<void> {
  for (const [index, { poiName, isPending, ...content }] of SAMPLE_EDITS.entries()) {
    const poiId = pois.find(({ name }) => name === poiName)?.id;
    if (poiName && !poiId) continue;
    const observedOn = formatIsoDate(context.getTime().getTime() - (20 - index) * DAY_MS);
    const { id, revision, status } = await savePoiEdit(context, authorId, {
      ...content,
      id: createSampleId('5a17ed17', index),
      poiId,
      observedOn,
    });
    if (status === 'pending' && !isPending)
      await decideSubmission(context, moderatorId, id, { decision: 'approve', revision });
  }
}

/** Adds sample reviews, photos and edits through the server's own services. Repeating it adds nothing. */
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
    const visitedMonth = index % 2 === 0 ? pastContext.getTime().toISOString().slice(0, 7) : null;
    if ('rating' in content) return saveReview(pastContext, authorId, poi, { ...content, visitedMonth });
    const id = createSampleId('5a17b054', index);
    const existingPhoto = await findPhoto(context.database, id);
    if (existingPhoto) return existingPhoto;
    const image = images.get(content) ?? renderLandscape(content);
    images.set(content, image);
    return savePhoto(pastContext, authorId, { id, poiId: poi.id, file: await image });
  }

  const authorIds = await seedAuthors(context);
  await seedEdits(context, pois, authorIds[0] ?? '', moderator.id);
  await Promise.all(
    planSubmissions(pois, authorIds).map(async (submission, index) => {
      const { id, revision, status } = await saveSubmission(submission, index);
      if (status === 'pending' && submission.outcome) {
        await decideSubmission(context, moderator.id, id, { ...submission.outcome, revision });
      }
    }),
  );
}
