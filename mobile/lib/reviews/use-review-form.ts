import type { PoiDetails } from '@saltbush/core/api/pois';
import {
  MAX_SEEN_VERSION_COUNT,
  type Review,
  type ReviewInput,
  reviewInputSchema,
} from '@saltbush/core/api/reviews';
import { isSameReview, isSameVersion, type ReviewVersion } from '@saltbush/core/reviews/versions';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import type { z } from 'zod';
import { useValidatedForm } from '../forms/use-validated-form';
import { useRuntime } from '../runtime/context';
import { getTimestamp } from '../runtime/runtime';
import { writeSetting } from '../settings/settings';
import { createDraftSetting, queueReview, type ReviewDraft } from './outbox';
import type { OwnReview } from './queries';

const DRAFT_DELAY_MS = 400;
const EMPTY_REVIEW: ReviewInput = { rating: 0, text: '', visitedMonth: null };

export interface ReviewSources {
  /** As stored when the form opened. */
  draft: ReviewDraft | null;
  /** The traveller's queued review, or else `sentReview`. Either can arrive after they have started typing. */
  ownReview: OwnReview | undefined;
  sentReview: Review | undefined;
}

interface ReviewForm {
  control: Control<z.input<typeof reviewInputSchema>, unknown, ReviewInput>;
  values: ReviewInput;
  /** The reviews that submitting replaces and the form has never held. The screen must show them. */
  unseenReviews: OwnReview[];
  submitReview: () => void;
  isSubmitting: boolean;
}

/** Saves each change as a draft, and puts a submitted review in the outbox. */
export function useReviewForm(
  poi: PoiDetails,
  { draft, ownReview, sentReview }: ReviewSources,
  onQueued: () => void,
): ReviewForm {
  const runtime = useRuntime();
  const { database, feedback } = runtime;
  const [seenVersions, setSeenVersions] = useState<ReviewVersion[]>(
    () => draft?.seenVersions ?? (ownReview && 'seenVersions' in ownReview ? ownReview.seenVersions : []),
  );
  const queuedReviews = ownReview && 'sendError' in ownReview ? [ownReview] : [];
  const storedReviews = sentReview ? [sentReview, ...queuedReviews] : queuedReviews;
  const unseenReviews = storedReviews.filter(
    (review) => !seenVersions.some((version) => isSameVersion(version, review)),
  );
  const addSeenVersions = (reviews: ReviewVersion[]): ReviewVersion[] =>
    [...reviews, ...seenVersions].slice(0, MAX_SEEN_VERSION_COUNT);

  const saveDraft = useDebouncedCallback((nextDraft: ReviewDraft | null) => {
    void writeSetting(database, createDraftSetting(poi.id), nextDraft).catch(feedback.showError);
  }, DRAFT_DELAY_MS);
  const { mutate, isPending, isSuccess } = useMutation({
    async mutationFn(input: ReviewInput) {
      saveDraft.flush();
      await queueReview(database, {
        ...input,
        poiId: poi.id,
        poiName: poi.name,
        submittedAt: getTimestamp(runtime),
        seenVersions: addSeenVersions(storedReviews),
      });
    },
    onSuccess: onQueued,
  });
  const initial = draft ?? ownReview ?? EMPTY_REVIEW;
  const { control, submitForm } = useValidatedForm({
    schema: reviewInputSchema,
    values: { rating: initial.rating, text: initial.text, visitedMonth: initial.visitedMonth },
    onSubmit: (input) => mutate(input),
  });
  const { rating = 0, text = '', visitedMonth = null } = useWatch({ control });
  const values = { rating, text, visitedMonth };

  const shownReview = unseenReviews.find((review) => isSameVersion(review, values));
  if (shownReview) setSeenVersions(addSeenVersions([shownReview]));
  const needsDraft = !isSuccess && !isSameReview(values, ownReview ?? EMPTY_REVIEW);
  useEffect(() => {
    saveDraft(needsDraft ? { rating, text, visitedMonth, seenVersions } : null);
  }, [saveDraft, needsDraft, rating, text, visitedMonth, seenVersions]);
  useEffect(() => () => saveDraft.flush(), [saveDraft]);

  return { control, values, unseenReviews, submitReview: submitForm, isSubmitting: isPending };
}
