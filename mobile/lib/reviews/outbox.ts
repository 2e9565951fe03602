import { createPageSchema } from '@saltbush/core/api/common';
import { reviewInputSchema, reviewSchema } from '@saltbush/core/api/reviews';
import { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { defineOutbox, type OutboxItem } from '../outbox/outbox';
import { type Setting, writeSetting } from '../settings/settings';
import { COMMUNITY_QUERY_KEY } from '../submissions/use-paged-query';

const submissionSchema = reviewSchema
  .pick({ poiId: true, poiName: true, submittedAt: true })
  .extend(reviewInputSchema.shape);
type ReviewSubmission = z.infer<typeof submissionSchema>;
export type QueuedReview = OutboxItem<ReviewSubmission>;

const draftSchema = z.object({ rating: z.number(), text: z.string() }).nullable();

/** Unsubmitted text, kept so that it survives leaving the screen or the app. */
export function createDraftSetting(poiId: string): Setting<z.infer<typeof draftSchema>> {
  return { key: `reviewDraft:${poiId}`, scope: 'account', schema: draftSchema, defaultValue: null };
}

export const reviewOutbox = defineOutbox({
  kind: 'review',
  schema: submissionSchema,
  getKey: ({ poiId }) => poiId,
  async send({ runtime, api }, { poiId, rating, text }) {
    await api.requestJson(`/pois/${poiId}/reviews`, reviewSchema, { body: { rating, text } });
    // Lists refetch before the queued copy is removed, so the review never disappears from the screen.
    await runtime.queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
  },
  async retract({ runtime, api, ownerId }, { poiId, rating, text }) {
    const { items } = await api.requestJson(`/pois/${poiId}/reviews`, createPageSchema(reviewSchema));
    const review = items.find(
      (item) => item.userId === ownerId && item.rating === rating && item.text === text,
    );
    if (review) await api.requestNoContent(`/account/reviews/${review.id}`, { method: 'DELETE' });
    await runtime.queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
  },
});

export function queueReview(executor: SqlExecutor, review: ReviewSubmission): Promise<void> {
  return executor.runTransaction(async (transaction) => {
    await reviewOutbox.enqueueItem(transaction, review);
    await writeSetting(transaction, createDraftSetting(review.poiId), null);
  });
}
