import { type Review, reviewInputSchema, reviewSchema } from '@saltbush/core/api/reviews';
import { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { ACTIVE_OWNER_SQL } from '../database/ownership';
import type { Runtime } from '../runtime/runtime';
import { type Setting, writeSetting } from '../settings/settings';
import { isRefusal } from '../submissions/refusal';
import { COMMUNITY_QUERY_KEY } from '../submissions/use-paged-query';

type ReviewSubmission = Pick<Review, 'poiId' | 'poiName' | 'rating' | 'text' | 'submittedAt'>;

export interface QueuedReview extends ReviewSubmission {
  ownerId: string;
  sendError: string | null;
}

const draftSchema = z.object({ rating: z.number(), text: z.string() }).nullable();
/** Matches a row only while it has not been replaced by a later edit. */
const SAME_SUBMISSION_SQL = 'ownerId = ? AND poiId = ? AND rating = ? AND text = ?';

/** Unsubmitted text, kept so that it survives leaving the screen or the app. */
export function createDraftSetting(poiId: string): Setting<z.infer<typeof draftSchema>> {
  return { key: `reviewDraft:${poiId}`, scope: 'account', schema: draftSchema, defaultValue: null };
}

export async function queueReview(executor: SqlExecutor, review: ReviewSubmission): Promise<void> {
  const { rating, text } = reviewInputSchema.parse(review);
  await executor.runTransaction(async (transaction) => {
    await transaction.runStatement(
      `INSERT INTO reviewOutbox (ownerId, poiId, poiName, rating, text, submittedAt) VALUES (${ACTIVE_OWNER_SQL}, ?, ?, ?, ?, ?)`,
      [review.poiId, review.poiName, rating, text, review.submittedAt],
    );
    await writeSetting(transaction, createDraftSetting(review.poiId), null);
  });
}

export function listQueuedReviews(executor: SqlExecutor): Promise<QueuedReview[]> {
  return executor.selectRows(
    `SELECT * FROM reviewOutbox WHERE ownerId = ${ACTIVE_OWNER_SQL} ORDER BY submittedAt`,
  );
}

export async function removeQueuedReview(
  executor: SqlExecutor,
  { ownerId, poiId, rating, text }: QueuedReview,
): Promise<void> {
  await executor.runStatement(`DELETE FROM reviewOutbox WHERE ${SAME_SUBMISSION_SQL}`, [
    ownerId,
    poiId,
    rating,
    text,
  ]);
}

async function sendReview({ api, database, queryClient }: Runtime, review: QueuedReview): Promise<void> {
  const { ownerId, poiId, rating, text } = review;
  try {
    await api.requestJson(`/pois/${poiId}/reviews`, reviewSchema, { body: { rating, text } });
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await database.runStatement(`UPDATE reviewOutbox SET sendError = ? WHERE ${SAME_SUBMISSION_SQL}`, [
      error.message,
      ownerId,
      poiId,
      rating,
      text,
    ]);
    return;
  }
  // Lists refetch before the queued copy is removed, so the review never disappears from the screen.
  await queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
  await removeQueuedReview(database, review);
}

/** A review that the server refuses keeps its text and the reason, and does not block the rest. */
export async function sendQueuedReviews(runtime: Runtime): Promise<void> {
  for (;;) {
    const review = (await listQueuedReviews(runtime.database)).find(({ sendError }) => sendError === null);
    if (!review || review.ownerId !== runtime.session.store.getState().user?.id) return;
    await sendReview(runtime, review);
  }
}
