import { reviewInputSchema, reviewRequestSchema, reviewSchema } from '@saltbush/core/api/reviews';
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

/** Unsubmitted text, which persists across navigation and restarts. */
export function createDraftSetting(poiId: string): Setting<ReviewDraft | null> {
  return {
    key: `reviewDraft:${poiId}`,
    scope: 'account',
    schema: draftSchema.nullable(),
    defaultValue: null,
  };
}

export const sentReviews = defineOwnSubmissions('review', '/account/reviews', reviewSchema);

function getSubmissionKey({ poiId, submittedAt }: ReviewSubmission): string {
  return `${poiId}-${Date.parse(submittedAt)}`;
}

async function postReview(
  { runtime, api, ownerId }: SendContext,
  submission: ReviewSubmission,
): Promise<void> {
  const review = await api.requestJson(`/pois/${submission.poiId}/reviews`, reviewSchema, {
    body: reviewRequestSchema.parse({ ...submission, submissionKey: getSubmissionKey(submission) }),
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
  send: postReview,
  async retract({ runtime, api }, submission) {
    await api.requestNoContent(`/account/review-submissions/${getSubmissionKey(submission)}`, {
      method: 'DELETE',
    });
    await sentReviews.refreshItems(runtime);
    void runtime.queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY });
  },
});

export function queueReview(executor: SqlExecutor, review: ReviewSubmission): Promise<void> {
  return executor.runTransaction(async (transaction) => {
    await reviewOutbox.enqueueItem(transaction, review);
    await writeSetting(transaction, createDraftSetting(review.poiId), null);
  });
}
