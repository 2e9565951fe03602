import { createPageSchema } from '@saltbush/core/api/common';
import {
  reviewInputSchema,
  type ReviewRequest,
  reviewRequestSchema,
  reviewSchema,
} from '@saltbush/core/api/reviews';
import { isSameVersion } from '@saltbush/core/reviews/versions';
import { z } from 'zod';
import type { SqlExecutor } from '../database/database';
import { defineOutbox, type OutboxItem } from '../outbox/outbox';
import type { SendContext } from '../outbox/queue';
import { type Setting, writeSetting } from '../settings/settings';
import { defineOwnSubmissions } from '../submissions/own-submissions';
import { COMMUNITY_QUERY_KEY } from '../submissions/use-paged-query';

/** The versions of the author's review that the form has shown them. Only these may be replaced. */
const seenVersions = reviewRequestSchema.shape.seenVersions.unwrap().default([]);

const submissionSchema = reviewSchema.pick({ poiId: true, poiName: true, submittedAt: true }).extend({
  ...reviewInputSchema.shape,
  seenVersions,
  /** The server's review at the time of submission, which a cancellation restores. */
  replacedReview: reviewInputSchema.nullable().default(null),
});
type ReviewSubmission = z.infer<typeof submissionSchema>;
export type QueuedReview = OutboxItem<ReviewSubmission>;

const draftSchema = z.object({
  rating: z.number(),
  text: z.string(),
  visitedMonth: reviewInputSchema.shape.visitedMonth,
  seenVersions,
});
export type ReviewDraft = z.infer<typeof draftSchema>;

/** Unsubmitted text, kept so that it survives leaving the screen or the app. */
export function createDraftSetting(poiId: string): Setting<ReviewDraft | null> {
  return {
    key: `reviewDraft:${poiId}`,
    scope: 'account',
    schema: draftSchema.nullable(),
    defaultValue: null,
  };
}

export const sentReviews = defineOwnSubmissions('review', '/account/reviews', reviewSchema);

async function postReview(
  { runtime, api, ownerId }: SendContext,
  poiId: string,
  request: ReviewRequest,
): Promise<void> {
  const review = await api.requestJson(`/pois/${poiId}/reviews`, reviewSchema, {
    body: reviewRequestSchema.parse(request),
  });
  await sentReviews.replaceItems(runtime, ownerId, { poiId: review.poiId }, [review]);
  void runtime.queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
}

export async function deleteSentReview({ runtime, api, ownerId }: SendContext, id: string): Promise<void> {
  await api.requestNoContent(`/account/reviews/${id}`, { method: 'DELETE' });
  await sentReviews.replaceItems(runtime, ownerId, { id }, []);
}

export const reviewOutbox = defineOutbox({
  kind: 'review',
  schema: submissionSchema,
  getKey: ({ poiId }) => poiId,
  send: (context, submission) => postReview(context, submission.poiId, submission),
  async retract(context, { poiId, rating, text, replacedReview }) {
    const { items } = await context.api.requestJson(`/pois/${poiId}/reviews`, createPageSchema(reviewSchema));
    const review = items.find(
      (item) => item.userId === context.ownerId && isSameVersion(item, { rating, text }),
    );
    if (!review) return;
    await (replacedReview
      ? postReview(context, poiId, { ...replacedReview, seenVersions: [review] })
      : deleteSentReview(context, review.id));
  },
});

export function queueReview(executor: SqlExecutor, review: ReviewSubmission): Promise<void> {
  return executor.runTransaction(async (transaction) => {
    await reviewOutbox.enqueueItem(transaction, review);
    await writeSetting(transaction, createDraftSetting(review.poiId), null);
  });
}
